import type { LocalDate, LocalDateTime } from '../time';
import { countTakenMarks, type DoseLog } from './doses';
import { findScheduleOn, getStatus, type MedicationHistory } from './history';
import type { Medication } from './records';

/** An as-needed medication that can be taken now. */
export interface AsNeededOption {
  medication: Medication;
  amount: number;
  unit: string;
  maxPerDay: number;
  /** Today's doses. */
  takenCount: number;
}

/** Returns `null` unless the medication is taken as needed on `date`. */
export function getMaxPerDay(history: MedicationHistory, date: LocalDate): number | null {
  const regimen = findScheduleOn(history, date)?.regimen;
  return regimen?.type === 'asNeeded' ? regimen.maxPerDay : null;
}

/** `log` must include the date of `localNow`. */
export function listAsNeededOptions(log: DoseLog, localNow: LocalDateTime): AsNeededOption[] {
  return log.histories.flatMap((history) => {
    const { medication } = history;
    const schedule = findScheduleOn(history, localNow.date);
    if (schedule?.regimen.type !== 'asNeeded' || getStatus(history, localNow) !== 'active') {
      return [];
    }
    // A medication that became as-needed today may have a scheduled dose that counts too.
    const marksOfToday = [...log.doses, ...log.unscheduledDoses]
      .flatMap(({ marks }) => marks)
      .filter((mark) => mark.medicationId === medication.id && mark.actedDate === localNow.date);
    return {
      medication,
      amount: schedule.regimen.amount,
      unit: schedule.unit,
      maxPerDay: schedule.regimen.maxPerDay,
      takenCount: countTakenMarks(marksOfToday),
    };
  });
}
