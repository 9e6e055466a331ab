import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { createExpoAdapters } from '@/adapters';
import { AppProviders } from '@/components/AppProviders';
import { encodeBase64 } from '@/crypto/encoding';
import { generateKeyPair, generateWrappedDataKey } from '@/crypto/keys';
import { generateId } from '@/crypto/random';
import { generateEntropy } from '@/crypto/recoveryPhrase';
import { HeadlessPhone } from '@/dev/headlessPhone';
import { profileKind, type Profile } from '@/domain/profiles';
import { ACTIVE_PROFILE_ID } from '@/services/profiles';
import { SYNC_CHECKPOINT } from '@/services/sync/syncService';
import { createCredentials } from '@/storage/credentials';
import { buildSave } from '@/storage/recordStore';
import { writeSetting } from '@/storage/settings';

const phones: HeadlessPhone[] = [];

afterEach(async () => {
  for (const phone of phones.splice(0)) await phone.dispose();
});

export function createSignedOutPhone() {
  const phone = new HeadlessPhone('https://api.invalid');
  phones.push(phone);
  return phone;
}

/** A phone with the active patient Noah and an expired session, so that it sends no request. */
export async function createOfflinePhone() {
  const phone = createSignedOutPhone();
  const credentials = createCredentials(phone.adapters.secureStorage);
  const entropy = generateEntropy();
  await credentials.session.write({ id: 'account', email: 'family@example.org', tokens: null });
  await credentials.getKeyItem('account').write({
    entropy: encodeBase64(entropy),
    wrappedDataKey: generateWrappedDataKey(entropy),
    keyVersion: 1,
  });
  await phone.session.start();

  const id = generateId();
  const { database, records } = phone.account;
  const details = {
    displayName: 'Noah',
    role: 'patient',
    birthYear: null,
    avatarColor: 'blue',
  } as const;
  await records.commitWrites([
    buildSave(profileKind, {
      id,
      profileId: id,
      ...details,
      ...generateKeyPair(),
      timeZone: 'Europe/Berlin',
      createdAt: 0,
    }),
  ]);
  await writeSetting(database, ACTIVE_PROFILE_ID, id);
  await writeSetting(database, SYNC_CHECKPOINT, {
    ...SYNC_CHECKPOINT.defaultValue,
    lastSyncedAt: Date.now(),
  });
  await phone.restartApp();
  return { phone, patient: (await phone.account.records.findRecord(profileKind, id)) as Profile };
}

/** Renders the real routes with the phone preset's native components. */
export function renderApp(phone: HeadlessPhone, initialUrl = '/') {
  const adapters = { ...createExpoAdapters(), ...phone.adapters };
  function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders adapters={adapters} session={phone.session}>
        {children}
      </AppProviders>
    );
  }
  return renderRouter('./app', { initialUrl, wrapper: Wrapper });
}
