import { exportJson } from '@/__tests__/support/exports';
import { addTestMedication } from '@/__tests__/support/medications';
import { addEntry, addTracker } from '@/__tests__/support/trackers';

import {
  enterEmailedCode,
  fillField,
  getText,
  openMenuItem,
  pressButton,
} from '../support/actions';
import { test } from '../support/fixtures';
import { allowNotifications } from '../support/notifications';
import { chooseImportFile, openSetting } from '../support/settings';
import { captureScreen } from './captureScreen';

test('settings list', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await openMenuItem(page, 'Settings');
  await captureScreen(page, 'settings-01-top');
  await page.context().setOffline(true);
  await captureScreen(page, 'settings-02-bottom-offline', getText(page, 'About'));
});

test('sign-out with a pending change', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.context().setOffline(true);
  await openMenuItem(page, 'Switch profile');
  await pressButton(page, 'Edit Noah');
  await fillField(page, 'Birth year (optional)', '2018');
  await pressButton(page, 'Save');
  await pressButton(page, /^Maya/);
  await openSetting(page, 'Sign out');
  await getText(page, /^1 change has not been synced/).waitFor();
  await captureScreen(page, 'settings-03-sign-out');
});

test('export in progress', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.route('**/account/posts*', () => undefined);
  await openSetting(page, 'Export data');
  await pressButton(page, 'Export');
  await captureScreen(page, 'settings-11-export-progress');
});

test('settings pages', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await openMenuItem(page, 'Settings');
  for (const [name, title] of [
    ['04-appearance', /^Appearance/],
    ['05-privacy', 'Who can see what'],
    ['06-delete', 'Delete account'],
    ['07-export', /^Export data/],
  ] as const) {
    await pressButton(page, title);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }
  await page.context().setOffline(true);
  await pressButton(page, /^Export data/);
  await captureScreen(page, 'settings-08-export-offline');
});

test('recovery phrase', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await openSetting(page, 'Recovery phrase');
  await page.context().setOffline(true);
  await pressButton(page, 'Email me a code');
  await captureScreen(page, 'settings-09-phrase-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Email me a code');
  await enterEmailedCode(page, family.login.email, 'Show my phrase');
  await getText(page, 'Your recovery phrase').waitFor();
  await captureScreen(page, 'settings-10-phrase');
});

test('signed-in phones', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.context().setOffline(true);
  await openSetting(page, 'Signed-in phones');
  await captureScreen(page, 'devices-01-offline');
  const response = Promise.withResolvers<void>();
  await page.route('**/auth/devices', (route) => response.promise.then(() => route.continue()));
  await page.context().setOffline(false);
  await captureScreen(page, 'devices-02-loading');
  response.resolve();
  await getText(page, 'Other phones').waitFor();
  await captureScreen(page, 'devices-03-list');
  await pressButton(page, /^Sign out Test phone/);
  await captureScreen(page, 'devices-04-confirm');
  await pressButton(page, 'Sign out that phone');
  await captureScreen(page, 'devices-05-empty');
});

test('import', async ({ createFamily, openPhone }) => {
  const source = await createFamily();
  await addEntry(source.phone, await addTracker(source.phone, source.patient), 7);
  await addTestMedication(source.phone, source.patient);
  const target = await createFamily({ parent: 'Ines' });
  await addTestMedication(target.phone, target.patient);
  await addTestMedication(
    target.phone,
    target.patient,
    {},
    { name: 'Vitamin D', isSteroid: false },
  );
  const page = await openPhone(target, { profileName: 'Ines' });
  await openSetting(page, 'Import data');
  await chooseImportFile(page, 'Profile,Date');
  await captureScreen(page, 'import-01-error');
  await chooseImportFile(page, await exportJson(source.phone));
  await getText(page, 'Check and import').waitFor();
  await captureScreen(page, 'import-02-summary', getText(page, 'Add to Noah’s profile'));
  await pressButton(page, /^Maya: /);
  await captureScreen(page, 'import-03-target');
  await pressButton(page, 'Close');
  const download = Promise.withResolvers<void>();
  await page.route('**/sync?*', (route) => download.promise.then(() => route.continue()));
  await pressButton(page, 'Import');
  await captureScreen(page, 'import-04-progress');
  download.resolve();
  await getText(page, 'Your data is here').waitFor();
  await captureScreen(page, 'import-05-done');
  await page.goto('/medications');
  await allowNotifications(page);
  await captureScreen(page, 'import-06-duplicate', getText(page, 'Active'));
});

test('import of the account’s own export', async ({ family, openPhone }) => {
  await addTestMedication(family.phone, family.patient);
  const page = await openPhone(family, { profileName: 'Maya' });
  await openSetting(page, 'Import data');
  await chooseImportFile(page, await exportJson(family.phone));
  await pressButton(page, 'Import');
  await getText(page, 'Nothing new to add').waitFor();
  await captureScreen(page, 'import-07-nothing-new');
});
