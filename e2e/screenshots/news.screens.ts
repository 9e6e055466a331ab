import { fillField, getButton, getText, openMenuItem, pressButton } from '../support/actions';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const LIST_URL = `${API_URL}/articles`;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

test('news with articles', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await captureScreen(page, 'news-01-home', getText(page, 'Latest news'));
  await openMenuItem(page, 'News');
  await captureScreen(page, 'news-02-list');
  await pressButton(page, /^Sample: Getting ready/);
  await captureScreen(page, 'news-03-reader');
  await captureScreen(page, 'news-04-reader-end', getText(page, 'What to bring'));
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'App' }).click();
  await captureScreen(page, 'news-05-offline');
  await pressButton(page, /^Sample: Keep your/);
  await captureScreen(page, 'news-06-table', getText(page, 'Where to keep it'));
});

test('news without articles', async ({ family, openPhone }) => {
  const page = await openPhone(family);
  await page.route(LIST_URL, (route) => route.abort());
  await pressButton(page, /^Maya/);
  await expect(getText(page, 'Nothing tracked yet')).toBeVisible();
  await captureScreen(page, 'news-07-home-unavailable', getText(page, 'Latest news'));
  await openMenuItem(page, 'News');
  await captureScreen(page, 'news-08-unreachable');
  await page.route(LIST_URL, (route) => route.fulfill({ status: 500, headers: CORS_HEADERS }));
  await pressButton(page, 'Try again');
  await captureScreen(page, 'news-09-error');
  await page.route(LIST_URL, () => undefined);
  await page.reload();
  await expect(getButton(page, 'Back')).toBeVisible();
  await captureScreen(page, 'news-10-loading');
  await page.route(LIST_URL, (route) =>
    route.fulfill({ json: { articles: [] }, headers: CORS_HEADERS }),
  );
  await page.reload();
  await expect(getText(page, 'No articles yet')).toBeVisible();
  await captureScreen(page, 'news-11-empty');
  await page.goto('/news/unpublished');
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureScreen(page, 'news-12-removed');
});

test('news with an article that is not saved', async ({ family, openPhone }) => {
  const page = await openPhone(family);
  await page.route(`${LIST_URL}/bodies?*`, (route) => route.abort());
  await pressButton(page, /^Maya/);
  await pressButton(page, /^Sample: Getting ready/);
  await captureScreen(page, 'news-13-not-saved', getText(page, 'You are offline'));
});

test('get involved', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await openMenuItem(page, 'Get Involved');
  await captureScreen(page, 'involved-01-start');
  await pressButton(page, 'Write feedback');
  await pressButton(page, 'Send feedback');
  await captureScreen(page, 'involved-02-form-errors');
  await page.getByRole('radio', { name: 'An idea' }).click();
  await fillField(page, 'Your feedback', 'Could the dose list show a photo of each medicine?');
  await captureScreen(page, 'involved-03-form');
  await pressButton(page, 'Back');
  await captureScreen(page, 'involved-03-form-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Send feedback');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await captureScreen(page, 'involved-04-filled', page.getByRole('link'));
});

test('get involved and clinic offline', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.context().setOffline(true);
  await openMenuItem(page, 'Get Involved');
  await captureScreen(page, 'involved-05-offline');
  await pressButton(page, 'Back');
  await openMenuItem(page, 'Clinic');
  await captureScreen(page, 'involved-06-clinic');
  await captureScreen(page, 'involved-07-clinic-end', getText(page, 'Questionnaires'));
});
