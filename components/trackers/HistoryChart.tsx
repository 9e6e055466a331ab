import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import { CARD_SHADOW, MAX_BAR_FONT_SCALE, RADIUS, SPACING, type IconName } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import { useTheme } from '@/context/ThemeContext';
import type { DoseChange } from '@/domain/medications/doseChanges';
import { addDays, countDaysBetween } from '@/domain/time';
import { createStyleHook } from '@/hooks/useStyles';
import { useTrackerLabels } from '@/hooks/useTrackerLabels';
import type { TrackerHistory } from '@/hooks/useTrackers';

import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ChartPlot } from './ChartPlot';
import { DoseChangeMarkers } from './DoseChangeMarkers';
import {
  buildPlotLayout,
  buildPlotModel,
  PLOT_HEIGHT,
  type ChartStyle,
  type PlotModel,
} from './plotModel';

const PANEL_BORDER_WIDTH = 1;
/** A tap this close to a dose change selects it: on a long range a day is narrower than a finger. */
const MARKER_SNAP_DISTANCE = 5;

function listEntryDayIndexes({ primary, overlay }: PlotModel): number[] {
  return (overlay ? [primary, overlay] : [primary]).flatMap((series) => [
    ...series.points.map(({ x }) => x),
    ...series.unableDayIndexes,
  ]);
}

interface Props {
  history: TrackerHistory;
  doseChanges: DoseChange[];
  chartStyle: ChartStyle;
  /** What a screen reader says in place of the picture. */
  summary: string;
}

export function HistoryChart({ history, doseChanges, chartStyle, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const formatter = useFormatter();
  const { getTrackerName, describeSeriesDay } = useTrackerLabels();
  const [width, setWidth] = useState(0);
  const [selection, setSelection] = useState<{
    history: TrackerHistory;
    dayIndex: number | null;
  }>();
  const model = useMemo(
    () => buildPlotModel(history, chartStyle, theme, formatter),
    [history, chartStyle, theme, formatter],
  );
  const layout = useMemo(() => buildPlotLayout(model, width), [model, width]);

  const { startDate } = history.range;
  const markerIndexes = [
    ...new Set(doseChanges.map(({ date }) => countDaysBetween(startDate, date))),
  ];
  const selectedIndex = selection?.history === history ? selection.dayIndex : null;
  const shownSeries = [{ ...history.primary, color: model.primary.color }];
  if (history.overlay && model.overlay)
    shownSeries.push({ ...history.overlay, color: model.overlay.color });

  function updateWidth({ nativeEvent: { layout: panel } }: LayoutChangeEvent): void {
    // A covered screen can report no size. Keeping the plot saves drawing it again on return.
    if (panel.width > 0) setWidth(panel.width - 2 * PANEL_BORDER_WIDTH);
  }

  function selectDay(locationX: number): void {
    const getDistance = (dayIndex: number): number => Math.abs(layout.getX(dayIndex) - locationX);
    const nearMarkers = markerIndexes.filter((index) => getDistance(index) <= MARKER_SNAP_DISTANCE);
    const candidates =
      nearMarkers.length > 0 ? nearMarkers : [...listEntryDayIndexes(model), ...markerIndexes];
    const [dayIndex = null] = candidates.sort((a, b) => getDistance(a) - getDistance(b));
    setSelection({ history, dayIndex: dayIndex === selectedIndex ? null : dayIndex });
  }

  function renderTooltip(dayIndex: number): ReactNode {
    const date = addDays(startDate, dayIndex);
    const x = layout.getX(dayIndex);
    const { top, bottom } = layout.padding;
    const side = x > width / 2 ? { right: width - x + SPACING.sm } : { left: x + SPACING.sm };
    const changedNames = doseChanges
      .filter((change) => change.date === date)
      .map(({ medication }) => medication.name);
    return (
      <>
        <View style={[styles.cursor, { left: x - 0.5, top, bottom }]} />
        <Column
          role="tooltip"
          gap="none"
          style={[styles.tooltip, side, { maxWidth: width / 2 - SPACING.sm }]}
        >
          <Text variant="small" color="text" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatter.formatDate(date, model.dayCount > 180 ? 'medium' : 'shortWithWeekday')}
          </Text>
          {shownSeries.map((series) => (
            <Fragment key={series.tracker.id}>
              {history.overlay && (
                <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {getTrackerName(series.tracker)}
                </Text>
              )}
              <Text
                variant="smallStrong"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={{ color: series.color }}
              >
                {describeSeriesDay(series, date) ?? t('trackers.noEntries')}
              </Text>
            </Fragment>
          ))}
          {changedNames.length > 0 && (
            <Text
              variant="smallStrong"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t('history.doseChangeOf', { names: [...new Set(changedNames)].join(', ') })}
            </Text>
          )}
        </Column>
      </>
    );
  }

  function renderLegendItem(icon: IconName, color: string, label: string): ReactNode {
    return (
      <Row gap="xs">
        <Icon name={icon} size={icon === 'close' ? 16 : 10} color={color} />
        <Text variant="small">{label}</Text>
      </Row>
    );
  }

  const unableColor = shownSeries.find(({ unableDates }) => unableDates.length > 0)?.color;
  const hasWeeklyLine = [model.primary, model.overlay].some(
    (series) => series?.isDense && series.style !== 'bar',
  );
  return (
    <Column gap="sm">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={updateWidth}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          selectDay(nativeEvent.locationX - PANEL_BORDER_WIDTH)
        }
        style={styles.panel}
      >
        {width > 0 && (
          <View pointerEvents="none">
            <DoseChangeMarkers dayIndexes={markerIndexes} layout={layout} />
            <View>
              <ChartPlot model={model} layout={layout} />
            </View>
            {selectedIndex !== null && renderTooltip(selectedIndex)}
          </View>
        )}
      </View>
      {history.overlay && (
        <Row gap="md" justify="space-between" align="flex-start">
          {shownSeries.map(({ tracker, color }, index) => (
            <Text
              key={tracker.id}
              variant="smallStrong"
              style={{ color, textAlign: index === 0 ? 'left' : 'right' }}
            >
              {t(index === 0 ? 'history.leftAxis' : 'history.rightAxis', {
                tracker: getTrackerName(tracker),
              })}
            </Text>
          ))}
        </Row>
      )}
      {(hasWeeklyLine || unableColor !== undefined || markerIndexes.length > 0) && (
        <Row gap="md" justify="center" wraps>
          {hasWeeklyLine && <Text variant="small">{t('history.weeklyAverage')}</Text>}
          {unableColor && renderLegendItem('close', unableColor, t('entries.unable'))}
          {markerIndexes.length > 0 &&
            renderLegendItem('triangle', theme.colors.text, t('history.doseChange'))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    height: PLOT_HEIGHT + 2 * PANEL_BORDER_WIDTH,
    borderRadius: RADIUS.md,
    borderWidth: PANEL_BORDER_WIDTH,
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
  cursor: { position: 'absolute', width: 1, backgroundColor: colors.text },
  tooltip: {
    position: 'absolute',
    top: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
}));
