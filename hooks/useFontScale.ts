import { useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';

/** Returns the factor by which body text is enlarged, for layouts that must reflow with it. */
export function useFontScale(): number {
  const { textSize } = useAdapters();
  return Math.min(useSyncExternalStore(textSize.subscribe, textSize.getFontScale), MAX_FONT_SCALE);
}

/** Returns the window's width divided by the font scale: how much room there is for text. */
export function useScaledWindowWidth(): number {
  return useWindowDimensions().width / useFontScale();
}
