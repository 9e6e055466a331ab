import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING, type ColorName, type IconName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentTint' },
  plain: { foreground: 'accent' },
  neutral: { foreground: 'text' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  plainDanger: { foreground: 'danger' },
} satisfies Record<string, Variant>;

interface Variant {
  foreground: ColorName;
  background?: ColorName;
}

export type ButtonVariant = keyof typeof VARIANTS;

interface Props extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
}

export function Button(props: Props): ReactNode {
  const { label, onPress, variant = 'primary', icon, isLoading, style, ...touchableProps } = props;
  const { colors } = useTheme();
  const { foreground, background }: Variant = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={colors[foreground]} />}
      <Text variant="bodyStrong" color={foreground} isCentered={!icon}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<Props, 'icon' | 'isLoading'> {
  icon: IconName;
  size?: number;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = 'neutral',
    icon,
    size = MIN_TARGET_SIZE,
    style,
    ...rest
  } = props;
  const { colors } = useTheme();
  const { foreground, background }: Variant = VARIANTS[variant];
  const shape = { width: size, height: size, backgroundColor: background && colors[background] };
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.iconButton, shape, style]}
      {...rest}
    >
      <Icon name={icon} size={size / 2} color={colors[foreground]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  iconButton: { alignItems: 'center', borderRadius: RADIUS.pill },
});
