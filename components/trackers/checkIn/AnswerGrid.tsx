import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { createStyleHook } from '@/hooks/useStyles';

import type { Option } from '../../ui/Choices';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const MAX_COLUMN_COUNT = 4;
/** Fits the 11 values of a scale at the minimum target size. */
const MIN_SINGLE_ROW_WIDTH = 620;

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One large target for each value, so that an answer needs neither a drag nor the keyboard. */
export function AnswerGrid<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= MIN_SINGLE_ROW_WIDTH;
  const isSingleRow = useIsShortWindow() && isWide;
  const columnCount = isSingleRow ? options.length : Math.min(options.length, MAX_COLUMN_COUNT);
  const cellStyle = {
    width: `${100 / columnCount}%`,
    padding: isSingleRow ? 2 : SPACING.xs,
  } as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View key={option.label} style={cellStyle}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                options.length === 2 && styles.tall,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="title"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={1.5}
                isCentered
              >
                {option.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', margin: -SPACING.xs },
  option: {
    minHeight: 68,
    borderRadius: RADIUS.lg,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  tall: { minHeight: 120 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
