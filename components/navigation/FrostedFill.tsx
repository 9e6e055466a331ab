import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

/** Fills its parent with `color`: over a blur on iOS, and almost opaque elsewhere. */
export function FrostedFill({ color }: { color: string }): ReactNode {
  const { scheme } = useTheme();
  const hasBlur = Platform.OS === 'ios';
  return (
    <>
      {hasBlur && <BlurView intensity={80} tint={scheme} style={StyleSheet.absoluteFill} />}
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: color, opacity: hasBlur ? 0.7 : 0.97 }]}
      />
    </>
  );
}
