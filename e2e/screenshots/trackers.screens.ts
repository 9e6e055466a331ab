import { addEntry } from '@/__tests__/support/trackers';
import { DEMO_LOGIN } from '@/dev/demo/demoLogin';
import { trackerKind, type Tracker } from '@/domain/trackers/records';
import { saveCustomTracker } from '@/services/trackers';

import { fillField, getButton, pressButton } from '../support/actions';
import { injectDatabaseFault } from '../support/databaseFaults';
import { test } from '../support/fixtures';
import {
  addSeries,
  chooseOption,
  getChart,
  getMorningOf,
  MONDAY_NOON,
  openHistory,
} from '../support/insights';
import { captureScreen } from './captureScreen';

test('a history with entries', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya' });
  await openHistory(page, 'Fatigue');
  await captureScreen(page, 'history-01-week');
  await chooseOption(page, '30 days');
  await pressButton(page, 'Compare');
  await captureScreen(page, 'history-02-compare');
  await chooseOption(page, 'Sleep quality');
  await getChart(page).click();
  await captureScreen(page, 'history-03-overlay', getChart(page));
  await captureScreen(page, 'history-04-entries', getButton(page, 'With Sleep quality'));
  await pressButton(page, 'Back');
  await pressButton(page, 'Falls history');
  await chooseOption(page, '30 days');
  await captureScreen(page, 'history-05-bars');
  await pressButton(page, 'Back');
  await pressButton(page, 'Weight history');
  await chooseOption(page, '1 year');
  await captureScreen(page, 'history-06-year');
});

test('a history without entries, and one that fails', async ({ family, openPhone }) => {
  await addSeries(family, 'pain', '2027-03-15', []);
  await addSeries(family, 'fatigue', '2027-03-01', [4]);
  const page = await openPhone(family, MONDAY_NOON);
  await openHistory(page, 'Pain');
  await captureScreen(page, 'history-07-never-logged');
  await pressButton(page, 'Back');
  await openHistory(page);
  await captureScreen(page, 'history-07-empty');
  await injectDatabaseFault(page, 'fail');
  await chooseOption(page, '30 days');
  await captureScreen(page, 'history-08-error');
  await pressButton(page, 'Back');
  await injectDatabaseFault(page, 'hang');
  await pressButton(page, 'Fatigue history');
  await captureScreen(page, 'history-09-loading');
});

test('the only tracker', async ({ family, openPhone }) => {
  await addSeries(family, 'fatigue', '2027-03-12', [3, 5, 4]);
  const page = await openPhone(family, MONDAY_NOON);
  await openHistory(page);
  await pressButton(page, 'Compare');
  await captureScreen(page, 'history-11-compare-empty');
});

test('logging an entry offline', async ({ family, openPhone }) => {
  await addSeries(family, 'fatigue', '2027-03-12', [3, 5, 4]);
  await addSeries(family, 'weight', '2027-03-01', [32.5]);
  const page = await openPhone(family, MONDAY_NOON);
  await page.context().setOffline(true);
  await openHistory(page);
  await pressButton(page, 'Log an entry');
  await captureScreen(page, 'entry-01-scale');
  await fillField(page, 'Value', '6');
  await pressButton(page, 'Back');
  await captureScreen(page, 'entry-02-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await getButton(page, /^Edit entry: 6/).click();
  await captureScreen(page, 'entry-03-edit', getButton(page, 'Delete entry'));
  await pressButton(page, 'Delete entry');
  await getButton(page, /^Edit entry: 4/).waitFor();
  await getButton(page, /^Edit entry: 6/).waitFor({ state: 'hidden' });
  await captureScreen(page, 'entry-04-deleted');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Back');
  await pressButton(page, 'Weight history');
  await pressButton(page, 'Log an entry');
  await fillField(page, /^Value/, '1,000');
  await pressButton(page, 'Save');
  await captureScreen(page, 'entry-05-invalid');
  await fillField(page, /^Value/, '33');
  await injectDatabaseFault(page, 'fail');
  await pressButton(page, 'Save');
  await captureScreen(page, 'entry-06-failed');
});

test('custom trackers with long names', async ({ createFamily, openPhone }) => {
  const family = await createFamily({ patient: 'Maximilian-Alexander Oberhaus' });
  const { phone, patient } = family;
  const samples = [
    { label: 'Needed help getting up the school stairs', valueType: 'boolean', value: true },
    { label: 'Physiotherapy notes', valueType: 'text', value: 'Tight left calf after swimming' },
  ] as const;
  for (const { label, valueType, value } of samples) {
    const id = await saveCustomTracker(phone.account, patient.id, { label, valueType, unit: '' });
    const tracker = (await phone.account.records.findRecord(trackerKind, id)) as Tracker;
    await addEntry(phone, tracker, value, { recordedAt: getMorningOf('2027-03-14') });
  }
  const page = await openPhone(family, MONDAY_NOON);
  for (const { label, valueType } of samples) {
    await openHistory(page, label);
    await captureScreen(page, `history-10-${valueType}`);
    await pressButton(page, 'Log an entry');
    await captureScreen(page, `entry-07-${valueType}`);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  }
});
