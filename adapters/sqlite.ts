import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqliteConnection {
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  runQuery<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Sqlite {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  deleteDatabase(fileName: string): Promise<void>;
}

export const expoSqlite: Sqlite = {
  async openDatabase(fileName) {
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      executeScript: (sql) => database.execAsync(sql),
      runQuery: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
