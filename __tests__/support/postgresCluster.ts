import { execFileSync } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort } from './testServer';

const NOBODY_ID = 65_534;

/** Starts a PostgreSQL server of its own, which a test may crash. */
export async function startPostgresCluster() {
  const port = await findFreePort();
  const directory = mkdtempSync(path.join(tmpdir(), 'alongside-postgres-'));
  chmodSync(directory, 0o777);
  const binDirectory = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : {};
  const runControl = (...commandArguments: string[]) =>
    execFileSync(path.join(binDirectory, 'pg_ctl'), [...commandArguments, '-D', 'data'], {
      ...user,
      cwd: directory,
      stdio: 'ignore',
    });
  const start = () =>
    runControl('start', '-l', 'log', '-o', `-p ${port} -h 127.0.0.1 -k ${directory}`);
  // The immediate mode skips the checkpoint, so the next start runs crash recovery.
  const crash = () => runControl('stop', '-m', 'immediate');

  runControl('init', '-o', '-U postgres -A trust -E UTF8 --no-sync');
  start();
  return {
    url: `postgresql://postgres@127.0.0.1:${port}`,
    start,
    crash,
    remove() {
      crash();
      rmSync(directory, { recursive: true });
    },
  };
}
