import { AppError } from '@/api/errors';
import { generateId } from '@/crypto/random';
import type { Conversation, Message } from '@/domain/chat/conversations';
import type { ReportableMessage } from '@/domain/chat/reports';
import type { Report } from '@/domain/community/members';
import { profileKind } from '@/domain/profiles';
import {
  pinContactKey,
  raiseMarker,
  readConversations,
  writeDraft,
} from '@/storage/chat/conversationTable';
import { deletePendingMessage, enqueueMessage } from '@/storage/chat/messageTable';
import { createEmitter, type Unsubscribe } from '@/utils/observable';

import type { AccountCore } from '../session/accountCore';
import { createChatReader, type ChatReader } from './chatReader';
import { startChatSync, type ChatSync } from './chatSync';
import { createMessageCipher } from './messageCipher';
import { startSendQueue } from './sendQueue';

export interface ChatService extends ChatReader, Pick<ChatSync, 'reportReceipts'> {
  /** Calls `listener` after each change to a conversation or a message. */
  subscribe(listener: () => void): Unsubscribe;
  /** Drafts change during typing, so they are reported apart from other changes. */
  subscribeToDrafts(listener: () => void): Unsubscribe;
  /** Returns the profile's conversation with a member. Only a new one needs a connection. */
  openConversation(profileId: string, contactId: string): Promise<Conversation>;
  /** Resolves once the message is queued on this phone. */
  sendMessage(conversation: Conversation, text: string): Promise<void>;
  /** Resolves when the queue is empty, or is waiting for a connection or a retry. */
  flushQueue(): Promise<void>;
  retryMessage(conversation: Conversation, message: Message): Promise<void>;
  discardMessage(conversation: Conversation, message: Message): Promise<void>;
  saveDraft(conversationId: string, draft: string): Promise<void>;
  markRead(conversationId: string, sentAt: number): Promise<void>;
  /** Trusts the contact's key as `conversation` shows it. */
  acceptContactKey(conversation: Conversation): Promise<void>;
  /** Sends the text of `disclosed`, and of no other message, to the moderators. */
  reportConversation(
    conversation: Conversation,
    report: Report,
    disclosed: ReportableMessage[],
  ): Promise<void>;
  stop(): void;
}

export function startChatService(core: AccountCore): ChatService {
  const { adapters, api, database, dataKey, records, sync } = core;
  const changes = createEmitter();
  const draftChanges = createEmitter();
  const cipher = createMessageCipher();
  const chatSync = startChatSync(core, changes.emit);
  const sendQueue = startSendQueue(core, changes.emit);

  async function findConversation(
    profileId: string,
    contactId: string,
  ): Promise<Conversation | undefined> {
    const conversations = await readConversations(database, dataKey, { profileId });
    return conversations.find(({ contact }) => contact.id === contactId);
  }

  async function queueText(conversation: Conversation, id: string, text: string): Promise<void> {
    const profile = await records.findRecord(profileKind, conversation.profileId);
    if (!profile) throw new AppError('profile_deleted');
    const message = cipher.encryptText(profile, conversation, id, text);
    await enqueueMessage(database, message, adapters.clock.getNow());
    changes.emit();
    void sendQueue.flush();
  }

  return {
    ...createChatReader(core, cipher),
    subscribe: changes.subscribe,
    subscribeToDrafts: draftChanges.subscribe,
    reportReceipts: chatSync.reportReceipts,
    async openConversation(profileId, contactId) {
      const existing = await findConversation(profileId, contactId);
      if (existing) return existing;
      await api.sendRequest((client) =>
        client.POST('/conversations', { params: { query: { profileId } }, body: { contactId } }),
      );
      // Only sync writes conversations: a page already in flight would delete one added here.
      await sync.synchronize();
      const created = await findConversation(profileId, contactId);
      if (!created) throw new AppError(sync.status.getValue().errorCode ?? 'not_found');
      return created;
    },
    sendMessage: (conversation, text) => queueText(conversation, generateId(), text),
    flushQueue: sendQueue.flush,
    async retryMessage(conversation, { clientId, text }) {
      // The text is encrypted again, since the contact's key may have changed.
      if (text !== null) await queueText(conversation, clientId, text);
    },
    async discardMessage({ id, memberId }, { clientId }) {
      await deletePendingMessage(database, { conversationId: id, senderId: memberId, clientId });
      changes.emit();
    },
    async saveDraft(conversationId, draft) {
      await writeDraft(database, dataKey, conversationId, draft);
      draftChanges.emit();
    },
    async markRead(conversationId, sentAt) {
      await raiseMarker(database, conversationId, 'readUpTo', sentAt);
      changes.emit();
      void chatSync.reportReceipts();
    },
    async acceptContactKey({ id, contact }) {
      await database.runTransaction((transaction) =>
        pinContactKey(transaction, dataKey, id, contact.publicKey),
      );
      changes.emit();
    },
    async reportConversation({ id, profileId, memberId, contact }, report, disclosed) {
      const messages = disclosed.map(({ isOwn, clientId, text }) => ({
        senderId: isOwn ? memberId : contact.id,
        clientId,
        text,
      }));
      await api.sendRequest((client) =>
        client.POST('/conversations/{id}/report', {
          params: { path: { id }, query: { profileId } },
          body: { ...report, messages },
        }),
      );
    },
    stop() {
      chatSync.stop();
      sendQueue.stop();
    },
  };
}
