import { z } from 'zod';

import { AppError } from '@/api/errors';
import type { ExportedProfile, ExportedRecord } from '@/domain/exports/exportFile';
import type { ImportChoice } from '@/domain/exports/importTargets';
import { findKnownKind, getIdLabel } from '@/domain/exports/recordKinds';
import { replaceReferences } from '@/domain/exports/references';
import { MAX_PROFILE_COUNT, profileKind } from '@/domain/profiles';
import { listStoredIds } from '@/storage/recordScan';
import { buildUpdate, type RecordWrite } from '@/storage/recordStore';
import { mapInTimeSlices } from '@/utils/async';

import { createProfile, listProfiles } from '../profiles';
import type { AccountCore } from '../session/accountCore';

const BATCH_SIZE = 500;
const ANY_DATA_SCHEMA = z.looseObject({});

export interface ImportResult {
  addedCount: number;
  /** Records that the profile already has, or has deleted. They are left as they are. */
  skippedCount: number;
}

/** One exported profile on its way into a profile of this account. */
interface Transfer {
  source: ExportedProfile;
  profileId: string;
  storedIds: Set<string>;
}

/** A record keeps the id of its first export in `importOrigin`, through any number of imports. */
function getOriginId({ id, data }: ExportedRecord): string {
  return typeof data.importOrigin === 'string' ? data.importOrigin : id;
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

/** Returns the id in this account of each exported profile and record. */
async function assignIds(
  { records }: AccountCore,
  transfers: Transfer[],
  onAssigned: (idCount: number) => void,
): Promise<Map<string, string>> {
  const newIds = new Map(transfers.map(({ source, profileId }) => [source.id, profileId]));
  for (const { source, profileId, storedIds } of transfers) {
    const findStoredId = (record: ExportedRecord): string | undefined =>
      [record.id, getOriginId(record)].find((id) => storedIds.has(id));
    await mapInTimeSlices(source.records, (record) => {
      const copyId = (): string =>
        source.id === profileId
          ? record.id
          : records.deriveId(`import/${profileId}/${getOriginId(record)}`);
      newIds.set(record.id, findStoredId(record) ?? copyId());
      if (newIds.size % BATCH_SIZE === 0) onAssigned(newIds.size - transfers.length);
    });
    // A label can hold another record's id, so these follow once the others have theirs.
    for (const record of source.records) {
      if (findStoredId(record) || !getIdLabel(record.kind, profileId, record.data)) continue;
      const label = getIdLabel(record.kind, profileId, replaceReferences(record.data, newIds));
      if (label) newIds.set(record.id, records.deriveId(label));
    }
  }
  return newIds;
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
    const { profileId } = target;
    transfers.push({
      source,
      profileId,
      storedIds: await listStoredIds(account.database, profileId),
    });
  }
  const recordCount = transfers.flatMap(({ source }) => source.records).length;
  // Deriving the ids is slow on a phone, so it counts as the first half of the progress.
  const newIds = await assignIds(account, transfers, (idCount) =>
    onProgress(idCount / recordCount / 2),
  );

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
  return { addedCount: writes.length, skippedCount: recordCount - writes.length };
}
