import { execFileSync, spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const SERVER_DIRECTORY = path.resolve('server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const START_TIMEOUT_MS = 120_000;

/** The server has already printed the cause. */
export class ServerExitError extends Error {}

interface ApiServerOptions {
  port: number;
  databaseName: string;
  host?: string;
  /** Starts from an empty database. */
  isReset?: boolean;
  logLevel?: 'info' | 'warning';
  stdio?: StdioOptions;
  /** Replaces DATABASE_URL. */
  postgresUrl?: string;
}

export interface ApiServer {
  url: string;
  childProcess: ChildProcess;
}

export function runDatabaseCommand(action: 'address' | 'drop', databaseName: string): string {
  const commandArguments = ['-m', 'dev.databases', action, databaseName];
  return execFileSync(PYTHON_PATH, commandArguments, {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  }).trim();
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts the server's development entry point, and resolves once it answers. */
export async function startApiServer(options: ApiServerOptions): Promise<ApiServer> {
  const { port, databaseName, host = '127.0.0.1', logLevel = 'warning', isReset } = options;
  const url = `http://127.0.0.1:${port}`;
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("The server's packages are missing: run `poetry -C server install`.");
  }
  if (await isHealthy(url)) throw new Error(`Port ${port} is in use: set ALONGSIDE_PORT.`);

  const flags = [
    `--host=${host}`,
    `--port=${port}`,
    `--database=${databaseName}`,
    `--log-level=${logLevel}`,
  ];
  const childProcess = spawn(
    PYTHON_PATH,
    ['-m', 'dev', ...flags, ...(isReset ? ['--reset'] : [])],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...(options.postgresUrl && { DATABASE_URL: options.postgresUrl }) },
      stdio: options.stdio ?? ['ignore', 'inherit', 'inherit'],
    },
  );
  process.on('exit', () => childProcess.kill());

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (childProcess.exitCode !== null)
      throw new ServerExitError(`The server exited with code ${childProcess.exitCode}.`);
    if (Date.now() > deadline) throw new Error(`The server did not answer at ${url}.`);
    await sleep(200);
  }
  return { url, childProcess };
}
