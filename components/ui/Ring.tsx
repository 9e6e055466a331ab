import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

import { Text } from './Text';

const SIZE = 124;
const STROKE_WIDTH = 16;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** The large text inside. */
  value: string;
  caption?: string;
  /** What a screen reader says in place of `value` and `caption`. */
  label: string;
}

export function Ring({ progress, value, caption, label }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <View style={[StyleSheet.absoluteFill, styles.arc]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.controlBorder} strokeOpacity={0.5} />
          {progress > 0 && (
            <Circle
              {...CIRCLE}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE * Math.min(progress, 1), CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="display" allowFontScaling={false} style={styles.value}>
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
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { transform: [{ rotate: '-90deg' }] },
  value: { fontSize: 26, lineHeight: 30 },
});
