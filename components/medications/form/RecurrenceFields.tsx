import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/context/FormatContext';
import { FREQUENCIES } from '@/domain/medications/medicationForm';
import { ISO_WEEKDAYS } from '@/domain/medications/recurrence';
import type { LocalDate } from '@/domain/time';
import type { MedicationFormControl } from '@/hooks/useMedicationForm';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { useMessages } from '@/hooks/useMessages';

import { Button } from '../../ui/Button';
import { Chip, SegmentedControl } from '../../ui/Choices';
import { Field } from '../../ui/Field';
import { Column, Row } from '../../ui/Layout';
import { FormTextField } from '../../ui/TextField';
import { SelectField } from '../SelectField';
import { DateField } from './DateFields';

interface Props {
  control: MedicationFormControl;
  today: LocalDate;
}

function WeekdayField({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeIssue } = useMessages();
  const { formatWeekday } = useMedicationLabels();
  const { field, fieldState } = useController({ control, name: 'weekdays' });

  function toggleWeekday(weekday: number): void {
    const others = field.value.filter((other) => other !== weekday);
    field.onChange(field.value.includes(weekday) ? others : [...others, weekday]);
  }

  return (
    <Field label={t('medicationForm.weekdays')} error={describeIssue(fieldState.error?.message)}>
      <Row wraps>
        {ISO_WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'longWeekday')}
            aria-checked={field.value.includes(weekday)}
            isSelected={field.value.includes(weekday)}
            label={formatWeekday(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}

function IntervalFields({ control, today }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="intervalDayCount"
        label={t('medicationForm.intervalDayCount')}
        hint={t('medicationForm.intervalHint')}
        inputMode="numeric"
      />
      <DateField
        {...{ control, today }}
        name="nextDoseDate"
        label={t('medicationForm.nextDoseDate')}
        minDate={today}
      />
    </>
  );
}

function CycleFields({ control, today }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const phase = useController({ control, name: 'cyclePhase' }).field;
  const day = useController({ control, name: 'cycleDay' }).field;
  const date = useController({ control, name: 'cycleDate' }).field;
  const startDate = useWatch({ control, name: 'startDate' });
  const question =
    date.value === today
      ? t('medicationForm.cyclePhase')
      : t('medicationForm.cyclePhaseOn', { date: formatDate(date.value, 'long') });

  function startCycleOnStartDate(): void {
    date.onChange(startDate);
    phase.onChange('on');
    day.onChange('1');
  }

  return (
    <>
      <Row align="flex-start">
        {(['onDayCount', 'offDayCount'] as const).map((name) => (
          <Column key={name} isFlexible>
            <FormTextField
              control={control}
              name={name}
              label={t(`medicationForm.${name}`)}
              inputMode="numeric"
            />
          </Column>
        ))}
      </Row>
      <Field label={question}>
        <SegmentedControl
          label={question}
          options={(['on', 'off'] as const).map((value) => ({
            value,
            label: t(`medicationForm.cyclePhases.${value}`),
          }))}
          value={phase.value}
          onChange={phase.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="cycleDay"
        label={t('medicationForm.cycleDay')}
        hint={t(`medicationForm.cycleDayHints.${phase.value}`)}
        inputMode="numeric"
      />
      {startDate > today && startDate !== date.value && (
        <Button
          variant="secondary"
          label={t('medicationForm.startCycle', { date: formatDate(startDate, 'short') })}
          onPress={startCycleOnStartDate}
        />
      )}
    </>
  );
}

/** Which days have doses. */
export function RecurrenceFields(props: Props): ReactNode {
  const { t } = useTranslation();
  const frequency = useController({ control: props.control, name: 'frequency' }).field;
  return (
    <>
      <SelectField
        label={t('medicationForm.frequency')}
        options={FREQUENCIES.map((value) => ({
          value,
          label: t(`medicationForm.frequencies.${value}`),
        }))}
        value={frequency.value}
        onChange={frequency.onChange}
      />
      {frequency.value === 'weekdays' && <WeekdayField {...props} />}
      {frequency.value === 'interval' && <IntervalFields {...props} />}
      {frequency.value === 'cycle' && <CycleFields {...props} />}
    </>
  );
}
