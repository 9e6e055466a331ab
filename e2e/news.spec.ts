import type { Page } from '@playwright/test';

import { fillField, getButton, getText, openMenuItem, pressButton } from './support/actions';
import { API_URL } from './support/environment';
import { expect } from './support/fixtures';
import { followLink, generateMarker, test } from './support/staffConsole';

async function writeArticle(editor: Page, title: string, body: string): Promise<void> {
  await followLink(editor, 'New article');
  await fillField(editor, 'Title', title);
  await fillField(editor, 'Summary', 'Written by a test.');
  await editor.getByLabel('Category').selectOption('App');
  await fillField(editor, 'Text', body);
}

async function saveArticle(editor: Page, buttonName: string, notice: string): Promise<void> {
  await pressButton(editor, buttonName);
  await expect(editor.getByRole('status')).toHaveText(notice);
}

test('a published article is read offline, after a restart', async ({
  openConsole,
  family,
  openPhone,
}) => {
  const title = `Article ${generateMarker()}`;
  const editor = await openConsole('editor');
  await writeArticle(editor, title, '## A heading\n\nSome **bold** words and <b>HTML</b>.');
  await pressButton(editor, 'Preview');
  await expect(editor.getByRole('region', { name: 'Preview' }).locator('strong')).toHaveText(
    'bold',
  );
  await saveArticle(editor, 'Save draft', 'Draft saved');
  await saveArticle(editor, 'Publish', 'Article published');
  const page = await openPhone(family, { profileName: 'Maya' });
  await expect(getButton(page, new RegExp(`^${title}`))).toBeVisible();

  await page.context().route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await pressButton(page, new RegExp(`^${title}`));

  await expect(page.getByRole('heading', { name: 'A heading' })).toBeVisible();
  await expect(getText(page, 'Some bold words and <b>HTML</b>.')).toBeVisible();
  await expect(getText(page, /^Reading offline/)).toBeVisible();
});

test('an unpublished article leaves the list', async ({ openConsole, family, openPhone }) => {
  const title = `Article ${generateMarker()}`;
  const editor = await openConsole('editor');
  await writeArticle(editor, title, 'Text');
  await saveArticle(editor, 'Publish', 'Article published');
  const page = await openPhone(family, { profileName: 'Maya' });
  await openMenuItem(page, 'News');
  await expect(getText(page, title)).toBeVisible();

  await saveArticle(editor, 'Unpublish', 'Article unpublished');
  await pressButton(page, 'Check for new articles');

  await expect(getText(page, title)).toBeHidden();
});

test('Home shows three articles', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });

  await expect(getButton(page, /(Research|Care|Daily life|Community|App) · /)).toHaveCount(3);
});

test('a category narrows the list', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await pressButton(page, 'See all news');

  await page.getByRole('radio', { name: 'Daily life' }).click();

  await expect(getText(page, /^Sample: /)).toHaveText(['Sample: Planning a day out']);
});

test('news that failed to load arrives with the connection', async ({ family, openPhone }) => {
  const page = await openPhone(family);
  await expect(getButton(page, /^Maya/)).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, /^Maya/);
  await openMenuItem(page, 'News');
  await expect(getText(page, 'You are offline')).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByRole('radio', { name: 'All' })).toBeVisible();
});
