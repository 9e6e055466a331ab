import type { Locator, Page } from '@playwright/test';

import { addEntry, addTracker } from '@/__tests__/support/trackers';
import { generateId } from '@/crypto/random';
import {
  doseEventKind,
  medicationKind,
  scheduleKind,
  type DoseEventData,
} from '@/domain/medications/records';
import { EVERY_DAY } from '@/domain/medications/recurrence';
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
  const medicationId = generateId();
  const shared = { profileId: patient.id, medicationId, unit: 'mg', createdAt: 0 };
  const buildSchedule = (startDate: LocalDate, amount: number) =>
    buildSave(scheduleKind, {
      ...shared,
      startDate,
      endDate: null,
      regimen: { type: 'scheduled', times: [{ time: '08:00', amount }], recurrence: EVERY_DAY },
      editedFromIds: [],
      replacedIds: [],
    });
  await phone.account.records.commitWrites([
    buildSave(medicationKind, {
      ...shared,
      id: medicationId,
      name: 'Deflazacort',
      form: 'tablet',
      instructions: '',
      isSteroid: true,
      addedDate: '2027-01-01',
      addedTime: '00:00',
    }),
    buildSchedule('2027-01-01', 15),
    buildSchedule('2027-03-12', 18),
    ...Object.entries(marks).map(([date, status]) =>
      buildSave(doseEventKind, {
        ...shared,
        localDate: date,
        scheduledTime: '08:00',
        status,
        amount: 15,
        actedAt: getMorningOf(date),
        actedDate: date,
        actedTime: '08:00',
        markedBy: 'Maya',
        givenBy: '',
        note: '',
        isVomited: false,
      }),
    ),
  ]);
}
