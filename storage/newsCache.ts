import { z } from 'zod';

import type { KeyValueStorage } from '@/adapters/keyValueStorage';
import {
  articleBodySchema,
  articleListSchema,
  type ArticleBody,
  type ArticleList,
} from '@/domain/news';

const KEY_PREFIX = 'news/';
const LIST_KEY = `${KEY_PREFIX}list`;
const OPENED_IDS_KEY = `${KEY_PREFIX}openedIds`;
const BODY_KEY_PREFIX = `${KEY_PREFIX}body/`;

/** A missing, damaged or unreadable value reads as absent. */
export interface NewsCache {
  readList(): Promise<ArticleList | null>;
  writeList(list: ArticleList): Promise<void>;
  readBody(articleId: string): Promise<ArticleBody | null>;
  writeBody(body: ArticleBody): Promise<void>;
  /** The most recently opened comes first. */
  readOpenedIds(): Promise<string[]>;
  writeOpenedIds(articleIds: string[]): Promise<void>;
  removeBodiesExcept(articleIds: readonly string[]): Promise<void>;
  clear(): Promise<void>;
}

export function createNewsCache(storage: KeyValueStorage): NewsCache {
  async function readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    try {
      const text = await storage.getItem(key);
      return text === null ? null : schema.parse(JSON.parse(text));
    } catch {
      return null;
    }
  }

  function writeValue(key: string, value: unknown): Promise<void> {
    return storage.setItem(key, JSON.stringify(value));
  }

  async function removeValues(prefix: string, keptIds: readonly string[] = []): Promise<void> {
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(prefix) && !keptIds.includes(key.slice(prefix.length))) {
        await storage.removeItem(key);
      }
    }
  }

  return {
    readList: () => readValue(LIST_KEY, articleListSchema),
    writeList: (list) => writeValue(LIST_KEY, list),
    readBody: (articleId) => readValue(BODY_KEY_PREFIX + articleId, articleBodySchema),
    writeBody: (body) => writeValue(BODY_KEY_PREFIX + body.id, body),
    readOpenedIds: async () => (await readValue(OPENED_IDS_KEY, z.array(z.string()))) ?? [],
    writeOpenedIds: (articleIds) => writeValue(OPENED_IDS_KEY, articleIds),
    removeBodiesExcept: (articleIds) => removeValues(BODY_KEY_PREFIX, articleIds),
    clear: () => removeValues(KEY_PREFIX),
  };
}
