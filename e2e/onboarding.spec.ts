import { resetKey } from '@/__tests__/support/keyReset';
import { generateLogin, HeadlessPhone } from '@/dev/headlessPhone';

import {
  enterEmailedCode,
  fillChallengeWords,
  fillField,
  getButton,
  getText,
  openMenuItem,
  pressButton,
  readPhraseWords,
  signIn,
} from './support/actions';
import { API_URL } from './support/environment';
import { simulateDatabaseRestore, startFirstDownload } from './support/firstDownload';
import { expect, test } from './support/fixtures';
import { expireSession } from './support/settings';

test('acceptance 1: a wrong confirmation word does not continue and asks again', async ({
  openPhone,
}) => {
  const page = await openPhone(null);
  await signIn(page, generateLogin().email);
  await pressButton(page, 'Show my phrase');
  const words = await readPhraseWords(page);
  await pressButton(page, 'I have saved it');

  await fillChallengeWords(page, words);
  await page.getByRole('textbox', { name: /^Word/ }).last().fill('notaword');
  await pressButton(page, 'Confirm');

  await expect(page.getByRole('alert')).toContainText('Those words do not all match');
  await fillChallengeWords(page, words);
  await pressButton(page, 'Confirm');
  await expect(getText(page, 'Who is Alongside for?')).toBeVisible();
});

test('the return key moves to the next confirmation word', async ({ openPhone }) => {
  const page = await openPhone(null);
  await signIn(page, generateLogin().email);
  await pressButton(page, 'Show my phrase');
  await pressButton(page, 'I have saved it');
  const fields = page.getByRole('textbox', { name: /^Word/ });
  await expect(fields.first()).toBeFocused();

  await page.keyboard.press('Enter');

  await expect(fields.nth(1)).toBeFocused();
});

test('key setup shows the same phrase after the app is restarted', async ({ openPhone }) => {
  const page = await openPhone(null);
  await signIn(page, generateLogin().email);
  await pressButton(page, 'Show my phrase');
  const words = await readPhraseWords(page);

  await page.reload();
  await pressButton(page, 'Show my phrase');

  expect(await readPhraseWords(page)).toEqual(words);
});

test('the recovery sheet holds the 24 words in order', async ({ openPhone }) => {
  const page = await openPhone(null);
  await signIn(page, generateLogin().email);
  await pressButton(page, 'Show my phrase');
  const words = await readPhraseWords(page);

  const [sheet] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Print a recovery sheet'),
  ]);

  await expect(sheet.getByRole('listitem')).toHaveText(words);
});

test("a parent's first set-up ends with their own profile and the child's", async ({
  openPhone,
}) => {
  const page = await openPhone({ login: generateLogin() });

  await pressButton(page, /^My child/);
  await fillField(page, 'Name', 'Maya');
  await pressButton(page, 'Next');
  await expect(getText(page, 'About your child')).toBeVisible();
  await fillField(page, 'Name', 'Noah');
  await pressButton(page, 'Finish');

  await expect(getText(page, 'Noah’s trackers')).toBeVisible();
  await expect(getButton(page, 'Maya: switch profile')).toBeVisible();
});

test('a wrong code shows a plain error', async ({ openPhone }) => {
  const page = await openPhone(null);
  await pressButton(page, 'Continue with email');
  await fillField(page, 'Email address', generateLogin().email);
  await pressButton(page, 'Send code');

  await fillField(page, 'Code', '000 000');
  await pressButton(page, 'Sign in');

  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
});

test('an unreachable server offers a retry and keeps the address', async ({ openPhone }) => {
  const { email } = generateLogin();
  const page = await openPhone(null);
  await pressButton(page, 'Continue with email');
  await fillField(page, 'Email address', ` ${email.toUpperCase()} `);
  await page.context().setOffline(true);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('We could not reach Alongside');

  await page.context().setOffline(false);
  await pressButton(page, 'Try again');
  await enterEmailedCode(page, email);

  await expect(getText(page, 'Your security key')).toBeVisible();
});

test("another account's phrase is refused without a hint", async ({ family, openPhone }) => {
  const page = await openPhone(null);
  await signIn(page, family.login.email);

  await fillField(page, 'Recovery phrase', generateLogin().phrase);
  await pressButton(page, 'Open my data');

  await expect(getText(page, 'Recovery phrase does not match this account')).toBeVisible();
});

test('a suggestion completes the word being typed', async ({ family, openPhone }) => {
  const page = await openPhone(null);
  await signIn(page, family.login.email);

  await fillField(page, 'Recovery phrase', 'zoo aban');
  await pressButton(page, 'abandon');

  await expect(page.getByRole('textbox', { name: 'Recovery phrase' })).toHaveValue('zoo abandon ');
});

test('a pasted phrase opens the account', async ({ family, openPhone }) => {
  const page = await openPhone(null, { permissions: ['clipboard-read', 'clipboard-write'] });
  await signIn(page, family.login.email);
  await page.evaluate((phrase) => navigator.clipboard.writeText(phrase), family.login.phrase);

  await pressButton(page, 'Paste');
  await expect(getText(page, '24 of 24 words')).toBeVisible();
  await pressButton(page, 'Open my data');

  await expect(getButton(page, /^Noah/)).toBeVisible();
});

test.describe('before the first download has finished', () => {
  test('an expired session is renewed without the phrase', async ({ family, openPhone }) => {
    const page = await openPhone(null);
    const resumeDownload = await startFirstDownload(page, family.login);
    await expireSession(page);
    resumeDownload();

    await pressButton(page, 'Sign in again');
    await pressButton(page, 'Email me a code');
    await enterEmailedCode(page, family.login.email);

    await expect(getButton(page, /^Noah/)).toBeVisible();
  });

  test('a key reset elsewhere leads to the new phrase', async ({ family, openPhone }) => {
    const page = await openPhone(null);
    const resumeDownload = await startFirstDownload(page, family.login);
    const newLogin = await resetKey(API_URL, family.login);
    await (await new HeadlessPhone(API_URL).signIn(newLogin)).dispose();
    resumeDownload();

    await pressButton(page, 'Enter the new phrase');
    await fillField(page, 'Recovery phrase', newLogin.phrase);
    await pressButton(page, 'Open my data');

    await expect(getText(page, 'Who is Alongside for?')).toBeVisible();
  });

  test('an unfinished key reset leads to Key Setup', async ({ family, openPhone }) => {
    const page = await openPhone(null);
    const resumeDownload = await startFirstDownload(page, family.login);
    await resetKey(API_URL, family.login);
    resumeDownload();

    await pressButton(page, 'Set up the new phrase here');

    await expect(getText(page, 'Your security key')).toBeVisible();
  });

  test('the phone does not offer to restore the account', async ({ family, openPhone }) => {
    const page = await openPhone(null);
    const resumeDownload = await startFirstDownload(page, family.login);
    await simulateDatabaseRestore(page);
    await resetKey(API_URL, family.login);

    resumeDownload();

    await expect(getText(page, 'Another phone has the latest copy')).toBeVisible();
    await expect(getButton(page, 'Restore from this phone')).toHaveCount(0);
  });
});

test('signing in again returns to Home without its notice', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await expireSession(page);

  await pressButton(page, 'Sign in');
  await pressButton(page, 'Email me a code');
  await enterEmailedCode(page, family.login.email);

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  await expect(getText(page, /^Sign in again/)).toHaveCount(0);
});

test('signing out returns to Welcome and asks for the phrase next time', async ({
  family,
  openPhone,
}) => {
  const page = await openPhone(family, { profileName: 'Maya' });

  await openMenuItem(page, 'Settings');
  await pressButton(page, /^Sign out/);
  await expect(getText(page, 'Sign out of this phone?')).toBeVisible();
  await pressButton(page, 'Sign out');
  await signIn(page, family.login.email);

  await expect(getText(page, 'Welcome back')).toBeVisible();
});

test('one tap opens the demo family', async ({ openPhone }) => {
  const page = await openPhone(null);

  await pressButton(page, 'Open demo');
  await pressButton(page, /^Maya/);

  await expect(getButton(page, /^Log Fatigue for Noah/)).toBeVisible();
});
