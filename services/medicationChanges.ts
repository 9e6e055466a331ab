import { AppError } from '@/api/errors';
import { generateId } from '@/crypto/random';
import type { MedicationHistory } from '@/domain/medications/history';
import type { MedicationDetails } from '@/domain/medications/medicationForm';
import {
  doseEventKind,
  medicationKind,
  scheduleKind,
  statusChangeKind,
  supplyCountKind,
  type Medication,
  type MedicationStatus,
  type Prescription,
  type Schedule,
} from '@/domain/medications/records';
import {
  buildEditedSchedules,
  buildStepRemoval,
  type ScheduleEdit,
  type WriteContext,
} from '@/domain/medications/scheduleEdits';
import type { Profile } from '@/domain/profiles';
import type { RecordKind } from '@/domain/records';
import { toLocalDateTime } from '@/domain/time';
import { buildDeletion, buildSave, buildUpdate, type RecordWrite } from '@/storage/recordStore';

import { buildDeletedSteroidWrites } from './emergency/cardRecords';
import { findMedicationHistory } from './medications';
import type { AccountCore } from './session/accountCore';

function createWriteContext({ adapters }: AccountCore, { timeZone }: Profile): WriteContext {
  const now = adapters.clock.getNow();
  return { now, today: toLocalDateTime(now, timeZone).date, generateId };
}

async function requireHistory(
  { records }: AccountCore,
  { id }: Medication,
): Promise<MedicationHistory> {
  const history = await findMedicationHistory(records, id);
  if (!history) throw new AppError('record_deleted');
  return history;
}

/** Returns a medication that is added at `now`, without saving it. */
export function buildNewHistory(
  profile: Profile,
  details: MedicationDetails,
  prescription: Prescription,
  now: number,
): MedicationHistory {
  const { date: addedDate, time: addedTime } = toLocalDateTime(now, profile.timeZone);
  const shared = { profileId: profile.id, createdAt: now };
  const medication = { ...shared, id: generateId(), ...details, addedDate, addedTime };
  const schedule = {
    ...shared,
    id: generateId(),
    medicationId: medication.id,
    ...prescription,
    editedFromIds: [],
    replacedIds: [],
  };
  return { medication, schedules: [schedule], timeline: [schedule], statusChanges: [] };
}

export async function addMedication(
  { records, adapters }: AccountCore,
  profile: Profile,
  details: MedicationDetails,
  prescription: Prescription,
): Promise<MedicationHistory> {
  const history = buildNewHistory(profile, details, prescription, adapters.clock.getNow());
  await records.commitWrites([
    buildSave(medicationKind, history.medication),
    buildSave(scheduleKind, history.timeline[0]),
  ]);
  return history;
}

/** `history` is the one that the form was opened with. */
export async function editMedication(
  account: AccountCore,
  profile: Profile,
  history: MedicationHistory,
  details: MedicationDetails,
  edit: ScheduleEdit,
): Promise<void> {
  const { medication } = history;
  await requireHistory(account, medication);
  const schedules = buildEditedSchedules(history, edit, createWriteContext(account, profile));
  // Writing unchanged details would overwrite what another phone changed in them.
  const changedDetails = Object.entries(details).filter(
    ([name, value]) => value !== medication[name as keyof MedicationDetails],
  );
  const writes = schedules.map((schedule) => buildSave(scheduleKind, schedule));
  if (changedDetails.length > 0) {
    writes.push(buildUpdate(medicationKind, medication, Object.fromEntries(changedDetails)));
  }
  await account.records.commitWrites(writes);
}

export async function removePlannedStep(
  account: AccountCore,
  profile: Profile,
  history: MedicationHistory,
  step: Schedule,
): Promise<void> {
  const context = createWriteContext(account, profile);
  if (step.startDate <= context.today) throw new AppError('step_already_started');
  const schedules = buildStepRemoval(history, step, context);
  await account.records.commitWrites(schedules.map((item) => buildSave(scheduleKind, item)));
}

/** Pauses, resumes or ends a medication from this minute on. */
export async function changeMedicationStatus(
  account: AccountCore,
  profile: Profile,
  medication: Medication,
  status: MedicationStatus,
): Promise<void> {
  const { statusChanges } = await requireHistory(account, medication);
  const now = account.adapters.clock.getNow();
  const { date, time } = toLocalDateTime(now, profile.timeZone);
  await account.records.commitWrites([
    buildSave(statusChangeKind, {
      profileId: profile.id,
      medicationId: medication.id,
      status,
      localDate: date,
      localTime: time,
      createdAt: Math.max(now, (statusChanges.at(-1)?.createdAt ?? 0) + 1),
    }),
  ]);
}

/** Deletes a medication with its schedules, marks and supply counts. */
export async function deleteMedication(
  account: AccountCore,
  medication: Medication,
): Promise<void> {
  const { records } = account;
  async function listDeletions<Data>(kind: RecordKind<Data>): Promise<RecordWrite[]> {
    const children = await records.listRecords(kind, { parentId: medication.id });
    return children.map((child) => buildDeletion(kind, child));
  }
  await records.commitWrites([
    buildDeletion(medicationKind, medication),
    ...(await listDeletions(scheduleKind)),
    ...(await listDeletions(statusChangeKind)),
    ...(await listDeletions(doseEventKind)),
    ...(await listDeletions(supplyCountKind)),
    ...(await buildDeletedSteroidWrites(account, medication)),
  ]);
}
