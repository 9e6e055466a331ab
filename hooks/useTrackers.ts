import { useCallback, useMemo } from 'react';

import { listDoseChanges, type DoseChange } from '@/domain/medications/doseChanges';
import { DOSE_KINDS } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import type { DateRange, LocalDate } from '@/domain/time';
import { compareTrackers } from '@/domain/trackers/catalogue';
import { entryKind, trackerKind, type Entry, type Tracker } from '@/domain/trackers/records';
import { buildTrackerSeries, getAllTimeRange, type TrackerSeries } from '@/domain/trackers/series';
import { loadRecap, type Recap } from '@/services/recap';
import {
  listEntries,
  listTrackerOverviews,
  loadTrackerOverview,
  type TrackerOverview,
} from '@/services/trackers';
import type { RecordReader } from '@/storage/recordReader';

import { useMedicationHistories } from './useMedications';
import { useRecordQuery, type Query } from './useRecordQuery';

export interface TrackerHistory {
  range: DateRange;
  primary: TrackerSeries;
  overlay: TrackerSeries | null;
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

/** Loads the entries in `range` or, if that is `null`, those of all time. */
export function useTrackerHistory(
  tracker: Tracker,
  overlayTracker: Tracker | null,
  range: DateRange | null,
  today: LocalDate,
): Query<TrackerHistory> {
  const { startDate, endDate } = range ?? {};
  const load = useCallback(
    async (records: RecordReader): Promise<TrackerHistory> => {
      const loadSeries = async (source: Tracker): Promise<TrackerSeries> =>
        buildTrackerSeries(source, await listEntries(records, source.id, { startDate, endDate }));
      const [primary, overlay] = await Promise.all([
        loadSeries(tracker),
        overlayTracker && loadSeries(overlayTracker),
      ]);
      const shownRange =
        startDate && endDate
          ? { startDate, endDate }
          : getAllTimeRange([...primary.entries, ...(overlay?.entries ?? [])], today);
      return { range: shownRange, primary, overlay };
    },
    [tracker, overlayTracker, startDate, endDate, today],
  );
  // Log Entry returns to this history, which must already show the saved entry.
  return useRecordQuery(load, [entryKind], { reloadsWhileCovered: true });
}

/** Returns `null` if the tracker has no entry, and `undefined` until that is known. */
export function useFirstEntryDate(trackerId: string): LocalDate | null | undefined {
  const load = useCallback(
    (records: RecordReader) =>
      records.listDates(entryKind, { parentId: trackerId }, { from: 'oldest', limit: 1 }),
    [trackerId],
  );
  const dates = useRecordQuery(load, [entryKind]).data;
  return dates && (dates[0] ?? null);
}

/** Returns the dose changes in `range`: none until the medications have loaded. */
export function useDoseChanges(profileId: string, range: DateRange | undefined): DoseChange[] {
  const histories = useMedicationHistories(profileId).data;
  return useMemo(
    () => (histories && range ? listDoseChanges(histories, range) : []),
    [histories, range],
  );
}

export function useWeeklyRecap(
  profile: Profile,
  { startDate, endDate }: DateRange,
  today: LocalDate,
): Query<Recap> {
  const load = useCallback(
    (records: RecordReader) => loadRecap(records, profile, { startDate, endDate }, today),
    [profile, startDate, endDate, today],
  );
  return useRecordQuery(load, [trackerKind, entryKind, ...DOSE_KINDS]);
}
