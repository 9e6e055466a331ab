import { Mutex } from 'async-mutex';
import { jwtDecode } from 'jwt-decode';

import type { ServiceAdapters } from '@/adapters';
import { createAuthorizedClient, type SessionEndCode, type Tokens } from '@/api/authorizedClient';
import { sendRequest } from '@/api/client';
import { AppError, hasErrorCode } from '@/api/errors';
import { decodeBase64, encodeBase64 } from '@/crypto/encoding';
import { generateEntropy } from '@/crypto/recoveryPhrase';
import { createCredentials, type AccountIdentity, type StoredKey } from '@/storage/credentials';
import { getDatabaseFileName } from '@/storage/database';
import { createObservable, type Observable } from '@/utils/observable';

import { openAccount, type Account } from './account';
import { recoverKey, registerKey } from './accountKey';

const SIGN_OUT_TIMEOUT_MS = 3000;

export type SessionState =
  | { status: 'loading' }
  /** The secure store or the database could not be read. Nothing has been changed. */
  | { status: 'unavailable' }
  | { status: 'signedOut' }
  | { status: 'needsKeySetup'; email: string; entropy: Uint8Array }
  | { status: 'needsKeyRestore'; email: string }
  /** An expired session keeps working offline, and syncs again after a new sign-in. */
  | { status: 'ready'; account: Account; isExpired: boolean };

export interface SessionService {
  state: Observable<SessionState>;
  /** Resumes the stored session. It needs no network. */
  start(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Registers the key of the `needsKeySetup` state. */
  confirmKey(): Promise<void>;
  restoreKey(phrase: string): Promise<void>;
  /** Erases the account's data, pending writes and key from this phone. */
  signOut(): Promise<void>;
  stop(): Promise<void>;
}

export function createSessionService(adapters: ServiceAdapters, apiUrl: string): SessionService {
  const credentials = createCredentials(adapters.secureStorage);
  const state = createObservable<SessionState>({ status: 'loading' });
  const transitionMutex = new Mutex();
  let identity: AccountIdentity | null = null;
  let account: Account | null = null;

  const api = createAuthorizedClient({
    apiUrl,
    saveTokens,
    onSessionEnd: (code) => void runTransition(() => endSession(code)).catch(reportUnavailable),
  });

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
    if (!identity) return { status: 'signedOut' };
    const isExpired = api.getAccessToken() === null;
    const storedKey = await credentials.getKeyItem(identity.id).read();
    if (storedKey) {
      account ??= await openAccount({ identity, storedKey, api, adapters });
      return { status: 'ready', account, isExpired };
    }
    if (isExpired) return { status: 'signedOut' };
    const draftEntropy = await credentials.getDraftEntropyItem(identity.id).read();
    return draftEntropy
      ? { status: 'needsKeySetup', email: identity.email, entropy: decodeBase64(draftEntropy) }
      : { status: 'needsKeyRestore', email: identity.email };
  }

  /** Runs `changeCredentials`, then derives the state from what is stored. */
  function runTransition(changeCredentials: () => Promise<void>): Promise<void> {
    return transitionMutex.runExclusive(async () => {
      await changeCredentials();
      state.setValue(await resolveState().catch(() => ({ status: 'unavailable' }) as const));
    });
  }

  async function loadSession(): Promise<void> {
    const stored = await credentials.session.read();
    identity = stored && { id: stored.id, email: stored.email };
    api.setTokens(stored?.tokens ?? null);
  }

  async function eraseAccount(): Promise<void> {
    const { id } = requireIdentity();
    api.setTokens(null);
    const erasedAccount = account;
    if (erasedAccount) {
      await closeAccount();
      await erasedAccount.eraseDeviceData();
      await adapters.sqlite.deleteDatabase(getDatabaseFileName(id));
    }
    await credentials.getKeyItem(id).remove();
    await credentials.getDraftEntropyItem(id).remove();
    await credentials.session.remove();
    identity = null;
  }

  function endSession(code: SessionEndCode): Promise<void> {
    return code === 'session_revoked' ? eraseAccount() : saveTokens(null);
  }

  async function saveKey(storedKey: StoredKey): Promise<void> {
    const { id } = requireIdentity();
    await closeAccount();
    await credentials.getKeyItem(id).write(storedKey);
    await credentials.getDraftEntropyItem(id).remove();
  }

  async function signIn(email: string, code: string): Promise<void> {
    const { hasKey, ...tokens } = await sendRequest(apiUrl, (client) =>
      client.POST('/auth/verify', { body: { email, code } }),
    );
    const { sub: id } = jwtDecode<{ sub: string }>(tokens.accessToken);
    await runTransition(async () => {
      if (id !== identity?.id) await closeAccount();
      const draftEntropy = credentials.getDraftEntropyItem(id);
      if (hasKey) await draftEntropy.remove();
      else if (!(await draftEntropy.read()))
        await draftEntropy.write(encodeBase64(generateEntropy()));
      await credentials.session.write({ id, email, tokens });
      await loadSession();
      account?.resume();
    });
  }

  async function confirmKey(): Promise<void> {
    const current = state.getValue();
    if (current.status !== 'needsKeySetup') return;
    try {
      const storedKey = await registerKey(api, current.entropy);
      await runTransition(() => saveKey(storedKey));
    } catch (error) {
      if (hasErrorCode(error, 'key_already_registered')) {
        await runTransition(() => credentials.getDraftEntropyItem(requireIdentity().id).remove());
      }
      throw error;
    }
  }

  return {
    state,
    start: () => runTransition(loadSession).catch(reportUnavailable),
    async requestCode(email) {
      await sendRequest(apiUrl, (client) => client.POST('/auth/request-code', { body: { email } }));
    },
    signIn,
    confirmKey,
    async restoreKey(phrase) {
      const storedKey = await recoverKey(api, phrase);
      await runTransition(() => saveKey(storedKey));
    },
    async signOut() {
      // Signing out works offline too; the server's session then expires unused.
      await api
        .sendRequest((client) => client.POST('/auth/sign-out'), { timeoutMs: SIGN_OUT_TIMEOUT_MS })
        .catch(() => undefined);
      await runTransition(async () => (identity ? eraseAccount() : undefined));
    },
    stop: () => transitionMutex.runExclusive(closeAccount),
  };
}
