import type { PropsWithChildren, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/domain/medications/records';
import { addDays, type LocalDate } from '@/domain/time';
import { useDateLabels } from '@/hooks/useDateLabels';
import type { MedicationFormControl } from '@/hooks/useMedicationForm';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { useMessages } from '@/hooks/useMessages';

import { IconButton } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { SegmentedControl } from '../../ui/Choices';
import { PickerButton } from '../../ui/DateTimeField';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { SteroidWarning } from '../SteroidWarning';
import { AddFieldButton } from './AddFieldButton';

const SUGGESTED_DAY_COUNT = 7;

interface Props {
  control: MedicationFormControl;
  today: LocalDate;
}

interface DateFieldProps extends Props {
  name: 'nextDoseDate' | 'startDate' | 'endDate';
  label: string;
  minDate?: LocalDate;
}

/** `children` stand beside the date's button. */
export function DateField(props: PropsWithChildren<DateFieldProps>): ReactNode {
  const { control, today, name, label, minDate, children } = props;
  const { describeIssue } = useMessages();
  const { describeDate } = useDateLabels();
  const { field, fieldState } = useController({ control, name });
  const date = field.value ?? today;
  return (
    <Field label={label} error={describeIssue(fieldState.error?.message)}>
      <Row gap="none">
        <PickerButton
          mode="date"
          label={label}
          value={date}
          minDate={minDate}
          text={describeDate(date, today)}
          onChange={field.onChange}
        />
        {children}
      </Row>
    </Field>
  );
}

/** When an edit starts: today, tomorrow or a later day. */
export function ChangeStartField({ control, today }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeIssue } = useMessages();
  const { field, fieldState } = useController({ control, name: 'startDate' });
  const tomorrow = addDays(today, 1);
  const isLater = field.value > tomorrow;
  const laterDate = isLater ? field.value : addDays(today, SUGGESTED_DAY_COUNT);
  return (
    <>
      <Field
        label={t('medicationForm.changeStart')}
        hint={t('medicationForm.changeStartHint')}
        error={describeIssue(fieldState.error?.message)}
      >
        <SegmentedControl
          label={t('medicationForm.changeStart')}
          options={[
            { value: today, label: t('common.today') },
            { value: tomorrow, label: t('common.tomorrow') },
            { value: laterDate, label: t('medicationForm.otherDay') },
          ]}
          value={field.value}
          onChange={field.onChange}
        />
      </Field>
      {isLater && (
        <DateField
          {...{ control, today }}
          name="startDate"
          label={t('medicationForm.changeDate')}
          minDate={today}
        />
      )}
    </>
  );
}

export function EndDateField({ control, today }: Props): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'endDate' });
  const [startDate, isSteroid] = useWatch({ control, name: ['startDate', 'isSteroid'] });
  if (field.value === null) {
    const firstDate = startDate > today ? startDate : today;
    return (
      <AddFieldButton
        label={t('medicationForm.addEndDate')}
        onPress={() => field.onChange(addDays(firstDate, SUGGESTED_DAY_COUNT - 1))}
      />
    );
  }
  return (
    <>
      <DateField {...{ control, today }} name="endDate" label={t('medicationForm.endDate')}>
        <IconButton
          icon="close-circle-outline"
          label={t('medicationForm.removeEndDate')}
          onPress={() => field.onChange(null)}
        />
      </DateField>
      {isSteroid && <SteroidWarning />}
    </>
  );
}

/** Lists the planned changes that follow an edit, and asks whether they stay. */
export function LaterStepsField({
  control,
  today,
  steps,
}: Props & { steps: Schedule[] }): ReactNode {
  const { t } = useTranslation();
  const { describeIssue } = useMessages();
  const { describeDate } = useDateLabels();
  const { describeSchedule } = useMedicationLabels();
  const { field, fieldState } = useController({ control, name: 'keepsLaterSteps' });
  return (
    <Field label={t('medicationForm.laterSteps')} error={describeIssue(fieldState.error?.message)}>
      <ListCard>
        {steps.map((step) => (
          <ListRow
            key={step.id}
            title={t('medications.stepFrom', { date: describeDate(step.startDate, today) })}
            subtitle={describeSchedule(step)}
          />
        ))}
      </ListCard>
      <SegmentedControl
        label={t('medicationForm.laterSteps')}
        options={[
          { value: true, label: t('medicationForm.keepSteps') },
          { value: false, label: t('medicationForm.removeSteps') },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
