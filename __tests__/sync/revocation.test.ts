import { readdirSync } from 'node:fs';

import { signInWithTestCode } from '@/dev/testLogin';
import { refreshInBackground } from '@/services/backgroundRefresh';

import { addTestMedication } from '../support/medications';
import {
  createFamily,
  createPhone,
  runSql,
  synchronizeAll,
  waitUntil,
  type TestPhone,
} from '../support/liveServer';
import { redeemFreshCode } from '../support/reauthentication';

const NOTHING_STORED = { fileNames: [], secureItemCount: 0 };

const getState = (phone: TestPhone) => phone.session.state.getValue();
const waitForSignOut = (phone: TestPhone) =>
  waitUntil(() => getState(phone).status === 'signedOut');

function describeStorage({ adapters }: TestPhone) {
  return { fileNames: readdirSync(adapters.directory), secureItemCount: adapters.secureItems.size };
}

async function revokeOtherDevice({ account: { api } }: TestPhone) {
  const { devices } = await api.sendRequest((client) => client.GET('/auth/devices'));
  const path = { id: devices.find((device) => !device.isCurrent)!.id };
  await api.sendRequest((client) => client.DELETE('/auth/devices/{id}', { params: { path } }));
}

test('an open phone that is signed out remotely erases itself', async () => {
  const { phoneA, phoneB } = await createFamily();
  await waitUntil(() => phoneB.account.connection.socket.connected);

  await revokeOtherDevice(phoneA);

  await waitForSignOut(phoneB);
  expect(getState(phoneB)).toEqual({ status: 'signedOut', wasRevoked: true });
  expect(describeStorage(phoneB)).toEqual(NOTHING_STORED);
});

test('deleting the account erases this phone at once', async () => {
  const { phoneA } = await createFamily();

  await phoneA.session.deleteAccount();

  expect(describeStorage(phoneA)).toEqual(NOTHING_STORED);
});

test('a phone that was offline during the deletion erases itself on its next contact', async () => {
  const { phoneA, phoneB } = await createFamily();
  phoneB.setOnline(false);
  await phoneA.session.deleteAccount();

  phoneB.setOnline(true);

  await waitForSignOut(phoneB);
  expect(describeStorage(phoneB)).toEqual(NOTHING_STORED);
});

test('a deletion whose response is lost still erases the phone', async () => {
  const { phoneA } = await createFamily();
  phoneA.proxy.beforeResponse = ({ method }) => (method === 'DELETE' ? 'drop' : undefined);

  await expect(phoneA.session.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

  await waitForSignOut(phoneA);
  expect(describeStorage(phoneA)).toEqual(NOTHING_STORED);
});

test('a deletion that cannot reach the server erases nothing', async () => {
  const { phoneA } = await createFamily();
  phoneA.setOnline(false);

  await expect(phoneA.session.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

  expect(getState(phoneA).status).toBe('ready');
});

test('an account can be deleted without its phrase', async () => {
  const { login } = await createFamily();
  const phone = await createPhone();
  await signInWithTestCode(phone.session, phone.apiUrl, login.email);

  await phone.session.deleteAccount();

  expect(runSql(`SELECT count(*) FROM accounts WHERE email = '${login.email}'`)).toBe('0');
});

describe('reminders', () => {
  const listReminders = (phone: TestPhone) => phone.adapters.notifications.state.pending;

  async function createRemindedFamily() {
    const { phoneA, phoneB, patient } = await createFamily();
    await addTestMedication(phoneA, patient);
    await synchronizeAll(phoneA, phoneB);
    for (const phone of [phoneA, phoneB]) {
      await phone.account.reminders.requestPermission();
      await waitUntil(() => listReminders(phone).length > 0);
    }
    return { phoneA, phoneB };
  }

  test('a remote sign-out cancels them on that phone only', async () => {
    const { phoneA, phoneB } = await createRemindedFamily();

    await revokeOtherDevice(phoneA);

    await waitForSignOut(phoneB);
    expect(listReminders(phoneB)).toEqual([]);
    expect(listReminders(phoneA)).not.toEqual([]);
  });

  test('deleting the account cancels them on this phone', async () => {
    const { phoneA } = await createRemindedFamily();

    await phoneA.session.deleteAccount();

    expect(listReminders(phoneA)).toEqual([]);
  });

  test('a closed app cancels them in its background task after the account was deleted', async () => {
    const { phoneA, phoneB } = await createRemindedFamily();
    await phoneB.session.stop();
    await phoneA.session.deleteAccount();

    await refreshInBackground(phoneB.session);

    expect(getState(phoneB).status).toBe('signedOut');
    expect(listReminders(phoneB)).toEqual([]);
  });
});

test('re-authentication renews an expired session', async () => {
  const { login, phoneA } = await createFamily();
  runSql(`DELETE FROM device_sessions WHERE account_id = '${phoneA.account.id}'`);

  await redeemFreshCode(phoneA, login.email);

  expect(getState(phoneA)).toMatchObject({ status: 'ready', isExpired: false });
});

test('a failure to remove temporary files does not keep the key on the phone', async () => {
  const { phoneA } = await createFamily();
  jest.spyOn(phoneA.adapters.files, 'removeTemporaryFiles').mockRejectedValue(new Error('busy'));

  await phoneA.session.signOut();

  expect(describeStorage(phoneA)).toEqual(NOTHING_STORED);
});
