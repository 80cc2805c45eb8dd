import moment from 'moment';
import type { ReactNode } from 'react';

import { DateField } from '../../../component/form/DateTimeFields';
import { SelectField } from '../../../component/form/SelectField';
import { useToday } from '../../../component/platform/PlatformProvider';
import type { DatePrecision } from '../../../utils/care/event/types';
import { MIN_LOCAL_DATE } from '../../../utils/date/localDate';
import type { LocalDate } from '../../../utils/date/types';

export const START_LABELS = { day: 'Start date', month: 'Start month', year: 'Start year' };
export const END_LABELS = { day: 'End date', month: 'End month', year: 'End year' };

const MONTH_OPTIONS = moment.months().map((label, index) => ({ value: String(index + 1).padStart(2, '0'), label }));

interface EventDateFieldProps {
  labels: Record<DatePrecision, string>;
  precision: DatePrecision;
  value: LocalDate;
  error?: string;
  onChange(value: LocalDate): void;
}

/** Asks only for the parts of a date that `precision` keeps. */
export function EventDateField({ labels, precision, value, error, onChange }: EventDateFieldProps): ReactNode {
  const today = useToday();
  if (precision === 'day') return <DateField label={labels.day} value={value} error={error} onChange={onChange} />;
  const [year, month] = [value.slice(0, 4), value.slice(5, 7)];
  const lastYear = Math.max(parseInt(today, 10), Number(year));
  const yearOptions = Array.from({ length: lastYear - parseInt(MIN_LOCAL_DATE, 10) + 1 }, (_, index) => {
    const label = String(lastYear - index);
    return { value: label, label };
  });
  return (
    <>
      <SelectField
        label={labels.year}
        error={error}
        options={yearOptions}
        value={year}
        onChange={newYear => onChange(`${newYear}-${month}-01`)}
      />
      {precision === 'month' && (
        <SelectField
          label={labels.month}
          options={MONTH_OPTIONS}
          value={month}
          onChange={newMonth => onChange(`${year}-${newMonth}-01`)}
        />
      )}
    </>
  );
}
