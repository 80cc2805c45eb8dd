import type { ReactNode } from 'react';

import { CheckboxChips, RadioChips } from '../../../component/form/ChipGroup';
import { Field } from '../../../component/form/Field';
import { createOptions } from '../../../component/form/options';
import { TextField } from '../../../component/form/TextField';
import { WEEKDAY_OPTIONS } from '../../../utils/date/weekdays';
import type { FieldErrors } from '../../../utils/form/validation';
import type { ScheduleField, ScheduleValues } from '../../../utils/treatment/medication/scheduleForm';
import { TimesField } from './TimesField';

const SCHEDULE_KIND_OPTIONS = createOptions<ScheduleValues['scheduleKind']>({
  none: 'None',
  daily: 'Every day',
  weekdays: 'Certain days',
  'every-n-weeks': 'Every few weeks',
  'as-needed': 'As needed',
});

interface ScheduleFieldsProps {
  values: ScheduleValues;
  errors: FieldErrors<ScheduleField>;
  onChange(changes: Partial<ScheduleValues>): void;
}

export function ScheduleFields({ values, errors, onChange }: ScheduleFieldsProps): ReactNode {
  const { scheduleKind } = values;
  return (
    <>
      <Field
        label="Schedule"
        hint={scheduleKind === 'none' ? 'With a schedule, Today shows when it is due.' : undefined}
      >
        <RadioChips
          label="Schedule"
          options={SCHEDULE_KIND_OPTIONS}
          value={scheduleKind}
          onChange={kind => onChange({ scheduleKind: kind })}
        />
      </Field>
      {scheduleKind === 'weekdays' && (
        <Field label="Days" error={errors.isoWeekdays}>
          <CheckboxChips
            label="Days"
            options={WEEKDAY_OPTIONS}
            values={values.isoWeekdays}
            onChange={isoWeekdays => onChange({ isoWeekdays })}
          />
        </Field>
      )}
      {scheduleKind === 'every-n-weeks' && (
        <TextField
          label="Interval"
          unit="weeks"
          inputMode="numeric"
          maxLength={3}
          error={errors.weekCountText}
          value={values.weekCountText}
          onChange={weekCountText => onChange({ weekCountText })}
        />
      )}
      {scheduleKind !== 'none' && scheduleKind !== 'as-needed' && (
        <TimesField
          times={values.times}
          isSingle={scheduleKind === 'every-n-weeks'}
          error={errors.times}
          onChange={times => onChange({ times })}
        />
      )}
    </>
  );
}
