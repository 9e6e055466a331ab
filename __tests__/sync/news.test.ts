import { generateId } from '@/crypto/random';
import { generateLogin } from '@/dev/headlessPhone';
import type { Article } from '@/domain/news';
import { CACHED_LATEST_COUNT, CACHED_OPENED_COUNT } from '@/services/news';

import { openPhone, runSql, type TestPhone } from '../support/liveServer';

/** Publishes `count` articles in a row, each newer than every other. */
function publishArticles(count = 1) {
  const ids = Array.from({ length: count }, () => generateId());
  const rows = ids.map(
    (id) => `('${id}', 'Title', 'Summary', 'care', 'Original', 1, true, clock_timestamp(), now())`,
  );
  runSql(`INSERT INTO articles
    (id, title, summary, category, body, revision, is_published, published_at, updated_at)
    VALUES ${rows.join()}`);
  return ids as [string, ...string[]];
}

function updateArticle(id: string, assignment: string) {
  runSql(`UPDATE articles SET ${assignment}, revision = revision + 1 WHERE id = '${id}'`);
}

async function refreshAndFind(phone: TestPhone, id: string) {
  const { articles } = await phone.account.news.refreshList();
  return articles.find((article) => article.id === id) as Article;
}

/** Returns a phone that has refreshed once since the article was published. */
async function arrangeCachedArticle({ newerCount = 0 } = {}) {
  const [id] = publishArticles();
  if (newerCount > 0) publishArticles(newerCount);
  const phone = await openPhone(generateLogin());
  return { phone, article: await refreshAndFind(phone, id) };
}

function countBodyRequests(phone: TestPhone) {
  return phone.proxy.requests.filter(({ path }) => path.startsWith('/articles/bodies')).length;
}

test('the list and an unopened body are available offline after a restart', async () => {
  const { phone, article } = await arrangeCachedArticle();

  phone.setOnline(false);
  await phone.restartApp();

  expect((await phone.account.news.readCachedList())?.articles).toContainEqual(article);
  expect(await phone.account.news.openArticle(article)).toBe('Original');
});

test('a refresh without changes downloads no body', async () => {
  const { phone } = await arrangeCachedArticle();

  await phone.account.news.refreshList();

  expect(countBodyRequests(phone)).toBe(1);
});

test('a refresh replaces the cached body of an edited article', async () => {
  const { phone, article } = await arrangeCachedArticle();
  updateArticle(article.id, "body = 'Corrected'");

  const edited = await refreshAndFind(phone, article.id);
  phone.setOnline(false);

  expect(await phone.account.news.openArticle(edited)).toBe('Corrected');
});

test('an edit whose body did not arrive leaves the older copy readable', async () => {
  const { phone, article } = await arrangeCachedArticle();
  updateArticle(article.id, "body = 'Corrected'");
  phone.proxy.beforeResponse = ({ path }) => (path.includes('/bodies') ? 'drop' : undefined);

  const edited = await refreshAndFind(phone, article.id);

  expect(await phone.account.news.openArticle(edited)).toBe('Original');
});

test('a refresh removes the body of an unpublished article', async () => {
  const { phone, article } = await arrangeCachedArticle();
  updateArticle(article.id, 'is_published = false');

  await phone.account.news.refreshList();

  expect(await phone.account.news.openArticle(article)).toBeNull();
});

test('an older article that was never opened needs a connection', async () => {
  const { phone, article } = await arrangeCachedArticle({ newerCount: CACHED_LATEST_COUNT });

  phone.setOnline(false);

  await expect(phone.account.news.openArticle(article)).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('an older article stays cached once it was opened', async () => {
  const { phone, article } = await arrangeCachedArticle({ newerCount: CACHED_LATEST_COUNT });
  await phone.account.news.openArticle(article);

  await phone.account.news.refreshList();
  phone.setOnline(false);

  expect(await phone.account.news.openArticle(article)).toBe('Original');
});

test('an older article leaves the cache after 20 others were opened', async () => {
  const { phone, article } = await arrangeCachedArticle({ newerCount: CACHED_LATEST_COUNT });
  const { news } = phone.account;
  const others = (await news.refreshList()).articles.slice(0, CACHED_OPENED_COUNT);
  for (const opened of [article, ...others]) await news.openArticle(opened);

  await news.refreshList();
  phone.setOnline(false);

  await expect(news.openArticle(article)).rejects.toMatchObject({ code: 'unreachable' });
});

test('a category from a newer server is listed as other', async () => {
  const { phone, article } = await arrangeCachedArticle();
  const list = { articles: [{ ...article, category: 'events' }], fetchedAt: 0 };

  await phone.adapters.keyValueStorage.setItem('news/list', JSON.stringify(list));

  expect((await phone.account.news.readCachedList())?.articles[0]?.category).toBe('other');
});

test('a damaged cache reads as empty', async () => {
  const { phone } = await arrangeCachedArticle();

  await phone.adapters.keyValueStorage.setItem('news/list', '{"articles":[');

  expect(await phone.account.news.readCachedList()).toBeNull();
});

test('news is readable when the phone has no room to cache it', async () => {
  const [id] = publishArticles();
  const phone = await openPhone(generateLogin());
  jest.spyOn(phone.adapters.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  const article = await refreshAndFind(phone, id);

  expect(await phone.account.news.openArticle(article)).toBe('Original');
});

test('signing out erases the cache and the reading history', async () => {
  const { phone, article } = await arrangeCachedArticle();
  await phone.account.news.openArticle(article);

  await phone.session.signOut();

  expect(await phone.adapters.keyValueStorage.getAllKeys()).toEqual([]);
});
