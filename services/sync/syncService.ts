import type { Clock } from '@/adapters/clock';
import type { AuthorizedClient } from '@/api/authorizedClient';
import type { Schemas } from '@/api/client';
import { AppError, hasErrorCode } from '@/api/errors';
import { MINUTE_MS } from '@/domain/time';
import type { Database } from '@/storage/database';
import { readSetting, writeSetting, type Setting } from '@/storage/settings';
import type { SyncStore } from '@/storage/syncStore';
import { calculateBackoffMs, coalesceRuns } from '@/utils/async';
import { createObservable, type Observable } from '@/utils/observable';

import { TRANSFER_TIMEOUT_MS, uploadPendingRecords } from './upload';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** Lets the screen read and paint a write before the upload takes the database. */
const UPLOAD_DELAY_MS = 200;
/** Retrying cannot help with these: the user must sign in or enter the new phrase. */
const PERMANENT_ERROR_CODES = ['session_expired', 'session_revoked', 'key_version_mismatch'];

interface Checkpoint {
  revision: number;
  syncEpoch: string | null;
  lastSyncedAt: number | null;
  unreadableIds: string[];
}

export const SYNC_CHECKPOINT: Setting<Checkpoint> = {
  name: 'syncCheckpoint',
  defaultValue: { revision: 0, syncEpoch: null, lastSyncedAt: null, unreadableIds: [] },
};

export interface SyncStatus {
  isSyncing: boolean;
  pendingCount: number;
  /** `null` until this phone has downloaded the whole history once. */
  lastSyncedAt: number | null;
  /** From 0 to 1. */
  downloadProgress: number;
  /** The AppError code of the last run, if it failed. */
  errorCode: string | null;
  isClockWrong: boolean;
  unreadableCount: number;
}

/** Stores the parts of a page that are not records. It may receive a page twice. */
export type SyncPageHandler = (page: Schemas['SyncPage']) => Promise<void>;

export interface SyncService {
  status: Observable<SyncStatus>;
  /** Uploads, then downloads. It never rejects: a failure sets `errorCode` and is retried. */
  synchronize(): Promise<void>;
  /** Recounts the pending records and synchronizes, shortly after a local write. */
  handleLocalWrite(): void;
  /** Synchronizes, unless this phone already has `revision`, as after its own upload. */
  handleRemoteChange(change: { revision: number }): Promise<void>;
  addPageHandler(handler: SyncPageHandler): void;
  stop(): void;
}

interface SyncServiceOptions {
  api: AuthorizedClient;
  database: Database;
  store: SyncStore;
  clock: Clock;
  keyVersion: number;
}

function isLastPage(page: Schemas['SyncPage']): boolean {
  return page.revision >= page.latestRevision;
}

export async function createSyncService(options: SyncServiceOptions): Promise<SyncService> {
  const { api, database, store, clock, keyVersion } = options;
  const pageHandlers: SyncPageHandler[] = [];
  let checkpoint = await readSetting(database, SYNC_CHECKPOINT);
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let currentRun = Promise.resolve();
  let isStopped = false;

  const status = createObservable<SyncStatus>({
    isSyncing: false,
    pendingCount: await store.countPendingRecords(),
    lastSyncedAt: checkpoint.lastSyncedAt,
    downloadProgress: 0,
    errorCode: null,
    isClockWrong: false,
    unreadableCount: checkpoint.unreadableIds.length,
  });

  function updateStatus(changes: Partial<SyncStatus>): void {
    status.setValue({ ...status.getValue(), ...changes });
  }

  async function saveCheckpoint(changes: Partial<Checkpoint>): Promise<void> {
    await writeSetting(database, SYNC_CHECKPOINT, { ...checkpoint, ...changes });
    checkpoint = { ...checkpoint, ...changes };
  }

  async function updatePendingCount(): Promise<void> {
    updateStatus({ pendingCount: await store.countPendingRecords() });
  }

  async function fetchPage(): Promise<Schemas['SyncPage']> {
    const query = { since: checkpoint.revision };
    const page = await api.sendRequest((client) => client.GET('/sync', { params: { query } }), {
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    if (isStopped) throw new AppError('session_expired');
    if (page.keyVersion !== keyVersion) throw new AppError('key_version_mismatch');
    updateStatus({ isClockWrong: Math.abs(page.serverTime - clock.getNow()) > MAX_CLOCK_SKEW_MS });
    return page;
  }

  async function applyPage(page: Schemas['SyncPage']): Promise<void> {
    const newUnreadableIds = await store.applyRemoteRecords(page.records);
    for (const handlePage of pageHandlers) await handlePage(page);
    const receivedIds = new Set(page.records.map((record) => record.id));
    await saveCheckpoint({
      revision: page.revision,
      syncEpoch: page.syncEpoch,
      lastSyncedAt: isLastPage(page) ? clock.getNow() : checkpoint.lastSyncedAt,
      unreadableIds: [
        ...checkpoint.unreadableIds.filter((id) => !receivedIds.has(id)),
        ...newUnreadableIds,
      ],
    });
    updateStatus({ downloadProgress: page.revision / Math.max(page.latestRevision, 1) });
  }

  async function downloadChanges(): Promise<void> {
    for (;;) {
      const page = await fetchPage();
      if (checkpoint.syncEpoch !== null && page.syncEpoch !== checkpoint.syncEpoch) {
        // The server was restored from a backup: its revisions are new and it may lack records.
        await store.markAllPending();
        await saveCheckpoint({ revision: 0, syncEpoch: page.syncEpoch });
        await uploadPendingRecords(api, store);
        continue;
      }
      await applyPage(page);
      if (isLastPage(page)) return;
    }
  }

  async function exchangeChanges(): Promise<void> {
    try {
      await uploadPendingRecords(api, store);
    } catch (error) {
      // A full account must still receive what the other phones wrote.
      if (hasErrorCode(error, 'storage_limit_reached')) await downloadChanges();
      throw error;
    }
    await downloadChanges();
  }

  function scheduleRetry(error: unknown): void {
    if (isStopped || hasErrorCode(error, ...PERMANENT_ERROR_CODES)) return;
    const retryAfterSeconds = error instanceof AppError ? error.details.retryAfterSeconds : 0;
    const delayMs = Math.max(calculateBackoffMs(++failureCount), (retryAfterSeconds ?? 0) * 1000);
    retryTimer = setTimeout(synchronize, delayMs);
  }

  async function runSync(): Promise<void> {
    if (isStopped) return;
    clearTimeout(retryTimer);
    updateStatus({ isSyncing: true });
    let errorCode: string | null = null;
    try {
      await exchangeChanges().finally(updatePendingCount);
      failureCount = 0;
    } catch (error) {
      errorCode = error instanceof AppError ? error.code : 'unexpected';
      scheduleRetry(error);
    }
    updateStatus({
      isSyncing: false,
      errorCode,
      lastSyncedAt: checkpoint.lastSyncedAt,
      unreadableCount: checkpoint.unreadableIds.length,
    });
  }

  const synchronize = coalesceRuns(() => {
    currentRun = runSync();
    return currentRun;
  });

  return {
    status,
    synchronize,
    handleLocalWrite() {
      // A run in progress may be waiting on the network, so the count cannot wait for the next.
      setTimeout(() => Promise.allSettled([updatePendingCount(), synchronize()]), UPLOAD_DELAY_MS);
    },
    async handleRemoteChange({ revision }) {
      await currentRun;
      if (revision > checkpoint.revision) await synchronize();
    },
    addPageHandler: (handler) => void pageHandlers.push(handler),
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
