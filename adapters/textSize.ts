import { Dimensions } from 'react-native';

import type { Unsubscribe } from '@/utils/observable';

/** The system's text size setting. */
export interface TextSize {
  getFontScale(): number;
  subscribe(listener: () => void): Unsubscribe;
}

export const expoTextSize: TextSize = {
  getFontScale: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
