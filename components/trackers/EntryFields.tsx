import { memo, type ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryFormInput } from '@/domain/trackers/forms';
import type { EntryData, EntryValue, Tracker } from '@/domain/trackers/records';
import { useMessages } from '@/hooks/useMessages';
import { useLocalNow } from '@/hooks/useNow';

import { DateTimeField } from '../ui/DateTimeField';
import { FormTextField } from '../ui/TextField';
import { ValueInput } from './ValueInput';

interface Props {
  control: Control<EntryFormInput, unknown, EntryData>;
  tracker: Tracker;
  latestValue: EntryValue | undefined;
  timeZone: string;
}

export const EntryFields = memo(function EntryFields(props: Props): ReactNode {
  const { control, tracker, latestValue, timeZone } = props;
  const { t } = useTranslation();
  const { describeIssue } = useMessages();
  const localNow = useLocalNow(timeZone);
  return (
    <>
      <Controller
        control={control}
        name="value"
        render={({ field, fieldState }) => (
          <ValueInput
            tracker={tracker}
            latestValue={latestValue}
            text={field.value}
            error={describeIssue(fieldState.error?.message)}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="pickedTime"
        render={({ field, fieldState }) => (
          <DateTimeField
            label={t('entries.when')}
            value={field.value ?? localNow}
            today={localNow.date}
            error={describeIssue(fieldState.error?.message)}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField control={control} name="note" label={t('entries.noteLabel')} multiline />
    </>
  );
});
