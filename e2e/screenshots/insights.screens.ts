import { DEMO_LOGIN } from '@/dev/demo/demoLogin';

import { fillField, getText, pressButton } from '../support/actions';
import { injectDatabaseFault } from '../support/databaseFaults';
import { expect, test } from '../support/fixtures';
import {
  addChangedMedication,
  addSeries,
  chooseOption,
  getChart,
  MONDAY_NOON,
  openHistory,
} from '../support/insights';
import { captureScreen } from './captureScreen';

test('measurements and connections', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya' });
  await openHistory(page, 'Rise from floor');
  await expect(getChart(page)).toHaveAccessibleName(/dose change/);
  await captureScreen(page, 'insights-01-all-time');
  await pressButton(page, /^Edit entry: Unable/);
  await captureScreen(page, 'insights-02-unable');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openHistory(page, 'Fatigue');
  await chooseOption(page, '1 year');
  await pressButton(page, 'Compare');
  await chooseOption(page, 'Sleep quality');
  await expect(getText(page, /^Over \d+ shared days/)).toBeVisible();
  await captureScreen(page, 'insights-03-connection');
});

test('the recap', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya' });
  await pressButton(page, /^Weekly recap for Noah/);
  await expect(page.getByRole('heading', { name: 'Doses', exact: true })).toBeVisible();
  await captureScreen(page, 'insights-04-recap-doses');
  await pressButton(page, 'Next');
  await captureScreen(page, 'insights-05-recap-trackers');
  await pressButton(page, 'Next');
  await captureScreen(page, 'insights-06-recap-notes');
});

test('the check-in', async ({ family, openPhone }) => {
  for (const kind of ['fatigue', 'falls', 'stretching', 'nightVentilation'] as const) {
    await addSeries(family, kind, '2027-03-15', []);
  }
  const page = await openPhone(family, MONDAY_NOON);
  await page.context().setOffline(true);
  await pressButton(page, /^Daily check-in for Noah/);
  await captureScreen(page, 'insights-10-scale');
  await chooseOption(page, '4');
  await expect(page.getByRole('heading', { name: 'Falls' })).toBeVisible();
  await captureScreen(page, 'insights-11-count');
  await pressButton(page, 'Skip');
  await captureScreen(page, 'insights-12-yes-or-no');
  await chooseOption(page, 'Yes');
  await fillField(page, 'Value in h', '25');
  await pressButton(page, 'Save');
  await captureScreen(page, 'insights-13-typed-error');
  await fillField(page, 'Value in h', '8');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Saved for today' })).toBeVisible();
  await page.getByRole('switch', { name: /^Daily reminder/ }).click();
  await captureScreen(page, 'insights-14-summary');
  await pressButton(page, 'Choose the questions');
  await captureScreen(page, 'insights-15-questions');
  await pressButton(page, 'Done');
  await pressButton(page, 'Done');
  await pressButton(page, /^Weekly recap for Noah/);
  await captureScreen(page, 'insights-16-recap-empty');
});

test('a long name', async ({ createFamily, openPhone }) => {
  const family = await createFamily({ patient: 'Maximilian-Alexander Oberhaus' });
  await addSeries(family, 'fatigue', '2027-03-05', [3, 5, 4, 6, 7, 5, 4, 4, 6]);
  await addSeries(family, 'steps', '2027-03-08', [12_400, 980, 10_050, 11_300]);
  await addSeries(family, 'northStar', '2024-03-20', [26, 25, 23, 21, 20, 18, 17], 181);
  await addChangedMedication(family, {
    '2027-03-08': 'taken',
    '2027-03-09': 'taken',
    '2027-03-10': 'skipped',
  });
  const page = await openPhone(family, MONDAY_NOON);
  await pressButton(page, /^Daily check-in for/);
  await captureScreen(page, 'insights-21-long-scale');
  await pressButton(page, 'Close');
  await pressButton(page, /^Weekly recap for/);
  await captureScreen(page, 'insights-22-long-doses');
  await pressButton(page, 'Next');
  await captureScreen(page, 'insights-23-long-trackers');
  await pressButton(page, 'Done');
  await openHistory(page);
  await expect(getChart(page)).toHaveAccessibleName(/dose change/);
  await captureScreen(page, 'insights-24-long-dose-change');
  await pressButton(page, 'Back');
  await openHistory(page, 'North Star (NSAA)');
  await expect(getChart(page)).toHaveAccessibleName(/dose change/);
  await captureScreen(page, 'insights-25-long-all-time');
});

test('a check-in without questions, and a recap that fails', async ({ family, openPhone }) => {
  await addSeries(family, 'weight', '2027-03-15', []);
  const page = await openPhone(family, MONDAY_NOON);
  await pressButton(page, /^Daily check-in for/);
  await captureScreen(page, 'insights-30-no-questions');
  await pressButton(page, 'Done');
  await injectDatabaseFault(page, 'fail');
  await pressButton(page, /^Weekly recap for/);
  await captureScreen(page, 'insights-31-recap-error');
});
