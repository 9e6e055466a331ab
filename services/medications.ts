import { buildDoseLog, compareMarks, type DoseLog } from '@/domain/medications/doses';
import {
  buildHistories,
  buildHistory,
  compareByCreation,
  type MedicationHistory,
} from '@/domain/medications/history';
import {
  doseEventKind,
  medicationKind,
  scheduleKind,
  statusChangeKind,
  type DoseEvent,
} from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import type { DateRange } from '@/domain/time';
import type { RecordReader } from '@/storage/recordReader';

/** findLastTakenMark reads all of a medication's marks only if its last dates have just skips. */
const RECENT_DATE_COUNT = 7;

/** Returns the medications of one profile, or of all profiles, in the order that they were added. */
export async function loadMedicationHistories(
  records: RecordReader,
  profileId?: string,
): Promise<MedicationHistory[]> {
  const [medications, schedules, statusChanges] = await Promise.all([
    records.listRecords(medicationKind, { profileId }),
    records.listRecords(scheduleKind, { profileId }),
    records.listRecords(statusChangeKind, { profileId }),
  ]);
  return buildHistories(medications.sort(compareByCreation), schedules, statusChanges);
}

export async function findMedicationHistory(
  records: RecordReader,
  medicationId: string,
): Promise<MedicationHistory | null> {
  const [medication, schedules, statusChanges] = await Promise.all([
    records.findRecord(medicationKind, medicationId),
    records.listRecords(scheduleKind, { parentId: medicationId }),
    records.listRecords(statusChangeKind, { parentId: medicationId }),
  ]);
  return medication && buildHistory(medication, schedules, statusChanges);
}

/** Returns a profile's medications with their doses and marks in `range`. */
export async function loadDoseLog(
  records: RecordReader,
  { id: profileId, timeZone }: Pick<Profile, 'id' | 'timeZone'>,
  range: DateRange,
): Promise<DoseLog> {
  const [histories, marks] = await Promise.all([
    loadMedicationHistories(records, profileId),
    records.listRecords(doseEventKind, { profileId, ...range }),
  ]);
  return buildDoseLog(histories, marks, range, timeZone);
}

/** Returns the mark of the dose of a medication that was taken last. */
export async function findLastTakenMark(
  records: RecordReader,
  medicationId: string,
): Promise<DoseEvent | null> {
  const findLastTaken = (marks: DoseEvent[]): DoseEvent | undefined =>
    marks
      .filter(({ status }) => status === 'taken')
      .sort(compareMarks)
      .at(-1);
  return (
    findLastTaken(
      await records.listLatestRecords(doseEventKind, [medicationId], RECENT_DATE_COUNT),
    ) ??
    findLastTaken(await records.listRecords(doseEventKind, { parentId: medicationId })) ??
    null
  );
}
