import { getStopDate, type MedicationHistory } from '../medications/history';
import { addDays, type LocalDate, type LocalDateTime } from '../time';
import type { DeletedSteroid, SteroidAnswer, SteroidConfirmation } from './records';

/** A full year, even one with a leap day. */
const WARNING_DAY_COUNT = 366;

export interface ListedSteroid {
  history: MedicationHistory;
  /** `null` while it is taken. */
  stopDate: LocalDate | null;
}

export interface SteroidEvidence {
  histories: readonly MedicationHistory[];
  deletedSteroids: readonly DeletedSteroid[];
  confirmation: SteroidConfirmation | null;
}

export interface SteroidStatus {
  /** `null` if neither the medication list nor the family has said. */
  answer: SteroidAnswer | null;
  /** The last day of use, for the answer `stopped`. */
  stopDate: LocalDate | null;
  /** What the medication list alone shows. The family can add to it, but not overrule it. */
  listedAnswer: SteroidAnswer;
  /** The steroids of the medication list that were taken in the past year. */
  steroids: ListedSteroid[];
  /** Whether `answer` is what the family last confirmed. */
  isConfirmed: boolean;
}

/** Returns the earliest stop date that still shows the warning on `today`. */
export function getEarliestStopDate(today: LocalDate): LocalDate {
  return addDays(today, -WARNING_DAY_COUNT);
}

export function listStartedSteroids(
  histories: readonly MedicationHistory[],
  now: LocalDateTime,
): ListedSteroid[] {
  return histories
    .filter(({ medication, timeline }) => medication.isSteroid && timeline[0].startDate <= now.date)
    .map((history) => ({ history, stopDate: getStopDate(history, now) }));
}

/** Combines the medication list with the family's answer. The strongest warning wins. */
export function getSteroidStatus(
  { histories, deletedSteroids, confirmation }: SteroidEvidence,
  now: LocalDateTime,
): SteroidStatus {
  const earliestStopDate = getEarliestStopDate(now.date);
  const started = listStartedSteroids(histories, now);
  const steroids = started.filter(({ stopDate }) => (stopDate ?? now.date) >= earliestStopDate);
  const recentStopDate = [confirmation, ...steroids, ...deletedSteroids]
    .map((source) => source?.stopDate)
    .filter((date) => date && date >= earliestStopDate)
    .sort()
    .at(-1);

  let listedAnswer: SteroidAnswer = steroids.length > 0 ? 'stopped' : 'none';
  if (steroids.some(({ stopDate }) => stopDate === null)) listedAnswer = 'current';

  // Use that is known only as of a date holds until a steroid stops on or after that date.
  const hasStoppedSince = (date: LocalDate): boolean =>
    [...started, ...deletedSteroids].some(({ stopDate }) => stopDate !== null && stopDate >= date);
  const isStillTaken =
    (confirmation?.answer === 'current' && !hasStoppedSince(confirmation.confirmedDate)) ||
    deletedSteroids.some(({ stopDate, deletedDate }) => !stopDate && !hasStoppedSince(deletedDate));

  let answer: SteroidAnswer | null = confirmation && 'none';
  if (recentStopDate) answer = 'stopped';
  if (listedAnswer === 'current' || isStillTaken) answer = 'current';

  return {
    answer,
    stopDate: (answer === 'stopped' && recentStopDate) || null,
    listedAnswer,
    steroids,
    isConfirmed: answer === confirmation?.answer,
  };
}
