import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { ADHERENCE_DAY_COUNT, calculateAdherence } from '@/domain/medications/adherence';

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

export function AdherenceCard(props: ComponentProps<typeof AdherenceCalendar>): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const adherence = calculateAdherence(props.log.doses, props.now);
  const share = (adherence.percent ?? 0) / 100;
  const percent = adherence.percent === null ? null : formatPercent(share);
  return (
    <Card isFlush caption={t('doseLog.period', { count: ADHERENCE_DAY_COUNT })}>
      <Row gap="md" wraps style={styles.summary}>
        <Ring
          progress={share}
          value={percent ?? '–'}
          caption={percent ? t('doses.ringCaption') : undefined}
          label={percent ? t('doseLog.adherence', { percent }) : t('doseLog.noAdherence')}
        />
        <Column gap="sm" style={styles.legend}>
          {LEGEND.map(({ name, state }) => (
            <Row key={name} accessible>
              <DayIcon state={state} />
              <Text style={styles.label}>{t(`doseLog.counts.${name}`)}</Text>
              <Text variant="bodyStrong">{adherence[name]}</Text>
            </Row>
          ))}
          {adherence.vomited > 0 && (
            <Text variant="small">{t('doseLog.vomited', { count: adherence.vomited })}</Text>
          )}
        </Column>
      </Row>
      <Divider />
      <AdherenceCalendar {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.md, paddingTop: 12 },
  legend: { flexGrow: 1, flexBasis: 110 },
  label: { flexGrow: 1 },
});
