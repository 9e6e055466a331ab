import { z } from 'zod';

const ARTICLE_CATEGORIES = ['research', 'care', 'dailyLife', 'community', 'app', 'other'] as const;

export type ArticleCategory = (typeof ARTICLE_CATEGORIES)[number];

const articleSchema = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string(),
  // A newer server may have categories that this version does not know.
  category: z.enum(ARTICLE_CATEGORIES).catch('other'),
  publishedAt: z.string(),
  revision: z.number(),
});

export const articleListSchema = z.object({
  articles: z.array(articleSchema),
  fetchedAt: z.number(),
});

export const articleBodySchema = z.object({
  id: z.string(),
  revision: z.number(),
  body: z.string(),
});

export type Article = z.infer<typeof articleSchema>;
export type ArticleList = z.infer<typeof articleListSchema>;
export type ArticleBody = z.infer<typeof articleBodySchema>;

const WORDS_PER_MINUTE = 200;

export function estimateReadingMinutes(body: string): number {
  return Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
}

export function listUsedCategories(articles: readonly Article[]): ArticleCategory[] {
  return ARTICLE_CATEGORIES.filter((category) =>
    articles.some((article) => article.category === category),
  );
}
