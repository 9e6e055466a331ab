import { LRUCache } from 'lru-cache';

import { groupBy } from '@/utils/collections';

import {
  addDays,
  HOUR_MS,
  toInstant,
  type DateRange,
  type LocalDate,
  type LocalDateTime,
} from '../time';
import {
  findScheduleOn,
  getFinalDate,
  isAtOrBefore,
  isStoppedAt,
  type MedicationHistory,
} from './history';
import type { DoseEvent, Medication } from './records';
import { getCycleDay, isDoseDay, type CycleDay } from './recurrence';

export const MISSED_AFTER_MS = 2 * HOUR_MS;
/** How long a dose of the evening before stays on today's list. */
const CARRY_OVER_MS = 6 * HOUR_MS;
/** Over two periods of the longest recurrence that the form accepts. */
const LOOKAHEAD_DAY_COUNT = 800;

export type DoseState = 'due' | 'taken' | 'skipped' | 'missed';

/** One dose of a medication. Its date and time are the profile's wall clock. */
export interface ScheduledDose extends LocalDateTime {
  medication: Medication;
  /** Epoch milliseconds. */
  dueAt: number;
  amount: number;
  unit: string;
  cycleDay: CycleDay | null;
}

export interface Dose extends ScheduledDose {
  /** Oldest first. With marks, `amount` and `unit` are those that were recorded. */
  marks: DoseEvent[];
}

/** An as-needed or extra dose. */
export interface UnscheduledDose {
  medication: Medication;
  /** The deciding one of `marks`. */
  mark: DoseEvent;
  /** More than one only if two phones corrected the same mark. */
  marks: DoseEvent[];
  /** Whether the medication had a schedule with times that day. */
  isExtra: boolean;
}

export interface DoseLog {
  range: DateRange;
  histories: MedicationHistory[];
  /** By time. It includes every marked dose, even one that no schedule lists any more. */
  doses: Dose[];
  /** By time. */
  unscheduledDoses: UnscheduledDose[];
}

// Each conversion costs two Intl calls, and medications share their times.
const instants = new LRUCache<string, number>({ max: 5000 });

function getDueAt(moment: LocalDateTime, timeZone: string): number {
  const key = `${timeZone} ${moment.date} ${moment.time}`;
  const instant = instants.get(key) ?? toInstant(moment, timeZone);
  instants.set(key, instant);
  return instant;
}

export function getDoseKey({ medication, date, time }: ScheduledDose): string {
  return `${medication.id} ${date} ${time}`;
}

/** Returns the id that a mark shares with all of its corrections. */
export function getOriginalId({ id, originalId }: DoseEvent): string {
  return originalId ?? id;
}

/** Returns the key of the dose that `mark` is for: the scheduled one's, or its original id. */
export function getMarkKey(mark: DoseEvent): string {
  const { medicationId, localDate, scheduledTime } = mark;
  return scheduledTime ? `${medicationId} ${localDate} ${scheduledTime}` : getOriginalId(mark);
}

export function getCycleDayOn(history: MedicationHistory, date: LocalDate): CycleDay | null {
  const schedule = findScheduleOn(history, date);
  return schedule && getCycleDay(schedule.regimen, date);
}

/** Returns what the schedule prescribes on `date`, even while paused or before it was added. */
function listPrescribedDoses(
  history: MedicationHistory,
  date: LocalDate,
  timeZone: string,
): ScheduledDose[] {
  const schedule = findScheduleOn(history, date);
  if (schedule?.regimen.type !== 'scheduled') return [];
  const { regimen, unit } = schedule;
  if (!isDoseDay(regimen.recurrence, date)) return [];
  return regimen.times.map(({ time, amount }) => ({
    medication: history.medication,
    date,
    time,
    dueAt: getDueAt({ date, time }, timeZone),
    amount,
    unit,
    cycleDay: getCycleDay(regimen, date),
  }));
}

/** Yields the doses from `startDate` on. Without `endDate` it looks over two years ahead. */
export function* iterateScheduledDoses(
  history: MedicationHistory,
  timeZone: string,
  startDate: LocalDate,
  endDate?: LocalDate,
): Generator<ScheduledDose> {
  const added = { date: history.medication.addedDate, time: history.medication.addedTime };
  const firstDate = startDate > added.date ? startDate : added.date;
  const lastDate = endDate ?? getFinalDate(history) ?? addDays(startDate, LOOKAHEAD_DAY_COUNT);
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    for (const dose of listPrescribedDoses(history, date, timeZone)) {
      if (isAtOrBefore(added, dose) && !isStoppedAt(history, dose)) yield dose;
    }
  }
}

export function listScheduledDoses(
  history: MedicationHistory,
  { startDate, endDate }: DateRange,
  timeZone: string,
): ScheduledDose[] {
  return [...iterateScheduledDoses(history, timeZone, startDate, endDate)];
}

/** Returns the doses of the day on which a medication was added that were earlier than that. */
export function listDosesBeforeAdding(
  history: MedicationHistory,
  timeZone: string,
): ScheduledDose[] {
  const { addedDate, addedTime } = history.medication;
  return listPrescribedDoses(history, addedDate, timeZone).filter(({ time }) => time < addedTime);
}

/** Returns the medications that are in the days off of their cycle at `moment`. */
export function listDaysOff(
  histories: readonly MedicationHistory[],
  moment: LocalDateTime,
): { medication: Medication; cycleDay: CycleDay }[] {
  return histories.flatMap((history) => {
    const { medication } = history;
    const cycleDay = getCycleDayOn(history, moment.date);
    const isInUse = medication.addedDate <= moment.date && !isStoppedAt(history, moment);
    return cycleDay && !cycleDay.isOn && isInUse ? [{ medication, cycleDay }] : [];
  });
}

/** Whether a dose belongs on today's list, where one tap marks it as given now. */
export function isRecentDose(
  { date, dueAt }: ScheduledDose,
  today: LocalDate,
  now: number,
): boolean {
  return date === today || now - dueAt < CARRY_OVER_MS;
}

/** Returns the mark that decides a dose's state: the first "taken", or else the first skip. */
export function findDecidingMark(marks: readonly DoseEvent[]): DoseEvent | undefined {
  return marks.find(({ status }) => status === 'taken') ?? marks[0];
}

export function getDoseState({ marks, dueAt }: Dose, now: number): DoseState {
  return findDecidingMark(marks)?.status ?? (now >= dueAt + MISSED_AFTER_MS ? 'missed' : 'due');
}

/** Counts the "taken" marks. Corrections of the same mark count as one. */
export function countTakenMarks(marks: readonly DoseEvent[]): number {
  return new Set(marks.filter(({ status }) => status === 'taken').map(getOriginalId)).size;
}

/** Returns why the `marks` of one dose need a person's attention, or `null` if they need none. */
export function findMarkConflict(
  marks: readonly DoseEvent[],
): 'takenTwice' | 'correctedTwice' | null {
  if (countTakenMarks(marks) > 1) return 'takenTwice';
  return new Set(marks.map(getOriginalId)).size < marks.length ? 'correctedTwice' : null;
}

export function isVomited({ marks }: Pick<Dose, 'marks'>): boolean {
  return marks.some((mark) => mark.isVomited);
}

export function compareMarks(a: DoseEvent, b: DoseEvent): number {
  return a.actedAt - b.actedAt || (a.id < b.id ? -1 : 1);
}

function listDoses(
  history: MedicationHistory,
  marks: DoseEvent[],
  range: DateRange,
  timeZone: string,
): Dose[] {
  const doses = new Map<string, Dose>(
    listScheduledDoses(history, range, timeZone).map((dose) => [
      getDoseKey(dose),
      { ...dose, marks: [] },
    ]),
  );
  for (const [key, doseMarks] of groupBy(marks, getMarkKey)) {
    const mark = findDecidingMark(doseMarks);
    if (!mark?.scheduledTime) continue;
    const moment = { date: mark.localDate, time: mark.scheduledTime };
    doses.set(key, {
      medication: history.medication,
      ...moment,
      dueAt: getDueAt(moment, timeZone),
      amount: mark.amount,
      unit: mark.unit,
      cycleDay: getCycleDayOn(history, moment.date),
      marks: doseMarks,
    });
  }
  return [...doses.values()];
}

function listUnscheduledDoses(history: MedicationHistory, marks: DoseEvent[]): UnscheduledDose[] {
  const unscheduledMarks = marks.filter(({ scheduledTime }) => scheduledTime === null);
  return [...groupBy(unscheduledMarks, getMarkKey).values()].flatMap((doseMarks) => {
    const mark = findDecidingMark(doseMarks);
    if (!mark) return [];
    const isExtra = findScheduleOn(history, mark.localDate)?.regimen.type === 'scheduled';
    return { medication: history.medication, mark, marks: doseMarks, isExtra };
  });
}

/** Joins one profile's schedules and marks. Doses of one time keep the order of `histories`. */
export function buildDoseLog(
  histories: MedicationHistory[],
  marks: readonly DoseEvent[],
  range: DateRange,
  timeZone: string,
): DoseLog {
  const marksInRange = marks
    .filter(({ localDate }) => localDate >= range.startDate && localDate <= range.endDate)
    .sort(compareMarks);
  const marksByMedication = groupBy(marksInRange, (mark) => mark.medicationId);
  const getMarks = ({ medication }: MedicationHistory): DoseEvent[] =>
    marksByMedication.get(medication.id) ?? [];

  const doses = histories.flatMap((history) =>
    listDoses(history, getMarks(history), range, timeZone),
  );
  const unscheduledDoses = histories.flatMap((history) =>
    listUnscheduledDoses(history, getMarks(history)),
  );
  return {
    range,
    histories,
    doses: doses.sort((a, b) => a.dueAt - b.dueAt),
    unscheduledDoses: unscheduledDoses.sort((a, b) => compareMarks(a.mark, b.mark)),
  };
}

/** Returns the part of `log` that is about one medication. */
export function filterDoseLog<Log extends DoseLog>(log: Log, medicationId: string): Log {
  const isIncluded = ({ medication }: { medication: Medication }): boolean =>
    medication.id === medicationId;
  return {
    ...log,
    histories: log.histories.filter(isIncluded),
    doses: log.doses.filter(isIncluded),
    unscheduledDoses: log.unscheduledDoses.filter(isIncluded),
  };
}
