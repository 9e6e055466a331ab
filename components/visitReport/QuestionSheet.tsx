import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import type { Profile } from '@/domain/profiles';
import { questionFormSchema, questionKind, type Question } from '@/domain/visitReport/questions';
import { useAction, useSaveFeedback } from '@/hooks/useAction';
import { useUndoableDeletion } from '@/hooks/useUndoableDeletion';
import { addQuestion } from '@/services/visitReport/questions';
import { buildUpdate } from '@/storage/recordStore';

import { Button } from '../ui/Button';
import { ErrorText } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';
import { FormTextField } from '../ui/TextField';

interface Props {
  profile: Profile;
  /** The question to edit. Without it, the sheet adds one. */
  question?: Question;
  onClose(): void;
}

export function QuestionSheet({ profile, question, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirmSave = useSaveFeedback();
  const deletion = useUndoableDeletion(questionKind, t('questions.deleted'), onClose);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: { text: question?.text ?? '' },
  });
  const saving = useAction(() =>
    handleSubmit(async ({ text }) => {
      if (question)
        await account.records.commitWrites([buildUpdate(questionKind, question, { text })]);
      else await addQuestion(account, profile.id, text);
      confirmSave(t('questions.saved'));
      onClose();
    })(),
  );

  return (
    <FormSheet
      title={t(question ? 'questions.edit' : 'questions.add')}
      subtitle={t('common.forProfile', { name: profile.displayName })}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorText message={saving.errorMessage ?? deletion.errorMessage} />
          <Button label={t('questions.save')} isLoading={saving.isRunning} onPress={saving.run} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('questions.fieldLabel')}
        multiline
        autoFocus={!question}
      />
      {question && (
        <Button
          variant="plainDanger"
          icon="trash-outline"
          label={t('questions.delete')}
          onPress={() => deletion.run(question)}
        />
      )}
    </FormSheet>
  );
}
