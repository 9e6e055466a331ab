import type { EncryptedRecord, RecordContent } from '@/crypto/records';

import type { Queryable } from './database';

export type RecordRow = Omit<EncryptedRecord, 'isDeleted'> & { isDeleted: number };

export interface IndexedRecord {
  record: EncryptedRecord;
  content: RecordContent;
}

export interface RecordChange {
  /** The names of the kinds that were written. Deleting a profile also erases its other kinds. */
  kindNames: ReadonlySet<string>;
  origin: 'local' | 'remote';
}

export const RECORD_COLUMNS =
  'id, type, profileId, updatedAt, isDeleted, keyVersion, nonce, ciphertext';

export function toEncryptedRecord(row: RecordRow): EncryptedRecord {
  return { ...row, isDeleted: row.isDeleted === 1 };
}

// A profile's tombstone is final: it beats any time, and nothing of that profile is written again.
const UPSERT_RECORDS = `
  INSERT INTO records (${RECORD_COLUMNS}, kind, parentId, localDate, isPending)
  SELECT value->>0, value->>1, value->>2, value->>3, value->>4, value->>5, value->>6, value->>7,
         value->>8, value->>9, value->>10, ?
  FROM json_each(?)
  WHERE value->>2 NOT IN (SELECT value FROM json_each(?))
  ON CONFLICT (id) DO UPDATE SET
    updatedAt = excluded.updatedAt, isDeleted = excluded.isDeleted,
    keyVersion = excluded.keyVersion, nonce = excluded.nonce, ciphertext = excluded.ciphertext,
    parentId = excluded.parentId, localDate = excluded.localDate, isPending = excluded.isPending
  WHERE excluded.updatedAt >= records.updatedAt
     OR (excluded.type = 'profile' AND excluded.isDeleted = 1)`;

/** Writes each record unless the stored one is later, and erases the data of deleted profiles. */
export async function upsertRecords(
  transaction: Queryable,
  records: readonly IndexedRecord[],
  origin: RecordChange['origin'],
): Promise<void> {
  const deletedProfiles = await transaction.runQuery<{ id: string }>(
    'SELECT id FROM records WHERE id IN (SELECT value FROM json_each(?)) AND isDeleted = 1',
    [JSON.stringify([...new Set(records.map(({ record }) => record.profileId))])],
  );
  const rows = records.map(({ record, content }) => [
    record.id,
    record.type,
    record.profileId,
    record.updatedAt,
    Number(record.isDeleted),
    record.keyVersion,
    record.nonce,
    record.ciphertext,
    content.kind,
    content.parentId,
    content.localDate,
  ]);
  await transaction.runQuery(UPSERT_RECORDS, [
    Number(origin === 'local'),
    JSON.stringify(rows),
    JSON.stringify(deletedProfiles.map(({ id }) => id)),
  ]);
  for (const { record } of records) {
    if (record.type === 'profile' && record.isDeleted) {
      await transaction.runQuery('DELETE FROM records WHERE profileId = ?1 AND id <> ?1', [
        record.id,
      ]);
    }
  }
}

export async function findRecordsById(
  database: Queryable,
  ids: readonly string[],
): Promise<Map<string, EncryptedRecord>> {
  const rows = await database.runQuery<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, toEncryptedRecord(row)]));
}

export function describeChange(
  records: readonly IndexedRecord[],
  origin: RecordChange['origin'],
): RecordChange {
  return { kindNames: new Set(records.map(({ content }) => content.kind)), origin };
}
