import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import type { ServiceAdapters } from '@/adapters';
import type { Clock } from '@/adapters/clock';
import type { Sqlite } from '@/adapters/sqlite';
import { createFormatter } from '@/utils/format';
import { createEmitter, createObservable } from '@/utils/observable';

import { FakeFiles } from './fakeFiles';
import { FakePhotos } from './fakePhotos';
import { createMemoryKeyValueStorage } from './memoryKeyValueStorage';
import { FakeNotifications } from './FakeNotifications';

/** Runs on the system's time until `setTime` shifts it. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  constructor(public timeZone: string) {}

  getNow = (): number => Date.now() + this.offsetMs;
  getTimeZone = (): string => this.timeZone;

  setTime(isoText: string): void {
    this.offsetMs = Date.parse(isoText) - Date.now();
  }
}

function createNodeSqlite(directory: string): Sqlite {
  return {
    async openDatabase(fileName) {
      const database = new DatabaseSync(path.join(directory, fileName));
      return {
        executeScript: async (sql) => database.exec(sql),
        runQuery: async <Row>(sql: string, parameters: (string | number | null)[] = []) =>
          database.prepare(sql).all(...parameters) as Row[],
        close: async () => database.close(),
      };
    },
    deleteDatabase: async (fileName) => rmSync(path.join(directory, fileName)),
  };
}

export interface NodeAdapters extends ServiceAdapters {
  clock: FakeClock;
  files: FakeFiles;
  photos: FakePhotos;
  notifications: FakeNotifications;
  /** Holds the SQLite files. The caller removes it. */
  directory: string;
  secureItems: Map<string, string>;
  setConnected(isConnected: boolean): void;
  enterForeground(): void;
}

/** A phone for scripts and tests: real SQLite files, and everything else in memory. */
export function createNodeAdapters(timeZone: string): NodeAdapters {
  const directory = mkdtempSync(path.join(tmpdir(), 'alongside-'));
  const secureItems = new Map<string, string>();
  const isConnected = createObservable(true);
  const foreground = createEmitter();
  const clock = new FakeClock(timeZone);
  return {
    directory,
    secureItems,
    setConnected: isConnected.setValue,
    enterForeground: foreground.emit,
    clock,
    device: { modelName: 'Test phone', appVersion: '0.0.0' },
    files: new FakeFiles(),
    keyValueStorage: createMemoryKeyValueStorage(),
    lifecycle: { subscribeToForeground: foreground.subscribe },
    locale: { getFormatter: () => createFormatter('en-GB', true) },
    notifications: new FakeNotifications(clock.getNow),
    network: {
      subscribe(listener) {
        listener(isConnected.getValue());
        return isConnected.subscribe(listener);
      },
    },
    photos: new FakePhotos(),
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    sqlite: createNodeSqlite(directory),
  };
}
