import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { generateId } from '@/crypto/random';
import { listReportableMessages } from '@/domain/chat/reports';

import { listSmallTargets } from '../support/accessibility';
import { enterEmailedCode, fillField, pressButton } from '../support/actions';
import { API_URL } from '../support/environment';
import { expect, type Family } from '../support/fixtures';
import {
  followLink,
  generateMarker,
  getCard,
  joinAsParent,
  publishPost,
  reportPost,
  test,
} from '../support/staffConsole';
import { capturePage } from './captureScreen';

// Playwright and axe-core inject styles and scripts, which the console's policy forbids.
const CONTEXT_OPTIONS = { bypassCSP: true };
const MIN_HEIGHT = 640;
const MAX_HEIGHT = 2000;
const LONG_TITLE =
  'Sample: What to ask the school about lifts, toilets and trips before the new term';

async function writeDraft(page: Page): Promise<void> {
  await fillField(page, 'Title', LONG_TITLE);
  await fillField(page, 'Summary', 'A short meeting in the summer can save weeks in the autumn.');
  await fillField(page, 'Text', '## Worth asking\n\n- Who has the **key** to the lift?');
}

async function uploadImage({ phone, parent }: Family): Promise<string> {
  const id = generateId();
  const body = new FormData();
  body.append('file', new Blob([readFileSync('assets/icon.png')]));
  const headers = { Authorization: `Bearer ${phone.account.api.getAccessToken()}` };
  await fetch(`${API_URL}/images/${id}?profileId=${parent.id}`, { method: 'PUT', headers, body });
  return id;
}

/** Sends a message from `sender`'s parent to `reporter`'s, who discloses it in a report. */
async function arrangeChatReport(sender: Family, reporter: Family): Promise<void> {
  const [senderId, reporterId] = [await joinAsParent(sender), await joinAsParent(reporter)];
  const senderChat = sender.phone.account.chat;
  const reporterChat = reporter.phone.account.chat;
  const outgoing = await senderChat.openConversation(sender.parent.id, reporterId);
  const incoming = await reporterChat.openConversation(reporter.parent.id, senderId);
  await senderChat.sendMessage(outgoing, 'Sample: have you seen my shop?');
  const listMessages = async () =>
    listReportableMessages((await reporterChat.readThread(incoming.id))?.messages ?? []);
  await expect.poll(listMessages).toHaveLength(1);
  const report = { reason: 'harassment', note: '' } as const;
  await reporterChat.reportConversation(incoming, report, await listMessages());
}

/** Captures the whole page at desktop width as NAME, and at 320 wide as NAME-phone. */
async function captureBothWidths(page: Page, name: string): Promise<void> {
  for (const [suffix, width] of Object.entries({ '-phone': 320, '': 1280 })) {
    await page.setViewportSize({ width, height: MIN_HEIGHT });
    const { scrollWidth, scrollHeight } = await page.evaluate(() => {
      const { scrollWidth, scrollHeight } = document.documentElement;
      return { scrollWidth, scrollHeight };
    });
    expect.soft(scrollWidth, `The width of ${name}${suffix}`).toBe(width);
    await page.setViewportSize({ width, height: Math.min(scrollHeight, MAX_HEIGHT) });
    await page.evaluate(() => scrollTo(0, 0));
    await capturePage(page, name + suffix);
    expect.soft(await listSmallTargets(page), `Small targets on ${name}${suffix}`).toEqual([]);
  }
}

test('sign-in and errors', async ({ openConsole }) => {
  const page = await openConsole('editor', CONTEXT_OPTIONS);
  await page.goto('/admin/reports');
  await captureBothWidths(page, 'console-access-1-wrong-role');
  await page.goto('/admin/unknown');
  await captureBothWidths(page, 'console-access-2-not-found');
  await followLink(page, 'Open the console');
  await pressButton(page, 'Sign out');
  await captureBothWidths(page, 'console-access-3-sign-in');
  await fillField(page, 'Email address', `${generateMarker()}@example.org`);
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', '123');
  await pressButton(page, 'Sign in');
  await captureBothWidths(page, 'console-access-4-wrong-code');
});

test('articles', async ({ openConsole }) => {
  const page = await openConsole('editor', CONTEXT_OPTIONS);
  await followLink(page, /^Sample: Keep your recovery phrase/);
  await captureBothWidths(page, 'console-articles-1-published');
  await page.goto('/admin/articles/new');
  await pressButton(page, 'Publish');
  await captureBothWidths(page, 'console-articles-2-errors');
  await writeDraft(page);
  await pressButton(page, 'Preview');
  await captureBothWidths(page, 'console-articles-3-preview');
  await pressButton(page, 'Save draft');
  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  await pressButton(otherTab, 'Save draft');
  await pressButton(page, 'Save draft');
  await page.getByText('Delete draft…').click();
  await captureBothWidths(page, 'console-articles-4-conflict');
  await followLink(page, 'Articles');
  await captureBothWidths(page, 'console-articles-5-list');
  await followLink(page, 'Action log');
  await captureBothWidths(page, 'console-articles-6-log');
});

test('unsaved text', async ({ openConsole }) => {
  const page = await openConsole('editor', CONTEXT_OPTIONS);
  const email = `${generateMarker()}@example.org`;
  await fetch(`${API_URL}/dev/staff/editor?email=${email}`, { method: 'POST' });
  await followLink(page, 'New article');
  await writeDraft(page);
  await page.context().clearCookies();
  await pressButton(page, 'Save draft');
  await captureBothWidths(page, 'console-unsaved-1-text');
  await pressButton(page, 'Save as a draft');
  await captureBothWidths(page, 'console-unsaved-2-sign-in');
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Send code');
  await captureBothWidths(page, 'console-unsaved-3-code');
  await enterEmailedCode(page, email);
  await captureBothWidths(page, 'console-unsaved-4-signed-in');
  await pressButton(page, 'Save as a draft');
  await expect(page.getByLabel('Title')).toHaveValue(LONG_TITLE);
  await captureBothWidths(page, 'console-unsaved-5-saved');
  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  await otherTab.getByText('Delete draft…').click();
  await pressButton(otherTab, 'Delete draft');
  await pressButton(page, 'Publish');
  await captureBothWidths(page, 'console-unsaved-6-deleted');
});

test('feedback and surveys', async ({ openConsole, family }) => {
  const body = {
    clientId: generateId(),
    profileId: family.parent.id,
    topic: 'accessibility',
    text: 'My son uses the app from his wheelchair mount.\nCould the Save button be larger?',
  } as const;
  await family.phone.account.api.sendRequest((client) => client.POST('/feedback', { body }));
  const page = await openConsole('editor', CONTEXT_OPTIONS);
  await followLink(page, 'Feedback');
  await captureBothWidths(page, 'console-feedback-1-new');
  await followLink(page, 'Handled');
  await captureBothWidths(page, 'console-feedback-2-empty');
  await followLink(page, 'Surveys');
  await page.getByText('Close…').first().click();
  await captureBothWidths(page, 'console-surveys-1-list');
  await followLink(page, 'New invitation');
  await fillField(page, 'Title', LONG_TITLE);
  await fillField(page, 'Link', 'example.org');
  await pressButton(page, 'Publish invitation');
  await captureBothWidths(page, 'console-surveys-2-errors');
});

test('moderation', async ({ openConsole, createFamily }) => {
  const page = await openConsole('moderator', CONTEXT_OPTIONS);
  await captureBothWidths(page, 'console-moderation-1-empty');
  const reporter = await createFamily();
  const author = await createFamily({ parent: 'Christopher Featherstonehaugh' });
  await arrangeChatReport(author, reporter);
  const text = `Sample: half-price supplements, use the code ${generateMarker()}.`;
  const postId = await publishPost(author, text, [await uploadImage(author)]);
  await reportPost(reporter, postId, { reason: 'spam', note: 'Posted this twice today.' });
  await page.reload();
  await getCard(page, text).getByText('Suspend account…').click();
  await captureBothWidths(page, 'console-moderation-2-reports');
  await getCard(page, text).getByRole('button', { name: 'Suspend from the community' }).click();
  await getCard(page, text).getByRole('button', { name: 'Hide' }).click();
  await followLink(page, 'Hidden posts');
  await captureBothWidths(page, 'console-moderation-3-hidden');
  await followLink(page, 'Suspensions');
  await captureBothWidths(page, 'console-moderation-4-suspensions');
  await followLink(page, 'Action log');
  await captureBothWidths(page, 'console-moderation-5-log');
});

test.describe(() => {
  test.use(CONTEXT_OPTIONS);

  test('account deletion', async ({ page, family }) => {
    async function requestCode(email: string): Promise<void> {
      await fillField(page, 'Email address', email);
      await pressButton(page, 'Send code');
    }

    await page.goto(`${API_URL}/delete-account`);
    await captureBothWidths(page, 'deletion-page-1-email');
    const unknownEmail = `${generateMarker()}@example.org`;
    await requestCode(unknownEmail);
    await fillField(page, 'Code', '123');
    await pressButton(page, 'Delete account for good');
    await captureBothWidths(page, 'deletion-page-2-wrong-code');
    await enterEmailedCode(page, unknownEmail, 'Delete account for good');
    await captureBothWidths(page, 'deletion-page-3-no-account');
    await followLink(page, 'Try another address');
    await requestCode(family.login.email);
    await enterEmailedCode(page, family.login.email, 'Delete account for good');
    await captureBothWidths(page, 'deletion-page-4-done');
  });
});
