import type { Page } from '@playwright/test';

import { addTestMedication, markToday, setBerlinTime } from '@/__tests__/support/medications';

import { fillField, openTab, pressButton } from './actions';
import { test as base, type Family } from './fixtures';
import { toIsoText } from './medications';

export const MORNING_DOSE = 'Deflazacort at 08:00 for Noah';

/** Every test starts on Sunday 14 March 2027 at 07:00, and `openAt` opens Maya's Home later. */
export const test = base.extend<{ openAt(berlinTime: string): Promise<Page> }>({
  async family({ family }, provide) {
    setBerlinTime('2027-03-14 07:00', family.phone);
    await provide(family);
  },
  async openAt({ family, openPhone }, provide) {
    await provide((time) => openPhone(family, { profileName: 'Maya', time: toIsoText(time) }));
  },
});

/** Adds Deflazacort at 08:00 daily, and marks the dose of the 14th as taken. */
export async function addTakenSteroid({ phone, patient }: Family) {
  const history = await addTestMedication(phone, patient);
  await markToday(phone, patient);
  return history;
}

export async function openMedication(page: Page) {
  await openTab(page, 'Medications');
  await pressButton(page, /^Deflazacort 15 mg at/);
}

export async function startAdding(page: Page, name: string, amount: string) {
  await openTab(page, 'Medications');
  await pressButton(page, 'Add medicine');
  await fillField(page, 'Name', name);
  await fillField(page, /^Dose/, amount);
}
