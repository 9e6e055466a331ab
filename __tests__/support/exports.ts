import { encodeUtf8 } from '@/crypto/encoding';
import { generateId } from '@/crypto/random';
import type { HeadlessPhone } from '@/dev/headlessPhone';
import { suggestChoices } from '@/domain/exports/importTargets';
import type { MedicationHistory } from '@/domain/medications/history';
import type { Profile } from '@/domain/profiles';
import { markDoses } from '@/services/doseMarks';
import { importProfiles } from '@/services/exports/importProfiles';
import { buildJsonExport } from '@/services/exports/jsonExport';
import { parseExportFile } from '@/services/exports/readExportFile';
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

export async function markMorningDose(
  phone: HeadlessPhone,
  profile: Profile,
  { medication }: MedicationHistory,
  date: string,
) {
  phone.adapters.clock.setTime(`${date}T08:05+01:00`);
  const dose = { medication, date, time: '08:00', amount: 15, unit: 'mg' };
  await markDoses(phone.account, { profile, markedBy: 'Maya' }, [dose], 'taken');
}
