import type { EncryptedMessage, MessageHeader } from '@/crypto/messages';

import type { Queryable } from '../database';

export type SentMessage = EncryptedMessage & { sentAt: number };

export interface MessageRow extends SentMessage {
  /** 1 until the server has stored the message. */
  isPending: number;
  attemptCount: number;
  /** Set once the send queue has given the message up. */
  failureCode: string | null;
}

const NEWEST_FIRST = 'ORDER BY isPending DESC, sentAt DESC';
const IS_SAME_PENDING_MESSAGE = 'senderId = ? AND clientId = ? AND isPending = 1';
const UNREAD_COUNT = `(
  SELECT count(*) FROM chatMessages
  WHERE conversationId = id AND isPending = 0 AND sentAt > readUpTo AND senderId = contactId
)`;

/** Stores the server's copies, which replace pending ones. It skips unknown conversations. */
export async function storeSentMessages(
  database: Queryable,
  messages: readonly SentMessage[],
): Promise<void> {
  await database.runQuery(
    `INSERT OR REPLACE INTO chatMessages
       (conversationId, senderId, clientId, nonce, ciphertext, sentAt, isPending)
     SELECT value->>'conversationId', value->>'senderId', value->>'clientId', value->>'nonce',
            value->>'ciphertext', value->>'sentAt', 0
     FROM json_each(?) WHERE value->>'conversationId' IN (SELECT id FROM chatConversations)`,
    [JSON.stringify(messages)],
  );
}

/** Queues `message` behind the conversation's others. It replaces a failed copy, not a sent one. */
export async function enqueueMessage(
  database: Queryable,
  { conversationId, senderId, clientId, nonce, ciphertext }: EncryptedMessage,
  now: number,
): Promise<void> {
  await database.runQuery(
    `INSERT INTO chatMessages
       (conversationId, senderId, clientId, nonce, ciphertext, sentAt, isPending)
     SELECT id, ?, ?, ?, ?, max(?, 1 + coalesce(
       (SELECT max(sentAt) FROM chatMessages WHERE conversationId = id AND isPending = 1), 0
     )), 1
     FROM chatConversations WHERE id = ?
     ON CONFLICT DO UPDATE SET
       nonce = excluded.nonce, ciphertext = excluded.ciphertext, sentAt = excluded.sentAt,
       attemptCount = 0, failureCode = NULL
     WHERE isPending = 1`,
    [senderId, clientId, nonce, ciphertext, now, conversationId],
  );
}

export async function findNextQueuedMessage(database: Queryable): Promise<MessageRow | null> {
  const [row] = await database.runQuery<MessageRow>(
    'SELECT * FROM chatMessages WHERE isPending = 1 AND failureCode IS NULL ORDER BY sentAt LIMIT 1',
  );
  return row ?? null;
}

export async function recordFailedAttempt(
  database: Queryable,
  { senderId, clientId }: MessageHeader,
  failureCode: string | null,
): Promise<void> {
  await database.runQuery(
    `UPDATE chatMessages SET attemptCount = attemptCount + 1, failureCode = ?
     WHERE ${IS_SAME_PENDING_MESSAGE}`,
    [failureCode, senderId, clientId],
  );
}

export async function deletePendingMessage(
  database: Queryable,
  { senderId, clientId }: MessageHeader,
): Promise<void> {
  await database.runQuery(`DELETE FROM chatMessages WHERE ${IS_SAME_PENDING_MESSAGE}`, [
    senderId,
    clientId,
  ]);
}

export async function countPendingMessages(database: Queryable): Promise<number> {
  const [row] = await database.runQuery<{ rowCount: number }>(
    'SELECT count(*) AS rowCount FROM chatMessages WHERE isPending = 1',
  );
  return row?.rowCount ?? 0;
}

/** Returns the latest `limit` messages, newest first; without `limit`, all of them. */
export function readMessages(
  database: Queryable,
  conversationId: string,
  limit = -1,
): Promise<MessageRow[]> {
  return database.runQuery(
    `SELECT * FROM chatMessages WHERE conversationId = ? ${NEWEST_FIRST} LIMIT ?`,
    [conversationId, limit],
  );
}

/** Returns the latest message of each of the profile's conversations that has one. */
export function readLatestMessages(
  database: Queryable,
  profileId: string,
): Promise<(MessageRow & { unreadCount: number })[]> {
  return database.runQuery(
    `SELECT latest.*, ${UNREAD_COUNT} AS unreadCount
     FROM chatConversations JOIN chatMessages AS latest ON latest.rowid =
       (SELECT rowid FROM chatMessages WHERE conversationId = id ${NEWEST_FIRST} LIMIT 1)
     WHERE profileId = ?`,
    [profileId],
  );
}

export async function countUnreadMessages(database: Queryable, profileId: string): Promise<number> {
  const [row] = await database.runQuery<{ unreadCount: number | null }>(
    `SELECT sum(${UNREAD_COUNT}) AS unreadCount FROM chatConversations WHERE profileId = ?`,
    [profileId],
  );
  return row?.unreadCount ?? 0;
}
