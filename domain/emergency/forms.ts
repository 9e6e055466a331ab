import { z } from 'zod';

import { normalizeDigits } from '../numbers';
import type { LocalDate } from '../time';
import { buildTextSchema, encodeMessage } from '../validation';
import { STEROID_ANSWERS, type CardDetails, type SteroidAnswer } from './records';

export const MAX_CONTACT_COUNT = 6;

/** Returns what the phone dials: digits, with `+` for a country code and `,` for a pause. */
export function toDialString(phoneNumber: string): string {
  const number = normalizeDigits(phoneNumber).replace(/[^\d+,()]/g, '');
  // In "+44 (0)20", the zero is dialled only without the country code.
  return (number.startsWith('+') ? number.replace('(0)', '') : number).replace(/[()]/g, '');
}

function isPhoneNumber(text: string): boolean {
  const hasOnlyDialCharacters = /^[\d\s+,()./\u2010-\u2015-]+$/.test(normalizeDigits(text));
  return hasOnlyDialCharacters && /^\+?\d{3,17}(,+\d+)?$/.test(toDialString(text));
}

export const contactFormSchema = z.object({
  name: buildTextSchema({ min: 1, max: 50 }),
  relationship: buildTextSchema({ max: 40 }),
  phoneNumber: z
    .string()
    // A number copied from the phone's contacts comes wrapped in text direction marks.
    .transform((text) => text.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, ''))
    .pipe(buildTextSchema({ max: 30 }).refine(isPhoneNumber, encodeMessage('contacts.invalid'))),
});

export const sickDayPlanFormSchema = z.object({ text: buildTextSchema({ max: 1500 }) });

export interface CardFormInput extends Omit<CardDetails, 'steroids'> {
  steroidAnswer: SteroidAnswer | null;
  steroidStopDate: LocalDate;
}

export function buildCardFormSchema(today: LocalDate): z.ZodType<CardDetails, CardFormInput> {
  const steroidAnswerSchema = z
    .custom<SteroidAnswer | null>()
    .pipe(z.enum(STEROID_ANSWERS, encodeMessage('cardForm.steroids.required')));
  return z
    .object({
      fullName: buildTextSchema({ min: 1, max: 80 }),
      otherConditions: buildTextSchema({ max: 200 }),
      steroidAnswer: steroidAnswerSchema,
      steroidStopDate: z.string(),
      allergies: buildTextSchema({ max: 200 }),
      hasNoKnownAllergies: z.boolean(),
      mobility: buildTextSchema({ max: 200 }),
      ventilation: buildTextSchema({ max: 200 }),
    })
    .transform(({ steroidAnswer, steroidStopDate, ...details }) => ({
      ...details,
      hasNoKnownAllergies: details.hasNoKnownAllergies && details.allergies === '',
      steroids: {
        answer: steroidAnswer,
        stopDate: steroidAnswer === 'stopped' ? steroidStopDate : null,
        confirmedDate: today,
      },
    }));
}
