import type { Locator, Page } from '@playwright/test';

import { buildMark, buildRegimen, buildTestHistory } from '@/__tests__/support/medications';
import { addEntry, addTracker } from '@/__tests__/support/trackers';
import { generateId } from '@/crypto/random';
import {
  doseEventKind,
  medicationKind,
  scheduleKind,
  type DoseEventData,
} from '@/domain/medications/records';
import { addDays, toInstant, type LocalDate } from '@/domain/time';
import type { CatalogueKind } from '@/domain/trackers/catalogue';
import type { EntryValue, Tracker } from '@/domain/trackers/records';
import { buildSave } from '@/storage/recordStore';

import { openTab, pressButton } from './actions';
import { TIME_ZONE } from './environment';
import type { Family } from './fixtures';

/** Monday 15 March 2027, as Maya. */
export const MONDAY_NOON = { profileName: 'Maya', time: '2027-03-15T12:00:00+01:00' };

export function getChart(page: Page): Locator {
  return page.getByRole('img', { name: /^Chart of/ });
}

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function openHistory(page: Page, trackerName = 'Fatigue'): Promise<void> {
  await openTab(page, 'Trackers');
  await pressButton(page, `${trackerName} history`);
}

export function getMorningOf(date: LocalDate): number {
  return toInstant({ date, time: '08:00' }, TIME_ZONE);
}

/** Adds a tracker with one of `values` for every `intervalDays` from `startDate` on. */
export async function addSeries(
  { phone, patient }: Family,
  kind: CatalogueKind,
  startDate: LocalDate,
  values: EntryValue[],
  intervalDays = 1,
): Promise<Tracker> {
  const tracker = await addTracker(phone, patient, kind);
  for (const [index, value] of values.entries()) {
    const recordedAt = getMorningOf(addDays(startDate, index * intervalDays));
    await addEntry(phone, tracker, value, { recordedAt });
  }
  return tracker;
}

/** Adds Deflazacort at 08:00 daily from 1 January 2027: 15 mg, and 18 mg from 12 March. */
export async function addChangedMedication(
  { phone, patient }: Family,
  marks: Record<LocalDate, DoseEventData['status']> = {},
): Promise<void> {
  const history = buildTestHistory('2027-01-01 00:00', {}, patient);
  const [first] = history.timeline;
  const change = {
    id: generateId(),
    startDate: '2027-03-12',
    regimen: buildRegimen({ '08:00': 18 }),
    editedFromIds: [first.id],
  };
  await phone.account.records.commitWrites([
    buildSave(medicationKind, history.medication),
    buildSave(scheduleKind, first),
    buildSave(scheduleKind, { ...first, ...change }),
    ...Object.entries(marks).map(([date, status]) =>
      buildSave(doseEventKind, buildMark(history, `${date} 08:00`, { status })),
    ),
  ]);
}
