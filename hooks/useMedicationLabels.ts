import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { createMedicationLabels, type MedicationLabels } from '@/services/medicationLabels';

export function useMedicationLabels(): MedicationLabels {
  const { t } = useTranslation();
  return createMedicationLabels(t, useFormatter());
}
