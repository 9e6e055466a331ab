import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { english } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders text, not markup. HTML documents escape their own values.
  interpolation: { escapeValue: false },
});
