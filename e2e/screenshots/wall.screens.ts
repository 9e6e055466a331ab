import { DEMO_LOGIN } from '@/dev/demo/demoLogin';

import { fillField, getButton, getText, pressButton } from '../support/actions';
import {
  buildPhotoFile,
  choosePhotos,
  choosePostOption,
  getPost,
  joinAsParent,
  LONG_NAME,
  openCommunity,
  TEXT_FILE,
} from '../support/community';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const QUESTION = 'Our son changes school';
const IMAGE_URL = '**/images/*';
const FEED_URL = '**/posts?*';

test('wall with demo data', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya' });
  await openCommunity(page);
  await expect(getPost(page, QUESTION)).toBeVisible();
  await captureScreen(page, 'wall-01-feed');
  await captureScreen(page, 'wall-02-photos', getPost(page, 'Three days by the sea'));
  await pressButton(page, 'Photo 2 of 3');
  await captureScreen(page, 'wall-03-viewer');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'wall-03-viewer-zoomed');
});

test('wall thread', async ({ family, openPhone }) => {
  await joinAsParent(family);
  const page = await openPhone(family, { profileName: 'Maya' });
  await openCommunity(page);
  await getPost(page, QUESTION).getByRole('button', { name: '2 replies' }).click();
  await captureScreen(page, 'wall-04-thread');
  await pressButton(page, 'Options for Leo’s reply');
  await captureScreen(page, 'wall-05-options');
  await pressButton(page, 'Report reply');
  await page.getByRole('radio', { name: 'Shares private details' }).click();
  await captureScreen(page, 'wall-06-report');
  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await fillField(page, 'Your reply', 'We asked the school nurse to come along.');
  await pressButton(page, 'Send reply');
  await captureScreen(page, 'wall-07-reply-offline', getPost(page, 'school nurse'));
});

test('wall composer', async ({ family, openPhone }) => {
  await joinAsParent(family);
  const page = await openPhone(family, { profileName: 'Maya' });
  await openCommunity(page);
  await pressButton(page, 'New post');
  await pressButton(page, 'Post');
  await captureScreen(page, 'wall-08-composer-empty');
  await fillField(page, 'Your post', 'A quiet afternoon outside, at last.');
  await choosePhotos(page, buildPhotoFile('meadow'), buildPhotoFile('sunset'), TEXT_FILE);
  await expect(getButton(page, 'Remove photo 2')).toBeVisible();
  await captureScreen(page, 'wall-09-composer');
  await page.context().setOffline(true);
  await pressButton(page, 'Post');
  await captureScreen(page, 'wall-10-offline', getText(page, /^You are offline/));
});

test('wall without posts', async ({ family, openPhone }) => {
  await joinAsParent(family);
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.route(FEED_URL, () => undefined);
  await openCommunity(page);
  await captureScreen(page, 'wall-11-loading');
  await page.route(FEED_URL, (route) => route.fulfill({ status: 503, json: {} }));
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'wall-12-error');
  await page.route(FEED_URL, (route) => route.fulfill({ json: { posts: [], nextCursor: null } }));
  await pressButton(page, 'Try again');
  await captureScreen(page, 'wall-13-empty');
  await page.unroute(FEED_URL);
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Questions' }).click();
  await captureScreen(page, 'wall-14-offline-empty');
});

test('wall with a failed post', async ({ family, openPhone }) => {
  await joinAsParent(family);
  const page = await openPhone(family, { profileName: 'Maya' });
  await openCommunity(page);
  await expect(getPost(page, QUESTION)).toBeVisible();
  await page.route(FEED_URL, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await pressButton(page, 'New post');
  await fillField(page, 'Your post', 'Has anyone flown with a powerchair?');
  await pressButton(page, 'Post');
  await expect(getText(page, 'Not sent')).toBeVisible();
  await captureScreen(page, 'wall-15-failed', getPost(page, 'Not sent'));
});

test('wall with a long name and a hidden post', async ({ createFamily, openPhone }) => {
  const family = await createFamily({ parent: LONG_NAME });
  const author = await joinAsParent(family);
  const text = 'We have a date for the wheelchair fitting. '.repeat(9);
  const id = await author.publishPost(text, { isQuestion: true });
  const page = await openPhone(family, { profileName: LONG_NAME });
  await openCommunity(page);
  await captureScreen(page, 'wall-16-long-name');
  for (const reporter of await Promise.all([createFamily(), createFamily(), createFamily()])) {
    await (await joinAsParent(reporter)).wall.reportPost(id, { reason: 'spam', note: '' });
  }
  await pressButton(page, /Read more$/);
  await expect(getText(page, 'Hidden while we review it').last()).toBeVisible();
  await captureScreen(page, 'wall-17-hidden');
  await choosePostOption(page, text, 'Delete post');
  await captureScreen(page, 'wall-18-delete');
  await pressButton(page, 'Delete post');
  await expect(getText(page, 'Post deleted')).toBeVisible();
  await page.goto(`/post/${id}`);
  await expect(getText(page, 'This post is no longer here')).toBeVisible();
  await captureScreen(page, 'wall-19-missing');
});

test('wall with photos that fail', async ({ family, openPhone }) => {
  await joinAsParent(family);
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.route(IMAGE_URL, (route) => route.abort());
  await openCommunity(page);
  const post = getPost(page, 'Three days by the sea');
  const failedPhotos = post.getByRole('button', { name: /^Photo not loaded/ });
  await expect(failedPhotos).toHaveCount(3);
  await captureScreen(page, 'wall-20-failed-photos', post);
  await page.route(IMAGE_URL, (route) => route.continue(), { times: 1 });
  await failedPhotos.first().click();
  await post.getByRole('img', { name: 'Photo 1 of 3' }).first().click();
  await pressButton(page, 'Next photo');
  await captureScreen(page, 'wall-21-failed-viewer');
});

test('wall with unsent text', async ({ family, openPhone }) => {
  await joinAsParent(family);
  const page = await openPhone(family, { profileName: 'Maya' });
  await openCommunity(page);
  await pressButton(page, 'New post');
  await fillField(page, 'Your post', 'Has anyone flown with a powerchair?');
  await pressButton(page, 'Back');
  await captureScreen(page, 'wall-22-discard-post');
  await pressButton(page, 'Discard');
  await getPost(page, QUESTION)
    .getByRole('button', { name: /replies$/ })
    .click();
  await fillField(page, 'Your reply', 'We asked the school nurse to come along.');
  await pressButton(page, 'Back');
  await captureScreen(page, 'wall-23-discard-reply');
});
