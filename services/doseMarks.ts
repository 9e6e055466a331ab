import { getOriginalId, type ScheduledDose } from '@/domain/medications/doses';
import type { MarkDetails } from '@/domain/medications/markForm';
import { doseEventKind, type DoseEvent, type Medication } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import { toLocalDateTime, type LocalDateTime } from '@/domain/time';
import type { RecordReader } from '@/storage/recordReader';
import { buildDeletion, buildSave, type RecordWrite } from '@/storage/recordStore';

import type { AccountCore } from './session/accountCore';

/** What a mark is for: a scheduled dose or, without a date and time, an as-needed or extra one. */
export interface MarkSubject extends Partial<LocalDateTime> {
  medication: Medication;
  amount: number;
  unit: string;
}

export interface MarkContext {
  /** Whose dose it is. */
  profile: Profile;
  /** The display name of the profile that is using the app. */
  markedBy: string;
}

export function buildMarkWrite(
  { profile, markedBy }: MarkContext,
  { medication, date, time, amount, unit }: MarkSubject,
  details: Pick<MarkDetails, 'status' | 'actedAt'> & Partial<MarkDetails> & { originalId?: string },
): RecordWrite {
  const acted = toLocalDateTime(details.actedAt, profile.timeZone);
  return buildSave(doseEventKind, {
    profileId: profile.id,
    medicationId: medication.id,
    localDate: date ?? acted.date,
    scheduledTime: time ?? null,
    actedDate: acted.date,
    actedTime: acted.time,
    amount,
    unit,
    markedBy,
    givenBy: '',
    note: '',
    isVomited: false,
    ...details,
  });
}

/** A second tap can land before the screen shows the first, and would read as a double dose. */
async function isRepeatedTap(
  records: RecordReader,
  { markedBy }: MarkContext,
  { medication, date, time }: MarkSubject,
  status: DoseEvent['status'],
): Promise<boolean> {
  if (!date) return false;
  const filter = { parentId: medication.id, startDate: date, endDate: date };
  return (await records.listRecords(doseEventKind, filter)).some(
    (mark) => mark.scheduledTime === time && mark.status === status && mark.markedBy === markedBy,
  );
}

/** Marks each of `subjects` as taken or skipped at this moment. */
export async function markDoses(
  { records, adapters }: AccountCore,
  context: MarkContext,
  subjects: readonly MarkSubject[],
  status: DoseEvent['status'],
): Promise<void> {
  const actedAt = adapters.clock.getNow();
  const writes: RecordWrite[] = [];
  for (const subject of subjects) {
    if (await isRepeatedTap(records, context, subject, status)) continue;
    writes.push(buildMarkWrite(context, subject, { status, actedAt }));
  }
  await records.commitWrites(writes);
}

/** Marks each of `doses` as taken at its scheduled time. */
export function markTakenOnTime(
  { records }: AccountCore,
  context: MarkContext,
  doses: readonly ScheduledDose[],
): Promise<void> {
  return records.commitWrites(
    doses.map((dose) => buildMarkWrite(context, dose, { status: 'taken', actedAt: dose.dueAt })),
  );
}

/** Saves a mark in place of `replacedMark`, if any. Other marks of the dose stay. */
export function saveMark(
  { records }: AccountCore,
  context: MarkContext,
  subject: MarkSubject,
  details: MarkDetails,
  replacedMark?: DoseEvent,
): Promise<void> {
  if (!replacedMark) return records.commitWrites([buildMarkWrite(context, subject, details)]);
  // Adding a note or a time to someone else's mark does not make it one's own.
  const markedBy =
    replacedMark.status === details.status ? replacedMark.markedBy : context.markedBy;
  const originalId = getOriginalId(replacedMark);
  return records.commitWrites([
    buildDeletion(doseEventKind, replacedMark),
    buildMarkWrite({ ...context, markedBy }, subject, { ...details, originalId }),
  ]);
}

/** Deletes only `mark`, so a mark of the same dose that this phone has not received survives. */
export function deleteMark({ records }: AccountCore, mark: DoseEvent): Promise<void> {
  return records.commitWrites([buildDeletion(doseEventKind, mark)]);
}

export function restoreMark({ records }: AccountCore, mark: DoseEvent): Promise<void> {
  return records.commitWrites([buildSave(doseEventKind, mark)]);
}
