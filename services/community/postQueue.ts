import { Mutex } from 'async-mutex';

import { AppError } from '@/api/errors';
import { generateId } from '@/crypto/random';
import type { PostContent } from '@/domain/community/posts';
import { profileKind } from '@/domain/profiles';
import { createPostQueueStore, type QueuedPost } from '@/storage/postQueue';
import { calculateBackoffMs } from '@/utils/async';
import {
  createEmitter,
  createObservable,
  type Observable,
  type Unsubscribe,
} from '@/utils/observable';

import { MAX_SEND_ATTEMPT_COUNT, startQueueRunner } from '../queueRunner';
import type { AccountCore } from '../session/accountCore';
import type { MembershipService } from './membership';
import { sendQueuedPost, type Post } from './posts';

export const MAX_QUEUED_POST_COUNT = 100;
/** Any other code is a refusal: the server stored nothing, and would refuse a repeat too. */
const TRANSIENT_ERROR_CODES = ['unreachable', 'server_error', 'database_unavailable'];

export interface PostDraft extends Partial<PostContent> {
  /** The id of a refused post that this draft replaces. */
  id?: string;
  profileId: string;
  parentId?: string;
  text: string;
}

export interface PostQueue {
  /** Every profile's unsent posts and replies, oldest first. */
  posts: Observable<QueuedPost[]>;
  /** Resolves with the post's id once the draft is stored on this phone. */
  enqueuePost(draft: PostDraft): Promise<string>;
  retryPost(id: string): Promise<void>;
  discardPost(id: string): Promise<void>;
  /** Removes the photos of drafts that were abandoned. Call it when no composer is open. */
  removeUnusedPhotos(): Promise<void>;
  /** Calls `listener` with each confirmed post, before it leaves `posts`. */
  subscribeToSent(listener: (post: Post) => void): Unsubscribe;
  /** Sends the waiting posts, oldest first and one at a time. It never rejects. */
  flush(): Promise<void>;
  stop(): void;
  eraseDeviceData(): Promise<void>;
}

export function isRefused({ failureCode }: QueuedPost): boolean {
  return failureCode !== null && !TRANSIENT_ERROR_CODES.includes(failureCode);
}

export function listPhotoNames(posts: readonly QueuedPost[]): string[] {
  return posts.flatMap((post) => post.photos.map((photo) => photo.name));
}

function buildQueuedPost(draft: PostDraft): QueuedPost {
  return {
    id: draft.id ?? generateId(),
    profileId: draft.profileId,
    parentId: draft.parentId ?? null,
    text: draft.text,
    isQuestion: draft.isQuestion ?? false,
    photos: (draft.photoNames ?? []).map((name) => ({ name, imageId: generateId() })),
    attemptCount: 0,
    failureCode: null,
  };
}

function recordFailure(post: QueuedPost, error: unknown): QueuedPost {
  const code = error instanceof AppError ? error.code : 'unexpected';
  const attemptCount = post.attemptCount + 1;
  const willRetry = TRANSIENT_ERROR_CODES.includes(code) && attemptCount < MAX_SEND_ATTEMPT_COUNT;
  return { ...post, attemptCount, failureCode: willRetry ? null : code };
}

export async function startPostQueue(
  core: AccountCore,
  membership: MembershipService,
): Promise<PostQueue> {
  const { adapters, isOnline, records } = core;
  const store = createPostQueueStore(adapters.keyValueStorage, core.id);
  const posts = createObservable(await store.readPosts());
  const sentPosts = createEmitter<Post>();
  const mutex = new Mutex();
  const runner = startQueueRunner(core, sendNextPost);
  let disconnectionCount = 0;
  let isStopped = false;

  /** Stores the changed queue, and then removes the photos that left it. */
  function updatePosts(getNext: (current: QueuedPost[]) => QueuedPost[]): Promise<void> {
    return mutex.runExclusive(async () => {
      if (isStopped) return;
      const previous = posts.getValue();
      const next = getNext(previous);
      await store.writePosts(next);
      posts.setValue(next);
      const keptNames = listPhotoNames(next);
      await adapters.photos.removePhotos(
        listPhotoNames(previous).filter((name) => !keptNames.includes(name)),
      );
    });
  }

  function updatePost(id: string, getNext: (post: QueuedPost) => QueuedPost): Promise<void> {
    return updatePosts((current) => current.map((post) => (post.id === id ? getNext(post) : post)));
  }

  function discardPost(id: string): Promise<void> {
    return updatePosts((current) => current.filter((post) => post.id !== id));
  }

  async function attemptSend(post: QueuedPost): Promise<void> {
    const initialDisconnectionCount = disconnectionCount;
    try {
      sentPosts.emit(await sendQueuedPost(core, post));
    } catch (error) {
      if (!runner.canSend() || disconnectionCount !== initialDisconnectionCount) return;
      const failed = recordFailure(post, error);
      await updatePost(post.id, () => failed);
      if (failed.failureCode === null)
        runner.scheduleRetry(calculateBackoffMs(failed.attemptCount));
      return;
    }
    await discardPost(post.id);
  }

  async function sendNextPost(): Promise<boolean> {
    const post = posts.getValue().find(({ failureCode }) => failureCode === null);
    if (post) await attemptSend(post);
    return post !== undefined;
  }

  /** A profile deleted offline is still a member, but its posts must not go out first. */
  async function discardOrphanedPosts(): Promise<void> {
    if (posts.getValue().length === 0) return;
    const memberIds = membership.state.getValue()?.memberIds ?? {};
    const profileIds = (await records.listRecords(profileKind)).map(({ id }) => id);
    await updatePosts((current) =>
      current.filter(({ profileId }) => profileId in memberIds && profileIds.includes(profileId)),
    );
  }

  // If this fails, the server refuses those posts or erases them with the profile.
  const handleProfileChange = (): void => void discardOrphanedPosts().catch(() => undefined);

  const subscriptions = [
    membership.state.subscribe(handleProfileChange),
    records.subscribe(({ kindNames }) => {
      if (kindNames.has(profileKind.name)) handleProfileChange();
    }),
    isOnline.subscribe((isConnected) => {
      if (!isConnected) disconnectionCount += 1;
    }),
  ];

  async function removePhotosExcept(keptNames: readonly string[]): Promise<void> {
    const names = await adapters.photos.listPhotoNames();
    await adapters.photos.removePhotos(names.filter((name) => !keptNames.includes(name)));
  }

  return {
    posts,
    async enqueuePost(draft) {
      const queued = buildQueuedPost(draft);
      await updatePosts((current) => {
        const others = current.filter((post) => post.id !== queued.id);
        if (others.length >= MAX_QUEUED_POST_COUNT) throw new AppError('post_queue_full');
        return [...others, queued];
      });
      void runner.flush();
      return queued.id;
    },
    async retryPost(id) {
      await updatePost(id, (post) => ({ ...post, attemptCount: 0, failureCode: null }));
      runner.flushNow();
    },
    discardPost,
    removeUnusedPhotos: () =>
      mutex.runExclusive(() => removePhotosExcept(listPhotoNames(posts.getValue()))),
    subscribeToSent: sentPosts.subscribe,
    flush: runner.flush,
    stop() {
      isStopped = true;
      runner.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    eraseDeviceData: () =>
      mutex.runExclusive(async () => {
        await store.erasePosts();
        await removePhotosExcept([]);
      }),
  };
}
