import { LRUCache } from 'lru-cache';

const DATE_STYLES = {
  /** 15 Mar */
  short: { day: 'numeric', month: 'short' },
  /** 15 Mar 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Mon, 15 Mar */
  shortWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Monday 15 March */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Mon */
  weekday: { weekday: 'short' },
  /** Monday */
  longWeekday: { weekday: 'long' },
  /** Mar 2027 */
  month: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Formats wall-clock values as they are: it applies no time zone. */
export interface Formatter {
  decimalSeparator: string;
  uses24HourClock: boolean;
  /** `date` is `YYYY-MM-DD`. */
  formatDate(date: string, style: DateStyle): string;
  /** `time` is `HH:mm`. */
  formatTime(time: string): string;
  formatNumber(value: number, maxFractionDigitCount?: number): string;
  /** `share` is from 0 to 1. */
  formatPercent(share: number): string;
}

/** `prefers24HourClock` is the phone's setting; `null` leaves the choice to `locale`. */
export function createFormatter(locale: string, prefers24HourClock: boolean | null): Formatter {
  const uses24HourClock =
    prefers24HourClock ??
    !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  // Constructing an Intl format takes milliseconds on a phone.
  const dateFormats = new LRUCache<DateStyle, Intl.DateTimeFormat>({
    max: 20,
    memoMethod: (style) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  });
  const numberFormats = new LRUCache<number, Intl.NumberFormat>({
    max: 20,
    memoMethod: (maximumFractionDigits) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });

  return {
    decimalSeparator: numberFormats.memo(1).format(0.5).includes(',') ? ',' : '.',
    uses24HourClock,
    formatDate: (date, style) => dateFormats.memo(style).format(new Date(`${date}T00:00:00Z`)),
    formatTime: (time) => timeFormat.format(new Date(`2000-01-01T${time}:00Z`)),
    formatNumber: (value, maxFractionDigitCount = 6) =>
      numberFormats.memo(maxFractionDigitCount).format(value),
    formatPercent: (share) => percentFormat.format(share),
  };
}
