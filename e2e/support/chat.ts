import { expect, type Locator, type Page } from '@playwright/test';

import type { Conversation } from '@/domain/chat/conversations';

import { fillField, pressButton } from './actions';
import type { Family } from './fixtures';

export interface Chat {
  /** The parent Maya's family. */
  own: Family;
  /** The parent Priya's family. */
  other: Family;
  ownConversation: Conversation;
  otherConversation: Conversation;
}

/** Joins both parents to the community and opens their conversation on both sides. */
export async function createChat(own: Family, other: Family): Promise<Chat> {
  const joinCommunity = ({ phone, parent }: Family) =>
    phone.account.membership.joinCommunity(parent.id);
  const openConversation = ({ phone, parent }: Family, contactId: string) =>
    phone.account.chat.openConversation(parent.id, contactId);
  const [ownId, otherId] = await Promise.all([joinCommunity(own), joinCommunity(other)]);
  return {
    own,
    other,
    ownConversation: await openConversation(own, otherId),
    otherConversation: await openConversation(other, ownId),
  };
}

/** Sends `texts` from the family's headless phone, and waits until the server has them. */
export async function sendTexts({ phone }: Family, conversation: Conversation, ...texts: string[]) {
  const { chat } = phone.account;
  for (const text of texts) await chat.sendMessage(conversation, text);
  await chat.flushQueue();
  expect(await chat.countUnsentMessages()).toBe(0);
}

export async function openChats(page: Page): Promise<void> {
  await pressButton(page, /^Chats, /);
}

export async function openThread(page: Page, contactName: string): Promise<void> {
  await openChats(page);
  await pressButton(page, new RegExp(`^${contactName}, `));
  await expect(page.getByRole('button', { name: 'Chat options' })).toBeVisible();
}

export async function typeAndSend(page: Page, text: string): Promise<void> {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}

export function getMessage(page: Page, text: string, state = ''): Locator {
  return page.getByRole('article', { name: new RegExp(`: ${text}, .*${state}$`) });
}

/** Returns "sender: text" of each rendered message, from the top of the screen down. */
export function listMessageLabels(page: Page): Promise<string[]> {
  return page
    .getByRole('article')
    .evaluateAll((elements) =>
      elements
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((element) => element.ariaLabel?.replace(/, \d\d:\d\d.*$/, '') ?? ''),
    );
}
