import { findMarkConflict, type Dose } from '@/domain/medications/doses';
import { listConflictingSchedules } from '@/domain/medications/history';
import { doseEventKind, scheduleKind, type DoseEvent } from '@/domain/medications/records';
import { calculateSupply } from '@/domain/medications/supply';
import type { Profile } from '@/domain/profiles';
import { deleteMark, saveMark } from '@/services/doseMarks';
import { deleteMedication } from '@/services/medicationChanges';
import { findLastTakenMark } from '@/services/medications';
import { loadSupplyRecords, saveSupplyCount } from '@/services/supply';

import { createFamily, openPhone, synchronizeAll, type TestPhone } from '../support/liveServer';
import {
  addTestMedication,
  BERLIN,
  buildRegimen,
  editSchedule,
  loadDoses,
  markToday,
  parseBerlinTime,
  reloadHistory,
  setBerlinTime,
} from '../support/medications';

/** Two phones that both know a daily 08:00 medicine, and are offline at 08:05. */
async function createOfflineParents() {
  const family = await createFamily();
  const { phoneA, phoneB, patient } = family;
  setBerlinTime('2027-03-15 07:00', phoneA, phoneB);
  const history = await addTestMedication(phoneA, patient);
  await synchronizeAll(phoneA, phoneB);
  const phones = [phoneA, phoneB];
  for (const phone of phones) phone.setOnline(false);
  setBerlinTime('2027-03-15 08:05', ...phones);
  return { ...family, history, phones };
}

/** Corrects the first mark of today as Maya. */
async function addNote(phone: TestPhone, profile: Profile, note: string) {
  const dose = (await loadDoses(phone, profile)).doses[0] as Dose;
  const mark = dose.marks[0] as DoseEvent;
  const { status, amount, actedAt, givenBy, isVomited } = mark;
  const details = { status, amount, actedAt, givenBy, isVomited, note };
  await saveMark(phone.account, { profile, markedBy: 'Maya' }, dose, details, mark);
}

test('a dose that two offline phones mark is counted once and shows both marks', async () => {
  const { phoneA, phoneB, phones, patient } = await createOfflineParents();
  await markToday(phoneA, patient, 'Maya');
  await markToday(phoneB, patient, 'Daniel');

  await synchronizeAll(...phones);

  for (const phone of phones) {
    const { doses, adherence } = await loadDoses(phone, patient);
    expect(adherence.taken).toBe(1);
    expect(doses.map(({ marks }) => findMarkConflict(marks))).toEqual(['takenTwice']);
  }
});

test("undoing a mistaken offline mark leaves the other parent's", async () => {
  const { phoneA, phoneB, phones, patient } = await createOfflineParents();
  await markToday(phoneB, patient, 'Daniel');
  await synchronizeAll(phoneB);
  await markToday(phoneA, patient);
  const [mistake] = await phoneA.account.records.listRecords(doseEventKind);

  await deleteMark(phoneA.account, mistake as DoseEvent);
  await synchronizeAll(...phones);

  for (const phone of phones) expect((await loadDoses(phone, patient)).states).toEqual(['taken']);
});

test('a phone that showed a dose as missed offline takes the mark of the other', async () => {
  const { phoneA, phoneB, phones, patient } = await createOfflineParents();
  await markToday(phoneA, patient);
  setBerlinTime('2027-03-15 10:01', ...phones);
  await phoneB.restartApp();
  expect((await loadDoses(phoneB, patient)).states).toEqual(['missed']);

  await synchronizeAll(...phones);

  for (const phone of phones) expect((await loadDoses(phone, patient)).states).toEqual(['taken']);
});

test('a change of amount and an offline change of time both survive, as a conflict', async () => {
  const { phoneA, phoneB, phones, patient, history } = await createOfflineParents();
  const regimens = [buildRegimen({ '08:00': 20 }), buildRegimen({ '10:00': 15 })];
  await editSchedule(phoneA, patient, history, { regimen: regimens[0] });
  await editSchedule(phoneB, patient, history, { regimen: regimens[1] });

  await synchronizeAll(...phones);

  for (const phone of phones) {
    const versions = listConflictingSchedules(await reloadHistory(phone, history));
    expect(versions.map(({ regimen }) => regimen)).toEqual(expect.arrayContaining(regimens));
  }
});

test('a phone in Tokyo shows the states of the profile in Berlin', async () => {
  const { login, phoneA, patient } = await createOfflineParents();
  const tokyoPhone = await openPhone(login, { timeZone: 'Asia/Tokyo' });

  setBerlinTime('2027-03-15 20:00', phoneA, tokyoPhone);

  const { doses, states } = await loadDoses(tokyoPhone, patient);
  expect(states).toEqual(['missed']);
  expect(doses).toEqual((await loadDoses(phoneA, patient)).doses);
});

test('a repeated tap makes one mark', async () => {
  const { phoneA, patient } = await createOfflineParents();

  await markToday(phoneA, patient);
  await markToday(phoneA, patient);

  expect(await phoneA.account.records.listRecords(doseEventKind)).toHaveLength(1);
});

test("a note on the other parent's mark keeps who marked it", async () => {
  const { phoneA, patient, history } = await createOfflineParents();
  await markToday(phoneA, patient, 'Daniel');

  await addNote(phoneA, patient, 'With juice');

  const lastMark = await findLastTakenMark(phoneA.account.records, history.medication.id);
  expect(lastMark).toMatchObject({ markedBy: 'Daniel', note: 'With juice' });
});

test('offline corrections of one mark on two phones both stay, and are no double dose', async () => {
  const { phoneA, phoneB, phones, patient } = await createOfflineParents();
  await markToday(phoneA, patient);
  await synchronizeAll(...phones);
  for (const phone of phones) phone.setOnline(false);
  await addNote(phoneA, patient, 'With water');
  await addNote(phoneA, patient, 'With juice');
  await addNote(phoneB, patient, 'Late');

  await synchronizeAll(...phones);

  for (const phone of phones) {
    const { marks } = (await loadDoses(phone, patient)).doses[0] as Dose;
    expect(marks.map(({ note }) => note).sort()).toEqual(['Late', 'With juice']);
    expect(findMarkConflict(marks)).toBe('correctedTwice');
  }
});

test('two phones agree on the supply after each marked a dose offline', async () => {
  const { phoneA, phoneB, phones, patient, history } = await createOfflineParents();
  await saveSupplyCount(phoneA.account, patient, history.medication, {
    quantity: 30,
    amountPerItem: 5,
    unit: 'mg',
  });
  setBerlinTime('2027-03-15 08:10', phoneA);
  await markToday(phoneA, patient);
  setBerlinTime('2027-03-16 08:10', phoneB);
  await markToday(phoneB, patient, 'Daniel');

  await synchronizeAll(...phones);

  const now = parseBerlinTime('2027-03-16 12:00');
  for (const { account } of phones) {
    const supplies = await loadSupplyRecords(account.records, patient.id);
    expect(
      supplies.map((supply) => calculateSupply({ ...supply, timeZone: BERLIN, now }).remaining),
    ).toEqual([24]);
  }
});

test('deleting a medicine deletes its schedules and marks on both phones', async () => {
  const { phoneA, phoneB, phones, patient, history } = await createOfflineParents();
  await markToday(phoneA, patient);

  await deleteMedication(phoneA.account, history.medication);
  await synchronizeAll(...phones);

  expect(await phoneB.account.records.listRecords(scheduleKind)).toEqual([]);
  expect(await phoneB.account.records.listRecords(doseEventKind)).toEqual([]);
});
