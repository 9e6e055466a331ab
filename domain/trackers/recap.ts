import { groupBy } from '@/utils/collections';

import { getIsoWeekday } from '../medications/recurrence';
import { addDays, type DateRange, type LocalDate } from '../time';
import type { Entry, Tracker } from './records';
import {
  buildDailySeries,
  listUnableDates,
  summarizeSeries,
  type DailyPoint,
  type SeriesSummary,
} from './series';

const WEEK_DAY_COUNT = 7;

export interface TrackerWeek {
  tracker: Tracker;
  points: DailyPoint[];
  unableDates: LocalDate[];
  /** `null` if every entry of the week is UNABLE. */
  summary: SeriesSummary | null;
  previousSummary: SeriesSummary | null;
}

export interface RecapNote {
  tracker: Tracker;
  entry: Entry;
}

/** Returns Monday to Sunday of the week that is `weekOffset` weeks after the one of `date`. */
export function getWeekRange(date: LocalDate, weekOffset: number): DateRange {
  const startDate = addDays(date, 1 - getIsoWeekday(date) + weekOffset * WEEK_DAY_COUNT);
  return { startDate, endDate: addDays(startDate, WEEK_DAY_COUNT - 1) };
}

export function listWeekDates({ startDate }: DateRange): LocalDate[] {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) => addDays(startDate, index));
}

function selectEntries(entries: readonly Entry[], { startDate, endDate }: DateRange): Entry[] {
  return entries.filter(({ localDate }) => localDate >= startDate && localDate <= endDate);
}

/** Summarizes each tracker that has values in `week`. `entries` also cover the week before. */
export function listTrackerWeeks(
  trackers: readonly Tracker[],
  entries: readonly Entry[],
  week: DateRange,
): TrackerWeek[] {
  const entriesByTracker = groupBy(entries, (entry) => entry.trackerId);
  const previousWeek = getWeekRange(week.startDate, -1);
  return trackers.flatMap((tracker) => {
    const trackerEntries = entriesByTracker.get(tracker.id) ?? [];
    const weekEntries = selectEntries(trackerEntries, week);
    if (tracker.valueType === 'text' || weekEntries.length === 0) return [];
    const points = buildDailySeries(weekEntries);
    const previousPoints = buildDailySeries(selectEntries(trackerEntries, previousWeek));
    return {
      tracker,
      points,
      unableDates: listUnableDates(weekEntries),
      summary: summarizeSeries(points),
      previousSummary: summarizeSeries(previousPoints),
    };
  });
}

/** Returns the entries of `week` that have a note or belong to a text tracker, oldest first. */
export function listRecapNotes(
  trackers: readonly Tracker[],
  entries: readonly Entry[],
  week: DateRange,
): RecapNote[] {
  return selectEntries(entries, week)
    .sort((a, b) => a.recordedAt - b.recordedAt)
    .flatMap((entry) => {
      const tracker = trackers.find(({ id }) => id === entry.trackerId);
      return tracker && (entry.note || tracker.valueType === 'text') ? { tracker, entry } : [];
    });
}
