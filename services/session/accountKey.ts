import type { AuthorizedClient } from '@/api/authorizedClient';
import type { Schemas } from '@/api/client';
import { AppError } from '@/api/errors';
import { encodeBase64 } from '@/crypto/encoding';
import { deriveKeyCheck, generateWrappedDataKey, unwrapDataKey } from '@/crypto/keys';
import { parseRecoveryPhrase } from '@/crypto/recoveryPhrase';
import type { StoredKey } from '@/storage/credentials';

function buildStoredKey(entropy: Uint8Array, key: Schemas['AccountKey'] | null): StoredKey {
  if (key?.keyCheck !== deriveKeyCheck(entropy) || !unwrapDataKey(key.wrappedDataKey, entropy)) {
    throw new AppError('phrase_mismatch');
  }
  const { wrappedDataKey, keyVersion } = key;
  return { entropy: encodeBase64(entropy), wrappedDataKey, keyVersion };
}

/** Registers the account's first key. Fails with `key_already_registered` if another won. */
export async function registerKey(api: AuthorizedClient, entropy: Uint8Array): Promise<StoredKey> {
  const body = {
    keyCheck: deriveKeyCheck(entropy),
    wrappedDataKey: generateWrappedDataKey(entropy),
  };
  const key = await api.sendRequest((client) => client.PUT('/account/key', { body }));
  return buildStoredKey(entropy, key);
}

/** Fails with `phrase_mismatch`, whatever is wrong with `phrase`. */
export async function recoverKey(api: AuthorizedClient, phrase: string): Promise<StoredKey> {
  const entropy = parseRecoveryPhrase(phrase);
  if (!entropy) throw new AppError('phrase_mismatch');
  const { key } = await api.sendRequest((client) => client.GET('/account/key'));
  return buildStoredKey(entropy, key);
}
