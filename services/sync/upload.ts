import type { AuthorizedClient } from '@/api/authorizedClient';
import type { EncryptedRecord } from '@/crypto/records';
import type { SyncStore } from '@/storage/syncStore';

const MAX_BATCH_SIZE = 500;
/** Keeps a request far below the server's body limit, and within its timeout on a slow link. */
const MAX_BATCH_CIPHERTEXT_LENGTH = 500_000;
export const TRANSFER_TIMEOUT_MS = 60_000;

function splitBySize(records: EncryptedRecord[]): EncryptedRecord[][] {
  const batches: EncryptedRecord[][] = [];
  let batchLength = Infinity;
  for (const record of records) {
    if (batchLength >= MAX_BATCH_CIPHERTEXT_LENGTH) {
      batches.push([]);
      batchLength = 0;
    }
    batches.at(-1)?.push(record);
    batchLength += record.ciphertext.length;
  }
  return batches;
}

async function uploadBatch(
  api: AuthorizedClient,
  store: SyncStore,
  records: EncryptedRecord[],
): Promise<void> {
  const { results } = await api.sendRequest(
    (client) => client.PUT('/records', { body: { records } }),
    { timeoutMs: TRANSFER_TIMEOUT_MS },
  );
  await store.applyRemoteRecords(results.flatMap((result) => result.current ?? []));
  // A conflict is settled by the server's copy above. Other refusals stay pending.
  const settledIds = new Set(
    results
      .filter(({ status }) => status === 'stored' || status === 'profile_deleted')
      .map(({ id }) => id),
  );
  await store.acknowledgeRecords(records.filter((record) => settledIds.has(record.id)));
}

/** Uploads each record that is pending when this is called, once. */
export async function uploadPendingRecords(api: AuthorizedClient, store: SyncStore): Promise<void> {
  const ids = await store.listPendingIds();
  for (let offset = 0; offset < ids.length; offset += MAX_BATCH_SIZE) {
    const records = await store.readEncryptedRecords(ids.slice(offset, offset + MAX_BATCH_SIZE));
    for (const batch of splitBySize(records)) await uploadBatch(api, store, batch);
  }
}
