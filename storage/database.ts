import { Mutex } from 'async-mutex';

import type { Sqlite, SqliteConnection } from '@/adapters/sqlite';

import { MIGRATIONS } from './migrations';

export type Queryable = Pick<SqliteConnection, 'runQuery'>;

/** Serializes all access, because expo-sqlite lets unrelated queries into an open transaction. */
export interface Database extends Queryable {
  /** `work` must query through its argument; querying the Database itself would deadlock. */
  runTransaction<Result>(work: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  /** Resolves after the queries that are queued now. */
  waitUntilIdle(): Promise<void>;
  close(): Promise<void>;
}

export function getDatabaseFileName(accountId: string): string {
  return `${accountId}.db`;
}

export async function openDatabase(sqlite: Sqlite, accountId: string): Promise<Database> {
  const connection = await sqlite.openDatabase(getDatabaseFileName(accountId));
  const mutex = new Mutex();
  const database: Database = {
    runQuery: (sql, parameters) => mutex.runExclusive(() => connection.runQuery(sql, parameters)),
    runTransaction: (work) =>
      mutex.runExclusive(async () => {
        await connection.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // SQLite has already rolled back after some errors, such as a full disk.
          await connection.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    waitUntilIdle: () => mutex.runExclusive(() => undefined),
    close: () => mutex.runExclusive(() => connection.close()),
  };

  // A commit then costs one flush instead of three.
  await connection.executeScript('PRAGMA journal_mode = WAL');
  const [row] = await connection.runQuery<{ user_version: number }>('PRAGMA user_version');
  for (let index = row?.user_version ?? 0; index < MIGRATIONS.length; index++) {
    await database.runTransaction(() =>
      connection.executeScript(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
  return database;
}
