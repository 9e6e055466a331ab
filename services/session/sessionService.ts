import { jwtDecode } from 'jwt-decode';

import type { ServiceAdapters } from '@/adapters';
import { sendRequest } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { Observable } from '@/utils/observable';

import { getKeyCheck } from './accountKey';
import { createKeyService, ensureDraftEntropy, type KeyService } from './keyService';
import { createSessionStore, type SessionState } from './sessionStore';

export type { SessionState };

const SIGN_OUT_TIMEOUT_MS = 3000;
const MAX_DEVICE_NAME_LENGTH = 60;

export interface SessionService extends KeyService {
  state: Observable<SessionState>;
  /** Resumes the stored session. It needs no network. */
  start(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Redeems a fresh code for the signed-in address. It also renews an expired session. */
  reauthenticate(code: string): Promise<void>;
  /** Erases the account's data, pending writes and key from this phone. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then on this phone. It needs re-authentication. */
  deleteAccount(): Promise<void>;
  /** Resolves once no change of state is in progress, such as the erasure after a revocation. */
  waitForTransitions(): Promise<void>;
  stop(): Promise<void>;
}

export function createSessionService(adapters: ServiceAdapters, apiUrl: string): SessionService {
  const store = createSessionStore(adapters, apiUrl);
  const { api, credentials, runTransition } = store;

  /** Prepares a new key if the server has none, and flags a stored key that is not the server's. */
  async function reconcileKey(accountId: string, serverKeyCheck: string | null): Promise<void> {
    const draftItem = credentials.getDraftEntropyItem(accountId);
    await (serverKeyCheck ? draftItem.remove() : ensureDraftEntropy(draftItem));
    const keyItem = credentials.getKeyItem(accountId);
    const storedKey = await keyItem.read();
    if (!storedKey) return;
    await keyItem.write({ ...storedKey, isRejected: getKeyCheck(storedKey) !== serverKeyCheck });
  }

  async function signIn(email: string, code: string): Promise<void> {
    const deviceName = adapters.device.modelName?.slice(0, MAX_DEVICE_NAME_LENGTH) || null;
    const { keyCheck, ...tokens } = await sendRequest(apiUrl, (client) =>
      client.POST('/auth/verify', { body: { email, code, deviceName } }),
    );
    await runTransition(async () => {
      const previous = store.getIdentity();
      // The same address has a new id if the server was restored from before the account existed.
      // Keeping the local id keeps the phone's data, which may be the only copy.
      const id =
        previous?.email === email
          ? previous.id
          : jwtDecode<{ sub: string }>(tokens.accessToken).sub;
      if (id !== previous?.id) await store.closeAccount();
      await reconcileKey(id, keyCheck);
      await credentials.session.write({ id, email, tokens });
      await store.loadSession();
    });
    store.getAccount()?.resume();
  }

  return {
    ...createKeyService(store),
    state: store.state,
    async start() {
      void adapters.files.removeTemporaryFiles().catch(() => undefined);
      await store.start();
    },
    async requestCode(email) {
      await sendRequest(apiUrl, (client) => client.POST('/auth/request-code', { body: { email } }));
    },
    signIn,
    async reauthenticate(code) {
      try {
        await api.sendRequest((client) => client.POST('/auth/reauthenticate', { body: { code } }));
      } catch (error) {
        if (!hasErrorCode(error, 'session_expired')) throw error;
        await signIn(store.requireIdentity().email, code);
      }
    },
    async signOut() {
      // Signing out works offline too; the server's session then expires unused.
      await api
        .sendRequest((client) => client.POST('/auth/sign-out'), { timeoutMs: SIGN_OUT_TIMEOUT_MS })
        .catch(() => undefined);
      await runTransition(store.eraseAccount);
    },
    async deleteAccount() {
      await api.sendRequest((client) => client.DELETE('/account'));
      await runTransition(store.eraseAccount);
    },
    waitForTransitions: store.waitForTransitions,
    stop: store.stop,
  };
}
