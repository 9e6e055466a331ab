import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useContentStyle } from '@/hooks/useContentStyle';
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

function Footer({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <Column
      gap="sm"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[contentStyle, styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
    >
      {children}
    </Column>
  );
}

export function Screen(props: PropsWithChildren<ScreenProps>): ReactNode {
  const { header, footer, layout = 'scroll', children } = props;
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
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
        >
          {children}
        </ScrollView>
      )}
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  list: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm },
  centered: { justifyContent: 'center' },
  footer: { paddingTop: SPACING.sm },
}));
