import type { HeadlessPhone } from '@/dev/headlessPhone';
import { generateId } from '@/crypto/random';
import { calculateAdherence } from '@/domain/medications/adherence';
import { getDoseState } from '@/domain/medications/doses';
import type { MedicationHistory } from '@/domain/medications/history';
import type { MedicationDetails } from '@/domain/medications/medicationForm';
import type {
  DoseEvent,
  MedicationStatus,
  Prescription,
  Recurrence,
  Regimen,
} from '@/domain/medications/records';
import { EVERY_DAY } from '@/domain/medications/recurrence';
import { getEditStart } from '@/domain/medications/scheduleEdits';
import type { Profile } from '@/domain/profiles';
import { toInstant, toLocalDateTime, type DateRange, type LocalTime } from '@/domain/time';
import { markDoses } from '@/services/doseMarks';
import { addMedication, buildNewHistory, editMedication } from '@/services/medicationChanges';
import { findMedicationHistory, loadDoseLog } from '@/services/medications';

export const BERLIN = 'Europe/Berlin';
export const PATIENT = { id: 'patient', timeZone: BERLIN } as Profile;
export const TEN_ON_TEN_OFF: Recurrence = {
  type: 'cycle',
  onDayCount: 10,
  offDayCount: 10,
  anchorDate: '2027-03-01',
};
export const DETAILS: MedicationDetails = {
  name: 'Deflazacort',
  form: 'tablet',
  instructions: '',
  isSteroid: true,
};

/** Reads `2027-03-15 08:00` as a Berlin wall-clock time. */
export function parseBerlinTime(text: string) {
  const [date = '', time = ''] = text.split(' ');
  return toInstant({ date, time }, BERLIN);
}

export function buildRegimen(
  amounts: Record<LocalTime, number> = { '08:00': 15 },
  recurrence: Recurrence = EVERY_DAY,
): Regimen {
  const times = Object.entries(amounts).map(([time, amount]) => ({ time, amount }));
  return { type: 'scheduled', times, recurrence };
}

export function buildAsNeededRegimen(maxPerDay: number, amount = 250): Regimen {
  return { type: 'asNeeded', amount, maxPerDay };
}

export function buildPrescription(startDate: string, changes: Partial<Prescription> = {}) {
  return { startDate, endDate: null, unit: 'mg', regimen: buildRegimen(), ...changes };
}

/** A medication of PATIENT that was added at the Berlin time `addedAt`. */
export function buildTestHistory(
  addedAt: string,
  changes: Partial<Prescription> = {},
  profile = PATIENT,
) {
  const prescription = buildPrescription(addedAt.slice(0, 10), changes);
  return buildNewHistory(profile, DETAILS, prescription, parseBerlinTime(addedAt));
}

export function addStatusChange(
  history: MedicationHistory,
  status: MedicationStatus,
  changedAt: string,
): MedicationHistory {
  const [localDate = '', localTime = ''] = changedAt.split(' ');
  const { id: medicationId, profileId } = history.medication;
  const createdAt = history.statusChanges.length;
  const change = {
    id: generateId(),
    profileId,
    medicationId,
    status,
    localDate,
    localTime,
    createdAt,
  };
  return { ...history, statusChanges: [...history.statusChanges, change] };
}

/** A "taken" mark of 15 mg for the dose of the Berlin time `scheduledFor`, made on time. */
export function buildMark(
  { medication }: MedicationHistory,
  scheduledFor: string,
  changes: Partial<DoseEvent> = {},
): DoseEvent {
  const [date = '', time = ''] = scheduledFor.split(' ');
  return {
    id: generateId(),
    profileId: medication.profileId,
    medicationId: medication.id,
    localDate: date,
    scheduledTime: time,
    status: 'taken',
    amount: 15,
    unit: 'mg',
    actedAt: parseBerlinTime(scheduledFor),
    actedDate: date,
    actedTime: time,
    markedBy: 'Maya',
    givenBy: '',
    note: '',
    isVomited: false,
    ...changes,
  };
}

export function setBerlinTime(time: string, ...phones: HeadlessPhone[]) {
  const isoText = new Date(parseBerlinTime(time)).toISOString();
  for (const phone of phones) phone.adapters.clock.setTime(isoText);
}

function getToday(phone: HeadlessPhone, profile: Profile) {
  return toLocalDateTime(phone.adapters.clock.getNow(), profile.timeZone).date;
}

/** Adds a medication that starts today on the phone's clock: by default 15 mg daily at 08:00. */
export function addTestMedication(
  phone: HeadlessPhone,
  profile: Profile,
  changes: Partial<Prescription> = {},
  details: Partial<MedicationDetails> = {},
) {
  const prescription = buildPrescription(getToday(phone, profile), changes);
  return addMedication(phone.account, profile, { ...DETAILS, ...details }, prescription);
}

export async function reloadHistory(phone: HeadlessPhone, { medication }: MedicationHistory) {
  return (await findMedicationHistory(phone.account.records, medication.id)) as MedicationHistory;
}

/** Edits a medication as the form does once it has marks: from tomorrow, by default. */
export async function editSchedule(
  phone: HeadlessPhone,
  profile: Profile,
  original: MedicationHistory,
  changes: Partial<Prescription>,
) {
  const history = await reloadHistory(phone, original);
  const start = getEditStart(history, { type: 'edit' }, true, getToday(phone, profile));
  const prescription = { ...start.prescription, ...changes };
  const { name, form, instructions, isSteroid } = history.medication;
  const details = { name, form, instructions, isSteroid };
  const edit = { ...start, prescription, keepsLaterSteps: true };
  await editMedication(phone.account, profile, history, details, edit);
}

export async function loadDoses(phone: HeadlessPhone, profile: Profile, range?: DateRange) {
  const today = getToday(phone, profile);
  const loadedRange = range ?? { startDate: today, endDate: today };
  const { doses } = await loadDoseLog(phone.account.records, profile, loadedRange);
  const now = phone.adapters.clock.getNow();
  const states = doses.map((dose) => getDoseState(dose, now));
  return { doses, states, adherence: calculateAdherence(doses, now) };
}

/** Marks all of today's doses as taken. */
export async function markToday(phone: HeadlessPhone, profile: Profile, markedBy = 'Maya') {
  const { doses } = await loadDoses(phone, profile);
  await markDoses(phone.account, { profile, markedBy }, doses, 'taken');
}
