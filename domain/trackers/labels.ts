import type { TFunction } from 'i18next';

import type { Formatter } from '@/utils/format';

import type { DateRange, LocalDate } from '../time';
import { isCatalogueKind } from './catalogue';
import { MIN_SHARED_DAY_COUNT, type Connection } from './connection';
import { UNABLE, type EntryValue, type TrackerData } from './records';
import type { DailyPoint, TrackerSeries } from './series';

type TrackerType = Pick<TrackerData, 'kind' | 'label' | 'valueType' | 'unit'>;

export interface TrackerLabels {
  getTrackerName(tracker: TrackerType): string;
  /** "kg", "/ 10" or an empty string. */
  getUnitLabel(tracker: TrackerType): string;
  /** An entry's value without its unit. */
  formatBareValue(value: EntryValue): string;
  formatValue(tracker: TrackerType, value: EntryValue): string;
  /** A daily or period mean without its unit: a percentage for a yes/no tracker. */
  formatMean(tracker: TrackerType, mean: number): string;
  /** A day's plotted value in words, such as "Average 5". */
  describeDay(tracker: TrackerType, point: DailyPoint): string;
  /** The same for a day of `series`, which may be "Unable", or `null` without entries. */
  describeSeriesDay(series: TrackerSeries, date: LocalDate): string | null;
  /** One sentence on how two trackers moved together. It names no cause. */
  describeConnection(first: TrackerType, second: TrackerType, connection: Connection): string;
  /** The question above the value input. */
  getPrompt(tracker: TrackerType): string;
  /** What 0 and 10 mean on a scale. */
  getScaleEnds(tracker: TrackerType): [low: string, high: string];
}

/** "9 Mar – 15 Mar 2027". */
export function formatDateRange(
  { formatDate }: Formatter,
  { startDate, endDate }: DateRange,
): string {
  const startStyle = startDate.slice(0, 4) === endDate.slice(0, 4) ? 'short' : 'medium';
  return `${formatDate(startDate, startStyle)} – ${formatDate(endDate, 'medium')}`;
}

export function createTrackerLabels(t: TFunction, formatter: Formatter): TrackerLabels {
  const { formatNumber, formatPercent } = formatter;

  function getUnitLabel({ valueType, unit }: TrackerType): string {
    return valueType === 'scale0to10' ? t('trackers.outOfTen') : (unit ?? '');
  }

  function formatBareValue(value: EntryValue): string {
    if (value === UNABLE) return t('entries.unable');
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    return typeof value === 'number' ? formatNumber(value) : value;
  }

  function formatMean({ valueType }: TrackerType, mean: number): string {
    if (valueType === 'boolean') return formatPercent(mean);
    if (Math.abs(mean) >= 1000) return formatNumber(mean, 0);
    return formatNumber(mean, valueType === 'number' && Math.abs(mean) < 10 ? 2 : 1);
  }

  function getTrackerName({ kind, label }: TrackerType): string {
    return isCatalogueKind(kind) ? t(`catalogue.${kind}.name`) : label;
  }

  function describeDay(tracker: TrackerType, point: DailyPoint): string {
    return t(`history.day.${tracker.valueType}`, {
      mean: `${formatMean(tracker, point.mean)} ${tracker.unit ?? ''}`.trim(),
      total: formatNumber(point.total),
    });
  }

  function describeSeriesDay(series: TrackerSeries, date: LocalDate): string | null {
    const point = series.points.find((candidate) => candidate.date === date);
    const texts = [
      point && describeDay(series.tracker, point),
      series.unableDates.includes(date) && t('entries.unable'),
    ];
    return texts.filter(Boolean).join(' · ') || null;
  }

  function describeConnection(
    first: TrackerType,
    second: TrackerType,
    { result, sharedDayCount }: Connection,
  ): string {
    const getWording = ({ valueType }: TrackerType): 'yesOrNo' | 'amount' =>
      valueType === 'boolean' ? 'yesOrNo' : 'amount';
    const values = {
      first: getTrackerName(first),
      second: getTrackerName(second),
      days: t('connections.sharedDays', { count: sharedDayCount }),
      min: MIN_SHARED_DAY_COUNT,
    };
    if (result !== 'sameDirection' && result !== 'oppositeDirection') {
      const hasText = first.valueType === 'text' || second.valueType === 'text';
      return t(`connections.${hasText ? 'text' : result}`, values);
    }
    return t('connections.found', {
      days: values.days,
      tendency: t(`connections.${result}.${getWording(first)}`, values),
      condition: t(`connections.condition.${getWording(second)}`, values),
    });
  }

  return {
    getTrackerName,
    getUnitLabel,
    formatBareValue,
    formatValue: (tracker, value) =>
      `${formatBareValue(value)} ${value === UNABLE ? '' : getUnitLabel(tracker)}`.trim(),
    formatMean,
    describeDay,
    describeSeriesDay,
    describeConnection,
    getPrompt: ({ kind, valueType }) =>
      isCatalogueKind(kind) ? t(`catalogue.${kind}.prompt`) : t(`entries.prompts.${valueType}`),
    getScaleEnds: ({ kind }) => [
      t(`catalogue.${kind}.low`, { defaultValue: t('entries.scaleLow') }),
      t(`catalogue.${kind}.high`, { defaultValue: t('entries.scaleHigh') }),
    ],
  };
}
