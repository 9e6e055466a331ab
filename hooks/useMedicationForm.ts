import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import {
  buildMedicationFormSchema,
  type MedicationFormInput,
  type MedicationFormOutput,
  type MedicationFormRules,
} from '@/domain/medications/medicationForm';

export type MedicationFormState = UseFormReturn<MedicationFormInput, unknown, MedicationFormOutput>;
export type MedicationFormControl = Control<MedicationFormInput, unknown, MedicationFormOutput>;

export function useMedicationForm(
  defaultValues: MedicationFormInput,
  rules: MedicationFormRules,
): MedicationFormState {
  return useForm({ resolver: zodResolver(buildMedicationFormSchema(rules)), defaultValues });
}
