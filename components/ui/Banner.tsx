import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, type IconName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { LineIcon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { color: 'accent', tint: 'accentTint', icon: 'information-circle' },
  warning: { color: 'warning', tint: 'warningTint', icon: 'warning' },
  danger: { color: 'danger', tint: 'dangerTint', icon: 'alert-circle' },
} as const;

interface Props {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone = 'info', icon, title, message, action }: Props): ReactNode {
  const { colors } = useTheme();
  const { color, tint, icon: defaultIcon } = TONES[tone];
  return (
    <Row align="flex-start" style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <LineIcon
        lineHeight={styles.message.lineHeight}
        name={icon ?? defaultIcon}
        color={colors[color]}
      />
      <Column gap="none" isFlexible>
        {title && (
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
        )}
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="bodyStrong" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 12, padding: SPACING.md, borderRadius: RADIUS.lg },
  message: { fontSize: 15, lineHeight: 22 },
  action: { marginBottom: -12, paddingVertical: 12 },
  actionLabel: { textDecorationLine: 'underline' },
});
