import { useAccount } from '@/context/SessionContext';
import type { ReminderSettings } from '@/domain/reminders/settings';
import type { LocalTime } from '@/domain/time';
import type { ReminderStatus } from '@/services/reminders/reminderService';

import { useObservable } from './useObservable';

interface ReminderControls {
  settings: ReminderSettings;
  status: ReminderStatus;
  /** Saves `changes`, asks for permission if they turn a reminder on, and renews the plan. */
  updateSettings(changes: Partial<ReminderSettings>): Promise<void>;
  /** `null` turns the profile's check-in reminder off. */
  setCheckInTime(profileId: string, time: LocalTime | null): Promise<void>;
}

/** This phone's reminder settings. */
export function useReminderSettings(): ReminderControls {
  const { reminders } = useAccount();
  return {
    settings: useObservable(reminders.settings),
    status: useObservable(reminders.status),
    updateSettings: reminders.updateSettings,
    setCheckInTime(profileId, time) {
      const checkInTimes = { ...reminders.settings.getValue().checkInTimes };
      if (time) checkInTimes[profileId] = time;
      else delete checkInTimes[profileId];
      return reminders.updateSettings({ checkInTimes });
    },
  };
}
