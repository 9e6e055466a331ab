import { router } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useProfiles } from '@/context/ProfilesContext';
import { useAccount } from '@/context/SessionContext';
import { profileKind, type Profile } from '@/domain/profiles';
import { ACTIVE_PROFILE_ID, listProfiles } from '@/services/profiles';
import type { RecordReader } from '@/storage/recordReader';
import { readSetting } from '@/storage/settings';

import { useRecordQuery, type Query } from './useRecordQuery';

export function useStoredProfiles(): Query<{ profiles: Profile[]; activeId: string | null }> {
  const { database } = useAccount();
  const load = useCallback(
    async (records: RecordReader) => ({
      profiles: await listProfiles(records),
      activeId: await readSetting(database, ACTIVE_PROFILE_ID),
    }),
    [database],
  );
  return useRecordQuery(load, [profileKind]);
}

export function useProfile(profileId: string | undefined): Profile | undefined {
  return useProfiles().profiles.find((profile) => profile.id === profileId);
}

/** Returns a function that makes a profile the active one and then opens its Home. */
export function useOpenProfile(): (profileId: string) => void {
  const { activeProfile, selectProfile } = useProfiles();
  const [requestedId, setRequestedId] = useState<string | null>(null);
  const isOpenable = activeProfile?.id === requestedId;

  // Home is guarded by the active profile, so navigation waits until that has rendered.
  useEffect(() => {
    if (isOpenable) router.dismissTo('/');
  }, [isOpenable]);

  return (profileId) => {
    selectProfile(profileId);
    setRequestedId(profileId);
  };
}
