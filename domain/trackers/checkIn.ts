import type { LocalDate } from '../time';
import { getNumberRule, isDailyTracker } from './catalogue';
import type { Entry, EntryValue, Tracker } from './records';

const MAX_QUICK_COUNT = 7;

export interface CheckInQuestion {
  tracker: Tracker;
  /** The day's latest entry, however it was logged. */
  answer: Entry | null;
  /** The latest entry of an earlier day. */
  previousEntry: Entry | null;
}

/** Returns a question for each daily tracker that is turned on. `recentEntries` are newest first. */
export function listCheckInQuestions(
  overviews: readonly { tracker: Tracker; recentEntries: Entry[] }[],
  date: LocalDate,
): CheckInQuestion[] {
  return overviews
    .filter(({ tracker }) => tracker.enabled && isDailyTracker(tracker))
    .map(({ tracker, recentEntries }) => ({
      tracker,
      answer: recentEntries.find(({ localDate }) => localDate === date) ?? null,
      previousEntry: recentEntries.find(({ localDate }) => localDate < date) ?? null,
    }));
}

/** Returns the values that take one tap. Any other value is typed. */
export function listQuickAnswers(tracker: Tracker): EntryValue[] {
  const listUpTo = (max: number): number[] => Array.from({ length: max + 1 }, (_, value) => value);
  if (tracker.valueType === 'boolean') return [true, false];
  if (tracker.valueType === 'scale0to10') return listUpTo(10);
  const isSmallCount = tracker.valueType === 'count' && getNumberRule(tracker).step === 1;
  return isSmallCount ? listUpTo(MAX_QUICK_COUNT) : [];
}

export function countAnswers(questions: readonly CheckInQuestion[]): number {
  return questions.filter(({ answer }) => answer).length;
}

/** Returns the tracker id of the first unanswered question from `startIndex` on. */
export function findUnansweredId(
  questions: readonly CheckInQuestion[],
  startIndex: number,
): string | null {
  return questions.slice(startIndex).find(({ answer }) => !answer)?.tracker.id ?? null;
}
