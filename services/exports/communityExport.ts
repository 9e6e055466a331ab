import type { AuthorizedClient } from '@/api/authorizedClient';
import type { Schemas } from '@/api/client';
import { AppError } from '@/api/errors';

import type { Account } from '../session/account';

interface ServerContent {
  posts: Schemas['OwnPost'][];
  feedback: Schemas['FeedbackItem'][];
}

export async function readChats({ chat }: Account): Promise<object[]> {
  return (await chat.readAllThreads()).map(({ conversation, messages }) => ({
    profileId: conversation.profileId,
    contactName: conversation.contact.displayName,
    messages: messages.map(({ isOwn, sentAt, text, state }) => ({
      isOwn,
      sentAt: new Date(sentAt).toISOString(),
      text,
      state,
    })),
  }));
}

async function fetchOwnPosts(api: AuthorizedClient): Promise<Schemas['OwnPost'][]> {
  const posts: Schemas['OwnPost'][] = [];
  let cursor: number | undefined;
  do {
    const params = { query: { cursor } };
    const page = await api.sendRequest((client) => client.GET('/account/posts', { params }));
    posts.push(...page.posts);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return posts;
}

/** Returns `null` if the server cannot be asked, which must not prevent an export. */
export async function fetchServerContent(account: Account): Promise<ServerContent | null> {
  const { api, isOnline } = account;
  if (!isOnline.getValue()) return null;
  try {
    const [posts, { feedback }] = await Promise.all([
      fetchOwnPosts(api),
      api.sendRequest((client) => client.GET('/feedback')),
    ]);
    return { posts, feedback };
  } catch (error) {
    if (error instanceof AppError) return null;
    throw error;
  }
}
