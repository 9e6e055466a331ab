import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickerProps } from '@/adapters/dateTimePicker';
import { useAdapters } from '@/context/AdaptersContext';
import { useFormatter } from '@/context/FormatContext';
import { useTheme } from '@/context/ThemeContext';

import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';

export type PickerOptions = Pick<PickerProps, 'mode' | 'value' | 'minDate' | 'maxDate' | 'label'>;

interface Props extends PickerOptions {
  onPick(value: string): void;
  onClose(): void;
}

/** The platform's date or time picker. Open while it is rendered. */
export function PickerSheet({ value, onPick, onClose, ...options }: Props): ReactNode {
  const { t } = useTranslation();
  const { Picker, presentation } = useAdapters().dateTimePicker;
  const { uses24HourClock } = useFormatter();
  const { scheme, colors } = useTheme();
  const [draft, setDraft] = useState(value);

  function pickValue(picked: string): void {
    onClose();
    onPick(picked);
  }

  const [dialogHandlers] = useState({ onChange: pickValue, onDismiss: onClose });
  const pickerProps = {
    ...options,
    value: draft,
    uses24HourClock,
    scheme,
    accentColor: colors.accent,
  };

  if (presentation === 'dialog') return <Picker {...pickerProps} {...dialogHandlers} />;
  return (
    <Sheet
      title={options.label}
      footer={<Button label={t('common.done')} onPress={() => pickValue(draft)} />}
      onClose={onClose}
    >
      <Column align="center">
        <Picker {...pickerProps} onChange={setDraft} onDismiss={onClose} />
      </Column>
    </Sheet>
  );
}
