// Serves a minified browser export of the development entry point, on an empty database.
import { createServer } from 'node:http';

import sirv from 'sirv';

import { APP_PORT, TIME_ZONE } from '@/e2e/support/environment';

import { DEMO_LOGIN } from '../demo/demoLogin';
import { seedDemo } from '../demo/seedDemo';
import { startApiServer } from './apiServer';
import { runExpoExport, runScript } from './scriptSupport';

runScript(async () => {
  const server = await startApiServer({
    port: APP_PORT + 1,
    databaseName: `alongside_e2e_${APP_PORT}`,
    isReset: true,
  });
  await seedDemo(server.url, DEMO_LOGIN, TIME_ZONE);
  runExpoExport('dev', ['--platform=web']);
  createServer(sirv('dev/dist', { single: true, dev: true })).listen(APP_PORT, '127.0.0.1');
  console.log(`Preview: http://127.0.0.1:${APP_PORT}`);
});
