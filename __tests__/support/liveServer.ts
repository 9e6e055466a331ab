import { execFileSync } from 'node:child_process';

import { generateLogin, HeadlessPhone, type Login } from '@/dev/headlessPhone';
import { runPsql } from '@/dev/scripts/psql';
import { sleepMs } from '@/utils/async';

import { FaultProxy } from './faultProxy';
import type { TestServer } from './testServer';

/** The server that all sync tests share. Each test uses accounts of its own. */
export const sharedServer: Omit<TestServer, 'stop'> = JSON.parse(process.env.TEST_SERVER ?? '{}');

/** A headless phone whose traffic passes through its own FaultProxy. */
export class TestPhone extends HeadlessPhone {
  constructor(
    readonly proxy: FaultProxy,
    timeZone?: string,
  ) {
    super(proxy.url, timeZone);
  }

  setOnline(isOnline: boolean) {
    this.proxy.setOnline(isOnline);
    this.adapters.setConnected(isOnline);
  }
}

const openPhones: TestPhone[] = [];

afterEach(async () => {
  for (const phone of openPhones.splice(0)) {
    await phone.dispose();
    phone.proxy.close();
  }
});

export async function createPhone({
  serverUrl = sharedServer.url,
  timeZone = 'Europe/Berlin',
} = {}) {
  const phone = new TestPhone(await FaultProxy.start(serverUrl), timeZone);
  openPhones.push(phone);
  return phone;
}

export async function openPhone(login: Login, options?: Parameters<typeof createPhone>[0]) {
  return (await createPhone(options)).signIn(login);
}

/** Creates an account with one patient, open on two phones. */
export async function createFamily(options?: Parameters<typeof createPhone>[0]) {
  const login = generateLogin();
  const phoneA = await openPhone(login, options);
  const patient = await phoneA.addProfile({ displayName: 'Noah' });
  return { login, patient, phoneA, phoneB: await openPhone(login, options) };
}

/** Brings the phones online and synchronizes each twice, so every one has every change. */
export async function synchronizeAll(...phones: TestPhone[]) {
  for (const phone of [...phones, ...phones]) {
    phone.setOnline(true);
    await phone.synchronize();
  }
}

export function runSql(sql: string, databaseUrl = sharedServer.databaseUrl) {
  return runPsql(databaseUrl, sql);
}

export function dumpDatabase(databaseUrl = sharedServer.databaseUrl) {
  return execFileSync('pg_dump', [databaseUrl], {
    encoding: 'utf8',
    maxBuffer: 2 ** 29,
  });
}

export async function waitUntil(condition: () => Promise<boolean> | boolean, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`condition was still false after ${timeoutMs} ms`);
    await sleepMs(20);
  }
}
