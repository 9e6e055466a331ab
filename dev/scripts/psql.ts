import { execFileSync } from 'node:child_process';

/** Returns the rows as lines of `|`-separated values, and throws on an SQL error. */
export function runPsql(databaseUrl: string, sql: string): string {
  return execFileSync('psql', [databaseUrl, '-XAtq', '-v', 'ON_ERROR_STOP=1', '-c', sql], {
    encoding: 'utf8',
  }).trim();
}
