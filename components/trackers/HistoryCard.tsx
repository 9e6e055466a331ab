import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { summarizeSeries, type SeriesSummary } from '@/domain/trackers/series';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';
import type { TrackerHistory } from '@/hooks/useTrackers';

import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { HistoryChart, type ChartStyle } from './HistoryChart';

interface Props {
  history: TrackerHistory;
  chartStyle: ChartStyle;
  hasLaterPeriod: boolean;
  onMovePeriod(direction: 1 | -1): void;
}

export function HistoryCard({
  history,
  chartStyle,
  hasLaterPeriod,
  onMovePeriod,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { getTrackerName, formatMean } = useTrackerLabels();
  const { tracker, points } = history.primary;
  const { startDate, endDate } = history.range;

  function listStatistics(summary: SeriesSummary): { label: string; value: string }[] {
    const average = { label: t('history.average'), value: formatMean(tracker, summary.mean) };
    const days = { label: t('history.daysLogged'), value: formatNumber(summary.dayCount) };
    const entries = { label: t('history.entries'), value: formatNumber(summary.entryCount) };
    switch (tracker.valueType) {
      case 'text':
        return [entries, days];
      case 'boolean':
        return [{ ...average, label: t('common.yes') }, entries, days];
      case 'count':
        return [{ label: t('history.total'), value: formatNumber(summary.total) }, average, days];
      default:
        return [
          { label: t('history.lowest'), value: formatMean(tracker, summary.min) },
          average,
          { label: t('history.highest'), value: formatMean(tracker, summary.max) },
        ];
    }
  }

  const summary = summarizeSeries(points);
  const statistics = summary ? listStatistics(summary) : [];
  const startStyle = startDate.slice(0, 4) === endDate.slice(0, 4) ? 'short' : 'medium';
  const period = `${formatDate(startDate, startStyle)} – ${formatDate(endDate, 'medium')}`;
  const spokenSummary = [
    t('history.chartOf', { tracker: getTrackerName(tracker), period }),
    ...(summary
      ? statistics.map(({ label, value }) => `${label}: ${value}`)
      : [t('trackers.noEntries')]),
  ].join('. ');

  return (
    <Card style={styles.card}>
      <Row gap="none" style={styles.period}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('history.earlier')}
          disabled={!history.hasEarlierEntries}
          onPress={() => onMovePeriod(-1)}
        />
        <Column gap="none" isFlexible>
          <Text variant="caption" isCentered>
            {t(`history.captions.${tracker.valueType}`)}
            {tracker.unit && <Text variant="small"> ({tracker.unit})</Text>}
          </Text>
          <Text variant="smallStrong" isCentered>
            {period}
          </Text>
        </Column>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('history.later')}
          disabled={!hasLaterPeriod}
          onPress={() => onMovePeriod(1)}
        />
      </Row>
      <HistoryChart history={history} chartStyle={chartStyle} summary={spokenSummary} />
      {summary && (
        <Row align="flex-start">
          {statistics.map(({ label, value }) => (
            <Column key={label} accessible gap="none" isFlexible>
              <Text variant="small" isCentered>
                {label}
              </Text>
              <Text variant="title" isCentered maxFontSizeMultiplier={1.4}>
                {value}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 12, paddingTop: SPACING.sm },
  period: { marginHorizontal: -SPACING.sm },
});
