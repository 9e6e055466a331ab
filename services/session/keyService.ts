import { AppError, hasErrorCode } from '@/api/errors';
import { decodeBase64, encodeBase64 } from '@/crypto/encoding';
import { generateEntropy, listPhraseWords } from '@/crypto/recoveryPhrase';
import type { SecureItem, StoredKey } from '@/storage/credentials';

import {
  fetchKeyConflict,
  recoverKey,
  registerKey,
  reinstateKey,
  type KeyConflict,
} from './accountKey';
import type { SessionStore } from './sessionStore';

export interface KeyService {
  /** Registers the key of the `needsKeySetup` state. */
  confirmKey(): Promise<void>;
  /** If the phone holds another key of the account, the data under that one is erased. */
  restoreKey(phrase: string): Promise<void>;
  readPhraseWords(): Promise<string[]>;
  /** Erases the account's data everywhere, and leads to Key Setup. It needs re-authentication. */
  resetKey(): Promise<void>;
  /** Tells why the server refuses this phone's key. If it no longer does, syncing resumes. */
  checkKeyConflict(): Promise<KeyConflict | null>;
  /** For `awaitingNewKey`: erases this phone's data, and leads to Key Setup. */
  startKeySetup(): Promise<void>;
  /** For `serverBehind`: uploads this phone's key and data. It needs re-authentication. */
  reinstateKey(): Promise<void>;
}

/** Keeps an existing draft, whose phrase the user may have written down already. */
export async function ensureDraftEntropy(draftItem: SecureItem<string>): Promise<void> {
  if (!(await draftItem.read())) await draftItem.write(encodeBase64(generateEntropy()));
}

export function createKeyService(store: SessionStore): KeyService {
  const { api, credentials, runTransition, requireIdentity } = store;
  const getKeyItem = (): SecureItem<StoredKey> => credentials.getKeyItem(requireIdentity().id);
  const getDraftItem = (): SecureItem<string> =>
    credentials.getDraftEntropyItem(requireIdentity().id);

  async function requireStoredKey(): Promise<StoredKey> {
    const storedKey = await getKeyItem().read();
    if (!storedKey) throw new AppError('session_expired');
    return storedKey;
  }

  function saveKey(storedKey: StoredKey): Promise<void> {
    return runTransition(async () => {
      const previousKey = await getKeyItem().read();
      const isReplaced = previousKey !== null && previousKey.entropy !== storedKey.entropy;
      await (isReplaced ? store.eraseLocalData() : store.closeAccount());
      await getKeyItem().write(storedKey);
      await getDraftItem().remove();
    });
  }

  function startKeySetup(): Promise<void> {
    return runTransition(async () => {
      await ensureDraftEntropy(getDraftItem());
      await store.eraseLocalData();
    });
  }

  /** Uploads everything, since the server has this key but may have none of its records. */
  async function resumeWithKey(storedKey: StoredKey): Promise<void> {
    await runTransition(async () => {
      await store.getAccount()?.syncStore.markAllPending();
      await getKeyItem().write({ ...storedKey, isRejected: false });
    });
    await store.getAccount()?.sync.synchronize();
  }

  return {
    async confirmKey() {
      const current = store.state.getValue();
      if (current.status !== 'needsKeySetup') return;
      try {
        await saveKey(await registerKey(api, current.entropy));
      } catch (error) {
        if (hasErrorCode(error, 'key_already_registered')) {
          await runTransition(() => getDraftItem().remove());
        }
        throw error;
      }
    },
    async restoreKey(phrase) {
      try {
        await saveKey(await recoverKey(api, phrase));
      } catch (error) {
        // The key was reset on another phone while this one was waiting for the phrase.
        if (hasErrorCode(error, 'key_missing') && !store.getAccount()) {
          await runTransition(() => ensureDraftEntropy(getDraftItem()));
        }
        throw error;
      }
    },
    readPhraseWords: async () => listPhraseWords(decodeBase64((await requireStoredKey()).entropy)),
    async resetKey() {
      await api.sendRequest((client) => client.POST('/account/key/reset'));
      await startKeySetup();
    },
    async checkKeyConflict() {
      const storedKey = await requireStoredKey();
      const conflict = await fetchKeyConflict(api, storedKey);
      const hasStopped =
        store.getAccount()?.sync.status.getValue().errorCode === 'key_version_mismatch';
      if (conflict === null && hasStopped) await resumeWithKey(storedKey);
      return conflict;
    },
    startKeySetup,
    async reinstateKey() {
      const storedKey = await requireStoredKey();
      await reinstateKey(api, storedKey);
      await resumeWithKey(storedKey);
    },
  };
}
