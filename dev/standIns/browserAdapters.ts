import { createExpoAdapters, type Adapters } from '@/adapters';
import type { Network } from '@/adapters/network';
import type { Printer } from '@/adapters/printer';
import type { SecureStorage } from '@/adapters/secureStorage';
import type { TextSize } from '@/adapters/textSize';

import { browserDialer } from './browserDialer';
import { browserFiles } from './browserFiles';
import { createBrowserNotifications } from './browserNotifications';
import { browserPdf } from './browserPdf';
import { browserPhotos } from './browserPhotos';
import { BrowserPicker } from './BrowserPicker';

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

const network: Network = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

/** Shows the document in a new tab. */
const printer: Printer = {
  async printHtml(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};

/** react-native-web always reports a font scale of 1, so the root font size stands in. */
const textSize: TextSize = {
  getFontScale: () => parseFloat(document.documentElement.style.fontSize || '16') / 16,
  subscribe(listener) {
    window.addEventListener('resize', listener);
    return () => window.removeEventListener('resize', listener);
  },
};

/** The Expo adapters, with a stand-in for each that a browser cannot run. */
export function createBrowserAdapters(): Adapters {
  return {
    ...createExpoAdapters(),
    dialer: browserDialer,
    files: browserFiles,
    secureStorage,
    network,
    notifications: createBrowserNotifications(),
    backgroundTask: { registerTask: () => undefined },
    pdf: browserPdf,
    photos: browserPhotos,
    printer,
    textSize,
    dateTimePicker: { presentation: 'inline', Picker: BrowserPicker },
    screenCapture: { blockCapture: () => () => undefined },
  };
}
