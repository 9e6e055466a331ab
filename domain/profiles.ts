import { z } from 'zod';

import { ACCENT_NAMES, type AccentName } from '@/constants/theme';

import {
  COUNTRIES,
  encodePostcodeRegion,
  getPostcodeFormat,
  parsePostcodePrefix,
  type Country,
} from './community/regions';
import { defineRecordKind, PROFILE_KIND_NAME, type Stored } from './records';
import { allowBlank, buildNumberSchema, buildTextSchema, encodeMessage } from './validation';

export const MAX_PROFILE_COUNT = 5;
export const PROFILE_ROLES = ['patient', 'parent', 'caregiver', 'other'] as const;
const MIN_BIRTH_YEAR = 1920;

const profileSchema = z.object({
  displayName: z.string(),
  role: z.enum(PROFILE_ROLES).catch('other'),
  birthYear: z.number().nullable(),
  avatarColor: z.enum(ACCENT_NAMES).catch('green'),
  nearbyOptIn: z.boolean().optional(),
  postcodeRegion: z.string().nullish(),
  gridRegion: z.string().nullish(),
  timeZone: z.string(),
  publicKey: z.string(),
  secretKey: z.string(),
  createdAt: z.number(),
});

export const profileKind = defineRecordKind({ name: PROFILE_KIND_NAME, schema: profileSchema });

export type ProfileData = z.infer<typeof profileSchema>;
export type Profile = Stored<ProfileData>;
export type ProfileRole = ProfileData['role'];
export type ProfileDetails = Pick<
  ProfileData,
  | 'displayName'
  | 'role'
  | 'birthYear'
  | 'avatarColor'
  | 'nearbyOptIn'
  | 'postcodeRegion'
  | 'gridRegion'
>;

export interface ProfileFormInput extends Omit<ProfileDetails, 'birthYear' | 'postcodeRegion'> {
  birthYear: string;
  country?: Country | null;
  postcode?: string;
}

/** Reduces the typed postcode to its region, and requires a region for the opt-in. */
function resolveRegion(
  {
    country,
    postcode,
    ...details
  }: ProfileDetails & Pick<ProfileFormInput, 'country' | 'postcode'>,
  context: z.RefinementCtx,
): ProfileDetails {
  function rejectField(name: keyof ProfileFormInput, message: string): never {
    context.addIssue({ code: 'custom', path: [name], message });
    return z.NEVER;
  }

  if (!postcode) {
    if (details.nearbyOptIn && !details.gridRegion) {
      return rejectField('postcode', encodeMessage('region.required'));
    }
    // An input without the field leaves the stored region as it is.
    return postcode === undefined ? details : { ...details, postcodeRegion: null };
  }
  if (!country) return rejectField('country', encodeMessage('region.countryRequired'));
  const prefix = parsePostcodePrefix(country, postcode);
  if (!prefix) {
    const { example } = getPostcodeFormat(country);
    return rejectField('postcode', encodeMessage('region.invalidPostcode', { example }));
  }
  return { ...details, postcodeRegion: encodePostcodeRegion({ country, prefix }) };
}

export function buildProfileFormSchema(
  currentYear: number,
): z.ZodType<ProfileDetails, ProfileFormInput> {
  const birthYearSchema = buildNumberSchema({
    isInteger: true,
    min: MIN_BIRTH_YEAR,
    max: currentYear,
    rangeMessage: encodeMessage('profiles.invalidBirthYear', { example: currentYear - 10 }),
  });
  const schema = z.object({
    displayName: buildTextSchema({ min: 2, max: 30 }),
    role: z.enum(PROFILE_ROLES),
    birthYear: allowBlank(birthYearSchema),
    avatarColor: z.enum(ACCENT_NAMES),
    nearbyOptIn: z.boolean().optional(),
    country: z.enum(COUNTRIES).nullish(),
    postcode: z.string().trim().optional(),
    gridRegion: z.string().nullish(),
  });
  // The field is hidden for other roles, so text left in it must not block saving.
  return z
    .custom<ProfileFormInput>()
    .transform((input) => (input.role === 'patient' ? input : { ...input, birthYear: '' }))
    .pipe(schema)
    .transform(resolveRegion);
}

/** Returns whose health data `activeProfile` sees: for a carer, the patients, then their own. */
export function listSubjectProfiles(activeProfile: Profile, profiles: Profile[]): Profile[] {
  const isCarer = activeProfile.role === 'parent' || activeProfile.role === 'caregiver';
  const patients = isCarer ? profiles.filter((profile) => profile.role === 'patient') : [];
  return [...patients, activeProfile];
}

export function pickUnusedAvatarColor(profiles: Profile[]): AccentName {
  const usedColors = new Set(profiles.map((profile) => profile.avatarColor));
  return ACCENT_NAMES.find((name) => !usedColors.has(name)) ?? 'green';
}

/** Compares names, ignoring case, spacing, Unicode form and a keyboard's curly apostrophe. */
export function isSameName(typedName: string, displayName: string): boolean {
  const normalizeName = (name: string): string =>
    name
      .normalize('NFKC')
      .replace(/\u2019/g, "'")
      .trim()
      .replace(/\s+/g, ' ')
      .toLowerCase();
  return normalizeName(typedName) === normalizeName(displayName);
}
