import { expoBackgroundTask, type BackgroundTask } from './backgroundTask';
import { expoClipboard, type Clipboard } from './clipboard';
import { expoClock, type Clock } from './clock';
import { expoDateTimePicker, type DateTimePicker } from './dateTimePicker';
import { expoDevice, type Device } from './device';
import { expoDialer, type Dialer } from './dialer';
import { expoFiles, type Files } from './files';
import { expoHaptics, type Haptics } from './haptics';
import { expoKeyValueStorage, type KeyValueStorage } from './keyValueStorage';
import { expoLifecycle, type Lifecycle } from './lifecycle';
import { expoLocale, type Locale } from './locale';
import { expoLocation, type Location } from './location';
import { createExpoNetwork, type Network } from './network';
import { createExpoNotifications, type Notifications } from './notifications';
import { expoPdf, type Pdf } from './pdf';
import { expoPhotos, type Photos } from './photos';
import { expoPrinter, type Printer } from './printer';
import { expoScreenCapture, type ScreenCapture } from './screenCapture';
import { expoSecureStorage, type SecureStorage } from './secureStorage';
import { expoSqlite, type Sqlite } from './sqlite';
import { expoTextSize, type TextSize } from './textSize';
import { expoWebBrowser, type WebBrowser } from './webBrowser';

/** The phone capabilities that services use. */
export interface ServiceAdapters {
  clock: Clock;
  device: Device;
  files: Files;
  keyValueStorage: KeyValueStorage;
  lifecycle: Lifecycle;
  locale: Locale;
  network: Network;
  notifications: Notifications;
  photos: Photos;
  secureStorage: SecureStorage;
  sqlite: Sqlite;
}

/** Every phone capability. An entry point passes these to createAppRoot. */
export interface Adapters extends ServiceAdapters {
  backgroundTask: BackgroundTask;
  clipboard: Clipboard;
  dateTimePicker: DateTimePicker;
  dialer: Dialer;
  haptics: Haptics;
  pdf: Pdf;
  location: Location;
  printer: Printer;
  screenCapture: ScreenCapture;
  textSize: TextSize;
  webBrowser: WebBrowser;
}

export function createExpoAdapters(): Adapters {
  return {
    clock: expoClock,
    device: expoDevice,
    files: expoFiles,
    keyValueStorage: expoKeyValueStorage,
    lifecycle: expoLifecycle,
    locale: expoLocale,
    network: createExpoNetwork(),
    notifications: createExpoNotifications(),
    photos: expoPhotos,
    secureStorage: expoSecureStorage,
    sqlite: expoSqlite,

    backgroundTask: expoBackgroundTask,
    clipboard: expoClipboard,
    dateTimePicker: expoDateTimePicker,
    dialer: expoDialer,
    haptics: expoHaptics,
    pdf: expoPdf,
    location: expoLocation,
    printer: expoPrinter,
    screenCapture: expoScreenCapture,
    textSize: expoTextSize,
    webBrowser: expoWebBrowser,
  };
}
