import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicationHistory } from '@/domain/medications/history';
import type { Profile } from '@/domain/profiles';
import { useSupplies } from '@/hooks/useMedications';
import { useSupplyLabel } from '@/hooks/useSupplyLabel';

import { Banner } from '../ui/Banner';
import { SupplySheet } from './SupplySheet';

interface Props {
  profile: Profile;
  histories: readonly MedicationHistory[];
}

/** A notice for each of `histories` whose supply is low. */
export function RefillNotices({ profile, histories }: Props): ReactNode {
  const { t } = useTranslation();
  const supplies = useSupplies(profile);
  const describeSupply = useSupplyLabel();
  const [countedHistory, setCountedHistory] = useState<MedicationHistory | null>(null);

  function renderNotice(history: MedicationHistory): ReactNode {
    const { medication } = history;
    const supply = supplies.get(medication.id);
    if (supply?.state !== 'low') return null;
    return (
      <Banner
        key={medication.id}
        tone="warning"
        icon="cube"
        title={t('supply.refillTitle', { name: medication.name, profileName: profile.displayName })}
        message={describeSupply(medication, supply)}
        action={{ label: t('supply.update'), onPress: () => setCountedHistory(history) }}
      />
    );
  }

  return (
    <>
      {histories.map(renderNotice)}
      {countedHistory && (
        <SupplySheet
          profile={profile}
          history={countedHistory}
          count={supplies.get(countedHistory.medication.id)?.count}
          onClose={() => setCountedHistory(null)}
        />
      )}
    </>
  );
}
