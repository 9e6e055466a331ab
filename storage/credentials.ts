import type { SecureStorage } from '@/adapters/secureStorage';
import type { Tokens } from '@/api/authorizedClient';

export interface AccountIdentity {
  /** Names the account's storage on this phone. It is the server's id at the first sign-in. */
  id: string;
  email: string;
}

export interface StoredKey {
  /** Base64. */
  entropy: string;
  wrappedDataKey: string;
  keyVersion: number;
  /** Whether the last sign-in found that the server has another key, or none. */
  isRejected?: boolean;
}

export interface SecureItem<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export interface Credentials {
  /** The account that is signed in. Its `tokens` are `null` once the session has expired. */
  session: SecureItem<AccountIdentity & { tokens: Tokens | null }>;
  getKeyItem(accountId: string): SecureItem<StoredKey>;
  /** The base64 entropy of a phrase that has been shown but not yet confirmed. */
  getDraftEntropyItem(accountId: string): SecureItem<string>;
}

export function createCredentials(secureStorage: SecureStorage): Credentials {
  function createItem<Value>(key: string): SecureItem<Value> {
    return {
      read: async () => JSON.parse((await secureStorage.getItem(key)) ?? 'null'),
      write: (value) => secureStorage.setItem(key, JSON.stringify(value)),
      remove: () => secureStorage.deleteItem(key),
    };
  }
  return {
    session: createItem('session'),
    getKeyItem: (accountId) => createItem(`key.${accountId}`),
    getDraftEntropyItem: (accountId) => createItem(`draftEntropy.${accountId}`),
  };
}
