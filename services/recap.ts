import { listDoseChanges, type DoseChange } from '@/domain/medications/doseChanges';
import type { DoseLog } from '@/domain/medications/doses';
import type { Profile } from '@/domain/profiles';
import type { DateRange, LocalDate } from '@/domain/time';
import {
  getWeekRange,
  listRecapNotes,
  listTrackerWeeks,
  type RecapNote,
  type TrackerWeek,
} from '@/domain/trackers/recap';
import { entryKind } from '@/domain/trackers/records';
import type { RecordReader } from '@/storage/recordReader';

import { loadDoseLog } from './medications';
import { listTrackers } from './trackers';

export interface Recap {
  week: DateRange;
  doseLog: DoseLog;
  doseChanges: DoseChange[];
  trackerWeeks: TrackerWeek[];
  notes: RecapNote[];
}

/** Loads what was recorded in `week`. Doses and dose changes after `today` are left out. */
export async function loadRecap(
  records: RecordReader,
  profile: Profile,
  week: DateRange,
  today: LocalDate,
): Promise<Recap> {
  const elapsedRange = { ...week, endDate: week.endDate < today ? week.endDate : today };
  const [doseLog, trackers, entries] = await Promise.all([
    loadDoseLog(records, profile, elapsedRange),
    listTrackers(records, profile.id),
    records.listRecords(entryKind, {
      profileId: profile.id,
      startDate: getWeekRange(week.startDate, -1).startDate,
      endDate: week.endDate,
    }),
  ]);
  return {
    week,
    doseLog,
    doseChanges: listDoseChanges(doseLog.histories, elapsedRange),
    trackerWeeks: listTrackerWeeks(trackers, entries, week),
    notes: listRecapNotes(trackers, entries, week),
  };
}
