import { Mutex } from 'async-mutex';

import type { ServiceAdapters } from '@/adapters';
import {
  createAuthorizedClient,
  type AuthorizedClient,
  type SessionEndCode,
  type Tokens,
} from '@/api/authorizedClient';
import { AppError } from '@/api/errors';
import { decodeBase64 } from '@/crypto/encoding';
import { createCredentials, type AccountIdentity, type Credentials } from '@/storage/credentials';
import { getDatabaseFileName } from '@/storage/database';
import { createObservable, type Observable } from '@/utils/observable';

import { openAccount, type Account } from './account';

export type SessionState =
  | { status: 'loading' }
  /** The secure store or the database could not be read. Nothing has been changed. */
  | { status: 'unavailable' }
  | { status: 'signedOut'; wasRevoked: boolean }
  | { status: 'needsKeySetup'; email: string; entropy: Uint8Array }
  | { status: 'needsKeyRestore'; email: string }
  /** An expired session keeps working offline, and syncs again after a new sign-in. */
  | { status: 'ready'; account: Account; isExpired: boolean };

/** Derives the session's state from the stored credentials, and owns the open account. */
export interface SessionStore {
  state: Observable<SessionState>;
  api: AuthorizedClient;
  credentials: Credentials;
  getIdentity(): AccountIdentity | null;
  requireIdentity(): AccountIdentity;
  getAccount(): Account | null;
  /** Runs `changeCredentials`, then derives the state from what is stored. */
  runTransition(changeCredentials: () => Promise<void>): Promise<void>;
  waitForTransitions(): Promise<void>;
  start(): Promise<void>;
  stop(): Promise<void>;

  // The rest may be called only inside runTransition.
  loadSession(): Promise<void>;
  closeAccount(): Promise<void>;
  /** Erases the database, the reminders and the key. The session stays. */
  eraseLocalData(): Promise<void>;
  /** Erases the session too. */
  eraseAccount(): Promise<void>;
}

export function createSessionStore(adapters: ServiceAdapters, apiUrl: string): SessionStore {
  const credentials = createCredentials(adapters.secureStorage);
  const state = createObservable<SessionState>({ status: 'loading' });
  const transitionMutex = new Mutex();
  let identity: AccountIdentity | null = null;
  let account: Account | null = null;
  let isKeyRejected = false;
  let wasRevoked = false;

  const api = createAuthorizedClient({
    apiUrl,
    saveTokens,
    onSessionEnd: (code) => void runTransition(() => endSession(code)).catch(reportUnavailable),
  });

  // After a database restore, two different keys can have the same keyVersion. The server would
  // then accept this phone's uploads, which no other phone could read.
  const accountApi: AuthorizedClient = {
    ...api,
    sendRequest: (call, options) =>
      isKeyRejected && api.getAccessToken()
        ? Promise.reject(new AppError('key_version_mismatch'))
        : api.sendRequest(call, options),
  };

  function requireIdentity(): AccountIdentity {
    if (!identity) throw new AppError('session_expired');
    return identity;
  }

  function saveTokens(tokens: Tokens | null): Promise<void> {
    return credentials.session.write({ ...requireIdentity(), tokens });
  }

  function reportUnavailable(): void {
    state.setValue({ status: 'unavailable' });
  }

  async function closeAccount(): Promise<void> {
    const openedAccount = account;
    if (!openedAccount) return;
    account = null;
    state.setValue({ status: 'loading' });
    await openedAccount.close();
  }

  async function resolveState(): Promise<SessionState> {
    if (!identity) return { status: 'signedOut', wasRevoked };
    const isExpired = api.getAccessToken() === null;
    const storedKey = await credentials.getKeyItem(identity.id).read();
    isKeyRejected = storedKey?.isRejected ?? false;
    if (storedKey) {
      account ??= await openAccount({ identity, storedKey, api: accountApi, adapters });
      return { status: 'ready', account, isExpired };
    }
    if (isExpired) return { status: 'signedOut', wasRevoked };
    const draftEntropy = await credentials.getDraftEntropyItem(identity.id).read();
    return draftEntropy
      ? { status: 'needsKeySetup', email: identity.email, entropy: decodeBase64(draftEntropy) }
      : { status: 'needsKeyRestore', email: identity.email };
  }

  function runTransition(changeCredentials: () => Promise<void>): Promise<void> {
    return transitionMutex.runExclusive(async () => {
      try {
        await changeCredentials();
      } catch (error) {
        // The account has been closed, and the app must not stay on a blank screen.
        if (state.getValue().status === 'loading') reportUnavailable();
        throw error;
      }
      state.setValue(await resolveState().catch(() => ({ status: 'unavailable' }) as const));
    });
  }

  async function loadSession(): Promise<void> {
    const stored = await credentials.session.read();
    const storedKey = stored && (await credentials.getKeyItem(stored.id).read());
    identity = stored && { id: stored.id, email: stored.email };
    isKeyRejected = storedKey?.isRejected ?? false;
    wasRevoked = false;
    api.setTokens(stored?.tokens ?? null);
  }

  async function deleteDatabase(accountId: string): Promise<void> {
    const fileName = getDatabaseFileName(accountId);
    // Deleting a missing file fails, and opening one creates it.
    await (await adapters.sqlite.openDatabase(fileName)).close();
    await adapters.sqlite.deleteDatabase(fileName);
  }

  async function eraseLocalData(): Promise<void> {
    const { id } = requireIdentity();
    const erasedAccount = account;
    await closeAccount();
    // A failure to remove a reminder or a file must not keep the key on the phone.
    await Promise.allSettled([
      erasedAccount?.eraseDeviceData(),
      adapters.files.removeTemporaryFiles(),
    ]);
    await deleteDatabase(id);
    await credentials.getKeyItem(id).remove();
  }

  async function eraseAccount(): Promise<void> {
    if (!identity) return;
    api.setTokens(null);
    await eraseLocalData();
    await credentials.getDraftEntropyItem(identity.id).remove();
    await credentials.session.remove();
    identity = null;
  }

  async function endSession(code: SessionEndCode): Promise<void> {
    if (!identity) return;
    wasRevoked = code === 'session_revoked';
    await (wasRevoked ? eraseAccount() : saveTokens(null));
  }

  return {
    state,
    api,
    credentials,
    getIdentity: () => identity,
    requireIdentity,
    getAccount: () => account,
    runTransition,
    waitForTransitions: () => transitionMutex.waitForUnlock(),
    start: () => runTransition(loadSession).catch(reportUnavailable),
    stop: () => transitionMutex.runExclusive(closeAccount),
    loadSession,
    closeAccount,
    eraseLocalData,
    eraseAccount,
  };
}
