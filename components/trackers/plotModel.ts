import type { Theme } from '@/constants/theme';
import { addDays, countDaysBetween } from '@/domain/time';
import {
  AXIS_INTERVAL_COUNT,
  calculateValueAxis,
  listDateTicks,
  type ValueAxis,
} from '@/domain/trackers/axes';
import { getTrackerAppearance } from '@/domain/trackers/catalogue';
import type { PlotPoint } from '@/domain/trackers/plotShapes';
import type { TrackerSeries } from '@/domain/trackers/series';
import type { TrackerHistory } from '@/hooks/useTrackers';
import type { Formatter } from '@/utils/format';

export const PLOT_HEIGHT = 200;
const MAX_SPARSE_POINT_COUNT = 100;

export type ChartStyle = 'line' | 'bar';

export interface PlotSeries {
  style: ChartStyle | 'dashedLine';
  color: string;
  axis: ValueAxis;
  /** From the bottom of the axis to its top, one more than AXIS_INTERVAL_COUNT. */
  axisLabels: string[];
  /** `x` is the day index and `y` the daily mean. */
  points: PlotPoint[];
  /** Too many points to read singly: they are drawn thin, and a line gains a weekly average. */
  isDense: boolean;
  unableDayIndexes: number[];
}

export interface PlotModel {
  dayCount: number;
  dateLabels: Map<number, string>;
  primary: PlotSeries;
  overlay: PlotSeries | null;
}

export interface PlotLayout {
  width: number;
  padding: Record<'top' | 'bottom' | 'left' | 'right', number>;
  dayWidth: number;
  getX(dayIndex: number): number;
  getY(value: number, axis: ValueAxis): number;
}

export function buildPlotModel(
  history: TrackerHistory,
  chartStyle: ChartStyle,
  { accents }: Theme,
  formatter: Formatter,
): PlotModel {
  const { startDate, endDate } = history.range;
  const dayCount = countDaysBetween(startDate, endDate) + 1;

  function buildSeries(
    { tracker: { valueType }, points, unableDates }: TrackerSeries,
    style: PlotSeries['style'],
    color: string,
  ): PlotSeries {
    const means = points.map((point) => point.mean);
    const axis = calculateValueAxis(valueType, means, style === 'bar');
    const axisLabels = Array.from({ length: AXIS_INTERVAL_COUNT + 1 }, (_, index) => {
      const tick = axis.min + ((axis.max - axis.min) * index) / AXIS_INTERVAL_COUNT;
      if (valueType === 'text') return '';
      return valueType === 'boolean'
        ? formatter.formatPercent(tick)
        : formatter.formatNumber(tick, 2);
    });
    return {
      style,
      color,
      axis,
      axisLabels,
      points: points.map(({ date, mean }) => ({ x: countDaysBetween(startDate, date), y: mean })),
      isDense: points.length > MAX_SPARSE_POINT_COUNT,
      unableDayIndexes: unableDates.map((date) => countDaysBetween(startDate, date)),
    };
  }

  const primaryColor = getTrackerAppearance(history.primary.tracker).color;
  const overlayColor = primaryColor === 'orange' ? 'blue' : 'orange';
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

export function buildPlotLayout(model: PlotModel, width: number): PlotLayout {
  const measureAxis = (series: PlotSeries): number =>
    16 + 7 * Math.max(2, ...series.axisLabels.map((label) => label.length));
  // The crosses for "unable" go above the grid, and the dose change markers below it.
  const padding = {
    top: 22,
    bottom: 34,
    left: measureAxis(model.primary),
    right: model.overlay ? measureAxis(model.overlay) : 30,
  };
  const dayWidth = (width - padding.left - padding.right) / model.dayCount;
  const gridHeight = PLOT_HEIGHT - padding.top - padding.bottom;
  return {
    width,
    padding,
    dayWidth,
    getX: (dayIndex) => padding.left + (dayIndex + 0.5) * dayWidth,
    getY: (value, { min, max }) => padding.top + (gridHeight * (max - value)) / (max - min),
  };
}
