import { z } from 'zod';

import { ACCENT_NAMES } from '@/constants/theme';

import { PROFILE_ROLES } from '../profiles';
import { PROFILE_KIND_NAME } from '../records';
import { isTimeZone, isValidData } from './validation';

export const EXPORT_FORMAT = 'alongside-export';
/** Raise it only for a change that an earlier release would misread. New kinds need none. */
export const EXPORT_VERSION = 1;
export const MAX_IMPORT_MEGABYTES = 100;

const MAX_EXPORTED_PROFILE_COUNT = 20;
const MAX_NAME_LENGTH = 60;

const idSchema = z.guid().lowercase();

const recordSchema = z
  .object({
    id: idSchema,
    kind: z
      .string()
      .max(MAX_NAME_LENGTH)
      .refine((kind) => kind !== PROFILE_KIND_NAME),
    parentId: idSchema.optional(),
    localDate: z.iso.date().optional(),
    data: z.record(z.string(), z.unknown()),
  })
  .refine(({ kind, data }) => isValidData(kind, data));

const exportedDetailsSchema = z.object({
  id: idSchema,
  displayName: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  role: z.enum(PROFILE_ROLES),
  birthYear: z.int().nullable(),
  avatarColor: z.enum(ACCENT_NAMES).catch('green'),
  timeZone: z.string().refine(isTimeZone),
});

export const exportHeaderSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.int() });

/** The records are left unchecked here, so that they can be checked in time slices. */
export const exportBodySchema = z.object({
  exportedAt: z.iso.datetime({ offset: true }),
  profiles: z
    .array(exportedDetailsSchema.extend({ records: z.array(z.unknown()) }))
    .max(MAX_EXPORTED_PROFILE_COUNT),
});

export type ExportedRecord = z.infer<typeof recordSchema>;
export type ExportedProfile = z.infer<typeof exportedDetailsSchema> & { records: ExportedRecord[] };

/** The part of an export that can be imported. */
export interface HealthExport {
  exportedAt: string;
  profiles: ExportedProfile[];
}

export function parseExportedRecord(value: unknown): ExportedRecord | null {
  return recordSchema.safeParse(value).data ?? null;
}
