import { createRandom } from '@/dev/demo/demoFamily';
import { DAY_MS } from '@/domain/time';
import { entryKind, type Tracker } from '@/domain/trackers/records';
import { buildDeletion, buildSave } from '@/storage/recordStore';

import { createFamily, openPhone, synchronizeAll, type TestPhone } from '../support/liveServer';
import { addEntry, addTracker } from '../support/trackers';

const STEP_COUNT = 150;
/** SIMULATION_SEED_COUNT=200 runs a longer search. */
const SEEDS = Array.from(
  { length: Number(process.env.SIMULATION_SEED_COUNT ?? 3) },
  (_, index) => 7919 * (index + 1),
);

/** Applies random writes and faults, and returns the latest updatedAt committed for each id. */
async function runSimulation(phones: TestPhone[], tracker: Tracker, seed: number) {
  const getRandom = createRandom(seed);
  const getNetworkRandom = createRandom(seed + 1);
  const pickItem = <Item>(items: Item[]) => items[Math.floor(getRandom() * items.length)];
  const latestWrites = new Map<string, number>();

  async function recordWrite(phone: TestPhone, id: string) {
    const [record] = await phone.account.syncStore.readEncryptedRecords([id]);
    latestWrites.set(id, Math.max(record!.updatedAt, latestWrites.get(id) ?? 0));
  }

  async function createEntry(phone: TestPhone) {
    await recordWrite(phone, (await addEntry(phone, tracker, Math.floor(getRandom() * 11))).id);
  }

  async function changeEntry(phone: TestPhone) {
    const entry = pickItem(await phone.account.records.listRecords(entryKind));
    if (!entry) return;
    const write =
      getRandom() < 0.2
        ? buildDeletion(entryKind, entry)
        : buildSave(entryKind, { ...entry, note: String(getRandom()) });
    await phone.account.records.commitWrites([write]);
    await recordWrite(phone, entry.id);
  }

  const steps: ((phone: TestPhone) => unknown)[] = [
    createEntry,
    changeEntry,
    changeEntry,
    changeEntry,
    (phone) => phone.account.sync.synchronize(),
    (phone) => phone.setOnline(getRandom() < 0.6),
    (phone) => phone.restartApp(),
    (phone) =>
      phone.adapters.clock.setTime(
        new Date(Date.now() + (getRandom() - 0.5) * 800 * DAY_MS).toISOString(),
      ),
  ];

  for (const { proxy } of phones)
    proxy.beforeResponse = () => (getNetworkRandom() < 0.25 ? 'drop' : undefined);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++)
    await pickItem(steps)!(pickItem(phones)!);
  for (const { proxy } of phones) proxy.beforeResponse = () => undefined;
  return latestWrites;
}

test.each(SEEDS)(
  'three phones converge on the latest write of every record (seed %i)',
  async (seed) => {
    const { login, patient, phoneA, phoneB } = await createFamily();
    const phones = [phoneA, phoneB, await openPhone(login)];
    const latestWrites = await runSimulation(phones, await addTracker(phoneA, patient), seed);

    await synchronizeAll(...phones);

    const ids = [...latestWrites.keys()];
    const serverRecords = await (
      await openPhone(login)
    ).account.syncStore.readEncryptedRecords(ids);
    expect(new Map(serverRecords.map(({ id, updatedAt }) => [id, updatedAt]))).toEqual(
      latestWrites,
    );
    for (const { account } of phones) {
      expect(await account.syncStore.readEncryptedRecords(ids)).toEqual(serverRecords);
      expect(await account.syncStore.countPendingRecords()).toBe(0);
    }
  },
);
