import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

/** Large type grows less than body text, as the platforms' own does, so that its words fit a line. */
const MAX_SCALE_BY_VARIANT: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  display: 1.5,
  title: 1.7,
  heading: 1.85,
};

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color, isCentered, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const defaultColor = variant === 'caption' || variant === 'small' ? 'secondaryText' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color ?? defaultColor], flexShrink: 1, minWidth: 0 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
