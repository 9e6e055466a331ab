import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useScrollOverflow } from '@/hooks/useScrollOverflow';
import { createStyleHook } from '@/hooks/useStyles';
import { useToastClearance } from '@/hooks/useToastClearance';

import { Column } from '../ui/Layout';

export interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `list` leaves scrolling and padding to the child, which applies useContentStyle. */
  layout?: 'scroll' | 'centered' | 'list';
}

function Footer({ hasDivider, children }: PropsWithChildren<{ hasDivider: boolean }>): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, hasDivider && styles.divided]}
    >
      <Column
        gap="sm"
        style={[contentStyle, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
      >
        {children}
      </Column>
    </View>
  );
}

export function Screen(props: PropsWithChildren<ScreenProps>): ReactNode {
  const { header, footer, layout = 'scroll', children } = props;
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const bottomPadding = { paddingBottom: footer ? SPACING.md : insets.bottom + SPACING.lg };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={{ paddingTop: insets.top }}>{header}</View>
      {layout === 'list' ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <ScrollView
          // A hardware keyboard must be able to scroll a screen that holds only text.
          focusable
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            contentStyle,
            styles.content,
            bottomPadding,
            layout === 'centered' && styles.centered,
          ]}
          {...scrollViewProps}
        >
          {children}
        </ScrollView>
      )}
      {footer && <Footer hasDivider={isOverflowing || layout === 'list'}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  list: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm },
  centered: { justifyContent: 'center' },
  footer: { paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: 'transparent' },
  divided: { borderColor: colors.border },
}));
