import type { ExportedProfile, ExportedRecord } from '@/domain/exports/exportFile';
import { getIdLabel } from '@/domain/exports/recordKinds';
import { replaceReferences } from '@/domain/exports/references';
import { listStoredIds } from '@/storage/recordScan';
import { mapInTimeSlices } from '@/utils/async';

import type { AccountCore } from '../session/accountCore';

const PROGRESS_INTERVAL_ID_COUNT = 500;

/** One exported profile, and the profile of this account that receives it. */
export interface Transfer {
  source: ExportedProfile;
  profileId: string;
  storedIds: Set<string>;
}

export async function loadTransfer(
  { database }: AccountCore,
  source: ExportedProfile,
  profileId: string,
): Promise<Transfer> {
  return { source, profileId, storedIds: await listStoredIds(database, profileId) };
}

/** A record keeps the id of its first export in `importOrigin`, through any number of imports. */
export function getOriginId({ id, data }: ExportedRecord): string {
  return typeof data.importOrigin === 'string' ? data.importOrigin : id;
}

function findStoredId({ storedIds }: Transfer, record: ExportedRecord): string | undefined {
  return [record.id, getOriginId(record)].find((id) => storedIds.has(id));
}

/** Returns the id in the target profile of a record whose kind has no id label. */
export function getImportedId(
  { records }: AccountCore,
  transfer: Transfer,
  record: ExportedRecord,
): string {
  const { source, profileId } = transfer;
  const storedId = findStoredId(transfer, record);
  if (storedId) return storedId;
  if (source.id === profileId) return record.id;
  return records.deriveId(`import/${profileId}/${getOriginId(record)}`);
}

/** Returns the id in this account of each exported profile and record. */
export async function assignIds(
  account: AccountCore,
  transfers: Transfer[],
  onAssigned: (idCount: number) => void,
): Promise<Map<string, string>> {
  const newIds = new Map(transfers.map(({ source, profileId }) => [source.id, profileId]));
  for (const transfer of transfers) {
    const { source, profileId } = transfer;
    await mapInTimeSlices(source.records, (record) => {
      newIds.set(record.id, getImportedId(account, transfer, record));
      if (newIds.size % PROGRESS_INTERVAL_ID_COUNT === 0)
        onAssigned(newIds.size - transfers.length);
    });
    // A label can hold another record's id, so these follow once the others have theirs.
    for (const record of source.records) {
      if (findStoredId(transfer, record) || !getIdLabel(record.kind, profileId, record.data))
        continue;
      const label = getIdLabel(record.kind, profileId, replaceReferences(record.data, newIds));
      if (label) newIds.set(record.id, account.records.deriveId(label));
    }
  }
  return newIds;
}
