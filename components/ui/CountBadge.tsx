import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { FONTS, RADIUS } from '@/constants/theme';
import { createStyleHook } from '@/hooks/useStyles';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** Decorative: put the count in the label of the control that holds it. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: ViewProps['style'];
}): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text color="onAccent" allowFontScaling={false} numberOfLines={1} style={styles.count}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  count: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 18 },
}));
