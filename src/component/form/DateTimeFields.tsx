import type { ReactNode } from 'react';

import { isLocalDate } from '../../utils/date/localDate';
import { getLocalTime, hasDifferentOffset, isLocalTime, moveRecordTime } from '../../utils/date/recordTime';
import type { LocalDate, LocalTime, RecordTime } from '../../utils/date/types';
import { EqualColumns } from '../layout/EqualColumns';
import { Fill, Row } from '../layout/Flex';
import type { DateTimeInputProps } from '../platform/PlatformComponents';
import { useDateFormatter, usePlatform } from '../platform/PlatformProvider';
import { Button, IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';

interface ValueProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

type DateTimeBoxProps = Omit<DateTimeInputProps, 'displayText'> & { hasError?: boolean };

/** A date or time input without a visible label. `onChange` receives only valid values that differ from `value`. */
export function DateTimeBox({ mode, label, value, hasError, onChange }: DateTimeBoxProps): ReactNode {
  const { DateTimeInput } = usePlatform().components;
  const { formatMediumDate, formatTime } = useDateFormatter();
  const isValid = mode === 'date' ? isLocalDate : isLocalTime;
  return (
    <InputFrame $hasError={hasError}>
      <DateTimeInput
        mode={mode}
        label={label}
        value={value}
        displayText={mode === 'date' ? formatMediumDate(value) : formatTime(value)}
        onChange={newValue => {
          if (newValue !== value && isValid(newValue)) onChange(newValue);
        }}
      />
    </InputFrame>
  );
}

export function DateField({ value, onChange, ...fieldProps }: FieldProps & ValueProps<LocalDate>): ReactNode {
  return (
    <Field {...fieldProps}>
      <DateTimeBox
        mode="date"
        label={fieldProps.label}
        hasError={Boolean(fieldProps.error)}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

type OptionalFieldProps = FieldProps & ValueProps<string | null>;

function OptionalField({
  mode,
  value,
  defaultValue,
  onChange,
  ...fieldProps
}: OptionalFieldProps & Pick<DateTimeBoxProps, 'mode'> & { defaultValue: string }): ReactNode {
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      {value === null ? (
        <Button
          variant="secondary"
          icon={mode === 'date' ? 'calendar-plus' : 'clock'}
          label={`Add ${label.toLowerCase()}`}
          onPress={() => onChange(defaultValue)}
        />
      ) : (
        <Row>
          <Fill>
            <DateTimeBox mode={mode} label={label} hasError={Boolean(error)} value={value} onChange={onChange} />
          </Fill>
          <IconButton label={`Remove ${label.toLowerCase()}`} icon="x" onPress={() => onChange(null)} />
        </Row>
      )}
    </Field>
  );
}

export function OptionalDateField({
  defaultDate,
  ...props
}: OptionalFieldProps & { defaultDate: LocalDate }): ReactNode {
  return <OptionalField mode="date" defaultValue={defaultDate} {...props} />;
}

export function OptionalTimeField(props: OptionalFieldProps & { defaultValue: LocalTime }): ReactNode {
  return <OptionalField mode="time" {...props} />;
}

/** The "Date" and "Time" of a record. Both are in the offset of `value`, wherever the phone is now. */
export function RecordTimeField({
  label = 'When',
  value,
  error,
  onChange,
}: Partial<Pick<FieldProps, 'label' | 'error'>> & ValueProps<RecordTime>): ReactNode {
  const { clock } = usePlatform();
  const localTime = getLocalTime(value);
  return (
    <Field
      label={label}
      error={error}
      hint={hasDifferentOffset(value, clock) ? 'In the time zone where you logged it.' : undefined}
    >
      <EqualColumns>
        <DateTimeBox
          mode="date"
          label="Date"
          hasError={Boolean(error)}
          value={value.localDate}
          onChange={date => onChange(moveRecordTime(value, date, localTime, clock))}
        />
        <DateTimeBox
          mode="time"
          label="Time"
          hasError={Boolean(error)}
          value={localTime}
          onChange={time => onChange(moveRecordTime(value, value.localDate, time, clock))}
        />
      </EqualColumns>
    </Field>
  );
}
