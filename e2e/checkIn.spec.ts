import type { Page } from '@playwright/test';

import { addTracker } from '@/__tests__/support/trackers';
import type { CatalogueKind } from '@/domain/trackers/catalogue';

import { fillField, getButton, pickDateOrTime, pressButton } from './support/actions';
import { expect, test, type Family } from './support/fixtures';
import { addSeries, chooseOption, MONDAY_NOON, openHistory } from './support/insights';

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const openCheckIn = (page: Page) => pressButton(page, /^Daily check-in for Noah/);

async function addTrackers({ phone, patient }: Family, kinds: CatalogueKind[]) {
  for (const kind of kinds) await addTracker(phone, patient, kind);
}

async function answerQuestion(page: Page, trackerName: string, answer: string) {
  await expect(getHeading(page, trackerName)).toBeVisible();
  await chooseOption(page, answer);
}

/** Skips the only question, since the switch is on the last page. */
async function turnOnReminder(page: Page) {
  await openCheckIn(page);
  await pressButton(page, 'Skip');
  await page.getByRole('switch', { name: /^Daily reminder/ }).click();
}

async function waitForPendingReminder(page: Page, isoTime: string) {
  const readScheduler = () => page.evaluate(() => localStorage.getItem('notifications'));
  await expect.poll(readScheduler).toContain(String(Date.parse(isoTime)));
}

test('each daily tracker takes one tap, also offline', async ({ family, openPhone }) => {
  await addTrackers(family, ['fatigue', 'falls', 'weight', 'stretching', 'northStar']);
  const page = await openPhone(family, MONDAY_NOON);
  await page.context().setOffline(true);
  await openCheckIn(page);

  await answerQuestion(page, 'Fatigue', '6');
  await answerQuestion(page, 'Falls', '0');
  await answerQuestion(page, 'Stretching', 'Yes');

  await expect(getButton(page, /^(Fatigue|Falls|Stretching) /)).toHaveText([/6 \/ 10/, /0/, /Yes/]);
  await pressButton(page, 'Done');
  await expect(getButton(page, 'Daily check-in for Noah. Done today')).toBeVisible();
});

test('a phone in landscape shows a whole scale without scrolling', async ({
  family,
  openPhone,
}) => {
  await addTrackers(family, ['fatigue']);
  const page = await openPhone(family, { ...MONDAY_NOON, viewport: { width: 667, height: 375 } });

  await openCheckIn(page);

  await expect(page.getByRole('radio', { name: '10' })).toBeInViewport({ ratio: 1 });
});

test('a double tap answers one question', async ({ family, openPhone }) => {
  await addTrackers(family, ['fatigue', 'pain']);
  const page = await openPhone(family, MONDAY_NOON);
  await openCheckIn(page);

  await page.getByRole('radio', { name: '6' }).dblclick({ delay: 40 });

  await expect(getHeading(page, 'Pain')).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getButton(page, 'Daily check-in for Noah. 1 question')).toBeVisible();
});

test('it passes over a tracker that was logged today', async ({ family, openPhone }) => {
  await addSeries(family, 'fatigue', '2027-03-15', [3]);
  await addTrackers(family, ['pain']);
  const page = await openPhone(family, MONDAY_NOON);

  await openCheckIn(page);

  await expect(getHeading(page, 'Pain')).toBeVisible();
});

test('a changed answer replaces its entry', async ({ family, openPhone }) => {
  await addTrackers(family, ['fatigue', 'pain']);
  const page = await openPhone(family, MONDAY_NOON);
  await openCheckIn(page);
  await answerQuestion(page, 'Fatigue', '6');

  await pressButton(page, 'Back');
  await answerQuestion(page, 'Fatigue', '4');

  await expect(getHeading(page, 'Pain')).toBeVisible();
  await pressButton(page, 'Close');
  await openHistory(page);
  await expect(getButton(page, /^Edit entry/)).toHaveText([/4 \/ 10/]);
});

test('a skipped question saves nothing', async ({ family, openPhone }) => {
  await addTrackers(family, ['fatigue']);
  const page = await openPhone(family, MONDAY_NOON);
  await openCheckIn(page);

  await pressButton(page, 'Skip');

  await expect(getButton(page, /^Fatigue Not answered/)).toBeVisible();
});

test('a typed answer is checked against its range', async ({ family, openPhone }) => {
  await addTrackers(family, ['nightVentilation']);
  const page = await openPhone(family, MONDAY_NOON);
  await openCheckIn(page);

  await fillField(page, 'Value in h', '25');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Enter a value from 0 to 24.');
  await fillField(page, 'Value in h', '7,5');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Night ventilation 7.5 h/)).toBeVisible();
});

test('skipping a typed answer asks first', async ({ family, openPhone }) => {
  await addTrackers(family, ['steps']);
  const page = await openPhone(family, MONDAY_NOON);
  await openCheckIn(page);
  await fillField(page, 'Value', '1200');

  await pressButton(page, 'Skip');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Value' })).toHaveValue('1200');
});

test('the family chooses which trackers are asked', async ({ family, openPhone }) => {
  await addTrackers(family, ['weight']);
  const page = await openPhone(family, MONDAY_NOON);
  await openCheckIn(page);

  await pressButton(page, 'Choose the questions');
  await page.getByRole('switch', { name: 'Weight' }).click();
  await pressButton(page, 'Done');

  await expect(getButton(page, /^Weight Not answered/)).toBeVisible();
});

test('the daily reminder arrives at its chosen time', async ({ family, openPhone }) => {
  await addTrackers(family, ['fatigue']);
  const page = await openPhone(family, MONDAY_NOON);
  await turnOnReminder(page);
  await pickDateOrTime(page, 'Reminder time', '18:30');
  await waitForPendingReminder(page, '2027-03-16T18:30:00+01:00');

  await page.clock.fastForward('06:30:00');

  await expect(page.getByTestId('notification')).toContainText('Daily check-in');
});

test('a tap on the daily reminder opens the check-in', async ({ family, openPhone }) => {
  await addTrackers(family, ['fatigue']);
  const page = await openPhone(family, MONDAY_NOON);
  await turnOnReminder(page);
  await pressButton(page, 'Done');
  await waitForPendingReminder(page, '2027-03-16T19:00:00+01:00');
  await page.clock.fastForward('07:00:00');

  await page.getByTestId('notification').getByText('Daily check-in').click();

  await expect(getHeading(page, 'Fatigue')).toBeVisible();
});
