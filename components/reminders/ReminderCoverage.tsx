import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useReminderSettings } from '@/hooks/useReminderSettings';
import { TEST_REMINDER_DELAY_SECONDS } from '@/services/reminders/reminderService';

import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** How far ahead this phone's reminders are set, and a way to test them. */
export function ReminderCoverage(): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useAccount();
  const { describeInstant } = useDateLabels();
  const confirmSave = useSaveFeedback();
  const { settings, status } = useReminderSettings();
  const testing = useAction(
    async () => {
      await reminders.sendTestReminder();
      confirmSave(t('doseReminders.testSent', { count: TEST_REMINDER_DELAY_SECONDS }));
    },
    { showsErrorToast: true },
  );
  if (!settings.isEnabled || status.permissions?.status !== 'granted') return null;

  const { coveredUntil, hasFailed } = status;
  return (
    <ListCard caption={t('doseReminders.caption')}>
      {!hasFailed && (
        <ListRow
          leading={<IconBadge icon="notifications" size={44} />}
          title={
            coveredUntil
              ? t('doseReminders.coveredUntil', { time: describeInstant(coveredUntil) })
              : t('doseReminders.nothingAhead')
          }
          subtitle={coveredUntil ? t('doseReminders.renewal') : undefined}
        />
      )}
      <ListRow
        title={t('doseReminders.sendTest')}
        titleColor="accent"
        trailing={null}
        onPress={testing.run}
      />
    </ListCard>
  );
}
