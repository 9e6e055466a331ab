import {
  buildHistories,
  getNearestSchedule,
  getStatus,
  type MedicationHistory,
} from '../medications/history';
import {
  medicationKind,
  scheduleKind,
  statusChangeKind,
  type StatusChange,
} from '../medications/records';
import { isSameName } from '../profiles';
import type { RecordKind, Stored } from '../records';
import type { LocalDateTime } from '../time';
import type { ExportedProfile } from './exportFile';

/** An exported medication whose doses one of the target profile's own already covers. */
export interface DuplicateMedication {
  exported: MedicationHistory;
  existing: MedicationHistory;
}

/** Returns the medications of `source`, under the ids that they have in the file. */
export function listExportedHistories(source: ExportedProfile): MedicationHistory[] {
  function listRecords<Data>({ name, schema }: RecordKind<Data>): Stored<Data>[] {
    return source.records
      .filter(({ kind }) => kind === name)
      .map(({ id, data }) => ({ ...schema.parse(data), id, profileId: source.id }));
  }

  return buildHistories(
    listRecords(medicationKind),
    listRecords(scheduleKind),
    listRecords(statusChangeKind),
  );
}

/**
 * Pairs medications that have not ended, by name and regimen type. Scheduled steroids that remain
 * are paired whatever their names, which may be a brand's and its ingredient's.
 */
export function matchDuplicateMedications(
  exportedHistories: readonly MedicationHistory[],
  existingHistories: readonly MedicationHistory[],
  now: LocalDateTime,
): DuplicateMedication[] {
  const isCurrent = (history: MedicationHistory): boolean => getStatus(history, now) !== 'ended';
  const isScheduled = (history: MedicationHistory): boolean =>
    getNearestSchedule(history, now.date).regimen.type === 'scheduled';
  const isScheduledSteroid = (history: MedicationHistory): boolean =>
    history.medication.isSteroid && isScheduled(history);
  const isNameMatch = (a: MedicationHistory, b: MedicationHistory): boolean =>
    isSameName(a.medication.name, b.medication.name) && isScheduled(a) === isScheduled(b);

  const currentExported = exportedHistories.filter(isCurrent);
  const currentExisting = existingHistories.filter(isCurrent);
  const unmatchedSteroid = currentExisting.find(
    (existing) =>
      isScheduledSteroid(existing) &&
      !currentExported.some((exported) => isNameMatch(exported, existing)),
  );
  return currentExported.flatMap((exported) => {
    const existing =
      currentExisting.find((history) => isNameMatch(exported, history)) ??
      (isScheduledSteroid(exported) ? unmatchedSteroid : undefined);
    return existing ? [{ exported, existing }] : [];
  });
}

/** Ends the exported medication as the existing one's first day begins, so no day has both. */
export function buildDuplicateEnd(
  { exported, existing }: DuplicateMedication,
  now: number,
): Pick<StatusChange, 'status' | 'localDate' | 'localTime' | 'createdAt'> {
  const [exportedDate, existingDate] = [
    exported.medication.addedDate,
    existing.medication.addedDate,
  ];
  return {
    status: 'ended',
    localDate: existingDate > exportedDate ? existingDate : exportedDate,
    localTime: '00:00',
    createdAt: Math.max(now, (exported.statusChanges.at(-1)?.createdAt ?? 0) + 1),
  };
}
