import type { Page } from '@playwright/test';

import {
  addTestMedication,
  buildRegimen,
  markToday,
  parseBerlinTime,
  setBerlinTime,
} from '@/__tests__/support/medications';
import { doseEventKind, medicationKind } from '@/domain/medications/records';

import {
  fillField,
  getButton,
  getText,
  openTab,
  pickDateOrTime,
  pressButton,
} from './support/actions';
import { expect, test as base, type Family } from './support/fixtures';
import {
  addConflictingEdits,
  advanceClock,
  allowNotifications,
  chooseRadio,
  getNotifications,
  readPendingTimes,
  restartWith,
  selectOption,
  toIsoText,
} from './support/medications';

const MORNING_DOSE = 'Deflazacort at 08:00 for Noah';

/** Every test starts on Sunday 14 March 2027 at 07:00, and `openAt` opens Maya's Home later. */
const test = base.extend<{ openAt(berlinTime: string): Promise<Page> }>({
  async family({ family }, provide) {
    setBerlinTime('2027-03-14 07:00', family.phone);
    await provide(family);
  },
  async openAt({ family, openPhone }, provide) {
    await provide((time) => openPhone(family, { profileName: 'Maya', time: toIsoText(time) }));
  },
});

/** Adds Deflazacort at 08:00 daily, and marks the dose of the 14th as taken. */
async function addTakenSteroid({ phone, patient }: Family) {
  const history = await addTestMedication(phone, patient);
  await markToday(phone, patient);
  return history;
}

async function openMedication(page: Page) {
  await openTab(page, 'Medications');
  await pressButton(page, /^Deflazacort 15 mg at/);
}

async function startAdding(page: Page, name: string, amount: string) {
  await openTab(page, 'Medications');
  await pressButton(page, 'Add medicine');
  await fillField(page, 'Name', name);
  await fillField(page, /^Dose/, amount);
}

test('acceptance 5: at 08:00 a reminder fires and the dose shows as due', async ({ openAt }) => {
  const page = await openAt('2027-03-15 07:00');
  await startAdding(page, 'Defl', '15');
  await pressButton(page, /^Deflazacort \(/);
  await pressButton(page, 'Save');
  await expect(getText(page, /^Set until/)).toBeVisible();
  await openTab(page, 'Home');
  await advanceClock(page, '2027-03-15 07:59');
  await expect(getText(page, 'Due at 08:00')).toBeVisible();
  await expect(getNotifications(page)).toHaveCount(0);

  await advanceClock(page, '2027-03-15 08:00');

  await expect(getNotifications(page)).toContainText('Check the 08:00 doses');
  await expect(getButton(page, 'Deflazacort 15 mg Due now')).toBeVisible();
});

test('acceptance 6: at 10:01 the 08:00 dose is missed and adherence drops', async ({
  family,
  openAt,
}) => {
  await addTakenSteroid(family);
  const page = await openAt('2027-03-15 09:50');
  await pressButton(page, 'Dose Log for Noah');
  await expect(page.getByRole('img', { name: 'Adherence: 100%' })).toBeVisible();

  await advanceClock(page, '2027-03-15 10:01');
  await page.reload();

  await expect(getText(page, 'Missed: nothing recorded')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Adherence: 50%' })).toBeVisible();
});

test('acceptance 7: no reminder fires after a medicine is paused', async ({ family, openAt }) => {
  await addTakenSteroid(family);
  const page = await openAt('2027-03-15 07:00');
  await allowNotifications(page);
  await openMedication(page);

  await pressButton(page, 'Pause');
  await expect(getText(page, 'Talk to your care team first')).toBeVisible();
  await pressButton(page, 'Pause medicine');

  await expect.poll(() => readPendingTimes(page)).toEqual([]);
  await advanceClock(page, '2027-03-16 08:05');
  await expect(getText(page, 'Paused: Yesterday')).toBeVisible();
  await expect(getNotifications(page)).toHaveCount(0);
});

test("acceptance 12: a deleted profile's medications and reminders are gone on all devices", async ({
  family,
  openAt,
}) => {
  await addTakenSteroid(family);
  const page = await openAt('2027-03-15 07:00');
  const otherPage = await openAt('2027-03-15 07:00');
  await allowNotifications(page);
  await allowNotifications(otherPage);

  await pressButton(page, 'Maya: switch profile');
  await pressButton(page, 'Edit Noah');
  await pressButton(page, 'Delete profile');
  await fillField(page, /to confirm$/, 'Noah');
  await pressButton(page, 'Delete for good');

  await expect(getText(otherPage, 'Deflazacort')).toHaveCount(0);
  await expect.poll(() => readPendingTimes(page)).toEqual([]);
  await expect.poll(() => readPendingTimes(otherPage)).toEqual([]);
  await family.phone.synchronize();
  expect(await family.phone.account.records.listRecords(medicationKind)).toEqual([]);
  expect(await family.phone.account.records.listRecords(doseEventKind)).toEqual([]);
});

test("adding a medicine at 15:00 asks about the morning's dose", async ({ openAt }) => {
  const page = await openAt('2027-03-15 15:00');
  await startAdding(page, 'Emflaza', '0,5');

  await pressButton(page, 'Save');
  await pressButton(page, 'Yes, it was given');

  await openTab(page, 'Home');
  await expect(getButton(page, 'Emflaza 0.5 mg Taken at 08:00 · marked by Maya')).toBeVisible();
});

test('invalid input gets a message at its field and stays as typed', async ({ openAt }) => {
  const page = await openAt('2027-03-15 07:00');
  await startAdding(page, 'Something new', '1,000');

  await pressButton(page, 'Save');

  await expect(getText(page, /^Do you mean 1 or 1000\?/)).toBeVisible();
  await expect(getText(page, 'Choose Yes or No.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: /^Dose/ })).toHaveValue('1,000');
});

test('a cycle is previewed, and Home shows its day on a day off', async ({ openAt }) => {
  const page = await openAt('2027-03-15 07:00');
  await startAdding(page, 'Prednisolone', '20');
  await selectOption(page, 'Which days', 'Days on, days off');
  await chooseRadio(page, 'A day off');
  await fillField(page, 'Day number', '4');
  await expect(getText(page, '22 Mar – 31 Mar')).toBeVisible();

  await pressButton(page, 'Save');

  await openTab(page, 'Home');
  await expect(getText(page, 'No dose · Day 4 of 10 off')).toBeVisible();
});

test('a cycle that starts later is set from its first day', async ({ openAt }) => {
  const page = await openAt('2027-03-15 07:00');
  await startAdding(page, 'Prednisolone', '20');
  await selectOption(page, 'Which days', 'Days on, days off');
  await pickDateOrTime(page, 'First day', '2027-03-20');

  await pressButton(page, 'Start a new cycle on 20 Mar');

  await expect(getText(page, '20 Mar – 29 Mar')).toBeVisible();
});

test("one tap marks all of a time's doses offline, and one can be undone", async ({
  family,
  openAt,
}) => {
  await addTestMedication(family.phone, family.patient);
  await addTestMedication(family.phone, family.patient, {}, { name: 'Vitamin D3' });
  const page = await openAt('2027-03-14 08:05');
  await page.context().setOffline(true);

  await pressButton(page, 'Mark all taken for Noah at 08:00');
  await expect(page.getByRole('img', { name: '2 of 2 taken' })).toBeVisible();
  await pressButton(page, `Undo: ${MORNING_DOSE}`);

  await expect(page.getByRole('img', { name: '1 of 2 taken' })).toBeVisible();
});

test("at 00:20 Home still offers last night's 23:00 dose", async ({ family, openAt }) => {
  await addTestMedication(family.phone, family.patient, { regimen: buildRegimen({ '23:00': 15 }) });
  const page = await openAt('2027-03-15 00:20');

  await pressButton(page, 'Mark taken: Deflazacort at 23:00 on 14 Mar for Noah');

  await expect(getText(page, 'Taken 15 Mar at 00:20 · marked by Maya')).toBeVisible();
  await expect(getButton(page, 'Mark taken: Deflazacort at 23:00 for Noah')).toBeVisible();
});

test('Home shows the new day after a night', async ({ family, openAt }) => {
  await addTakenSteroid(family);
  const page = await openAt('2027-03-14 22:00');
  await pressButton(page, 'Previous day');

  await advanceClock(page, '2027-03-15 07:30');

  await expect(getButton(page, 'Day: Today')).toBeVisible();
  await expect(getText(page, 'Due at 08:00')).toBeVisible();
});

test('an as-needed dose past the daily limit is logged after a warning', async ({
  family,
  openAt,
}) => {
  const regimen = { type: 'asNeeded', amount: 250, maxPerDay: 1 } as const;
  await addTestMedication(family.phone, family.patient, { regimen }, { name: 'Paracetamol' });
  const page = await openAt('2027-03-15 09:00');
  await pressButton(page, 'Log dose: Paracetamol for Noah');
  await expect(getText(page, 'Last: Today, 09:00')).toBeVisible();

  await pressButton(page, 'Log dose: Paracetamol for Noah');
  await pressButton(page, 'Log it anyway');

  await expect(getText(page, '250 mg · 2 of 1 today')).toBeVisible();
});

test('a past dose is corrected with its real time and who gave it', async ({ family, openAt }) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openAt('2027-03-15 07:00');
  await pressButton(page, 'Dose Log for Noah');
  await chooseRadio(page, /14 March: Missed$/);

  await pressButton(page, /^Mark taken: Deflazacort at 08:00 on 14 Mar/);
  await pickDateOrTime(page, 'Time', '08:40');
  await fillField(page, /^Given by/, 'Grandma');
  await pressButton(page, 'Save');

  await expect(getButton(page, /Taken at 08:40 · marked by Maya Given by Grandma$/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Adherence: 100%' })).toBeVisible();
});

test('an extra dose is recorded and leaves adherence alone', async ({ family, openAt }) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openAt('2027-03-14 12:00');
  await pressButton(page, 'Dose Log for Noah');

  await pressButton(page, 'Record another dose');
  await pressButton(page, /^Deflazacort 15 mg at 08:00/);
  await fillField(page, /^Amount/, '7,5');
  await pressButton(page, 'Save');

  await expect(getText(page, '7.5 mg · Extra dose')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Adherence: 0%' })).toBeVisible();
});

test('flagging a steroid dose as vomited opens the sick-day plan', async ({ family, openAt }) => {
  await addTakenSteroid(family);
  const page = await openAt('2027-03-14 08:30');

  await pressButton(page, /^Deflazacort 15 mg Taken/);
  await page.getByRole('switch', { name: /^Vomited/ }).click();
  await pressButton(page, 'Save');

  await expect(page).toHaveURL(new RegExp(`/sick-day-plan/${family.patient.id}`));
});

test('an edit asks whether a planned taper step stays', async ({ family, openAt }) => {
  await addTakenSteroid(family);
  const page = await openAt('2027-03-14 09:00');
  await openMedication(page);
  await pressButton(page, /^Plan a dose change/);
  await fillField(page, /^Dose/, '12');
  await pressButton(page, 'Save');
  await expect(getText(page, /^From: Sun,? 21 Mar$/)).toBeVisible();

  await pressButton(page, 'Edit medicine');
  await fillField(page, /^Dose/, '18');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Choose whether to keep these changes.')).toBeVisible();
  await chooseRadio(page, 'Remove them');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Remove the change planned/)).toHaveAccessibleName(/Tomorrow$/);
});

test("moving today's time after the dose was taken asks first", async ({ family, openAt }) => {
  await addTakenSteroid(family);
  const page = await openAt('2027-03-14 09:00');
  await openMedication(page);
  await pressButton(page, 'Edit medicine');
  await chooseRadio(page, 'Today');
  await pickDateOrTime(page, 'Time', '10:00');

  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Another dose today?' })).toBeVisible();
});

test('a person settles two edits of one schedule', async ({ family, openAt }) => {
  await addConflictingEdits(family, await addTakenSteroid(family));
  const page = await openAt('2027-03-14 12:00');

  await pressButton(page, 'Review Deflazacort');
  await pressButton(page, /^20 mg at 08:00/);
  await pickDateOrTime(page, 'Time', '10:00');
  await pressButton(page, 'Save');

  await expect(getText(page, '20 mg at 10:00 · Every day')).toBeVisible();
  await expect(getText(page, 'Check this schedule')).toHaveCount(0);
});

test("a tap on a reminder opens that time's doses, with the other parent's mark", async ({
  family,
  openAt,
}) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openAt('2027-03-14 07:50');
  await allowNotifications(page);
  await advanceClock(page, '2027-03-14 08:00');

  await getNotifications(page).getByText('Check the 08:00 doses').click();
  await markToday(family.phone, family.patient, 'Daniel');

  await expect(page.getByRole('heading', { name: '08:00 doses' })).toBeVisible();
  await expect(getText(page, /marked by Daniel$/)).toBeVisible();
});

test("a reminder's list warns of a schedule that needs checking", async ({ family, openAt }) => {
  await addConflictingEdits(family, await addTestMedication(family.phone, family.patient));
  const page = await openAt('2027-03-14 08:00');

  await page.goto(`/doses/${parseBerlinTime('2027-03-14 08:00')}`);

  await expect(page.getByRole('heading', { name: '08:00 doses' })).toBeVisible();
  await expect(getButton(page, 'Review Deflazacort')).toBeVisible();
});

test('a snoozed reminder fires again after a restart', async ({ family, openAt }) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openAt('2027-03-14 07:50');
  await allowNotifications(page);
  await advanceClock(page, '2027-03-14 08:00');
  await pressButton(page, 'Snooze');
  await expect(getText(page, 'We will remind you again in 10 minutes')).toBeVisible();
  await page.reload();
  await expect(getButton(page, `Skip: ${MORNING_DOSE}`)).toBeVisible();

  await advanceClock(page, '2027-03-14 08:12');

  await expect(getNotifications(page)).toContainText('Check the 08:00 doses');
});

test('a tap on a check-in reminder opens the check-in', async ({ family, openAt }) => {
  const page = await openAt('2027-03-14 19:00');
  const target = { type: 'checkIn', profileId: family.patient.id } as const;
  await restartWith(page, {
    delivered: [{ id: 'check-in', fireAt: 0, title: 'Daily check-in', body: '', target }],
  });
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();

  await getNotifications(page).getByText('Daily check-in').click();

  await expect(page).toHaveURL(new RegExp(`/check-in/${family.patient.id}`));
});

test('the banners lead to the permission and then to exact alarms', async ({ family, openAt }) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openAt('2027-03-14 07:00');
  await openTab(page, 'Medications');
  await restartWith(page, { permissions: { status: 'denied', allowsExactAlarms: false } });

  await pressButton(page, 'Open phone settings');
  await pressButton(page, 'Allow exact reminders');

  await expect(getText(page, 'Reminders may be late')).toHaveCount(0);
  expect((await readPendingTimes(page))[0]).toBe(parseBerlinTime('2027-03-14 08:00'));
});

test('a test reminder arrives', async ({ family, openAt }) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openAt('2027-03-14 07:00');
  await allowNotifications(page);
  await openTab(page, 'Medications');

  await pressButton(page, 'Send a test reminder');
  await expect(getText(page, 'It will arrive in 5 seconds')).toBeVisible();
  await advanceClock(page, '2027-03-14 07:05');

  await expect(getNotifications(page)).toContainText('Test reminder');
});

test('a counted supply falls with each dose until a refill notice shows', async ({
  family,
  openAt,
}) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openAt('2027-03-14 07:30');
  await openMedication(page);
  await pressButton(page, /^Count your supply/);
  await fillField(page, /^What you have now/, '20');
  await fillField(page, /^Strength of one tablet/, '6');
  await pressButton(page, 'Save');
  await expect(getText(page, '20 tablets left · Enough for 8 days')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Home');

  await pressButton(page, `Mark taken: ${MORNING_DOSE}`);
  await expect(getButton(page, `Undo: ${MORNING_DOSE}`)).toBeVisible();
  await advanceClock(page, '2027-03-15 07:30');

  // The Medications tab behind Home has the same notice.
  await expect(getText(page, 'Time to refill Noah’s Deflazacort').first()).toBeVisible();
  await expect(getText(page, '17.5 tablets left · Enough for 7 days').first()).toBeVisible();
});
