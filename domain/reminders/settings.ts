import { z } from 'zod';

import { MINUTE_MS, type LocalTime } from '../time';

export const SNOOZE_MINUTES = 10;
export const SNOOZE_MS = SNOOZE_MINUTES * MINUTE_MS;

/** One phone's choices. They are not synced. */
export interface ReminderSettings {
  /** Off, it silences check-in reminders too. */
  isEnabled: boolean;
  showsMedicineNames: boolean;
  /** By profile id, on that profile's wall clock. */
  checkInTimes: Record<string, LocalTime>;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isEnabled: true,
  showsMedicineNames: false,
  checkInTimes: {},
};

/** Repeats the reminder for the doses of `dueAt` at `fireAt`. */
export interface Snooze {
  dueAt: number;
  fireAt: number;
}

/** What a tap on a notification opens. The system stores it unencrypted. */
export const reminderTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('doses'), dueAt: z.number() }),
  z.object({ type: z.literal('checkIn'), profileId: z.string() }),
  z.object({ type: z.literal('test') }),
]);

export type ReminderTarget = z.infer<typeof reminderTargetSchema>;
