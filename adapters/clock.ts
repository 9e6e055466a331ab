import { getCalendars } from 'expo-localization';

export interface Clock {
  /** Epoch milliseconds. */
  getNow(): number;
  /** The phone's IANA time zone. */
  getTimeZone(): string;
}

export const expoClock: Clock = {
  getNow: () => Date.now(),
  // Hermes keeps the zone that it started with, so Intl would miss a change.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
