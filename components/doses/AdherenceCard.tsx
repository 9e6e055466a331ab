import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { ADHERENCE_DAY_COUNT, calculateAdherence } from '@/domain/medications/adherence';
import { useFontScale } from '@/hooks/useFontScale';

import { Card, Divider } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Ring } from '../ui/Ring';
import { Text } from '../ui/Text';
import { AdherenceCalendar, DayIcon } from './AdherenceCalendar';

const LEGEND = [
  { name: 'taken', state: 'complete' },
  { name: 'skipped', state: 'skipped' },
  { name: 'missed', state: 'missed' },
] as const;
const MIN_LEGEND_WIDTH = 170;

export function AdherenceCard(props: ComponentProps<typeof AdherenceCalendar>): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const fontScale = useFontScale();
  const adherence = calculateAdherence(props.log.doses, props.now);
  const share = (adherence.percent ?? 0) / 100;
  const percent = adherence.percent === null ? null : formatPercent(share);
  return (
    <Card isFlush caption={t('doseLog.period', { count: ADHERENCE_DAY_COUNT })}>
      <Row wraps justify="center" style={styles.summary}>
        <Ring
          size="small"
          progress={share}
          value={percent ?? '–'}
          label={percent ? t('doseLog.adherence', { percent }) : t('doseLog.noAdherence')}
        />
        <Row
          wraps
          justify="space-around"
          style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}
        >
          {LEGEND.map(({ name, state }) => (
            <Column key={name} accessible gap="none" align="center">
              <Row gap="xs">
                <DayIcon state={state} />
                <Text variant="heading">{adherence[name]}</Text>
              </Row>
              <Text variant="small">{t(`doseLog.counts.${name}`)}</Text>
            </Column>
          ))}
        </Row>
      </Row>
      {adherence.vomited > 0 && (
        <Text variant="small" style={styles.note}>
          {t('doseLog.vomited', { count: adherence.vomited })}
        </Text>
      )}
      <Divider />
      <AdherenceCalendar {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, paddingBottom: 12 },
  legend: { flexGrow: 1, flexShrink: 1 },
  note: { paddingHorizontal: SPACING.md, paddingBottom: 12 },
});
