import { setTimeout as sleep } from 'node:timers/promises';

import { MAX_MESSAGE_LENGTH } from '@/domain/chat/conversations';
import { CONNECT_TIMEOUT_MS } from '@/services/chat/sendQueue';
import type { PushPayload } from '@/services/pushAlerts';
import { findNextQueuedMessage } from '@/storage/chat/messageTable';
import { createCredentials } from '@/storage/credentials';

import {
  createChat,
  createMember,
  deliverTexts,
  listTexts,
  readThread,
  sendTexts,
  waitForState,
} from '../support/chat';
import { openPhone, runSql, waitUntil } from '../support/liveServer';

const countStoredMessages = (conversationId: string) =>
  Number(runSql(`SELECT count(*) FROM messages WHERE conversation_id = '${conversationId}'`));

test('messages of both members appear once and in one order on both phones', async () => {
  const { sender, recipient, conversation } = await createChat();

  await Promise.all([
    deliverTexts(sender.phone, conversation, 'a1', 'a2', 'a3'),
    deliverTexts(recipient.phone, conversation, 'b1', 'b2', 'b3'),
  ]);
  await waitUntil(() => countStoredMessages(conversation.id) === 6);
  await Promise.all([sender.phone.synchronize(), recipient.phone.synchronize()]);

  const texts = await listTexts(sender.phone, conversation);
  expect(await listTexts(recipient.phone, conversation)).toEqual(texts);
  expect(texts.filter((text) => text?.startsWith('a'))).toEqual(['a1', 'a2', 'a3']);
  expect(texts.filter((text) => text?.startsWith('b'))).toEqual(['b1', 'b2', 'b3']);
});

test.each(['👩', '\u0001'])('the longest message of %j is delivered', async (character) => {
  const { sender, recipient, conversation } = await createChat();
  const text = character.repeat(MAX_MESSAGE_LENGTH);

  await deliverTexts(sender.phone, conversation, text);

  expect(await listTexts(recipient.phone, conversation)).toEqual([text]);
});

test('a message is sent, and delivered only once the contact is back online', async () => {
  const { sender, recipient, conversation } = await createChat();
  recipient.phone.setOnline(false);
  await sendTexts(sender.phone, conversation, 'Missed');
  await waitForState(sender.phone, conversation, 'sent');

  recipient.phone.setOnline(true);

  await waitForState(sender.phone, conversation, 'delivered');
  expect(await listTexts(recipient.phone, conversation)).toEqual(['Missed']);
});

test('a phone whose token expired during a long outage reconnects without its backoff', async () => {
  const { phone } = await createMember('Maya');
  const { api, connection } = phone.account;
  const { tokens } = (await createCredentials(phone.adapters.secureStorage).session.read())!;
  phone.setOnline(false);
  await waitUntil(() => !connection.socket.connected);
  for (let failureCount = 0; failureCount < 8; failureCount++) {
    connection.connect();
    await new Promise((resolve) => connection.socket.once('connect_error', resolve));
  }
  api.setTokens({ ...tokens!, accessToken: 'expired' });

  phone.setOnline(true);

  await expect(waitUntil(() => connection.socket.connected)).resolves.toBeUndefined();
});

test('a call of connect during the handshake leaves the socket working', async () => {
  const { sender, conversation } = await createChat();
  const { socket, connect } = sender.phone.account.connection;
  const handleError = jest.fn();
  socket.disconnect().on('connect_error', handleError);
  socket.io.once('open', connect);

  connect();
  await deliverTexts(sender.phone, conversation, 'Hello');

  expect(handleError).not.toHaveBeenCalled();
});

test('messages written offline survive a restart and are sent in order', async () => {
  const { sender, recipient, conversation } = await createChat();
  sender.phone.setOnline(false);
  await sendTexts(sender.phone, conversation, 'One', 'Two', 'Three');

  await sender.phone.restartApp();
  sender.phone.setOnline(true);

  await waitForState(sender.phone, conversation, 'delivered');
  expect(await listTexts(recipient.phone, conversation)).toEqual(['One', 'Two', 'Three']);
});

test('time without a connection uses up no attempt', async () => {
  const { sender, conversation } = await createChat();
  sender.phone.setOnline(false);

  await sendTexts(sender.phone, conversation, 'Waiting');
  await sleep(CONNECT_TIMEOUT_MS + 500);

  expect(await findNextQueuedMessage(sender.phone.account.database)).toMatchObject({
    attemptCount: 0,
  });
});

test('a message fails after 3 attempts at an unreachable server, and a retry sends it', async () => {
  const { sender, recipient, conversation } = await createChat();
  sender.phone.proxy.setOnline(false);
  await sendTexts(sender.phone, conversation, 'Persistent');
  const failed = await waitForState(sender.phone, conversation, 'failed');
  const rows = await sender.phone.account.database.runQuery('SELECT * FROM chatMessages');

  sender.phone.proxy.setOnline(true);
  await sender.phone.account.chat.retryMessage(conversation, failed);

  await waitForState(sender.phone, conversation, 'delivered');
  expect(rows).toMatchObject([{ attemptCount: 3, failureCode: 'unreachable' }]);
  expect(await listTexts(recipient.phone, conversation)).toEqual(['Persistent']);
});

test('a message is sent over a new socket when the first one stalls', async () => {
  const { sender, conversation } = await createChat();
  sender.phone.proxy.stallConnections();

  await sendTexts(sender.phone, conversation, 'Hello');

  const message = await waitForState(sender.phone, conversation, 'delivered', 'failed');
  expect(message.state).toBe('delivered');
});

test('a message whose acknowledgement was lost is stored once', async () => {
  const { sender, recipient, conversation } = await createChat();
  await deliverTexts(sender.phone, conversation, 'Once');
  await sender.phone.synchronize();
  // The phone's state after a lost acknowledgement: the server has the message, still queued here.
  await sender.phone.account.database.runQuery('UPDATE chatMessages SET isPending = 1');

  await sender.phone.restartApp();

  await waitForState(sender.phone, conversation, 'delivered');
  expect(countStoredMessages(conversation.id)).toBe(1);
  expect(await listTexts(recipient.phone, conversation)).toEqual(['Once']);
});

test("a phone's wrong clock does not reorder the thread", async () => {
  const { sender, recipient, conversation } = await createChat();
  sender.phone.adapters.clock.setTime('2099-01-01T00:00:00Z');

  await deliverTexts(sender.phone, conversation, 'Question');
  await deliverTexts(recipient.phone, conversation, 'Answer');

  expect(await listTexts(sender.phone, conversation)).toEqual(['Question', 'Answer']);
});

test('a message that a block refuses fails, and can be discarded', async () => {
  const { sender, recipient, conversation } = await createChat();
  await recipient.phone.account.membership.blockMember(recipient.profile.id, sender.memberId);
  await sendTexts(sender.phone, conversation, 'Refused');
  const failed = await waitForState(sender.phone, conversation, 'failed');

  await sender.phone.account.chat.discardMessage(conversation, failed);

  expect(failed.failureCode).toBe('chat_unavailable');
  expect(await listTexts(sender.phone, conversation)).toEqual([]);
});

test('a second phone restores the history of both members', async () => {
  const { sender, recipient, conversation } = await createChat();
  await deliverTexts(sender.phone, conversation, 'Hello');
  await deliverTexts(recipient.phone, conversation, 'Hello back');

  const secondPhone = await openPhone(sender.login);

  expect((await readThread(secondPhone, conversation)).messages).toMatchObject([
    { text: 'Hello', isOwn: true, state: 'delivered' },
    { text: 'Hello back', isOwn: false },
  ]);
});

test("reading on one phone clears the unread count on the account's other phone", async () => {
  const { sender, recipient, conversation } = await createChat();
  await deliverTexts(sender.phone, conversation, 'One', 'Two');
  const secondPhone = await openPhone(recipient.login);
  const countUnread = () => secondPhone.account.chat.countUnreadMessages(recipient.profile.id);
  const initialCount = await countUnread();

  const [first] = (await readThread(recipient.phone, conversation)).messages;
  await recipient.phone.account.chat.markRead(conversation.id, first!.sentAt);

  await waitUntil(async () => (await countUnread()) === 1);
  expect(initialCount).toBe(2);
});

test('a new message raises a push alert, which the phone acknowledges', async () => {
  const { sender, recipient, conversation } = await createChat();
  const payloads: PushPayload[] = [];
  recipient.phone.account.pushAlerts.subscribe((payload) => payloads.push(payload));

  await deliverTexts(sender.phone, conversation, 'Ping');

  const query = `SELECT count(*) FROM push_deliveries WHERE payload LIKE '%${conversation.id}%'`;
  await waitUntil(() => runSql(query) === '0');
  expect(payloads).toEqual([{ type: 'chat_message', conversationId: conversation.id }]);
});
