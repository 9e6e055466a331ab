import { z } from 'zod';

import { defineRecordKind, type Stored } from '../records';
import { localDateSchema, localTimeSchema } from '../time';

export const VALUE_TYPES = ['scale0to10', 'count', 'number', 'boolean', 'text'] as const;
export const CUSTOM_TRACKER_KIND = 'custom';
/** The value of a timed test that could not be completed. It is a result, and never counts as 0. */
export const UNABLE = null;

const trackerSchema = z.object({
  /** A catalogue key or `custom`. A later release may add keys, so any string is valid. */
  kind: z.string(),
  label: z.string(),
  valueType: z.enum(VALUE_TYPES),
  unit: z.string().nullable(),
  enabled: z.boolean(),
  /** Overrides whether the daily check-in asks for it. Read it through isDailyTracker. */
  isDaily: z.boolean().optional(),
  createdAt: z.number(),
});

const entrySchema = z.object({
  trackerId: z.string(),
  recordedAt: z.number(),
  /** The profile's wall clock at `recordedAt`, so that a change of zone moves no past entry. */
  localDate: localDateSchema,
  localTime: localTimeSchema,
  value: z.union([z.number(), z.boolean(), z.string(), z.literal(UNABLE)]),
  note: z.string(),
});

export const trackerKind = defineRecordKind({ name: 'tracker', schema: trackerSchema });

export const entryKind = defineRecordKind({
  name: 'trackerEntry',
  schema: entrySchema,
  getLookup: (entry) => ({ parentId: entry.trackerId, localDate: entry.localDate }),
});

export type TrackerData = z.infer<typeof trackerSchema>;
export type Tracker = Stored<TrackerData>;
export type ValueType = TrackerData['valueType'];
export type EntryData = z.infer<typeof entrySchema>;
export type Entry = Stored<EntryData>;
export type EntryValue = EntryData['value'];
