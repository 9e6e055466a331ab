import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useScrollOverflow } from '@/hooks/useScrollOverflow';
import { createStyleHook } from '@/hooks/useStyles';

import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Stays visible below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose(): void;
}

/**
 * Open while it is rendered. iOS presents one modal at a time, so render a second sheet as a child
 * of the first, never beside it.
 */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactNode {
  const { title, subtitle, footer, onClose, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const maxHeight = useIsShortWindow() ? '97%' : '85%';
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Column
          gap="none"
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { maxHeight, paddingBottom: insets.bottom }]}
        >
          <Row style={styles.header}>
            <Column gap="none" isFlexible>
              <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {title}
              </Text>
              {subtitle && (
                <Text variant="small" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {subtitle}
                </Text>
              )}
            </Column>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            // A hardware keyboard must be able to scroll a sheet that holds only text.
            focusable
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={[styles.footer, isOverflowing && styles.divided]}>
              {footer}
            </Column>
          )}
        </Column>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.background,
  },
  header: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingTop: 12,
    paddingBottom: SPACING.sm,
  },
  content: { gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.sm },
  footer: {
    padding: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  divided: { borderColor: colors.border },
}));
