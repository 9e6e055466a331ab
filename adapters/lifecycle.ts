import { AppState } from 'react-native';

import type { Unsubscribe } from '@/utils/observable';

export interface Lifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export const expoLifecycle: Lifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
