import type { CardDetails, Contact } from '@/domain/emergency/records';
import type { DoseLog } from '@/domain/medications/doses';
import type { MedicationHistory } from '@/domain/medications/history';
import type { Profile } from '@/domain/profiles';
import { addDays, type DateRange } from '@/domain/time';
import { isClinicMeasurement } from '@/domain/trackers/catalogue';
import { entryKind, type Entry, type Tracker } from '@/domain/trackers/records';
import { buildTrackerSeries, type TrackerSeries } from '@/domain/trackers/series';
import type { Question } from '@/domain/visitReport/questions';
import type { RecordReader } from '@/storage/recordReader';

import { findCardDetails, listContacts } from '../emergency/cardRecords';
import { findLatestWeight, type Weight } from '../emergency/loadCard';
import { loadDoseLog, loadMedicationHistories } from '../medications';
import { listEntries, listTrackers } from '../trackers';
import { listQuestions } from './questions';

/** As many charts as leave the report at three pages. */
export const MAX_REPORT_TRACKER_COUNT = 12;

export interface ReportSubject {
  profile: Profile;
  /** The emergency card's details, for the full name and the allergies. */
  details: CardDetails | null;
  histories: MedicationHistory[];
}

export interface MedicinesPage extends ReportSubject {
  contacts: Contact[];
}

export interface ReportSeries extends TrackerSeries {
  /** A clinic measurement's results from before the period, newest first, to compare with. */
  earlierResults: Entry[];
}

export interface VisitReport extends ReportSubject {
  weight: Weight | null;
  doseLog: DoseLog;
  series: ReportSeries[];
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
    contacts: await listContacts(records, profile.id),
  };
}

async function loadSeries(
  records: RecordReader,
  tracker: Tracker,
  range: DateRange,
): Promise<ReportSeries> {
  const entries = await listEntries(records, tracker.id, range);
  const earlierResults = isClinicMeasurement(tracker)
    ? await listEntries(records, tracker.id, { endDate: addDays(range.startDate, -1) })
    : [];
  return { ...buildTrackerSeries(tracker, entries), earlierResults };
}

export async function loadVisitReport(
  records: RecordReader,
  profile: Profile,
  range: DateRange,
  trackers: readonly Tracker[],
): Promise<VisitReport> {
  const doseLog = await loadDoseLog(records, profile, range);
  const series: ReportSeries[] = [];
  for (const tracker of trackers) series.push(await loadSeries(records, tracker, range));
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
