import type { AuthorizedClient } from '@/api/authorizedClient';
import type { Schemas } from '@/api/client';
import { AppError } from '@/api/errors';
import { decodeBase64, encodeBase64 } from '@/crypto/encoding';
import { deriveKeyCheck, generateWrappedDataKey, unwrapDataKey } from '@/crypto/keys';
import { parseRecoveryPhrase } from '@/crypto/recoveryPhrase';
import type { StoredKey } from '@/storage/credentials';

/** Why the server's key is not the one on this phone. */
export type KeyConflict =
  /** The key was reset, and the new one has been registered. */
  | 'newKey'
  /** The key was reset, and Key Setup has not been finished on any phone. */
  | 'awaitingNewKey'
  /** The server was restored from a backup that is older than this phone's key. */
  | 'serverBehind';

function buildStoredKey(entropy: Uint8Array, key: Schemas['AccountKey']): StoredKey {
  if (key.keyCheck !== deriveKeyCheck(entropy) || !unwrapDataKey(key.wrappedDataKey, entropy)) {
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

/** Fails with `phrase_mismatch`, whatever is wrong with `phrase`, or with `key_missing`. */
export async function recoverKey(api: AuthorizedClient, phrase: string): Promise<StoredKey> {
  const entropy = parseRecoveryPhrase(phrase);
  if (!entropy) throw new AppError('phrase_mismatch');
  const { key } = await api.sendRequest((client) => client.GET('/account/key'));
  if (!key) throw new AppError('key_missing');
  return buildStoredKey(entropy, key);
}

export function getKeyCheck(storedKey: StoredKey): string {
  return deriveKeyCheck(decodeBase64(storedKey.entropy));
}

/** Returns `null` if `storedKey` is the server's key. */
export async function fetchKeyConflict(
  api: AuthorizedClient,
  storedKey: StoredKey,
): Promise<KeyConflict | null> {
  const { key, keyVersion } = await api.sendRequest((client) => client.GET('/account/key'));
  if (keyVersion < storedKey.keyVersion) return 'serverBehind';
  const isSameVersion = keyVersion === storedKey.keyVersion;
  if (!key) return isSameVersion ? 'serverBehind' : 'awaitingNewKey';
  return isSameVersion && key.keyCheck === getKeyCheck(storedKey) ? null : 'newKey';
}

/** Gives the server back a key that it lost. */
export async function reinstateKey(api: AuthorizedClient, storedKey: StoredKey): Promise<void> {
  const { wrappedDataKey, keyVersion } = storedKey;
  const body = { keyCheck: getKeyCheck(storedKey), wrappedDataKey, keyVersion };
  await api.sendRequest((client) => client.POST('/account/key/reinstate', { body }));
}
