import { calculateSum, groupBy } from '@/utils/collections';

import { countDaysBetween } from '../time';
import type { DailyPoint } from './series';

export const MIN_SHARED_DAY_COUNT = 14;
/** With fewer days off its most common value, a single coincidence would decide the result. */
const MIN_VARYING_DAY_COUNT = 3;
const MIN_CORRELATION = 0.2;
/** Two-sided 3%, which leaves room for carry-over that one previous day does not explain. */
const MIN_Z_SCORE = 2.17;
/** A sum of squares below this is rounding error. */
const EPSILON = 1e-9;

type DailyValue = Pick<DailyPoint, 'date' | 'mean'>;

export interface ConnectionStatistic {
  /** Spearman's correlation over the shared days. */
  correlation: number;
  /** The same, given both values of the previous shared day and the date. */
  partialCorrelation: number;
  /** Fisher's z of `partialCorrelation`. */
  zScore: number;
}

export interface Connection {
  result: 'tooFewDays' | 'tooLittleVariation' | 'none' | 'sameDirection' | 'oppositeDirection';
  sharedDayCount: number;
  statistic: ConnectionStatistic | null;
}

/** Tied values share the mean of their ranks. */
function calculateRanks(values: readonly number[]): number[] {
  const sorted = [...values].sort((a, b) => a - b);
  const ranks = new Map<number, number>();
  let lowerCount = 0;
  for (const [value, ties] of groupBy(sorted, (sortedValue) => sortedValue)) {
    ranks.set(value, lowerCount + (ties.length + 1) / 2);
    lowerCount += ties.length;
  }
  return values.map((value) => ranks.get(value) ?? 0);
}

function countVaryingDays(values: readonly number[]): number {
  const ties = [...groupBy(values, (value) => value).values()];
  return values.length - Math.max(...ties.map((group) => group.length));
}

function calculateDotProduct(a: number[], b: number[]): number {
  return calculateSum(a.map((value, index) => value * (b[index] ?? 0)));
}

function subtractProjection(values: number[], direction: number[]): number[] {
  const squaredLength = calculateDotProduct(direction, direction);
  if (squaredLength < EPSILON) return values;
  const factor = calculateDotProduct(values, direction) / squaredLength;
  return values.map((value, index) => value - factor * (direction[index] ?? 0));
}

/** Returns Pearson's correlation of the least-squares residuals of `a` and `b` on `controls`. */
function calculateCorrelation(a: number[], b: number[], controls: number[][] = []): number {
  // Gram-Schmidt, starting from the intercept.
  const basis = [a.map(() => 1)];
  const getResiduals = (values: number[]): number[] => basis.reduce(subtractProjection, values);
  for (const control of controls) basis.push(getResiduals(control));

  const residualsA = getResiduals(a);
  const residualsB = getResiduals(b);
  const squaresA = calculateDotProduct(residualsA, residualsA);
  const squaresB = calculateDotProduct(residualsB, residualsB);
  if (Math.min(squaresA, squaresB) < EPSILON) return 0;
  const correlation = calculateDotProduct(residualsA, residualsB) / Math.sqrt(squaresA * squaresB);
  return Math.max(-1, Math.min(1, correlation));
}

/**
 * Symptoms carry over from day to day and drift over months, so two unrelated series often
 * correlate. The test therefore uses only what the previous shared day and the date leave
 * unexplained.
 */
function calculateStatistic(a: number[], b: number[], dayIndexes: number[]): ConnectionStatistic {
  const ranksA = calculateRanks(a);
  const ranksB = calculateRanks(b);
  const controls = [ranksA.slice(0, -1), ranksB.slice(0, -1), dayIndexes.slice(1)];
  const partialCorrelation = calculateCorrelation(ranksA.slice(1), ranksB.slice(1), controls);
  const sampleSize = a.length - 1;
  return {
    correlation: calculateCorrelation(ranksA, ranksB),
    partialCorrelation,
    zScore: Math.atanh(partialCorrelation) * Math.sqrt(sampleSize - controls.length - 3),
  };
}

function classifyStatistic({ correlation, zScore }: ConnectionStatistic): Connection['result'] {
  if (correlation >= MIN_CORRELATION && zScore >= MIN_Z_SCORE) return 'sameDirection';
  if (correlation <= -MIN_CORRELATION && zScore <= -MIN_Z_SCORE) return 'oppositeDirection';
  return 'none';
}

/** Returns how two daily series, each oldest first, moved on the days that both have a value. */
export function calculateConnection(
  first: readonly DailyValue[],
  second: readonly DailyValue[],
): Connection {
  const secondMeans = new Map(second.map(({ date, mean }) => [date, mean]));
  const shared = first.filter(({ date }) => secondMeans.has(date));
  const [firstDay] = shared;
  const sharedDayCount = shared.length;
  if (!firstDay || sharedDayCount < MIN_SHARED_DAY_COUNT) {
    return { result: 'tooFewDays', sharedDayCount, statistic: null };
  }

  const a = shared.map(({ mean }) => mean);
  const b = shared.map(({ date }) => secondMeans.get(date) ?? 0);
  if (Math.min(countVaryingDays(a), countVaryingDays(b)) < MIN_VARYING_DAY_COUNT) {
    return { result: 'tooLittleVariation', sharedDayCount, statistic: null };
  }
  const dayIndexes = shared.map(({ date }) => countDaysBetween(firstDay.date, date));
  const statistic = calculateStatistic(a, b, dayIndexes);
  return { result: classifyStatistic(statistic), sharedDayCount, statistic };
}
