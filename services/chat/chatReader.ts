import type {
  Conversation,
  ConversationSummary,
  DeliveryState,
  Message,
  Thread,
} from '@/domain/chat/conversations';
import { profileKind, type Profile } from '@/domain/profiles';
import { readConversations } from '@/storage/chat/conversationTable';
import {
  countPendingMessages,
  countUnreadMessages,
  readLatestMessages,
  readMessages,
  type MessageRow,
} from '@/storage/chat/messageTable';
import { mapInTimeSlices } from '@/utils/async';

import type { AccountCore } from '../session/accountCore';
import type { MessageCipher } from './messageCipher';

export interface ChatReader {
  /** The profile's conversations that have a message or a draft, the latest first. */
  listSummaries(profileId: string): Promise<ConversationSummary[]>;
  countUnreadMessages(profileId: string): Promise<number>;
  /** Counts the account's messages that only this phone has. */
  countUnsentMessages(): Promise<number>;
  /** Decrypts the latest `limit` messages; without `limit`, all of them. */
  readThread(conversationId: string, limit?: number): Promise<Thread | null>;
  /** Every conversation of the account that has messages, decrypted in full, for the export. */
  readAllThreads(): Promise<Thread[]>;
}

function getDeliveryState(row: MessageRow, conversation: Conversation): DeliveryState {
  if (row.isPending) return row.failureCode ? 'failed' : 'sending';
  const isIncoming = row.senderId === conversation.contact.id;
  return isIncoming || row.sentAt <= conversation.contactReceivedUpTo ? 'delivered' : 'sent';
}

function getActivityTime({ latestMessage }: ConversationSummary): number {
  return latestMessage?.sentAt ?? Number.MAX_SAFE_INTEGER;
}

export function createChatReader(core: AccountCore, cipher: MessageCipher): ChatReader {
  const { database, dataKey, records } = core;

  function toMessage(profile: Profile, conversation: Conversation, row: MessageRow): Message {
    return {
      id: `${row.senderId}/${row.clientId}`,
      clientId: row.clientId,
      isOwn: row.senderId === conversation.memberId,
      text: cipher.decryptText(profile, conversation, row),
      sentAt: row.sentAt,
      state: getDeliveryState(row, conversation),
      failureCode: row.failureCode,
    };
  }

  async function decryptThread(conversation: Conversation, limit?: number): Promise<Thread | null> {
    const profile = await records.findRecord(profileKind, conversation.profileId);
    if (!profile) return null;
    const rows = await readMessages(database, conversation.id, limit && limit + 1);
    const shownRows = rows.slice(0, limit).reverse();
    return {
      conversation,
      messages: await mapInTimeSlices(shownRows, (row) => toMessage(profile, conversation, row)),
      hasEarlierMessages: rows.length > shownRows.length,
    };
  }

  return {
    async listSummaries(profileId) {
      const profile = await records.findRecord(profileKind, profileId);
      if (!profile) return [];
      const conversations = await readConversations(database, dataKey, { profileId });
      const latestRows = await readLatestMessages(database, profileId);
      const rowsById = new Map(latestRows.map((row) => [row.conversationId, row]));
      const summaries = await mapInTimeSlices(
        conversations.filter(({ id, draft }) => rowsById.has(id) || draft),
        (conversation) => {
          const row = rowsById.get(conversation.id);
          const latestMessage = row ? toMessage(profile, conversation, row) : null;
          return { conversation, latestMessage, unreadCount: row?.unreadCount ?? 0 };
        },
      );
      return summaries.sort((a, b) => getActivityTime(b) - getActivityTime(a));
    },
    countUnreadMessages: (profileId) => countUnreadMessages(database, profileId),
    countUnsentMessages: () => countPendingMessages(database),
    async readThread(id, limit) {
      const [conversation] = await readConversations(database, dataKey, { id });
      return conversation ? decryptThread(conversation, limit) : null;
    },
    async readAllThreads() {
      const threads: Thread[] = [];
      for (const conversation of await readConversations(database, dataKey)) {
        const thread = await decryptThread(conversation);
        if (thread?.messages.length) threads.push(thread);
      }
      return threads;
    },
  };
}
