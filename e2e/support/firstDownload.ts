import type { Page } from '@playwright/test';

import type { Login } from '@/dev/headlessPhone';

import { fillField, getText, pressButton, signIn } from './actions';

/** Restores the key on a fresh install, and holds its download until the result is called. */
export async function startFirstDownload(page: Page, login: Login): Promise<() => void> {
  const download = Promise.withResolvers<void>();
  await page.route('**/sync?*', (route) => download.promise.then(() => route.fallback()));
  await signIn(page, login.email);
  await fillField(page, 'Recovery phrase', login.phrase);
  await pressButton(page, 'Open my data');
  await getText(page, 'Getting your data ready').waitFor();
  return download.resolve;
}

/** Answers for the server as after a restore from a backup that is older than the account's key. */
export async function simulateDatabaseRestore(page: Page): Promise<void> {
  await page.route('**/account/key', (route) =>
    route.fulfill({ json: { key: null, keyVersion: 1 } }),
  );
}
