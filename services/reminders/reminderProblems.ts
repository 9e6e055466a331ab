import type { ReminderSettings } from '@/domain/reminders/settings';

import type { ReminderStatus } from './reminderService';

export type ReminderProblem = 'off' | 'askable' | 'denied' | 'failed' | 'inexact';

/** Returns the most serious reason why a reminder would not arrive on time. */
export function getReminderProblem(
  { isEnabled }: ReminderSettings,
  { permissions, hasFailed }: ReminderStatus,
): ReminderProblem | null {
  if (!isEnabled) return 'off';
  if (permissions && permissions.status !== 'granted') return permissions.status;
  if (hasFailed) return 'failed';
  return permissions?.allowsExactAlarms === false ? 'inexact' : null;
}
