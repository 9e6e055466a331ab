import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { ColorScheme } from '@/constants/theme';
import { fromUtcDate, toUtcDate, type LocalDate } from '@/domain/time';

export interface PickerProps {
  mode: 'date' | 'time';
  /** A LocalDate or a LocalTime, by `mode`. */
  value: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  label: string;
  uses24HourClock: boolean;
  scheme: ColorScheme;
  accentColor: string;
  /** Keep both callbacks' identity stable: Android reopens its dialog when one changes. */
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DateTimePicker {
  /** A dialog opens on mount and reports one choice; an inline picker reports each change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<PickerProps>;
}

const TIME_PICKER_DATE = '2000-01-01';

/** Runs the native picker in UTC, so that wall-clock values pass through in any phone zone. */
function ExpoPicker(props: PickerProps): ReactNode {
  const { mode, value, minDate, maxDate, onChange } = props;
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => onChange(fromUtcDate(date)[mode]),
    [mode, onChange],
  );
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativeDateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      timeZoneName="UTC"
      value={mode === 'date' ? toUtcDate(value, '12:00') : toUtcDate(TIME_PICKER_DATE, value)}
      minimumDate={minDate ? toUtcDate(minDate) : undefined}
      maximumDate={maxDate ? toUtcDate(maxDate, '23:59') : undefined}
      is24Hour={props.uses24HourClock}
      themeVariant={props.scheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.label}
      onValueChange={handleValueChange}
      onDismiss={props.onDismiss}
    />
  );
}

export const expoDateTimePicker: DateTimePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker: ExpoPicker,
};
