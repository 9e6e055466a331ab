import { generateLogin } from '@/dev/headlessPhone';

import {
  enterEmailedCode,
  fillChallengeWords,
  fillField,
  openMenuItem,
  openTab,
  pressButton,
  readPhraseWords,
  signIn,
} from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('first launch', async ({ openPhone }) => {
  const email = generateLogin().email.slice(28);
  const page = await openPhone(null);
  await page.getByText('Duchenne care, together').waitFor();
  await captureScreen(page, 'onboarding-01-welcome');
  await pressButton(page, 'Continue with email');
  await fillField(page, 'Email address', email);
  await captureScreen(page, 'onboarding-02-email');
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', '000000');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'onboarding-03-code-error');
  await enterEmailedCode(page, email);
  await captureScreen(page, 'onboarding-04-key');
  await pressButton(page, 'Show my phrase');
  const words = await readPhraseWords(page);
  await captureScreen(page, 'onboarding-05-phrase');
  await pressButton(page, 'I have saved it');
  await pressButton(page, 'Confirm');
  await captureScreen(page, 'onboarding-06-confirm-error');
  await fillChallengeWords(page, words);
  await pressButton(page, 'Confirm');
  await page.getByText('Who is Alongside for?').waitFor();
  await captureScreen(page, 'onboarding-07-audience');
  await pressButton(page, /^My child/);
  await fillField(page, 'Name', 'Maya');
  await pressButton(page, 'Next');
  await page.getByText('About your child').waitFor();
  await fillField(page, 'Name', 'Noah');
  await captureScreen(page, 'onboarding-08-child');
  await pressButton(page, 'Finish');
  await page.getByText('Noah’s trackers').waitFor();
  await captureScreen(page, 'onboarding-09-home-empty');
  await openTab(page, 'Trackers');
  await captureScreen(page, 'onboarding-10-trackers-empty');
});

test('second phone and profiles', async ({ family, openPhone }) => {
  const page = await openPhone(null);
  await signIn(page, family.login.email);
  await fillField(page, 'Recovery phrase', 'legal winner thank year wave sa');
  await captureScreen(page, 'profiles-01-restore');
  await fillField(page, 'Recovery phrase', family.login.phrase);
  const download = Promise.withResolvers<void>();
  await page.route('**/sync?*', (route) => download.promise.then(() => route.continue()));
  await pressButton(page, 'Open my data');
  await captureScreen(page, 'profiles-02-download');
  download.resolve();
  await pressButton(page, /^Maya/);
  await openMenuItem(page, 'Switch profile');
  await captureScreen(page, 'profiles-03-picker');
  await pressButton(page, 'Edit Noah');
  await captureScreen(page, 'profiles-04-edit');
  await pressButton(page, 'Delete profile');
  await captureScreen(page, 'profiles-05-delete');
});
