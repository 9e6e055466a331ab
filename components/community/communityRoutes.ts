import type { Href } from 'expo-router';

export const SEGMENTS = ['wall', 'chats', 'nearby'] as const;
export type Segment = (typeof SEGMENTS)[number];

export function getPostHref(postId: string): Href {
  return `/post/${postId}`;
}

/** Opens an empty composer, a question, or the refused post `queuedId`. */
export function getComposerHref(params: { kind?: 'question'; queuedId?: string } = {}): Href {
  return { pathname: '/post/new', params };
}
