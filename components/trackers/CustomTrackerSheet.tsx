import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import type { Profile } from '@/domain/profiles';
import { customTrackerFormSchema } from '@/domain/trackers/forms';
import { VALUE_TYPES, type Tracker } from '@/domain/trackers/records';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { saveCustomTracker } from '@/services/trackers';

import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/Choices';
import { ErrorText, Field } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/TextField';

interface Props {
  profile: Profile;
  /** The tracker to rename. Its value type is fixed, since its entries have that type. */
  tracker?: Tracker;
  onClose(): void;
}

export function CustomTrackerSheet({ profile, tracker, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmSave = useSaveFeedback();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(customTrackerFormSchema),
    defaultValues: {
      label: tracker?.label ?? '',
      valueType: tracker?.valueType ?? 'scale0to10',
      unit: tracker?.unit ?? '',
    },
  });
  const { value: valueType, onChange } = useController({ control, name: 'valueType' }).field;
  const saving = useAction(() =>
    handleSubmit(async (details) => {
      await saveCustomTracker(account, profile.id, details, tracker);
      confirmSave(t('trackers.saved'));
      onClose();
    })(),
  );

  const footer = (
    <>
      <ErrorText message={saving.errorMessage} />
      <Button label={t('common.save')} isLoading={saving.isRunning} onPress={saving.run} />
    </>
  );
  return (
    <FormSheet
      title={t(tracker ? 'trackers.rename' : 'trackers.createCustom')}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      hasChanges={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <FormTextField control={control} name="label" label={t('trackers.nameLabel')} />
      {!tracker && (
        <Field label={t('trackers.valueTypeLabel')}>
          <ChoiceChips
            label={t('trackers.valueTypeLabel')}
            options={VALUE_TYPES.map((value) => ({
              value,
              label: t(`trackers.valueTypes.${value}`),
            }))}
            value={valueType}
            onChange={onChange}
          />
        </Field>
      )}
      {(valueType === 'number' || valueType === 'count') && (
        <FormTextField
          control={control}
          name="unit"
          label={t('trackers.unitLabel')}
          autoCapitalize="none"
        />
      )}
    </FormSheet>
  );
}
