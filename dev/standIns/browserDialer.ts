import type { Dialer } from '@/adapters/dialer';

/** Names the number in a browser dialog. */
export const browserDialer: Dialer = {
  dialNumber: async (dialString) => window.alert(`A phone would call ${dialString}`),
};
