import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import { encodeGridRegion } from '@/domain/community/regions';
import { profileKind, type ProfileData } from '@/domain/profiles';
import { buildUpdate } from '@/storage/recordStore';

import { fillField, getButton, getText, pressButton } from './support/actions';
import { joinAsParent, openCommunity } from './support/community';
import { expect, test, type Family } from './support/fixtures';

async function joinWithRegion(family: Family, region: Partial<ProfileData>): Promise<void> {
  await family.phone.account.records.commitWrites([
    buildUpdate(profileKind, family.parent, region),
  ]);
  await joinAsParent(family);
}

/** Regions are shared with earlier runs, so each test finds its member by a name of its own. */
function generateName(): string {
  return `Priya ${randomInt(1e9)}`;
}

async function turnOnNearby(page: Page): Promise<void> {
  await openCommunity(page, 'Nearby');
  await pressButton(page, 'Turn on in your profile');
  await page.getByRole('switch', { name: 'Show in Nearby' }).click();
}

async function turnOnNearbyWithLocationDenied(page: Page): Promise<void> {
  await turnOnNearby(page);
  await pressButton(page, 'Use my rough location');
  await expect(getText(page, /^Alongside may not use your location/)).toBeVisible();
}

test('acceptance 10: without the opt-in, Nearby explains it and lists nobody', async ({
  family,
  createFamily,
  openPhone,
}) => {
  const postcodeRegion = 'post:FR:75';
  await joinWithRegion(await createFamily(), { postcodeRegion, nearbyOptIn: true });
  await joinWithRegion(family, { postcodeRegion, nearbyOptIn: false });
  const page = await openPhone(family, { profileName: 'Maya' });

  await openCommunity(page, 'Nearby');

  await expect(getText(page, /^Nearby is off for Maya/)).toBeVisible();
  await expect(getButton(page, /^Message /)).toHaveCount(0);
});

test('Nearby opens the profile at its opt-in', async ({ family, openPhone }) => {
  const viewport = { width: 320, height: 568 };
  const page = await openPhone(family, { profileName: 'Maya', viewport });
  await openCommunity(page, 'Nearby');

  await pressButton(page, 'Turn on in your profile');

  await expect(page.getByRole('switch', { name: 'Show in Nearby' })).toBeInViewport();
});

test('with location denied, a typed postcode finds members', async ({
  family,
  createFamily,
  openPhone,
}) => {
  const name = generateName();
  await joinWithRegion(await createFamily({ parent: name }), {
    postcodeRegion: 'post:GB:SW',
    nearbyOptIn: true,
  });
  await joinAsParent(family);
  const page = await openPhone(family, { profileName: 'Maya', permissions: [] });
  await turnOnNearbyWithLocationDenied(page);

  await fillField(page, /^Start of postcode/, 'sw1a 1aa');
  await pressButton(page, 'Save');

  await expect(getButton(page, `Message ${name}, Parent`)).toBeVisible();
});

test('with location denied, a country without postcode areas finds members', async ({
  family,
  createFamily,
  openPhone,
}) => {
  const name = generateName();
  await joinWithRegion(await createFamily({ parent: name }), {
    postcodeRegion: 'post:PE:ALL',
    nearbyOptIn: true,
  });
  await joinAsParent(family);
  const page = await openPhone(family, { profileName: 'Maya', permissions: [] });
  await turnOnNearbyWithLocationDenied(page);

  await pressButton(page, /^Country/);
  await page.getByRole('searchbox').fill('peru');
  await page.getByRole('radio', { name: 'Peru' }).click();
  await pressButton(page, 'Save');

  await expect(getButton(page, `Message ${name}, Parent`)).toBeVisible();
});

test('the country search lists seven matches at most, the best first', async ({
  family,
  openPhone,
}) => {
  await joinAsParent(family);
  const page = await openPhone(family, { profileName: 'Maya' });
  await turnOnNearby(page);
  await pressButton(page, /^Country/);

  await page.getByRole('searchbox').fill('n');

  const rows = page.getByRole('radiogroup', { name: 'Country' }).getByRole('radio');
  await expect(rows).toHaveCount(7);
  await expect(rows.first()).toContainText('Namibia');
});

test('the rough location finds members in the same cell', async ({
  family,
  createFamily,
  openPhone,
}) => {
  const name = generateName();
  await joinWithRegion(await createFamily({ parent: name }), {
    gridRegion: encodeGridRegion({ latitude: 48.141, longitude: 11.571 }),
    nearbyOptIn: true,
  });
  await joinAsParent(family);
  const page = await openPhone(family, {
    profileName: 'Maya',
    permissions: ['geolocation'],
    geolocation: { latitude: 48.137, longitude: 11.575 },
  });
  await turnOnNearby(page);

  await pressButton(page, 'Use my rough location');
  await expect(getText(page, 'Rough location added')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(getButton(page, `Message ${name}, Parent`)).toBeVisible();
});
