import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useFormatter } from '@/context/FormatContext';
import type { LocalDate, LocalDateTime } from '@/domain/time';
import { useDateLabels } from '@/hooks/useDateLabels';

import { Chip } from './Choices';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';
import { PickerSheet, type PickerOptions } from './PickerSheet';

interface PickerButtonProps extends PickerOptions {
  /** The value as the button shows it. */
  text: string;
  onChange(value: string): void;
}

/** A button that shows a date or a time and opens its picker. */
export function PickerButton({ text, onChange, ...options }: PickerButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        aria-label={`${options.label}: ${text}`}
        icon={options.mode === 'date' ? 'calendar-outline' : 'time-outline'}
        label={text}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && <PickerSheet {...options} onPick={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface Props extends FieldProps {
  value: LocalDateTime;
  /** The last date that can be picked. */
  today: LocalDate;
  onChange(value: LocalDateTime): void;
}

/** A date and a time, up to today. */
export function DateTimeField({ value, today, onChange, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { describeDate } = useDateLabels();
  return (
    <Field {...fieldProps}>
      <Row wraps>
        <PickerButton
          mode="date"
          label={t('common.date')}
          value={value.date}
          maxDate={today}
          text={describeDate(value.date, today)}
          onChange={(date) => onChange({ ...value, date })}
        />
        <PickerButton
          mode="time"
          label={t('common.time')}
          value={value.time}
          text={formatTime(value.time)}
          onChange={(time) => onChange({ ...value, time })}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: 52, justifyContent: 'flex-start', borderRadius: RADIUS.md },
});
