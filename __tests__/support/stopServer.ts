import type { TestServer } from './testServer';

export default function stopServer() {
  (globalThis as { testServer?: TestServer }).testServer?.stop();
}
