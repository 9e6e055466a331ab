import { addTracker } from '@/__tests__/support/trackers';
import type { Schemas } from '@/api/client';
import { generateLogin } from '@/dev/headlessPhone';

import { fillField, getText, pressButton, signIn } from '../support/actions';
import { startFirstDownload } from '../support/firstDownload';
import { test } from '../support/fixtures';
import { expireSession } from '../support/settings';
import { captureScreen } from './captureScreen';

const generateShortEmail = () => generateLogin().email.slice(28);

test('sign-in', async ({ openPhone }) => {
  const page = await openPhone(null);
  await getText(page, 'Duchenne care, together').waitFor();
  await captureScreen(page, 'onboarding-01-welcome');
  await pressButton(page, 'Continue with email');
  await captureScreen(page, 'onboarding-02-email');
  await fillField(page, 'Email address', generateShortEmail());
  await page.context().setOffline(true);
  await pressButton(page, 'Send code');
  await captureScreen(page, 'onboarding-03-email-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Try again');
  await fillField(page, 'Code', '000000');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'onboarding-04-code-error');
});

test('key setup', async ({ openPhone }) => {
  const page = await openPhone(null);
  await signIn(page, generateShortEmail());
  await getText(page, 'Your security key').waitFor();
  await captureScreen(page, 'onboarding-05-key');
  await pressButton(page, 'Show my phrase');
  await captureScreen(page, 'onboarding-06-phrase');
  await pressButton(page, 'I have saved it');
  await pressButton(page, 'Confirm');
  await captureScreen(page, 'onboarding-07-confirm-error');
});

test('first set-up', async ({ openPhone }) => {
  const page = await openPhone({ login: generateLogin() });
  await getText(page, 'Who is Alongside for?').waitFor();
  await captureScreen(page, 'onboarding-08-audience');
  await pressButton(page, /^My child/);
  await pressButton(page, 'Next');
  await captureScreen(page, 'onboarding-09-own-error');
  await fillField(page, 'Name', 'Maya');
  await pressButton(page, 'Next');
  await getText(page, 'About your child').waitFor();
  await fillField(page, 'Name', 'Noah');
  await page.context().setOffline(true);
  await pressButton(page, 'Finish');
  await captureScreen(page, 'onboarding-10-child-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Finish');
  await getText(page, 'Noah’s trackers').waitFor();
  await captureScreen(page, 'onboarding-11-home-empty');
});

test('key restore', async ({ family, openPhone }) => {
  const page = await openPhone(null);
  await signIn(page, family.login.email);
  await fillField(page, 'Recovery phrase', 'legal winner thank year wave sa');
  await captureScreen(page, 'restore-01-typing');
  await fillField(page, 'Recovery phrase', `${generateLogin().phrase} `);
  await pressButton(page, 'Open my data');
  await captureScreen(page, 'restore-02-mismatch');
});

test('first download', async ({ family, openPhone }) => {
  const page = await openPhone(null);
  const resumeDownload = await startFirstDownload(page, family.login);
  await captureScreen(page, 'restore-03-download');
  await page.route('**/sync?*', (route) => route.abort());
  await page.context().setOffline(true);
  resumeDownload();
  await getText(page, /^We could not reach Alongside/).waitFor();
  await captureScreen(page, 'restore-04-download-offline');
  await page.context().setOffline(false);
  await expireSession(page);
  await getText(page, 'Sign in again').waitFor();
  await captureScreen(page, 'restore-05-download-expired');
});

test('expired session', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await expireSession(page);
  await getText(page, /^Sign in again to share/).waitFor();
  await captureScreen(page, 'session-01-expired');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'session-02-sign-in-again');
});

test('revoked session', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await family.phone.session.deleteAccount();
  await getText(page, /signed out from elsewhere/).waitFor();
  await captureScreen(page, 'session-03-revoked');
});

test('wrong clock', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya', time: '2026-03-15T09:00:00Z' });
  await getText(page, /clock looks wrong/).waitFor();
  await captureScreen(page, 'session-04-wrong-clock');
});

test('full account', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.route('**/records', (route) =>
    route.fulfill({ status: 413, json: { code: 'storage_limit_reached', message: '' } }),
  );
  await pressButton(page, 'Maya: switch profile');
  await pressButton(page, 'Edit Noah');
  await fillField(page, 'Birth year (optional)', '2018');
  await pressButton(page, 'Save');
  await pressButton(page, /^Maya/);
  await getText(page, /^Your account is full/).waitFor();
  await captureScreen(page, 'session-07-account-full');
});

test('damaged record', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.route('**/sync?*', async (route) => {
    const json: Schemas['SyncPage'] = await (await route.fetch()).json();
    // The header is authenticated, so a changed updatedAt fails decryption.
    for (const record of json.records) record.updatedAt += 1;
    await route.fulfill({ json });
  });
  await addTracker(family.phone, family.patient);
  await family.phone.synchronize();
  await getText(page, /damaged and could not be opened/).waitFor();
  await captureScreen(page, 'session-08-damaged');
});

test('unknown address and unreadable key', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.goto('/no-such-screen');
  await getText(page, 'Go back').waitFor();
  await captureScreen(page, 'session-05-not-found');
  await page.evaluate((key) => localStorage.setItem(key, '{'), `key.${family.phone.account.id}`);
  await page.goto('/');
  await getText(page, 'Something went wrong').waitFor();
  await captureScreen(page, 'session-06-crash');
});
