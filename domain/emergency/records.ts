import { z } from 'zod';

import { defineRecordKind, type Stored } from '../records';
import { localDateSchema } from '../time';

export const STEROID_ANSWERS = ['current', 'stopped', 'none'] as const;

/** What the family said about steroids, whether or not one is on the medication list. */
const steroidConfirmationSchema = z.object({
  answer: z.enum(STEROID_ANSWERS).catch('current'),
  /** The last day of use, for the answer `stopped`. */
  stopDate: localDateSchema.nullable(),
  confirmedDate: localDateSchema,
});

/** What the card keeps of a deleted steroid, until the family next answers the steroid question. */
const deletedSteroidSchema = z.object({
  /** The last day of use, or `null` if it was still taken. */
  stopDate: localDateSchema.nullable(),
  deletedDate: localDateSchema,
});

const cardSchema = z.object({
  fullName: z.string(),
  otherConditions: z.string(),
  steroids: steroidConfirmationSchema,
  allergies: z.string(),
  /** Blank `allergies` without this mean "not recorded", which is not the same as none. */
  hasNoKnownAllergies: z.boolean(),
  mobility: z.string(),
  ventilation: z.string(),
});

const sickDayPlanSchema = z.object({ text: z.string() });

const contactSchema = z.object({
  name: z.string(),
  relationship: z.string(),
  phoneNumber: z.string(),
  createdAt: z.number(),
});

// The plan and each contact are separate records, so that concurrent edits of them all survive.
export const emergencyCardKind = defineRecordKind({ name: 'emergencyCard', schema: cardSchema });
export const sickDayPlanKind = defineRecordKind({ name: 'sickDayPlan', schema: sickDayPlanSchema });
export const contactKind = defineRecordKind({ name: 'emergencyContact', schema: contactSchema });
export const deletedSteroidKind = defineRecordKind({
  name: 'deletedSteroid',
  schema: deletedSteroidSchema,
});

export type DeletedSteroid = z.infer<typeof deletedSteroidSchema>;
export type SteroidConfirmation = z.infer<typeof steroidConfirmationSchema>;
export type SteroidAnswer = SteroidConfirmation['answer'];
export type CardDetails = z.infer<typeof cardSchema>;
export type Contact = Stored<z.infer<typeof contactSchema>>;
export type ContactDetails = Pick<Contact, 'name' | 'relationship' | 'phoneNumber'>;
