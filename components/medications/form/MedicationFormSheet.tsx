import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MedicationFormOutput } from '@/domain/medications/medicationForm';
import type { Profile } from '@/domain/profiles';
import type { LocalDate } from '@/domain/time';
import { useAction } from '@/hooks/useAction';
import type { MedicationFormState } from '@/hooks/useMedicationForm';

import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/Field';
import { FormSheet } from '../../ui/FormSheet';
import { FormTextField } from '../../ui/TextField';
import { DoseFields, UnitFields } from './DoseFields';
import { NameFields } from './NameFields';
import { RecurrenceFields } from './RecurrenceFields';

interface Props {
  title: string;
  profile: Profile;
  form: MedicationFormState;
  today: LocalDate;
  /** False leaves out the name, form and instructions, which apply at once and not from a date. */
  showsDetails?: boolean;
  /** Stands above the dose. */
  startField?: ReactNode;
  onSave(output: MedicationFormOutput): Promise<void>;
  onClose(): void;
}

/** The fields that adding and editing share. `children` follow them. */
export function MedicationFormSheet(props: PropsWithChildren<Props>): ReactNode {
  const { title, profile, form, today, showsDetails = true, startField, children } = props;
  const { t } = useTranslation();
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const type = useWatch({ control, name: 'type' });
  const name = form.getValues('name');
  const forProfile = t('common.forProfile', { name: profile.displayName });
  const saving = useAction(() => form.handleSubmit(props.onSave)());

  // The sheet is long, so the field with the error may be out of sight.
  const summary = Object.keys(errors).length > 0 ? t('medicationForm.errors.summary') : null;
  const footer = (
    <>
      <ErrorText message={saving.errorMessage ?? summary} />
      <Button label={t('common.save')} isLoading={saving.isRunning} onPress={saving.run} />
    </>
  );
  return (
    <FormSheet
      title={title}
      subtitle={showsDetails ? forProfile : `${forProfile} · ${name}`}
      hasChanges={isDirty}
      footer={footer}
      onClose={props.onClose}
    >
      {showsDetails && <NameFields control={control} />}
      {startField}
      <UnitFields control={control} showsForm={showsDetails} />
      <DoseFields control={control} />
      {type === 'scheduled' && <RecurrenceFields control={control} today={today} />}
      {showsDetails && (
        <FormTextField
          control={control}
          name="instructions"
          label={t('medicationForm.instructions')}
          hint={t('medicationForm.instructionsHint')}
        />
      )}
      {children}
    </FormSheet>
  );
}
