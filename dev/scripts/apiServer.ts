import { execFileSync, spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_DIRECTORY = path.resolve('server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const START_TIMEOUT_MS = 120_000;

interface ApiServerOptions {
  port: number;
  databaseName: string;
  host?: string;
  /** Starts from an empty database. */
  isReset?: boolean;
  logLevel?: 'info' | 'warning';
  stdio?: StdioOptions;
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
      stdio: options.stdio ?? ['ignore', 'inherit', 'inherit'],
    },
  );
  process.on('exit', () => childProcess.kill());

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (childProcess.exitCode !== null) throw new Error('The server did not start.');
    if (Date.now() > deadline) throw new Error(`The server did not answer at ${url}.`);
    await sleep(200);
  }
  return { url, childProcess };
}
