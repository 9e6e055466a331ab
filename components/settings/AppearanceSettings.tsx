import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAppearance } from '@/context/ThemeContext';
import { useAction } from '@/hooks/useAction';
import { useFontScale } from '@/hooks/useFontScale';
import { createStyleHook } from '@/hooks/useStyles';
import { APPEARANCE_MODES } from '@/storage/appearance';

import { SubScreen } from '../navigation/SubScreen';
import { Card } from '../ui/Card';
import { ColorSwatches } from '../ui/ColorSwatches';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const TILE_WIDTH = 78;
const MODE_ICONS = { light: 'sunny', dark: 'moon', system: 'phone-portrait' } as const;

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = useFontScale();
  const { theme, appearance, saveAppearance } = useAppearance();
  const saving = useAction(saveAppearance, { showsErrorToast: true });

  return (
    <SubScreen title={t('appearance.title')}>
      <Card caption={t('appearance.modeLabel')}>
        <Row role="radiogroup" aria-label={t('appearance.modeLabel')} align="stretch" wraps>
          {APPEARANCE_MODES.map((mode) => {
            const isSelected = mode === appearance.mode;
            return (
              <Touchable
                key={mode}
                role="radio"
                aria-checked={isSelected}
                onPress={() => saving.run({ ...appearance, mode })}
                style={[
                  styles.tile,
                  { flexBasis: TILE_WIDTH * fontScale },
                  isSelected && styles.selectedTile,
                ]}
              >
                <Icon
                  name={isSelected ? MODE_ICONS[mode] : `${MODE_ICONS[mode]}-outline`}
                  size={26}
                  color={isSelected ? theme.colors.accent : undefined}
                />
                <Text variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
                  {t(`appearance.modes.${mode}`)}
                </Text>
              </Touchable>
            );
          })}
        </Row>
        <Text variant="small">{t('appearance.modeHint')}</Text>
      </Card>
      <Card caption={t('appearance.accentLabel')}>
        <ColorSwatches
          label={t('appearance.accentLabel')}
          value={appearance.accent}
          onChange={(accent) => saving.run({ ...appearance, accent })}
        />
        <Text variant="small">{t('appearance.accentHint')}</Text>
      </Card>
    </SubScreen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
