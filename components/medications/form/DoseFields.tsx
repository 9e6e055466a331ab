import type { ReactNode } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';

import { useFormatter } from '@/context/FormatContext';
import { suggestNextTime } from '@/domain/medications/formValues';
import { MAX_TIME_COUNT } from '@/domain/medications/medicationForm';
import { DOSE_UNITS, MEDICATION_FORMS } from '@/domain/medications/records';
import { useFontScale } from '@/hooks/useFontScale';
import type { MedicationFormControl } from '@/hooks/useMedicationForm';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { useMessages } from '@/hooks/useMessages';

import { IconButton } from '../../ui/Button';
import { SegmentedControl } from '../../ui/Choices';
import { PickerButton } from '../../ui/DateTimeField';
import { Field } from '../../ui/Field';
import { Column, Row } from '../../ui/Layout';
import { FormTextField } from '../../ui/TextField';
import { SelectField } from '../SelectField';
import { AddFieldButton } from './AddFieldButton';

const MIN_COLUMN_WIDTHS = {
  half: 120,
  // A 12-hour time and its remove button need more than half of a small phone.
  removableTime: 184,
  // The labels "Dose 2 (mg)" and "Dose 2 (micrograms)" on one line.
  shortUnitAmount: 90,
  longUnitAmount: 144,
  // "micrograms" and its chevron on one line.
  select: 148,
};

/** Returns a function that styles a column, which takes a line of its own when text is large. */
function useColumnStyle(): (column: keyof typeof MIN_COLUMN_WIDTHS) => ViewStyle {
  const fontScale = useFontScale();
  return (column) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_COLUMN_WIDTHS[column] * fontScale,
  });
}

interface Props {
  control: MedicationFormControl;
}

interface TimeRowProps extends Props {
  index: number;
  /** Absent while this is the only time. */
  onRemove?(): void;
}

function TimeRow({ control, index, onRemove }: TimeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { describeIssue } = useMessages();
  const { field, fieldState } = useController({ control, name: `times.${index}.time` });
  const unit = useMedicationLabels().getUnitName(useWatch({ control, name: 'unit' }));
  const getColumnStyle = useColumnStyle();
  const amountColumn = unit.length > 2 ? 'longUnitAmount' : 'shortUnitAmount';
  const number = index + 1;
  const timeLabel = onRemove ? t('medicationForm.numberedTime', { number }) : t('common.time');
  return (
    <Row align="flex-start" wraps>
      <Column style={getColumnStyle(onRemove ? amountColumn : 'half')}>
        <FormTextField
          control={control}
          name={`times.${index}.amount`}
          label={t(onRemove ? 'medicationForm.numberedDose' : 'medicationForm.dose', {
            number,
            unit,
          })}
          inputMode="decimal"
        />
      </Column>
      <Column style={getColumnStyle(onRemove ? 'removableTime' : 'half')}>
        <Field label={timeLabel} error={describeIssue(fieldState.error?.message)}>
          <Row gap="none">
            <PickerButton
              mode="time"
              label={timeLabel}
              value={field.value}
              text={formatTime(field.value)}
              onChange={field.onChange}
            />
            {onRemove && (
              <IconButton
                icon="close-circle-outline"
                label={t('medicationForm.removeTime', { time: formatTime(field.value) })}
                onPress={onRemove}
              />
            )}
          </Row>
        </Field>
      </Column>
    </Row>
  );
}

function TimeRows({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'times' });
  const times = useWatch({ control, name: 'times' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <TimeRow
          key={id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_TIME_COUNT && (
        <AddFieldButton
          label={t('medicationForm.addTime')}
          onPress={() =>
            append({ time: suggestNextTime(times.map(({ time }) => time)), amount: '' })
          }
        />
      )}
    </>
  );
}

function AsNeededFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const unit = useMedicationLabels().getUnitName(useWatch({ control, name: 'unit' }));
  return (
    <>
      <FormTextField
        control={control}
        name="times.0.amount"
        label={t('medicationForm.dose', { unit })}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="maxPerDay"
        label={t('medicationForm.maxPerDay')}
        hint={t('medicationForm.maxPerDayHint')}
        inputMode="numeric"
      />
    </>
  );
}

/** The dose's unit and, if `showsForm`, the medicine's form beside it. */
export function UnitFields({ control, showsForm }: Props & { showsForm: boolean }): ReactNode {
  const { t } = useTranslation();
  const { getUnitName } = useMedicationLabels();
  const getColumnStyle = useColumnStyle();
  const form = useController({ control, name: 'form' }).field;
  const unit = useController({ control, name: 'unit' }).field;
  return (
    <Row align="flex-start" wraps>
      {showsForm && (
        <Column style={getColumnStyle('select')}>
          <SelectField
            label={t('medicationForm.form')}
            options={MEDICATION_FORMS.map((value) => ({
              value,
              label: t(`medicationForms.${value}`),
            }))}
            value={form.value}
            onChange={form.onChange}
          />
        </Column>
      )}
      <Column style={getColumnStyle('select')}>
        <SelectField
          label={t('medicationForm.unit')}
          options={DOSE_UNITS.map((value) => ({ value, label: getUnitName(value) }))}
          value={unit.value}
          onChange={unit.onChange}
        />
      </Column>
    </Row>
  );
}

/** How much is taken, and at what times. */
export function DoseFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const type = useController({ control, name: 'type' }).field;
  return (
    <>
      <Field label={t('medicationForm.type')}>
        <SegmentedControl
          label={t('medicationForm.type')}
          options={(['scheduled', 'asNeeded'] as const).map((value) => ({
            value,
            label: t(`medicationForm.types.${value}`),
          }))}
          value={type.value}
          onChange={type.onChange}
        />
      </Field>
      {type.value === 'scheduled' ? (
        <TimeRows control={control} />
      ) : (
        <AsNeededFields control={control} />
      )}
    </>
  );
}
