import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useReminderSettings } from '@/hooks/useReminderSettings';
import { getReminderProblem } from '@/services/reminders/reminderProblems';

import { Banner } from '../ui/Banner';

/** Says why reminders would not arrive on time, and leads to the fix. */
export function ReminderBanner({ showsOffState = true }: { showsOffState?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { reminders, adapters } = useAccount();
  const { settings, status } = useReminderSettings();
  const problem = getReminderProblem(settings, status);
  const fixes = {
    off: () => reminders.updateSettings({ isEnabled: true }),
    askable: reminders.requestPermission,
    denied: adapters.notifications.openSystemSettings,
    failed: reminders.reconcile,
    inexact: adapters.notifications.requestExactAlarms,
  };
  const fixing = useAction(
    async (fix: () => Promise<void>) => {
      await fix();
      await reminders.reconcile();
    },
    { showsErrorToast: true },
  );
  if (!problem || (problem === 'off' && !showsOffState)) return null;

  return (
    <Banner
      tone={problem === 'off' || problem === 'askable' ? 'info' : 'warning'}
      icon={problem === 'askable' ? 'notifications' : 'notifications-off'}
      title={t(`doseReminders.problems.${problem}.title`)}
      message={t(`doseReminders.problems.${problem}.message`)}
      action={{
        label: t(`doseReminders.problems.${problem}.action`),
        onPress: () => fixing.run(fixes[problem]),
      }}
    />
  );
}
