import { expect, type Locator, type Page } from '@playwright/test';

import type { FakeNotificationState } from '@/dev/standIns/FakeNotifications';

import { pressButton } from './actions';

export function getNotifications(page: Page): Locator {
  return page.getByTestId('notification');
}

export async function readPendingTimes(page: Page): Promise<number[]> {
  const stored = await page.evaluate(() => localStorage.getItem('notifications'));
  const { pending }: FakeNotificationState = JSON.parse(stored ?? '{}');
  return pending.map(({ fireAt }) => fireAt).sort((a, b) => a - b);
}

/** Restarts the app on a phone whose notification settings are `state`. */
export async function restartWith(
  page: Page,
  state: Partial<FakeNotificationState>,
): Promise<void> {
  await page.addInitScript(
    (text) => localStorage.setItem('notifications', text),
    JSON.stringify(state),
  );
  await page.reload();
}

export async function allowNotifications(page: Page): Promise<void> {
  await pressButton(page, 'Allow notifications');
  await expect.poll(() => readPendingTimes(page)).not.toEqual([]);
}
