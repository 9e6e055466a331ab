import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

import { Text } from './Text';

const SIZES = {
  large: { diameter: 124, strokeWidth: 16, font: { fontSize: 26, lineHeight: 30 } },
  small: { diameter: 72, strokeWidth: 9, font: { fontSize: 17, lineHeight: 22 } },
};

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** The large text inside. */
  value: string;
  /** Only a large ring has room for it. */
  caption?: string;
  size?: keyof typeof SIZES;
  /** What a screen reader says in place of `value` and `caption`. */
  label: string;
}

export function Ring({ progress, value, caption, size = 'large', label }: Props): ReactNode {
  const { colors } = useTheme();
  const { diameter, strokeWidth, font } = SIZES[size];
  const bounds = { width: diameter, height: diameter };
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View accessible role="img" aria-label={label} style={[styles.ring, bounds]}>
      <View style={[StyleSheet.absoluteFill, styles.arc]}>
        <Svg {...bounds}>
          <Circle {...circle} stroke={colors.controlBorder} strokeOpacity={0.5} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant="display" allowFontScaling={false} style={font}>
        {value}
      </Text>
      {caption && (
        <Text variant="small" allowFontScaling={false}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { transform: [{ rotate: '-90deg' }] },
});
