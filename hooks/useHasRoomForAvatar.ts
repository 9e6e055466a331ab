import { useScaledWindowWidth } from './useFontScale';

const MIN_WIDTH_WITH_AVATAR = 290;

/** Returns false where an avatar beside a long surname would break it in the middle. */
export function useHasRoomForAvatar(): boolean {
  return useScaledWindowWidth() >= MIN_WIDTH_WITH_AVATAR;
}
