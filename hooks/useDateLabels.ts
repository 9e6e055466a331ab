import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AdaptersContext';
import { useFormatter } from '@/context/FormatContext';
import { countDaysBetween, toLocalDateTime, type LocalDate } from '@/domain/time';

interface DateLabels {
  /** "Today", "Yesterday", "Tomorrow" or the date, with its year if that is not the current one. */
  describeDate(date: LocalDate, today: LocalDate): string;
  /** The day and time of `instant` on this phone's clock, such as "Today, 08:00". */
  describeInstant(instant: number): string;
}

export function useDateLabels(): DateLabels {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { formatDate, formatTime } = useFormatter();

  function describeDate(date: LocalDate, today: LocalDate): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === -1) return t('common.yesterday');
    if (dayOffset === 1) return t('common.tomorrow');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'shortWithWeekday' : 'medium');
  }

  function describeInstant(instant: number): string {
    const timeZone = clock.getTimeZone();
    const { date, time } = toLocalDateTime(instant, timeZone);
    const today = toLocalDateTime(clock.getNow(), timeZone).date;
    return t('common.dateAndTime', { date: describeDate(date, today), time: formatTime(time) });
  }

  return { describeDate, describeInstant };
}
