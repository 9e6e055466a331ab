import type { z } from 'zod';

import type { LocalDate } from './time';

/** The values by which the device indexes a record. They leave the device only encrypted. */
export interface RecordLookup {
  parentId?: string;
  localDate?: LocalDate;
}

/** A kind of encrypted record, such as a tracker entry. */
export interface RecordKind<Data> {
  /** Stored in every record of this kind, so it never changes. */
  name: string;
  /** Reads stored data. Stored fields that it does not declare survive an update. */
  schema: z.ZodType<Data>;
  getLookup?: (data: Data) => RecordLookup;
}

export interface RecordIdentity {
  id: string;
  profileId: string;
}

/** A decrypted record: its data beside its identity. */
export type Stored<Data> = Data & RecordIdentity;

export const PROFILE_KIND_NAME = 'profile';

export function defineRecordKind<Data extends object>(kind: RecordKind<Data>): RecordKind<Data> {
  return kind;
}
