import { getCalendars, getLocales } from 'expo-localization';

import { createFormatter, type Formatter } from '@/utils/format';

export interface Locale {
  /** Formats by the phone's current settings, for text that is built outside React. */
  getFormatter(): Formatter;
}

export const expoLocale: Locale = {
  getFormatter: () =>
    createFormatter(getLocales()[0].languageTag, getCalendars()[0].uses24hourClock),
};
