import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  MAX_BAR_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  type IconName,
} from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { createStyleHook } from '@/hooks/useStyles';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** What a segment shows in place of `label`, which screen readers still say. */
  shortLabel?: string;
  icon?: IconName;
}

interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One of two to four short options, side by side. */
export function SegmentedControl<Value>(props: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label, shortLabel = label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onAccent' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              isCentered
              style={styles.segmentLabel}
            >
              {shortLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  isSelected?: boolean;
}

export function Chip({ label, icon, leading, isSelected, style, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // A selectable chip keeps its width in both states, so a tap never moves its neighbours.
  const isSelectable = isSelected !== undefined;
  const stateIcon = isSelected ? 'checkmark-circle' : 'ellipse-outline';
  const iconName = icon ?? (isSelectable && !leading ? stateIcon : undefined);
  return (
    <Touchable style={[styles.chip, isSelected && styles.selectedChip, style]} {...props}>
      {leading}
      {iconName && (
        <Icon name={iconName} size={18} color={isSelected ? colors.accent : undefined} />
      )}
      <Text color={isSelected ? 'accent' : 'text'}>{label}</Text>
    </Touchable>
  );
}

/** One of any number of options, as chips that wrap. */
export function ChoiceChips<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={props.label} wraps>
      {props.options.map(({ value, label, icon }) => (
        <Chip
          key={String(value)}
          role="radio"
          aria-checked={value === props.value}
          label={label}
          icon={icon}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Widths follow the labels, so that the longest word stays whole.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sm + 1,
  },
  selectedSegment: { backgroundColor: colors.accent },
  segmentLabel: { fontSize: 15 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
