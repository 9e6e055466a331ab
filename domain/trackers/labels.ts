import type { TFunction } from 'i18next';

import type { Formatter } from '@/utils/format';

import { isCatalogueKind } from './catalogue';
import { UNABLE, type EntryValue, type TrackerData } from './records';
import type { DailyPoint } from './series';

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
  /** The question above the value input. */
  getPrompt(tracker: TrackerType): string;
  /** What 0 and 10 mean on a scale. */
  getScaleEnds(tracker: TrackerType): [low: string, high: string];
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

  return {
    getTrackerName: ({ kind, label }) =>
      isCatalogueKind(kind) ? t(`catalogue.${kind}.name`) : label,
    getUnitLabel,
    formatBareValue,
    formatValue: (tracker, value) =>
      `${formatBareValue(value)} ${value === UNABLE ? '' : getUnitLabel(tracker)}`.trim(),
    formatMean,
    describeDay: (tracker, point) =>
      t(`history.day.${tracker.valueType}`, {
        mean: `${formatMean(tracker, point.mean)} ${tracker.unit ?? ''}`.trim(),
        total: formatNumber(point.total),
      }),
    getPrompt: ({ kind, valueType }) =>
      isCatalogueKind(kind) ? t(`catalogue.${kind}.prompt`) : t(`entries.prompts.${valueType}`),
    getScaleEnds: ({ kind }) => [
      t(`catalogue.${kind}.low`, { defaultValue: t('entries.scaleLow') }),
      t(`catalogue.${kind}.high`, { defaultValue: t('entries.scaleHigh') }),
    ],
  };
}
