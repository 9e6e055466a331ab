import type { Schemas } from '@/api/client';
import { PROFILE_KIND_NAME } from '@/domain/records';
import {
  deleteOrphanedConversations,
  listUnreportedReceipts,
  markReceiptReported,
  raiseMarker,
  replaceConversations,
} from '@/storage/chat/conversationTable';
import { storeSentMessages } from '@/storage/chat/messageTable';
import { coalesceRuns } from '@/utils/async';

import type { AccountCore } from '../session/accountCore';

export interface ChatSync {
  /** Tells the server what has been received and read. It never rejects. */
  reportReceipts(): Promise<void>;
  stop(): void;
}

/** Stores what sync pages and socket events say about chats, and calls `onChange` after each. */
export function startChatSync(core: AccountCore, onChange: () => void): ChatSync {
  const { api, connection, database, dataKey, records, sync } = core;
  let appliedConversationsJson: string | null = null;

  async function uploadReceipts(): Promise<void> {
    for (const { id, ...body } of await listUnreportedReceipts(database)) {
      await api.sendRequest((client) =>
        client.PUT('/conversations/{id}/receipt', { params: { path: { id } }, body }),
      );
      await markReceiptReported(database, id, body);
    }
  }

  // A receipt that fails stays unreported, and is sent with the next change or connection.
  const reportReceipts = coalesceRuns(() => uploadReceipts().catch(() => undefined));

  async function applyPage({ conversations, messages }: Schemas['SyncPage']): Promise<void> {
    const conversationsJson = JSON.stringify(conversations);
    const haveConversationsChanged = conversationsJson !== appliedConversationsJson;
    if (!haveConversationsChanged && messages.length === 0) return;
    await database.runTransaction(async (transaction) => {
      if (haveConversationsChanged) await replaceConversations(transaction, dataKey, conversations);
      await storeSentMessages(transaction, messages);
    });
    appliedConversationsJson = conversationsJson;
    onChange();
    void reportReceipts();
  }

  /** A write that fails here loses nothing: the next sync page repeats the change. */
  function applyEvent(write: Promise<void>): void {
    write.then(onChange, () => undefined);
  }

  sync.addPageHandler(applyPage);
  connection.socket
    .on('connect', reportReceipts)
    .on('chat:changed', sync.synchronize)
    .on('community:changed', sync.synchronize)
    .on('message:new', (message: Schemas['ChatMessage']) =>
      applyEvent(storeSentMessages(database, [message])),
    )
    .on('message:delivered', (event: { conversationId: string; sentAt: number }) =>
      applyEvent(raiseMarker(database, event.conversationId, 'contactReceivedUpTo', event.sentAt)),
    );
  const unsubscribe = records.subscribe(({ kindNames }) => {
    if (kindNames.has(PROFILE_KIND_NAME)) applyEvent(deleteOrphanedConversations(database));
  });

  return { reportReceipts, stop: unsubscribe };
}
