import { profileKind } from '@/domain/profiles';
import { buildUpdate } from '@/storage/recordStore';

import { getButton, getText, pressButton } from '../support/actions';
import { choosePostOption, joinAsParent, LONG_NAME, openCommunity } from '../support/community';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('joining and leaving', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Noah' });
  await openCommunity(page);
  await captureScreen(page, 'members-01-invitation');
  await pressButton(page, 'Join as Noah');
  await captureScreen(page, 'members-02-join');
  await page.getByRole('switch').click();
  await pressButton(page, 'Accept the rules and join');
  await expect(getButton(page, 'New post')).toBeVisible();
  await page.goto(`/profiles/${family.patient.id}`);
  await pressButton(page, 'Leave the community');
  await captureScreen(page, 'members-03-leave');
});

test('suspension', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.route('**/memberships', (route) =>
    route.fulfill({ json: { memberships: [], isSuspended: true } }),
  );
  await page.goto('/community');
  await expect(getText(page, 'Community access is paused')).toBeVisible();
  await captureScreen(page, 'members-04-suspended');
});

test('blocks', async ({ family, createFamily, openPhone }) => {
  const maya = await joinAsParent(family);
  const other = await joinAsParent(await createFamily({ parent: LONG_NAME }));
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.goto('/settings/blocked');
  await expect(getText(page, 'Nobody is blocked')).toBeVisible();
  await captureScreen(page, 'members-05-nobody-blocked');
  await family.phone.account.membership.blockMember(maya.profile.id, other.id);
  await page.goto('/community');
  await choosePostOption(page, 'Our son changes school', 'Block Jonas');
  await captureScreen(page, 'members-06-block');
  await pressButton(page, 'Block');
  await expect(getText(page, 'Jonas is blocked')).toBeVisible();
  await page.goto('/settings/blocked');
  await expect(getButton(page, 'Unblock Jonas')).toBeVisible();
  await captureScreen(page, 'members-07-blocked');
});

test('nearby set-up', async ({ family, openPhone }) => {
  await joinAsParent(family);
  const page = await openPhone(family, { profileName: 'Maya', permissions: [] });
  await openCommunity(page, 'Nearby');
  await captureScreen(page, 'nearby-01-opt-in');
  await pressButton(page, 'Turn on in your profile');
  await captureScreen(page, 'nearby-02-profile');
  await page.getByRole('switch', { name: 'Show in Nearby' }).click();
  await pressButton(page, 'Use my rough location');
  await pressButton(page, 'Save');
  await captureScreen(page, 'nearby-03-location-denied', getButton(page, /^Country/));
  await pressButton(page, /^Country/);
  await captureScreen(page, 'nearby-04-countries');
  await page.getByRole('searchbox').fill('Ice');
  await captureScreen(page, 'nearby-04-country-search');
  await page.getByRole('radio', { name: 'Iceland' }).click();
  await captureScreen(page, 'nearby-05-whole-country', getButton(page, /^Country/));
  await pressButton(page, 'Save');
  await expect(getText(page, 'Nobody nearby yet')).toBeVisible();
  await captureScreen(page, 'nearby-06-empty');
});

test('nearby members', async ({ family, createFamily, openPhone }) => {
  for (const member of [family, await createFamily({ parent: LONG_NAME })]) {
    await member.phone.account.records.commitWrites([
      buildUpdate(profileKind, member.parent, { nearbyOptIn: true, postcodeRegion: 'post:DE:10' }),
    ]);
    await joinAsParent(member);
  }
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.route('**/nearby?*', (route) => route.fulfill({ status: 503, json: {} }));
  await openCommunity(page, 'Nearby');
  await captureScreen(page, 'nearby-07-error');
  await page.unroute('**/nearby?*');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'nearby-08-members');
  await page.context().setOffline(true);
  await captureScreen(page, 'nearby-09-offline');
});
