import { Linking } from 'react-native';

export interface Dialer {
  /** Opens the phone app with `dialString`. Rejects on a device that cannot call. */
  dialNumber(dialString: string): Promise<void>;
}

export const expoDialer: Dialer = {
  dialNumber: (dialString) => Linking.openURL(`tel:${dialString}`),
};
