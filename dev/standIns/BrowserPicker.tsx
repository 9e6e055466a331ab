import type { ReactNode } from 'react';

import type { PickerProps } from '@/adapters/dateTimePicker';

export function BrowserPicker(props: PickerProps): ReactNode {
  const { mode, value, minDate, maxDate, label, scheme, onChange } = props;
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
      style={{ colorScheme: scheme, fontSize: 22, padding: 12, minHeight: 24 }}
    />
  );
}
