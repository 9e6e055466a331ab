/** Applied in order; `PRAGMA user_version` counts those applied. A released one never changes. */
export const MIGRATIONS = [
  `CREATE TABLE records (
     id TEXT PRIMARY KEY,
     type TEXT NOT NULL,
     profileId TEXT NOT NULL,
     updatedAt INTEGER NOT NULL,
     isDeleted INTEGER NOT NULL,
     keyVersion INTEGER NOT NULL,
     nonce TEXT NOT NULL,
     ciphertext TEXT NOT NULL,
     kind TEXT NOT NULL,
     parentId TEXT,
     localDate TEXT,
     isPending INTEGER NOT NULL
   );
   CREATE INDEX recordsByProfile ON records (kind, profileId, localDate) WHERE isDeleted = 0;
   CREATE INDEX recordsByParent ON records (kind, parentId, localDate) WHERE isDeleted = 0;
   CREATE INDEX pendingRecords ON records (isPending) WHERE isPending = 1;
   CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL);`,
  `CREATE TABLE chatConversations (
     id TEXT PRIMARY KEY,
     profileId TEXT NOT NULL,
     contactId TEXT NOT NULL,
     sealedDetails TEXT NOT NULL,
     sealedDraft TEXT,
     readUpTo INTEGER NOT NULL,
     reportedReadUpTo INTEGER NOT NULL,
     reportedReceivedUpTo INTEGER NOT NULL,
     contactReceivedUpTo INTEGER NOT NULL
   );
   CREATE TABLE chatMessages (
     conversationId TEXT NOT NULL,
     senderId TEXT NOT NULL,
     clientId TEXT NOT NULL,
     nonce TEXT NOT NULL,
     ciphertext TEXT NOT NULL,
     sentAt INTEGER NOT NULL,
     isPending INTEGER NOT NULL,
     attemptCount INTEGER NOT NULL DEFAULT 0,
     failureCode TEXT,
     PRIMARY KEY (senderId, clientId)
   );
   CREATE INDEX messagesByConversation ON chatMessages (conversationId, isPending, sentAt);
   CREATE INDEX pendingMessages ON chatMessages (sentAt) WHERE isPending = 1;
   CREATE TRIGGER deleteConversationMessages AFTER DELETE ON chatConversations BEGIN
     DELETE FROM chatMessages WHERE conversationId = old.id;
   END;`,
];
