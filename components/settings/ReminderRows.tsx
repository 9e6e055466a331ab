import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useReminderSettings } from '@/hooks/useReminderSettings';

import { ListCard } from '../ui/Card';
import { IconBadge } from '../ui/Icon';
import { SwitchRow } from '../ui/ListRow';

export function ReminderRows(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useReminderSettings();
  const saving = useAction(updateSettings, { showsErrorToast: true });
  return (
    <ListCard caption={t('settings.notifications')}>
      <SwitchRow
        leading={<IconBadge icon="notifications" color="orange" />}
        title={t('settings.reminders')}
        subtitle={t(settings.isEnabled ? 'settings.remindersOn' : 'settings.remindersOff')}
        value={settings.isEnabled}
        onChange={(isEnabled) => saving.run({ isEnabled })}
      />
      <SwitchRow
        leading={<IconBadge icon="medkit" color="orange" />}
        title={t('settings.medicineNames')}
        subtitle={t('settings.medicineNamesHint')}
        disabled={!settings.isEnabled}
        value={settings.showsMedicineNames}
        onChange={(showsMedicineNames) => saving.run({ showsMedicineNames })}
      />
    </ListCard>
  );
}
