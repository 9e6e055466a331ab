import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getStatus,
  listConflictingSchedules,
  type MedicationHistory,
} from '@/domain/medications/history';
import type { Profile } from '@/domain/profiles';
import { useSupplies } from '@/hooks/useMedications';
import { useLocalNow } from '@/hooks/useNow';
import { useSupplyLabel } from '@/hooks/useSupplyLabel';

import { Banner } from '../ui/Banner';
import { getMedicationHref } from './medicationRoutes';

interface Props {
  profile: Profile;
  histories: readonly MedicationHistory[];
}

/** The schedule conflicts and the refill notices of one profile. */
export function MedicationNotices({ profile, histories }: Props): ReactNode {
  const { t } = useTranslation();
  const supplies = useSupplies(profile);
  const describeSupply = useSupplyLabel();
  const localNow = useLocalNow(profile.timeZone);

  return histories.flatMap((history) => {
    const { medication } = history;
    const supply = supplies.get(medication.id);
    const values = { name: medication.name, profileName: profile.displayName };
    const onPress = (): void => router.push(getMedicationHref(medication.id));
    const hasConflict =
      getStatus(history, localNow) !== 'ended' && listConflictingSchedules(history).length > 0;
    return [
      hasConflict && (
        <Banner
          key={`conflict ${medication.id}`}
          tone="warning"
          title={t('medications.conflictTitle')}
          message={t('medications.conflictNotice', values)}
          action={{ label: t('medications.conflictAction', values), onPress }}
        />
      ),
      supply?.state === 'low' && (
        <Banner
          key={`supply ${medication.id}`}
          tone="warning"
          icon="cube"
          title={t('supply.refillTitle', values)}
          message={describeSupply(medication, supply)}
          action={{ label: t('supply.update'), onPress }}
        />
      ),
    ];
  });
}
