import type {
  NotificationPermissions,
  NotificationRequest,
  NotificationResponse,
  Notifications,
} from '@/adapters/notifications';
import { createEmitter } from '@/utils/observable';

const IOS_PENDING_LIMIT = 64;

export interface FakeNotificationState {
  permissions: NotificationPermissions;
  /** What the user answers to the system's prompt. */
  promptAnswer: 'granted' | 'denied';
  pending: NotificationRequest[];
  delivered: NotificationRequest[];
}

/** A notification scheduler in memory. Like iOS, it keeps only the 64 that were added last. */
export class FakeNotifications implements Notifications {
  state: FakeNotificationState = {
    permissions: { status: 'askable', allowsExactAlarms: true },
    promptAnswer: 'granted',
    pending: [],
    delivered: [],
  };
  readonly changes = createEmitter();
  private readonly responses = createEmitter<NotificationResponse>();

  constructor(private readonly getNow: () => number) {}

  updateState(changes: Partial<FakeNotificationState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }

  updatePermissions(changes: Partial<NotificationPermissions>): void {
    this.updateState({ permissions: { ...this.state.permissions, ...changes } });
  }

  /** Delivers the pending notifications whose time has come. Until then they stay pending. */
  deliverDueNotifications(): void {
    const { pending, delivered, permissions } = this.state;
    const due = pending.filter(({ fireAt }) => fireAt <= this.getNow());
    if (due.length === 0) return;
    this.updateState({
      pending: pending.filter((request) => !due.includes(request)),
      delivered: permissions.status === 'granted' ? [...delivered, ...due] : delivered,
    });
  }

  respondTo({ id, target }: NotificationRequest, action: NotificationResponse['action']): void {
    void this.dismissNotification(id);
    this.responses.emit({ action, target });
  }

  configure = async (): Promise<void> => undefined;
  getPermissions = async (): Promise<NotificationPermissions> => this.state.permissions;
  requestPermission = async (): Promise<void> =>
    this.updatePermissions({ status: this.state.promptAnswer });
  requestExactAlarms = async (): Promise<void> =>
    this.updatePermissions({ allowsExactAlarms: true });
  openSystemSettings = async (): Promise<void> => this.updatePermissions({ status: 'granted' });
  listPendingIds = async (): Promise<string[]> => this.state.pending.map(({ id }) => id);
  listDelivered = async (): Promise<NotificationRequest[]> => this.state.delivered;
  subscribeToResponses = this.responses.subscribe;

  scheduleNotification = async (request: NotificationRequest): Promise<void> => {
    const others = this.state.pending.filter(({ id }) => id !== request.id);
    this.updateState({ pending: [...others, request].slice(-IOS_PENDING_LIMIT) });
  };

  cancelNotification = async (id: string): Promise<void> =>
    this.updateState({ pending: this.state.pending.filter((request) => request.id !== id) });

  dismissNotification = async (id: string): Promise<void> =>
    this.updateState({ delivered: this.state.delivered.filter((request) => request.id !== id) });

  removeAllNotifications = async (): Promise<void> =>
    this.updateState({ pending: [], delivered: [] });
}
