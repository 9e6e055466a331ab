import type { DataKey } from '@/crypto/keys';
import { openJson, sealJson } from '@/crypto/sealedJson';
import type { Conversation, ConversationDetails } from '@/domain/chat/conversations';

import type { Queryable } from '../database';

/** How far a profile has received and read a conversation, as `sentAt` values. */
export interface Receipt {
  receivedUpTo: number;
  readUpTo: number;
}

export interface RemoteConversation extends Omit<ConversationDetails, 'pinnedKeys'> {
  id: string;
  profileId: string;
  receipt: Receipt;
  contactReceivedUpTo: number;
}

export interface ConversationFilter {
  id?: string;
  profileId?: string;
}

interface ConversationRow extends Omit<Conversation, keyof ConversationDetails | 'draft'> {
  sealedDetails: string;
  sealedDraft: string | null;
}

function sealColumn(value: ConversationDetails | string, dataKey: DataKey): string {
  return JSON.stringify(sealJson(value, dataKey.bytes));
}

function openColumn(column: string, dataKey: DataKey): unknown {
  return openJson(JSON.parse(column), dataKey.bytes);
}

export async function readConversations(
  database: Queryable,
  dataKey: DataKey,
  { id, profileId }: ConversationFilter = {},
): Promise<Conversation[]> {
  const rows = await database.runQuery<ConversationRow>(
    `SELECT id, profileId, sealedDetails, sealedDraft, readUpTo, contactReceivedUpTo
     FROM chatConversations WHERE id = coalesce(?, id) AND profileId = coalesce(?, profileId)`,
    [id ?? null, profileId ?? null],
  );
  return rows.map(({ sealedDetails, sealedDraft, ...row }) => ({
    ...row,
    ...(openColumn(sealedDetails, dataKey) as ConversationDetails),
    draft: sealedDraft ? (openColumn(sealedDraft, dataKey) as string) : '',
  }));
}

/** Deletes the conversations of deleted profiles. A trigger deletes their messages. */
export async function deleteOrphanedConversations(database: Queryable): Promise<void> {
  await database.runQuery(
    `DELETE FROM chatConversations WHERE EXISTS
       (SELECT 1 FROM records WHERE records.id = chatConversations.profileId AND isDeleted = 1)`,
  );
}

const UPSERT_CONVERSATIONS = `
  INSERT INTO chatConversations (id, profileId, contactId, sealedDetails, readUpTo,
                                 reportedReadUpTo, reportedReceivedUpTo, contactReceivedUpTo)
  SELECT value->>0, value->>1, value->>2, value->>3, value->>4, value->>4, value->>5, value->>6
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET
    sealedDetails = excluded.sealedDetails,
    readUpTo = max(readUpTo, excluded.readUpTo),
    reportedReadUpTo = excluded.reportedReadUpTo,
    reportedReceivedUpTo = excluded.reportedReceivedUpTo,
    contactReceivedUpTo = max(contactReceivedUpTo, excluded.contactReceivedUpTo)`;

/** Makes the table match the server's complete list, and pins the key of each new contact. */
export async function replaceConversations(
  transaction: Queryable,
  dataKey: DataKey,
  conversations: readonly RemoteConversation[],
): Promise<void> {
  const stored = await readConversations(transaction, dataKey);
  const pinnedKeysById = new Map(stored.map(({ id, pinnedKeys }) => [id, pinnedKeys]));
  const rows = conversations.map((conversation) => {
    const { id, profileId, memberId, contact, blockedBy, receipt } = conversation;
    const pinnedKeys = pinnedKeysById.get(id) ?? [contact.publicKey];
    return [
      id,
      profileId,
      contact.id,
      sealColumn({ memberId, contact, blockedBy, pinnedKeys }, dataKey),
      receipt.readUpTo,
      receipt.receivedUpTo,
      conversation.contactReceivedUpTo,
    ];
  });
  await transaction.runQuery(UPSERT_CONVERSATIONS, [JSON.stringify(rows)]);
  await transaction.runQuery(
    'DELETE FROM chatConversations WHERE id NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(conversations.map(({ id }) => id))],
  );
  await deleteOrphanedConversations(transaction);
}

export async function pinContactKey(
  transaction: Queryable,
  dataKey: DataKey,
  id: string,
  publicKey: string,
): Promise<void> {
  const [conversation] = await readConversations(transaction, dataKey, { id });
  if (!conversation) return;
  const { memberId, contact, blockedBy, pinnedKeys } = conversation;
  const details = { memberId, contact, blockedBy, pinnedKeys: [...pinnedKeys, publicKey] };
  await transaction.runQuery('UPDATE chatConversations SET sealedDetails = ? WHERE id = ?', [
    sealColumn(details, dataKey),
    id,
  ]);
}

export async function writeDraft(
  database: Queryable,
  dataKey: DataKey,
  id: string,
  draft: string,
): Promise<void> {
  await database.runQuery('UPDATE chatConversations SET sealedDraft = ? WHERE id = ?', [
    draft.trim() ? sealColumn(draft, dataKey) : null,
    id,
  ]);
}

export async function raiseMarker(
  database: Queryable,
  id: string,
  column: 'readUpTo' | 'contactReceivedUpTo',
  sentAt: number,
): Promise<void> {
  await database.runQuery(
    `UPDATE chatConversations SET ${column} = max(${column}, ?) WHERE id = ?`,
    [sentAt, id],
  );
}

/** Returns the receipts that are ahead of what the server is known to have. */
export function listUnreportedReceipts(database: Queryable): Promise<(Receipt & { id: string })[]> {
  return database.runQuery(
    `SELECT id, readUpTo, coalesce((
       SELECT sentAt FROM chatMessages
       WHERE conversationId = id AND isPending = 0 AND senderId = contactId
       ORDER BY sentAt DESC LIMIT 1
     ), 0) AS receivedUpTo
     FROM chatConversations
     WHERE readUpTo > reportedReadUpTo OR receivedUpTo > reportedReceivedUpTo`,
  );
}

export async function markReceiptReported(
  database: Queryable,
  id: string,
  { readUpTo, receivedUpTo }: Receipt,
): Promise<void> {
  await database.runQuery(
    'UPDATE chatConversations SET reportedReadUpTo = ?, reportedReceivedUpTo = ? WHERE id = ?',
    [readUpTo, receivedUpTo, id],
  );
}
