import type { Href } from 'expo-router';

export function getSickDayPlanHref(profileId: string): Href {
  return `/sick-day-plan/${profileId}`;
}

export function getCardHref(profileId: string): Href {
  return `/emergency-card/${profileId}`;
}

export function getCardEditorHref(profileId: string): Href {
  return `/emergency-card/${profileId}/edit`;
}
