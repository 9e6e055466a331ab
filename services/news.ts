import { Mutex } from 'async-mutex';

import { articleListSchema, type Article, type ArticleBody, type ArticleList } from '@/domain/news';
import { createNewsCache } from '@/storage/newsCache';

import type { AccountService } from './session/account';
import type { AccountCore } from './session/accountCore';

/** The two counts add up to the most bodies that the server returns in one response. */
export const CACHED_LATEST_COUNT = 30;
export const CACHED_OPENED_COUNT = 20;

export interface NewsService extends AccountService {
  readCachedList(): Promise<ArticleList | null>;
  /** Downloads the list, and caches it with the bodies of the latest and last opened articles. */
  refreshList(): Promise<ArticleList>;
  /** The Markdown of `article`, an older copy if offline, or `null` if it was unpublished. */
  openArticle(article: Article): Promise<string | null>;
}

export function createNewsService({ api, adapters }: AccountCore): NewsService {
  const cache = createNewsCache(adapters.keyValueStorage);
  const cacheMutex = new Mutex();
  let isStopped = false;

  /** Never rejects: a full disk must not keep downloaded news from the screen. */
  async function updateCache(update: () => Promise<void>): Promise<void> {
    await cacheMutex.runExclusive(() => (isStopped ? undefined : update())).catch(() => undefined);
  }

  async function downloadBodies(ids: string[]): Promise<ArticleBody[]> {
    const { bodies } = await api.sendRequest((client) =>
      client.GET('/articles/bodies', { params: { query: { ids } } }),
    );
    await updateCache(async () => {
      for (const body of bodies) await cache.writeBody(body);
    });
    return bodies;
  }

  async function listArticlesToKeep(articles: readonly Article[]): Promise<Article[]> {
    const openedIds = await cache.readOpenedIds();
    return articles.filter(
      ({ id }, index) => index < CACHED_LATEST_COUNT || openedIds.includes(id),
    );
  }

  async function downloadOutdatedBodies(articles: readonly Article[]): Promise<void> {
    const outdatedIds: string[] = [];
    for (const { id, revision } of articles) {
      if ((await cache.readBody(id))?.revision !== revision) outdatedIds.push(id);
    }
    if (outdatedIds.length > 0) await downloadBodies(outdatedIds);
  }

  async function recordOpening(articleId: string): Promise<void> {
    const otherIds = (await cache.readOpenedIds()).filter((id) => id !== articleId);
    await cache.writeOpenedIds([articleId, ...otherIds].slice(0, CACHED_OPENED_COUNT));
  }

  return {
    readCachedList: cache.readList,

    async refreshList() {
      const response = await api.sendRequest((client) => client.GET('/articles'));
      const list = articleListSchema.parse({ ...response, fetchedAt: adapters.clock.getNow() });
      await updateCache(async () => {
        const keptArticles = await listArticlesToKeep(list.articles);
        await cache.removeBodiesExcept(keptArticles.map(({ id }) => id));
        await cache.writeList(list);
      });
      // A body that fails here is requested again when its article is opened.
      await downloadOutdatedBodies(await listArticlesToKeep(list.articles)).catch(() => undefined);
      return list;
    },

    async openArticle({ id, revision }) {
      await updateCache(() => recordOpening(id));
      const cached = await cache.readBody(id);
      if (cached?.revision === revision) return cached.body;
      try {
        const [downloaded] = await downloadBodies([id]);
        return downloaded?.body ?? null;
      } catch (error) {
        if (cached) return cached.body;
        throw error;
      }
    },

    async stop() {
      isStopped = true;
      await cacheMutex.waitForUnlock();
    },

    eraseDeviceData: cache.clear,
  };
}
