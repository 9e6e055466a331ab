import { useSyncExternalStore } from 'react';

import { useAccount, useSessionService } from '@/context/SessionContext';
import type { SessionState } from '@/services/session/sessionService';
import type { SyncStatus } from '@/services/sync/syncService';

import { useObservable } from './useObservable';

export function useSessionState(): SessionState {
  return useObservable(useSessionService().state);
}

export function useIsSessionExpired(): boolean {
  const state = useSessionState();
  return state.status === 'ready' && state.isExpired;
}

export function useSyncStatus(): SyncStatus {
  return useObservable(useAccount().sync.status);
}

/** Reads one primitive from the sync status, without rendering for the other fields' changes. */
export function useSyncSelector<Value>(select: (status: SyncStatus) => Value): Value {
  const { status } = useAccount().sync;
  return useSyncExternalStore(status.subscribe, () => select(status.getValue()));
}

export function useIsOnline(): boolean {
  return useObservable(useAccount().isOnline);
}
