import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ACCENT_NAMES, RADIUS, type AccentName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** A narrow screen wraps between the two groups, which leaves no swatch alone on a line. */
const SWATCH_GROUPS = [ACCENT_NAMES.slice(0, 3), ACCENT_NAMES.slice(3)];
const SWATCH_SPACING = { gap: 6 };

interface Props {
  label: string;
  value: AccentName;
  onChange(value: AccentName): void;
}

export function ColorSwatches({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { accents, colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={label} wraps style={SWATCH_SPACING}>
      {SWATCH_GROUPS.map((names) => (
        <Row key={names[0]} style={SWATCH_SPACING}>
          {names.map((name) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`common.colors.${name}`)}
              aria-checked={name === value}
              onPress={() => onChange(name)}
              style={{
                alignItems: 'center',
                borderRadius: RADIUS.pill,
                backgroundColor: accents[name].color,
              }}
            >
              {name === value && <Icon name="checkmark" size={26} color={colors.onAccent} />}
            </Touchable>
          ))}
        </Row>
      ))}
    </Row>
  );
}
