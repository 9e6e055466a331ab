import { LRUCache } from 'lru-cache';

import type { SqlValue } from '@/adapters/sqlite';
import type { DataKey } from '@/crypto/keys';
import { decryptRecord } from '@/crypto/records';
import type { RecordKind, Stored } from '@/domain/records';
import type { DateRange, LocalDate } from '@/domain/time';
import { mapInTimeSlices } from '@/utils/async';

import type { Queryable } from './database';
import { RECORD_COLUMNS, toEncryptedRecord, type RecordRow } from './recordRows';

const MAX_CACHED_RECORD_COUNT = 10_000;

/** Filters on the lookup columns. Both dates are included. */
export interface RecordFilter extends Partial<DateRange> {
  id?: string;
  profileId?: string;
  parentId?: string;
}

export interface RecordReader {
  /** Decrypts only the matching rows. The order is unspecified. */
  listRecords<Data>(kind: RecordKind<Data>, filter?: RecordFilter): Promise<Stored<Data>[]>;
  findRecord<Data>(kind: RecordKind<Data>, id: string): Promise<Stored<Data> | null>;
  /** Returns, in one query, each parent's records of its last `dateCount` dates that have any. */
  listLatestRecords<Data>(
    kind: RecordKind<Data>,
    parentIds: readonly string[],
    dateCount: number,
  ): Promise<Stored<Data>[]>;
  /** Returns up to `limit` dates that have matching records, starting from one end. */
  listDates<Data>(
    kind: RecordKind<Data>,
    filter: RecordFilter,
    options: { from: 'newest' | 'oldest'; limit: number },
  ): Promise<LocalDate[]>;
}

const FILTER_CONDITIONS: Record<keyof RecordFilter, string> = {
  id: 'id = ?',
  profileId: 'profileId = ?',
  parentId: 'parentId = ?',
  startDate: 'localDate >= ?',
  endDate: 'localDate <= ?',
};

// CROSS JOIN fixes the join order, so that each parent costs two index ranges.
const SELECT_LATEST_RECORDS = `
  SELECT ${RECORD_COLUMNS} FROM (SELECT value AS parent FROM json_each(?2)) CROSS JOIN records
  WHERE isDeleted = 0 AND kind = ?1 AND parentId = parent AND localDate >= (
    SELECT min(localDate) FROM (
      SELECT DISTINCT localDate FROM records WHERE isDeleted = 0 AND kind = ?1 AND parentId = parent
      ORDER BY localDate DESC LIMIT ?3))`;

function buildWhereClause(kindName: string, filter: RecordFilter): [string, string[]] {
  const conditions = ['isDeleted = 0', 'kind = ?'];
  const parameters = [kindName];
  for (const [field, condition] of Object.entries(FILTER_CONDITIONS)) {
    const value = filter[field as keyof RecordFilter];
    if (value === undefined) continue;
    conditions.push(condition);
    parameters.push(value);
  }
  return [conditions.join(' AND '), parameters];
}

export function createRecordReader(database: Queryable, dataKey: DataKey): RecordReader {
  // Every write has a new nonce, so a cached value is never stale.
  const recordsByNonce = new LRUCache<string, object>({ max: MAX_CACHED_RECORD_COUNT });

  /** Returns `null` for data that only a later release can read. The row stays stored. */
  function readRow<Data>(kind: RecordKind<Data>, row: RecordRow): Stored<Data> | null {
    const cached = recordsByNonce.get(row.nonce);
    if (cached) return cached as Stored<Data>;
    const result = kind.schema.safeParse(decryptRecord(toEncryptedRecord(row), dataKey)?.data);
    if (!result.success) return null;
    const stored = { ...result.data, id: row.id, profileId: row.profileId };
    recordsByNonce.set(row.nonce, stored);
    return stored;
  }

  async function queryRecords<Data>(
    kind: RecordKind<Data>,
    sql: string,
    parameters: SqlValue[],
  ): Promise<Stored<Data>[]> {
    const rows = await database.runQuery<RecordRow>(sql, parameters);
    const records = await mapInTimeSlices(rows, (row) => readRow(kind, row));
    return records.filter((record) => record !== null);
  }

  function listRecords<Data>(
    kind: RecordKind<Data>,
    filter: RecordFilter = {},
  ): Promise<Stored<Data>[]> {
    const [whereClause, parameters] = buildWhereClause(kind.name, filter);
    return queryRecords(
      kind,
      `SELECT ${RECORD_COLUMNS} FROM records WHERE ${whereClause}`,
      parameters,
    );
  }

  return {
    listRecords,
    listLatestRecords: (kind, parentIds, dateCount) =>
      queryRecords(kind, SELECT_LATEST_RECORDS, [kind.name, JSON.stringify(parentIds), dateCount]),
    findRecord: async (kind, id) => (await listRecords(kind, { id }))[0] ?? null,
    async listDates(kind, filter, { from, limit }) {
      const [whereClause, parameters] = buildWhereClause(kind.name, filter);
      const rows = await database.runQuery<{ localDate: LocalDate }>(
        `SELECT DISTINCT localDate FROM records WHERE ${whereClause}
         ORDER BY localDate ${from === 'newest' ? 'DESC' : 'ASC'} LIMIT ?`,
        [...parameters, limit],
      );
      return rows.map((row) => row.localDate);
    },
  };
}
