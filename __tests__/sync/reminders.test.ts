import { profileKind } from '@/domain/profiles';
import { toLocalDateTime } from '@/domain/time';
import type { Tracker } from '@/domain/trackers/records';
import { refreshInBackground } from '@/services/backgroundRefresh';
import { changeMedicationStatus } from '@/services/medicationChanges';
import { enableCatalogueTracker, listTrackers, saveCheckInAnswer } from '@/services/trackers';
import { createCredentials } from '@/storage/credentials';
import { buildDeletion } from '@/storage/recordStore';

import { createFamily, synchronizeAll, waitUntil, type TestPhone } from '../support/liveServer';
import {
  addTestMedication,
  BERLIN,
  buildRegimen,
  editSchedule,
  markToday,
  parseBerlinTime,
  setBerlinTime,
} from '../support/medications';

const MORNING = parseBerlinTime('2027-03-15 08:00');

/** Two phones at 06:00 with a daily 08:00 medicine: 14 reminders and the final notice. */
async function createRemindedParents() {
  const family = await createFamily();
  const { phoneA, phoneB, patient } = family;
  setBerlinTime('2027-03-15 06:00', phoneA, phoneB);
  const history = await addTestMedication(phoneA, patient);
  await synchronizeAll(phoneA, phoneB);
  for (const phone of [phoneA, phoneB]) await phone.account.reminders.requestPermission();
  return { ...family, history };
}

const listPending = (phone: TestPhone) => phone.adapters.notifications.state.pending;
const listFireTimes = (phone: TestPhone) => listPending(phone).map(({ fireAt }) => fireAt);

test('by default a reminder names no medicine and no person', async () => {
  const { phoneA } = await createRemindedParents();

  expect(listPending(phoneA)[0]).toEqual({
    id: `doses-${MORNING}`,
    fireAt: MORNING,
    title: 'Check the 08:00 doses',
    body: 'Open Alongside to see what is due and what has been given.',
    target: { type: 'doses', dueAt: MORNING },
  });
});

test('a setting adds the names to reminders that are already set', async () => {
  const { phoneA } = await createRemindedParents();

  await phoneA.account.reminders.updateSettings({ showsMedicineNames: true });

  expect(listPending(phoneA)).toContainEqual(
    expect.objectContaining({ fireAt: MORNING, body: 'Noah: Deflazacort 15 mg' }),
  );
});

test('the last reminder asks to open the app', async () => {
  const { phoneA } = await createRemindedParents();

  expect(listPending(phoneA).at(-1)?.body).toMatch(/^Please open Alongside/);
});

test('a mark cancels its reminder on both phones', async () => {
  const { phoneA, phoneB, patient } = await createRemindedParents();

  await markToday(phoneA, patient);

  await waitUntil(() => [phoneA, phoneB].every((phone) => !listFireTimes(phone).includes(MORNING)));
  expect(listFireTimes(phoneB)).toContain(parseBerlinTime('2027-03-16 08:00'));
});

test("the other parent's mark removes a reminder that was already delivered", async () => {
  const { phoneA, phoneB, patient } = await createRemindedParents();
  const { notifications } = phoneB.adapters;
  setBerlinTime('2027-03-15 08:01', phoneA, phoneB);
  notifications.deliverDueNotifications();
  expect(notifications.state.delivered).toHaveLength(1);

  await markToday(phoneA, patient);
  await synchronizeAll(phoneA, phoneB);
  await phoneB.account.reminders.reconcile();

  expect(notifications.state.delivered).toEqual([]);
});

describe('a 19:00 check-in reminder for two trackers', () => {
  const EVENING = parseBerlinTime('2027-03-15 19:00');

  async function createCheckIn() {
    const { phoneA: phone, patient } = await createRemindedParents();
    const { account } = phone;
    await enableCatalogueTracker(account, patient.id, 'fatigue', 'Fatigue');
    await enableCatalogueTracker(account, patient.id, 'pain', 'Pain');
    await account.reminders.updateSettings({ checkInTimes: { [patient.id]: '19:00' } });
    async function answerQuestions(trackers: Tracker[]) {
      for (const tracker of trackers) {
        const question = { tracker, answer: null, previousEntry: null };
        await saveCheckInAnswer(account, patient, question, 3);
      }
    }
    return { phone, trackers: await listTrackers(account.records, patient.id), answerQuestions };
  }

  test('stays while a question is unanswered', async () => {
    const { phone, trackers, answerQuestions } = await createCheckIn();

    await answerQuestions(trackers.slice(0, 1));
    await phone.account.reminders.reconcile();

    expect(listFireTimes(phone)).toContain(EVENING);
  });

  test('is cancelled for today by the last answer', async () => {
    const { phone, trackers, answerQuestions } = await createCheckIn();

    await answerQuestions(trackers);

    await waitUntil(() => !listFireTimes(phone).includes(EVENING));
    expect(listFireTimes(phone)).toContain(parseBerlinTime('2027-03-16 19:00'));
  });

  test('is removed by the last answer after it was delivered', async () => {
    const { phone, trackers, answerQuestions } = await createCheckIn();
    const { notifications } = phone.adapters;
    setBerlinTime('2027-03-15 19:01', phone);
    notifications.deliverDueNotifications();

    await answerQuestions(trackers);
    await phone.account.reminders.reconcile();

    expect(notifications.state.delivered.map(({ fireAt }) => fireAt)).toEqual([MORNING]);
  });
});

test('pausing one medicine while another moves to 09:00 leaves one reminder a day', async () => {
  const { phoneA, patient, history } = await createRemindedParents();
  const { account } = phoneA;
  const other = await addTestMedication(phoneA, patient);
  const changes = { regimen: buildRegimen({ '09:00': 15 }), startDate: '2027-03-15' };

  await Promise.all([
    changeMedicationStatus(account, patient, history.medication, 'paused').then(
      account.reminders.reconcile,
    ),
    editSchedule(phoneA, patient, other, changes).then(account.reminders.reconcile),
  ]);

  const times = listFireTimes(phoneA).map((fireAt) => toLocalDateTime(fireAt, BERLIN).time);
  expect(times).toEqual(Array(15).fill('09:00'));
});

test('the system never holds more than 60 while a full plan is replaced', async () => {
  const { phoneA, patient, history } = await createRemindedParents();
  const pendingCounts: number[] = [];
  phoneA.adapters.notifications.changes.subscribe(() =>
    pendingCounts.push(listPending(phoneA).length),
  );

  for (const minute of ['10', '40']) {
    const amounts = Object.fromEntries(
      [10, 12, 14, 16, 18, 20].map((hour) => [`${hour}:${minute}`, 1]),
    );
    await editSchedule(phoneA, patient, history, { regimen: buildRegimen(amounts) });
    await phoneA.account.reminders.reconcile();
  }

  expect(Math.max(...pendingCounts)).toBe(60);
});

test('a snooze survives a restart', async () => {
  const { phoneA } = await createRemindedParents();
  setBerlinTime('2027-03-15 08:01', phoneA);
  await phoneA.account.reminders.snoozeDoses(MORNING);

  await phoneA.restartApp();
  await phoneA.account.reminders.reconcile();

  const snooze = listPending(phoneA).find(({ id }) => id === `snooze-${MORNING}`);
  expect(toLocalDateTime(snooze?.fireAt ?? 0, BERLIN).time).toBe('08:11');
});

test.each([
  ['a launch', (phone: TestPhone) => phone.restartApp(), 15],
  [
    'a change of the exact-alarm permission',
    (phone: TestPhone) =>
      phone.adapters.notifications.updatePermissions({ allowsExactAlarms: false }),
    15,
  ],
  ['a return to the foreground', (phone: TestPhone) => phone.adapters.enterForeground(), 0],
])(
  'after %s the unchanged plan is scheduled again as needed',
  async (_event, causeEvent, expectedCount) => {
    const { phoneA } = await createRemindedParents();
    const schedule = jest.spyOn(phoneA.adapters.notifications, 'scheduleNotification');

    await causeEvent(phoneA);
    await phoneA.account.reminders.reconcile();

    expect(schedule).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a request that the system refuses is reported, and the others are set', async () => {
  const { phoneA } = await createRemindedParents();
  const { notifications } = phoneA.adapters;
  await notifications.removeAllNotifications();
  jest.spyOn(notifications, 'scheduleNotification').mockRejectedValueOnce(new Error('refused'));

  await phoneA.account.reminders.reconcile();

  expect(phoneA.account.reminders.status.getValue().hasFailed).toBe(true);
  expect(listPending(phoneA)).toHaveLength(14);
});

test('the background task opens a closed app and applies what the other phone did', async () => {
  const { phoneA, phoneB, patient } = await createRemindedParents();
  await phoneB.session.stop();
  await markToday(phoneA, patient);
  await phoneA.synchronize();

  await refreshInBackground(phoneB.session);

  expect(listFireTimes(phoneB)).not.toContain(MORNING);
});

test('a phone that was offline while a profile was deleted cancels its reminders', async () => {
  const { phoneA, phoneB, patient } = await createRemindedParents();
  phoneB.setOnline(false);
  await phoneA.account.records.commitWrites([buildDeletion(profileKind, patient)]);
  await markToday(phoneB, patient);

  await synchronizeAll(phoneA, phoneB);
  await phoneB.account.reminders.reconcile();

  expect(listPending(phoneB)).toEqual([]);
});

test('signing out cancels every reminder', async () => {
  const { phoneA } = await createRemindedParents();

  await phoneA.session.signOut();

  expect(listPending(phoneA)).toEqual([]);
});

test('an expired session goes on renewing reminders', async () => {
  const { phoneA } = await createRemindedParents();
  const { id, email } = phoneA.account;
  await phoneA.session.stop();
  await createCredentials(phoneA.adapters.secureStorage).session.write({ id, email, tokens: null });
  setBerlinTime('2027-04-10 12:00', phoneA);

  await refreshInBackground(phoneA.session);

  expect(listFireTimes(phoneA)).toContain(parseBerlinTime('2027-04-11 08:00'));
});
