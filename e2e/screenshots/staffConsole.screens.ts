import { readFileSync } from 'node:fs';

import { generateId } from '@/crypto/random';
import { listReportableMessages } from '@/domain/chat/reports';

import { fillField, pressButton } from '../support/actions';
import { API_URL } from '../support/environment';
import { expect, type Family } from '../support/fixtures';
import {
  followLink,
  getCard,
  joinAsParent,
  publishPost,
  reportPost,
  test,
} from '../support/staffConsole';
import { capturePage, scrollDown } from './captureScreen';

// Playwright and axe-core inject styles and scripts, which the console's policy forbids.
const CONTEXT_OPTIONS = { bypassCSP: true };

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

test('editor', async ({ openConsole, family }) => {
  const body = {
    clientId: generateId(),
    profileId: family.parent.id,
    topic: 'accessibility',
    text: 'My son uses the app from his wheelchair mount.\nCould the Save button be larger?',
  } as const;
  await family.phone.account.api.sendRequest((client) => client.POST('/feedback', { body }));
  const page = await openConsole('editor', CONTEXT_OPTIONS);
  await capturePage(page, 'console-01-articles');
  await followLink(page, /^Sample: Getting ready/);
  await capturePage(page, 'console-02-editor');
  await page.goto('/admin/articles/new');
  await pressButton(page, 'Publish');
  await capturePage(page, 'console-03-editor-errors');
  await followLink(page, 'Feedback');
  await capturePage(page, 'console-04-feedback');
  await followLink(page, 'Surveys');
  await page.getByText('Close…').first().click();
  await capturePage(page, 'console-05-surveys');
  await followLink(page, 'New invitation');
  await capturePage(page, 'console-06-invitation');
  await page.setViewportSize({ width: 390, height: 844 });
  await followLink(page, 'Articles');
  await capturePage(page, 'console-phone-01-articles');
  await page.goto('/admin/reports');
  await capturePage(page, 'console-phone-02-wrong-role');
  await followLink(page, 'Open the console');
  await pressButton(page, 'Sign out');
  await capturePage(page, 'console-phone-03-sign-in');
  await fillField(page, 'Email address', `${generateId().slice(0, 8)}@example.org`);
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', '123');
  await pressButton(page, 'Sign in');
  await capturePage(page, 'console-phone-04-code');
});

test('moderator', async ({ openConsole, createFamily }) => {
  const [reporter, author] = [await createFamily(), await createFamily({ parent: 'Chris' })];
  await arrangeChatReport(author, reporter);
  const text = `Sample: half-price supplements, use the code ${generateId().slice(0, 4)}.`;
  const postId = await publishPost(author, text, [await uploadImage(author)]);
  await reportPost(reporter, postId, { reason: 'spam', note: 'Posted this twice today.' });
  const page = await openConsole('moderator', CONTEXT_OPTIONS);
  await capturePage(page, 'console-07-reports');
  await getCard(page, text).getByText('Suspend account…').click();
  await scrollDown(page, 400);
  await capturePage(page, 'console-08-suspend');
  await getCard(page, text).getByRole('button', { name: 'Suspend from the community' }).click();
  await getCard(page, text).getByRole('button', { name: 'Hide' }).click();
  await followLink(page, 'Hidden posts');
  await capturePage(page, 'console-09-hidden');
  await followLink(page, 'Suspensions');
  await capturePage(page, 'console-10-suspensions');
  await followLink(page, 'Action log');
  await capturePage(page, 'console-11-log');
});
