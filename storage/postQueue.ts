import type { KeyValueStorage } from '@/adapters/keyValueStorage';

/** A post, or a reply if it has `parentId`, that the server has yet to confirm. */
export interface QueuedPost {
  /** The post's id on the server too, so that a repeated request stores nothing new. */
  id: string;
  profileId: string;
  parentId: string | null;
  text: string;
  isQuestion: boolean;
  photos: { name: string; imageId: string }[];
  attemptCount: number;
  /** The AppError code that ended the attempts. While it is `null`, the post is being sent. */
  failureCode: string | null;
}

export interface PostQueueStore {
  readPosts(): Promise<QueuedPost[]>;
  writePosts(posts: QueuedPost[]): Promise<void>;
  erasePosts(): Promise<void>;
}

export function createPostQueueStore(storage: KeyValueStorage, accountId: string): PostQueueStore {
  const key = `postQueue.${accountId}`;
  return {
    readPosts: async () => JSON.parse((await storage.getItem(key)) ?? '[]'),
    writePosts: (posts) => storage.setItem(key, JSON.stringify(posts)),
    erasePosts: () => storage.removeItem(key),
  };
}
