import { calculateSum, groupBy } from '@/utils/collections';

import { getRangeEndingOn, type DateRange, type LocalDate } from '../time';
import { UNABLE, type Entry, type EntryData, type EntryValue, type Tracker } from './records';

const MIN_ALL_TIME_DAY_COUNT = 30;

export interface DailyPoint {
  date: LocalDate;
  /** The mean of the day's entries: the share of yes for yes/no, and 1 for text. */
  mean: number;
  total: number;
  entryCount: number;
}

export interface SeriesSummary {
  /** The mean of the daily means, so a day with many entries counts once. */
  mean: number;
  min: number;
  max: number;
  total: number;
  entryCount: number;
  dayCount: number;
}

export interface TrackerSeries {
  tracker: Tracker;
  entries: Entry[];
  points: DailyPoint[];
  unableDates: LocalDate[];
}

type DatedValue = Pick<EntryData, 'localDate' | 'value'>;

function toNumber(value: EntryValue): number {
  return typeof value === 'string' ? 1 : Number(value);
}

/**
 * Returns one point for each day that has entries, oldest first. Other days are gaps. UNABLE
 * entries are left out: show them with listUnableDates.
 */
export function buildDailySeries(entries: readonly DatedValue[]): DailyPoint[] {
  const measured = entries.filter((entry) => entry.value !== UNABLE);
  return [...groupBy(measured, (entry) => entry.localDate)]
    .map(([date, dayEntries]) => {
      const total = calculateSum(dayEntries.map((entry) => toNumber(entry.value)));
      return { date, mean: total / dayEntries.length, total, entryCount: dayEntries.length };
    })
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** Returns the days that have an UNABLE entry, oldest first. */
export function listUnableDates(entries: readonly DatedValue[]): LocalDate[] {
  const dates = entries.filter(({ value }) => value === UNABLE).map((entry) => entry.localDate);
  return [...new Set(dates)].sort();
}

export function buildTrackerSeries(tracker: Tracker, entries: Entry[]): TrackerSeries {
  return {
    tracker,
    entries,
    points: buildDailySeries(entries),
    unableDates: listUnableDates(entries),
  };
}

/** Returns a range that holds the last 30 days and every entry, even one dated by a wrong clock. */
export function getAllTimeRange(entries: readonly DatedValue[], today: LocalDate): DateRange {
  const range = getRangeEndingOn(today, MIN_ALL_TIME_DAY_COUNT);
  for (const { localDate } of entries) {
    if (localDate < range.startDate) range.startDate = localDate;
    if (localDate > range.endDate) range.endDate = localDate;
  }
  return range;
}

export function summarizeSeries(points: readonly DailyPoint[]): SeriesSummary | null {
  if (points.length === 0) return null;
  const means = points.map((point) => point.mean);
  return {
    mean: calculateSum(means) / points.length,
    min: Math.min(...means),
    max: Math.max(...means),
    total: calculateSum(points.map((point) => point.total)),
    entryCount: calculateSum(points.map((point) => point.entryCount)),
    dayCount: points.length,
  };
}
