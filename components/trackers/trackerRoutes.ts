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
