import { useEffect, useState } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { MINUTE_MS, toLocalDateTime, type LocalDateTime } from '@/domain/time';

/** Returns epoch milliseconds, renewed at the start of each minute and when the app resumes. */
export function useNow(): number {
  const { clock, lifecycle } = useAdapters();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getNow());
    const timer = setTimeout(updateNow, MINUTE_MS - (now % MINUTE_MS));
    const unsubscribe = lifecycle.subscribeToForeground(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, now]);

  return now;
}

export function useLocalNow(timeZone: string): LocalDateTime {
  return toLocalDateTime(useNow(), timeZone);
}
