import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import type { DoseChange } from '@/domain/medications/doseChanges';
import { isDailyTracker } from '@/domain/trackers/catalogue';
import { formatDateRange } from '@/domain/trackers/labels';
import { summarizeSeries, type SeriesSummary } from '@/domain/trackers/series';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';
import type { TrackerHistory } from '@/hooks/useTrackers';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { HistoryChart } from './HistoryChart';
import { PeriodPager } from './PeriodPager';
import type { ChartStyle } from './plotModel';

interface Statistic {
  label: string;
  value: string;
}

interface Props {
  history: TrackerHistory;
  doseChanges: DoseChange[];
  chartStyle: ChartStyle;
  hasEarlierPeriod: boolean;
  hasLaterPeriod: boolean;
  onMovePeriod(direction: 1 | -1): void;
}

export function HistoryCard({
  history,
  doseChanges,
  chartStyle,
  hasEarlierPeriod,
  hasLaterPeriod,
  onMovePeriod,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatNumber } = formatter;
  const { getTrackerName, formatMean } = useTrackerLabels();
  const { tracker, points, unableDates } = history.primary;

  /** For values that are measured now and then, where an average over years says little. */
  function listEndpoints(): Statistic[] {
    const results = [...points, ...unableDates.map((date) => ({ date, mean: null }))];
    const means = results.sort((a, b) => a.date.localeCompare(b.date)).map(({ mean }) => mean);
    const formatResult = (mean: number | null): string =>
      mean === null ? t('entries.unable') : formatMean(tracker, mean);
    const [first = null] = means;
    const last = means.at(-1) ?? null;
    const latest = { label: t('history.latest'), value: formatResult(last) };
    if (means.length <= 1) return means.length === 1 ? [latest] : [];

    const earliest = { label: t('history.first'), value: formatResult(first) };
    if (first === null || last === null) return [earliest, latest];
    const sign = last === first ? '' : last > first ? '+' : '−';
    const change = sign + formatMean(tracker, Math.abs(last - first));
    return [earliest, { label: t('history.change'), value: change }, latest];
  }

  function listStatistics(summary: SeriesSummary | null): Statistic[] {
    const isOccasional = tracker.valueType === 'number' && !isDailyTracker(tracker);
    if (!summary || isOccasional) return listEndpoints();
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

  const statistics = listStatistics(summarizeSeries(points));
  const period = formatDateRange(formatter, history.range);
  const spokenSummary = [
    t('history.chartOf', { tracker: getTrackerName(tracker), period }),
    ...statistics.map(({ label, value }) => `${label}: ${value}`),
    statistics.length === 0 && t('trackers.noEntries'),
    unableDates.length > 0 && t('history.unableDays', { count: unableDates.length }),
    doseChanges.length > 0 && t('history.doseChangeCount', { count: doseChanges.length }),
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <Card style={styles.card}>
      <PeriodPager hasEarlier={hasEarlierPeriod} hasLater={hasLaterPeriod} onMove={onMovePeriod}>
        <Text variant="caption" isCentered>
          {t(`history.captions.${tracker.valueType}`)}
          {tracker.unit && (
            <Text variant="small" style={styles.unit}>
              {' '}
              ({tracker.unit})
            </Text>
          )}
        </Text>
        <Text variant="smallStrong" isCentered>
          {period}
        </Text>
      </PeriodPager>
      <HistoryChart
        history={history}
        doseChanges={doseChanges}
        chartStyle={chartStyle}
        summary={spokenSummary}
      />
      {statistics.length > 0 && (
        <Row align="flex-end">
          {statistics.map(({ label, value }) => (
            <Column key={label} accessible gap="none" isFlexible>
              <Text variant="small" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {label}
              </Text>
              <Text variant="title" isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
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
  unit: { textTransform: 'none' },
  card: { gap: 12, padding: 12, paddingTop: SPACING.sm },
});
