import type { Href } from 'expo-router';

export function getSickDayPlanHref(profileId: string): Href {
  return `/sick-day-plan/${profileId}`;
}
