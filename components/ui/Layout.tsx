import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  isFlexible,
  style,
  ...props
}: Props): ReactNode {
  const layout = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({ wraps, style, ...props }: Props & { wraps?: boolean }): ReactNode {
  const layout = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' } as const;
  return <Column gap="sm" align="center" style={[layout, style]} {...props} />;
}
