import { useCallback, useMemo, useState } from 'react';

import type { DoseLog } from '@/domain/medications/doses';
import type { MedicationHistory } from '@/domain/medications/history';
import {
  DOSE_KINDS,
  doseEventKind,
  MEDICATION_KINDS,
  supplyCountKind,
  type DoseEvent,
} from '@/domain/medications/records';
import { calculateSupply, type Supply } from '@/domain/medications/supply';
import type { Profile } from '@/domain/profiles';
import {
  addDays,
  countDaysBetween,
  getRangeEndingOn,
  toLocalDateTime,
  type LocalDate,
} from '@/domain/time';
import {
  findLastTakenMark,
  findMedicationHistory,
  loadDoseLog,
  loadMedicationHistories,
} from '@/services/medications';
import { loadSupplyRecords } from '@/services/supply';
import type { RecordReader } from '@/storage/recordReader';

import { useNow } from './useNow';
import { useRecordQuery, type Query } from './useRecordQuery';

export interface ProfileDoseLog extends DoseLog {
  profile: Profile;
}

export interface MedicationRecords {
  history: MedicationHistory;
  /** The marks of the last dates that have any. */
  recentMarks: DoseEvent[];
}

export function useMedicationHistories(profileId: string): Query<MedicationHistory[]> {
  const load = useCallback(
    (records: RecordReader) => loadMedicationHistories(records, profileId),
    [profileId],
  );
  return useRecordQuery(load, MEDICATION_KINDS);
}

/** Loads `null` if the medication does not exist. */
export function useMedication(medicationId: string): Query<MedicationRecords | null> {
  const load = useCallback(
    async (records: RecordReader) => {
      const history = await findMedicationHistory(records, medicationId);
      const recentMarks = await records.listLatestRecords(doseEventKind, [medicationId], 2);
      return history && { history, recentMarks };
    },
    [medicationId],
  );
  return useRecordQuery(load, DOSE_KINDS);
}

/**
 * Loads `dayCount` days for each of `profiles`, which must be memoized. They end `dayOffset` days
 * from the date of `instant` in each profile's own zone.
 */
export function useDoseLogs(
  profiles: readonly Profile[],
  { instant, dayOffset = 0, dayCount }: { instant: number; dayOffset?: number; dayCount: number },
): Query<ProfileDoseLog[]> {
  const endDatesKey = profiles
    .map(({ timeZone }) => addDays(toLocalDateTime(instant, timeZone).date, dayOffset))
    .join();
  const load = useCallback(
    (records: RecordReader) => {
      const endDates = endDatesKey.split(',');
      return Promise.all(
        profiles.map(async (profile, index) => {
          const range = getRangeEndingOn(endDates[index] as LocalDate, dayCount);
          return { profile, ...(await loadDoseLog(records, profile, range)) };
        }),
      );
    },
    [profiles, endDatesKey, dayCount],
  );
  return useRecordQuery(load, DOSE_KINDS);
}

/** Loads the marks of one medication's `date`. */
export function useMarksOn(medicationId: string, date: LocalDate): DoseEvent[] {
  const load = useCallback(
    (records: RecordReader) =>
      records.listRecords(doseEventKind, {
        parentId: medicationId,
        startDate: date,
        endDate: date,
      }),
    [medicationId, date],
  );
  return useRecordQuery(load, [doseEventKind]).data ?? [];
}

/** Loads `null` if no dose of the medication was ever marked as taken. */
export function useLastTakenMark(medicationId: string): Query<DoseEvent | null> {
  const load = useCallback(
    (records: RecordReader) => findLastTakenMark(records, medicationId),
    [medicationId],
  );
  return useRecordQuery(load, [doseEventKind]);
}

/** Returns the supply of each of a profile's counted medications, by medication id. */
export function useSupplies({ id: profileId, timeZone }: Profile): Map<string, Supply> {
  const now = useNow();
  const load = useCallback(
    (records: RecordReader) => loadSupplyRecords(records, profileId),
    [profileId],
  );
  const { data } = useRecordQuery(load, [...DOSE_KINDS, supplyCountKind]);
  return useMemo(
    () =>
      new Map(
        data?.map((supply) => [
          supply.count.medicationId,
          calculateSupply({ ...supply, timeZone, now }),
        ]),
      ),
    [data, timeZone, now],
  );
}

interface DaySelection {
  date: LocalDate;
  /** Days from today: 0 or less. */
  dayOffset: number;
  selectDate(date: LocalDate): void;
}

/** A chosen day, which returns to today when a new day begins. */
export function useDaySelection(today: LocalDate): DaySelection {
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const date = selection.selectedOn === today ? selection.date : today;
  return {
    date,
    dayOffset: countDaysBetween(today, date),
    selectDate: (selectedDate) => setSelection({ date: selectedDate, selectedOn: today }),
  };
}
