import { generateLogin } from '@/dev/headlessPhone';
import { signInWithTestCode } from '@/dev/testLogin';
import { entryKind } from '@/domain/trackers/records';
import { listProfiles } from '@/services/profiles';

import { resetKey } from '../support/keyReset';
import {
  createFamily,
  createPhone,
  openPhone,
  runSql,
  sharedServer,
  type TestPhone,
} from '../support/liveServer';
import { addEntry, addTracker } from '../support/trackers';

const getStatus = (phone: TestPhone) => phone.session.state.getValue().status;
const listEntries = (phone: TestPhone) => phone.account.records.listRecords(entryKind);

async function getSyncError(phone: TestPhone) {
  phone.setOnline(true);
  await phone.account.sync.synchronize();
  return phone.account.sync.status.getValue().errorCode;
}

/** Returns an offline phone with one entry that the server has not received. */
async function createPhoneWithPendingEntry(login = generateLogin()) {
  const phone = await openPhone(login);
  const patient = await phone.addProfile({ displayName: 'Noah' });
  phone.setOnline(false);
  await addEntry(phone, await addTracker(phone, patient), 7);
  return { login, phone };
}

describe('after a reset on another phone', () => {
  test("an upload under the old key is refused, and the phone's data stays", async () => {
    const { login, phone } = await createPhoneWithPendingEntry();
    await openPhone(await resetKey(sharedServer.url, login));

    expect(await getSyncError(phone)).toBe('key_version_mismatch');
    expect(await phone.session.checkKeyConflict()).toBe('newKey');
    expect(await listEntries(phone)).toHaveLength(1);
  });

  test("the new phrase replaces the phone's data with the account's", async () => {
    const { login, phone } = await createPhoneWithPendingEntry();
    const newLogin = await resetKey(sharedServer.url, login);
    await (await openPhone(newLogin)).addProfile({ displayName: 'Leo' });
    phone.setOnline(true);

    await phone.session.restoreKey(newLogin.phrase);
    await phone.synchronize();

    expect(await listProfiles(phone.account.records)).toMatchObject([{ displayName: 'Leo' }]);
    expect(await listEntries(phone)).toEqual([]);
  });

  test('the old phrase is refused and erases nothing', async () => {
    const { login, phone } = await createPhoneWithPendingEntry();
    await openPhone(await resetKey(sharedServer.url, login));
    phone.setOnline(true);

    await expect(phone.session.restoreKey(login.phrase)).rejects.toMatchObject({
      code: 'phrase_mismatch',
    });

    expect(await listEntries(phone)).toHaveLength(1);
  });

  test('an unfinished reset can be finished on the phone with the old key', async () => {
    const { login, phoneA } = await createFamily();
    await resetKey(sharedServer.url, login);
    expect(await phoneA.session.checkKeyConflict()).toBe('awaitingNewKey');

    await phoneA.session.startKeySetup();
    await phoneA.session.confirmKey();

    expect(await getSyncError(phoneA)).toBeNull();
  });

  test('a phone on Key Restore moves to Key Setup', async () => {
    const { login } = await createFamily();
    const phone = await createPhone();
    await signInWithTestCode(phone.session, phone.apiUrl, login.email);
    await resetKey(sharedServer.url, login);

    await expect(phone.session.restoreKey(login.phrase)).rejects.toMatchObject({
      code: 'key_missing',
    });

    expect(getStatus(phone)).toBe('needsKeySetup');
  });
});

describe('after a database restore', () => {
  async function createPhoneWhoseAccountIsLost() {
    const { login, phone } = await createPhoneWithPendingEntry();
    runSql(`DELETE FROM accounts WHERE id = '${phone.account.id}'`);
    phone.setOnline(true);
    return { login, phone };
  }

  test('a phone gives back a key that is later than the backup', async () => {
    const oldLogin = generateLogin();
    await openPhone(oldLogin);
    const { login, phone } = await createPhoneWithPendingEntry(
      await resetKey(sharedServer.url, oldLogin),
    );
    runSql(`UPDATE accounts SET key_version = 1, key_check = repeat('A', 43) || '='
            WHERE id = '${phone.account.id}'`);
    expect(await getSyncError(phone)).toBe('key_version_mismatch');
    expect(await phone.session.checkKeyConflict()).toBe('serverBehind');

    await phone.session.reinstateKey();
    await phone.synchronize();

    expect(await listEntries(await openPhone(login))).toHaveLength(1);
  });

  test('a phone gives back an account that is later than the backup', async () => {
    const { login, phone } = await createPhoneWhoseAccountIsLost();
    await signInWithTestCode(phone.session, phone.apiUrl, login.email);
    expect(await getSyncError(phone)).toBe('key_version_mismatch');
    expect(await phone.session.checkKeyConflict()).toBe('serverBehind');

    await phone.session.reinstateKey();
    await phone.synchronize();

    expect(await listEntries(await openPhone(login))).toHaveLength(1);
  });

  test('a second phone resumes once the first has given the key back', async () => {
    const { login, phoneA, phoneB, patient } = await createFamily();
    runSql(`DELETE FROM accounts WHERE id = '${phoneA.account.id}'`);
    for (const phone of [phoneA, phoneB]) {
      await signInWithTestCode(phone.session, phone.apiUrl, login.email);
    }
    await addEntry(phoneB, await addTracker(phoneB, patient), 7);
    expect(await getSyncError(phoneB)).toBe('key_version_mismatch');
    await phoneA.session.reinstateKey();

    expect(await phoneB.session.checkKeyConflict()).toBeNull();

    await phoneA.synchronize();
    expect(await listEntries(phoneA)).toHaveLength(1);
  });

  test('a phone uploads nothing to another key of the same version, even after a restart', async () => {
    const { login, phone } = await createPhoneWhoseAccountIsLost();
    const newPhone = await openPhone({ ...generateLogin(), email: login.email });
    await signInWithTestCode(phone.session, phone.apiUrl, login.email);

    await phone.restartApp();

    expect(await getSyncError(phone)).toBe('key_version_mismatch');
    expect(runSql(`SELECT count(*) FROM records WHERE account_id = '${newPhone.account.id}'`)).toBe(
      '0',
    );
  });
});

test('the phrase that Settings shows is the one that was registered', async () => {
  const login = generateLogin();

  const words = await (await openPhone(login)).session.readPhraseWords();

  expect(words.join(' ')).toBe(login.phrase);
});
