import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { expoBackgroundTask } from '@/adapters/backgroundTask';
import { createExpoNotifications } from '@/adapters/notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => undefined),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const expo = jest.mocked(ExpoNotifications);
const FIRE_AT = Date.parse('2027-03-27T07:00Z');
const TEXT = { title: 'Title', body: 'Body' };
const DOSE_TARGET = { type: 'doses', dueAt: FIRE_AT } as const;
const LABELS = { doseChannel: 'Doses', checkInChannel: 'Check-in', snoozeAction: 'Snooze' };

beforeEach(() => jest.clearAllMocks());

function buildResponse(actionIdentifier: string, data: object = DOSE_TARGET) {
  const notification = { date: FIRE_AT, request: { identifier: 'doses-1', content: { data } } };
  return { actionIdentifier, notification } as ExpoNotifications.NotificationResponse;
}

test('a dose reminder is a time-sensitive alarm at a fixed instant, with the Snooze category', async () => {
  const request = { id: 'doses-1', fireAt: FIRE_AT, ...TEXT, target: DOSE_TARGET };

  await createExpoNotifications().scheduleNotification(request);

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'doses-1',
    content: {
      ...TEXT,
      data: DOSE_TARGET,
      sound: true,
      interruptionLevel: 'timeSensitive',
      categoryIdentifier: 'doses',
    },
    trigger: { type: 'date', date: FIRE_AT, channelId: 'doses', delivery: 'alarmClock' },
  });
});

test('a check-in reminder is an ordinary notification on its own channel', async () => {
  const target = { type: 'checkIn', profileId: 'profile' } as const;

  await createExpoNotifications().scheduleNotification({
    id: 'check-in',
    fireAt: FIRE_AT,
    ...TEXT,
    target,
  });

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'check-in',
    content: { ...TEXT, data: target, sound: true, interruptionLevel: 'active' },
    trigger: { type: 'date', date: FIRE_AT, channelId: 'checkIns', delivery: 'bestEffort' },
  });
});

test('the dose channel has high importance', async () => {
  await createExpoNotifications().configure(LABELS);

  expect(expo.setNotificationChannelAsync).toHaveBeenCalledWith('doses', {
    name: 'Doses',
    importance: ExpoNotifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
});

test('the Snooze action opens the app', async () => {
  await createExpoNotifications().configure(LABELS);

  expect(expo.setNotificationCategoryAsync).toHaveBeenCalledWith('doses', [
    { identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground: true } },
  ]);
});

test('a reminder is shown while the app is open', async () => {
  await createExpoNotifications().configure(LABELS);

  const handler = expo.setNotificationHandler.mock.calls[0]?.[0];
  const behavior = await handler?.handleNotification(buildResponse('').notification);
  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test.each([
  [{ granted: true }, null, 'granted'],
  [{ granted: false, canAskAgain: true }, null, 'askable'],
  [{ granted: false, canAskAgain: false }, null, 'denied'],
  [{ granted: true }, { importance: ExpoNotifications.AndroidImportance.NONE }, 'denied'],
])('the permission %j with the channel %j is %s', async (permission, channel, expected) => {
  expo.getPermissionsAsync.mockResolvedValue(permission as never);
  expo.getNotificationChannelAsync.mockResolvedValue(channel as never);
  expo.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false } as never);

  expect(await createExpoNotifications().getPermissions()).toEqual({
    status: expected,
    allowsExactAlarms: false,
  });
});

test('the response that launched the app is reported once, though it also arrives as an event', () => {
  const listener = jest.fn();
  expo.getLastNotificationResponse.mockReturnValueOnce(buildResponse('snooze'));

  createExpoNotifications().subscribeToResponses(listener);
  expo.addNotificationResponseReceivedListener.mock.calls[0]?.[0](buildResponse('snooze'));

  expect(listener.mock.calls).toEqual([[{ action: 'snooze', target: DOSE_TARGET }]]);
});

test('a response with unknown data is ignored', () => {
  const listener = jest.fn();
  expo.getLastNotificationResponse.mockReturnValueOnce(buildResponse('default', { url: '/' }));

  createExpoNotifications().subscribeToResponses(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('removing all notifications covers the pending and the delivered ones', async () => {
  await createExpoNotifications().removeAllNotifications();

  expect(expo.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(expo.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the background task is registered to run hourly', () => {
  expoBackgroundTask.registerTask(async () => undefined);

  expect(registerTaskAsync).toHaveBeenCalledWith('refresh-reminders', { minimumInterval: 60 });
});

test('a background run that rejects reports failure', async () => {
  expoBackgroundTask.registerTask(() => Promise.reject(new Error('locked')));

  const runTask = jest.mocked(defineTask).mock.calls[0]?.[1];
  expect(await runTask?.({} as never)).toBe(BackgroundTaskResult.Failed);
});
