import { generateKeyPair } from '@/crypto/keys';
import { DEMO_LOGIN } from '@/dev/demo/demoLogin';
import { profileKind } from '@/domain/profiles';
import { buildUpdate } from '@/storage/recordStore';

import { fillField, getButton, getText, pressButton } from '../support/actions';
import {
  createChat,
  getMessage,
  openChats,
  openThread,
  sendTexts,
  typeAndSend,
  type Chat,
} from '../support/chat';
import { LONG_NAME, openCommunity } from '../support/community';
import { injectDatabaseFault } from '../support/databaseFaults';
import { API_URL } from '../support/environment';
import { test as base, expect } from '../support/fixtures';
import { expireSession } from '../support/settings';
import { captureScreen } from './captureScreen';

const GREETING = 'Hello! Which night splints do you use?';

const test = base.extend<{ chat: Chat }>({
  async chat({ family, createFamily }, provide) {
    await provide(await createChat(family, await createFamily({ parent: LONG_NAME })));
  },
});

test('chat with demo data', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya' });
  await openChats(page);
  await expect(getButton(page, /^Priya, /)).toBeVisible();
  await captureScreen(page, 'chat-01-list');
  await pressButton(page, /^Priya, /);
  await expect(getButton(page, 'Thank you')).toBeVisible();
  await captureScreen(page, 'chat-02-thread');
  await pressButton(page, 'Chat options');
  await captureScreen(page, 'chat-03-options');
  await pressButton(page, /^Report this chat/);
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'chat-04-report', page.getByRole('radio').last());
});

test('chat without messages', async ({ chat, openPhone }) => {
  const page = await openPhone(chat.own, { profileName: 'Maya' });
  await openChats(page);
  await expect(getText(page, 'No chats yet')).toBeVisible();
  await captureScreen(page, 'chat-05-empty-list');
  await page.goto(`/chat/${chat.ownConversation.id}`);
  await expect(getText(page, /^Say hello/)).toBeVisible();
  await captureScreen(page, 'chat-06-empty-thread');
  await page.goto('/');
  await expect(getButton(page, /^Chats, /)).toBeVisible();
  await sendTexts(chat.other, chat.otherConversation, GREETING);
  await expect(getButton(page, /^New message From/)).toBeVisible();
  await captureScreen(page, 'chat-07-alert');
});

test('chat with an unsent message', async ({ chat, openPhone }) => {
  const { phone, parent } = chat.other;
  await sendTexts(chat.other, chat.otherConversation, GREETING);
  const page = await openPhone(chat.own, { profileName: 'Maya' });
  await openThread(page, LONG_NAME);
  await page.context().setOffline(true);
  await typeAndSend(page, 'The hinged ones');
  await expect(getMessage(page, 'The hinged ones', 'Sending')).toBeVisible();
  await fillField(page, 'Message', 'They took a while to get used to. '.repeat(60));
  await captureScreen(page, 'chat-08-offline');
  await phone.account.membership.blockMember(parent.id, chat.ownConversation.memberId);
  await page.context().setOffline(false);
  await expect(getMessage(page, 'The hinged ones', 'Failed to send')).toBeVisible();
  await captureScreen(page, 'chat-09-failed');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await captureScreen(page, 'chat-10-list-offline');
});

test('chat without a composer', async ({ chat, openPhone }) => {
  const { phone, parent } = chat.other;
  await sendTexts(chat.other, chat.otherConversation, GREETING);
  const page = await openPhone(chat.own, { profileName: 'Maya' });
  await phone.account.records.commitWrites([buildUpdate(profileKind, parent, generateKeyPair())]);
  await phone.account.membership.refresh();
  await openThread(page, LONG_NAME);
  await expect(getText(page, /security key has changed/)).toBeVisible();
  await captureScreen(page, 'chat-11-key-changed');
  await pressButton(page, 'Chat options');
  await pressButton(page, /^Block /);
  await pressButton(page, 'Block');
  await expect(getText(page, /^You have blocked/)).toBeVisible();
  await captureScreen(page, 'chat-12-blocked');
  await phone.account.membership.leaveCommunity(parent.id);
  await page.reload();
  await expect(getText(page, 'This chat has ended')).toBeVisible();
  await captureScreen(page, 'chat-13-ended');
});

test('chat without a connection to the server', async ({ chat, openPhone }) => {
  await sendTexts(chat.other, chat.otherConversation, GREETING);
  const page = await openPhone(chat.own, { profileName: 'Maya' });
  await openThread(page, LONG_NAME);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(getButton(page, 'Reconnect')).toBeVisible();
  await captureScreen(page, 'chat-16-unreachable');
  await expireSession(page);
  await expect(getText(page, /^Sign in again to send/)).toBeVisible();
  await captureScreen(page, 'chat-17-expired');
});

for (const [fault, state] of [
  ['hang', 'loading'],
  ['fail', 'error'],
] as const) {
  test(`chat list in its ${state} state`, async ({ chat, openPhone }) => {
    const page = await openPhone(chat.own, { profileName: 'Maya' });
    await openCommunity(page);
    await injectDatabaseFault(page, fault);
    await page.getByRole('radio', { name: 'Chats' }).click();
    await captureScreen(page, `chat-14-list-${state}`);
  });

  test(`chat thread in its ${state} state`, async ({ chat, openPhone }) => {
    await sendTexts(chat.other, chat.otherConversation, GREETING);
    const page = await openPhone(chat.own, { profileName: 'Maya' });
    await openChats(page);
    const row = getButton(page, new RegExp(`^${LONG_NAME}, `));
    await row.waitFor();
    await injectDatabaseFault(page, fault);
    await row.click();
    await captureScreen(page, `chat-15-thread-${state}`);
  });
}
