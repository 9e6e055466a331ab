import { fillField, getButton, getText, openMenuItem, pressButton } from '../support/actions';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureScreen, scrollDown } from './captureScreen';

const LIST_URL = `${API_URL}/articles`;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

test('news with articles', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await getButton(page, /^Sample/)
    .first()
    .hover();
  await scrollDown(page);
  await captureScreen(page, 'news-01-home');
  await openMenuItem(page, 'News');
  await captureScreen(page, 'news-02-list');
  await pressButton(page, /^Sample: Getting ready/);
  await captureScreen(page, 'news-03-reader');
  await scrollDown(page);
  await captureScreen(page, 'news-04-reader-end');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'App' }).click();
  await captureScreen(page, 'news-05-offline');
  await pressButton(page, /^Sample: Keep your/);
  await scrollDown(page, 640);
  await captureScreen(page, 'news-06-table');
});

test('news without articles', async ({ family, openPhone }) => {
  const page = await openPhone(family);
  await page.route(LIST_URL, (route) => route.abort());
  await pressButton(page, /^Maya/);
  await getText(page, /^News could not be loaded/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'news-07-home-unavailable');
  await openMenuItem(page, 'News');
  await captureScreen(page, 'news-08-unreachable');
  await page.route(LIST_URL, (route) => route.fulfill({ status: 500, headers: CORS_HEADERS }));
  await pressButton(page, 'Try again');
  await captureScreen(page, 'news-09-error');
  await page.route(LIST_URL, () => undefined);
  await page.reload();
  await captureScreen(page, 'news-10-loading');
  await page.route(LIST_URL, (route) =>
    route.fulfill({ json: { articles: [] }, headers: CORS_HEADERS }),
  );
  await page.reload();
  await captureScreen(page, 'news-11-empty');
  await page.goto('/news/unpublished');
  await captureScreen(page, 'news-12-removed');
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
  await pressButton(page, 'Send feedback');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await scrollDown(page);
  await captureScreen(page, 'involved-04-filled');
});

test('get involved and clinic offline', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.context().setOffline(true);
  await openMenuItem(page, 'Get Involved');
  await captureScreen(page, 'involved-05-offline');
  await pressButton(page, 'Back');
  await openMenuItem(page, 'Clinic');
  await captureScreen(page, 'involved-06-clinic');
  await scrollDown(page);
  await captureScreen(page, 'involved-07-clinic-end');
});
