import { countDaysBetween, toUtcDate, type LocalDate } from '../time';
import type { Recurrence, Regimen } from './records';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const EVERY_DAY: Recurrence = { type: 'weekdays', weekdays: ISO_WEEKDAYS };

/** A day of an on/off cycle: `day` of the `dayCount` days on, or of the days off. */
export interface CycleDay {
  isOn: boolean;
  day: number;
  dayCount: number;
}

export function getIsoWeekday(date: LocalDate): number {
  return toUtcDate(date).getUTCDay() || 7;
}

/** Returns the zero-based position of `date` in a period that repeats from `anchorDate`. */
export function getPeriodIndex(anchorDate: LocalDate, dayCount: number, date: LocalDate): number {
  return ((countDaysBetween(anchorDate, date) % dayCount) + dayCount) % dayCount;
}

/** Returns `null` unless `regimen` has days on and days off. */
export function getCycleDay(regimen: Regimen, date: LocalDate): CycleDay | null {
  if (regimen.type !== 'scheduled' || regimen.recurrence.type !== 'cycle') return null;
  const { anchorDate, onDayCount, offDayCount } = regimen.recurrence;
  const index = getPeriodIndex(anchorDate, onDayCount + offDayCount, date);
  return index < onDayCount
    ? { isOn: true, day: index + 1, dayCount: onDayCount }
    : { isOn: false, day: index - onDayCount + 1, dayCount: offDayCount };
}

export function isEveryDay(recurrence: Recurrence): boolean {
  return recurrence.type === 'weekdays' && recurrence.weekdays.length === ISO_WEEKDAYS.length;
}

export function isDoseDay(recurrence: Recurrence, date: LocalDate): boolean {
  switch (recurrence.type) {
    case 'weekdays':
      return recurrence.weekdays.includes(getIsoWeekday(date));
    case 'interval':
      return getPeriodIndex(recurrence.anchorDate, recurrence.dayCount, date) === 0;
    case 'cycle': {
      const { anchorDate, onDayCount, offDayCount } = recurrence;
      return getPeriodIndex(anchorDate, onDayCount + offDayCount, date) < onDayCount;
    }
  }
}

/** Returns equal text for recurrences with the same dose days, whichever anchor they name. */
function serializeRecurrence(recurrence: Recurrence): string {
  if (recurrence.type === 'weekdays') return `weekdays ${[...recurrence.weekdays].sort()}`;
  const [onDayCount, periodDayCount] =
    recurrence.type === 'cycle'
      ? [recurrence.onDayCount, recurrence.onDayCount + recurrence.offDayCount]
      : [1, recurrence.dayCount];
  const phase = getPeriodIndex('2000-01-01', periodDayCount, recurrence.anchorDate);
  return `${recurrence.type} ${onDayCount}/${periodDayCount} ${phase}`;
}

/** Returns equal text for regimens that prescribe the same doses. */
export function serializeRegimen(regimen: Regimen): string {
  if (regimen.type === 'asNeeded') return `asNeeded ${regimen.amount} ${regimen.maxPerDay}`;
  const times = regimen.times.map(({ time, amount }) => `${time}=${amount}`);
  return `${times} ${serializeRecurrence(regimen.recurrence)}`;
}
