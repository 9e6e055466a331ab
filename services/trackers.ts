import type { DateRange } from '@/domain/time';
import { CATALOGUE, type CatalogueKind } from '@/domain/trackers/catalogue';
import type { CustomTrackerDetails } from '@/domain/trackers/forms';
import {
  CUSTOM_TRACKER_KIND,
  entryKind,
  trackerKind,
  type Entry,
  type Tracker,
} from '@/domain/trackers/records';
import { buildDailySeries, type DailyPoint } from '@/domain/trackers/series';
import type { RecordReader } from '@/storage/recordReader';
import { buildSave } from '@/storage/recordStore';

import type { AccountCore } from './session/accountCore';

const SPARKLINE_DAY_COUNT = 10;

export interface TrackerOverview {
  tracker: Tracker;
  latestEntry: Entry | null;
  /** The last days that have entries. */
  recentPoints: DailyPoint[];
}

export async function listTrackers(records: RecordReader, profileId: string): Promise<Tracker[]> {
  const trackers = await records.listRecords(trackerKind, { profileId });
  return trackers.sort((a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id));
}

/** Returns a tracker's entries in `range`, newest first. */
export async function listEntries(
  records: RecordReader,
  trackerId: string,
  range: Partial<DateRange>,
): Promise<Entry[]> {
  const entries = await records.listRecords(entryKind, { parentId: trackerId, ...range });
  return entries.sort((a, b) => b.recordedAt - a.recordedAt);
}

export async function loadTrackerOverview(
  records: RecordReader,
  tracker: Tracker,
): Promise<TrackerOverview> {
  const dates = await records.listDates(
    entryKind,
    { parentId: tracker.id },
    { from: 'newest', limit: SPARKLINE_DAY_COUNT },
  );
  const startDate = dates.at(-1);
  const entries = startDate ? await listEntries(records, tracker.id, { startDate }) : [];
  return { tracker, latestEntry: entries[0] ?? null, recentPoints: buildDailySeries(entries) };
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
