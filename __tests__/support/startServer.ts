import { startTestServer } from './testServer';

export default async function startServer() {
  const server = await startTestServer();
  Object.assign(globalThis, { testServer: server });
  process.env.TEST_SERVER = JSON.stringify(server);
}
