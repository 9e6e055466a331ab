import type { Page } from '@playwright/test';

import { addEntry, addTracker } from '@/__tests__/support/trackers';
import { DAY_MS } from '@/domain/time';

import {
  fillField,
  getButton,
  getText,
  openTab,
  pickDateOrTime,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getChart, openHistory } from './support/insights';

async function saveValue(page: Page, value: string) {
  await fillField(page, /^Value/, value);
  await pressButton(page, 'Save');
}

test('acceptance 3: a scale value of 11 is blocked, and 7 is saved to History', async ({
  family,
  openPhone,
}) => {
  const page = await openPhone(family, { profileName: 'Noah' });
  await openTab(page, 'Trackers');
  await pressButton(page, 'Add tracker');
  await page.getByRole('switch', { name: /^Fatigue/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, /^Log Fatigue\./);

  await saveValue(page, '11');
  await expect(page.getByRole('alert')).toContainText('Enter a value from 0 to 10.');
  await saveValue(page, '7');

  await expect(getButton(page, /^Edit entry/)).toHaveText([/7 \/ 10/]);
});

test("acceptance 4: entries of 4 and 6 make today's point 5", async ({ family, openPhone }) => {
  await addTracker(family.phone, family.patient);
  const page = await openPhone(family, { profileName: 'Maya', time: '2027-03-15T12:00:00+01:00' });

  await pressButton(page, /^Log Fatigue for Noah/);
  await saveValue(page, '4');
  await pressButton(page, 'Log an entry');
  await saveValue(page, '6');
  await expect(getButton(page, /^Edit entry/)).toHaveCount(2);
  await getChart(page).click();

  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  await expect(page.getByRole('tooltip')).toHaveText(/15 MarAverage 5$/);
});

test('acceptance 8: an offline entry syncs and appears on a second device after restore', async ({
  family,
  openPhone,
}) => {
  await addTracker(family.phone, family.patient);
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.context().setOffline(true);
  await pressButton(page, /^Log Fatigue for Noah/);
  await fillField(page, 'Note (optional)', 'After swimming');
  await saveValue(page, '6');
  await expect(getButton(page, /^Edit entry/)).toBeVisible();
  const expectedChart = await getChart(page).getAttribute('aria-label');
  await pressButton(page, 'Back');
  await expect(getText(page, /Offline · 1 change waiting/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(getText(page, /^Last synced/)).toBeVisible();
  const secondPage = await openPhone(null);
  await signIn(secondPage, family.login.email);
  await fillField(secondPage, 'Recovery phrase', family.login.phrase);
  await pressButton(secondPage, 'Open my data');
  await pressButton(secondPage, /^Maya/);
  await openHistory(secondPage);

  await expect(getText(secondPage, 'After swimming')).toBeVisible();
  await expect(getChart(secondPage)).toHaveAttribute('aria-label', expectedChart ?? '');
});

test('an entry can be edited', async ({ family, openPhone }) => {
  await addEntry(family.phone, await addTracker(family.phone, family.patient), 3);
  const page = await openPhone(family, { profileName: 'Maya' });
  await openHistory(page);

  await pressButton(page, /^Edit entry/);
  await pressButton(page, 'Increase');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Edit entry/)).toHaveText([/4 \/ 10/]);
});

test('a deletion can be undone long afterwards', async ({ family, openPhone }) => {
  await addEntry(family.phone, await addTracker(family.phone, family.patient), 3);
  const page = await openPhone(family, { profileName: 'Maya', time: new Date().toISOString() });
  await openHistory(page);
  await pressButton(page, /^Edit entry/);
  await pressButton(page, 'Delete entry');
  await expect(getText(page, 'No entries yet')).toBeVisible();

  await page.clock.fastForward('02:00');
  await pressButton(page, 'Undo');

  await expect(getButton(page, /^Edit entry/)).toHaveText([/3 \/ 10/]);
});

test('a future time is refused at its field', async ({ family, openPhone }) => {
  await addTracker(family.phone, family.patient);
  const page = await openPhone(family, { profileName: 'Maya', time: '2027-03-15T12:00:00+01:00' });
  await pressButton(page, /^Log Fatigue for Noah/);

  await pickDateOrTime(page, 'Time', '13:00');
  await saveValue(page, '5');

  await expect(page.getByRole('alert')).toContainText('This time is in the future');
});

test('an app resumed the next morning shows the new day and time', async ({
  family,
  openPhone,
}) => {
  await addTracker(family.phone, family.patient);
  const page = await openPhone(family, { profileName: 'Maya', time: '2027-03-15T22:00:00+01:00' });

  await page.clock.setSystemTime('2027-03-16T07:30:00+01:00');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(getText(page, /Tuesday,? 16 March/)).toBeVisible();
  await pressButton(page, /^Log Fatigue for Noah/);
  await expect(getButton(page, 'Time: 07:30')).toBeVisible();
});

test('leaving a form with typed text asks first', async ({ family, openPhone }) => {
  await addTracker(family.phone, family.patient);
  const page = await openPhone(family, { profileName: 'Maya' });
  await pressButton(page, /^Log Fatigue for Noah/);
  await fillField(page, 'Note (optional)', 'Half a thought');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: /^Note/ })).toHaveValue('Half a thought');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('a tracker that is turned off keeps its history', async ({ family, openPhone }) => {
  await addEntry(family.phone, await addTracker(family.phone, family.patient), 3);
  const page = await openPhone(family, { profileName: 'Maya' });
  await openTab(page, 'Trackers');

  await pressButton(page, 'Add tracker');
  await page.getByRole('switch', { name: /^Fatigue/ }).click();
  await pressButton(page, 'Done');

  await pressButton(page, /^Fatigue 3/);
  await expect(getButton(page, /^Edit entry/)).toHaveCount(1);
});

test('a second tracker is overlaid on its own axis', async ({
  family: { login, phone, patient },
  openPhone,
}) => {
  await addEntry(phone, await addTracker(phone, patient), 3);
  await addEntry(phone, await addTracker(phone, patient, 'weight'), 32.5);
  const page = await openPhone({ login, phone }, { profileName: 'Maya' });
  await openHistory(page);

  await pressButton(page, 'Compare');
  await page.getByRole('radio', { name: 'Weight' }).click();

  await expect(getChart(page).getByText('32.5', { exact: true })).toBeVisible();
  await expect(getChart(page).getByText('10', { exact: true })).toBeVisible();
});

test('entries older than a year are reached by the period arrows', async ({
  family,
  openPhone,
}) => {
  const tracker = await addTracker(family.phone, family.patient);
  await addEntry(family.phone, tracker, 9, { recordedAt: Date.now() - 400 * DAY_MS });
  const page = await openPhone(family, { profileName: 'Maya' });
  await openHistory(page);

  await page.getByRole('radio', { name: '1 year' }).click();
  await pressButton(page, 'Earlier period');

  await expect(getButton(page, /^Edit entry/)).toHaveText([/9 \/ 10/]);
});

const CUSTOM_TRACKER_CASES = [
  {
    valueType: 'Scale 0–10',
    expected: '8 / 10',
    enterValue: (page: Page) => fillField(page, 'Value', '8'),
  },
  {
    valueType: 'Count',
    expected: '12,500',
    enterValue: (page: Page) => fillField(page, 'Value', '12.500'),
  },
  {
    valueType: 'Measurement',
    expected: '-2.5',
    enterValue: (page: Page) => fillField(page, 'Value', '-2,5'),
  },
  {
    valueType: 'Yes or no',
    expected: 'No',
    enterValue: (page: Page) => page.getByRole('radio', { name: 'No', exact: true }).click(),
  },
  {
    valueType: 'Text',
    expected: 'müde',
    enterValue: (page: Page) => fillField(page, 'What happened?', 'müde'),
  },
];

for (const { valueType, expected, enterValue } of CUSTOM_TRACKER_CASES) {
  test(`a custom tracker of type ${valueType} records its value`, async ({ family, openPhone }) => {
    const page = await openPhone(family, { profileName: 'Maya' });
    await pressButton(page, 'Choose trackers');
    await pressButton(page, /^New custom tracker/);
    await fillField(page, 'Name', 'Our own');
    await page.getByRole('radio', { name: valueType }).click();
    await pressButton(page, 'Save');
    await pressButton(page, 'Done');

    await pressButton(page, /^Log Our own for Noah/);
    await enterValue(page);
    await pressButton(page, 'Save');

    await expect(getButton(page, /^Edit entry/)).toContainText(expected);
  });
}
