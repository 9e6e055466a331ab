import { getDoseState, isVomited, type Dose, type DoseState } from './doses';

export const ADHERENCE_DAY_COUNT = 30;

export type DayState = 'complete' | 'skipped' | 'missed' | 'open' | 'empty';

export interface Adherence extends Record<DoseState, number> {
  /** How many of the taken doses were vomited. */
  vomited: number;
  /** Taken ÷ (taken + skipped + missed) × 100, rounded, or `null` without such doses. */
  percent: number | null;
}

export function calculateAdherence(doses: readonly Dose[], now: number): Adherence {
  const counts = { due: 0, taken: 0, skipped: 0, missed: 0 };
  for (const dose of doses) counts[getDoseState(dose, now)]++;
  const closedCount = doses.length - counts.due;
  return {
    ...counts,
    vomited: doses.filter(isVomited).length,
    percent: closedCount === 0 ? null : Math.round((100 * counts.taken) / closedCount),
  };
}

/** Sums up one day's `doses` by the state that most needs attention. */
export function getDayState(doses: readonly Dose[], now: number): DayState {
  const { taken, skipped, missed, due } = calculateAdherence(doses, now);
  if (missed > 0) return 'missed';
  if (due > 0) return 'open';
  if (skipped > 0) return 'skipped';
  return taken > 0 ? 'complete' : 'empty';
}
