import type { ReactNode } from 'react';

import { SegmentedControl } from '../../../component/form/SegmentedControl';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { addDays } from '../../../utils/date/localDate';
import type { LocalDate } from '../../../utils/date/types';

interface DaySelectorProps {
  date: LocalDate;
  /** The day that the screen was opened for. It stays on offer beside today and yesterday. */
  initialDate?: LocalDate;
  onChange(date: LocalDate): void;
}

export function DaySelector({ date, initialDate = date, onChange }: DaySelectorProps): ReactNode {
  const { formatMediumDate, formatRelativeDate } = useDateFormatter();
  const today = useToday();
  const recentDates = [today, addDays(today, -1)];
  const options = [...new Set([...recentDates, initialDate, date])].map(value => ({
    value,
    label: recentDates.includes(value) ? formatRelativeDate(value, today) : formatMediumDate(value),
  }));
  return <SegmentedControl label="Day" options={options} value={date} onChange={onChange} />;
}
