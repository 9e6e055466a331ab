import { z } from 'zod';

import { defineRecordKind, type Stored } from '../records';
import { buildTextSchema } from '../validation';

export const MAX_OPEN_QUESTION_COUNT = 30;

const questionSchema = z.object({
  text: z.string(),
  /** An asked question stays in the app, but is left out of reports. */
  isAsked: z.boolean(),
  createdAt: z.number(),
});

export const questionKind = defineRecordKind({ name: 'visitQuestion', schema: questionSchema });

export type Question = Stored<z.infer<typeof questionSchema>>;

export const questionFormSchema = z.object({ text: buildTextSchema({ min: 1, max: 300 }) });
