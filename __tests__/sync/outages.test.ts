import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  PYTHON_PATH,
  SERVER_DIRECTORY,
  startApiServer,
  type ApiServer,
} from '@/dev/scripts/apiServer';
import { entryKind, type Entry } from '@/domain/trackers/records';
import { buildDeletion, buildSave } from '@/storage/recordStore';

import {
  createFamily,
  openPhone,
  runSql,
  synchronizeAll,
  waitUntil,
  type TestPhone,
} from '../support/liveServer';
import { startPostgresCluster } from '../support/postgresCluster';
import { findFreePort } from '../support/testServer';
import { addEntry, addTracker } from '../support/trackers';

const DATABASE_NAME = 'alongside';

let postgres: Awaited<ReturnType<typeof startPostgresCluster>>;
let server: ApiServer;
let port: number;

const getDatabaseUrl = () => `${postgres.url}/${DATABASE_NAME}`;

async function startServer() {
  server = await startApiServer({
    port,
    databaseName: DATABASE_NAME,
    postgresUrl: postgres.url,
    stdio: 'ignore',
  });
}

async function killServer() {
  server.childProcess.kill('SIGKILL');
  await once(server.childProcess, 'exit');
}

beforeAll(async () => {
  postgres = await startPostgresCluster();
  port = await findFreePort();
  await startServer();
});

afterAll(async () => {
  await killServer();
  postgres.remove();
});

async function createFamilyWithEntry() {
  const family = await createFamily({ serverUrl: server.url });
  const entry = await addEntry(family.phoneA, await addTracker(family.phoneA, family.patient), 3);
  await synchronizeAll(family.phoneA, family.phoneB);
  return { ...family, entry };
}

function addCopies(phone: TestPhone, entry: Entry, count: number) {
  return phone.account.records.commitWrites(
    Array.from({ length: count }, () => buildSave(entryKind, { ...entry, id: undefined })),
  );
}

const countEntries = async (phone: TestPhone) =>
  (await phone.account.records.listRecords(entryKind)).length;

function restoreBackup(backup: Buffer) {
  runSql(`DROP DATABASE ${DATABASE_NAME} WITH (FORCE)`, `${postgres.url}/postgres`);
  execFileSync('pg_restore', ['--create', `--dbname=${postgres.url}/postgres`], { input: backup });
  execFileSync(PYTHON_PATH, ['-m', 'app.restore'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: getDatabaseUrl() },
  });
}

const createBackup = () =>
  execFileSync('pg_dump', ['--format=custom', getDatabaseUrl()], { maxBuffer: 2 ** 28 });

test.each([
  { target: 'the server', stopTarget: killServer, startTarget: startServer },
  { target: 'PostgreSQL', stopTarget: () => postgres.crash(), startTarget: () => postgres.start() },
])(
  'killing $target during an upload loses and doubles nothing',
  async ({ stopTarget, startTarget }) => {
    const { login, phoneA, phoneB, entry } = await createFamilyWithEntry();
    phoneB.setOnline(false);
    phoneA.proxy.requests.length = 0;
    await addCopies(phoneA, entry, 4000);
    await waitUntil(
      () => phoneA.proxy.requests.filter(({ method }) => method === 'PUT').length >= 2,
    );
    await sleep(5);

    await stopTarget();
    await phoneA.account.sync.synchronize();
    expect(phoneA.account.sync.status.getValue().pendingCount).toBeGreaterThan(0);
    await startTarget();
    await phoneA.synchronize();

    expect(await countEntries(await openPhone(login, { serverUrl: server.url }))).toBe(4001);
  },
);

test('after a restore to an older revision, both phones end with every record', async () => {
  const { login, phoneA, phoneB, entry } = await createFamilyWithEntry();
  await addCopies(phoneA, entry, 17);
  await synchronizeAll(phoneA, phoneB);
  const backup = createBackup();
  phoneB.setOnline(false);
  await addCopies(phoneA, entry, 30);
  await phoneA.synchronize();
  phoneA.setOnline(false);

  restoreBackup(backup);
  await addCopies(phoneB, entry, 35);
  for (const phone of [phoneB, phoneA]) {
    phone.setOnline(true);
    await phone.signIn(login);
  }
  await synchronizeAll(phoneA, phoneB);

  expect([await countEntries(phoneA), await countEntries(phoneB)]).toEqual([83, 83]);
});

test('a restore does not bring back an entry that was deleted after the backup', async () => {
  const { login, phoneA, entry } = await createFamilyWithEntry();
  const backup = createBackup();
  await phoneA.account.records.commitWrites([buildDeletion(entryKind, entry)]);
  await phoneA.synchronize();

  restoreBackup(backup);
  await phoneA.signIn(login);

  expect(await countEntries(await openPhone(login, { serverUrl: server.url }))).toBe(0);
});
