import { calculateSum, groupBy } from '@/utils/collections';

import { calculateAdherence } from '../medications/adherence';
import type { DoseLog, UnscheduledDose } from '../medications/doses';
import { findScheduleOn, type MedicationHistory } from '../medications/history';
import type { Medication } from '../medications/records';
import type { LocalDate } from '../time';

/** The four counts do not overlap, and add up to `scheduled`. */
export interface AdherenceSummary {
  medication: Medication;
  /** Without the doses that can still be given on time. */
  scheduled: number;
  taken: number;
  vomited: number;
  skipped: number;
  unrecorded: number;
  /** The app's adherence figure, in which a vomited dose was taken. */
  percent: number;
}

export interface AsNeededSummary {
  medication: Medication;
  /** Whether these are doses beside a schedule with times. */
  isExtra: boolean;
  doseCount: number;
  vomitedCount: number;
  dayCount: number;
  maxDailyCount: number;
  /** Days with more doses than the family's own daily maximum. */
  overLimitDayCount: number;
  /** One for each unit, since amounts in different units cannot be added. */
  totals: { amount: number; unit: string }[];
  lastDate: LocalDate | null;
}

export function summarizeAdherence({ histories, doses }: DoseLog, now: number): AdherenceSummary[] {
  const dosesByMedication = groupBy(doses, ({ medication }) => medication.id);
  return histories.flatMap(({ medication }) => {
    const adherence = calculateAdherence(dosesByMedication.get(medication.id) ?? [], now);
    const { taken, vomited, skipped, missed, percent } = adherence;
    if (percent === null) return [];
    return {
      medication,
      scheduled: taken + skipped + missed,
      taken: taken - vomited,
      vomited,
      skipped,
      unrecorded: missed,
      percent,
    };
  });
}

function findDailyLimit(history: MedicationHistory, date: LocalDate): number | null {
  const regimen = findScheduleOn(history, date)?.regimen;
  return regimen?.type === 'asNeeded' ? regimen.maxPerDay : null;
}

function summarizeUse(history: MedicationHistory, doses: UnscheduledDose[]): AsNeededSummary {
  const marks = doses.map(({ mark }) => mark);
  const days = [...groupBy(marks, ({ localDate }) => localDate)];
  return {
    medication: history.medication,
    isExtra: doses.some(({ isExtra }) => isExtra),
    doseCount: marks.length,
    vomitedCount: marks.filter(({ isVomited }) => isVomited).length,
    dayCount: days.length,
    maxDailyCount: Math.max(0, ...days.map(([, dayMarks]) => dayMarks.length)),
    overLimitDayCount: days.filter(
      ([date, dayMarks]) => dayMarks.length > (findDailyLimit(history, date) ?? Infinity),
    ).length,
    totals: [...groupBy(marks, ({ unit }) => unit)].map(([unit, unitMarks]) => ({
      unit,
      amount: calculateSum(unitMarks.map(({ amount }) => amount)),
    })),
    lastDate: marks.at(-1)?.localDate ?? null,
  };
}

/** Summarizes the as-needed and the extra doses of each medication that has any. */
export function summarizeAsNeededUse({ histories, unscheduledDoses }: DoseLog): AsNeededSummary[] {
  return histories.flatMap((history) => {
    const doses = unscheduledDoses.filter(
      ({ medication, mark }) => medication.id === history.medication.id && mark.status === 'taken',
    );
    const groups = groupBy(doses, ({ isExtra }) => isExtra);
    return [...groups.values()].map((group) => summarizeUse(history, group));
  });
}
