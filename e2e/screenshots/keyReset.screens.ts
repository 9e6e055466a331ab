import { resetKey } from '@/__tests__/support/keyReset';
import { HeadlessPhone } from '@/dev/headlessPhone';

import { getText, pressButton, signIn } from '../support/actions';
import { API_URL } from '../support/environment';
import { simulateDatabaseRestore, startFirstDownload } from '../support/firstDownload';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('lost phrase', async ({ family, openPhone }) => {
  const page = await openPhone(null);
  await signIn(page, family.login.email);
  await pressButton(page, 'I have lost the phrase');
  await captureScreen(page, 'reset-01-lost');
  await pressButton(page, /^Start again/);
  await captureScreen(page, 'reset-02-consequences');
  await pressButton(page, 'Email me a code');
  await getText(page, 'Check your email').waitFor();
  await captureScreen(page, 'reset-03-code');
});

test('phone with the earlier key', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  const newLogin = await resetKey(API_URL, family.login);
  await getText(page, 'Your account is being reset').waitFor();
  await captureScreen(page, 'reset-04-awaiting');
  await pressButton(page, 'Set up the new phrase here');
  await captureScreen(page, 'reset-05-erase');
  await pressButton(page, 'Cancel');
  await (await new HeadlessPhone(API_URL).signIn(newLogin)).dispose();
  await getText(page, 'Your account has a new phrase').waitFor();
  await captureScreen(page, 'reset-06-new-key');
  await pressButton(page, 'Enter the new phrase');
  await captureScreen(page, 'reset-06-new-phrase');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScreen(page, 'reset-07-notice');
});

test('restored server', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await simulateDatabaseRestore(page);
  await resetKey(API_URL, family.login);
  await getText(page, 'This phone has the latest copy').waitFor();
  await captureScreen(page, 'reset-08-server-behind');
  await pressButton(page, 'Restore from this phone');
  await captureScreen(page, 'reset-09-reinstate');
});

test('conflict before the first download', async ({ family, openPhone }) => {
  const page = await openPhone(null);
  const resumeDownload = await startFirstDownload(page, family.login);
  await resetKey(API_URL, family.login);
  resumeDownload();
  await getText(page, 'Your account is being reset').waitFor();
  await captureScreen(page, 'reset-10-before-download');
  await simulateDatabaseRestore(page);
  await getText(page, 'Another phone has the latest copy').waitFor();
  await captureScreen(page, 'reset-11-awaiting-restore');
});

test('conflict whose cause cannot be loaded', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  const failure = Promise.withResolvers<void>();
  await page.route('**/account/key', (route) => failure.promise.then(() => route.abort()));
  await resetKey(API_URL, family.login);
  await getText(page, 'Syncing has stopped').waitFor();
  await captureScreen(page, 'reset-12-loading');
  failure.resolve();
  await getText(page, 'Try again').waitFor();
  await captureScreen(page, 'reset-13-error');
});
