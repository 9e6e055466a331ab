import { addDays, type DateRange, type LocalDate } from '../time';
import {
  findScheduleOn,
  getNearestSchedule,
  hasSameDoses,
  type MedicationHistory,
} from './history';
import type { Medication, Schedule } from './records';

export interface DoseChange {
  medication: Medication;
  date: LocalDate;
  type: 'started' | 'changed' | 'paused' | 'resumed' | 'ended';
  /** The schedule of `date`. */
  schedule: Schedule;
  /** The schedule of the day before, for the type `changed`. */
  previousSchedule: Schedule | null;
}

function listScheduleChanges(history: MedicationHistory): DoseChange[] {
  const { medication, timeline } = history;
  return timeline.flatMap((schedule) => {
    const { startDate, endDate } = schedule;
    const previousSchedule = findScheduleOn(history, addDays(startDate, -1));
    const changes: DoseChange[] = [];
    if (!previousSchedule || !hasSameDoses(previousSchedule, schedule)) {
      const type = previousSchedule ? 'changed' : 'started';
      changes.push({ medication, date: startDate, type, schedule, previousSchedule });
    }
    if (endDate && getNearestSchedule(history, addDays(endDate, 1)) === schedule) {
      changes.push({ medication, date: endDate, type: 'ended', schedule, previousSchedule: null });
    }
    return changes;
  });
}

function listStatusChanges(history: MedicationHistory): DoseChange[] {
  const { medication, statusChanges } = history;
  return statusChanges
    .filter(({ status }, index) => status !== (statusChanges[index - 1]?.status ?? 'active'))
    .map(({ status, localDate }) => ({
      medication,
      date: localDate,
      type: status === 'active' ? 'resumed' : status,
      schedule: getNearestSchedule(history, localDate),
      previousSchedule: null,
    }));
}

/** Returns each start, change, pause, resume and end in `range`, oldest first. */
export function listDoseChanges(
  histories: readonly MedicationHistory[],
  { startDate, endDate }: DateRange,
): DoseChange[] {
  return histories
    .flatMap((history) => [...listScheduleChanges(history), ...listStatusChanges(history)])
    .filter(({ date }) => date >= startDate && date <= endDate)
    .sort((a, b) => a.date.localeCompare(b.date));
}
