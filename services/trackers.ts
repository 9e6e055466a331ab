import type { Profile } from '@/domain/profiles';
import type { DateRange } from '@/domain/time';
import { CATALOGUE, compareTrackers, type CatalogueKind } from '@/domain/trackers/catalogue';
import type { CheckInQuestion } from '@/domain/trackers/checkIn';
import { buildEntryTime, type CustomTrackerDetails } from '@/domain/trackers/forms';
import {
  CUSTOM_TRACKER_KIND,
  entryKind,
  trackerKind,
  type Entry,
  type EntryValue,
  type Tracker,
} from '@/domain/trackers/records';
import { buildDailySeries, type DailyPoint } from '@/domain/trackers/series';
import type { RecordReader } from '@/storage/recordReader';
import { buildSave, buildUpdate } from '@/storage/recordStore';
import { groupBy } from '@/utils/collections';

import type { AccountCore } from './session/accountCore';

const SPARKLINE_DAY_COUNT = 10;

export interface TrackerOverview {
  tracker: Tracker;
  latestEntry: Entry | null;
  /** Those of the last days that have any, newest first. */
  recentEntries: Entry[];
  recentPoints: DailyPoint[];
}

export async function listTrackers(records: RecordReader, profileId: string): Promise<Tracker[]> {
  const trackers = await records.listRecords(trackerKind, { profileId });
  return trackers.sort(compareTrackers);
}

function sortNewestFirst(entries: Entry[]): Entry[] {
  return entries.sort((a, b) => b.recordedAt - a.recordedAt);
}

/** Returns a tracker's entries in `range`, newest first. */
export async function listEntries(
  records: RecordReader,
  trackerId: string,
  range: Partial<DateRange>,
): Promise<Entry[]> {
  return sortNewestFirst(await records.listRecords(entryKind, { parentId: trackerId, ...range }));
}

function buildOverview(tracker: Tracker, entries: Entry[]): TrackerOverview {
  const recentEntries = sortNewestFirst(entries);
  return {
    tracker,
    latestEntry: recentEntries[0] ?? null,
    recentEntries,
    recentPoints: buildDailySeries(recentEntries),
  };
}

export async function loadTrackerOverview(
  records: RecordReader,
  tracker: Tracker,
): Promise<TrackerOverview> {
  const entries = await records.listLatestRecords(entryKind, [tracker.id], SPARKLINE_DAY_COUNT);
  return buildOverview(tracker, entries);
}

/** Takes at most two queries, however many trackers the profile has. */
export async function listTrackerOverviews(
  records: RecordReader,
  profileId: string,
): Promise<TrackerOverview[]> {
  const trackers = await listTrackers(records, profileId);
  if (trackers.length === 0) return [];
  const trackerIds = trackers.map(({ id }) => id);
  const entries = await records.listLatestRecords(entryKind, trackerIds, SPARKLINE_DAY_COUNT);
  const entriesByTracker = groupBy(entries, (entry) => entry.trackerId);
  return trackers.map((tracker) => buildOverview(tracker, entriesByTracker.get(tracker.id) ?? []));
}

/** Adds a catalogue tracker, or turns it on again. Returns its id. */
export async function enableCatalogueTracker(
  { records, adapters }: AccountCore,
  profileId: string,
  kind: CatalogueKind,
  label: string,
): Promise<string> {
  const existing = (await listTrackers(records, profileId)).find((item) => item.kind === kind);
  const { valueType, unit = null } = CATALOGUE[kind];
  const tracker = existing ?? {
    // The id is derived, so two offline phones that add the same tracker add one.
    id: records.deriveId(`tracker/${profileId}/${kind}`),
    profileId,
    kind,
    label,
    valueType,
    unit,
    createdAt: adapters.clock.getNow(),
  };
  await records.commitWrites([buildSave(trackerKind, { ...tracker, enabled: true })]);
  return tracker.id;
}

/** Creates a custom tracker, or renames `existing`. Returns its id. */
export async function saveCustomTracker(
  { records, adapters }: AccountCore,
  profileId: string,
  { label, valueType, unit }: CustomTrackerDetails,
  existing?: Tracker,
): Promise<string> {
  const hasUnit = valueType === 'number' || valueType === 'count';
  const write = buildSave(trackerKind, {
    profileId,
    kind: CUSTOM_TRACKER_KIND,
    valueType,
    enabled: true,
    createdAt: adapters.clock.getNow(),
    ...existing,
    label,
    unit: (hasUnit && unit) || null,
  });
  await records.commitWrites([write]);
  return write.id;
}

/** Adds today's entry, or changes the value of `answer`, which keeps its time and note. */
export function saveCheckInAnswer(
  { records, adapters }: AccountCore,
  profile: Profile,
  { tracker, answer }: CheckInQuestion,
  value: EntryValue,
): Promise<void> {
  const write = answer
    ? buildUpdate(entryKind, answer, { value })
    : buildSave(entryKind, {
        profileId: profile.id,
        trackerId: tracker.id,
        ...buildEntryTime(adapters.clock.getNow(), profile.timeZone),
        value,
        note: '',
      });
  return records.commitWrites([write]);
}
