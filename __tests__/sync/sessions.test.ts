import { readdirSync } from 'node:fs';

import { generateLogin } from '@/dev/headlessPhone';
import { signInWithTestCode } from '@/dev/testLogin';
import { entryKind } from '@/domain/trackers/records';
import { createCredentials } from '@/storage/credentials';

import {
  createFamily,
  createPhone,
  runSql,
  synchronizeAll,
  waitUntil,
  type TestPhone,
} from '../support/liveServer';
import { addEntry, addTracker } from '../support/trackers';

const getState = (phone: TestPhone) => phone.session.state.getValue();

async function invalidateAccessToken(phone: TestPhone) {
  const { tokens } = (await createCredentials(phone.adapters.secureStorage).session.read())!;
  phone.account.api.setTokens({ ...tokens!, accessToken: 'expired' });
}

async function createExpiredPhoneWithPendingEntries() {
  const { login, phoneA, patient } = await createFamily();
  const tracker = await addTracker(phoneA, patient);
  await phoneA.synchronize();
  phoneA.setOnline(false);
  for (const value of [1, 2, 3]) await addEntry(phoneA, tracker, value);
  runSql(`DELETE FROM device_sessions WHERE account_id = '${phoneA.account.id}'`);
  phoneA.setOnline(true);
  await waitUntil(() => {
    const state = getState(phoneA);
    return state.status === 'ready' && state.isExpired;
  });
  return { login, phone: phoneA };
}

test('pending entries of an expired session upload after a new sign-in', async () => {
  const { login, phone } = await createExpiredPhoneWithPendingEntries();
  await phone.restartApp();

  await phone.signIn(login);

  const secondPhone = await (await createPhone()).signIn(login);
  expect(await secondPhone.account.records.listRecords(entryKind)).toHaveLength(3);
});

test("another account neither sees nor uploads an expired session's entries", async () => {
  const { phone } = await createExpiredPhoneWithPendingEntries();

  await phone.signIn(generateLogin());

  expect(await phone.account.records.listRecords(entryKind)).toEqual([]);
  expect(runSql(`SELECT count(*) FROM records WHERE account_id = '${phone.account.id}'`)).toBe('0');
});

test('five requests that receive 401 together share one refresh', async () => {
  const { phoneA } = await createFamily();
  await invalidateAccessToken(phoneA);

  await Promise.all(
    Array.from({ length: 5 }, () =>
      phoneA.account.api.sendRequest((client) => client.GET('/account/key')),
    ),
  );

  expect(phoneA.proxy.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
});

test('a lost refresh response does not end the session', async () => {
  const { phoneA } = await createFamily();
  await invalidateAccessToken(phoneA);
  phoneA.proxy.beforeResponse = ({ path }) => (path === '/auth/refresh' ? 'drop' : undefined);
  await phoneA.account.sync.synchronize();

  phoneA.proxy.beforeResponse = () => undefined;
  await synchronizeAll(phoneA);

  expect(getState(phoneA)).toMatchObject({ isExpired: false });
});

test('the socket reconnects with a refreshed token', async () => {
  const { phoneA } = await createFamily();
  const { socket } = phoneA.account.connection;
  await waitUntil(() => socket.connected);
  await invalidateAccessToken(phoneA);

  socket.disconnect();

  await waitUntil(() => socket.connected);
  expect(phoneA.account.api.getAccessToken()).not.toBe('expired');
});

test('signing out offline erases the database and the secure store', async () => {
  const { phoneA } = await createFamily();
  phoneA.setOnline(false);

  await phoneA.session.signOut();

  expect(readdirSync(phoneA.adapters.directory)).toEqual([]);
  expect(phoneA.adapters.secureItems.size).toBe(0);
});

test('a model name of 61 characters signs in, cut to 60', async () => {
  const phone = await createPhone();
  phone.adapters.device.modelName = 'M'.repeat(61);

  await phone.signIn(generateLogin());

  const { devices } = await phone.account.api.sendRequest((client) => client.GET('/auth/devices'));
  expect(devices).toMatchObject([{ name: 'M'.repeat(60) }]);
});

test('the second phone to confirm a key goes to Key Restore', async () => {
  const login = generateLogin();
  const slowPhone = await createPhone();
  await signInWithTestCode(slowPhone.session, slowPhone.apiUrl, login.email);
  await (await createPhone()).signIn(login);

  await expect(slowPhone.session.confirmKey()).rejects.toMatchObject({
    code: 'key_already_registered',
  });

  expect(getState(slowPhone).status).toBe('needsKeyRestore');
});

test('a secure store that cannot be read is not taken for a missing key', async () => {
  const { phoneA } = await createFamily();
  jest.spyOn(phoneA.adapters.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));

  await phoneA.restartApp();
  expect(getState(phoneA).status).toBe('unavailable');
  await phoneA.session.start();

  expect(getState(phoneA).status).toBe('ready');
});

test('a key without a database downloads the history again', async () => {
  const { phoneA, patient } = await createFamily();
  await addEntry(phoneA, await addTracker(phoneA, patient), 3);
  await phoneA.synchronize();
  const fileName = `${phoneA.account.id}.db`;
  await phoneA.session.stop();
  await phoneA.adapters.sqlite.deleteDatabase(fileName);

  await phoneA.session.start();
  await phoneA.synchronize();

  expect(await phoneA.account.records.listRecords(entryKind)).toHaveLength(1);
});

test('a database without a key keeps its pending entries until the phrase is restored', async () => {
  const { login, phoneA, patient } = await createFamily();
  phoneA.setOnline(false);
  await addEntry(phoneA, await addTracker(phoneA, patient), 3);
  phoneA.adapters.secureItems.clear();
  await phoneA.restartApp();

  phoneA.setOnline(true);
  await phoneA.signIn(login);

  expect(await phoneA.account.records.listRecords(entryKind)).toHaveLength(1);
});
