import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';

/** A centred column of readable width, clear of the notch in landscape. */
export function useContentStyle(): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  const sideInset = Math.max(left, right);
  return {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * sideInset,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md + sideInset,
  };
}
