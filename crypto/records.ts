import { PROFILE_KIND_NAME, type RecordIdentity, type RecordLookup } from '@/domain/records';

import type { DataKey } from './keys';
import { openJson, sealJson, type SealedJson } from './sealedJson';

const SCHEMA_VERSION = 1;

/** What the server sees of a record. The plaintext repeats it, which authenticates it. */
export interface RecordHeader extends RecordIdentity {
  type: 'profile' | 'profileData';
  updatedAt: number;
  isDeleted: boolean;
  keyVersion: number;
}

export type EncryptedRecord = RecordHeader & SealedJson;

export interface RecordContent extends RecordLookup {
  kind: string;
  /** `null` in a tombstone. */
  data: object | null;
}

const HEADER_FIELDS = ['type', 'id', 'profileId', 'updatedAt', 'isDeleted', 'keyVersion'] as const;

export function encryptRecord(
  { id, profileId, updatedAt }: RecordIdentity & { updatedAt: number },
  content: RecordContent,
  dataKey: DataKey,
): EncryptedRecord {
  const header: RecordHeader = {
    type: content.kind === PROFILE_KIND_NAME ? 'profile' : 'profileData',
    id,
    profileId,
    updatedAt,
    isDeleted: content.data === null,
    keyVersion: dataKey.version,
  };
  const plaintext = { ...header, schemaVersion: SCHEMA_VERSION, ...content };
  return { ...header, ...sealJson(plaintext, dataKey.bytes) };
}

/** Returns `null` if `record` fails to decrypt, or if its header was altered. */
export function decryptRecord(record: EncryptedRecord, dataKey: DataKey): RecordContent | null {
  const plaintext = openJson(record, dataKey.bytes) as (RecordHeader & RecordContent) | null;
  if (!plaintext || HEADER_FIELDS.some((field) => plaintext[field] !== record[field])) return null;
  const { kind, parentId, localDate, data } = plaintext;
  return { kind, parentId, localDate, data };
}
