import type { Href } from 'expo-router';

export function getHistoryHref(trackerId: string): Href {
  return `/tracker/${trackerId}`;
}

export function getEntryHref(trackerId: string, entryId?: string): Href {
  return {
    pathname: '/tracker/[trackerId]/log',
    params: { trackerId, ...(entryId && { entryId }) },
  };
}

export function getCheckInHref(profileId: string): Href {
  return `/check-in/${profileId}`;
}

export function getRecapHref(profileId: string): Href {
  return `/recap/${profileId}`;
}
