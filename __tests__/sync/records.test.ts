import { z } from 'zod';

import { profileKind } from '@/domain/profiles';
import { defineRecordKind } from '@/domain/records';
import { entryKind, trackerKind, type Entry } from '@/domain/trackers/records';
import { buildDeletion, buildSave, buildUpdate } from '@/storage/recordStore';

import {
  createFamily,
  openPhone,
  runSql,
  synchronizeAll,
  waitUntil,
  type TestPhone,
} from '../support/liveServer';
import { addEntry, addTracker } from '../support/trackers';

async function createFamilyWithEntry() {
  const family = await createFamily();
  const tracker = await addTracker(family.phoneA, family.patient);
  const entry = await addEntry(family.phoneA, tracker, 3);
  await synchronizeAll(family.phoneA, family.phoneB);
  return { ...family, tracker, entry };
}

const editValue = (phone: TestPhone, entry: Entry, value: number) =>
  phone.account.records.commitWrites([buildUpdate(entryKind, entry, { value })]);

async function listValues(phone: TestPhone) {
  return (await phone.account.records.listRecords(entryKind)).map((entry) => entry.value).sort();
}

test('an open second phone follows without being asked to sync', async () => {
  const { phoneA, phoneB, tracker } = await createFamilyWithEntry();

  await addEntry(phoneA, tracker, 8);

  await waitUntil(async () => (await listValues(phoneB)).length === 2);
  expect(await listValues(phoneB)).toEqual([3, 8]);
});

test('an offline entry survives a restart and uploads on reconnection', async () => {
  const { phoneA, phoneB, tracker } = await createFamilyWithEntry();
  phoneA.setOnline(false);
  await addEntry(phoneA, tracker, 8);
  await phoneA.restartApp();
  expect(phoneA.account.sync.status.getValue().pendingCount).toBe(1);

  await synchronizeAll(phoneA, phoneB);

  expect(await listValues(phoneB)).toEqual([3, 8]);
});

test('a failed upload is retried without a trigger', async () => {
  const { phoneA, tracker } = await createFamilyWithEntry();
  phoneA.account.connection.close();
  phoneA.proxy.setOnline(false);
  await addEntry(phoneA, tracker, 8);
  await waitUntil(() => phoneA.account.sync.status.getValue().errorCode === 'unreachable');

  phoneA.proxy.setOnline(true);

  await waitUntil(() => phoneA.account.sync.status.getValue().errorCode === null);
  expect(phoneA.account.sync.status.getValue().pendingCount).toBe(0);
});

test('the later edit wins although it uploads first', async () => {
  const { phoneA, phoneB, entry } = await createFamilyWithEntry();
  phoneA.setOnline(false);
  await editValue(phoneA, entry, 4);
  phoneB.adapters.clock.setTime(new Date(Date.now() + 1000).toISOString());
  await editValue(phoneB, entry, 5);

  await synchronizeAll(phoneB, phoneA);

  expect([await listValues(phoneA), await listValues(phoneB)]).toEqual([[5], [5]]);
});

test('an edit beats a version from a clock that is a year ahead', async () => {
  const { phoneA, phoneB, patient } = await createFamily();
  phoneA.adapters.clock.setTime(new Date(Date.now() + 365 * 86_400_000).toISOString());
  const entry = await addEntry(phoneA, await addTracker(phoneA, patient), 3);
  await synchronizeAll(phoneA, phoneB);

  await editValue(phoneB, entry, 5);
  await synchronizeAll(phoneB, phoneA);

  expect([await listValues(phoneA), await listValues(phoneB)]).toEqual([[5], [5]]);
});

test.each([
  [4, false],
  [6, true],
])('a clock %i minutes off sets isClockWrong to %s', async (minuteCount, expected) => {
  const { phoneA } = await createFamily();
  phoneA.adapters.clock.setTime(new Date(Date.now() - minuteCount * 60_000).toISOString());

  await phoneA.synchronize();

  expect(phoneA.account.sync.status.getValue().isClockWrong).toBe(expected);
});

test("writes with the same updatedAt end with the server's copy", async () => {
  const { phoneA, phoneB, entry } = await createFamilyWithEntry();
  // A clock in the past makes each phone write the previous updatedAt plus 1 ms.
  for (const phone of [phoneA, phoneB]) {
    phone.setOnline(false);
    phone.adapters.clock.setTime('2020-01-01T00:00:00Z');
  }
  await editValue(phoneA, entry, 4);
  await editValue(phoneB, entry, 5);

  await synchronizeAll(phoneA, phoneB);

  expect([await listValues(phoneA), await listValues(phoneB)]).toEqual([[4], [4]]);
});

test('an edit made while its record uploads is uploaded too', async () => {
  const { phoneA, phoneB, entry } = await createFamilyWithEntry();
  phoneA.proxy.beforeResponse = async ({ method }) => {
    if (method !== 'PUT') return;
    phoneA.proxy.beforeResponse = () => undefined;
    await editValue(phoneA, entry, 5);
  };

  await editValue(phoneA, entry, 4);
  await synchronizeAll(phoneA, phoneB);

  expect(await listValues(phoneB)).toEqual([5]);
});

test('an upload whose response is lost is stored once', async () => {
  const { phoneA, phoneB, tracker } = await createFamilyWithEntry();
  phoneA.proxy.beforeResponse = () => 'drop';
  await addEntry(phoneA, tracker, 8);
  await phoneA.account.sync.synchronize();

  phoneA.proxy.beforeResponse = () => undefined;
  await synchronizeAll(phoneA, phoneB);

  expect(await listValues(phoneB)).toEqual([3, 8]);
  expect(phoneA.account.sync.status.getValue().pendingCount).toBe(0);
});

test('a deleted profile stays deleted when an offline phone uploads for it', async () => {
  const { login, phoneA, phoneB, patient, tracker } = await createFamilyWithEntry();
  phoneB.setOnline(false);
  await phoneA.account.records.commitWrites([buildDeletion(profileKind, patient)]);
  await phoneA.synchronize();
  phoneB.adapters.clock.setTime(new Date(Date.now() + 60 * 86_400_000).toISOString());
  await addEntry(phoneB, tracker, 8);
  await phoneB.account.records.commitWrites([
    buildUpdate(profileKind, patient, { displayName: 'N' }),
  ]);

  await synchronizeAll(phoneB, phoneA);

  for (const phone of [phoneA, phoneB, await openPhone(login)]) {
    expect(await phone.account.records.listRecords(profileKind)).toEqual([]);
    expect(await listValues(phone)).toEqual([]);
    expect(phone.account.sync.status.getValue().pendingCount).toBe(0);
  }
});

test('two offline phones that add the same catalogue tracker add one', async () => {
  const { phoneA, phoneB, patient } = await createFamily();
  for (const phone of [phoneA, phoneB]) {
    phone.setOnline(false);
    await addTracker(phone, patient);
  }

  await synchronizeAll(phoneA, phoneB);

  expect(await phoneA.account.records.listRecords(trackerKind)).toHaveLength(1);
});

test('a record with an altered header is skipped and reported, and the rest is applied', async () => {
  const { login, phoneA, tracker, entry } = await createFamilyWithEntry();
  await addEntry(phoneA, tracker, 8);
  await phoneA.synchronize();
  runSql(`UPDATE records SET is_deleted = true WHERE id = '${entry.id}'`);

  const newPhone = await openPhone(login);

  expect(await listValues(newPhone)).toEqual([8]);
  expect(newPhone.account.sync.status.getValue().unreadableCount).toBe(1);
});

test("a later release's field survives an edit by this one", async () => {
  const { phoneA, phoneB, entry } = await createFamilyWithEntry();
  const laterKind = defineRecordKind({
    name: entryKind.name,
    schema: z.looseObject({ mood: z.string() }),
  });
  await phoneA.account.records.commitWrites([buildUpdate(laterKind, entry, { mood: 'calm' })]);
  await synchronizeAll(phoneA, phoneB);

  await phoneB.account.records.commitWrites([buildSave(entryKind, { ...entry, value: 5 })]);
  await synchronizeAll(phoneB, phoneA);

  expect(await phoneA.account.records.findRecord(laterKind, entry.id)).toMatchObject({
    mood: 'calm',
    value: 5,
  });
});

test("listLatestRecords returns each parent's own last dates", async () => {
  const { phoneA, patient } = await createFamily();
  const fatigue = await addTracker(phoneA, patient);
  const pain = await addTracker(phoneA, patient, 'pain');
  const daysByValue = [
    [fatigue, 1],
    [fatigue, 2],
    [fatigue, 3],
    [fatigue, 3],
    [pain, 0],
  ] as const;
  for (const [tracker, day] of daysByValue)
    await addEntry(phoneA, tracker, day, { recordedAt: Date.UTC(2026, 0, day) });

  const entries = await phoneA.account.records.listLatestRecords(
    entryKind,
    [fatigue.id, pain.id],
    2,
  );

  expect(entries.map((entry) => entry.value).sort()).toEqual([0, 2, 3, 3]);
});

test('a history of several batches and pages is restored whole', async () => {
  const { login, phoneA, entry } = await createFamilyWithEntry();
  const writes = Array.from({ length: 2100 }, () =>
    buildSave(entryKind, { ...entry, id: undefined }),
  );
  await phoneA.account.records.commitWrites(writes);
  await phoneA.synchronize();

  expect(await listValues(await openPhone(login))).toHaveLength(2101);
});

test("a record past the server's size limit is refused before it is stored", async () => {
  const { phoneA, tracker } = await createFamilyWithEntry();
  await addEntry(phoneA, tracker, 4, { note: 'a'.repeat(48_600) });

  const saving = addEntry(phoneA, tracker, 5, { note: 'a'.repeat(48_800) });

  await expect(saving).rejects.toMatchObject({ code: 'too_large' });
  await phoneA.synchronize();
  expect(await listValues(phoneA)).toEqual([3, 4]);
});
