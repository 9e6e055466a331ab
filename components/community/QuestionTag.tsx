import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function QuestionTag(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const style = {
    alignSelf: 'flex-start',
    paddingVertical: SPACING.xs,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  } as const;
  return (
    <Row gap="xs" style={style}>
      <Icon name="help-circle" size={18} color={colors.accent} />
      <Text variant="smallStrong" color="accent">
        {t('wall.question')}
      </Text>
    </Row>
  );
}
