import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { styled, useTheme } from 'styled-components/native';

import { MAX_LOCAL_DATE, MIN_LOCAL_DATE } from '../../utils/date/localDate';
import { Dialog } from '../feedback/Dialog';
import { Button } from '../form/Button';
import { Touchable } from '../form/Touchable';
import type { DateTimeInputProps } from '../platform/PlatformComponents';
import { Text } from '../theme/Text';

type Mode = DateTimeInputProps['mode'];

const DATE_LIMITS = { minimumDate: new Date(MIN_LOCAL_DATE), maximumDate: new Date(MAX_LOCAL_DATE) };

const ValueButton = styled(Touchable)`
  flex-grow: 1;
  justify-content: center;
  padding: 12px 14px;
`;

const PickerContainer = styled.View`
  align-items: center;
`;

function toUtcDate(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function fromUtcDate(mode: Mode, date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

export function NativeDateTimeInput({ mode, label, value, displayText, onChange }: DateTimeInputProps): ReactNode {
  const { colors } = useTheme();
  const [isIosPickerOpen, setIsIosPickerOpen] = useState(false);
  const closeIosPicker = (): void => setIsIosPickerOpen(false);

  const pickerProps = {
    mode,
    // `value` is a wall-clock value. In UTC, no daylight-saving transition can shift it.
    timeZoneName: 'UTC',
    value: toUtcDate(mode, value),
    onValueChange: (_event: unknown, date: Date) => onChange(fromUtcDate(mode, date)),
    ...(mode === 'date' && DATE_LIMITS),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setIsIosPickerOpen(true);
    else DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock() });
  }

  return (
    <>
      <ValueButton aria-label={`${label}, ${displayText}`} onPress={openPicker}>
        <Text>{displayText}</Text>
      </ValueButton>
      {isIosPickerOpen && (
        <Dialog
          title={label}
          dismissal="backdrop"
          footer={<Button label="Done" onPress={closeIosPicker} />}
          onClose={closeIosPicker}
        >
          <PickerContainer>
            <DateTimePicker
              {...pickerProps}
              display={mode === 'date' ? 'inline' : 'spinner'}
              accentColor={colors.primary}
            />
          </PickerContainer>
        </Dialog>
      )}
    </>
  );
}
