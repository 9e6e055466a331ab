import type { CardDetails } from '@/domain/emergency/records';
import type { DoseLog } from '@/domain/medications/doses';
import type { MedicationHistory } from '@/domain/medications/history';
import type { Profile } from '@/domain/profiles';
import type { DateRange } from '@/domain/time';
import { entryKind, type Tracker } from '@/domain/trackers/records';
import { buildTrackerSeries, type TrackerSeries } from '@/domain/trackers/series';
import type { Question } from '@/domain/visitReport/questions';
import type { RecordReader } from '@/storage/recordReader';

import { findCardDetails } from '../emergency/cardRecords';
import { findLatestWeight, type Weight } from '../emergency/loadCard';
import { loadDoseLog, loadMedicationHistories } from '../medications';
import { listEntries, listTrackers } from '../trackers';
import { listQuestions } from './questions';

/** As many charts as leave the report at three pages. */
export const MAX_REPORT_TRACKER_COUNT = 12;

export interface MedicinesPage {
  profile: Profile;
  /** The emergency card's details, for the full name and the allergies. */
  details: CardDetails | null;
  histories: MedicationHistory[];
}

export interface VisitReport extends MedicinesPage {
  weight: Weight | null;
  doseLog: DoseLog;
  series: TrackerSeries[];
  questions: Question[];
}

export interface TrackerChoice {
  tracker: Tracker;
  hasEntries: boolean;
}

/** Returns the enabled trackers, and those turned off that have entries in `range`. */
export async function listTrackerChoices(
  records: RecordReader,
  profileId: string,
  range: DateRange,
): Promise<TrackerChoice[]> {
  const trackers = await listTrackers(records, profileId);
  const choices = await Promise.all(
    trackers.map(async (tracker) => {
      const filter = { parentId: tracker.id, ...range };
      const dates = await records.listDates(entryKind, filter, { from: 'newest', limit: 1 });
      return { tracker, hasEntries: dates.length > 0 };
    }),
  );
  return choices.filter(({ tracker, hasEntries }) => tracker.enabled || hasEntries);
}

export async function loadMedicinesPage(
  records: RecordReader,
  profile: Profile,
): Promise<MedicinesPage> {
  return {
    profile,
    details: await findCardDetails(records, profile.id),
    histories: await loadMedicationHistories(records, profile.id),
  };
}

export async function loadVisitReport(
  records: RecordReader,
  profile: Profile,
  range: DateRange,
  trackers: readonly Tracker[],
): Promise<VisitReport> {
  const doseLog = await loadDoseLog(records, profile, range);
  const series: TrackerSeries[] = [];
  for (const tracker of trackers) {
    series.push(buildTrackerSeries(tracker, await listEntries(records, tracker.id, range)));
  }
  return {
    profile,
    details: await findCardDetails(records, profile.id),
    histories: doseLog.histories,
    weight: await findLatestWeight(records, profile.id),
    doseLog,
    series,
    questions: (await listQuestions(records, profile.id)).filter(({ isAsked }) => !isAsked),
  };
}
