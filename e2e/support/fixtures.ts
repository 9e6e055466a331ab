import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { generateLogin, HeadlessPhone, type Login } from '@/dev/headlessPhone';
import type { Profile } from '@/domain/profiles';

import { API_URL, TIME_ZONE } from './environment';
import { createStorageState } from './storageState';

/** The picker appears after the whole history has downloaded, which is a year for the demo. */
const FIRST_DOWNLOAD_TIMEOUT_MS = 90_000;

export interface Family {
  login: Login;
  /** A phone without screens, for arranging data. openPhone synchronizes it first. */
  phone: HeadlessPhone;
  parent: Profile;
  patient: Profile;
}

interface PhoneOptions extends BrowserContextOptions {
  /** The profile to choose in the picker. Without it, the page stays on the picker. */
  profileName?: string;
  /** Starts the page's clock at this time; `page.clock` then controls it. */
  time?: string;
}

interface Fixtures {
  /** Creates an account with the parent Maya and the patient Noah, unless other names are given. */
  createFamily(names?: { parent?: string; patient?: string }): Promise<Family>;
  family: Family;
  /** Opens the app in a new browser context: signed in with the key, or a fresh install. */
  openPhone(
    account: { login: Login; phone?: HeadlessPhone } | null,
    options?: PhoneOptions,
  ): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  async createFamily({}, provide) {
    const phones: HeadlessPhone[] = [];
    await provide(async (names = {}) => {
      const login = generateLogin();
      const phone = await new HeadlessPhone(API_URL, TIME_ZONE).signIn(login);
      phones.push(phone);
      const parent = await phone.addProfile({
        displayName: names.parent ?? 'Maya',
        role: 'parent',
        avatarColor: 'purple',
      });
      const patient = await phone.addProfile({ displayName: names.patient ?? 'Noah' });
      return { login, phone, parent, patient };
    });
    for (const phone of phones) await phone.dispose();
  },

  async family({ createFamily }, provide) {
    await provide(await createFamily());
  },

  async openPhone({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (account, { profileName, time, ...contextOptions } = {}) => {
      await account?.phone?.synchronize();
      const storageState = account ? await createStorageState(account.login) : undefined;
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      if (time) await page.clock.install({ time });
      await page.goto('/');
      if (profileName) {
        await page
          .getByRole('button', { name: new RegExp(`^${profileName}`) })
          .click({ timeout: FIRST_DOWNLOAD_TIMEOUT_MS });
        await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
      }
      return page;
    });
    for (const context of contexts) await context.close();
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
