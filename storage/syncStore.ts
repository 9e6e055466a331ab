import type { DataKey } from '@/crypto/keys';
import { decryptRecord, type EncryptedRecord } from '@/crypto/records';
import { mapInTimeSlices } from '@/utils/async';
import type { Emitter } from '@/utils/observable';

import type { Database } from './database';
import { describeChange, findRecordsById, upsertRecords, type RecordChange } from './recordRows';

/** The record table as the sync service sees it: ciphertext and pending flags. */
export interface SyncStore {
  countPendingRecords(): Promise<number>;
  /** In upload order: tombstones, then profiles, then the profiles' data. */
  listPendingIds(): Promise<string[]>;
  readEncryptedRecords(ids: readonly string[]): Promise<EncryptedRecord[]>;
  /** Clears the pending flag of each record that has not been edited since it was read. */
  acknowledgeRecords(records: readonly EncryptedRecord[]): Promise<void>;
  /** Stores the server's copies, and returns the ids of those that could not be decrypted. */
  applyRemoteRecords(records: readonly EncryptedRecord[]): Promise<string[]>;
  markAllPending(): Promise<void>;
}

export function createSyncStore(
  database: Database,
  dataKey: DataKey,
  changes: Emitter<RecordChange>,
): SyncStore {
  async function listUnseenRecords(
    records: readonly EncryptedRecord[],
  ): Promise<EncryptedRecord[]> {
    const rows = await database.runQuery<{ nonce: string }>(
      'SELECT nonce FROM records WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(records.map((record) => record.id))],
    );
    const storedNonces = new Set(rows.map((row) => row.nonce));
    return records.filter((record) => !storedNonces.has(record.nonce));
  }

  return {
    async countPendingRecords() {
      const [row] = await database.runQuery<{ rowCount: number }>(
        'SELECT count(*) AS rowCount FROM records WHERE isPending = 1',
      );
      return row?.rowCount ?? 0;
    },
    async listPendingIds() {
      const rows = await database.runQuery<{ id: string }>(
        `SELECT id FROM records WHERE isPending = 1 ORDER BY isDeleted DESC, type = 'profile' DESC`,
      );
      return rows.map((row) => row.id);
    },
    async readEncryptedRecords(ids) {
      const recordsById = await findRecordsById(database, ids);
      return ids.flatMap((id) => recordsById.get(id) ?? []);
    },
    async acknowledgeRecords(records) {
      await database.runQuery(
        `UPDATE records SET isPending = 0
         WHERE (id, nonce) IN (SELECT value->>0, value->>1 FROM json_each(?))`,
        [JSON.stringify(records.map((record) => [record.id, record.nonce]))],
      );
    },
    async applyRemoteRecords(records) {
      if (records.length === 0) return [];
      const opened = await mapInTimeSlices(await listUnseenRecords(records), (record) => ({
        record,
        content: decryptRecord(record, dataKey),
      }));
      const readable = opened.flatMap(({ record, content }) =>
        content ? { record, content } : [],
      );
      if (readable.length > 0) {
        await database.runTransaction((transaction) =>
          upsertRecords(transaction, readable, 'remote'),
        );
        changes.emit(describeChange(readable, 'remote'));
      }
      return opened.filter(({ content }) => !content).map(({ record }) => record.id);
    },
    async markAllPending() {
      await database.runQuery('UPDATE records SET isPending = 1');
    },
  };
}
