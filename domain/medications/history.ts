import { groupBy } from '@/utils/collections';

import type { LocalDate, LocalDateTime } from '../time';
import type { Medication, MedicationStatus, Prescription, Schedule, StatusChange } from './records';
import { serializeRegimen } from './recurrence';

/** A medication with everything that decides when its doses are due. */
export interface MedicationHistory {
  medication: Medication;
  /** Every stored schedule, withdrawn ones included. */
  schedules: Schedule[];
  /** The schedules that apply, by start date. Each applies until the next one starts. */
  timeline: [Schedule, ...Schedule[]];
  /** In the order that they were made. */
  statusChanges: StatusChange[];
}

export function compareByCreation(
  a: { createdAt: number; id: string },
  b: { createdAt: number; id: string },
): number {
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
}

export function isAtOrBefore(a: LocalDateTime, b: LocalDateTime): boolean {
  return a.date === b.date ? a.time <= b.time : a.date < b.date;
}

/** Returns `null` for a medication whose first schedule has not arrived by sync yet. */
export function buildHistory(
  medication: Medication,
  schedules: readonly Schedule[],
  statusChanges: readonly StatusChange[],
): MedicationHistory | null {
  const sortedSchedules = [...schedules].sort(compareByCreation);
  const replacedIds = new Set(schedules.flatMap((schedule) => schedule.replacedIds));
  // Only concurrent edits share a start date. The later one applies until a person picks.
  const schedulesByStartDate = new Map(
    sortedSchedules
      .filter(({ id }) => !replacedIds.has(id))
      .map((schedule) => [schedule.startDate, schedule]),
  );
  const [first, ...rest] = [...schedulesByStartDate.values()].sort((a, b) =>
    a.startDate < b.startDate ? -1 : 1,
  );
  if (!first) return null;
  return {
    medication,
    schedules: sortedSchedules,
    timeline: [first, ...rest],
    statusChanges: [...statusChanges].sort(compareByCreation),
  };
}

/** Joins each of `medications` with its own records, and leaves out those without a schedule. */
export function buildHistories(
  medications: readonly Medication[],
  schedules: readonly Schedule[],
  statusChanges: readonly StatusChange[],
): MedicationHistory[] {
  const schedulesById = groupBy(schedules, (schedule) => schedule.medicationId);
  const changesById = groupBy(statusChanges, (change) => change.medicationId);
  return medications
    .map((medication) =>
      buildHistory(
        medication,
        schedulesById.get(medication.id) ?? [],
        changesById.get(medication.id) ?? [],
      ),
    )
    .filter((history) => history !== null);
}

/** Returns the last schedule that has started by `date`, or the first one before any has. */
export function getNearestSchedule({ timeline }: MedicationHistory, date: LocalDate): Schedule {
  return timeline.filter(({ startDate }) => startDate <= date).at(-1) ?? timeline[0];
}

/** Returns the schedule that applies on `date`: none before the start or after the end date. */
export function findScheduleOn(history: MedicationHistory, date: LocalDate): Schedule | null {
  const schedule = getNearestSchedule(history, date);
  return schedule.startDate <= date && date <= (schedule.endDate ?? date) ? schedule : null;
}

export function listSchedulesAfter({ timeline }: MedicationHistory, date: LocalDate): Schedule[] {
  return timeline.filter(({ startDate }) => startDate > date);
}

/** Returns the last-made pause, resume or end that is dated at or before `moment`. */
function findStatusChangeAt(
  { statusChanges }: MedicationHistory,
  moment: LocalDateTime,
): StatusChange | undefined {
  return statusChanges
    .filter(({ localDate, localTime }) =>
      isAtOrBefore({ date: localDate, time: localTime }, moment),
    )
    .at(-1);
}

/** Whether a pause or an end is in force at `moment`. A schedule's end date is neither. */
export function isStoppedAt(history: MedicationHistory, moment: LocalDateTime): boolean {
  return (findStatusChangeAt(history, moment)?.status ?? 'active') !== 'active';
}

/** Returns the end date of the last schedule, after which no dose is due. */
export function getFinalDate({ timeline }: MedicationHistory): LocalDate | null {
  return timeline.at(-1)?.endDate ?? null;
}

export function isPastFinalDate(history: MedicationHistory, date: LocalDate): boolean {
  return date > (getFinalDate(history) ?? date);
}

/** A medication that has not started yet is active; one past its end date has ended. */
export function getStatus(history: MedicationHistory, moment: LocalDateTime): MedicationStatus {
  if (isPastFinalDate(history, moment.date)) return 'ended';
  return findStatusChangeAt(history, moment)?.status ?? 'active';
}

/** Returns the last day of use of a paused or ended medication, or `null` for an active one. */
export function getStopDate(history: MedicationHistory, moment: LocalDateTime): LocalDate | null {
  if (getStatus(history, moment) === 'active') return null;
  const change = findStatusChangeAt(history, moment);
  return change && change.status !== 'active' ? change.localDate : getFinalDate(history);
}

export function hasSameDoses(a: Prescription, b: Prescription): boolean {
  return a.unit === b.unit && serializeRegimen(a.regimen) === serializeRegimen(b.regimen);
}

/** Returns the schedules that no other was edited from. Concurrent edits leave more than one. */
export function listHeadSchedules({ schedules }: MedicationHistory): Schedule[] {
  const editedIds = new Set(schedules.flatMap((schedule) => schedule.editedFromIds));
  return schedules.filter(({ id }) => !editedIds.has(id));
}

/** Returns the concurrent edits that a person must pick from, or nothing if they all agree. */
export function listConflictingSchedules(history: MedicationHistory): Schedule[] {
  const heads = listHeadSchedules(history);
  const isConflict = heads.some((a) =>
    heads.some(
      (b) => !hasSameDoses(a, b) || a.startDate !== b.startDate || a.endDate !== b.endDate,
    ),
  );
  return isConflict ? heads : [];
}
