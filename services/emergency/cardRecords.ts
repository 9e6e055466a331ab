import { AppError } from '@/api/errors';
import { MAX_CONTACT_COUNT } from '@/domain/emergency/forms';
import {
  contactKind,
  deletedSteroidKind,
  emergencyCardKind,
  sickDayPlanKind,
  type CardDetails,
  type Contact,
  type ContactDetails,
} from '@/domain/emergency/records';
import { listStartedSteroids } from '@/domain/emergency/steroidWarning';
import { compareByCreation } from '@/domain/medications/history';
import type { Medication } from '@/domain/medications/records';
import { profileKind } from '@/domain/profiles';
import { toLocalDateTime } from '@/domain/time';
import type { RecordReader } from '@/storage/recordReader';
import {
  buildDeletion,
  buildSave,
  type RecordStore,
  type RecordWrite,
} from '@/storage/recordStore';

import { findMedicationHistory } from '../medications';
import type { AccountCore } from '../session/accountCore';

/** A profile has one card and one plan. Their ids are derived, so two offline phones write one. */
function getSingletonId(records: RecordStore, kind: { name: string }, profileId: string): string {
  return records.deriveId(`${kind.name}/${profileId}`);
}

/** Returns `null` until the card is set up. */
export async function findCardDetails(
  records: RecordReader,
  profileId: string,
): Promise<CardDetails | null> {
  return (await records.listRecords(emergencyCardKind, { profileId }))[0] ?? null;
}

/** `details` answer the steroid question, which settles the deleted steroids known to this phone. */
export async function saveCardDetails(
  { records }: AccountCore,
  profileId: string,
  details: CardDetails,
): Promise<void> {
  const id = getSingletonId(records, emergencyCardKind, profileId);
  const deletedSteroids = await records.listRecords(deletedSteroidKind, { profileId });
  await records.commitWrites([
    buildSave(emergencyCardKind, { ...details, id, profileId }),
    ...deletedSteroids.map((record) => buildDeletion(deletedSteroidKind, record)),
  ]);
}

/** Returns the writes that keep the steroid warning when `medication` is deleted. */
export async function buildDeletedSteroidWrites(
  { records, adapters }: AccountCore,
  { id, profileId }: Medication,
): Promise<RecordWrite[]> {
  const history = await findMedicationHistory(records, id);
  const profile = await records.findRecord(profileKind, profileId);
  if (!history || !profile) return [];
  const now = toLocalDateTime(adapters.clock.getNow(), profile.timeZone);
  return listStartedSteroids([history], now).map(({ stopDate }) =>
    buildSave(deletedSteroidKind, { profileId, stopDate, deletedDate: now.date }),
  );
}

/** Returns an empty string if the family has written none. */
export async function loadSickDayPlan(records: RecordReader, profileId: string): Promise<string> {
  return (await records.listRecords(sickDayPlanKind, { profileId }))[0]?.text ?? '';
}

export function saveSickDayPlan(
  { records }: AccountCore,
  profileId: string,
  text: string,
): Promise<void> {
  const id = getSingletonId(records, sickDayPlanKind, profileId);
  return records.commitWrites([buildSave(sickDayPlanKind, { id, profileId, text })]);
}

export async function listContacts(records: RecordReader, profileId: string): Promise<Contact[]> {
  return (await records.listRecords(contactKind, { profileId })).sort(compareByCreation);
}

/** Adds a contact at the end of the list, or changes `existing`. */
export async function saveContact(
  { records, adapters }: AccountCore,
  profileId: string,
  details: ContactDetails,
  existing?: Contact,
): Promise<void> {
  const contacts = await listContacts(records, profileId);
  if (!existing && contacts.length >= MAX_CONTACT_COUNT) throw new AppError('too_many_contacts');
  const createdAt = Math.max(adapters.clock.getNow(), (contacts.at(-1)?.createdAt ?? 0) + 1);
  await records.commitWrites([
    buildSave(contactKind, { profileId, createdAt, ...existing, ...details }),
  ]);
}
