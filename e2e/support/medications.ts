import { expect, type Locator, type Page } from '@playwright/test';

import { parseBerlinTime } from '@/__tests__/support/medications';
import type { FakeNotificationState } from '@/dev/standIns/FakeNotifications';

import { pressButton } from './actions';

export function toIsoText(berlinTime: string): string {
  return new Date(parseBerlinTime(berlinTime)).toISOString();
}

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

/** Moves the page's clock forward to a Berlin time, and fires the timers that are due. */
export async function advanceClock(page: Page, berlinTime: string): Promise<void> {
  const now = await page.evaluate(() => Date.now());
  await page.clock.fastForward(parseBerlinTime(berlinTime) - now);
}

export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByRole('radio', { name: option, exact: true }).click();
}

export function chooseRadio(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).last().click();
}
