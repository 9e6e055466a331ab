import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import { sickDayPlanFormSchema } from '@/domain/emergency/forms';
import type { Profile } from '@/domain/profiles';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { saveSickDayPlan } from '@/services/emergency/cardRecords';

import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/TextField';

interface Props {
  profile: Profile;
  plan: string;
  onClose(): void;
}

export function SickDayPlanSheet({ profile, plan, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmSave = useSaveFeedback();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sickDayPlanFormSchema),
    defaultValues: { text: plan },
  });
  const saving = useAction(() =>
    handleSubmit(async ({ text }) => {
      if (formState.isDirty) await saveSickDayPlan(account, profile.id, text);
      confirmSave(t('sickDayPlan.saved'));
      onClose();
    })(),
  );

  const footer = (
    <>
      <ErrorText message={saving.errorMessage} />
      <Button label={t('sickDayPlan.save')} isLoading={saving.isRunning} onPress={saving.run} />
    </>
  );
  return (
    <FormSheet
      title={t('sickDayPlan.title')}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      hasChanges={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('sickDayPlan.fieldLabel')}
        hint={t('sickDayPlan.fieldHint')}
        multiline
        style={{ minHeight: 180, maxHeight: 260 }}
      />
    </FormSheet>
  );
}
