import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_SHADOW, MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useToast, useToastState } from '@/context/ToastContext';
import { useContentStyle } from '@/hooks/useContentStyle';
import { createStyleHook } from '@/hooks/useStyles';

import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const TOAST_DURATION_MS = 3000;

export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const { toast, clearances } = useToastState();
  const { dismissToast } = useToast();
  const isPersistent = Boolean(toast?.action ?? toast?.isError);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (isPersistent) return;
    const timer = setTimeout(() => dismissToast(toast), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isPersistent, dismissToast]);

  if (!toast) return null;
  const { message, action, isError } = toast;
  const clearance = Math.max(insets.bottom, ...clearances.map(({ height }) => height));
  return (
    <View
      pointerEvents={isPersistent ? 'box-none' : 'none'}
      style={[contentStyle, styles.host, { bottom: clearance + SPACING.sm }]}
    >
      <Row role="status" style={[styles.toast, isPersistent && styles.persistent]}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? colors.danger : colors.accent}
        />
        <Text
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Button
            variant="plain"
            label={action.label}
            onPress={() => {
              dismissToast(toast);
              action.onPress();
            }}
          />
        )}
        {isPersistent && (
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            onPress={() => dismissToast(toast)}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  host: { position: 'absolute', alignItems: 'center' },
  toast: {
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  persistent: { width: '100%', paddingRight: SPACING.xs },
  message: { flexGrow: 1, paddingVertical: SPACING.sm },
}));
