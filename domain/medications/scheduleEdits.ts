import { addDays, type LocalDate } from '../time';
import {
  buildHistory,
  getNearestSchedule,
  hasSameDoses,
  listConflictingSchedules,
  listHeadSchedules,
  listSchedulesAfter,
  type MedicationHistory,
} from './history';
import type { Prescription, Schedule } from './records';

export interface ScheduleEdit {
  prescription: Prescription;
  /** The schedule that the form was filled from. */
  base: Schedule;
  /** A correction withdraws `base`, so it may start on any date. */
  isCorrection: boolean;
  /** Whether the schedules that start after this one stay. */
  keepsLaterSteps: boolean;
}

export type EditStart = Omit<ScheduleEdit, 'keepsLaterSteps'>;

export interface WriteContext {
  today: LocalDate;
  now: number;
  generateId(): string;
}

/** Why the form was opened. `resolve` starts from one of the concurrent edits. */
export type EditIntent =
  { type: 'edit' | 'step' | 'restart' } | { type: 'resolve'; version: Schedule };

const DEFAULT_STEP_DAY_COUNT = 7;

/** Returns an edit of `base` from tomorrow, unless `base` starts later or ends today. */
function buildDatedEdit(base: Schedule, today: LocalDate): EditStart {
  const firstDate = base.endDate === today ? today : addDays(today, 1);
  const startDate = base.startDate > firstDate ? base.startDate : firstDate;
  return { base, prescription: { ...base, startDate }, isCorrection: false };
}

/** Returns what the form opens with. */
export function getEditStart(
  history: MedicationHistory,
  intent: EditIntent,
  hasMarks: boolean,
  today: LocalDate,
): EditStart {
  const [first] = history.timeline;
  const last = history.timeline.at(-1) ?? first;
  switch (intent.type) {
    case 'resolve':
      return buildDatedEdit(intent.version, today);
    case 'restart': {
      const prescription = { ...last, startDate: addDays(today, 1), endDate: null };
      return { base: last, prescription, isCorrection: false };
    }
    case 'step': {
      const previousDate = last.startDate > today ? last.startDate : today;
      const startDate = addDays(previousDate, DEFAULT_STEP_DAY_COUNT);
      return { base: last, prescription: { ...last, startDate }, isCorrection: false };
    }
    case 'edit':
      // With no marks and no past change, there is no history to protect.
      return !hasMarks && getNearestSchedule(history, today) === first
        ? { base: first, prescription: first, isCorrection: true }
        : buildDatedEdit(getNearestSchedule(history, addDays(today, 1)), today);
  }
}

/** Returns the planned changes that would follow `edit`, which the user must keep or remove. */
export function listLaterSteps(
  history: MedicationHistory,
  { base, isCorrection }: Pick<ScheduleEdit, 'base' | 'isCorrection'>,
  startDate: LocalDate,
): Schedule[] {
  const conflictingSchedules = listConflictingSchedules(history);
  return listSchedulesAfter(history, startDate).filter(
    (step) => !(isCorrection && step.id === base.id) && !conflictingSchedules.includes(step),
  );
}

/** Returns false if saving `edit` would leave every dose as it is, so that it needs no schedule. */
export function changesSchedule(
  history: MedicationHistory,
  { prescription, base, isCorrection }: EditStart,
): boolean {
  if (listConflictingSchedules(history).length > 0) return true;
  const current = isCorrection ? base : getNearestSchedule(history, prescription.startDate);
  const movesStart = isCorrection
    ? prescription.startDate !== current.startDate
    : prescription.startDate < current.startDate;
  return (
    movesStart || prescription.endDate !== current.endDate || !hasSameDoses(prescription, current)
  );
}

/** Builds schedules that each follow the one before, so that they are not concurrent edits. */
function buildScheduleChain(
  history: MedicationHistory,
  prescriptions: Prescription[],
  replacedIds: string[],
  { now, generateId }: WriteContext,
): Schedule[] {
  const { id: medicationId, profileId } = history.medication;
  const chain: Schedule[] = [];
  let editedFromIds = listHeadSchedules(history).map(({ id }) => id);
  let createdAt = Math.max(now, ...history.schedules.map((schedule) => schedule.createdAt + 1));
  for (const { startDate, endDate, unit, regimen } of prescriptions) {
    const id = generateId();
    const identity = { id, profileId, medicationId, editedFromIds, replacedIds };
    chain.push({ ...identity, startDate, endDate, unit, regimen, createdAt: createdAt++ });
    editedFromIds = [id];
  }
  return chain;
}

/**
 * Returns the schedules to add for `edit`. `history` is the one that the form was opened with, so
 * a change that arrived meanwhile becomes a conflict instead of being overwritten.
 */
export function buildEditedSchedules(
  history: MedicationHistory,
  edit: ScheduleEdit,
  context: WriteContext,
): Schedule[] {
  if (!changesSchedule(history, edit)) return [];
  const { prescription, base, isCorrection, keepsLaterSteps } = edit;
  const { startDate, endDate } = prescription;
  const laterSteps = listLaterSteps(history, edit, startDate);
  const conflictingSchedules = listConflictingSchedules(history);

  // Each schedule has its own end date, so kept steps would undo a new one.
  const hasNewEndDate = endDate !== base.endDate;
  const reissuedSteps = (keepsLaterSteps && hasNewEndDate ? laterSteps : [])
    .filter((step) => step.startDate <= (endDate ?? step.startDate))
    .map((step) => ({ ...step, endDate }));

  const replacedDates = [
    startDate,
    ...(isCorrection ? [base.startDate] : []),
    ...(keepsLaterSteps && !hasNewEndDate ? [] : laterSteps.map((step) => step.startDate)),
  ];
  // A conflicting schedule that has started stays, because it decided past days.
  const isReplaced = (schedule: Schedule): boolean =>
    replacedDates.includes(schedule.startDate) ||
    (conflictingSchedules.includes(schedule) && schedule.startDate > context.today);
  const replacedIds = history.schedules.filter(isReplaced).map(({ id }) => id);
  return buildScheduleChain(history, [prescription, ...reissuedSteps], replacedIds, context);
}

/** Returns the schedule that withdraws a planned `step`: a copy of the current one. */
export function buildStepRemoval(
  history: MedicationHistory,
  step: Schedule,
  context: WriteContext,
): Schedule[] {
  const current = getNearestSchedule(history, context.today);
  const replacedIds = history.schedules
    .filter(({ startDate }) => startDate === step.startDate || startDate === current.startDate)
    .map(({ id }) => id);
  return buildScheduleChain(history, [current], replacedIds, context);
}

/** Returns `history` as it is once `addedSchedules` are saved. */
export function addSchedules(
  history: MedicationHistory,
  addedSchedules: readonly Schedule[],
): MedicationHistory {
  const { medication, schedules, statusChanges } = history;
  return buildHistory(medication, [...schedules, ...addedSchedules], statusChanges) ?? history;
}
