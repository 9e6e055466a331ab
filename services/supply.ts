import type { MedicationHistory } from '@/domain/medications/history';
import {
  doseEventKind,
  supplyCountKind,
  type DoseEvent,
  type Medication,
  type SupplyCount,
} from '@/domain/medications/records';
import type { SupplyDetails } from '@/domain/medications/supply';
import type { Profile } from '@/domain/profiles';
import { addDays, toLocalDateTime } from '@/domain/time';
import type { RecordReader } from '@/storage/recordReader';
import { buildDeletion, buildSave } from '@/storage/recordStore';

import { loadMedicationHistories } from './medications';
import type { AccountCore } from './session/accountCore';

/** A dose can be given days after its scheduled date, by which its mark is indexed. */
const LATE_DOSE_DAY_COUNT = 7;

/** What calculateSupply needs, apart from the time. */
export interface SupplyRecords {
  history: MedicationHistory;
  count: SupplyCount;
  marks: DoseEvent[];
}

/** Returns the supply records of a profile's medications that have a count. */
export async function loadSupplyRecords(
  records: RecordReader,
  profileId: string,
): Promise<SupplyRecords[]> {
  const counts = await records.listRecords(supplyCountKind, { profileId });
  const histories = counts.length > 0 ? await loadMedicationHistories(records, profileId) : [];
  const supplies: SupplyRecords[] = [];
  for (const history of histories) {
    const count = counts.find(({ medicationId }) => medicationId === history.medication.id);
    if (!count) continue;
    const startDate = addDays(count.localDate, -LATE_DOSE_DAY_COUNT);
    const filter = { parentId: count.medicationId, startDate };
    supplies.push({ history, count, marks: await records.listRecords(doseEventKind, filter) });
  }
  return supplies;
}

export async function saveSupplyCount(
  { records, adapters }: AccountCore,
  profile: Profile,
  medication: Medication,
  details: SupplyDetails & { unit: string },
): Promise<void> {
  const [existing] = await records.listRecords(supplyCountKind, { parentId: medication.id });
  const countedAt = adapters.clock.getNow();
  await records.commitWrites([
    buildSave(supplyCountKind, {
      // The id is derived, so of two offline phones' counts the later one is kept on both.
      id: existing?.id ?? records.deriveId(`supplyCount/${medication.id}`),
      profileId: profile.id,
      medicationId: medication.id,
      ...details,
      countedAt,
      localDate: toLocalDateTime(countedAt, profile.timeZone).date,
    }),
  ]);
}

export function deleteSupplyCount({ records }: AccountCore, count: SupplyCount): Promise<void> {
  return records.commitWrites([buildDeletion(supplyCountKind, count)]);
}
