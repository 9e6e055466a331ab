import { addDays, countDaysBetween, type DateRange, type LocalDate } from '@/domain/time';
import { calculateValueAxis, listDateTicks, type ValueAxis } from '@/domain/trackers/axes';
import { getTrackerAppearance } from '@/domain/trackers/catalogue';
import {
  buildBarPath,
  buildCirclePath,
  buildCrossPath,
  type PlotPoint,
} from '@/domain/trackers/plotShapes';
import type { TrackerSeries } from '@/domain/trackers/series';
import {
  getBucketDayCount,
  listChartBuckets,
  type ChartBucket,
} from '@/domain/visitReport/chartPoints';
import { buildMarkup, type Markup } from '@/utils/markup';

import type { DocumentLabels } from '../documents/documentLabels';
import { PRINT_THEME } from '../documents/pdfDocument';

const WIDTH = 340;
const HEIGHT = 126;
const PLOT = { left: 38, right: WIDTH - 24, top: 16, bottom: HEIGHT - 17 };
const PLOT_WIDTH = PLOT.right - PLOT.left;
/** "Unable" has a row of its own above the value axis, since it is not a number. */
const UNABLE_ROW_HEIGHT = 15;
const MIN_MARKER_LABEL_GAP = 12;
const MIN_MONTH_LABEL_DAY_COUNT = 200;
const { colors, accents } = PRINT_THEME;

export interface ChartContext {
  range: DateRange;
  /** The dates with dose changes, oldest first. */
  changeDates: readonly LocalDate[];
  labels: DocumentLabels;
}

interface Scale {
  dayCount: number;
  getX(dayIndex: number): number;
  getDateX(date: LocalDate): number;
  getY(value: number): number;
}

function createScale({ startDate, endDate }: DateRange, axis: ValueAxis, top: number): Scale {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const getX = (dayIndex: number): number => PLOT.left + ((dayIndex + 0.5) / dayCount) * PLOT_WIDTH;
  return {
    dayCount,
    getX,
    getDateX: (date) => getX(countDaysBetween(startDate, date)),
    getY: (value) =>
      PLOT.bottom - ((value - axis.min) / (axis.max - axis.min)) * (PLOT.bottom - top),
  };
}

function renderLabel({ x, y }: PlotPoint, anchor: 'middle' | 'end', text: string): Markup {
  return buildMarkup`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}

function renderGridLine(y: number, text: string): Markup {
  return buildMarkup`<path d="M${PLOT.left} ${y}H${PLOT.right}" stroke="${colors.controlBorder}" stroke-width="0.6"/>
    ${renderLabel({ x: PLOT.left - 4, y: y + 3 }, 'end', text)}`;
}

function renderDateLabels(scale: Scale, { range, labels }: ChartContext): Markup[] {
  const style = scale.dayCount < MIN_MONTH_LABEL_DAY_COUNT ? 'short' : 'month';
  return listDateTicks(scale.dayCount).map((dayIndex) => {
    const x = scale.getX(dayIndex);
    const text = labels.formatDate(addDays(range.startDate, dayIndex), style);
    return buildMarkup`<path d="M${x} ${PLOT.bottom}v3" stroke="${colors.secondaryText}" stroke-width="0.6"/>
      ${renderLabel({ x, y: HEIGHT - 4 }, 'middle', text)}`;
  });
}

/** Every change has its line. A number that would overlap the one before is left out. */
function renderChangeMarkers(scale: Scale, { changeDates }: ChartContext): Markup[] {
  let lastLabelX = -Infinity;
  return changeDates.map((date, index) => {
    const x = scale.getDateX(date);
    const hasLabel = x - lastLabelX >= MIN_MARKER_LABEL_GAP;
    if (hasLabel) lastLabelX = x;
    return buildMarkup`<path d="M${x} ${PLOT.top - 5}V${PLOT.bottom}" stroke="${colors.secondaryText}" stroke-width="0.6" stroke-dasharray="2 2"/>
      ${hasLabel && renderLabel({ x, y: PLOT.top - 7 }, 'middle', String(index + 1))}`;
  });
}

/** Joins consecutive buckets with a solid line, and the two ends of a gap with a dotted one. */
function renderLine(buckets: ChartBucket[], scale: Scale, color: string): Markup {
  const formatPoint = ({ dayIndex, mean }: ChartBucket): string =>
    `${scale.getX(dayIndex).toFixed(1)} ${scale.getY(mean).toFixed(1)}`;
  const paths = { solid: '', dotted: '' };
  buckets.forEach((bucket, position) => {
    const previous = buckets[position - 1];
    if (!previous) return;
    const style = bucket.index === previous.index + 1 ? 'solid' : 'dotted';
    paths[style] += `M${formatPoint(previous)}L${formatPoint(bucket)}`;
  });
  return buildMarkup`<g fill="none" stroke="${color}" stroke-linecap="round">
    <path d="${paths.solid}" stroke-width="1.4"/>
    <path d="${paths.dotted}" stroke-width="0.8" stroke-dasharray="0.5 2.5"/></g>`;
}

function renderValues({ tracker, points }: TrackerSeries, scale: Scale, range: DateRange): Markup {
  const { color } = accents[getTrackerAppearance(tracker).color];
  const bucketDayCount = getBucketDayCount(points, range);
  const buckets = listChartBuckets(points, range, bucketDayCount);
  const ends = buckets.map(({ dayIndex, mean }) => ({
    x: scale.getX(dayIndex),
    y: scale.getY(mean),
  }));
  const dotRadius = buckets.length > 31 ? 1.2 : 2;
  if (tracker.valueType === 'scale0to10' || tracker.valueType === 'number') {
    const days = points.map(({ date, mean }) => ({ x: scale.getDateX(date), y: scale.getY(mean) }));
    const dayDots =
      bucketDayCount > 1 &&
      buildMarkup`<path d="${buildCirclePath(days, 0.8)}" fill="${color}" fill-opacity="0.3"/>`;
    return buildMarkup`${dayDots}${renderLine(buckets, scale, color)}
      <path d="${buildCirclePath(ends, dotRadius)}" fill="${color}"/>`;
  }
  const barWidth = Math.min(
    12,
    Math.max(1.5, (0.7 * PLOT_WIDTH * bucketDayCount) / scale.dayCount),
  );
  // A recorded zero gets a dot, so that it differs from a day without entries.
  const zeros = ends.filter((_, position) => buckets[position]?.mean === 0);
  return buildMarkup`<g fill="${color}"><path d="${buildBarPath(ends, scale.getY(0), barWidth)}"/>
    <path d="${buildCirclePath(zeros, Math.min(dotRadius, 1.6))}"/></g>`;
}

export function renderChart(series: TrackerSeries, context: ChartContext): Markup {
  const { tracker, points, unableDates } = series;
  const { labels, range } = context;
  const means = points.map(({ mean }) => mean);
  // One or two results would otherwise span the whole axis, however small their difference.
  const axis = calculateValueAxis(tracker.valueType, means, means.length <= 2);
  const hasUnable = unableDates.length > 0;
  const scale = createScale(range, axis, PLOT.top + (hasUnable ? UNABLE_ROW_HEIGHT : 0));
  const gridValues = points.length > 0 ? [axis.min, (axis.min + axis.max) / 2, axis.max] : [];
  const grid =
    tracker.valueType === 'text' || points.length === 0
      ? renderGridLine(PLOT.bottom, '')
      : gridValues.map((value) =>
          renderGridLine(scale.getY(value), labels.formatMean(tracker, value)),
        );
  const crosses = unableDates.map((date) => ({ x: scale.getDateX(date), y: PLOT.top }));
  const unableRow =
    hasUnable &&
    buildMarkup`${renderGridLine(PLOT.top, labels.t('entries.unable'))}
      <path d="${buildCrossPath(crosses, 3)}" stroke="${colors.text}" stroke-width="1.3"/>`;
  return buildMarkup`<svg width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <g font-size="9.5" fill="${colors.secondaryText}">
    ${grid}${renderDateLabels(scale, context)}${renderChangeMarkers(scale, context)}
    ${renderValues(series, scale, range)}${unableRow}</g></svg>`;
}
