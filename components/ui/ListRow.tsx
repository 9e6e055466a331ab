import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Inside the row's target. A pressable row defaults to a chevron; `null` shows nothing. */
  trailing?: ReactNode;
  /** A separate control beside the row's target. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function ListRow(props: Props): ReactNode {
  const { title, titleColor, subtitle, leading, trailing, accessory, onPress, ...rest } = props;
  const showsChevron = onPress && trailing === undefined && !accessory;
  const content = (
    <>
      {leading}
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
      </Column>
      {showsChevron ? <Icon name="chevron-forward" size={20} /> : trailing}
    </>
  );
  return (
    <Row gap="none" style={accessory ? styles.withAccessory : undefined}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.row} {...rest}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {accessory}
    </Row>
  );
}

interface SwitchRowProps extends Pick<Props, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch: a native one is below the minimum target size. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const toggle = value ? (
    <View style={[styles.track, styles.trackOn, { backgroundColor: colors.accent }]}>
      <View style={[styles.thumbOn, { backgroundColor: colors.onAccent }]}>
        <Icon name="checkmark" size={16} color={colors.accent} />
      </View>
    </View>
  ) : (
    <View style={[styles.track, styles.trackOff, { borderColor: colors.secondaryText }]}>
      <View style={[styles.thumbOff, { backgroundColor: colors.secondaryText }]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={toggle}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  withAccessory: { paddingRight: SPACING.sm },
  track: { width: 52, height: 32, borderRadius: 16, justifyContent: 'center' },
  trackOn: { alignItems: 'flex-end', padding: 3 },
  trackOff: { borderWidth: 1.5, paddingHorizontal: 6 },
  thumbOff: { width: 16, height: 16, borderRadius: 8 },
  thumbOn: {
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
