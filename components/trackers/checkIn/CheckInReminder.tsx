import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useFormatter } from '@/context/FormatContext';
import type { LocalTime } from '@/domain/time';
import { useAction } from '@/hooks/useAction';
import { useReminderSettings } from '@/hooks/useReminderSettings';

import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { PickerButton } from '../../ui/DateTimeField';
import { IconBadge } from '../../ui/Icon';
import { SwitchRow } from '../../ui/ListRow';

const DEFAULT_TIME = '19:00';

export function CheckInReminder({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const { formatTime } = useFormatter();
  const { settings, status, setCheckInTime, updateSettings } = useReminderSettings();
  const time = settings.checkInTimes[profileId];
  const saving = useAction((next: LocalTime | null) => setCheckInTime(profileId, next), {
    showsErrorToast: true,
  });
  const permission = status.permissions?.status ?? 'granted';
  const isDenied = settings.isEnabled && permission === 'denied';
  const unblocking = useAction(
    () => (isDenied ? notifications.openSystemSettings() : updateSettings({ isEnabled: true })),
    { showsErrorToast: true },
  );

  return (
    <>
      <Card isFlush>
        <SwitchRow
          leading={<IconBadge icon="notifications" />}
          title={t('checkIn.reminder')}
          subtitle={t('checkIn.reminderHint')}
          value={time !== undefined}
          onChange={(isOn) => saving.run(isOn ? DEFAULT_TIME : null)}
        />
        {time && (
          <View style={{ padding: SPACING.md, paddingTop: SPACING.xs }}>
            <PickerButton
              mode="time"
              label={t('checkIn.reminderTime')}
              value={time}
              text={formatTime(time)}
              onChange={saving.run}
            />
          </View>
        )}
      </Card>
      {time && !saving.isRunning && (!settings.isEnabled || permission !== 'granted') && (
        <Banner
          tone="warning"
          icon="notifications-off"
          message={t(isDenied ? 'checkIn.reminderDenied' : 'checkIn.remindersOff')}
          action={{
            label: t(isDenied ? 'doseReminders.openSettings' : 'doseReminders.turnOn'),
            onPress: unblocking.run,
          }}
        />
      )}
    </>
  );
}
