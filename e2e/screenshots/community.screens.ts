import { DEMO_LOGIN } from '@/dev/demo/demoLogin';

import { fillField, getButton, getText, pressButton } from '../support/actions';
import {
  buildPhotoFile,
  choosePhotos,
  choosePostOption,
  getPost,
  joinAsParent,
  openCommunity,
  TEXT_FILE,
} from '../support/community';
import { expect, test } from '../support/fixtures';
import { captureScreen, scrollDown } from './captureScreen';

const QUESTION = 'Our son changes school';

test('community: wall', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya' });
  await openCommunity(page);
  await expect(getPost(page, QUESTION)).toBeVisible();
  await captureScreen(page, 'community-01-wall');
  await scrollDown(page, 420);
  await captureScreen(page, 'community-02-photos');
  await pressButton(page, 'Photo 2 of 3');
  await captureScreen(page, 'community-03-viewer');
  await pressButton(page, 'Close');
  await getPost(page, QUESTION).getByRole('button', { name: '2 replies' }).click();
  await captureScreen(page, 'community-04-thread');
  await choosePostOption(page, QUESTION, 'Report post');
  await page.getByRole('radio', { name: 'Shares private details' }).click();
  await captureScreen(page, 'community-05-report');
  await pressButton(page, 'Close');
  await pressButton(page, 'Options for Leo’s reply');
  await captureScreen(page, 'community-06-options');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'New post');
  await fillField(page, 'Your post', 'A quiet afternoon outside, at last.');
  await choosePhotos(page, buildPhotoFile('meadow'), buildPhotoFile('sunset'), TEXT_FILE);
  await expect(getButton(page, 'Remove photo 2')).toBeVisible();
  await captureScreen(page, 'community-07-composer');
  await page.context().setOffline(true);
  await pressButton(page, 'Post');
  await captureScreen(page, 'community-08-offline');
});

test('community: narrow', async ({ openPhone }) => {
  const viewport = { width: 320, height: 640 };
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya', viewport });
  await openCommunity(page);
  await expect(getPost(page, QUESTION)).toBeVisible();
  await captureScreen(page, 'community-21-narrow-wall');
  await getPost(page, QUESTION).getByRole('button', { name: '2 replies' }).click();
  await captureScreen(page, 'community-22-narrow-thread');
  await pressButton(page, 'Back');
  await openCommunity(page, 'Nearby');
  await expect(getButton(page, 'Message Leo, Patient')).toBeVisible();
  await captureScreen(page, 'community-23-narrow-nearby');
});

test('community: joining and nearby', async ({ family, openPhone }) => {
  const page = await openPhone(family, { profileName: 'Noah' });
  await openCommunity(page);
  await captureScreen(page, 'community-11-invitation');
  await pressButton(page, 'Join as Noah');
  await page.getByRole('switch').click();
  await captureScreen(page, 'community-12-join');
  await pressButton(page, 'Accept the rules and join');
  await expect(getButton(page, 'New post')).toBeVisible();
  await openCommunity(page, 'Nearby');
  await captureScreen(page, 'community-13-opt-in');
  await pressButton(page, 'Turn on in your profile');
  await page.getByRole('switch', { name: 'Show in Nearby' }).click();
  await pressButton(page, 'Save');
  await scrollDown(page);
  await captureScreen(page, 'community-14-region');
  await pressButton(page, /^Country/);
  await captureScreen(page, 'community-15-country');
  await page.getByRole('radio', { name: 'Luxembourg' }).click();
  await fillField(page, /^Start of postcode/, '9999');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Nobody nearby yet')).toBeVisible();
  await captureScreen(page, 'community-16-nobody-nearby');
});

test('community: failures and blocks', async ({ family, openPhone }) => {
  await joinAsParent(family);
  const page = await openPhone(family, { profileName: 'Maya' });
  await page.route('**/posts?*', (route) => route.fulfill({ status: 503, json: {} }));
  await openCommunity(page);
  await captureScreen(page, 'community-24-error');
  await pressButton(page, 'New post');
  await fillField(page, 'Your post', 'Has anyone flown with a powerchair?');
  await pressButton(page, 'Post');
  await expect(getText(page, 'Not sent')).toBeVisible();
  await captureScreen(page, 'community-25-failed');
  await page.route('**/posts?*', (route) =>
    route.fulfill({ json: { posts: [], nextCursor: null } }),
  );
  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Check for new posts');
  await captureScreen(page, 'community-26-empty');
  await page.unroute('**/posts?*');
  await pressButton(page, 'Check for new posts');
  await choosePostOption(page, QUESTION, 'Block Jonas');
  await captureScreen(page, 'community-27-block');
  await pressButton(page, 'Block');
  await expect(getText(page, 'Jonas is blocked')).toBeVisible();
  await page.goto('/settings/blocked');
  await expect(getButton(page, 'Unblock Jonas')).toBeVisible();
  await captureScreen(page, 'community-28-blocked');
});
