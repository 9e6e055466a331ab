import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { createStyleHook } from '@/hooks/useStyles';

import { Text } from './Text';

interface Props extends ViewProps {
  caption?: string;
  /** No padding and no gap, for rows that bring their own. */
  isFlush?: boolean;
}

export function Card({ caption, isFlush, style, children, ...props }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.card, !isFlush && styles.padded, style]} {...props}>
      <LinearGradient
        colors={[colors.cardGradientStart, colors.cardGradientEnd]}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      {caption && (
        <Text role="heading" variant="caption" style={isFlush && styles.flushCaption}>
          {caption}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({
  caption,
  children,
}: PropsWithChildren<{ caption?: string }>): ReactNode {
  return (
    <Card isFlush caption={caption}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  padded: { padding: SPACING.md, gap: SPACING.md },
  gradient: { borderRadius: RADIUS.lg - 1, pointerEvents: 'none' },
  flushCaption: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  divider: {
    height: 1,
    marginHorizontal: SPACING.md,
    backgroundColor: colors.controlBorder,
    opacity: 0.5,
  },
}));
