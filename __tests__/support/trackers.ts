import type { HeadlessPhone } from '@/dev/headlessPhone';
import type { Profile } from '@/domain/profiles';
import type { CatalogueKind } from '@/domain/trackers/catalogue';
import { buildEntryTime } from '@/domain/trackers/forms';
import {
  entryKind,
  trackerKind,
  type Entry,
  type EntryValue,
  type Tracker,
} from '@/domain/trackers/records';
import { enableCatalogueTracker } from '@/services/trackers';
import { buildSave } from '@/storage/recordStore';

export async function addTracker(
  phone: HeadlessPhone,
  profile: Profile,
  kind: CatalogueKind = 'fatigue',
) {
  const id = await enableCatalogueTracker(phone.account, profile.id, kind, kind);
  return (await phone.account.records.findRecord(trackerKind, id)) as Tracker;
}

export async function addEntry(
  phone: HeadlessPhone,
  tracker: Tracker,
  value: EntryValue,
  { note = '', recordedAt = phone.adapters.clock.getNow() } = {},
) {
  const write = buildSave(entryKind, {
    profileId: tracker.profileId,
    trackerId: tracker.id,
    value,
    note,
    ...buildEntryTime(recordedAt, phone.adapters.clock.getTimeZone()),
  });
  await phone.account.records.commitWrites([write]);
  return (await phone.account.records.findRecord(entryKind, write.id)) as Entry;
}
