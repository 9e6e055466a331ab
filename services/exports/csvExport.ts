import type { TFunction } from 'i18next';

import { buildCsv, type CsvCell } from '@/domain/exports/csv';
import { getDoseState, type DoseLog } from '@/domain/medications/doses';
import { doseEventKind, medicationKind, type DoseEvent } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import { addDays, toLocalDateTime, type DateRange } from '@/domain/time';
import { createTrackerLabels } from '@/domain/trackers/labels';
import type { RecordReader } from '@/storage/recordReader';
import type { Formatter } from '@/utils/format';

import { createMedicationLabels } from '../medicationLabels';
import { loadDoseLog } from '../medications';
import { listProfiles } from '../profiles';
import type { AccountCore } from '../session/accountCore';
import { listEntries, listTrackers } from '../trackers';

const ENTRY_COLUMNS = ['profile', 'date', 'time', 'tracker', 'value', 'unit', 'note'] as const;
const DOSE_COLUMNS = [
  'profile',
  'date',
  'scheduledTime',
  'medicine',
  'status',
  'amount',
  'unit',
  'recordedDate',
  'recordedTime',
  'givenBy',
  'markedBy',
  'vomited',
  'note',
] as const;
/** The dose log is built in periods of this length, so that the screen can update in between. */
const PERIOD_DAY_COUNT = 90;

type DoseRow = Partial<Record<(typeof DOSE_COLUMNS)[number], CsvCell>>;

export interface CsvOptions {
  t: TFunction;
  formatter: Formatter;
  onProgress(progress: number): void;
}

/** One row for each entry, by profile and tracker, oldest first. */
export async function buildEntriesCsv(
  { records }: AccountCore,
  { t, formatter, onProgress }: CsvOptions,
): Promise<string> {
  const { getTrackerName, formatBareValue } = createTrackerLabels(t, formatter);
  const rows: CsvCell[][] = [ENTRY_COLUMNS.map((column) => t(`csv.columns.${column}`))];
  const profiles = await listProfiles(records);
  for (const [profileIndex, profile] of profiles.entries()) {
    const trackers = await listTrackers(records, profile.id);
    for (const [trackerIndex, tracker] of trackers.entries()) {
      const name = getTrackerName(tracker);
      const unit = tracker.valueType === 'scale0to10' ? t('csv.scaleUnit') : tracker.unit;
      for (const entry of (await listEntries(records, tracker.id, {})).reverse()) {
        const { localDate, localTime, value, note } = entry;
        const cell = typeof value === 'number' ? value : formatBareValue(value);
        rows.push([profile.displayName, localDate, localTime, name, cell, unit, note]);
      }
      onProgress((profileIndex + (trackerIndex + 1) / trackers.length) / profiles.length);
    }
  }
  return buildCsv(rows, formatter.decimalSeparator);
}

/** Splits the days from the first medicine or mark to today, or to a later mark. */
async function listDosePeriods(
  records: RecordReader,
  { id: profileId, timeZone }: Profile,
  now: number,
): Promise<DateRange[]> {
  const medications = await records.listRecords(medicationKind, { profileId });
  const dates = [
    toLocalDateTime(now, timeZone).date,
    ...medications.map((medication) => medication.addedDate),
    ...(await records.listDates(doseEventKind, { profileId }, { from: 'oldest', limit: 1 })),
    ...(await records.listDates(doseEventKind, { profileId }, { from: 'newest', limit: 1 })),
  ].sort();
  const [firstDate = '', lastDate = ''] = [dates[0], dates.at(-1)];
  const periods: DateRange[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, PERIOD_DAY_COUNT)) {
    periods.push({ startDate: date, endDate: addDays(date, PERIOD_DAY_COUNT - 1) });
  }
  return periods;
}

function listDoseRows(log: DoseLog, now: number, { t, formatter }: CsvOptions): DoseRow[] {
  const { getUnitName } = createMedicationLabels(t, formatter);
  const describeMark = (medicine: string, mark: DoseEvent): DoseRow => ({
    date: mark.localDate,
    scheduledTime: mark.scheduledTime,
    medicine,
    status: t(`csv.doseStates.${mark.status}`),
    amount: mark.amount,
    unit: getUnitName(mark.unit),
    recordedDate: mark.actedDate,
    recordedTime: mark.actedTime,
    givenBy: mark.givenBy,
    markedBy: mark.markedBy,
    vomited: mark.isVomited ? t('common.yes') : null,
    note: mark.note,
  });

  const scheduledRows = log.doses.flatMap((dose): DoseRow[] => {
    const { date, time: scheduledTime, medication, amount, marks } = dose;
    const medicine = medication.name;
    if (getDoseState(dose, now) !== 'missed') {
      return marks.map((mark) => describeMark(medicine, mark));
    }
    const status = t('csv.doseStates.missed');
    return [{ date, scheduledTime, medicine, status, amount, unit: getUnitName(dose.unit) }];
  });
  const unscheduledRows = log.unscheduledDoses.flatMap(({ medication, marks }) =>
    marks.map((mark) => describeMark(medication.name, mark)),
  );
  const getSortKey = (row: DoseRow): string =>
    `${row.date} ${row.scheduledTime ?? row.recordedTime}`;
  return [...scheduledRows, ...unscheduledRows].sort(
    (a, b) => Number(getSortKey(a) > getSortKey(b)) - Number(getSortKey(a) < getSortKey(b)),
  );
}

/** One row for each mark and each missed dose, by profile, oldest first. */
export async function buildDosesCsv(account: AccountCore, options: CsvOptions): Promise<string> {
  const { records, adapters } = account;
  const { t, formatter, onProgress } = options;
  const now = adapters.clock.getNow();
  const rows: CsvCell[][] = [DOSE_COLUMNS.map((column) => t(`csv.columns.${column}`))];
  const profiles = await listProfiles(records);
  for (const [profileIndex, profile] of profiles.entries()) {
    const periods = await listDosePeriods(records, profile, now);
    for (const [periodIndex, period] of periods.entries()) {
      for (const doseRow of listDoseRows(
        await loadDoseLog(records, profile, period),
        now,
        options,
      )) {
        const row: DoseRow = { ...doseRow, profile: profile.displayName };
        rows.push(DOSE_COLUMNS.map((column) => row[column] ?? null));
      }
      onProgress((profileIndex + (periodIndex + 1) / periods.length) / profiles.length);
    }
  }
  return buildCsv(rows, formatter.decimalSeparator);
}
