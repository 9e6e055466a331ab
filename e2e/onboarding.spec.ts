import { generateLogin } from '@/dev/headlessPhone';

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
import { expect, test } from './support/fixtures';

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
