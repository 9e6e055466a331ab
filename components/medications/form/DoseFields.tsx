import type { ReactNode } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/context/FormatContext';
import { suggestNextTime } from '@/domain/medications/formValues';
import { MAX_TIME_COUNT } from '@/domain/medications/medicationForm';
import { DOSE_UNITS, MEDICATION_FORMS } from '@/domain/medications/records';
import type { MedicationFormControl } from '@/hooks/useMedicationForm';
import { useMedicationLabels } from '@/hooks/useMedicationLabels';
import { useMessages } from '@/hooks/useMessages';

import { Button, IconButton } from '../../ui/Button';
import { SegmentedControl } from '../../ui/Choices';
import { PickerButton } from '../../ui/DateTimeField';
import { Field } from '../../ui/Field';
import { Column, Row } from '../../ui/Layout';
import { FormTextField } from '../../ui/TextField';
import { SelectField } from '../SelectField';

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
  const number = index + 1;
  const timeLabel = onRemove ? t('medicationForm.numberedTime', { number }) : t('common.time');
  return (
    <Row align="flex-start" wraps>
      <Column style={onRemove ? styles.narrowAmount : styles.half}>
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
      <Column style={onRemove ? styles.removableTime : styles.half}>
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
        <Button
          variant="plain"
          icon="add"
          label={t('medicationForm.addTime')}
          onPress={() =>
            append({ time: suggestNextTime(times.map(({ time }) => time)), amount: '' })
          }
          style={styles.addTime}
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

/** How much is taken, and at what times. */
export function DoseFields({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { getUnitName } = useMedicationLabels();
  const type = useController({ control, name: 'type' }).field;
  const form = useController({ control, name: 'form' }).field;
  const unit = useController({ control, name: 'unit' }).field;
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
      <Row align="flex-start" wraps>
        <Column style={styles.half}>
          <SelectField
            label={t('medicationForm.unit')}
            options={DOSE_UNITS.map((value) => ({ value, label: getUnitName(value) }))}
            value={unit.value}
            onChange={unit.onChange}
          />
        </Column>
        <Column style={styles.half}>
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
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 120 },
  // A 12-hour time and its remove button need more than half of a small phone.
  removableTime: { flexGrow: 1, flexBasis: 184 },
  narrowAmount: { flexGrow: 1, flexBasis: 90 },
  addTime: { alignSelf: 'flex-start', marginVertical: -12, paddingLeft: 0 },
});
