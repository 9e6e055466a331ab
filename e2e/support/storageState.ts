import { expect, type BrowserContext } from '@playwright/test';

import { HeadlessPhone, type Login } from '@/dev/headlessPhone';

import { API_URL, APP_URL } from './environment';

const SIGN_IN_TIMEOUT_MS = 20_000;

type StorageState = Awaited<ReturnType<BrowserContext['storageState']>>;

/** Returns the browser storage of a phone that is signed in and holds the key, but no records. */
export async function createStorageState(login: Login): Promise<StorageState> {
  const phone = new HeadlessPhone(API_URL);
  // Workers that sign in to the demo account at the same time replace each other's code.
  await expect(() => phone.unlockAccount(login)).toPass({ timeout: SIGN_IN_TIMEOUT_MS });
  await phone.dispose();
  const localStorage = [...phone.adapters.secureItems].map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}
