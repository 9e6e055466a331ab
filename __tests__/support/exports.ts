import { encodeUtf8 } from '@/crypto/encoding';
import { generateId } from '@/crypto/random';
import type { HeadlessPhone } from '@/dev/headlessPhone';
import { suggestChoices } from '@/domain/exports/importTargets';
import type { Prescription } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import { toLocalDateTime } from '@/domain/time';
import { markDoses } from '@/services/doseMarks';
import { importProfiles } from '@/services/exports/importProfiles';
import { buildJsonExport } from '@/services/exports/jsonExport';
import { parseExportFile } from '@/services/exports/readExportFile';
import { addMedication } from '@/services/medicationChanges';
import { listProfiles } from '@/services/profiles';

export const ignoreProgress = () => undefined;

export async function exportJson(phone: HeadlessPhone) {
  return (await buildJsonExport(phone.account, ignoreProgress)).text;
}

/** Imports `text` with the choices that the summary suggests. */
export async function importJson(phone: HeadlessPhone, text: string) {
  const file = await parseExportFile(encodeUtf8(text));
  const profiles = await listProfiles(phone.account.records);
  const choices = suggestChoices(file.profiles, profiles, generateId);
  return importProfiles(phone.account, choices, ignoreProgress);
}

export function buildDailyPrescription(startDate: string, amount: number): Prescription {
  const recurrence = { type: 'weekdays' as const, weekdays: [1, 2, 3, 4, 5, 6, 7] };
  return {
    startDate,
    endDate: null,
    unit: 'mg',
    regimen: { type: 'scheduled', times: [{ time: '08:00', amount }], recurrence },
  };
}

/** Adds 15 mg of deflazacort at 08:00 each day, from the phone's current time on. */
export function addDailyMedication(phone: HeadlessPhone, profile: Profile) {
  const { date } = toLocalDateTime(phone.adapters.clock.getNow(), profile.timeZone);
  const details = {
    name: 'Deflazacort',
    form: 'tablet',
    instructions: '',
    isSteroid: true,
  } as const;
  return addMedication(phone.account, profile, details, buildDailyPrescription(date, 15));
}

export async function markMorningDose(
  phone: HeadlessPhone,
  profile: Profile,
  { medication }: Awaited<ReturnType<typeof addDailyMedication>>,
  date: string,
) {
  phone.adapters.clock.setTime(`${date}T08:05+01:00`);
  const dose = { medication, date, time: '08:00', amount: 15, unit: 'mg' };
  await markDoses(phone.account, { profile, markedBy: 'Maya' }, [dose], 'taken');
}
