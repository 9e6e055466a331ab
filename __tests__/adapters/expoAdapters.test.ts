import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { printAsync } from 'expo-print';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';

import { expoClipboard } from '@/adapters/clipboard';
import { expoClock } from '@/adapters/clock';
import { expoHaptics } from '@/adapters/haptics';
import { expoLifecycle } from '@/adapters/lifecycle';
import { createExpoNetwork } from '@/adapters/network';
import { expoPrinter } from '@/adapters/printer';
import { expoScreenCapture } from '@/adapters/screenCapture';
import { expoSecureStorage } from '@/adapters/secureStorage';
import { expoSqlite } from '@/adapters/sqlite';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-localization');
jest.mock('expo-print');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('secure items are readable after first unlock and never leave the device', async () => {
  await expoSecureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('a secure store read error is passed on, not turned into null', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('locked'));

  await expect(expoSecureStorage.getItem('key')).rejects.toThrow('locked');
});

test('a query binds its parameters and returns the rows', async () => {
  const getAllAsync = jest.fn().mockResolvedValue([{ id: 1 }]);
  jest.mocked(openDatabaseAsync).mockResolvedValue({ getAllAsync } as never);
  const connection = await expoSqlite.openDatabase('account.db');

  expect(await connection.runQuery('SELECT ? AS id', [1])).toEqual([{ id: 1 }]);
  expect(getAllAsync).toHaveBeenCalledWith('SELECT ? AS id', [1]);
});

test("the network adapter turns off netinfo's reachability probe", () => {
  createExpoNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('netinfo isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createExpoNetwork().subscribe(listener);

  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall![0]({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('only the active app state counts as foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  expoLifecycle.subscribeToForeground(listener);
  const handleChange = addEventListener.mock.lastCall![1] as (state: string) => void;

  ['inactive', 'background', 'active'].forEach((state) => handleChange(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

test("the clock follows a change of the phone's zone", () => {
  const zones = ['Europe/Berlin', 'Asia/Tokyo'];
  for (const timeZone of zones)
    jest.mocked(getCalendars).mockReturnValueOnce([{ timeZone }] as never);

  expect([expoClock.getTimeZone(), expoClock.getTimeZone()]).toEqual(zones);
});

test('a save gives the success haptic', () => {
  jest.mocked(notificationAsync).mockResolvedValue();

  expoHaptics.signalSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('a cancelled print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(expoPrinter.printHtml('<p>')).resolves.toBeUndefined();
});

test('another print failure is passed on', async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error('no printer service'));

  await expect(expoPrinter.printHtml('<p>')).rejects.toThrow('no printer service');
});

test('screen capture is blocked until released', () => {
  const releaseBlock = expoScreenCapture.blockCapture('phrase');
  expect(preventScreenCaptureAsync).toHaveBeenCalledWith('phrase');
  expect(allowScreenCaptureAsync).not.toHaveBeenCalled();

  releaseBlock();

  expect(allowScreenCaptureAsync).toHaveBeenCalledWith('phrase');
});

test("the clipboard returns the system's text", async () => {
  jest.mocked(getStringAsync).mockResolvedValue('abandon art');

  expect(await expoClipboard.readText()).toBe('abandon art');
});
