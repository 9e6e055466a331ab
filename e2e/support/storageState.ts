import type { BrowserContext } from '@playwright/test';

import { HeadlessPhone, type Login } from '@/dev/headlessPhone';

import { API_URL, APP_URL } from './environment';

type StorageState = Awaited<ReturnType<BrowserContext['storageState']>>;

/** Returns the browser storage of a phone that is signed in and holds the key, but no records. */
export async function createStorageState(login: Login): Promise<StorageState> {
  const phone = await new HeadlessPhone(API_URL).unlockAccount(login);
  await phone.dispose();
  const localStorage = [...phone.adapters.secureItems].map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}
