import { generateKeyPair } from '@/crypto/keys';
import { profileKind, type Profile, type ProfileDetails } from '@/domain/profiles';
import type { RecordReader } from '@/storage/recordReader';
import { buildSave } from '@/storage/recordStore';
import type { Setting } from '@/storage/settings';

import type { AccountCore } from './session/accountCore';

export const ACTIVE_PROFILE_ID: Setting<string | null> = {
  name: 'activeProfileId',
  defaultValue: null,
};

export async function listProfiles(records: RecordReader): Promise<Profile[]> {
  const profiles = await records.listRecords(profileKind);
  return profiles.sort((a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id));
}

/**
 * Creates a profile on the server, which holds the limit, and then on this phone. Repeating the
 * call with the same `id` after a lost response creates no second profile.
 */
export async function createProfile(
  account: AccountCore,
  id: string,
  details: ProfileDetails,
): Promise<void> {
  const { api, records, sync, syncStore, adapters } = account;
  // A deletion that is still pending would count towards the limit.
  if ((await syncStore.countPendingRecords()) > 0) await sync.synchronize();
  const body = records.encryptWrite(
    buildSave(profileKind, {
      id,
      profileId: id,
      ...details,
      ...generateKeyPair(),
      timeZone: adapters.clock.getTimeZone(),
      createdAt: adapters.clock.getNow(),
    }),
  );
  await api.sendRequest((client) =>
    client.PUT('/records/{type}/{id}', { params: { path: { type: 'profile', id } }, body }),
  );
  await syncStore.applyRemoteRecords([body]);
}
