import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { generateKeyPair } from '@/crypto/keys';
import { generateId } from '@/crypto/random';
import { hasUnconfirmedKey } from '@/domain/chat/conversations';
import { profileKind } from '@/domain/profiles';
import { SYNC_CHECKPOINT } from '@/services/sync/syncService';
import { buildDeletion, buildUpdate } from '@/storage/recordStore';
import { readSetting, writeSetting } from '@/storage/settings';

import {
  createChat,
  createMember,
  deliverTexts,
  listTexts,
  readThread,
  sendTexts,
} from '../support/chat';
import {
  dumpDatabase,
  openPhone,
  runSql,
  sharedServer,
  synchronizeAll,
  waitUntil,
  type TestPhone,
} from '../support/liveServer';

async function countChatRows(phone: TestPhone) {
  const [row] = await phone.account.database.runQuery<{ rowCount: number }>(
    `SELECT (SELECT count(*) FROM chatMessages) + (SELECT count(*) FROM chatConversations)
       AS rowCount`,
  );
  return row?.rowCount;
}

function readSqliteFiles({ adapters: { directory } }: TestPhone) {
  return readdirSync(directory)
    .filter((name) => name.includes('.db'))
    .map((name) => readFileSync(path.join(directory, name), 'latin1'))
    .join();
}

/** The recipient writes once with the first key pair, then publishes a second one. */
async function createChatWithChangedKey() {
  const chat = await createChat();
  const { sender, recipient, conversation } = chat;
  await deliverTexts(recipient.phone, conversation, 'Under the first key');
  const { records, membership } = recipient.phone.account;
  await records.commitWrites([buildUpdate(profileKind, recipient.profile, generateKeyPair())]);
  await membership.refresh();
  await deliverTexts(recipient.phone, conversation, 'Under the second key');
  await sender.phone.synchronize();
  return { ...chat, changed: (await readThread(sender.phone, conversation)).conversation };
}

test('no message or draft is readable on the server or in SQLite', async () => {
  const { sender, recipient, conversation } = await createChat();
  await deliverTexts(sender.phone, conversation, 'Xylophone cramp at dusk');
  await sender.phone.account.chat.saveDraft(conversation.id, 'Xylophone draft');

  const sources = [dumpDatabase(), readSqliteFiles(sender.phone), readSqliteFiles(recipient.phone)];

  for (const source of sources) expect(source).toContain(conversation.id);
  for (const source of [...sources, readFileSync(sharedServer.logPath, 'utf8')]) {
    expect(source.includes('Xylophone')).toBe(false);
  }
});

test("SQLite does not hold the contact's name", async () => {
  const { sender, conversation } = await createChat();

  expect(readSqliteFiles(sender.phone).includes(conversation.contact.displayName)).toBe(false);
});

test('a message that the server attributes to the other member is unreadable', async () => {
  const { sender, recipient, conversation } = await createChat();
  await deliverTexts(sender.phone, conversation, 'Mine');
  runSql(
    `UPDATE messages SET sender_id = '${recipient.memberId}'
     WHERE conversation_id = '${conversation.id}'`,
  );

  expect(await listTexts(await openPhone(sender.login), conversation)).toEqual([null]);
});

test('a changed key is not used until it is accepted', async () => {
  const { sender, changed } = await createChatWithChangedKey();

  expect(hasUnconfirmedKey(changed)).toBe(true);
  expect(await listTexts(sender.phone, changed)).toEqual(['Under the first key', null]);
  await expect(sendTexts(sender.phone, changed, 'Secret')).rejects.toMatchObject({
    code: 'contact_key_changed',
  });
});

test('accepting a changed key keeps the earlier messages readable', async () => {
  const { sender, changed } = await createChatWithChangedKey();

  await sender.phone.account.chat.acceptContactKey(changed);
  await sender.phone.restartApp();

  expect(await listTexts(sender.phone, changed)).toEqual([
    'Under the first key',
    'Under the second key',
  ]);
});

test("a deleted profile's messages leave its own phone while that is offline", async () => {
  const { sender, conversation } = await createChat();
  await deliverTexts(sender.phone, conversation, 'Hello');
  sender.phone.setOnline(false);

  await sender.phone.account.records.commitWrites([buildDeletion(profileKind, sender.profile)]);

  expect(await countChatRows(sender.phone)).toBe(0);
});

test("a deleted profile's messages leave every other phone", async () => {
  const { sender, recipient, conversation } = await createChat();
  await deliverTexts(sender.phone, conversation, 'Hello');
  const secondPhone = await openPhone(sender.login);

  await sender.phone.account.records.commitWrites([buildDeletion(profileKind, sender.profile)]);
  await synchronizeAll(sender.phone, secondPhone, recipient.phone);

  expect(await Promise.all([secondPhone, recipient.phone].map(countChatRows))).toEqual([0, 0]);
});

test('leaving the community ends the conversation on both phones', async () => {
  const { sender, recipient, conversation } = await createChat();
  await deliverTexts(sender.phone, conversation, 'Hello');

  await recipient.phone.account.membership.leaveCommunity(recipient.profile.id);
  await sender.phone.synchronize();

  await waitUntil(async () => (await countChatRows(recipient.phone)) === 0);
  expect(await countChatRows(sender.phone)).toBe(0);
});

test('pages repeated after a new sync epoch add no message and no unread count', async () => {
  const { sender, recipient, conversation } = await createChat();
  await deliverTexts(sender.phone, conversation, 'One', 'Two');
  const { chat, database } = recipient.phone.account;
  const { messages } = await readThread(recipient.phone, conversation);
  await chat.markRead(conversation.id, messages[1]!.sentAt);
  await recipient.phone.synchronize();
  recipient.phone.setOnline(false);
  const checkpoint = await readSetting(database, SYNC_CHECKPOINT);
  await writeSetting(database, SYNC_CHECKPOINT, { ...checkpoint, syncEpoch: generateId() });

  await recipient.phone.restartApp();
  await synchronizeAll(recipient.phone);

  expect(await listTexts(recipient.phone, conversation)).toEqual(['One', 'Two']);
  expect(await recipient.phone.account.chat.countUnreadMessages(recipient.profile.id)).toBe(0);
});

test('a thread page holds the latest messages', async () => {
  const { sender, conversation } = await createChat();
  await deliverTexts(sender.phone, conversation, 'One', 'Two', 'Three');

  expect(await sender.phone.account.chat.readThread(conversation.id, 2)).toMatchObject({
    messages: [{ text: 'Two' }, { text: 'Three' }],
    hasEarlierMessages: true,
  });
});

test('the chat list puts the latest chat first', async () => {
  const { sender, conversation } = await createChat();
  const { chat } = sender.phone.account;
  await deliverTexts(sender.phone, conversation, 'Earlier');
  const other = await chat.openConversation(
    sender.profile.id,
    (await createMember('Ola')).memberId,
  );
  await deliverTexts(sender.phone, other, 'Later');

  const summaries = await chat.listSummaries(sender.profile.id);

  expect(summaries.map(({ latestMessage }) => latestMessage?.text)).toEqual(['Later', 'Earlier']);
});

test("the export's threads hold every conversation that has messages", async () => {
  const { sender, conversation } = await createChat();
  const { chat } = sender.phone.account;
  await chat.openConversation(sender.profile.id, (await createMember('Ola')).memberId);
  await deliverTexts(sender.phone, conversation, 'One', 'Two');

  expect(await chat.readAllThreads()).toMatchObject([
    { conversation: { id: conversation.id }, messages: [{ text: 'One' }, { text: 'Two' }] },
  ]);
});
