import { addTestMedication, markToday, parseBerlinTime } from '@/__tests__/support/medications';
import { doseEventKind, medicationKind } from '@/domain/medications/records';

import { fillField, getButton, getText, openTab, pressButton } from './support/actions';
import { expect } from './support/fixtures';
import {
  addConflictingEdits,
  addTakenSteroid,
  MORNING_DOSE,
  test,
} from './support/medicationFixtures';
import { advanceClock, openMedication, startAdding } from './support/medications';
import { getNotifications, readPendingTimes, restartWith } from './support/notifications';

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

test('acceptance 7: no reminder fires after a medicine is paused', async ({
  family,
  openWithReminders,
}) => {
  await addTakenSteroid(family);
  const page = await openWithReminders('2027-03-15 07:00');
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
  openWithReminders,
}) => {
  await addTakenSteroid(family);
  const page = await openWithReminders('2027-03-15 07:00');
  const otherPage = await openWithReminders('2027-03-15 07:00');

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

test("a tap on a reminder opens that time's doses, with the other parent's mark", async ({
  family,
  openWithReminders,
}) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openWithReminders('2027-03-14 07:50');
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

test('a snoozed reminder fires again after a restart', async ({ family, openWithReminders }) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openWithReminders('2027-03-14 07:50');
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

test('a test reminder arrives', async ({ family, openWithReminders }) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openWithReminders('2027-03-14 07:00');
  await openTab(page, 'Medications');

  await pressButton(page, 'Send a test reminder');
  await expect(getText(page, 'It will arrive in 5 seconds')).toBeVisible();
  await advanceClock(page, '2027-03-14 07:05');

  await expect(getNotifications(page)).toContainText('Test reminder');
});
