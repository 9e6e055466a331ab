import { addEntry } from '@/__tests__/support/trackers';
import { DEMO_LOGIN } from '@/dev/demo/demoLogin';
import { listTrackers, saveCustomTracker } from '@/services/trackers';

import { fillField, openMenuItem, openTab, pressButton } from '../support/actions';
import { injectDatabaseFault } from '../support/databaseFaults';
import { test } from '../support/fixtures';
import { addSeries, getMorningOf, MONDAY_NOON } from '../support/insights';
import { captureScreen } from './captureScreen';

test('the demo family', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya' });
  await captureScreen(page, 'home-01-top');
  await captureScreen(page, 'home-02-shortcuts', page.getByText('Noah’s trackers'));
  await openTab(page, 'More');
  await captureScreen(page, 'home-03-more');
  await page.keyboard.press('Escape');
  await openTab(page, 'Trackers');
  await captureScreen(page, 'home-04-tracker-list');
  await pressButton(page, 'Add tracker');
  await captureScreen(page, 'home-05-catalogue');
  await pressButton(page, /^New custom tracker/);
  await page.getByRole('radio', { name: 'Count' }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'home-06-custom-error');
  await pressButton(page, 'Close');
  await captureScreen(page, 'home-07-discard');
});

test('a new family, offline', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.context().setOffline(true);
  await captureScreen(page, 'home-10-empty');
  await openTab(page, 'Trackers');
  await captureScreen(page, 'home-11-empty-list');
});

test('long names', async ({ createFamily, openPhone }) => {
  const family = await createFamily({ patient: 'Maximilian-Alexander Oberhaus' });
  const { phone, patient } = family;
  await addSeries(family, 'steps', '2027-03-08', [12_400, 980, 10_050, 11_300]);
  await addSeries(family, 'nightVentilation', '2027-03-08', []);
  const label = 'Physiotherapy and hydrotherapy comments';
  await saveCustomTracker(phone.account, patient.id, { label, valueType: 'text', unit: '' });
  const custom = (await listTrackers(phone.account.records, patient.id)).at(-1);
  const text = 'Managed the whole session and asked to stay in the water for longer';
  if (custom) await addEntry(phone, custom, text, { recordedAt: getMorningOf('2027-03-12') });
  const page = await openPhone(family, MONDAY_NOON);
  await captureScreen(page, 'home-20-long-shortcuts', page.getByText(/Oberhaus’s trackers/));
  await openTab(page, 'Trackers');
  await captureScreen(page, 'home-21-long-list');
});

test('a toast above a floating button', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await openMenuItem(page, 'Visit report');
  await pressButton(page, /^Add a question/);
  await fillField(page, 'Question', 'Is swimming all right?');
  await pressButton(page, 'Save question');
  await page.getByRole('checkbox', { name: /^Asked:/ }).click();
  await pressButton(page, 'Back');
  await openTab(page, 'Trackers');
  await captureScreen(page, 'home-22-toast');
});

for (const [fault, state] of [
  ['hang', 'loading'],
  ['fail', 'error'],
] as const) {
  test(`the ${state} state`, async ({ family, openPhone }) => {
    const page = await openPhone(family, { profileName: 'Maya' });
    await page.getByText('Nothing tracked yet').waitFor();
    await injectDatabaseFault(page, fault);
    await openTab(page, 'Trackers');
    await captureScreen(page, `home-30-list-${state}`);
  });

  test(`Home in its ${state} state`, async ({ family, openPhone }) => {
    const page = await openPhone(family, { profileName: 'Maya' });
    await page.goto('/trackers');
    await page.getByText('Nothing tracked yet').waitFor();
    await injectDatabaseFault(page, fault);
    await openTab(page, 'Home');
    await captureScreen(page, `home-31-${state}`);
  });
}
