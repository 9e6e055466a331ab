import { EXPORT_FORMAT, EXPORT_VERSION } from '@/domain/exports/exportFile';
import { scanProfileData } from '@/storage/recordScan';
import { groupBy } from '@/utils/collections';

import { listProfiles } from '../profiles';
import type { Account } from '../session/account';
import { fetchServerContent, readChats } from './communityExport';

export interface JsonExport {
  text: string;
  /** Whether the server could be asked for the account's posts and feedback. */
  hasServerContent: boolean;
}

async function readProfiles(
  { database, dataKey, records }: Account,
  onProgress: (progress: number) => void,
): Promise<object[]> {
  const scanned = await scanProfileData(database, dataKey, onProgress);
  const recordsByProfile = groupBy(scanned, (record) => record.profileId);
  // The fields are listed one by one, so that a profile's secret key is never among them.
  return (await listProfiles(records)).map((profile) => ({
    id: profile.id,
    displayName: profile.displayName,
    role: profile.role,
    birthYear: profile.birthYear,
    avatarColor: profile.avatarColor,
    timeZone: profile.timeZone,
    nearbyOptIn: profile.nearbyOptIn ?? false,
    postcodeRegion: profile.postcodeRegion ?? null,
    gridRegion: profile.gridRegion ?? null,
    records: (recordsByProfile.get(profile.id) ?? []).map(
      ({ id, kind, parentId, localDate, data }) => ({ id, kind, parentId, localDate, data }),
    ),
  }));
}

/** Builds the format that docs/export.md describes. It works offline. */
export async function buildJsonExport(
  account: Account,
  onProgress: (progress: number) => void,
): Promise<JsonExport> {
  const [profiles, chats, serverContent] = await Promise.all([
    readProfiles(account, onProgress),
    readChats(account),
    fetchServerContent(account),
  ]);
  const text = JSON.stringify({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: new Date(account.adapters.clock.getNow()).toISOString(),
    email: account.email,
    profiles,
    chats,
    posts: serverContent?.posts ?? null,
    feedback: serverContent?.feedback ?? null,
  });
  return { text, hasServerContent: serverContent !== null };
}
