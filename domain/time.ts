import { z } from 'zod';

/** A calendar date, `YYYY-MM-DD`. Dates compare correctly as strings. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const localDateSchema = z.string().regex(/^\d{4}-\d{2}-\d{2}$/);
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Returns the Date whose UTC fields read `date` and `time`, for use with the zone `UTC`. */
export function toUtcDate(date: LocalDate, time: LocalTime = '00:00'): Date {
  return new Date(`${date}T${time}:00Z`);
}

export function fromUtcDate(utcDate: Date): LocalDateTime {
  const isoText = utcDate.toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

// Numeric fields only: Hermes needs a polyfill for the offset names that @date-fns/tz parses.
function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  wallClockFormats.set(timeZone, format);
  return format;
}

/** Returns how far the wall clock in `timeZone` is ahead of UTC at `instant`. */
export function getOffsetMs(instant: number, timeZone: string): number {
  const text = getWallClockFormat(timeZone).format(instant);
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = text.split(/\D+/).map(Number);
  // With `hour12: false`, some engines write midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** Returns the wall clock in `timeZone` at `instant` (epoch milliseconds). */
export function toLocalDateTime(instant: number, timeZone: string): LocalDateTime {
  return fromUtcDate(new Date(instant + getOffsetMs(instant, timeZone)));
}

/**
 * Returns the epoch milliseconds of a wall-clock time in `timeZone`. A time that occurs twice
 * means its first occurrence; one that does not exist moves forward by the gap.
 */
export function toInstant({ date, time }: LocalDateTime, timeZone: string): number {
  const wallClockMs = toUtcDate(date, time).getTime();
  const offsetBefore = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const isValidOffset = (offset: number): boolean =>
    getOffsetMs(wallClockMs - offset, timeZone) === offset;
  const isAfterTransition =
    offsetBefore !== offsetAfter && !isValidOffset(offsetBefore) && isValidOffset(offsetAfter);
  return wallClockMs - (isAfterTransition ? offsetAfter : offsetBefore);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromUtcDate(new Date(toUtcDate(date).getTime() + dayCount * DAY_MS)).date;
}

/** Returns `endDate` minus `startDate` in days. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (toUtcDate(endDate).getTime() - toUtcDate(startDate).getTime()) / DAY_MS;
}

/** Both ends are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function getRangeEndingOn(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}
