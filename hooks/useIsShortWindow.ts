import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 480;

/** Whether height is scarce, as on a phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
