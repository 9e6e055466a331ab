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
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Maximiliane Featherstonehaugh';

test('chat with demo data', async ({ openPhone }) => {
  const page = await openPhone({ login: DEMO_LOGIN }, { profileName: 'Maya' });
  await expect(getButton(page, /^Log Fatigue/)).toBeVisible();
  await getButton(page, /^Chats, /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'chat-01-home');
  await openChats(page);
  await expect(getButton(page, /^Priya, /)).toBeVisible();
  await captureScreen(page, 'chat-02-list');
  await pressButton(page, /^Priya, /);
  await expect(getButton(page, 'Thank you')).toBeVisible();
  await captureScreen(page, 'chat-03-thread');
  await pressButton(page, 'Chat options');
  await captureScreen(page, 'chat-04-options');
  await pressButton(page, /^Report this chat/);
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'chat-05-report');
});

test('chat states', async ({ family, createFamily, openPhone }) => {
  const chat = await createChat(family, await createFamily({ parent: LONG_NAME }));
  const { phone, parent } = chat.other;
  const page = await openPhone(family, { profileName: 'Maya' });
  await openChats(page);
  await expect(getText(page, 'No chats yet')).toBeVisible();
  await captureScreen(page, 'chat-06-empty-list');
  await page.goto(`/chat/${chat.ownConversation.id}`);
  await expect(getText(page, /^Say hello/)).toBeVisible();
  await captureScreen(page, 'chat-07-empty-thread');

  await page.goto('/');
  await getButton(page, /^Chats, /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'chat-08-home-without-unread');
  await page.setViewportSize({ width: 320, height: 640 });
  await sendTexts(chat.other, chat.otherConversation, 'Hello! Which night splints do you use?');
  await expect(getButton(page, /^New message from/)).toBeVisible();
  await captureScreen(page, 'chat-09-alert-narrow');
  await openThread(page, LONG_NAME);
  await page.context().setOffline(true);
  await typeAndSend(page, 'The hinged ones');
  await expect(getMessage(page, 'The hinged ones', 'Sending')).toBeVisible();
  await fillField(page, 'Message', 'a'.repeat(2001));
  await captureScreen(page, 'chat-10-offline-narrow');
  await phone.account.membership.blockMember(parent.id, chat.ownConversation.memberId);
  await page.context().setOffline(false);
  await expect(getMessage(page, 'The hinged ones', 'Failed to send')).toBeVisible();
  await captureScreen(page, 'chat-11-failed-narrow');

  await phone.account.membership.unblockMember(parent.id, chat.ownConversation.memberId);
  await phone.account.records.commitWrites([buildUpdate(profileKind, parent, generateKeyPair())]);
  await phone.account.membership.refresh();
  await pressButton(page, 'Back');
  await captureScreen(page, 'chat-12-list-narrow');
  await page.setViewportSize({ width: 390, height: 844 });
  await pressButton(page, new RegExp(`^${LONG_NAME}, `));
  await expect(getText(page, /security key has changed/)).toBeVisible();
  await captureScreen(page, 'chat-13-key-changed');

  await phone.account.membership.leaveCommunity(parent.id);
  await page.reload();
  await expect(getText(page, 'This chat has ended')).toBeVisible();
  await captureScreen(page, 'chat-14-ended');
});
