import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { listReadings, parseCount, parseDecimal } from './numbers';

export interface ValidationMessage {
  key: ParseKeys;
  values?: Record<string, string | number>;
}

/** Packs a translation key and its values into a zod issue's message, which must be a string. */
export function encodeMessage(key: ParseKeys, values?: ValidationMessage['values']): string {
  return JSON.stringify({ key, values });
}

export function decodeMessage(message: string): ValidationMessage {
  return message.startsWith('{') ? JSON.parse(message) : { key: 'validation.required' };
}

/** Counts code points, as the server does. `String.length` would count an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function buildTextSchema({ min = 0, max }: { min?: number; max: number }): z.ZodString {
  const tooShortMessage = encodeMessage(min > 1 ? 'validation.tooShort' : 'validation.required', {
    min,
  });
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= min, tooShortMessage)
    .refine((text) => countCharacters(text) <= max, encodeMessage('validation.tooLong', { max }));
}

export interface NumberRule {
  isInteger: boolean;
  min: number;
  max: number;
  /** Replaces the default message for a value outside `min` and `max`. */
  rangeMessage?: string;
}

/** Builds the schema of a text field that holds a number. */
export function buildNumberSchema(rule: NumberRule): z.ZodType<number, string> {
  const { isInteger, min, max } = rule;
  return z.string().transform((text, context) => {
    const result = isInteger ? parseCount(text) : parseDecimal(text);
    if ('error' in result) {
      const values = result.error === 'ambiguous' ? listReadings(text) : undefined;
      context.addIssue(encodeMessage(`validation.number.${result.error}`, values));
      return z.NEVER;
    }
    if (result.value < min || result.value > max) {
      context.addIssue(rule.rangeMessage ?? encodeMessage('validation.range', { min, max }));
    }
    return result.value;
  });
}

/** Lets the text field of `schema` stay blank, which gives `null`. */
export function allowBlank<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
