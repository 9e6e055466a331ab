import { getDoseState, isVomited, type Dose, type DoseState } from './doses';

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
