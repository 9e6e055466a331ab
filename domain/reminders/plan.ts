import {
  getDoseKey,
  getMarkKey,
  iterateScheduledDoses,
  listScheduledDoses,
  MISSED_AFTER_MS,
  type ScheduledDose,
} from '../medications/doses';
import { isStoppedAt, type MedicationHistory } from '../medications/history';
import type { DoseEvent } from '../medications/records';
import type { Profile } from '../profiles';
import { addDays, DAY_MS, getRangeEndingOn, toInstant, toLocalDateTime } from '../time';
import type { ReminderSettings, ReminderTarget, Snooze } from './settings';

/** iOS keeps 64 pending notifications, and drops the rest without an error. */
export const MAX_REMINDER_COUNT = 60;
const HORIZON_DAY_COUNT = 14;
/** No check-in reminder takes the slot of a dose within this time. */
const DOSE_PRIORITY_MS = 3 * DAY_MS;

type PlanProfile = Pick<Profile, 'id' | 'timeZone'>;

export interface PlanInput {
  profiles: readonly PlanProfile[];
  histories: readonly MedicationHistory[];
  /** At least those of yesterday and later. */
  marks: readonly DoseEvent[];
  snoozes: readonly Snooze[];
  /** The profiles whose check-in of today is complete. */
  checkedInProfileIds: readonly string[];
  /** When a requested test reminder fires. */
  testAt: number | null;
  /** The ids that the system has yet to deliver. An inexact alarm is among them past its time. */
  pendingIds: ReadonlySet<string>;
  settings: ReminderSettings;
  now: number;
}

export interface Reminder {
  id: string;
  fireAt: number;
  target: ReminderTarget;
  /** The unmarked doses that it is for. */
  doses: ScheduledDose[];
  /** It stands at the first dose that the plan does not cover, and asks to open the app. */
  isFinal: boolean;
}

export interface ReminderPlan {
  /** Soonest first. */
  reminders: Reminder[];
  /** Every dose up to this instant has a reminder. `null` if no dose has one. */
  coveredUntil: number | null;
}

type Slot = Pick<Reminder, 'id' | 'fireAt' | 'target'>;

interface DoseFinder {
  listDosesAt(dueAt: number): ScheduledDose[];
  /** Returns one lazy sequence of instants for each medication, of the doses after `start`. */
  listSequences(start: number): Iterable<number>[];
}

/** Finds the unmarked doses of the medications that nobody has paused or ended. */
export function createDoseFinder(
  input: Pick<PlanInput, 'profiles' | 'histories' | 'marks' | 'now'>,
): DoseFinder {
  const markedKeys = new Set(input.marks.map(getMarkKey));
  const isUnmarked = (dose: ScheduledDose): boolean => !markedKeys.has(getDoseKey(dose));
  const groups = input.profiles.map(({ id, timeZone }) => {
    const localNow = toLocalDateTime(input.now, timeZone);
    const histories = input.histories.filter(
      (history) => history.medication.profileId === id && !isStoppedAt(history, localNow),
    );
    return { timeZone, histories };
  });

  function* iterateInstants(
    history: MedicationHistory,
    timeZone: string,
    start: number,
  ): Generator<number> {
    const startDate = addDays(toLocalDateTime(start, timeZone).date, -1);
    for (const dose of iterateScheduledDoses(history, timeZone, startDate)) {
      if (dose.dueAt > start && isUnmarked(dose)) yield dose.dueAt;
    }
  }

  return {
    listDosesAt: (dueAt) =>
      groups.flatMap(({ timeZone, histories }) => {
        // A time in a clock change's gap can move into the next date.
        const range = getRangeEndingOn(toLocalDateTime(dueAt, timeZone).date, 2);
        return histories
          .flatMap((history) => listScheduledDoses(history, range, timeZone))
          .filter((dose) => dose.dueAt === dueAt && isUnmarked(dose));
      }),
    listSequences: (start) =>
      groups.flatMap(({ timeZone, histories }) =>
        histories.map((history) => iterateInstants(history, timeZone, start)),
      ),
  };
}

function sortInstants(instants: number[]): number[] {
  return [...new Set(instants)].sort((a, b) => a - b);
}

/** Returns the instants of all `sequences` up to `end`, soonest first. */
function listInstantsUntil(sequences: Iterable<number>[], end: number): number[] {
  const instants: number[] = [];
  for (const sequence of sequences) {
    for (const instant of sequence) {
      if (instant > end) break;
      instants.push(instant);
    }
  }
  return sortInstants(instants);
}

/** Returns each sequence's first instant outside `excluded`, soonest first. */
function listFirstInstants(sequences: Iterable<number>[], excluded: Set<number>): number[] {
  return sortInstants(
    sequences.flatMap((sequence) => {
      for (const instant of sequence) if (!excluded.has(instant)) return [instant];
      return [];
    }),
  );
}

export function getSnoozeId(dueAt: number): string {
  return `snooze-${dueAt}`;
}

function buildDoseSlot(dueAt: number): Slot {
  return { id: `doses-${dueAt}`, fireAt: dueAt, target: { type: 'doses', dueAt } };
}

/** Returns each profile's coming check-ins, soonest first. */
function listCheckInSlots(input: PlanInput): Slot[][] {
  const { profiles, settings, checkedInProfileIds, now } = input;
  return profiles.map(({ id: profileId, timeZone }) => {
    const time = settings.checkInTimes[profileId];
    if (!time) return [];
    const today = toLocalDateTime(now, timeZone).date;
    return Array.from({ length: HORIZON_DAY_COUNT }, (_, index) => addDays(today, index))
      .filter((date) => date !== today || !checkedInProfileIds.includes(profileId))
      .map((date): Slot => ({
        id: `check-in-${profileId}-${date}`,
        fireAt: toInstant({ date, time }, timeZone),
        target: { type: 'checkIn', profileId },
      }))
      .filter(({ fireAt }) => fireAt > now);
  });
}

/** Returns every reminder that the plan could hold, the most important first. */
function listCandidateSlots(input: PlanInput, finder: DoseFinder): Slot[] {
  const { snoozes, testAt, pendingIds, now } = input;
  const testSlots: Slot[] = testAt
    ? [{ id: 'test', fireAt: testAt, target: { type: 'test' } }]
    : [];
  const snoozeSlots = snoozes
    .filter(({ dueAt }) => finder.listDosesAt(dueAt).length > 0)
    .map(({ dueAt, fireAt }) => ({ ...buildDoseSlot(dueAt), id: getSnoozeId(dueAt), fireAt }));
  const nextDoseSlots = listFirstInstants(finder.listSequences(now), new Set()).map(buildDoseSlot);
  const doseSlots = listInstantsUntil(
    finder.listSequences(now - MISSED_AFTER_MS),
    now + HORIZON_DAY_COUNT * DAY_MS,
  ).map(buildDoseSlot);
  const checkInSlots = listCheckInSlots(input);

  return [
    ...testSlots,
    ...snoozeSlots,
    ...nextDoseSlots,
    ...doseSlots.filter(({ fireAt }) => fireAt <= now + DOSE_PRIORITY_MS),
    ...checkInSlots.flatMap((slots) => slots.slice(0, 1)),
    ...doseSlots,
    ...checkInSlots.flat().sort((a, b) => a.fireAt - b.fireAt),
  ].filter(({ id, fireAt }) => fireAt > now || pendingIds.has(id));
}

export function planReminders(input: PlanInput): ReminderPlan {
  if (!input.settings.isEnabled) return { reminders: [], coveredUntil: null };
  const finder = createDoseFinder(input);
  const slotsById = new Map(listCandidateSlots(input, finder).map((slot) => [slot.id, slot]));
  const slots = [...slotsById.values()].slice(0, MAX_REMINDER_COUNT - 1);

  const coveredInstants = slots
    .filter(({ id, fireAt }) => id === buildDoseSlot(fireAt).id)
    .map(({ fireAt }) => fireAt);
  const [finalAt] = listFirstInstants(finder.listSequences(input.now), new Set(coveredInstants));
  const finalSlots = finalAt === undefined ? [] : [buildDoseSlot(finalAt)];

  return {
    reminders: [...slots, ...finalSlots]
      .map((slot) => ({
        ...slot,
        doses: slot.target.type === 'doses' ? finder.listDosesAt(slot.target.dueAt) : [],
        isFinal: finalSlots.includes(slot),
      }))
      .sort((a, b) => a.fireAt - b.fireAt),
    coveredUntil:
      sortInstants(coveredInstants)
        .filter((instant) => instant < (finalAt ?? Infinity))
        .at(-1) ?? null,
  };
}
