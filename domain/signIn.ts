import { z } from 'zod';

import { normalizeDigits } from './numbers';
import { encodeMessage } from './validation';

const CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, encodeMessage('signIn.invalidEmail')),
});

export const codeFormSchema = z.object({
  code: z
    .string()
    .transform((text) => normalizeDigits(text).replace(/[\s-]/g, ''))
    .refine(
      (code) => code.length === CODE_LENGTH && /^\d+$/.test(code),
      encodeMessage('signIn.invalidCodeFormat'),
    ),
});
