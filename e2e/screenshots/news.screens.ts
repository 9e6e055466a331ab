import { fillField, getButton, openMenuItem, pressButton } from '../support/actions';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureScreen, scrollDown } from './captureScreen';

const NARROW_VIEWPORT = { width: 320, height: 640 };

test('news', async ({ family, openPhone }) => {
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
  await page.setViewportSize(NARROW_VIEWPORT);
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'news-06-narrow');
  await pressButton(page, /^Sample: Keep your/);
  await scrollDown(page, 480);
  await captureScreen(page, 'news-07-narrow-table');
});

test('news without articles', async ({ family, openPhone }) => {
  const page = await openPhone(family);
  const listUrl = `${API_URL}/articles`;
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(listUrl, (route) => route.abort());
  await pressButton(page, /^Maya/);
  await captureScreen(page, 'news-08-home-unavailable');
  await openMenuItem(page, 'News');
  await captureScreen(page, 'news-09-unreachable');
  await page.route(listUrl, (route) => route.fulfill({ status: 500, headers }));
  await pressButton(page, 'Try again');
  await captureScreen(page, 'news-10-error');
  await page.route(listUrl, (route) => route.fulfill({ json: { articles: [] }, headers }));
  await pressButton(page, 'Try again');
  await captureScreen(page, 'news-11-empty');
});

test('get involved and clinic', async ({ family, openPhone }) => {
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
  await pressButton(page, 'Back');
  await openMenuItem(page, 'Clinic');
  await captureScreen(page, 'involved-05-clinic');
  await page.setViewportSize(NARROW_VIEWPORT);
  await scrollDown(page);
  await captureScreen(page, 'involved-06-clinic-narrow');
});

test('get involved offline', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.context().setOffline(true);
  await openMenuItem(page, 'Get Involved');
  await captureScreen(page, 'involved-07-offline');
});
