import { z } from 'zod';

import { encodeUtf8 } from '@/crypto/encoding';
import { generateId } from '@/crypto/random';
import { generateLogin, type HeadlessPhone } from '@/dev/headlessPhone';
import { sickDayPlanKind } from '@/domain/emergency/records';
import { getDoseState } from '@/domain/medications/doses';
import { scheduleKind, supplyCountKind } from '@/domain/medications/records';
import { defineRecordKind } from '@/domain/records';
import { entryKind, trackerKind } from '@/domain/trackers/records';
import { buildDailySeries } from '@/domain/trackers/series';
import { loadSickDayPlan, saveSickDayPlan } from '@/services/emergency/cardRecords';
import { importProfiles } from '@/services/exports/importProfiles';
import { parseExportFile } from '@/services/exports/readExportFile';
import { changeMedicationStatus } from '@/services/medicationChanges';
import { loadDoseLog, loadMedicationHistories } from '@/services/medications';
import { listProfiles } from '@/services/profiles';
import { saveSupplyCount } from '@/services/supply';
import { listEntries, listTrackers, saveCustomTracker } from '@/services/trackers';
import { buildDeletion, buildSave, buildUpdate } from '@/storage/recordStore';

import { exportJson, ignoreProgress, importJson, markMorningDose } from '../support/exports';
import { addTestMedication, buildPrescription, buildRegimen } from '../support/medications';
import { resetKey } from '../support/keyReset';
import { openPhone, sharedServer } from '../support/liveServer';
import { addEntry, addTracker } from '../support/trackers';

const RANGE = { startDate: '2026-03-01', endDate: '2026-03-20' };
const SUPPLY = { quantity: 30, amountPerItem: 6, unit: 'mg' };

/** Noah has two trackers, and a medicine with marks, a withdrawn step, a new dose and a pause. */
async function createHistory() {
  const login = generateLogin();
  const phone = await openPhone(login);
  const { account, adapters } = phone;
  const patient = await phone.addProfile({ displayName: 'Noah' });
  adapters.clock.setTime('2026-03-10T07:00+01:00');
  const fatigue = await addTracker(phone, patient);
  const entry = await addEntry(phone, fatigue, 4, { note: 'müde' });
  await addEntry(phone, fatigue, 6);
  const details = { label: 'Cramps', valueType: 'count', unit: '' } as const;
  const customId = await saveCustomTracker(account, patient.id, details);
  await addEntry(phone, (await account.records.findRecord(trackerKind, customId))!, 2);

  const history = await addTestMedication(phone, patient);
  await markMorningDose(phone, patient, history, '2026-03-11');
  const step = { profileId: patient.id, medicationId: history.medication.id, editedFromIds: [] };
  const createdAt = adapters.clock.getNow();
  const withdrawn = buildSave(scheduleKind, {
    ...step,
    ...buildPrescription('2026-03-12', { regimen: buildRegimen({ '08:00': 99 }) }),
    replacedIds: [],
    createdAt,
  });
  const replacement = buildSave(scheduleKind, {
    ...step,
    ...buildPrescription('2026-03-14', { regimen: buildRegimen({ '08:00': 20 }) }),
    replacedIds: [withdrawn.id],
    createdAt: createdAt + 1,
  });
  await account.records.commitWrites([withdrawn, replacement]);
  adapters.clock.setTime('2026-03-15T12:00+01:00');
  await changeMedicationStatus(account, patient, history.medication, 'paused');
  return { login, phone, patient, entry, medication: history.medication };
}

/** What the first profile's charts and dose log show, without any id. */
async function readScreens({ account: { records } }: HeadlessPhone) {
  const [profile] = await listProfiles(records);
  const charts: Record<string, unknown> = {};
  for (const tracker of await listTrackers(records, profile!.id)) {
    charts[tracker.label] = buildDailySeries(await listEntries(records, tracker.id, RANGE));
  }
  const { doses } = await loadDoseLog(records, profile!, RANGE);
  const doseLog = doses.map(
    (dose) => `${dose.date} ${dose.dueAt} ${dose.amount} ${getDoseState(dose, Date.now())}`,
  );
  return { charts, doseLog };
}

test('export, key reset and import give back the same charts and dose log', async () => {
  const { login, phone } = await createHistory();
  const expected = await readScreens(phone);
  const text = await exportJson(phone);
  const newLogin = await resetKey(sharedServer.url, login);
  const importingPhone = await openPhone(newLogin, { timeZone: 'Asia/Tokyo' });

  await importJson(importingPhone, text);
  await importingPhone.synchronize();

  expect(expected.doseLog).toHaveLength(6);
  expect(await readScreens(await openPhone(newLogin))).toEqual(expected);
});

test('importing twice adds nothing', async () => {
  const text = await exportJson((await createHistory()).phone);
  const phone = await openPhone(generateLogin());
  const { addedCount } = await importJson(phone, text);

  expect(await importJson(phone, text)).toMatchObject({ addedCount: 0, skippedCount: addedCount });
});

test('importing into the exported profile adds nothing', async () => {
  const { phone } = await createHistory();

  expect(await importJson(phone, await exportJson(phone))).toMatchObject({ addedCount: 0 });
});

test('an export of imported data adds nothing to the original profile', async () => {
  const { phone } = await createHistory();
  const secondAccount = await openPhone(generateLogin());
  await importJson(secondAccount, await exportJson(phone));

  expect(await importJson(phone, await exportJson(secondAccount))).toMatchObject({ addedCount: 0 });
});

test('an edit made after the export is kept', async () => {
  const { phone, entry } = await createHistory();
  const text = await exportJson(phone);
  await phone.account.records.commitWrites([buildUpdate(entryKind, entry, { value: 9 })]);

  await importJson(phone, text);

  expect(await phone.account.records.findRecord(entryKind, entry.id)).toMatchObject({ value: 9 });
});

test('a record deleted after the export stays deleted', async () => {
  const { phone, entry } = await createHistory();
  const text = await exportJson(phone);
  await phone.account.records.commitWrites([buildDeletion(entryKind, entry)]);

  await importJson(phone, text);

  expect(await phone.account.records.findRecord(entryKind, entry.id)).toBeNull();
});

test('entries join the catalogue tracker that the profile already has', async () => {
  const text = await exportJson((await createHistory()).phone);
  const phone = await openPhone(generateLogin());
  const fatigue = await addTracker(phone, await phone.addProfile({ displayName: 'noah' }));
  await addEntry(phone, fatigue, 1);

  await importJson(phone, text);

  expect(await phone.account.records.listRecords(trackerKind)).toHaveLength(2);
  expect(await listEntries(phone.account.records, fatigue.id, {})).toHaveLength(3);
});

test("the profile's own sick-day plan is not replaced by the file's", async () => {
  const source = await createHistory();
  await saveSickDayPlan(source.phone.account, source.patient.id, 'Old plan');
  const phone = await openPhone(generateLogin());
  const patient = await phone.addProfile({ displayName: 'Noah' });
  await saveSickDayPlan(phone.account, patient.id, 'Current plan');

  await importJson(phone, await exportJson(source.phone));

  expect(await phone.account.records.listRecords(sickDayPlanKind)).toHaveLength(1);
  expect(await loadSickDayPlan(phone.account.records, patient.id)).toBe('Current plan');
});

describe('a medicine that was also typed in by hand', () => {
  /** The file's medicine began on 10 March and has one mark. It was typed in again on 13 March. */
  async function createRetypedMedication() {
    const source = await openPhone(generateLogin());
    const exportedPatient = await source.addProfile({ displayName: 'Noah' });
    source.adapters.clock.setTime('2026-03-10T07:00+01:00');
    const exported = await addTestMedication(source, exportedPatient);
    await markMorningDose(source, exportedPatient, exported, '2026-03-11');
    const phone = await openPhone(generateLogin());
    const patient = await phone.addProfile({ displayName: 'Noah' });
    phone.adapters.clock.setTime('2026-03-13T07:00+01:00');
    const { medication } = await addTestMedication(phone, patient);
    return { phone, patient, medication, text: await exportJson(source) };
  }

  test('has one dose a day, from the typed schedule', async () => {
    const { phone, patient, medication, text } = await createRetypedMedication();

    await importJson(phone, text);

    const range = { startDate: '2026-03-13', endDate: '2026-03-14' };
    const { doses } = await loadDoseLog(phone.account.records, patient, range);
    expect(doses.map((dose) => dose.medication.id)).toEqual([medication.id, medication.id]);
  });

  test('is named once in its reminder', async () => {
    const { phone, text } = await createRetypedMedication();
    const { reminders } = phone.account;
    await reminders.updateSettings({ isEnabled: true, showsMedicineNames: true });

    await importJson(phone, text);

    await reminders.reconcile();
    expect(phone.adapters.notifications.state.pending[0]?.body).toBe('Noah: Deflazacort 15 mg');
  });

  test("keeps the file's earlier doses", async () => {
    const { phone, patient, text } = await createRetypedMedication();

    await importJson(phone, text);

    const range = { startDate: '2026-03-11', endDate: '2026-03-11' };
    const { doses } = await loadDoseLog(phone.account.records, patient, range);
    expect(doses).toMatchObject([{ marks: [{ status: 'taken' }] }]);
  });

  test('is named in the result of the first import only', async () => {
    const { phone, text } = await createRetypedMedication();

    const results = [await importJson(phone, text), await importJson(phone, text)];

    expect(results.map(({ endedNames }) => endedNames)).toEqual([['Deflazacort'], []]);
  });
});

test('an imported supply count has the id that the app derives for it', async () => {
  const source = await createHistory();
  await saveSupplyCount(source.phone.account, source.patient, source.medication, SUPPLY);
  const phone = await openPhone(generateLogin());

  await importJson(phone, await exportJson(source.phone));

  const { records } = phone.account;
  const [history] = await loadMedicationHistories(records);
  const expectedId = records.deriveId(`supplyCount/${history!.medication.id}`);
  expect(await records.listRecords(supplyCountKind)).toMatchObject([{ id: expectedId }]);
});

test('a kind that this release does not know keeps its data, references and lookups', async () => {
  const futureKind = defineRecordKind({
    name: 'futureKind',
    schema: z.object({ text: z.string(), links: z.object({ medicationId: z.string() }) }),
    getLookup: ({ links }) => ({ parentId: links.medicationId, localDate: '2026-03-10' }),
  });
  const { phone: source, patient, medication } = await createHistory();
  const links = { medicationId: medication.id };
  await source.account.records.commitWrites([
    buildSave(futureKind, { profileId: patient.id, text: medication.id, links }),
  ]);
  const phone = await openPhone(generateLogin());

  await importJson(phone, await exportJson(source));

  const [history] = await loadMedicationHistories(phone.account.records);
  const parentId = history!.medication.id;
  expect(await phone.account.records.listRecords(futureKind, { parentId, ...RANGE })).toMatchObject(
    [{ text: medication.id, links: { medicationId: parentId } }],
  );
});

test('an import into an existing profile works offline', async () => {
  const text = await exportJson((await createHistory()).phone);
  const phone = await openPhone(generateLogin());
  await phone.addProfile({ displayName: 'Noah' });
  phone.setOnline(false);

  await importJson(phone, text);

  expect(await phone.account.records.listRecords(entryKind)).toHaveLength(3);
});

test('a sixth profile is refused, and nothing is imported', async () => {
  const file = await parseExportFile(encodeUtf8(await exportJson((await createHistory()).phone)));
  const phone = await openPhone(generateLogin());
  for (const displayName of ['Aa', 'Bb', 'Cc', 'Dd', 'Ee']) await phone.addProfile({ displayName });
  const target = { type: 'new', profileId: generateId() } as const;

  await expect(
    importProfiles(phone.account, [{ source: file.profiles[0]!, target }], ignoreProgress),
  ).rejects.toMatchObject({ code: 'profile_limit_reached' });

  expect(await phone.account.records.listRecords(entryKind)).toEqual([]);
});
