import type { Clock } from '@/adapters/clock';
import { AppError } from '@/api/errors';
import { deriveRecordId, type DataKey } from '@/crypto/keys';
import { generateId } from '@/crypto/random';
import { decryptRecord, encryptRecord, type EncryptedRecord } from '@/crypto/records';
import type { RecordIdentity, RecordKind, Stored } from '@/domain/records';
import { mapInTimeSlices } from '@/utils/async';
import type { Emitter, Unsubscribe } from '@/utils/observable';

import type { Database } from './database';
import { createRecordReader, type RecordReader } from './recordReader';
import {
  describeChange,
  findRecordsById,
  upsertRecords,
  type IndexedRecord,
  type RecordChange,
} from './recordRows';

/** The server refuses more, and a refused record would block every later upload. */
const MAX_CIPHERTEXT_LENGTH = 65_536;

/** One change for commitWrites, from buildSave, buildUpdate or buildDeletion. */
export interface RecordWrite extends RecordIdentity {
  kind: RecordKind<object>;
  /** Receives the stored data, if any, and returns the new data, or `null` to delete. */
  getData(storedData: object | null): object | null;
}

export interface RecordStore extends RecordReader {
  /** Commits all of `writes` or none, and queues them for upload. */
  commitWrites(writes: readonly RecordWrite[]): Promise<void>;
  /** Encrypts a write of a new record without storing it. */
  encryptWrite(write: RecordWrite): EncryptedRecord;
  /** Returns the id that all of the account's phones derive from `label`. */
  deriveId(label: string): string;
  subscribe(listener: (change: RecordChange) => void): Unsubscribe;
}

function buildWrite<Data>(
  kind: RecordKind<Data>,
  { id, profileId }: RecordIdentity,
  getData: RecordWrite['getData'],
): RecordWrite {
  return { kind: kind as unknown as RecordKind<object>, id, profileId, getData };
}

/** Creates a record, or replaces the declared fields of the one with `record.id`. */
export function buildSave<Data extends object>(
  kind: RecordKind<Data>,
  record: Omit<Stored<Data>, 'id'> & { id?: string },
): RecordWrite {
  const identity = { id: record.id ?? generateId(), profileId: record.profileId };
  const data = kind.schema.parse(record);
  return buildWrite(kind, identity, (storedData) => ({ ...storedData, ...data }));
}

/** Changes some fields of a record, and fails with `record_deleted` if it no longer exists. */
export function buildUpdate<Data extends object>(
  kind: RecordKind<Data>,
  identity: RecordIdentity,
  changes: Partial<Data>,
): RecordWrite {
  return buildWrite(kind, identity, (storedData) => {
    if (!storedData) throw new AppError('record_deleted');
    return { ...storedData, ...changes };
  });
}

export function buildDeletion<Data>(kind: RecordKind<Data>, identity: RecordIdentity): RecordWrite {
  return buildWrite(kind, identity, () => null);
}

interface RecordStoreOptions {
  database: Database;
  dataKey: DataKey;
  clock: Clock;
  changes: Emitter<RecordChange>;
}

export function createRecordStore(options: RecordStoreOptions): RecordStore {
  const { database, dataKey, clock, changes } = options;

  function prepareWrite(write: RecordWrite, previous?: EncryptedRecord): IndexedRecord {
    const { kind, id, profileId } = write;
    const data = write.getData((previous && decryptRecord(previous, dataKey)?.data) ?? null);
    const content = { kind: kind.name, ...(data && kind.getLookup?.(data)), data };
    // An edit always beats the version it was made from, even one written with a wrong clock.
    const updatedAt = Math.max(clock.getNow(), (previous?.updatedAt ?? 0) + 1);
    const record = encryptRecord({ id, profileId, updatedAt }, content, dataKey);
    if (record.ciphertext.length > MAX_CIPHERTEXT_LENGTH) throw new AppError('too_large');
    return { record, content };
  }

  return {
    ...createRecordReader(database, dataKey),
    async commitWrites(writes) {
      const written = await database.runTransaction(async (transaction) => {
        const previous = await findRecordsById(
          transaction,
          writes.map((write) => write.id),
        );
        const records = await mapInTimeSlices(writes, (write) =>
          prepareWrite(write, previous.get(write.id)),
        );
        await upsertRecords(transaction, records, 'local');
        return records;
      });
      changes.emit(describeChange(written, 'local'));
    },
    encryptWrite: (write) => prepareWrite(write).record,
    deriveId: (label) => deriveRecordId(dataKey, label),
    subscribe: changes.subscribe,
  };
}
