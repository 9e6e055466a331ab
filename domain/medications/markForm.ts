import { z } from 'zod';

import { toInstant, type LocalDateTime } from '../time';
import { buildTextSchema, encodeMessage } from '../validation';
import { amountSchema } from './medicationForm';
import type { DoseEventData } from './records';

const MAX_GIVEN_BY_LENGTH = 40;
const MAX_NOTE_LENGTH = 500;

export interface MarkFormInput {
  status: DoseEventData['status'];
  amount: string;
  actedTime: LocalDateTime;
  givenBy: string;
  note: string;
  isVomited: boolean;
}

/** What a person can say about a mark. */
export type MarkDetails = Pick<
  DoseEventData,
  'status' | 'amount' | 'actedAt' | 'givenBy' | 'note' | 'isVomited'
>;

interface MarkFormContext {
  timeZone: string;
  getNow(): number;
  /** The form's first values, and the instant that their time stands for. */
  initial: MarkFormInput;
  initialActedAt: number;
}

export function buildMarkFormSchema(
  context: MarkFormContext,
): z.ZodType<MarkDetails, MarkFormInput> {
  const { timeZone, getNow, initial, initialActedAt } = context;
  const actedAtSchema = z.custom<LocalDateTime>().transform((picked, issues) => {
    // An unchanged time is valid even if it is ahead of this clock: another phone's may be wrong.
    const { date, time } = initial.actedTime;
    if (picked.date === date && picked.time === time) return initialActedAt;
    const actedAt = toInstant(picked, timeZone);
    if (actedAt > getNow()) issues.addIssue(encodeMessage('validation.futureTime'));
    return actedAt;
  });
  const schema = z.object({
    status: z.enum(['taken', 'skipped']),
    amount: amountSchema,
    actedTime: actedAtSchema,
    givenBy: buildTextSchema({ max: MAX_GIVEN_BY_LENGTH }),
    note: buildTextSchema({ max: MAX_NOTE_LENGTH }),
    isVomited: z.boolean(),
  });
  // A skipped dose hides these fields, so text left in them must not be saved or block saving.
  const { amount, actedTime } = initial;
  const skippedValues = { amount, actedTime, givenBy: '', isVomited: false };
  return z
    .custom<MarkFormInput>()
    .transform((input) => (input.status === 'skipped' ? { ...input, ...skippedValues } : input))
    .pipe(schema)
    .transform(({ actedTime: actedAt, ...details }) => ({ ...details, actedAt }));
}
