import type { Href } from 'expo-router';

export function getMedicationHref(medicationId: string): Href {
  return `/medication/${medicationId}`;
}

export function getDoseLogHref(profileId: string, medicationId?: string): Href {
  return {
    pathname: '/dose-log/[profileId]',
    params: { profileId, ...(medicationId && { medicationId }) },
  };
}

/** The doses of all profiles that are due at the instant `dueAt`. */
export function getDoseTimeHref(dueAt: number): Href {
  return `/doses/${dueAt}`;
}
