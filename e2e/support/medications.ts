import { expect, type Locator, type Page } from '@playwright/test';

import { buildRegimen, editSchedule, parseBerlinTime } from '@/__tests__/support/medications';
import { HeadlessPhone } from '@/dev/headlessPhone';
import type { FakeNotificationState } from '@/dev/standIns/FakeNotifications';
import type { MedicationHistory } from '@/domain/medications/history';

import { pressButton } from './actions';
import { API_URL } from './environment';
import type { Family } from './fixtures';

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

/** One phone changes the dose to 20 mg, while an offline one moves it to 10:00. */
export async function addConflictingEdits(
  { phone, patient, login }: Family,
  history: MedicationHistory,
): Promise<void> {
  await phone.synchronize();
  const otherPhone = await new HeadlessPhone(API_URL).signIn(login);
  otherPhone.adapters.clock.setTime(new Date(phone.adapters.clock.getNow()).toISOString());
  otherPhone.account.sync.stop();
  await editSchedule(phone, patient, history, { regimen: buildRegimen({ '08:00': 20 }) });
  await editSchedule(otherPhone, patient, history, { regimen: buildRegimen({ '10:00': 15 }) });
  await otherPhone.restartApp();
  await otherPhone.synchronize();
  await otherPhone.dispose();
}
