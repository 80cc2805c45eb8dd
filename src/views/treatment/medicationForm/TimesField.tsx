import type { ReactNode } from 'react';

import { Button, IconButton } from '../../../component/form/Button';
import { DateTimeBox } from '../../../component/form/DateTimeFields';
import { Field } from '../../../component/form/Field';
import { Fill, Row } from '../../../component/layout/Flex';
import type { LocalTime } from '../../../utils/date/types';
import { getAdditionalTime } from '../../../utils/treatment/medication/scheduleForm';

interface TimesFieldProps {
  times: readonly LocalTime[];
  /** Shows only the first of `times`. */
  isSingle: boolean;
  error: string | undefined;
  onChange(times: LocalTime[]): void;
}

export function TimesField({ times, isSingle, error, onChange }: TimesFieldProps): ReactNode {
  const visibleTimes = isSingle ? times.slice(0, 1) : times;
  const hasSeveralTimes = visibleTimes.length > 1;
  const additionalTime = isSingle ? undefined : getAdditionalTime(times);
  return (
    <Field label={hasSeveralTimes ? 'Times' : 'Time'} error={error}>
      {visibleTimes.map((time, index) => (
        <Row key={index}>
          <Fill>
            <DateTimeBox
              mode="time"
              label={hasSeveralTimes ? `Time ${index + 1}` : 'Time'}
              hasError={Boolean(error) && times.indexOf(time) < index}
              value={time}
              onChange={newTime => onChange(times.map((other, otherIndex) => (otherIndex === index ? newTime : other)))}
            />
          </Fill>
          {hasSeveralTimes && (
            <IconButton
              label={`Remove time ${index + 1}`}
              icon="x"
              onPress={() => onChange(times.filter((_, otherIndex) => otherIndex !== index))}
            />
          )}
        </Row>
      ))}
      {additionalTime && (
        <Row>
          <Button variant="text" label="Add a time" icon="plus" onPress={() => onChange([...times, additionalTime])} />
        </Row>
      )}
    </Field>
  );
}
