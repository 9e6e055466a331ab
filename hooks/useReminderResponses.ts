import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationResponse } from '@/adapters/notifications';
import { useAccount } from '@/context/SessionContext';
import { SNOOZE_MINUTES, type ReminderTarget } from '@/domain/reminders/settings';

import { useAction, useSaveFeedback } from './useAction';

/** Returns a function that repeats the reminder for the doses of an instant. It never rejects. */
export function useSnooze(): (dueAt: number) => Promise<void> {
  const { t } = useTranslation();
  const { reminders } = useAccount();
  const confirmSave = useSaveFeedback();
  return useAction(
    async (dueAt: number) => {
      const isSet = await reminders.snoozeDoses(dueAt);
      confirmSave(
        isSet
          ? t('doseReminders.snoozed', { count: SNOOZE_MINUTES })
          : t('doseReminders.notSnoozed'),
      );
    },
    { showsErrorToast: true },
  ).run;
}

/** Handles a notification's Snooze action, and passes the target of a tap to `onOpen`. */
export function useReminderResponses(onOpen: (target: ReminderTarget) => void): void {
  const { notifications } = useAccount().adapters;
  const snooze = useSnooze();
  const handleResponse = useEffectEvent(({ action, target }: NotificationResponse) => {
    if (action === 'snooze' && target.type === 'doses') void snooze(target.dueAt);
    else onOpen(target);
  });
  useEffect(
    () => notifications.subscribeToResponses((response) => handleResponse(response)),
    [notifications],
  );
}
