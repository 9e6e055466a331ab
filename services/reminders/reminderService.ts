import { Mutex } from 'async-mutex';

import type { NotificationPermissions, NotificationRequest } from '@/adapters/notifications';
import { AppError } from '@/api/errors';
import { DOSE_KINDS } from '@/domain/medications/records';
import { profileKind } from '@/domain/profiles';
import {
  createDoseFinder,
  getSnoozeId,
  planReminders,
  type PlanInput,
} from '@/domain/reminders/plan';
import {
  DEFAULT_REMINDER_SETTINGS,
  SNOOZE_MS,
  type ReminderSettings,
  type ReminderTarget,
  type Snooze,
} from '@/domain/reminders/settings';
import { DAY_MS } from '@/domain/time';
import { entryKind, trackerKind } from '@/domain/trackers/records';
import { i18n } from '@/locales';
import { readSetting, writeSetting, type Setting } from '@/storage/settings';
import { coalesceRuns } from '@/utils/async';
import { createObservable, type Observable } from '@/utils/observable';

import type { AccountCore } from '../session/accountCore';
import { loadPlanRecords, type PlanRecords } from './planRecords';
import { buildNotificationRequest } from './reminderText';

export const TEST_REMINDER_DELAY_SECONDS = 5;

const SETTINGS: Setting<Partial<ReminderSettings>> = { name: 'reminders', defaultValue: {} };
const SNOOZES: Setting<Snooze[]> = { name: 'snoozes', defaultValue: [] };
const DOSE_REMINDER_KINDS = [profileKind, ...DOSE_KINDS];
const ALL_REMINDER_KINDS = [...DOSE_REMINDER_KINDS, trackerKind, entryKind];

export interface ReminderStatus {
  /** `null` until the system has been asked. */
  permissions: NotificationPermissions | null;
  /** Every dose up to this instant has a reminder. `null` if no dose has one. */
  coveredUntil: number | null;
  /** Whether the last run left the system's notifications different from the plan. */
  hasFailed: boolean;
}

export interface ReminderService {
  settings: Observable<ReminderSettings>;
  status: Observable<ReminderStatus>;
  /** Makes the system's notifications match the plan. It never rejects, and runs never overlap. */
  reconcile(): Promise<void>;
  /** Saves `changes`, and asks for permission if they turn a reminder on. */
  updateSettings(changes: Partial<ReminderSettings>): Promise<void>;
  /** Shows the system's prompt if reminders are on and the system would show it. */
  requestPermission(): Promise<void>;
  /** Returns false if the doses of `dueAt` need no reminder any more. */
  snoozeDoses(dueAt: number): Promise<boolean>;
  sendTestReminder(): Promise<void>;
  stop(): Promise<void>;
  eraseDeviceData(): Promise<void>;
}

export async function startReminderService(core: AccountCore): Promise<ReminderService> {
  const { adapters, database, records } = core;
  const { clock, notifications } = adapters;
  const settings = createObservable<ReminderSettings>({
    ...DEFAULT_REMINDER_SETTINGS,
    ...(await readSetting(database, SETTINGS)),
  });
  const status = createObservable<ReminderStatus>({
    permissions: null,
    coveredUntil: null,
    hasFailed: false,
  });
  const settingsMutex = new Mutex();
  // Empty at launch, so everything is added again: Android lists alarms that it has cancelled.
  let sentRequests = new Map<string, string>();
  let isConfigured = false;
  let isStopped = false;
  let testAt: number | null = null;

  async function readPermissions(): Promise<NotificationPermissions> {
    if (!isConfigured) {
      await notifications.configure({
        doseChannel: i18n.t('notifications.doseChannel'),
        checkInChannel: i18n.t('notifications.checkInChannel'),
        snoozeAction: i18n.t('notifications.snoozeAction'),
      });
      isConfigured = true;
    }
    return notifications.getPermissions();
  }

  async function loadPlanInput(): Promise<PlanInput & PlanRecords> {
    return {
      ...(await loadPlanRecords(records, settings.getValue(), clock.getNow())),
      snoozes: await readSetting(database, SNOOZES),
      pendingIds: new Set(await notifications.listPendingIds()),
      settings: settings.getValue(),
      testAt,
      now: clock.getNow(),
    };
  }

  /** Returns whether every request succeeded. One failure does not keep the others from being set. */
  async function scheduleRequests(
    requests: NotificationRequest[],
    pendingIds: ReadonlySet<string>,
  ): Promise<boolean> {
    const previousRequests = sentRequests;
    sentRequests = new Map();
    for (const request of requests) {
      const content = JSON.stringify(request);
      const isCurrent = pendingIds.has(request.id) && previousRequests.get(request.id) === content;
      try {
        // One that is past its time is waiting for an inexact alarm, and would not be accepted again.
        if (!isCurrent && request.fireAt > clock.getNow()) {
          await notifications.scheduleNotification(request);
        }
        sentRequests.set(request.id, content);
      } catch {
        continue;
      }
    }
    return sentRequests.size === requests.length;
  }

  async function dismissCompletedReminders(input: PlanInput & PlanRecords): Promise<void> {
    const { listDosesAt } = createDoseFinder(input);
    function isCompleted(target: ReminderTarget): boolean {
      if (target.type === 'checkIn') return input.checkedInProfileIds.includes(target.profileId);
      const isRecent = target.type === 'doses' && target.dueAt > input.now - DAY_MS;
      return isRecent && listDosesAt(target.dueAt).length === 0;
    }
    for (const { id, target } of await notifications.listDelivered()) {
      if (isCompleted(target)) await notifications.dismissNotification(id);
    }
  }

  async function applyPlan(): Promise<ReminderStatus> {
    const permissions = await readPermissions();
    if (permissions.allowsExactAlarms !== status.getValue().permissions?.allowsExactAlarms) {
      sentRequests.clear();
    }
    const input = await loadPlanInput();
    const { reminders, coveredUntil } = planReminders(input);

    // Cancelling first keeps the number of pending notifications within the limit throughout.
    const plannedIds = new Set(reminders.map(({ id }) => id));
    for (const id of input.pendingIds) {
      if (!plannedIds.has(id)) await notifications.cancelNotification(id);
    }
    if (permissions.status !== 'granted') {
      return { permissions, coveredUntil: null, hasFailed: false };
    }

    const textOptions = {
      profiles: input.profiles,
      showsMedicineNames: input.settings.showsMedicineNames,
      formatter: adapters.locale.getFormatter(),
    };
    const requests = reminders.map((reminder) => buildNotificationRequest(reminder, textOptions));
    const isComplete = await scheduleRequests(requests, input.pendingIds);
    await dismissCompletedReminders(input);
    return { permissions, coveredUntil: isComplete ? coveredUntil : null, hasFailed: !isComplete };
  }

  const reconcile = coalesceRuns(async () => {
    if (isStopped) return;
    status.setValue(
      await applyPlan().catch(() => ({
        ...status.getValue(),
        coveredUntil: null,
        hasFailed: true,
      })),
    );
  });

  async function requireReconciled(): Promise<void> {
    await reconcile();
    const { hasFailed, permissions } = status.getValue();
    if (hasFailed || permissions?.status !== 'granted') throw new AppError('reminder_not_set');
  }

  async function requestPermission(): Promise<void> {
    if (settings.getValue().isEnabled && (await readPermissions()).status === 'askable') {
      await notifications.requestPermission();
    }
    await reconcile();
  }

  const subscriptions = [
    records.subscribe(({ kindNames }) => {
      const hasCheckIns = Object.keys(settings.getValue().checkInTimes).length > 0;
      const watchedKinds = hasCheckIns ? ALL_REMINDER_KINDS : DOSE_REMINDER_KINDS;
      if (watchedKinds.some(({ name }) => kindNames.has(name))) void reconcile();
    }),
    adapters.lifecycle.subscribeToForeground(() => void reconcile()),
  ];
  void reconcile();

  return {
    settings,
    status,
    reconcile,
    requestPermission,
    async updateSettings(changes) {
      await settingsMutex.runExclusive(async () => {
        const nextSettings = { ...settings.getValue(), ...changes };
        await writeSetting(database, SETTINGS, nextSettings);
        settings.setValue(nextSettings);
      });
      const turnsOn = changes.isEnabled || Object.keys(changes.checkInTimes ?? {}).length > 0;
      await (turnsOn ? requestPermission() : reconcile());
    },
    async snoozeDoses(dueAt) {
      await settingsMutex.runExclusive(async () => {
        const now = clock.getNow();
        const otherSnoozes = (await readSetting(database, SNOOZES)).filter(
          (snooze) => snooze.dueAt !== dueAt && snooze.fireAt > now - DAY_MS,
        );
        await writeSetting(database, SNOOZES, [
          ...otherSnoozes,
          { dueAt, fireAt: now + SNOOZE_MS },
        ]);
      });
      await requireReconciled();
      return sentRequests.has(getSnoozeId(dueAt));
    },
    async sendTestReminder() {
      testAt = clock.getNow() + TEST_REMINDER_DELAY_SECONDS * 1000;
      await requireReconciled();
    },
    async stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      isStopped = true;
      // This waits for a run in progress, which could otherwise schedule after an erasure.
      await reconcile();
    },
    eraseDeviceData: () => notifications.removeAllNotifications(),
  };
}
