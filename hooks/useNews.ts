import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { useAccount } from '@/context/SessionContext';
import type { Article, ArticleList } from '@/domain/news';

import { useIsOnline } from './useSession';

export interface News {
  /** The downloaded list, or else the cached one. */
  list: ArticleList | null;
  isLoading: boolean;
  isOffline: boolean;
  /** Why the last refresh failed. */
  error: Error | null;
  refresh(): Promise<unknown>;
}

export function useNews(): News {
  const { news } = useAccount();
  const isOnline = useIsOnline();
  const cached = useQuery({ queryKey: ['news', 'cachedList'], queryFn: news.readCachedList });
  const downloaded = useQuery({ queryKey: ['news', 'list'], queryFn: news.refreshList });
  const list = downloaded.data ?? cached.data ?? null;
  return {
    list,
    isLoading: list === null && (cached.isPending || downloaded.isPending),
    isOffline: !isOnline || hasErrorCode(downloaded.error, 'unreachable'),
    error: downloaded.error,
    refresh: downloaded.refetch,
  };
}

export function useArticleBody(article: Article): UseQueryResult<string | null> {
  const { news } = useAccount();
  return useQuery({
    queryKey: ['news', 'body', article.id, article.revision],
    queryFn: () => news.openArticle(article),
  });
}
