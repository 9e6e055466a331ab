// Starts the server and Expo from their development entry points. `--reset` empties the database.
import { spawn } from 'node:child_process';

import { DEMO_LOGIN } from '../demo/demoLogin';
import { seedDemo } from '../demo/seedDemo';
import { startApiServer } from './apiServer';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, runScript } from './scriptSupport';

const port = Number(process.env.ALONGSIDE_PORT ?? 8081);

runScript(async () => {
  const server = await startApiServer({
    host: '0.0.0.0',
    port: port + 1,
    databaseName: `alongside_dev_${port}`,
    isReset: process.argv.includes('--reset'),
  });
  await seedDemo(server.url, DEMO_LOGIN, Intl.DateTimeFormat().resolvedOptions().timeZone);
  console.log(`API: ${server.url}\nBrowser preview: http://localhost:${port}`);

  const expoArguments = ['start', 'dev', '--dev-client', '--scheme=alongside', `--port=${port}`];
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    env: EXPO_ENVIRONMENT,
    stdio: 'inherit',
  });
  process.on('exit', () => expo.kill());
  for (const child of [expo, server.childProcess]) child.on('exit', (code) => process.exit(code));
});
