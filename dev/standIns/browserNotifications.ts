import type { NotificationRequest, Notifications } from '@/adapters/notifications';

import { FakeNotifications } from './FakeNotifications';

const STORAGE_KEY = 'notifications';
const DELIVERY_INTERVAL_MS = 1000;

function createButton(text: string, flex: string, onClick: () => void): HTMLElement {
  const button = document.createElement('button');
  button.innerText = text;
  button.style.cssText = `flex: ${flex}; min-height: 48px; padding: 12px; border: 0;
    background: none; color: #fff; font: 14px system-ui; text-align: left`;
  button.addEventListener('click', onClick);
  return button;
}

function createBanner(notifications: FakeNotifications, request: NotificationRequest): HTMLElement {
  const banner = document.createElement('div');
  banner.dataset.testid = 'notification';
  banner.style.cssText = 'display: flex; margin: 8px; border-radius: 16px; background: #3A3A3C';
  const snoozeButton = createButton('Snooze', 'none', () =>
    notifications.respondTo(request, 'snooze'),
  );
  banner.append(
    createButton(`${request.title}\n${request.body}`, '1', () =>
      notifications.respondTo(request, 'open'),
    ),
    ...(request.target.type === 'doses' ? [snoozeButton] : []),
    createButton('Clear', 'none', () => void notifications.dismissNotification(request.id)),
  );
  return banner;
}

/** Keeps the fake scheduler in localStorage, and draws what it delivers above the page. */
export function createBrowserNotifications(): Notifications {
  const notifications = new FakeNotifications(() => Date.now());
  const tray = document.body.appendChild(document.createElement('div'));
  tray.style.cssText = 'position: fixed; inset: 0 0 auto; z-index: 10000';
  let drawnRequests: NotificationRequest[] = [];

  notifications.changes.subscribe(() => {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(notifications.state));
    if (notifications.state.delivered === drawnRequests) return;
    drawnRequests = notifications.state.delivered;
    tray.replaceChildren(...drawnRequests.map((request) => createBanner(notifications, request)));
  });
  notifications.updateState(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  setInterval(() => notifications.deliverDueNotifications(), DELIVERY_INTERVAL_MS);
  return notifications;
}
