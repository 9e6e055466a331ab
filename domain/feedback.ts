import { z } from 'zod';

import { buildTextSchema, encodeMessage } from './validation';

export const FEEDBACK_TOPICS = ['idea', 'problem', 'accessibility', 'articles', 'other'] as const;
export const MAX_FEEDBACK_LENGTH = 1000;

export const feedbackFormSchema = z.object({
  topic: z
    .enum(FEEDBACK_TOPICS)
    .nullable()
    .pipe(z.enum(FEEDBACK_TOPICS, encodeMessage('feedback.topicRequired'))),
  text: buildTextSchema({ min: 1, max: MAX_FEEDBACK_LENGTH }),
});
