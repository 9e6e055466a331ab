import type { Page } from '@playwright/test';

import { HeadlessMember } from '@/dev/headlessMember';

import { fillField, getButton, getText, openMenuItem, pressButton } from './support/actions';
import {
  buildPhotoFile,
  choosePhotos,
  choosePostOption,
  generateText,
  getPost,
  joinAsParent,
  openCommunity,
  TEXT_FILE,
} from './support/community';
import { expect, test as base, type Family } from './support/fixtures';

const REPORT = { reason: 'spam', note: '' } as const;

const test = base.extend<{ priya: HeadlessMember; openWall(family: Family): Promise<Page> }>({
  async priya({ createFamily }, provide) {
    await provide(await joinAsParent(await createFamily({ parent: 'Priya' })));
  },
  async openWall({ openPhone }, provide) {
    await provide(async (family) => {
      await joinAsParent(family);
      const page = await openPhone(family, { profileName: 'Maya' });
      await openCommunity(page);
      await expect(getButton(page, 'Check for new posts')).toBeEnabled();
      return page;
    });
  },
});

async function writePost(page: Page, text: string): Promise<void> {
  await pressButton(page, 'New post');
  await fillField(page, 'Your post', text);
}

test('a patient joins only after a parent confirms', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Noah' });
  await openCommunity(page);
  await pressButton(page, 'Join as Noah');
  await expect(getButton(page, 'Accept the rules and join')).toBeDisabled();

  await page.getByRole('switch', { name: /parent or guardian agrees/ }).click();
  await pressButton(page, 'Accept the rules and join');

  await expect(getButton(page, 'New post')).toBeVisible();
});

test('a post with photos opens in the viewer', async ({ family, openWall }) => {
  const page = await openWall(family);
  const text = generateText();
  await writePost(page, text);
  await choosePhotos(page, buildPhotoFile('sea'), buildPhotoFile('sunset'));
  await expect(getButton(page, 'Remove photo 2')).toBeVisible();

  await pressButton(page, 'Post');
  await getPost(page, text).getByRole('button', { name: 'Photo 1 of 2' }).click();
  await pressButton(page, 'Next photo');

  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
  await expect(page.getByRole('dialog').getByAltText('Photo 2 of 2')).toBeInViewport({
    ratio: 0.9,
  });
});

test('a file that is not an image is refused and the draft is kept', async ({
  family,
  openWall,
}) => {
  const page = await openWall(family);
  await writePost(page, 'My draft');

  await choosePhotos(page, TEXT_FILE);

  await expect(getText(page, /^That file is not a photo/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your post' })).toHaveValue('My draft');
});

test('a post whose photo the server refuses can be edited and sent', async ({
  family,
  openWall,
}) => {
  const page = await openWall(family);
  const text = generateText();
  await writePost(page, text);
  await choosePhotos(page, buildPhotoFile());
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await page.route('**/images/*', (route) =>
    route.request().method() === 'PUT'
      ? route.fulfill({ status: 413, json: { code: 'image_too_large' } })
      : route.fallback(),
  );
  await pressButton(page, 'Post');
  await expect(getPost(page, text)).toContainText('That photo is too large');

  await pressButton(page, 'Edit');
  await pressButton(page, 'Remove photo 1');
  await pressButton(page, 'Post');

  await expect(getPost(page, text)).toContainText('Just now');
});

test('a post written offline is sent after reconnecting', async ({ family, openWall }) => {
  const page = await openWall(family);
  const text = generateText();
  await page.context().setOffline(true);
  await writePost(page, text);
  await pressButton(page, 'Post');
  await expect(getPost(page, text)).toContainText('Sending when you are back online');

  await page.context().setOffline(false);

  await expect(getPost(page, text)).toContainText('Just now');
});

test('signing out warns about an unsent post', async ({ family, openWall }) => {
  const page = await openWall(family);
  await page.context().setOffline(true);
  await writePost(page, generateText());
  await pressButton(page, 'Post');

  await openMenuItem(page, 'Settings');
  await pressButton(page, /^Sign out/);

  await expect(getText(page, /^1 change has not been synced/)).toBeVisible();
});

test('the wall scrolls back to a new post', async ({ family, openWall }) => {
  const page = await openWall(family);
  await page.getByRole('article').nth(4).scrollIntoViewIfNeeded();
  await writePost(page, generateText());

  await pressButton(page, 'Post');

  await expect(page.getByRole('heading', { name: 'Community' })).toBeInViewport();
});

test('the filter shows only questions', async ({ family, priya, openWall }) => {
  const [statement, question] = [generateText(), generateText()];
  await priya.publishPost(statement);
  await priya.publishPost(question, { isQuestion: true });
  const page = await openWall(family);

  await page.getByRole('radio', { name: 'Questions' }).click();

  await expect(getPost(page, question)).toBeVisible();
  await expect(getPost(page, statement)).toHaveCount(0);
});

test('a reply appears in the thread and in the count on the wall', async ({
  family,
  priya,
  openWall,
}) => {
  const text = generateText();
  await priya.publishPost(text);
  const page = await openWall(family);
  await getPost(page, text).getByRole('button', { name: 'Reply' }).click();

  await fillField(page, 'Your reply', 'Same for us');
  await pressButton(page, 'Send reply');

  await expect(getPost(page, 'Same for us')).toContainText('Just now');
  await pressButton(page, 'Back');
  await expect(getPost(page, text)).toContainText('1 reply');
});

test('the thread scrolls to a new reply', async ({ family, priya, openWall }) => {
  const text = generateText();
  const parentId = await priya.publishPost(text);
  for (let index = 1; index <= 5; index++) await priya.publishPost(`No. ${index}`, { parentId });
  const page = await openWall(family);
  await getPost(page, text).getByRole('button', { name: '5 replies' }).click();
  await expect(getPost(page, 'No. 5')).toBeVisible();
  await page.context().setOffline(true);

  await fillField(page, 'Your reply', 'Same for us');
  await pressButton(page, 'Send reply');

  await expect(getPost(page, 'Same for us')).toBeInViewport({ ratio: 0.99 });
});

test('scrolling loads the next page', async ({ family, priya, openWall }) => {
  const text = generateText();
  const parentId = await priya.publishPost(text);
  for (let index = 1; index <= 51; index++) await priya.publishPost(`No. ${index}`, { parentId });
  const page = await openWall(family);
  await getPost(page, text).getByRole('button', { name: '51 replies' }).click();
  await getPost(page, 'No. 1').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await getPost(page, 'No. 51').count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 30_000 });
});

test('a reaction reaches the author', async ({ family, priya, openWall }) => {
  const text = generateText();
  const id = await priya.publishPost(text);
  const page = await openWall(family);

  await getPost(page, text).getByRole('checkbox', { name: 'Support, 0' }).click();

  await expect(getPost(page, text).getByRole('checkbox', { name: 'Support, 1' })).toBeChecked();
  await expect
    .poll(async () => (await priya.wall.fetchPost(id)).reactions)
    .toEqual([{ kind: 'support', count: 1, isOwn: false }]);
});

test('a reaction that cannot be sent is taken back', async ({ family, priya, openWall }) => {
  const text = generateText();
  await priya.publishPost(text);
  const page = await openWall(family);
  await page.context().setOffline(true);

  await getPost(page, text).getByRole('checkbox', { name: 'Support' }).click();

  await expect(getText(page, /^We could not reach Alongside/)).toBeVisible();
  await expect(getPost(page, text).getByRole('checkbox', { name: 'Support, 0' })).not.toBeChecked();
});

test('the author deletes a post', async ({ family, openWall }) => {
  const text = generateText();
  await (await joinAsParent(family)).publishPost(text);
  const page = await openWall(family);

  await choosePostOption(page, text, 'Delete post');
  await pressButton(page, 'Delete post');

  await expect(getText(page, 'Post deleted')).toBeVisible();
  await expect(getPost(page, text)).toHaveCount(0);
});

test('a post leads to a chat with its author', async ({ family, priya, openWall }) => {
  const text = generateText();
  await priya.publishPost(text);
  const page = await openWall(family);

  await choosePostOption(page, text, 'Message Priya');

  await expect(page.getByRole('heading', { name: 'Priya', exact: true })).toBeVisible();
});

test('a block hides the posts until it is lifted', async ({ family, priya, openWall }) => {
  const text = generateText();
  await priya.publishPost(text);
  const page = await openWall(family);

  await choosePostOption(page, text, 'Block Priya');
  await pressButton(page, 'Block');
  await expect(getText(page, 'Priya is blocked')).toBeVisible();
  await expect(getPost(page, text)).toHaveCount(0);

  await page.goto('/settings/blocked');
  await pressButton(page, 'Unblock Priya');
  await expect(getText(page, 'Nobody is blocked')).toBeVisible();
  await pressButton(page, 'Back');
  await openCommunity(page);
  await expect(getPost(page, text)).toBeVisible();
});

test('acceptance 11: a post reported by three members is hidden from a fourth', async ({
  createFamily,
  priya,
  openWall,
}) => {
  const [reporter, viewer, ...others] = await Promise.all([
    createFamily(),
    createFamily(),
    createFamily(),
    createFamily(),
  ]);
  const [reportedText, otherText] = [generateText(), generateText()];
  await priya.publishPost(otherText);
  const id = await priya.publishPost(reportedText);
  for (const other of others) await (await joinAsParent(other)).wall.reportPost(id, REPORT);
  const reporterPage = await openWall(reporter);
  await choosePostOption(reporterPage, reportedText, 'Report post');
  await reporterPage.getByRole('radio', { name: 'Spam or advertising' }).click();
  await pressButton(reporterPage, 'Send report');
  await expect(getText(reporterPage, /^Thank you/)).toBeVisible();

  const page = await openWall(viewer);

  await expect(getPost(page, otherText)).toBeVisible();
  await expect(getPost(page, reportedText)).toHaveCount(0);
});

test('the author sees that a post is hidden', async ({ family, createFamily, openWall }) => {
  const text = generateText();
  const id = await (await joinAsParent(family)).publishPost(text);
  for (const other of await Promise.all([createFamily(), createFamily(), createFamily()])) {
    await (await joinAsParent(other)).wall.reportPost(id, REPORT);
  }

  const page = await openWall(family);

  await expect(getPost(page, text)).toContainText('Hidden while we review it');
});

test('acceptance 12: a deleted profile’s posts and replies are gone', async ({
  family,
  priya,
  openWall,
}) => {
  const [deletedText, keptText] = [generateText(), generateText()];
  const noah = await HeadlessMember.join(family.phone, family.patient);
  await noah.publishPost('Hello', { parentId: await priya.publishPost(keptText) });
  await noah.publishPost(deletedText);
  const page = await openWall(family);
  await expect(getPost(page, deletedText)).toBeVisible();
  await expect(getPost(page, keptText)).toContainText('1 reply');

  await openMenuItem(page, 'Switch profile');
  await pressButton(page, 'Edit Noah');
  await pressButton(page, 'Delete profile');
  await fillField(page, /to confirm$/, 'Noah');
  await pressButton(page, 'Delete for good');
  await pressButton(page, /^Maya/);
  await openCommunity(page);

  await expect(getPost(page, keptText).getByRole('button', { name: /^Reply$/ })).toBeVisible();
  await expect(getPost(page, deletedText)).toHaveCount(0);
});

test('leaving deletes the posts', async ({ family, priya, openWall }) => {
  const id = await (await joinAsParent(family)).publishPost(generateText());
  const page = await openWall(family);
  await openMenuItem(page, 'Switch profile');
  await pressButton(page, 'Edit Maya');

  await pressButton(page, 'Leave the community');
  await pressButton(page, 'Leave and delete');

  await expect(getText(page, 'Maya has left the community')).toBeVisible();
  await expect(priya.wall.fetchPost(id)).rejects.toMatchObject({ code: 'not_found' });
});
