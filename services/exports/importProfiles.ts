import { z } from 'zod';

import { AppError } from '@/api/errors';
import { buildDuplicateEnd } from '@/domain/exports/duplicateMedications';
import type { ExportedRecord } from '@/domain/exports/exportFile';
import type { ImportChoice } from '@/domain/exports/importTargets';
import { findKnownKind } from '@/domain/exports/recordKinds';
import { replaceReferences } from '@/domain/exports/references';
import { statusChangeKind } from '@/domain/medications/records';
import { MAX_PROFILE_COUNT, profileKind } from '@/domain/profiles';
import { buildSave, buildUpdate, type RecordWrite } from '@/storage/recordStore';

import { createProfile, listProfiles } from '../profiles';
import type { AccountCore } from '../session/accountCore';
import { findDuplicateMedications } from './importDuplicates';
import { assignIds, getOriginId, loadTransfer, type Transfer } from './importIds';

const BATCH_SIZE = 500;
const ANY_DATA_SCHEMA = z.looseObject({});

export interface ImportResult {
  addedCount: number;
  /** Records that the profile already has, or has deleted. They are left as they are. */
  skippedCount: number;
  /** The medications that were added as ended, because the profile has them already. */
  endedNames: string[];
}

async function createMissingProfiles(account: AccountCore, choices: ImportChoice[]): Promise<void> {
  const profiles = await listProfiles(account.records);
  const missing = choices.flatMap(({ source, target }) =>
    target.type === 'skip' || profiles.some(({ id }) => id === target.profileId)
      ? []
      : [{ source, target }],
  );
  if (missing.some(({ target }) => target.type === 'existing')) {
    throw new AppError('profile_deleted');
  }
  if (profiles.length + missing.length > MAX_PROFILE_COUNT) {
    throw new AppError('profile_limit_reached');
  }
  for (const { source, target } of missing) {
    const { displayName, role, birthYear, avatarColor, timeZone } = source;
    const id = target.profileId;
    await createProfile(account, id, { displayName, role, birthYear, avatarColor });
    await account.records.commitWrites([
      buildUpdate(profileKind, { id, profileId: id }, { timeZone }),
    ]);
  }
}

function buildImportWrite(
  record: ExportedRecord,
  profileId: string,
  newIds: Map<string, string>,
): RecordWrite {
  const id = newIds.get(record.id) ?? record.id;
  const parentId = record.parentId && (newIds.get(record.parentId) ?? record.parentId);
  const kind = findKnownKind(record.kind) ?? {
    name: record.kind,
    schema: ANY_DATA_SCHEMA,
    getLookup: () => ({ parentId, localDate: record.localDate }),
  };
  const origin = id === record.id ? {} : { importOrigin: getOriginId(record) };
  return {
    kind,
    id,
    profileId,
    getData: (storedData) => storedData ?? { ...replaceReferences(record.data, newIds), ...origin },
  };
}

/** Runs before the medications are written, so that a duplicate is never active. */
async function endDuplicateMedications(
  account: AccountCore,
  transfer: Transfer,
  newIds: Map<string, string>,
): Promise<string[]> {
  const { records, adapters } = account;
  const duplicates = await findDuplicateMedications(account, transfer);
  const writes = duplicates.map((duplicate) => {
    const exportedId = duplicate.exported.medication.id;
    const medicationId = newIds.get(exportedId) ?? exportedId;
    return buildSave(statusChangeKind, {
      id: records.deriveId(`importEnd/${medicationId}`),
      profileId: transfer.profileId,
      medicationId,
      ...buildDuplicateEnd(duplicate, adapters.clock.getNow()),
    });
  });
  if (writes.length > 0) await records.commitWrites(writes);
  return duplicates.map(({ exported }) => exported.medication.name);
}

/**
 * Adds each chosen profile's records to its target, and changes no record that is already there.
 * Only a new profile needs a connection. Repeating an interrupted call completes it.
 */
export async function importProfiles(
  account: AccountCore,
  choices: ImportChoice[],
  onProgress: (progress: number) => void,
): Promise<ImportResult> {
  // An import must not overwrite another phone's edit or deletion that has yet to arrive.
  if (account.isOnline.getValue()) await account.sync.synchronize();
  await createMissingProfiles(account, choices);

  const transfers: Transfer[] = [];
  for (const { source, target } of choices) {
    if (target.type === 'skip') continue;
    transfers.push(await loadTransfer(account, source, target.profileId));
  }
  const recordCount = transfers.flatMap(({ source }) => source.records).length;
  // Deriving the ids is slow on a phone, so it counts as the first half of the progress.
  const newIds = await assignIds(account, transfers, (idCount) =>
    onProgress(idCount / recordCount / 2),
  );

  const endedNames: string[] = [];
  for (const transfer of transfers) {
    endedNames.push(...(await endDuplicateMedications(account, transfer, newIds)));
  }

  // Parents go last, so that no medicine shows or reminds before its pauses and marks are there.
  const writes = transfers.flatMap(({ source: { records }, profileId, storedIds }) =>
    [...records.filter(({ parentId }) => parentId), ...records.filter(({ parentId }) => !parentId)]
      .map((record) => buildImportWrite(record, profileId, newIds))
      .filter(({ id }) => !storedIds.has(id)),
  );
  for (let offset = 0; offset < writes.length; offset += BATCH_SIZE) {
    await account.records.commitWrites(writes.slice(offset, offset + BATCH_SIZE));
    onProgress(0.5 + Math.min(1, (offset + BATCH_SIZE) / writes.length) / 2);
  }
  return { addedCount: writes.length, skippedCount: recordCount - writes.length, endedNames };
}
