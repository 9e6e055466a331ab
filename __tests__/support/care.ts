import type { HeadlessPhone } from '@/dev/headlessPhone';
import type { CardDetails } from '@/domain/emergency/records';
import type { MedicationHistory } from '@/domain/medications/history';
import type { MarkDetails } from '@/domain/medications/markForm';
import {
  medicationKind,
  scheduleKind,
  type Recurrence,
  type Regimen,
} from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import { toInstant, type LocalDate } from '@/domain/time';
import { i18n } from '@/locales';
import { createDocumentLabels } from '@/services/documents/documentLabels';
import { buildMarkWrite } from '@/services/doseMarks';
import { buildNewHistory } from '@/services/medicationChanges';
import { buildSave } from '@/storage/recordStore';
import { createFormatter } from '@/utils/format';

import { buildRegimen } from './medications';

export const LABELS = createDocumentLabels(i18n.t, createFormatter('en-GB', true));

export const CARD_DETAILS: CardDetails = {
  fullName: 'Noah Lindqvist',
  otherConditions: '',
  steroids: { answer: 'none', stopDate: null, confirmedDate: '2027-01-01' },
  allergies: 'Penicillin',
  hasNoKnownAllergies: false,
  mobility: '',
  ventilation: '',
};

export interface MedicineOptions {
  name?: string;
  isSteroid?: boolean;
  instructions?: string;
  startDate?: LocalDate;
  endDate?: LocalDate | null;
  regimen?: Regimen;
}

export function buildMorningRegimen(amount: number, recurrence?: Recurrence) {
  return buildRegimen({ '08:00': amount }, recurrence);
}

/** Defaults to 15 mg of the steroid Deflazacort, daily at 08:00, added on its start date. */
export function buildMedicine(profile: Profile, options: MedicineOptions = {}) {
  const { name = 'Deflazacort', isSteroid = true, instructions = '' } = options;
  const { startDate = '2027-03-01', endDate = null, regimen = buildMorningRegimen(15) } = options;
  return buildNewHistory(
    profile,
    { name, form: 'tablet', instructions, isSteroid },
    { startDate, endDate, unit: 'mg', regimen },
    toInstant({ date: startDate, time: '00:00' }, profile.timeZone),
  );
}

export async function addMedicine(
  phone: HeadlessPhone,
  profile: Profile,
  options?: MedicineOptions,
) {
  const history = buildMedicine(profile, options);
  await phone.account.records.commitWrites([
    buildSave(medicationKind, history.medication),
    buildSave(scheduleKind, history.timeline[0]),
  ]);
  return history;
}

export async function addScheduleStep(
  phone: HeadlessPhone,
  { timeline: [first] }: MedicationHistory,
  startDate: LocalDate,
  regimen: Regimen,
) {
  const { records } = phone.account;
  const earlier = await records.listRecords(scheduleKind, { parentId: first.medicationId });
  const editedFromIds = earlier.map(({ id }) => id);
  await records.commitWrites([
    buildSave(scheduleKind, { ...first, id: undefined, startDate, regimen, editedFromIds }),
  ]);
}

/** Marks the dose at 08:00 on `date`, or an as-needed dose then. */
export function buildMorningMark(
  profile: Profile,
  { medication, timeline: [{ regimen }] }: MedicationHistory,
  date: LocalDate,
  details: Partial<MarkDetails> = {},
) {
  const moment = { date, time: '08:00' };
  const dose =
    regimen.type === 'asNeeded'
      ? { amount: regimen.amount }
      : { amount: regimen.times[0]?.amount ?? 0, ...moment };
  return buildMarkWrite(
    { profile, markedBy: 'Maya' },
    { medication, unit: 'mg', ...dose },
    { status: 'taken', actedAt: toInstant(moment, profile.timeZone), ...details },
  );
}
