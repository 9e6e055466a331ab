import type { StyleProp, ViewStyle } from 'react-native';

import { useIsShortWindow } from './useIsShortWindow';

/** Styles a footer's Column and its buttons, which sit side by side in a short window. */
export function useButtonPairStyles(
  flexDirection: 'row' | 'row-reverse',
): Record<'pair' | 'button', StyleProp<ViewStyle>> {
  const isSideBySide = useIsShortWindow();
  return { pair: isSideBySide && { flexDirection }, button: isSideBySide && { flex: 1 } };
}
