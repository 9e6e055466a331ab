import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { createStyleHook } from '@/hooks/useStyles';

import type { Option } from './Choices';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Narrows the list below it. Each chip is drawn smaller than its target, to leave the list room. */
export function FilterChips<Value>(props: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'background' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.sm },
  chip: {
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
  label: { fontSize: 15, lineHeight: 20 },
}));
