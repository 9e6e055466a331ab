import { z } from 'zod';

import { defineRecordKind, type Stored } from '../records';
import { localDateSchema, localTimeSchema } from '../time';

export const DOSE_UNITS = [
  'mg',
  'micrograms',
  'mL',
  'IU',
  'drops',
  'tablets',
  'sachets',
  'puffs',
  'g',
] as const;
export const MEDICATION_FORMS = [
  'tablet',
  'capsule',
  'liquid',
  'powder',
  'injection',
  'infusion',
  'inhaler',
  'other',
] as const;

const medicationSchema = z.object({
  name: z.string(),
  form: z.enum(MEDICATION_FORMS).catch('other'),
  instructions: z.string(),
  isSteroid: z.boolean(),
  createdAt: z.number(),
  /** The profile's wall clock at `createdAt`. No dose is due before it. */
  addedDate: localDateSchema,
  addedTime: localTimeSchema,
});

const dayCountSchema = z.number().int().positive();

const recurrenceSchema = z.discriminatedUnion('type', [
  /** ISO weekdays: Monday is 1. All seven mean every day. */
  z.object({ type: z.literal('weekdays'), weekdays: z.array(z.number()) }),
  /** `anchorDate` is any day with a dose. */
  z.object({ type: z.literal('interval'), dayCount: dayCountSchema, anchorDate: localDateSchema }),
  /** `anchorDate` is the first day on of any cycle. */
  z.object({
    type: z.literal('cycle'),
    onDayCount: dayCountSchema,
    offDayCount: dayCountSchema,
    anchorDate: localDateSchema,
  }),
]);

const regimenSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('scheduled'),
    /** Distinct times, earliest first. */
    times: z.array(z.object({ time: localTimeSchema, amount: z.number() })),
    recurrence: recurrenceSchema,
  }),
  z.object({ type: z.literal('asNeeded'), amount: z.number(), maxPerDay: z.number() }),
]);

/** Never updated: an edit or a taper step adds another. */
const scheduleSchema = z.object({
  medicationId: z.string(),
  startDate: localDateSchema,
  /** The last day with doses. */
  endDate: localDateSchema.nullable(),
  /** One of DOSE_UNITS. A later release may add units, so any string is valid. */
  unit: z.string(),
  regimen: regimenSchema,
  /** The last-written schedules that its author had seen. */
  editedFromIds: z.array(z.string()),
  /** The schedules that it withdraws, which then apply on no date. */
  replacedIds: z.array(z.string()),
  createdAt: z.number(),
});

const statusChangeSchema = z.object({
  medicationId: z.string(),
  status: z.enum(['active', 'paused', 'ended']),
  localDate: localDateSchema,
  localTime: localTimeSchema,
  /** Later than that of every change that its author had seen, whatever the phone's clock. */
  createdAt: z.number(),
});

/** One mark. Never updated: a correction deletes it and adds another. */
const doseEventSchema = z.object({
  medicationId: z.string(),
  /** The scheduled date or, without a `scheduledTime`, `actedDate`. */
  localDate: localDateSchema,
  /** `null` for an as-needed or extra dose. */
  scheduledTime: localTimeSchema.nullable(),
  status: z.enum(['taken', 'skipped']),
  amount: z.number(),
  unit: z.string(),
  /** When the dose was given or skipped, and the profile's wall clock then. */
  actedAt: z.number(),
  actedDate: localDateSchema,
  actedTime: localTimeSchema,
  /** The display name of the profile that made the mark. */
  markedBy: z.string(),
  /** Who gave the dose, as typed, or an empty string. */
  givenBy: z.string(),
  note: z.string(),
  isVomited: z.boolean(),
  /** On a correction, the id of the first mark. Marks that share it record one act. */
  originalId: z.string().optional(),
});

/** What was in the house at one moment. Dose events after `countedAt` reduce it. */
const supplyCountSchema = z.object({
  medicationId: z.string(),
  /** In tablets, millilitres or whatever the medication's form is counted in. */
  quantity: z.number(),
  /** How much of `unit` one counted item holds. */
  amountPerItem: z.number().positive(),
  unit: z.string(),
  countedAt: z.number(),
  localDate: localDateSchema,
});

export const medicationKind = defineRecordKind({ name: 'medication', schema: medicationSchema });

export const scheduleKind = defineRecordKind({
  name: 'medicationSchedule',
  schema: scheduleSchema,
  getLookup: (schedule) => ({ parentId: schedule.medicationId }),
});

export const statusChangeKind = defineRecordKind({
  name: 'medicationStatusChange',
  schema: statusChangeSchema,
  getLookup: (change) => ({ parentId: change.medicationId }),
});

export const doseEventKind = defineRecordKind({
  name: 'doseEvent',
  schema: doseEventSchema,
  getLookup: (event) => ({ parentId: event.medicationId, localDate: event.localDate }),
});

export const supplyCountKind = defineRecordKind({
  name: 'supplyCount',
  schema: supplyCountSchema,
  getLookup: (count) => ({ parentId: count.medicationId }),
});

/** The kinds that a MedicationHistory is read from, for useRecordQuery. */
export const MEDICATION_KINDS = [medicationKind, scheduleKind, statusChangeKind];
/** The kinds that a DoseLog is read from. */
export const DOSE_KINDS = [...MEDICATION_KINDS, doseEventKind];

export type MedicationData = z.infer<typeof medicationSchema>;
export type Medication = Stored<MedicationData>;
export type MedicationForm = MedicationData['form'];
export type Recurrence = z.infer<typeof recurrenceSchema>;
export type Regimen = z.infer<typeof regimenSchema>;
export type ScheduleData = z.infer<typeof scheduleSchema>;
export type Schedule = Stored<ScheduleData>;
/** What a schedule prescribes, without its bookkeeping. */
export type Prescription = Pick<ScheduleData, 'startDate' | 'endDate' | 'unit' | 'regimen'>;
export type StatusChange = Stored<z.infer<typeof statusChangeSchema>>;
export type MedicationStatus = StatusChange['status'];
export type DoseEventData = z.infer<typeof doseEventSchema>;
export type DoseEvent = Stored<DoseEventData>;
export type SupplyCount = Stored<z.infer<typeof supplyCountSchema>>;
