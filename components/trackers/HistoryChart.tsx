import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACING, type Theme } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { useTheme } from '@/context/ThemeContext';
import { addDays, countDaysBetween } from '@/domain/time';
import { AXIS_INTERVAL_COUNT, calculateValueAxis, listDateTicks } from '@/domain/trackers/axes';
import { getTrackerAppearance } from '@/domain/trackers/catalogue';
import { createStyleHook } from '@/hooks/useStyles';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';
import type { TrackerHistory, TrackerSeries } from '@/hooks/useTrackers';
import type { Formatter } from '@/utils/format';

import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import {
  ChartPlot,
  getPlotPadding,
  PLOT_HEIGHT,
  type PlotModel,
  type PlotSeries,
} from './ChartPlot';

export type ChartStyle = 'line' | 'bar';

function buildPlotModel(
  history: TrackerHistory,
  chartStyle: ChartStyle,
  { accents }: Theme,
  formatter: Formatter,
): PlotModel {
  const { startDate, endDate } = history.range;
  const dayCount = countDaysBetween(startDate, endDate) + 1;

  function buildSeries(
    { tracker, points }: TrackerSeries,
    style: PlotSeries['style'],
    color: string,
  ): PlotSeries {
    const { valueType } = tracker;
    const axis = calculateValueAxis(
      valueType,
      points.map((point) => point.mean),
      style === 'bar',
    );
    const values = new Array<number | null>(dayCount).fill(null);
    for (const point of points) values[countDaysBetween(startDate, point.date)] = point.mean;
    const axisLabels = Array.from({ length: AXIS_INTERVAL_COUNT + 1 }, (_, index) => {
      const tick = axis.min + ((axis.max - axis.min) * index) / AXIS_INTERVAL_COUNT;
      if (valueType === 'text') return '';
      return valueType === 'boolean'
        ? formatter.formatPercent(tick)
        : formatter.formatNumber(tick, 2);
    });
    return { style, color, axis, axisLabels, values };
  }

  const primaryColor = getTrackerAppearance(history.primary.tracker).color;
  const overlayColor = primaryColor === 'blue' || primaryColor === 'teal' ? 'orange' : 'blue';
  const dateStyle = dayCount > 180 ? 'month' : 'short';
  const ticks = listDateTicks(dayCount);
  return {
    dayCount,
    dateLabels: new Map(
      ticks.map((index) => [index, formatter.formatDate(addDays(startDate, index), dateStyle)]),
    ),
    primary: buildSeries(history.primary, chartStyle, accents[primaryColor].color),
    overlay:
      history.overlay && buildSeries(history.overlay, 'dashedLine', accents[overlayColor].color),
  };
}

function findNearestDay({ primary, overlay }: PlotModel, dayPosition: number): number | null {
  const distances = primary.values.map((value, index) =>
    (value ?? overlay?.values[index] ?? null) === null ? Infinity : Math.abs(index - dayPosition),
  );
  const minDistance = Math.min(...distances);
  return minDistance === Infinity ? null : distances.indexOf(minDistance);
}

interface Props {
  history: TrackerHistory;
  chartStyle: ChartStyle;
  /** What a screen reader says in place of the picture. */
  summary: string;
}

export function HistoryChart({ history, chartStyle, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const formatter = useFormatter();
  const { getTrackerName, describeDay } = useTrackerLabels();
  const [width, setWidth] = useState(0);
  const [selection, setSelection] = useState<{ model: PlotModel; dayIndex: number | null }>();
  const model = useMemo(
    () => buildPlotModel(history, chartStyle, theme, formatter),
    [history, chartStyle, theme, formatter],
  );

  const padding = getPlotPadding(model);
  const dayWidth = (width - padding.left - padding.right) / model.dayCount;
  const selectedIndex = selection?.model === model ? selection.dayIndex : null;
  const shownSeries = [{ ...history.primary, color: model.primary.color }];
  if (history.overlay && model.overlay)
    shownSeries.push({ ...history.overlay, color: model.overlay.color });

  function selectDay(locationX: number): void {
    const dayIndex = findNearestDay(model, (locationX - padding.left) / dayWidth - 0.5);
    setSelection({ model, dayIndex: dayIndex === selectedIndex ? null : dayIndex });
  }

  function renderTooltip(dayIndex: number): ReactNode {
    const date = addDays(history.range.startDate, dayIndex);
    const x = padding.left + (dayIndex + 0.5) * dayWidth;
    const side = x > width / 2 ? { right: width - x + SPACING.sm } : { left: x + SPACING.sm };
    return (
      <>
        <View style={[styles.cursor, { left: x, top: padding.top, bottom: padding.bottom }]} />
        <Column role="tooltip" gap="none" style={[styles.tooltip, side, { maxWidth: width / 2 }]}>
          <Text variant="small">{formatter.formatDate(date, 'shortWithWeekday')}</Text>
          {shownSeries.map(({ tracker, points, color }) => {
            const point = points.find((candidate) => candidate.date === date);
            return (
              <Text key={tracker.id} variant="smallStrong" style={{ color }}>
                {point ? describeDay(tracker, point) : t('trackers.noEntries')}
              </Text>
            );
          })}
        </Column>
      </>
    );
  }

  return (
    <Column gap="sm">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => selectDay(nativeEvent.locationX)}
        style={styles.panel}
      >
        <View pointerEvents="none">
          {width > 0 && <ChartPlot model={model} width={width} />}
          {selectedIndex !== null && renderTooltip(selectedIndex)}
        </View>
      </View>
      {history.overlay && (
        <Row gap="md" justify="space-between">
          {shownSeries.map(({ tracker, color }, index) => (
            <Text key={tracker.id} variant="smallStrong" style={{ color }}>
              {t(index === 0 ? 'history.leftAxis' : 'history.rightAxis', {
                tracker: getTrackerName(tracker),
              })}
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: { height: PLOT_HEIGHT, borderRadius: RADIUS.md, backgroundColor: colors.background },
  cursor: { position: 'absolute', width: 1, backgroundColor: colors.secondaryText },
  tooltip: {
    position: 'absolute',
    top: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
}));
