import * as fc from 'fast-check';

import {
  listSharedRegions,
  needsParentalConsent,
  reportFormSchema,
} from '@/domain/community/members';
import { postFormSchema, replyFormSchema, setOwnReaction } from '@/domain/community/posts';
import {
  COUNTRIES,
  encodeGridRegion,
  getPostcodeFormat,
  parsePostcodePrefix,
} from '@/domain/community/regions';
import { buildProfileFormSchema, type Profile, type ProfileFormInput } from '@/domain/profiles';

const PROPERTY_OPTIONS = { seed: 4 };
const KM_PER_DEGREE = 111.2;

const coordinates = fc.record({
  latitude: fc.double({ min: -70, max: 70, noNaN: true }),
  longitude: fc.double({ min: -179, max: 179, noNaN: true }),
});

function parseProfileForm(input: Partial<ProfileFormInput>) {
  return buildProfileFormSchema(2027).safeParse({
    displayName: 'Maya',
    role: 'parent',
    birthYear: '',
    avatarColor: 'blue',
    ...input,
  });
}

test.each([
  ['DE', '10115', '10'],
  ['DE', ' 01 ', '01'],
  ['DE', '1', null],
  ['DE', 'Berlin', null],
  ['PL', '00-950', '00'],
  ['JP', '１００', '10'],
  ['US', '94110-1234', '941'],
  ['GB', 'sw1a 1aa', 'SW'],
  ['GB', 'M1 1AE', 'M'],
  ['GB', 'London', null],
  ['CA', 'm5v 3l9', 'M5'],
  ['IS', 'ALL', 'ALL'],
  ['IS', '101', null],
  ['GB', 'ALL', null],
] as const)('the %s postcode "%s" has the prefix %s', (country, text, expected) => {
  expect(parsePostcodePrefix(country, text)).toBe(expected);
});

test('the example of each country is its own prefix', () => {
  for (const country of COUNTRIES) {
    const { example } = getPostcodeFormat(country);

    expect(parsePostcodePrefix(country, example)).toBe(example);
  }
});

test('a grid region has the format that the server accepts', () => {
  fc.assert(
    fc.property(coordinates, (point) => /^grid:-?\d{1,4}:-?\d{1,4}$/.test(encodeGridRegion(point))),
    PROPERTY_OPTIONS,
  );
});

test('100 km from west to east cross ten or eleven cells at every latitude', () => {
  fc.assert(
    fc.property(coordinates, ({ latitude, longitude }) => {
      const degreesPerKm = 1 / (KM_PER_DEGREE * Math.cos((latitude * Math.PI) / 180));
      const cells = Array.from({ length: 100 }, (_, distanceKm) =>
        encodeGridRegion({ latitude, longitude: longitude + distanceKm * degreesPerKm }),
      );

      expect([10, 11]).toContain(new Set(cells).size);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the profile form keeps only the prefix of a postcode', () => {
  const { data } = parseProfileForm({ nearbyOptIn: true, country: 'DE', postcode: '10115' });

  expect(data?.postcodeRegion).toBe('post:DE:10');
  expect(JSON.stringify(data)).not.toContain('10115');
});

test('the opt-in needs a region', () => {
  const { error } = parseProfileForm({ nearbyOptIn: true, country: 'DE', postcode: ' ' });

  expect(error?.issues).toMatchObject([{ path: ['postcode'] }]);
});

test('a postcode needs a country', () => {
  expect(parseProfileForm({ postcode: '10' }).error?.issues).toMatchObject([{ path: ['country'] }]);
});

test('an emptied postcode clears the region', () => {
  expect(parseProfileForm({ country: 'DE', postcode: '' }).data?.postcodeRegion).toBeNull();
});

test('regions are not shared without the opt-in', () => {
  const profile = { postcodeRegion: 'post:DE:10', gridRegion: 'grid:1:2' } as Profile;

  expect(listSharedRegions(profile)).toEqual([]);
});

test.each([
  ['patient', 2011, true],
  ['patient', 2010, false],
  ['patient', null, true],
  ['parent', null, false],
] as const)('in 2027 a %s born in %s needs parental consent: %s', (role, birthYear, expected) => {
  expect(needsParentalConsent({ role, birthYear } as Profile, 2027)).toBe(expected);
});

test.each([
  ['2,000 emoji', '🙂'.repeat(2000), [], true],
  ['2,001 letters', 'a'.repeat(2001), [], false],
  ['only spaces', '  ', [], false],
  ['only a photo', '', ['photo'], true],
  ['4 photos', '', ['1', '2', '3', '4'], true],
  ['5 photos', '', ['1', '2', '3', '4', '5'], false],
])('a post of %s is valid or not as on the server', (_name, text, photoNames, expected) => {
  expect(postFormSchema.safeParse({ text, photoNames, isQuestion: false }).success).toBe(expected);
});

test.each([
  [0, false],
  [2000, true],
  [2001, false],
])('a reply of %i characters is valid: %s', (length, expected) => {
  expect(replyFormSchema.safeParse({ text: 'a'.repeat(length) }).success).toBe(expected);
});

test.each([
  [500, true],
  [501, false],
])('a report note of %i characters is valid: %s', (length, expected) => {
  const report = { reason: 'other', note: 'a'.repeat(length) };

  expect(reportFormSchema.safeParse(report).success).toBe(expected);
});

test('setting a reaction twice counts it once', () => {
  const once = setOwnReaction([{ kind: 'same', count: 2, isOwn: false }], 'same', true);

  expect(setOwnReaction(once, 'same', true)).toEqual([{ kind: 'same', count: 3, isOwn: true }]);
});
