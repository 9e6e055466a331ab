import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FONTS, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { HOUR_MS } from '@/domain/time';
import { createStyleHook } from '@/hooks/useStyles';
import type { CardContent, SteroidDose, Warning } from '@/services/emergency/cardContent';

import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const MAX_RELATIVE_HOUR_COUNT = 72;

function LastDose({ dose, now }: { dose: SteroidDose; now: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, taken, details } = dose;
  const hourCount = taken ? Math.floor((now - taken.instant) / HOUR_MS) : -1;
  const isRecent = hourCount >= 0 && hourCount <= MAX_RELATIVE_HOUR_COUNT;
  return (
    <Column gap="none">
      <Text variant="heading">{title}</Text>
      {taken && (
        <Text variant="bodyStrong">
          {taken.time}
          {isRecent && ` (${t('steroidStatus.hoursAgo', { count: hourCount })})`}
        </Text>
      )}
      {details.map((detail) => (
        <Text key={detail}>{detail}</Text>
      ))}
      {taken?.isVomited && (
        <Row gap="xs">
          <Icon name="alert-circle" color={colors.danger} />
          <Text variant="heading" color="danger">
            {taken.vomiting}
          </Text>
        </Row>
      )}
      {taken?.isVomited === false && <Text>{taken.vomiting}</Text>}
    </Column>
  );
}

interface Props {
  content: CardContent;
  now: number;
}

export function SteroidRecord({ content, now }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { steroidDoses, steroidNote } = content;
  if (steroidDoses.length === 0 && !steroidNote) return null;
  return (
    <Column gap="xs" style={styles.record}>
      {steroidDoses.length > 0 && (
        <Text variant="caption" color="text">
          {t('steroidStatus.lastDose')}
        </Text>
      )}
      {steroidDoses.map((dose) => (
        <LastDose key={dose.medicationId} dose={dose} now={now} />
      ))}
      <Text variant="small" color="text">
        {steroidNote}
      </Text>
    </Column>
  );
}

interface WarningsProps {
  warnings: Warning[];
  /** Shown inside the steroid warning. */
  steroidRecord?: ReactNode;
}

export function CardWarnings({ warnings, steroidRecord }: WarningsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="list" aria-label={t('emergencyCard.forStaff')} style={styles.panel}>
      {warnings.map(({ topic, title, text }, index) => (
        <View key={topic} role="listitem" style={[styles.warning, index > 0 && styles.divided]}>
          <Text role="heading" variant="title" color="danger" style={styles.title}>
            {title}
          </Text>
          <Text style={styles.text}>{text}</Text>
          {topic === 'steroids' && steroidRecord}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colors.danger,
    backgroundColor: colors.card,
  },
  warning: { paddingHorizontal: SPACING.md - 2, paddingVertical: 10 },
  record: {
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    padding: 10,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.dangerTint,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.controlBorder },
  title: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.4 },
  text: { lineHeight: 21 },
}));
