import * as ExpoNotifications from 'expo-notifications';
import { Linking } from 'react-native';

import { reminderTargetSchema, type ReminderTarget } from '@/domain/reminders/settings';
import type { Unsubscribe } from '@/utils/observable';

const DOSE_CHANNEL_ID = 'doses';
const CHECK_IN_CHANNEL_ID = 'checkIns';
const DOSE_CATEGORY_ID = 'doses';
const SNOOZE_ACTION_ID = 'snooze';

export interface NotificationRequest {
  /** Scheduling a pending id again replaces that notification. */
  id: string;
  fireAt: number;
  title: string;
  body: string;
  target: ReminderTarget;
}

export interface NotificationResponse {
  action: 'open' | 'snooze';
  target: ReminderTarget;
}

export interface NotificationPermissions {
  /** `askable` is not granted, but the system would show its prompt. */
  status: 'granted' | 'askable' | 'denied';
  /** Without exact alarms, Android delivers up to an hour late. Always true on iOS. */
  allowsExactAlarms: boolean;
}

export interface NotificationLabels {
  doseChannel: string;
  checkInChannel: string;
  snoozeAction: string;
}

export interface Notifications {
  /** Call it first: Android shows no permission prompt until a channel exists. */
  configure(labels: NotificationLabels): Promise<void>;
  getPermissions(): Promise<NotificationPermissions>;
  requestPermission(): Promise<void>;
  /** Opens the system's page for exact alarms, and resolves when the user returns. */
  requestExactAlarms(): Promise<void>;
  openSystemSettings(): Promise<void>;
  listPendingIds(): Promise<string[]>;
  listDelivered(): Promise<{ id: string; target: ReminderTarget }[]>;
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  /** Cancels the pending notifications and dismisses the delivered ones. */
  removeAllNotifications(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}

function readTarget({ request }: ExpoNotifications.Notification): ReminderTarget | undefined {
  return reminderTargetSchema.safeParse(request.content.data).data;
}

async function configureNotifications(labels: NotificationLabels): Promise<void> {
  const { AndroidImportance } = ExpoNotifications;
  // Without a handler, a reminder that fires while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  await ExpoNotifications.setNotificationChannelAsync(DOSE_CHANNEL_ID, {
    name: labels.doseChannel,
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await ExpoNotifications.setNotificationChannelAsync(CHECK_IN_CHANNEL_ID, {
    name: labels.checkInChannel,
    importance: AndroidImportance.DEFAULT,
  });
  // Action listeners do not run in a killed app, so the action opens it.
  await ExpoNotifications.setNotificationCategoryAsync(DOSE_CATEGORY_ID, [
    {
      identifier: SNOOZE_ACTION_ID,
      buttonTitle: labels.snoozeAction,
      options: { opensAppToForeground: true },
    },
  ]);
}

async function getPermissions(): Promise<NotificationPermissions> {
  const [{ granted, canAskAgain }, exactAlarms, channel] = await Promise.all([
    ExpoNotifications.getPermissionsAsync(),
    ExpoNotifications.getExactAlarmPermissionsAsync(),
    ExpoNotifications.getNotificationChannelAsync(DOSE_CHANNEL_ID),
  ]);
  const allowsExactAlarms = exactAlarms.granted;
  if (!granted) return { status: canAskAgain ? 'askable' : 'denied', allowsExactAlarms };
  // Android lets the user block one channel while the app stays allowed.
  const isChannelBlocked = channel?.importance === ExpoNotifications.AndroidImportance.NONE;
  return { status: isChannelBlocked ? 'denied' : 'granted', allowsExactAlarms };
}

async function scheduleNotification(request: NotificationRequest): Promise<void> {
  const { id, fireAt, title, body, target } = request;
  const isCheckIn = target.type === 'checkIn';
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: target,
      sound: true,
      interruptionLevel: isCheckIn ? 'active' : 'timeSensitive',
      ...(target.type === 'doses' && { categoryIdentifier: DOSE_CATEGORY_ID }),
    },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: isCheckIn ? CHECK_IN_CHANNEL_ID : DOSE_CHANNEL_ID,
      delivery: isCheckIn ? 'bestEffort' : 'alarmClock',
    },
  });
}

export function createExpoNotifications(): Notifications {
  // The response that launched the app can arrive both as the last response and as an event.
  const handledResponseKeys = new Set<string>();

  function subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe {
    function handleResponse(response: ExpoNotifications.NotificationResponse): void {
      const { notification, actionIdentifier } = response;
      const key = `${notification.request.identifier} ${notification.date} ${actionIdentifier}`;
      const target = readTarget(notification);
      ExpoNotifications.clearLastNotificationResponse();
      if (!target || handledResponseKeys.has(key)) return;
      handledResponseKeys.add(key);
      // Android leaves a notification in the tray after one of its actions.
      ExpoNotifications.dismissNotificationAsync(notification.request.identifier).catch(
        () => undefined,
      );
      listener({ action: actionIdentifier === SNOOZE_ACTION_ID ? 'snooze' : 'open', target });
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  }

  return {
    configure: configureNotifications,
    getPermissions,
    async requestPermission() {
      await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
    },
    async requestExactAlarms() {
      await ExpoNotifications.requestExactAlarmPermissionsAsync();
    },
    openSystemSettings: () => Linking.openSettings(),
    async listPendingIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async listDelivered() {
      const notifications = await ExpoNotifications.getPresentedNotificationsAsync();
      return notifications.flatMap((notification) => {
        const target = readTarget(notification);
        return target ? [{ id: notification.request.identifier, target }] : [];
      });
    },
    scheduleNotification,
    cancelNotification: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    dismissNotification: (id) => ExpoNotifications.dismissNotificationAsync(id),
    async removeAllNotifications() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    subscribeToResponses,
  };
}
