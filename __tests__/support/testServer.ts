import { mkdtempSync, openSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runDatabaseCommand, startApiServer } from '../../dev/scripts/apiServer';

export interface TestServer {
  url: string;
  databaseUrl: string;
  logPath: string;
  stop(): void;
}

export async function findFreePort() {
  const listener = createServer();
  await new Promise<void>((resolve) => listener.listen(0, '127.0.0.1', resolve));
  const { port } = listener.address() as AddressInfo;
  await new Promise((resolve) => listener.close(resolve));
  return port;
}

/** Starts the real server on a database of its own. */
export async function startTestServer(): Promise<TestServer> {
  const port = await findFreePort();
  const databaseName = `alongside_jest_${port}`;
  const directory = mkdtempSync(path.join(tmpdir(), 'alongside-server-'));
  const logPath = path.join(directory, 'server.log');
  const log = openSync(logPath, 'w');
  const { url, childProcess } = await startApiServer({
    port,
    databaseName,
    isReset: true,
    logLevel: 'info',
    stdio: ['ignore', log, log],
  });
  return {
    url,
    databaseUrl: runDatabaseCommand('address', databaseName),
    logPath,
    stop() {
      childProcess.kill();
      runDatabaseCommand('drop', databaseName);
      rmSync(directory, { recursive: true });
    },
  };
}
