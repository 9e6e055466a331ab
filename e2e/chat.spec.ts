import type { Page, WebSocketRoute } from '@playwright/test';

import { generateKeyPair } from '@/crypto/keys';
import { runDatabaseCommand } from '@/dev/scripts/apiServer';
import { runPsql } from '@/dev/scripts/psql';

import { fillField, getButton, getText, pressButton } from './support/actions';
import {
  createChat,
  getMessage,
  listMessageLabels,
  openChats,
  openThread,
  sendTexts,
  typeAndSend,
  type Chat,
} from './support/chat';
import { API_URL, APP_PORT } from './support/environment';
import { test as base, expect } from './support/fixtures';

const SHORT_TOKEN_LIFETIME_SECONDS = 6;

const test = base.extend<{ chat: Chat; page: Page }>({
  async chat({ family, createFamily }, provide) {
    const chat = await createChat(family, await createFamily({ parent: 'Priya' }));
    await sendTexts(chat.other, chat.otherConversation, 'Hello Maya');
    await provide(chat);
  },
  async page({ chat, openPhone }, provide) {
    await provide(await openPhone(chat.own, { profileName: 'Maya' }));
  },
});

function getDatabaseUrl(): string {
  return runDatabaseCommand('address', `alongside_e2e_${APP_PORT}`);
}

/** Returns a function that cuts or restores the network and the sockets opened from now on. */
async function interceptSockets(page: Page): Promise<(isOnline: boolean) => Promise<void>> {
  const sockets: WebSocketRoute[] = [];
  let isCut = false;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isCut) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  return async (isOnline) => {
    isCut = !isOnline;
    await page.context().setOffline(isCut);
    if (isCut) for (const socket of sockets.splice(0)) await socket.close();
  };
}

/** Reloads `page` with an access token that expires in a few seconds. */
async function reloadWithShortToken(page: Page): Promise<void> {
  const session = JSON.parse(await page.evaluate(() => localStorage.session));
  const response = await page.request.post(
    `${API_URL}/dev/refresh?seconds=${SHORT_TOKEN_LIFETIME_SECONDS}`,
    { data: session.tokens },
  );
  const storedSession = JSON.stringify({ ...session, tokens: await response.json() });
  await page.evaluate((value) => localStorage.setItem('session', value), storedSession);
  await page.reload();
}

test('acceptance 9: a stored message shows only ciphertext and a nonce', async ({ page, chat }) => {
  await openThread(page, 'Priya');

  await typeAndSend(page, 'Noah fell twice on Tuesday');
  await expect(getMessage(page, 'Noah fell twice on Tuesday', 'Delivered')).toBeVisible();

  const { memberId } = chat.ownConversation;
  const row = JSON.parse(
    runPsql(getDatabaseUrl(), `SELECT to_json(m) FROM messages m WHERE sender_id = '${memberId}'`),
  );
  expect(row).toEqual({
    id: expect.any(String),
    conversation_id: chat.ownConversation.id,
    sender_id: memberId,
    client_id: expect.stringMatching(/^[0-9a-f-]{36}$/),
    sent_at: expect.any(Number),
    nonce: expect.stringMatching(/^[\w+/]{32}$/),
    ciphertext: expect.stringMatching(/^[\w+/]+=*$/),
  });
  expect(JSON.stringify(row) + atob(row.ciphertext)).not.toContain('Tuesday');
});

test('two phones chat across a disconnect and a token expiry', async ({
  page,
  chat,
  openPhone,
}) => {
  const otherPage = await openPhone(chat.other, { profileName: 'Priya' });
  await Promise.all([openThread(page, 'Priya'), openThread(otherPage, 'Maya')]);
  const setOnline = await interceptSockets(page);
  const tokenRefresh = page.waitForResponse('**/auth/refresh', { timeout: 60_000 });
  await reloadWithShortToken(page);

  await typeAndSend(page, 'Before the expiry');
  await expect(getMessage(otherPage, 'Before the expiry')).toBeVisible();
  await tokenRefresh;
  await typeAndSend(page, 'After the expiry');
  await expect(getMessage(page, 'After the expiry', 'Delivered')).toBeVisible();
  await setOnline(false);
  await typeAndSend(page, 'Written offline');
  await typeAndSend(otherPage, 'Missed');
  await expect(getMessage(page, 'Written offline', 'Sending')).toBeVisible();
  await expect(getMessage(otherPage, 'Missed', '(Sent|Delivered)')).toBeVisible();
  await expect(getMessage(page, 'Missed')).toBeHidden();
  await setOnline(true);

  const buildExpected = (maya: string, priya: string) => [
    `${priya}: Hello Maya`,
    `${maya}: Before the expiry`,
    `${maya}: After the expiry`,
    `${priya}: Missed`,
    `${maya}: Written offline`,
  ];
  await expect.poll(() => listMessageLabels(page)).toEqual(buildExpected('You', 'Priya'));
  await expect.poll(() => listMessageLabels(otherPage)).toEqual(buildExpected('Maya', 'You'));
});

test('Home, the tab bar and the list count unread messages until they are read', async ({
  page,
}) => {
  await expect(getButton(page, 'Chats, 1 unread message')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Community, 1 unread' })).toBeVisible();
  await openChats(page);

  await pressButton(page, /^Priya, 1 unread message, Hello Maya/);
  await expect(getText(page, 'New messages')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Priya, Hello Maya/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Community', exact: true })).toBeVisible();
});

test('the alert for a new message opens its thread', async ({ page, chat }) => {
  const query = `SELECT count(*) FROM push_installations JOIN device_sessions
    ON id = device_session_id WHERE account_id = '${chat.own.phone.account.id}'`;
  const databaseUrl = getDatabaseUrl();
  await expect.poll(() => Number(runPsql(databaseUrl, query))).toBeGreaterThan(1);

  await sendTexts(chat.other, chat.otherConversation, 'Are you there');
  await pressButton(page, 'New message From Priya');

  await expect(getMessage(page, 'Are you there')).toBeVisible();
});

test('a quick reply needs no keyboard', async ({ page }) => {
  await openThread(page, 'Priya');

  await pressButton(page, 'Thank you');
  await pressButton(page, 'Send');

  await expect(getMessage(page, 'Thank you', 'Delivered')).toBeVisible();
});

test('quick replies are offered in landscape too', async ({ page }) => {
  await openThread(page, 'Priya');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(getButton(page, 'Thank you')).toBeInViewport({ ratio: 1 });
});

test('a draft is kept after leaving the thread', async ({ page }) => {
  await openThread(page, 'Priya');
  await fillField(page, 'Message', 'Half a thought');

  await pressButton(page, 'Back');
  await pressButton(page, /^Priya, Draft: Half a thought/);

  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Half a thought');
});

test('a long thread opens at its unread messages and loads earlier ones', async ({
  chat,
  openPhone,
}) => {
  const { own, other, ownConversation, otherConversation } = chat;
  const texts = Array.from({ length: 60 }, (_, index) => `Message ${index + 1}`);
  await sendTexts(other, otherConversation, ...texts.slice(0, 40));
  const { messages } = (await other.phone.account.chat.readThread(otherConversation.id, 1))!;
  await own.phone.account.chat.markRead(ownConversation.id, messages[0]!.sentAt);
  await sendTexts(other, otherConversation, ...texts.slice(40));
  const page = await openPhone(own, { profileName: 'Maya' });

  await openThread(page, 'Priya');
  await expect(getMessage(page, 'Message 41')).toBeInViewport();
  await getMessage(page, 'Message 41').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getMessage(page, 'Hello Maya')).toBeInViewport({ timeout: 200 });
  }).toPass();
  await pressButton(page, 'Go to the latest message');

  await expect(getMessage(page, 'Message 60')).toBeInViewport();
});

test('blocking closes the composer until the contact is unblocked', async ({ page }) => {
  await openThread(page, 'Priya');

  await pressButton(page, 'Chat options');
  await pressButton(page, /^Block Priya/);
  await pressButton(page, 'Block');
  await expect(getText(page, /^You have blocked this member/)).toBeVisible();
  await expect(getButton(page, 'Send')).toBeHidden();
  await pressButton(page, 'Unblock');
  await typeAndSend(page, 'Sorry');

  await expect(getMessage(page, 'Sorry', 'Delivered')).toBeVisible();
});

test('a refused message shows as failed and can be discarded', async ({ page, chat }) => {
  const { phone, parent } = chat.other;
  await openThread(page, 'Priya');
  await page.context().setOffline(true);
  await typeAndSend(page, 'Too late');
  await phone.account.membership.blockMember(parent.id, chat.ownConversation.memberId);

  await page.context().setOffline(false);
  await expect(getMessage(page, 'Too late', 'Failed to send')).toBeVisible();
  await pressButton(page, 'Discard');

  await expect(getMessage(page, 'Too late')).toBeHidden();
});

test('a report discloses only the ticked messages', async ({ page, chat }) => {
  await sendTexts(chat.other, chat.otherConversation, 'Buy my cure');
  await openThread(page, 'Priya');
  await expect(getMessage(page, 'Buy my cure')).toBeVisible();
  await pressButton(page, 'Chat options');
  await pressButton(page, /^Report this chat/);

  await page.getByRole('radio', { name: /^Spam/ }).click();
  await page.getByRole('checkbox', { name: /^Buy my cure/ }).click();
  const pendingResponse = page.waitForResponse(/\/report\?/);
  await pressButton(page, 'Send report');

  const response = await pendingResponse;
  expect(response.status()).toBe(204);
  expect(response.request().postDataJSON().messages).toMatchObject([{ text: 'Buy my cure' }]);
});

test('a changed key shows a notice in place of the composer', async ({ page, chat }) => {
  runPsql(
    getDatabaseUrl(),
    `UPDATE public_profiles SET public_key = '${generateKeyPair().publicKey}'
     WHERE id = '${chat.otherConversation.memberId}'`,
  );
  await openThread(page, 'Priya');

  await expect(getText(page, 'This member’s security key has changed')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeHidden();
  await pressButton(page, 'Continue with the new key');

  await expect(getButton(page, 'Send')).toBeVisible();
});
