import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { createStyleHook } from '@/hooks/useStyles';

import { ListCard } from '../ui/Card';
import type { Option } from '../ui/Choices';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** One of many options: a button that shows the choice and opens the list. */
export function SelectField<Value>(props: Props<Value>): ReactNode {
  const { label, isLabelHidden, options, value, onChange } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? String(value);

  function openList(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(option: Option<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  const button = (
    <Touchable aria-label={`${label}: ${text}`} onPress={openList} style={styles.button}>
      <Text>{text}</Text>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
  return (
    <>
      {isLabelHidden ? button : <Field label={label}>{button}</Field>}
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ListCard>
            {options.map((option) => (
              <ListRow
                key={String(option.value)}
                role="radio"
                aria-checked={option.value === value}
                title={option.label}
                trailing={option.value === value && <Icon name="checkmark" color={colors.accent} />}
                onPress={() => selectOption(option)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    minHeight: 52,
    paddingLeft: SPACING.md,
    paddingRight: 12,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
}));
