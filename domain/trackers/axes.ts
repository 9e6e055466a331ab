import type { ValueType } from './records';

export interface ValueAxis {
  min: number;
  max: number;
}

/** Every axis has this many intervals, so two trackers share one grid. */
export const AXIS_INTERVAL_COUNT = 2;
const STEP_FACTORS = [1, 2, 3, 4, 5, 6, 8, 10, 20];
const MAX_DATE_TICK_COUNT = 5;

/** Returns round bounds that hold `values`. Counts and bars start at zero. */
export function calculateValueAxis(
  valueType: ValueType,
  values: readonly number[],
  includesZero: boolean,
): ValueAxis {
  if (valueType === 'scale0to10') return { min: 0, max: 10 };
  if (valueType === 'boolean' || valueType === 'text') return { min: 0, max: 1 };

  const startsAtZero = includesZero || valueType === 'count' || values.length === 0;
  const bounds = startsAtZero ? [0, ...values] : values;
  const low = Math.min(...bounds);
  const high = Math.max(...bounds);
  const minStep = Math.max((high - low) / AXIS_INTERVAL_COUNT, valueType === 'count' ? 1 : 0.5);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const min = Math.floor(low / magnitude) * magnitude;
  const getMax = (factor: number): number => min + factor * magnitude * AXIS_INTERVAL_COUNT;
  const factor = STEP_FACTORS.find((candidate) => getMax(candidate) >= high) ?? 20;
  return { min, max: getMax(factor) };
}

/** Returns evenly spaced day indexes for date labels, ending on the last day. */
export function listDateTicks(dayCount: number): number[] {
  const interval = Math.max(1, Math.ceil(dayCount / (MAX_DATE_TICK_COUNT - 0.5)));
  const ticks: number[] = [];
  for (let dayIndex = dayCount - 1; dayIndex >= 0; dayIndex -= interval) ticks.unshift(dayIndex);
  return ticks;
}
