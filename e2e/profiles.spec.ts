import { addEntry, addTracker } from '@/__tests__/support/trackers';
import { entryKind } from '@/domain/trackers/records';

import { fillField, getButton, getText, openMenuItem, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 2: with five profiles the picker has no Add profile button', async ({
  family,
  openPhone,
}) => {
  for (const displayName of ['Third', 'Fourth']) await family.phone.addProfile({ displayName });
  const page = await openPhone(family);

  await pressButton(page, 'Add profile');
  await fillField(page, 'Name', 'Fifth');
  await pressButton(page, 'Save');

  await expect(getButton(page, /^Edit /)).toHaveCount(5);
  await expect(getButton(page, 'Add profile')).toHaveCount(0);
});

test('a sixth profile is refused', async ({ family, openPhone }) => {
  const page = await openPhone(family);
  await pressButton(page, 'Add profile');
  await fillField(page, 'Name', 'Sixth');
  for (const displayName of ['Third', 'Fourth', 'Fifth'])
    await family.phone.addProfile({ displayName });

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('An account can have up to five profiles.');
});

test('acceptance 12: a deleted profile and its entries are gone on all devices', async ({
  family,
  openPhone,
}) => {
  await addEntry(family.phone, await addTracker(family.phone, family.patient), 7);
  const page = await openPhone(family);
  const otherPage = await openPhone(family, { profileName: 'Maya' });
  await expect(getButton(otherPage, /^Log Fatigue for Noah/)).toBeVisible();

  await pressButton(page, 'Edit Noah');
  await pressButton(page, 'Delete profile');
  await expect(getButton(page, 'Delete for good')).toBeDisabled();
  await fillField(page, /to confirm$/, 'noah ');
  await pressButton(page, 'Delete for good');

  await expect(getButton(page, /^Edit /)).toHaveCount(1);
  await expect(getButton(otherPage, /^Log Fatigue for Noah/)).toHaveCount(0);
  await family.phone.synchronize();
  expect(await family.phone.account.records.listRecords(entryKind)).toEqual([]);
});

test('deleting the active profile returns to the picker', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Noah' });
  await openMenuItem(page, 'Switch profile');

  await pressButton(page, 'Edit Noah');
  await pressButton(page, 'Delete profile');
  await fillField(page, /to confirm$/, 'Noah');
  await pressButton(page, 'Delete for good');

  await pressButton(page, /^Maya/);
  await expect(getButton(page, 'Maya: switch profile')).toBeVisible();
});

test('the active profile is remembered after a switch and a restart', async ({
  family,
  openPhone,
}) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await pressButton(page, 'Maya: switch profile');
  await pressButton(page, /^Noah/);
  await expect(getButton(page, 'Noah: switch profile')).toBeVisible();

  await page.reload();

  await expect(getButton(page, 'Noah: switch profile')).toBeVisible();
});

test("a phone in another zone says so and can change the profile's", async ({
  family,
  openPhone,
}) => {
  const page = await openPhone(family, { profileName: 'Noah', timezoneId: 'Asia/Tokyo' });
  await expect(getText(page, /^Noah’s times are in Berlin time/)).toBeVisible();

  await pressButton(page, 'Change to Tokyo time');
  await pressButton(page, 'Change time zone');

  await expect(getText(page, /^Noah’s times are in/)).toHaveCount(0);
});
