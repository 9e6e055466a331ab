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
];
