import { z } from 'zod';

import type { Profile } from '../profiles';
import { buildTextSchema } from '../validation';

const MIN_UNACCOMPANIED_AGE = 16;

export const REPORT_REASONS = ['harassment', 'harmful_advice', 'privacy', 'spam', 'other'] as const;

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  note: buildTextSchema({ max: 500 }),
});

export type Report = z.infer<typeof reportFormSchema>;

/** Returns the regions that the server may hold: none unless the profile is opted in. */
export function listSharedRegions(profile: Profile): string[] {
  if (!profile.nearbyOptIn) return [];
  return [profile.postcodeRegion, profile.gridRegion].filter((code) => typeof code === 'string');
}

/** True for a patient who may be under 16. A birth year leaves the year of the birthday open. */
export function needsParentalConsent(profile: Profile, currentYear: number): boolean {
  if (profile.role !== 'patient') return false;
  return profile.birthYear === null || currentYear - profile.birthYear <= MIN_UNACCOMPANIED_AGE;
}
