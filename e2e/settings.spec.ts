import { exportJson } from '@/__tests__/support/exports';
import { addTestMedication } from '@/__tests__/support/medications';
import { resetKey } from '@/__tests__/support/keyReset';
import { addEntry, addTracker } from '@/__tests__/support/trackers';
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
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { chooseImportFile, downloadFile, openSetting } from './support/settings';

test('the chosen appearance survives a restart', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await openSetting(page, 'Appearance');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Teal' }).click();
  await page.goto('/settings');

  await expect(getText(page, 'Dark · Teal')).toBeVisible();
});

test("the operator's contact stays when the server is unreachable", async ({
  family,
  openPhone,
}) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await openMenuItem(page, 'Settings');
  await expect(getText(page, 'help@example.org')).toBeVisible();

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(getText(page, 'help@example.org')).toBeVisible();
});

test('Settings leads to the blocked members', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });

  await openSetting(page, 'Blocked members');

  await expect(page.getByRole('heading', { name: 'Blocked members', exact: true })).toBeVisible();
});

test('signing out warns about changes that have not been synced', async ({ family, openPhone }) => {
  await addTracker(family.phone, family.patient);
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.context().setOffline(true);
  await pressButton(page, /^Log Fatigue for Noah/);
  await fillField(page, 'Value', '7');
  await pressButton(page, 'Save');
  await expect(page.getByRole('radio', { name: '7 days' })).toBeVisible();
  await pressButton(page, 'Back');

  await openSetting(page, 'Sign out');

  await expect(getText(page, /^1 change has not been synced/)).toBeVisible();
});

test('the phrase is shown only after the emailed code', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await openSetting(page, 'Recovery phrase');
  await pressButton(page, 'Email me a code');
  await fillField(page, 'Code', '000000');
  await pressButton(page, 'Show my phrase');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');

  await enterEmailedCode(page, family.login.email, 'Show my phrase');

  expect((await readPhraseWords(page)).join(' ')).toBe(family.login.phrase);
});

test('a phone that is signed out from another returns to Welcome', async ({
  family,
  openPhone,
}) => {
  const lostPage = await openPhone(family, { profileName: 'Noah' });
  const page = await openPhone(family, { profileName: 'Maya' });
  await openSetting(page, 'Signed-in phones');

  await getButton(page, /^Sign out Test phone/)
    .first()
    .click();
  await pressButton(page, 'Sign out that phone');

  await expect(getText(lostPage, /signed out from elsewhere/)).toBeVisible();
});

test('the export works offline and says what it leaves out', async ({ family, openPhone }) => {
  await addEntry(family.phone, await addTracker(family.phone, family.patient), 7, { note: 'müde' });
  const page = await openPhone(family, { profileName: 'Maya' });
  await openSetting(page, 'Export data');
  await page.context().setOffline(true);

  const file = await downloadFile(page, 'Export');

  expect(file.name).toMatch(/^alongside-\d{4}-\d\d-\d\d\.json$/);
  expect(file.text).toContain('müde');
  await expect(getText(page, /not your posts and feedback/)).toBeVisible();
});

test('an import sends each profile where the user chose', async ({ createFamily, openPhone }) => {
  const source = await createFamily({ parent: 'Ines', patient: 'Leo' });
  await addEntry(source.phone, await addTracker(source.phone, source.patient), 7);
  const page = await openPhone(await createFamily(), { profileName: 'Maya' });
  await openSetting(page, 'Import data');
  await chooseImportFile(page, await exportJson(source.phone));

  await pressButton(page, 'Ines: Create a new profile');
  await page.getByRole('radio', { name: 'Do not import' }).click();
  await pressButton(page, 'Leo: Create a new profile');
  await page.getByRole('radio', { name: /^Noah/ }).click();
  await pressButton(page, 'Import');

  await expect(getText(page, '2 items were added.')).toBeVisible();
  await page.goto('/');
  await expect(getButton(page, /^Log Fatigue for Noah/)).toContainText('7');
});

test('an import says which medicine the profile already has', async ({
  createFamily,
  openPhone,
}) => {
  const [source, target] = [await createFamily(), await createFamily()];
  for (const { phone, patient } of [source, target]) await addTestMedication(phone, patient);
  const page = await openPhone(target, { profileName: 'Maya' });
  await openSetting(page, 'Import data');

  await chooseImportFile(page, await exportJson(source.phone));

  await expect(getText(page, 'Noah already has Deflazacort')).toBeVisible();
});

test('a cut-off file gets a message that names the cause', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await openSetting(page, 'Import data');

  await chooseImportFile(page, (await exportJson(family.phone)).slice(0, -40));

  await expect(page.getByRole('alert')).toContainText('This export is cut off');
});

test('deleting the account can be retried with the same code', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await openSetting(page, 'Delete account');
  await pressButton(page, 'Email me a code');
  await page.route(`${API_URL}/account`, (route) => route.abort(), { times: 1 });
  await enterEmailedCode(page, family.login.email, 'Delete account for good');
  await expect(page.getByRole('alert')).toContainText('We could not reach Alongside');

  await pressButton(page, 'Delete account for good');

  await expect(getText(page, 'Your account has been deleted')).toBeVisible();
  await expect(getButton(page, 'Continue with email')).toBeVisible();
});

test('an account is deleted from Key Restore, without the phrase', async ({
  family,
  openPhone,
}) => {
  const page = await openPhone(null);
  await signIn(page, family.login.email);

  await pressButton(page, 'I have lost the phrase');
  await pressButton(page, /^Delete account/);
  await pressButton(page, 'Email me a code');
  await enterEmailedCode(page, family.login.email, 'Delete account for good');

  await expect(getText(page, 'Your account has been deleted')).toBeVisible();
});

test('an account without a profile can be deleted', async ({ openPhone }) => {
  const login = generateLogin();
  const page = await openPhone({ login });

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Email me a code');
  await enterEmailedCode(page, login.email, 'Delete account for good');

  await expect(getText(page, 'Your account has been deleted')).toBeVisible();
});

test('an account without a profile can sign out', async ({ openPhone }) => {
  const page = await openPhone({ login: generateLogin() });

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getButton(page, 'Continue with email')).toBeVisible();
});

test('after a reset, the other phone offers an export and then takes the new phrase', async ({
  family,
  openPhone,
}) => {
  await addEntry(family.phone, await addTracker(family.phone, family.patient), 7, { note: 'kept' });
  const oldPage = await openPhone(family, { profileName: 'Maya' });
  const page = await openPhone(null);
  await signIn(page, family.login.email);

  await pressButton(page, 'I have lost the phrase');
  await pressButton(page, /^Start again/);
  await pressButton(page, 'Email me a code');
  await enterEmailedCode(page, family.login.email, 'Erase and start again');
  await expect(getText(oldPage, 'Your account is being reset')).toBeVisible();
  await pressButton(page, 'Show my phrase');
  const words = await readPhraseWords(page);
  await pressButton(page, 'I have saved it');
  await fillChallengeWords(page, words);
  await pressButton(page, 'Confirm');

  expect((await downloadFile(oldPage, 'Export this phone’s data')).text).toContain('kept');
  await pressButton(oldPage, 'Enter the new phrase');
  await fillField(oldPage, 'Recovery phrase', words.join(' '));
  await pressButton(oldPage, 'Open my data');
  await expect(getText(oldPage, 'Who is Alongside for?')).toBeVisible();
});

test('a phone with the earlier key can go back to its data, with a notice', async ({
  family,
  openPhone,
}) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await resetKey(API_URL, family.login);
  await expect(getText(page, 'Your account is being reset')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(getText(page, /This phone has stopped syncing/)).toBeVisible();
});

test('the public page deletes an account', async ({ family, openPhone }) => {
  const appPage = await openPhone(family, { profileName: 'Maya' });
  const page = await appPage.context().newPage();
  await page.goto(`${API_URL}/delete-account`);

  await fillField(page, 'Email address', family.login.email);
  await pressButton(page, 'Send code');
  await enterEmailedCode(page, family.login.email, 'Delete account for good');

  await expect(getText(page, 'Your account is deleted')).toBeVisible();
  await expect(getButton(appPage, 'Continue with email')).toBeVisible();
});
