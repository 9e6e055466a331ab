import { useAdapters } from '@/context/AdaptersContext';
import { toLocalDateTime } from '@/domain/time';

import { useDateLabels } from './useDateLabels';

/** Returns a function that names the day of a server's ISO timestamp on this phone's calendar. */
export function useDescribeTimestamp(): (isoText: string) => string {
  const { clock } = useAdapters();
  const { describeDate } = useDateLabels();
  return (isoText) => {
    const timeZone = clock.getTimeZone();
    const today = toLocalDateTime(clock.getNow(), timeZone).date;
    return describeDate(toLocalDateTime(Date.parse(isoText), timeZone).date, today);
  };
}
