import { calculateSum, groupBy } from '@/utils/collections';

import { countDaysBetween, type DateRange } from '../time';
import type { DailyPoint } from '../trackers/series';

/** A chart half a page wide has about two pixels for each of this many days. */
const MAX_DAILY_DAY_COUNT = 120;
/** With fewer entries than days ÷ this, a tracker is a series of single measurements. */
const MAX_DAYS_PER_POINT = 4;

export interface ChartBucket {
  /** Consecutive buckets have consecutive indexes. */
  index: number;
  /** The mean position of its days with entries, where 0 is the first day of the range. */
  dayIndex: number;
  mean: number;
}

/** Returns 7 if daily points would be too close to read in `range`, and otherwise 1. */
export function getBucketDayCount(points: readonly DailyPoint[], range: DateRange): 1 | 7 {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  return dayCount > MAX_DAILY_DAY_COUNT && points.length * MAX_DAYS_PER_POINT >= dayCount ? 7 : 1;
}

/** Averages the daily means of each `bucketDayCount` days. A bucket without entries is left out. */
export function listChartBuckets(
  points: readonly DailyPoint[],
  { startDate }: DateRange,
  bucketDayCount: number,
): ChartBucket[] {
  const days = points.map(({ date, mean }) => ({
    dayIndex: countDaysBetween(startDate, date),
    mean,
  }));
  const groups = groupBy(days, ({ dayIndex }) => Math.floor(dayIndex / bucketDayCount));
  return [...groups].map(([index, group]) => ({
    index,
    dayIndex: calculateSum(group.map(({ dayIndex }) => dayIndex)) / group.length,
    mean: calculateSum(group.map(({ mean }) => mean)) / group.length,
  }));
}
