import { generateLogin, HeadlessPhone } from '@/dev/headlessPhone';
import { seedDemo } from '@/dev/demo/seedDemo';

import { exportJson } from '@/__tests__/support/exports';
import { resetKey } from '@/__tests__/support/keyReset';
import {
  enterEmailedCode,
  fillField,
  getText,
  openMenuItem,
  pressButton,
  signIn,
} from '../support/actions';
import { API_URL, TIME_ZONE } from '../support/environment';
import { test } from '../support/fixtures';
import { chooseImportFile, openSetting } from '../support/settings';
import { captureScreen, scrollDown } from './captureScreen';

const NARROW_VIEWPORT = { width: 320, height: 640 };

test('settings', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await openMenuItem(page, 'Settings');
  await captureScreen(page, 'settings-01-top');
  await scrollDown(page);
  await captureScreen(page, 'settings-02-bottom');
  for (const [name, title] of [
    ['03-appearance', /^Appearance/],
    ['04-privacy', 'Who can see what'],
    ['05-export', /^Export data/],
    ['06-delete', 'Delete account'],
  ] as const) {
    await pressButton(page, title);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Recovery phrase');
  await captureScreen(page, 'settings-07-phrase-intro');
  await pressButton(page, 'Email me a code');
  await enterEmailedCode(page, family.login.email, 'Show my phrase');
  await getText(page, 'Your recovery phrase').waitFor();
  await captureScreen(page, 'settings-08-phrase');
  await page.setViewportSize(NARROW_VIEWPORT);
  await pressButton(page, 'Done');
  await scrollDown(page, -2000);
  await captureScreen(page, 'settings-09-narrow');
  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'settings-10-appearance-narrow');
});

test('signed-in phones', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.context().setOffline(true);
  await openSetting(page, 'Signed-in phones');
  await captureScreen(page, 'devices-01-offline');
  await page.context().setOffline(false);
  await getText(page, 'Other phones').waitFor();
  await captureScreen(page, 'devices-02-list');
  await pressButton(page, /^Sign out Test phone/);
  await captureScreen(page, 'devices-03-confirm');
  await pressButton(page, 'Sign out that phone');
  await captureScreen(page, 'devices-04-empty');
});

test('import', async ({ createFamily, openPhone }) => {
  const login = generateLogin();
  await seedDemo(API_URL, login, TIME_ZONE);
  const source = await new HeadlessPhone(API_URL).signIn(login);
  const text = await exportJson(source);
  await source.dispose();
  const page = await openPhone(await createFamily({ parent: 'Ines' }), { profileName: 'Ines' });
  await openSetting(page, 'Import data');
  await chooseImportFile(page, 'Profile,Date');
  await captureScreen(page, 'import-01-error');
  await chooseImportFile(page, text);
  await getText(page, 'Check and import').waitFor();
  await captureScreen(page, 'import-02-summary');
  await pressButton(page, /^Maya: /);
  await captureScreen(page, 'import-03-target');
  await pressButton(page, 'Close');
  await page.route('**/sync?*', (route) => setTimeout(() => void route.continue(), 3000), {
    times: 1,
  });
  await pressButton(page, 'Import');
  await captureScreen(page, 'import-04-progress');
  await getText(page, 'Your data is here').waitFor();
  await captureScreen(page, 'import-05-done');
});

test('lost phrase', async ({ family, openPhone }) => {
  const page = await openPhone(null);
  await signIn(page, family.login.email);
  await captureScreen(page, 'reset-01-restore');
  await pressButton(page, 'I have lost the phrase');
  await captureScreen(page, 'reset-02-lost');
  await pressButton(page, /^Start again/);
  await captureScreen(page, 'reset-03-consequences');
  await pressButton(page, 'Email me a code');
  await captureScreen(page, 'reset-04-code');
});

test('phone with the earlier key', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  const newLogin = await resetKey(API_URL, family.login);
  await getText(page, 'Your account is being reset').waitFor();
  await captureScreen(page, 'reset-05-awaiting');
  await (await new HeadlessPhone(API_URL).signIn(newLogin)).dispose();
  await getText(page, 'Your account has a new phrase').waitFor();
  await captureScreen(page, 'reset-06-new-key');
  await page.setViewportSize(NARROW_VIEWPORT);
  await captureScreen(page, 'reset-07-narrow');
  await pressButton(page, 'Back');
  await captureScreen(page, 'reset-08-notice');
});

test('public deletion page', async ({ family, page }) => {
  await page.goto(`${API_URL}/delete-account`);
  await page.screenshot({ path: 'screenshots/deletion-page-01-light.png' });
  await fillField(page, 'Email address', family.login.email);
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', '000000');
  await pressButton(page, 'Delete account for good');
  await page.getByRole('alert').waitFor();
  await page.screenshot({ path: 'screenshots/deletion-page-02-light.png' });
});
