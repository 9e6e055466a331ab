import { useCallback, useState } from 'react';

import type { DateRange } from '@/domain/time';
import { entryKind, trackerKind, type Tracker } from '@/domain/trackers/records';
import { questionKind, type Question } from '@/domain/visitReport/questions';
import {
  listTrackerChoices,
  MAX_REPORT_TRACKER_COUNT,
  type TrackerChoice,
} from '@/services/visitReport/loadReport';
import { listQuestions } from '@/services/visitReport/questions';
import type { RecordReader } from '@/storage/recordReader';

import { useRecordQuery, type Query } from './useRecordQuery';

export interface TrackerSelection {
  query: Query<TrackerChoice[]>;
  selected: Tracker[];
  toggleTracker(tracker: Tracker): void;
}

export function useQuestions(profileId: string): Query<Question[]> {
  const load = useCallback(
    (records: RecordReader) => listQuestions(records, profileId),
    [profileId],
  );
  return useRecordQuery(load, [questionKind]);
}

/** Until the user picks, the selection is the trackers that have entries in the range. */
export function useTrackerSelection(
  profileId: string,
  { startDate, endDate }: DateRange,
): TrackerSelection {
  const load = useCallback(
    (records: RecordReader) => listTrackerChoices(records, profileId, { startDate, endDate }),
    [profileId, startDate, endDate],
  );
  const query = useRecordQuery(load, [trackerKind, entryKind]);
  const [pickedIds, setPickedIds] = useState<string[] | null>(null);
  const selected = (query.data ?? [])
    .filter(({ tracker, hasEntries }) => pickedIds?.includes(tracker.id) ?? hasEntries)
    .slice(0, MAX_REPORT_TRACKER_COUNT)
    .map(({ tracker }) => tracker);

  function toggleTracker({ id }: Tracker): void {
    const ids = selected.map((tracker) => tracker.id);
    setPickedIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
  }

  return { query, selected, toggleTracker };
}
