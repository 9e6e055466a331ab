import type { NotificationRequest } from '@/adapters/notifications';
import type { Profile } from '@/domain/profiles';
import type { Reminder } from '@/domain/reminders/plan';
import { i18n } from '@/locales';
import { groupBy } from '@/utils/collections';
import type { Formatter } from '@/utils/format';

import { createMedicationLabels } from '../medicationLabels';

interface TextOptions {
  profiles: readonly Profile[];
  /** The system stores and shows the text unencrypted, so without this it names nobody. */
  showsMedicineNames: boolean;
  formatter: Formatter;
}

type ReminderText = Pick<NotificationRequest, 'title' | 'body'>;

function getProfileName({ profiles }: TextOptions, profileId: string): string {
  return profiles.find(({ id }) => id === profileId)?.displayName ?? '';
}

function describeDoses({ doses, isFinal }: Reminder, options: TextOptions): ReminderText {
  const { formatter, showsMedicineNames } = options;
  const { formatAmount } = createMedicationLabels(i18n.t, formatter);
  const time = [...new Set(doses.map((dose) => formatter.formatTime(dose.time)))].join(', ');
  const namedLines = [...groupBy(doses, (dose) => dose.medication.profileId)].map(
    ([profileId, profileDoses]) =>
      i18n.t('notifications.dosesOf', {
        name: getProfileName(options, profileId),
        doses: profileDoses
          .map((dose) => `${dose.medication.name} ${formatAmount(dose)}`)
          .join(', '),
      }),
  );
  const doseLines = showsMedicineNames ? namedLines : [i18n.t('notifications.dosesBody')];
  return {
    title: i18n.t('notifications.dosesTitle', { time }),
    body: isFinal ? i18n.t('notifications.finalBody') : doseLines.join('\n'),
  };
}

function describeReminder(reminder: Reminder, options: TextOptions): ReminderText {
  switch (reminder.target.type) {
    case 'doses':
      return describeDoses(reminder, options);
    case 'checkIn': {
      const name = getProfileName(options, reminder.target.profileId);
      return {
        title: options.showsMedicineNames
          ? i18n.t('notifications.namedCheckInTitle', { name })
          : i18n.t('notifications.checkInTitle'),
        body: i18n.t('notifications.checkInBody'),
      };
    }
    case 'test':
      return { title: i18n.t('notifications.testTitle'), body: i18n.t('notifications.testBody') };
  }
}

export function buildNotificationRequest(
  reminder: Reminder,
  options: TextOptions,
): NotificationRequest {
  const { id, fireAt, target } = reminder;
  return { id, fireAt, target, ...describeReminder(reminder, options) };
}
