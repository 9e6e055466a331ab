import { rmSync } from 'node:fs';

import { encodeBase64 } from '@/crypto/encoding';
import { generateId } from '@/crypto/random';
import { generateEntropy, listPhraseWords, parseRecoveryPhrase } from '@/crypto/recoveryPhrase';
import { profileKind, type Profile, type ProfileDetails } from '@/domain/profiles';
import { createProfile } from '@/services/profiles';
import type { Account } from '@/services/session/account';
import { createSessionService, type SessionService } from '@/services/session/sessionService';
import { createCredentials } from '@/storage/credentials';

import { createNodeAdapters, type NodeAdapters } from './standIns/nodeAdapters';
import { signInWithTestCode } from './testLogin';

export interface Login {
  email: string;
  phrase: string;
}

export function generateLogin(): Login {
  return {
    email: `${generateId()}@example.org`,
    phrase: listPhraseWords(generateEntropy()).join(' '),
  };
}

/** The app's own services without screens, for demo data and tests. */
export class HeadlessPhone {
  readonly adapters: NodeAdapters;
  readonly session: SessionService;

  constructor(
    readonly apiUrl: string,
    timeZone = 'Europe/Berlin',
  ) {
    this.adapters = createNodeAdapters(timeZone);
    this.session = createSessionService(this.adapters, apiUrl);
  }

  get account(): Account {
    const state = this.session.state.getValue();
    if (state.status !== 'ready') throw new Error(`Expected status ready, found ${state.status}`);
    return state.account;
  }

  /** Signs in, and registers `phrase` or restores from it. */
  async unlockAccount({ email, phrase }: Login): Promise<this> {
    await signInWithTestCode(this.session, this.apiUrl, email);
    if (this.session.state.getValue().status === 'needsKeySetup') await this.registerPhrase(phrase);
    if (this.session.state.getValue().status === 'needsKeyRestore')
      await this.session.restoreKey(phrase);
    return this;
  }

  /** Unlocks the account and downloads it. */
  async signIn(login: Login): Promise<this> {
    await this.unlockAccount(login);
    await this.synchronize();
    return this;
  }

  /** Unlike the sync service, this rejects if the run failed. */
  async synchronize(): Promise<void> {
    await this.account.sync.synchronize();
    const { errorCode } = this.account.sync.status.getValue();
    if (errorCode) throw new Error(`Synchronization failed with code ${errorCode}`);
  }

  async addProfile(
    details: Pick<ProfileDetails, 'displayName'> & Partial<ProfileDetails>,
  ): Promise<Profile> {
    const id = generateId();
    await createProfile(this.account, id, {
      role: 'patient',
      birthYear: null,
      avatarColor: 'blue',
      ...details,
    });
    return (await this.account.records.findRecord(profileKind, id)) as Profile;
  }

  async restartApp(): Promise<void> {
    await this.session.stop();
    await this.session.start();
  }

  async dispose(): Promise<void> {
    await this.session.stop();
    rmSync(this.adapters.directory, { recursive: true, force: true });
  }

  private async registerPhrase(phrase: string): Promise<void> {
    const credentials = createCredentials(this.adapters.secureStorage);
    const identity = await credentials.session.read();
    const entropy = parseRecoveryPhrase(phrase);
    if (!identity || !entropy) throw new Error('registerPhrase needs a session and a valid phrase');
    await credentials.getDraftEntropyItem(identity.id).write(encodeBase64(entropy));
    await this.session.start();
    await this.session.confirmKey();
  }
}
