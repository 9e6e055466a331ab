import { generateLogin } from '@/dev/headlessPhone';
import type { Conversation, DeliveryState } from '@/domain/chat/conversations';

import { openPhone, waitUntil, type createPhone, type TestPhone } from './liveServer';

type PhoneOptions = Parameters<typeof createPhone>[0];

export async function createMember(displayName: string, options?: PhoneOptions) {
  const login = generateLogin();
  const phone = await openPhone(login, options);
  const profile = await phone.addProfile({ displayName, role: 'parent' });
  const memberId = await phone.account.membership.joinCommunity(profile.id);
  await waitUntil(() => phone.account.connection.socket.connected);
  return { login, phone, profile, memberId };
}

/** Two members of different accounts, each of whom has opened their conversation. */
export async function createChat(options?: PhoneOptions) {
  const [sender, recipient] = await Promise.all([
    createMember('Maya', options),
    createMember('Oswin', options),
  ]);
  const conversation = await sender.phone.account.chat.openConversation(
    sender.profile.id,
    recipient.memberId,
  );
  await recipient.phone.account.chat.openConversation(recipient.profile.id, sender.memberId);
  return { sender, recipient, conversation };
}

export async function readThread(phone: TestPhone, { id }: Conversation) {
  const thread = await phone.account.chat.readThread(id);
  if (!thread) throw new Error(`Conversation ${id} is not on this phone`);
  return thread;
}

export async function listTexts(phone: TestPhone, conversation: Conversation) {
  return (await readThread(phone, conversation)).messages.map(({ text }) => text);
}

export async function sendTexts(phone: TestPhone, conversation: Conversation, ...texts: string[]) {
  const current = (await readThread(phone, conversation)).conversation;
  for (const text of texts) await phone.account.chat.sendMessage(current, text);
}

/** Waits until the phone's latest message has one of `states`, and returns that message. */
export async function waitForState(
  phone: TestPhone,
  conversation: Conversation,
  ...states: DeliveryState[]
) {
  const readLatest = async () => (await readThread(phone, conversation)).messages.at(-1)!;
  await waitUntil(async () => states.includes((await readLatest()).state), 60_000);
  return readLatest();
}

/** Sends `texts` from `phone`, and waits until the contact has received them all. */
export async function deliverTexts(
  phone: TestPhone,
  conversation: Conversation,
  ...texts: string[]
) {
  await sendTexts(phone, conversation, ...texts);
  await waitForState(phone, conversation, 'delivered');
}
