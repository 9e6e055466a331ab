import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** The base of every control: it holds the minimum target size and shows a press. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
