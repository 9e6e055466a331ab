import type { DataKey } from '@/crypto/keys';
import { decryptRecord, type RecordContent } from '@/crypto/records';
import type { RecordIdentity } from '@/domain/records';
import { mapInTimeSlices } from '@/utils/async';

import type { Queryable } from './database';
import { RECORD_COLUMNS, toEncryptedRecord, type RecordRow } from './recordRows';

const PAGE_SIZE = 1000;
const IS_LIVE_DATA = `isDeleted = 0 AND type = 'profileData'`;

export type ScannedRecord = RecordIdentity & RecordContent;

/** Decrypts every record of every profile, whatever its kind. `onProgress` gets 0 to 1. */
export async function scanProfileData(
  database: Queryable,
  dataKey: DataKey,
  onProgress: (progress: number) => void,
): Promise<ScannedRecord[]> {
  const idRows = await database.runQuery<{ id: string }>(
    `SELECT id FROM records WHERE ${IS_LIVE_DATA} ORDER BY kind, localDate, id`,
  );
  const records: ScannedRecord[] = [];
  for (let offset = 0; offset < idRows.length; offset += PAGE_SIZE) {
    const ids = idRows.slice(offset, offset + PAGE_SIZE).map((row) => row.id);
    const rows = await database.runQuery<RecordRow>(
      `SELECT ${RECORD_COLUMNS} FROM (SELECT value AS listedId FROM json_each(?))
       CROSS JOIN records WHERE id = listedId AND ${IS_LIVE_DATA}`,
      [JSON.stringify(ids)],
    );
    const page = await mapInTimeSlices(rows, (row) => {
      const content = decryptRecord(toEncryptedRecord(row), dataKey);
      return content ? [{ id: row.id, profileId: row.profileId, ...content }] : [];
    });
    records.push(...page.flat());
    onProgress((offset + ids.length) / idRows.length);
  }
  return records;
}

/** Returns the ids of the profile's records, deleted ones included. */
export async function listStoredIds(database: Queryable, profileId: string): Promise<Set<string>> {
  const rows = await database.runQuery<{ id: string }>(
    'SELECT id FROM records WHERE profileId = ?',
    [profileId],
  );
  return new Set(rows.map((row) => row.id));
}
