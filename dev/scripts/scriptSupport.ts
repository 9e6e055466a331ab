import { execFileSync } from 'node:child_process';

import { ServerExitError } from './apiServer';

/** Runs a script's `main`, and prints a failure as one line. */
export function runScript(main: () => Promise<void>): void {
  // Exiting explicitly runs the `exit` handlers that stop child processes.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  main().catch((error: Error) => {
    if (!(error instanceof ServerExitError)) console.error(error.message);
    process.exit(1);
  });
}

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Expo without its hosted services: the project has no Expo account. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function runExpoExport(
  projectDirectory: string,
  exportArguments: string[],
  environment: object = {},
): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...exportArguments], {
    cwd: projectDirectory,
    env: { ...EXPO_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
