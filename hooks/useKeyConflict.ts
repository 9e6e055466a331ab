import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useSyncSelector } from './useSession';

export const KEY_CONFLICT_PATH = '/key-conflict';

/** Whether the last sync failed because the server has another key than this phone. */
export function useHasKeyConflict(): boolean {
  return useSyncSelector((status) => status.errorCode === 'key_version_mismatch');
}

/** Opens the conflict's screen once. The user can leave it, and keep using the phone's data. */
export function useKeyConflictPrompt(): void {
  const hasConflict = useHasKeyConflict();
  const hasPrompted = useRef(false);
  useEffect(() => {
    if (!hasConflict || hasPrompted.current) return;
    hasPrompted.current = true;
    router.navigate(KEY_CONFLICT_PATH);
  }, [hasConflict]);
}
