import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { encodeGridRegion } from '@/domain/community/regions';

export type RegionResult =
  { status: 'found'; gridRegion: string } | { status: 'denied' | 'unavailable' };

export interface Location {
  /** Asks for permission and returns the phone's grid cell. Coordinates never leave this call. */
  findGridRegion(): Promise<RegionResult>;
}

const POSITION_TIMEOUT_MS = 20_000;

/** Indoors, the system may wait for a position indefinitely. */
function readRegionOrTimeOut(): Promise<RegionResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.Low })
      .then(({ coords }) => resolve({ status: 'found', gridRegion: encodeGridRegion(coords) }))
      .catch(() => resolve({ status: 'unavailable' }))
      .finally(() => clearTimeout(timer));
  });
}

export const expoLocation: Location = {
  async findGridRegion() {
    const { granted } = await requestForegroundPermissionsAsync();
    return granted ? readRegionOrTimeOut() : { status: 'denied' };
  },
};
