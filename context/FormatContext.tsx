import { useCalendars, useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { createFormatter, type Formatter } from '@/utils/format';

import { createRequiredContext } from './createRequiredContext';

const [FormatContext, useFormatter] = createRequiredContext<Formatter>('FormatContext');
export { useFormatter };

export function FormatProvider({ children }: PropsWithChildren): ReactNode {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const formatter = useMemo(
    () => createFormatter(languageTag, uses24hourClock),
    [languageTag, uses24hourClock],
  );
  return <FormatContext value={formatter}>{children}</FormatContext>;
}
