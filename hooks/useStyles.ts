import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import type { Theme } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that gives the styles of `buildStyles`, built once for each theme. */
export function createStyleHook<const Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? (StyleSheet.create(buildStyles(theme)) as Styles);
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
