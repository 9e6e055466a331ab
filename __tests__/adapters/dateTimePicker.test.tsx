import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { expoDateTimePicker, type PickerProps } from '@/adapters/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

async function renderPicker(props: Pick<PickerProps, 'mode' | 'value' | 'maxDate'>) {
  const onChange = jest.fn();
  await render(
    <expoDateTimePicker.Picker
      label="When"
      uses24HourClock
      scheme="light"
      accentColor="#000000"
      onChange={onChange}
      onDismiss={jest.fn()}
      {...props}
    />,
  );
  return { onChange, nativeProps: jest.mocked(NativeDateTimePicker).mock.lastCall![0] };
}

test('the picker is a dialog on Android and inline on iOS', () => {
  expect(expoDateTimePicker.presentation).toBe(
    Platform.select({ android: 'dialog', ios: 'inline' }),
  );
});

test('a date and its limit reach the native picker in UTC', async () => {
  const { nativeProps } = await renderPicker({
    mode: 'date',
    value: '2027-03-15',
    maxDate: '2027-03-15',
  });

  expect(nativeProps).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2027-03-15T12:00:00Z'),
    maximumDate: new Date('2027-03-15T23:59:00Z'),
  });
});

test('a picked time is reported as a wall-clock time', async () => {
  const { nativeProps, onChange } = await renderPicker({ mode: 'time', value: '08:00' });

  nativeProps.onValueChange?.({} as never, new Date('2000-01-01T02:30:00Z'));

  expect(onChange).toHaveBeenCalledWith('02:30');
});
