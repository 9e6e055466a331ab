import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from '@/utils/observable';

export interface Network {
  /** Calls `listener` with the current state and on each change. Connected is not reachable. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export function createExpoNetwork(): Network {
  // The default reachability probe polls a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
