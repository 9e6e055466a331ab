import { z } from 'zod';

import { buildTextSchema, encodeMessage } from '../validation';

export const MAX_POST_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 4;
export const REACTION_KINDS = ['support', 'helpful', 'same'] as const;

export const postFormSchema = z
  .object({
    text: buildTextSchema({ max: MAX_POST_LENGTH }),
    isQuestion: z.boolean(),
    photoNames: z.array(z.string()).max(MAX_PHOTO_COUNT),
  })
  .refine(({ text, photoNames }) => text !== '' || photoNames.length > 0, {
    path: ['text'],
    message: encodeMessage('composer.empty'),
  });

export const replyFormSchema = z.object({
  text: buildTextSchema({ min: 1, max: MAX_POST_LENGTH }),
});

export type PostContent = z.infer<typeof postFormSchema>;
export type ReactionKind = (typeof REACTION_KINDS)[number];

export interface Reaction {
  kind: ReactionKind;
  count: number;
  isOwn: boolean;
}

export function getReaction(reactions: readonly Reaction[], kind: ReactionKind): Reaction {
  return reactions.find((reaction) => reaction.kind === kind) ?? { kind, count: 0, isOwn: false };
}

/** Returns `reactions` with the viewer's own one of `kind` set or cleared. It is idempotent. */
export function setOwnReaction(
  reactions: readonly Reaction[],
  kind: ReactionKind,
  isOwn: boolean,
): Reaction[] {
  const previous = getReaction(reactions, kind);
  const count = previous.count - Number(previous.isOwn) + Number(isOwn);
  return [...reactions.filter((reaction) => reaction.kind !== kind), { kind, count, isOwn }];
}
