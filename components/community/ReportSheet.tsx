import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REPORT_REASONS, reportFormSchema, type Report } from '@/domain/community/members';
import { useAction, useSaveFeedback } from '@/hooks/useAction';

import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ErrorText } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';
import { RadioRow } from '../ui/RadioRow';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';

interface Props {
  title: string;
  /** Says what the moderators will see. */
  message: string;
  /** The sheet shows a failure. On success it confirms with a toast and closes. */
  onSubmit(report: Report): Promise<unknown>;
  onClose(): void;
}

/** Asks for a reason and an optional note. `children` appear below the reasons. */
export function ReportSheet(props: PropsWithChildren<Props>): ReactNode {
  const { title, message, onSubmit, onClose, children } = props;
  const { t } = useTranslation();
  const confirmSave = useSaveFeedback();
  const { control, handleSubmit, formState } = useForm<Report>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '' },
  });
  const { field: reasonField } = useController({ control, name: 'reason' });

  const sending = useAction(() =>
    handleSubmit(async (report) => {
      await onSubmit(report);
      confirmSave(t('report.sent'));
      onClose();
    })(),
  );

  const footer = (
    <>
      <ErrorText
        message={formState.errors.reason ? t('report.reasonRequired') : sending.errorMessage}
      />
      <Button label={t('report.send')} isLoading={sending.isRunning} onPress={sending.run} />
    </>
  );
  return (
    <FormSheet
      title={title}
      footer={footer}
      hasChanges={!!formState.dirtyFields.note}
      onClose={onClose}
    >
      <Text color="secondaryText">{message}</Text>
      <View role="radiogroup" aria-label={t('report.reasonLabel')}>
        <ListCard>
          {REPORT_REASONS.map((reason) => (
            <RadioRow
              key={reason}
              title={t(`report.reasons.${reason}`)}
              isSelected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </ListCard>
      </View>
      {children}
      <FormTextField control={control} name="note" label={t('report.noteLabel')} multiline />
    </FormSheet>
  );
}
