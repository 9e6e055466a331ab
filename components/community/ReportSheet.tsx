import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';
import { REPORT_REASONS, reportFormSchema, type Report } from '@/domain/community/members';
import { useAction, useSaveFeedback } from '@/hooks/useAction';

import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ErrorText } from '../ui/Field';
import { FormSheet } from '../ui/FormSheet';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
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
  const { colors } = useTheme();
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
          {REPORT_REASONS.map((reason) => {
            const isSelected = reason === reasonField.value;
            return (
              <ListRow
                key={reason}
                role="radio"
                aria-checked={isSelected}
                title={t(`report.reasons.${reason}`)}
                trailing={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    color={isSelected ? colors.accent : undefined}
                  />
                }
                onPress={() => reasonField.onChange(reason)}
              />
            );
          })}
        </ListCard>
      </View>
      {children}
      <FormTextField control={control} name="note" label={t('report.noteLabel')} multiline />
    </FormSheet>
  );
}
