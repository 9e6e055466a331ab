import { profileKind } from '@/domain/profiles';
import { buildDeletion } from '@/storage/recordStore';

import { fillField, getText, openMenuItem, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Maximilian-Alexander Featherly';

test('picker and editor', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await openMenuItem(page, 'Switch profile');
  await captureScreen(page, 'profiles-01-picker');
  await pressButton(page, 'Add profile');
  await fillField(page, 'Birth year (optional)', '18');
  await pressButton(page, 'Save');
  await captureScreen(page, 'profiles-02-new-errors');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Edit Noah');
  await captureScreen(page, 'profiles-03-edit');
});

test('five profiles, a long name and another time zone', async ({ createFamily, openPhone }) => {
  const family = await createFamily({ patient: LONG_NAME });
  await family.phone.addProfile({ displayName: 'Tom', role: 'parent', avatarColor: 'teal' });
  await family.phone.addProfile({ displayName: 'Ada', role: 'caregiver', avatarColor: 'orange' });
  await family.phone.addProfile({ displayName: 'Grandma', role: 'other', avatarColor: 'red' });
  const page = await openPhone(family, { timezoneId: 'America/Los_Angeles' });
  await getText(page, 'Grandma').waitFor();
  await captureScreen(page, 'profiles-04-full');
  await pressButton(page, `Edit ${LONG_NAME}`);
  await captureScreen(page, 'profiles-05-edit-bottom', getText(page, /times are in Berlin/));
  await pressButton(page, 'Change to Los Angeles time');
  await captureScreen(page, 'profiles-06-time-zone');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete profile');
  await captureScreen(page, 'profiles-07-delete');
});

test('last profile deleted', async ({ family, openPhone }) => {
  const page = await openPhone(family);
  await getText(page, 'Noah').waitFor();
  await family.phone.account.records.commitWrites(
    [family.parent, family.patient].map((profile) => buildDeletion(profileKind, profile)),
  );
  await getText(page, 'No profiles yet').waitFor();
  await captureScreen(page, 'profiles-09-empty');
});

test('choice of patient', async ({ family, openPhone }) => {
  await family.phone.addProfile({ displayName: LONG_NAME, avatarColor: 'teal' });
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.goto('/visit-report');
  await getText(page, LONG_NAME).waitFor();
  await captureScreen(page, 'profiles-08-patient-choice');
});

test('no patient to choose', async ({ family, openPhone }) => {
  await family.phone.account.records.commitWrites([buildDeletion(profileKind, family.patient)]);
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.goto('/visit-report');
  await getText(page, 'No patient profile yet').waitFor();
  await captureScreen(page, 'profiles-10-no-patient');
});
