import { useCallback } from 'react';

import type { DateRange } from '@/domain/time';
import { compareTrackers } from '@/domain/trackers/catalogue';
import { entryKind, trackerKind, type Entry, type Tracker } from '@/domain/trackers/records';
import { buildDailySeries, type DailyPoint } from '@/domain/trackers/series';
import {
  listEntries,
  listTrackerOverviews,
  loadTrackerOverview,
  type TrackerOverview,
} from '@/services/trackers';
import type { RecordReader } from '@/storage/recordReader';

import { useRecordQuery, type Query } from './useRecordQuery';

export interface TrackerSeries {
  tracker: Tracker;
  entries: Entry[];
  points: DailyPoint[];
}

export interface TrackerHistory {
  range: DateRange;
  primary: TrackerSeries;
  overlay: TrackerSeries | null;
  hasEarlierEntries: boolean;
}

export function useTrackerOverviews(profileId: string): Query<TrackerOverview[]> {
  const load = useCallback(
    (records: RecordReader) => listTrackerOverviews(records, profileId),
    [profileId],
  );
  return useRecordQuery(load, [trackerKind, entryKind]);
}

/** Loads a tracker and its profile's other trackers, or `null` if it does not exist. */
export function useTracker(
  trackerId: string,
): Query<{ tracker: Tracker; siblings: Tracker[] } | null> {
  const load = useCallback(
    async (records: RecordReader) => {
      // An account has few trackers, so reading all of them is quicker than a second query.
      const trackers = await records.listRecords(trackerKind);
      const tracker = trackers.find(({ id }) => id === trackerId);
      if (!tracker) return null;
      const siblings = trackers.filter(
        ({ id, profileId }) => profileId === tracker.profileId && id !== trackerId,
      );
      return { tracker, siblings: siblings.sort(compareTrackers) };
    },
    [trackerId],
  );
  return useRecordQuery(load, [trackerKind]);
}

/** Loads what Log Entry opens with, or `null` if the tracker or `entryId` does not exist. */
export function useEntryDraft(
  trackerId: string,
  entryId: string | undefined,
): Query<(TrackerOverview & { entry: Entry | null }) | null> {
  const load = useCallback(
    async (records: RecordReader) => {
      const tracker = await records.findRecord(trackerKind, trackerId);
      const entry = entryId ? await records.findRecord(entryKind, entryId) : null;
      if (!tracker || (entryId && entry?.trackerId !== trackerId)) return null;
      return { ...(await loadTrackerOverview(records, tracker)), entry };
    },
    [trackerId, entryId],
  );
  // Entries are not watched: a sync must not replace the form while someone types.
  return useRecordQuery(load, []);
}

export function useTrackerHistory(
  tracker: Tracker,
  overlayTracker: Tracker | null,
  { startDate, endDate }: DateRange,
): Query<TrackerHistory> {
  const load = useCallback(
    async (records: RecordReader): Promise<TrackerHistory> => {
      const range = { startDate, endDate };
      async function loadSeries(seriesTracker: Tracker): Promise<TrackerSeries> {
        const entries = await listEntries(records, seriesTracker.id, range);
        return { tracker: seriesTracker, entries, points: buildDailySeries(entries) };
      }
      const [firstDate = startDate] = await records.listDates(
        entryKind,
        { parentId: tracker.id },
        { from: 'oldest', limit: 1 },
      );
      return {
        range,
        primary: await loadSeries(tracker),
        overlay: overlayTracker && (await loadSeries(overlayTracker)),
        hasEarlierEntries: firstDate < startDate,
      };
    },
    [tracker, overlayTracker, startDate, endDate],
  );
  return useRecordQuery(load, [entryKind]);
}
