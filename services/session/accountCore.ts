import type { ServiceAdapters } from '@/adapters';
import type { AuthorizedClient } from '@/api/authorizedClient';
import { decodeBase64 } from '@/crypto/encoding';
import { deriveKeyCheck, unwrapDataKey, type DataKey } from '@/crypto/keys';
import type { AccountIdentity, StoredKey } from '@/storage/credentials';
import { getDatabaseFileName, openDatabase, type Database } from '@/storage/database';
import type { RecordChange } from '@/storage/recordRows';
import { createRecordStore, type RecordStore } from '@/storage/recordStore';
import { readSetting, writeSetting, type Setting } from '@/storage/settings';
import { createSyncStore, type SyncStore } from '@/storage/syncStore';
import { createEmitter, createObservable, type MutableObservable } from '@/utils/observable';

import { createLiveConnection, type LiveConnection } from '../liveConnection';
import { createSyncService, type SyncService } from '../sync/syncService';

/** The first characters of the key check, which tell whether the stored rows belong to a key. */
const KEY_FINGERPRINT: Setting<string | null> = { name: 'keyFingerprint', defaultValue: null };

/** What every feature's services are built on. */
export interface AccountCore extends AccountIdentity {
  adapters: ServiceAdapters;
  api: AuthorizedClient;
  dataKey: DataKey;
  database: Database;
  records: RecordStore;
  syncStore: SyncStore;
  sync: SyncService;
  connection: LiveConnection;
  /** Whether the phone has a network connection. The server may still be unreachable. */
  isOnline: MutableObservable<boolean>;
}

export interface AccountOptions {
  identity: AccountIdentity;
  storedKey: StoredKey;
  api: AuthorizedClient;
  adapters: ServiceAdapters;
}

/** Opens the account's database, and replaces it if it was written under a key since reset. */
async function openDatabaseForKey(
  { identity, adapters }: AccountOptions,
  entropy: Uint8Array,
): Promise<Database> {
  const fingerprint = deriveKeyCheck(entropy).slice(0, 12);
  let database = await openDatabase(adapters.sqlite, identity.id);
  const storedFingerprint = await readSetting(database, KEY_FINGERPRINT);
  if (storedFingerprint === fingerprint) return database;
  if (storedFingerprint !== null) {
    await database.close();
    await adapters.sqlite.deleteDatabase(getDatabaseFileName(identity.id));
    database = await openDatabase(adapters.sqlite, identity.id);
  }
  await writeSetting(database, KEY_FINGERPRINT, fingerprint);
  return database;
}

export async function createAccountCore(options: AccountOptions): Promise<AccountCore> {
  const { identity, storedKey, api, adapters } = options;
  const { clock } = adapters;
  const entropy = decodeBase64(storedKey.entropy);
  const bytes = unwrapDataKey(storedKey.wrappedDataKey, entropy);
  if (!bytes) throw new Error('The stored entropy does not unwrap the stored wrappedDataKey');
  const dataKey = { bytes, version: storedKey.keyVersion };

  const database = await openDatabaseForKey(options, entropy);
  const changes = createEmitter<RecordChange>();
  const syncStore = createSyncStore(database, dataKey, changes);
  return {
    ...identity,
    adapters,
    api,
    dataKey,
    database,
    records: createRecordStore({ database, dataKey, clock, changes }),
    syncStore,
    sync: await createSyncService({
      api,
      database,
      store: syncStore,
      clock,
      keyVersion: dataKey.version,
    }),
    connection: createLiveConnection(api),
    isOnline: createObservable(true),
  };
}
