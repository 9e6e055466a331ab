import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { hasErrorCode } from '@/api/errors';
import { useAccount } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';
import type { Report } from '@/domain/community/members';
import { setOwnReaction, type Reaction } from '@/domain/community/posts';
import {
  createWallClient,
  type ImageSize,
  type Post,
  type PostPage,
  type WallClient,
} from '@/services/community/posts';
import type { QueuedPost } from '@/storage/postQueue';

import { COMMUNITY_KEY, useCommunityScope } from './useMembership';
import { useMessages } from './useMessages';
import { useObservable } from './useObservable';

const IMAGE_CACHE_TIME_MS = 60_000;

type Pages = InfiniteData<PostPage, number | undefined>;
export type PostListQuery = UseInfiniteQueryResult<Post[]>;

interface WallScope {
  wall: WallClient;
  queryClient: QueryClient;
  /** The start of the keys of everything that holds posts, and of its two kinds. */
  keys: Record<'all' | 'lists' | 'details', QueryKey>;
}

function useWallScope(): WallScope {
  const { profileId, rootKey } = useCommunityScope();
  const all = [...rootKey, 'posts'];
  return {
    wall: createWallClient(useAccount().api, profileId),
    queryClient: useQueryClient(),
    keys: { all, lists: [...all, 'list'], details: [...all, 'detail'] },
  };
}

/** A post that this phone added to a page may return on a later one. */
function listDistinctPosts({ pages }: Pages): Post[] {
  return [...new Map(pages.flatMap((page) => page.posts).map((post) => [post.id, post])).values()];
}

function mapPages(
  data: Pages | undefined,
  transform: (posts: Post[], pageIndex: number) => Post[],
): Pages | undefined {
  const pages = data?.pages.map((page, index) => ({
    ...page,
    posts: transform(page.posts, index),
  }));
  return data && pages && { ...data, pages };
}

function usePostList(
  listName: QueryKey,
  fetchPage: (wall: WallClient, cursor: number | undefined) => Promise<PostPage>,
  addSentPost: (data: Pages, post: Post) => Pages | undefined,
): PostListQuery {
  const { postQueue } = useAccount();
  const { wall, queryClient, keys } = useWallScope();
  const queryKey = [...keys.lists, ...listName];

  // The post enters the list at once, so that nothing is missing while the list reloads.
  const handleSentPost = useEffectEvent((post: Post) => {
    queryClient.setQueryData<Pages>(queryKey, (data) => data && addSentPost(data, post));
    void queryClient.invalidateQueries({ queryKey: keys.all });
  });
  useEffect(() => postQueue.subscribeToSent((post) => handleSentPost(post)), [postQueue]);

  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey: COMMUNITY_KEY, type: 'active', stale: true } as const;
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient]),
  );

  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(wall, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: listDistinctPosts,
  });
}

export function useFeed(questionsOnly: boolean): PostListQuery {
  return usePostList(
    ['feed', questionsOnly],
    (wall, cursor) => wall.fetchFeedPage({ cursor, questionsOnly }),
    (data, post) => {
      if (post.parentId || (questionsOnly && !post.isQuestion)) return data;
      return mapPages(data, (posts, index) => (index === 0 ? [post, ...posts] : posts));
    },
  );
}

export function useReplies(postId: string): PostListQuery {
  return usePostList(
    ['replies', postId],
    (wall, cursor) => wall.fetchReplyPage(postId, cursor),
    (data, post) => {
      if (post.parentId !== postId) return data;
      const lastIndex = data.pages.length - 1;
      return mapPages(data, (posts, index) => (index === lastIndex ? [...posts, post] : posts));
    },
  );
}

/** Starts from the wall's copy of the post, so that it opens at once, and offline too. */
export function usePost(postId: string): UseQueryResult<Post> {
  const { wall, queryClient, keys } = useWallScope();
  return useQuery({
    queryKey: [...keys.details, postId],
    queryFn: () => wall.fetchPost(postId),
    staleTime: 0,
    initialData: () =>
      queryClient
        .getQueriesData<Pages>({ queryKey: keys.lists })
        .flatMap(([, data]) => (data ? listDistinctPosts(data) : []))
        .find((post) => post.id === postId),
  });
}

export function useImageUri(imageId: string, size: ImageSize): UseQueryResult<string> {
  const { wall } = useWallScope();
  return useQuery({
    queryKey: ['communityImage', imageId, size],
    queryFn: () => wall.fetchImageUri(imageId, size),
    staleTime: Infinity,
    gcTime: IMAGE_CACHE_TIME_MS,
  });
}

/** The active profile's unsent posts and replies, without those that `sentPosts` already has. */
export function useQueuedPosts(sentPosts: readonly Post[] = []): QueuedPost[] {
  const { postQueue } = useAccount();
  const { profileId } = useCommunityScope();
  const queuedPosts = useObservable(postQueue.posts);
  const isSent = (queued: QueuedPost): boolean => sentPosts.some(({ id }) => id === queued.id);

  // A post fails although the server stored it if every response was lost.
  const arrivedId = queuedPosts.find((queued) => queued.failureCode && isSent(queued))?.id;
  useEffect(() => {
    if (arrivedId) postQueue.discardPost(arrivedId).catch(() => undefined);
  }, [postQueue, arrivedId]);

  return queuedPosts.filter((queued) => queued.profileId === profileId && !isSent(queued));
}

/** Returns a function that shows the reaction at once, and takes it back if the request fails. */
export function useSetReaction(postId: string): (reaction: Omit<Reaction, 'count'>) => void {
  const { wall, queryClient, keys } = useWallScope();
  const { describeError } = useMessages();
  const { showToast } = useToast();

  function showReaction({ kind, isOwn }: Omit<Reaction, 'count'>): void {
    const updatePost = (post: Post): Post =>
      post.id === postId
        ? { ...post, reactions: setOwnReaction(post.reactions, kind, isOwn) }
        : post;
    queryClient.setQueriesData<Pages>({ queryKey: keys.lists }, (data) =>
      mapPages(data, (posts) => posts.map(updatePost)),
    );
    queryClient.setQueryData<Post>([...keys.details, postId], (post) => post && updatePost(post));
  }

  return useMutation({
    // Requests of one scope run in order, so the last tap wins.
    scope: { id: postId },
    mutationFn: ({ kind, isOwn }: Omit<Reaction, 'count'>) => wall.setReaction(postId, kind, isOwn),
    onMutate: showReaction,
    onSuccess() {
      // A reload that started before the request would bring the old reaction back.
      void queryClient.refetchQueries({ queryKey: keys.all, fetchStatus: 'fetching' });
    },
    onError(error, { kind, isOwn }) {
      showReaction({ kind, isOwn: !isOwn });
      showToast({ message: describeError(error), isError: true });
    },
  }).mutate;
}

interface PostActions {
  reportPost(report: Report): Promise<void>;
  deletePost(): Promise<void>;
}

export function usePostActions(postId: string): PostActions {
  const { wall, queryClient, keys } = useWallScope();
  const reloadPosts = (): void => void queryClient.invalidateQueries({ queryKey: keys.all });
  return {
    reportPost: (report) => wall.reportPost(postId, report).then(reloadPosts),
    async deletePost() {
      await wall.deletePost(postId).catch((error) => {
        if (!hasErrorCode(error, 'not_found')) throw error;
      });
      queryClient.setQueriesData<Pages>({ queryKey: keys.lists }, (data) =>
        mapPages(data, (posts) => posts.filter((post) => post.id !== postId)),
      );
      reloadPosts();
    },
  };
}
