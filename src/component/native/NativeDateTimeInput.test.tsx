import '../../../test/native/modules/deviceServices';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { androidDatePickerModule, androidTimePickerModule } from '../../../test/native/modules/systemDialogs';
import { renderWithProviders } from '../../../test/native/renderWithProviders';
import { NativeDateTimeInput } from './NativeDateTimeInput';

const MS_PER_HOUR = 3_600_000;

test.each([
  { mode: 'date', value: '2026-02-28', addedHours: 24, expectedValue: '2026-03-01' },
  { mode: 'time', value: '01:30', addedHours: 1, expectedValue: '02:30' },
] as const)('picks a $mode independently of the time zone', async ({ mode, value, addedHours, expectedValue }) => {
  function createSelection(initialTimestamp: number, timeZoneName: string) {
    expect(timeZoneName).toBe('UTC');
    return { timestamp: initialTimestamp + addedHours * MS_PER_HOUR, utcOffset: 0 };
  }
  (mode === 'date' ? androidDatePickerModule : androidTimePickerModule).open.mockImplementation(async options => ({
    action: `${mode}SetAction`,
    ...createSelection(options.value, options.timeZoneName),
  }));
  const onChange = jest.fn();
  renderWithProviders(
    <NativeDateTimeInput mode={mode} label="Start" value={value} displayText="formatted" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Start, formatted' }));
  if (Platform.OS === 'ios') {
    const picker = screen.UNSAFE_getByType('RNDateTimePicker');
    fireEvent(picker, 'change', { nativeEvent: createSelection(picker.props.date, picker.props.timeZoneName) });
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }

  await waitFor(() => expect(onChange.mock.calls).toEqual([[expectedValue]]));
  expect(screen.getAllByRole('button')).toHaveLength(1);
});
