import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import type { ExportedProfile } from '@/domain/exports/exportFile';
import { MEDICATION_KINDS, medicationKind } from '@/domain/medications/records';
import type { Profile } from '@/domain/profiles';
import { useRecordQuery } from '@/hooks/useRecordQuery';
import { findDuplicateMedications } from '@/services/exports/importDuplicates';
import { loadTransfer } from '@/services/exports/importIds';

import { Banner } from '../../ui/Banner';

interface Props {
  source: ExportedProfile;
  profile: Profile;
}

/** A medicine that is listed twice is also reminded of twice, and could be given twice. */
export function DuplicateMedicineNotice({ source, profile }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { id: profileId, displayName: name } = profile;
  const load = useCallback(async () => {
    const transfer = await loadTransfer(account, source, profileId);
    return {
      medications: await account.records.listRecords(medicationKind, { profileId }),
      duplicates: await findDuplicateMedications(account, transfer),
    };
  }, [account, source, profileId]);
  const { medications = [], duplicates = [] } = useRecordQuery(load, MEDICATION_KINDS).data ?? {};
  const hasUnmatchedMedication = medications.some(({ id }) =>
    duplicates.every(({ existing }) => existing.medication.id !== id),
  );

  return (
    <>
      {duplicates.map(({ exported, existing }) => (
        <Banner
          key={exported.medication.id}
          icon="medkit"
          title={t('dataImport.duplicateTitle', { name, medicine: existing.medication.name })}
          message={t('dataImport.duplicateMessage', { medicine: exported.medication.name })}
        />
      ))}
      {hasUnmatchedMedication && source.id !== profileId && (
        <Banner tone="warning" message={t('dataImport.otherNameWarning', { name })} />
      )}
    </>
  );
}
