import { AppError } from '@/api/errors';
import {
  listExportedHistories,
  matchDuplicateMedications,
  type DuplicateMedication,
} from '@/domain/exports/duplicateMedications';
import { medicationKind } from '@/domain/medications/records';
import { profileKind } from '@/domain/profiles';
import { toLocalDateTime } from '@/domain/time';

import { loadMedicationHistories } from '../medications';
import type { AccountCore } from '../session/accountCore';
import { getImportedId, type Transfer } from './importIds';

/** Returns the medications that `transfer` would add although its profile has them already. */
export async function findDuplicateMedications(
  account: AccountCore,
  transfer: Transfer,
): Promise<DuplicateMedication[]> {
  const { records, adapters } = account;
  const { source, profileId, storedIds } = transfer;
  const profile = await records.findRecord(profileKind, profileId);
  if (!profile) throw new AppError('profile_deleted');

  const medications = source.records.filter(({ kind }) => kind === medicationKind.name);
  const importedIds = medications.map((record) => getImportedId(account, transfer, record));
  const ownHistories = (await loadMedicationHistories(records, profileId)).filter(
    ({ medication }) => !importedIds.includes(medication.id),
  );
  const newMedications = medications.filter(
    (record) => !storedIds.has(getImportedId(account, transfer, record)),
  );
  const now = toLocalDateTime(adapters.clock.getNow(), profile.timeZone);
  return matchDuplicateMedications(listExportedHistories(source), ownHistories, now).filter(
    ({ exported }) => newMedications.some(({ id }) => id === exported.medication.id),
  );
}
