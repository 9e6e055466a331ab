import { useTranslation } from 'react-i18next';

import type { Medication } from '@/domain/medications/records';
import { getItemUnit, type Supply } from '@/domain/medications/supply';

import { useMedicationLabels } from './useMedicationLabels';

/** Returns a function that words a supply, such as "12 tablets left · Enough for 4 days". */
export function useSupplyLabel(): (medication: Medication, supply: Supply) => string {
  const { t } = useTranslation();
  const { formatAmount } = useMedicationLabels();
  return ({ form }, { count, remaining, daysLeft, state }) => {
    if (state === 'recount') return t('supply.recountNeeded');
    const amount = formatAmount({
      amount: Math.round(remaining * 100) / 100,
      unit: getItemUnit(form, count.unit),
    });
    const parts = [
      t('supply.remaining', { amount }),
      daysLeft !== null && t('supply.daysLeft', { count: daysLeft }),
    ];
    return parts.filter(Boolean).join(' · ');
  };
}
