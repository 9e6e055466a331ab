import type { Page } from '@playwright/test';

import { parseBerlinTime } from '@/__tests__/support/medications';

import { fillField, openTab, pressButton } from './actions';

export function toIsoText(berlinTime: string): string {
  return new Date(parseBerlinTime(berlinTime)).toISOString();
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

export async function openMedication(page: Page): Promise<void> {
  await openTab(page, 'Medications');
  await pressButton(page, /^Deflazacort 15 mg at/);
}

export async function startAdding(page: Page, name: string, amount: string): Promise<void> {
  await openTab(page, 'Medications');
  await pressButton(page, 'Add medicine');
  await fillField(page, 'Name', name);
  await fillField(page, /^Dose/, amount);
}
