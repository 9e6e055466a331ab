import { AppError } from '@/api/errors';
import { MAX_CONTACT_COUNT } from '@/domain/emergency/forms';
import {
  contactKind,
  emergencyCardKind,
  sickDayPlanKind,
  type CardDetails,
  type Contact,
  type ContactDetails,
} from '@/domain/emergency/records';
import { compareByCreation } from '@/domain/medications/history';
import type { RecordKind, Stored } from '@/domain/records';
import type { RecordReader } from '@/storage/recordReader';
import { buildDeletion, buildSave } from '@/storage/recordStore';

import type { AccountCore } from '../session/accountCore';

interface Singleton {
  savedAt: number;
}

/** Newest first. A profile has one version, unless an import added another under a new id. */
async function listVersions<Data extends Singleton>(
  records: RecordReader,
  kind: RecordKind<Data>,
  profileId: string,
): Promise<Stored<Data>[]> {
  const versions = await records.listRecords(kind, { profileId });
  return versions.sort((a, b) => b.savedAt - a.savedAt || a.id.localeCompare(b.id));
}

/** Writes under a derived id, so that two offline phones write one record. */
async function saveSingleton<Data extends Singleton>(
  { records, adapters }: AccountCore,
  kind: RecordKind<Data>,
  profileId: string,
  data: Omit<Data, 'savedAt'>,
): Promise<void> {
  const id = records.deriveId(`${kind.name}/${profileId}`);
  const versions = await listVersions(records, kind, profileId);
  const savedAt = Math.max(adapters.clock.getNow(), (versions[0]?.savedAt ?? 0) + 1);
  await records.commitWrites([
    buildSave(kind, { ...data, id, profileId, savedAt } as Stored<Data>),
    ...versions.filter((version) => version.id !== id).map((old) => buildDeletion(kind, old)),
  ]);
}

/** Returns `null` until the card is set up. */
export async function findCardDetails(
  records: RecordReader,
  profileId: string,
): Promise<CardDetails | null> {
  return (await listVersions(records, emergencyCardKind, profileId))[0] ?? null;
}

export function saveCardDetails(
  account: AccountCore,
  profileId: string,
  details: CardDetails,
): Promise<void> {
  return saveSingleton(account, emergencyCardKind, profileId, details);
}

/** Returns an empty string if the family has written none. */
export async function loadSickDayPlan(records: RecordReader, profileId: string): Promise<string> {
  return (await listVersions(records, sickDayPlanKind, profileId))[0]?.text ?? '';
}

export function saveSickDayPlan(
  account: AccountCore,
  profileId: string,
  text: string,
): Promise<void> {
  return saveSingleton(account, sickDayPlanKind, profileId, { text });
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
