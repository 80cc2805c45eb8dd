import { type ReactNode, useState } from 'react';

import { Dialog } from '../../component/feedback/Dialog';
import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { LoadError } from '../../component/feedback/QueryResult';
import { IconButton } from '../../component/form/Button';
import { useStableCallback } from '../../component/form/useStableCallback';
import { MonthCalendar } from '../../component/history/MonthCalendar';
import { Column, Fill, Row } from '../../component/layout/Flex';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { useGetCalendarMonthQuery } from '../../redux/history/historyEndpoints';
import { getMonthRange } from '../../utils/date/calendarMonth';
import type { LocalDate } from '../../utils/date/types';
import type { HistoryFilter } from '../../utils/history/types';

interface CalendarDialogProps {
  /** Its range is ignored: the calendar reaches every day. */
  filter: HistoryFilter;
  /** The date at the top of the list, if it is scrolled. */
  listedDate: LocalDate | undefined;
  onSelect(date: LocalDate): void;
  onClose(): void;
}

export function CalendarDialog({ filter, listedDate, onSelect, onClose }: CalendarDialogProps): ReactNode {
  const { formatMonth, formatDate } = useDateFormatter();
  const { showToast } = useFeedback();
  const today = useToday();
  const [month, setMonth] = useState(() => getMonthRange(listedDate && listedDate < today ? listedDate : today));
  // While another month loads, `data` is still the previous one, so the grid renders once per month.
  const { data, isError, refetch } = useGetCalendarMonthQuery({ ...filter, range: month });
  const isFiltered = Object.values({ ...filter, range: undefined }).some(Boolean);
  const moveMonth = (monthOffset: number): void => setMonth(({ startDate }) => getMonthRange(startDate, monthOffset));

  const selectDate = useStableCallback((date: LocalDate) => {
    onSelect(date);
    onClose();
    if (data?.days.some(day => day.localDate === date)) return;
    const dateText = formatDate(date, today);
    showToast({ message: isFiltered ? `Nothing matches on ${dateText}.` : `Nothing is logged for ${dateText}.` });
  });

  return (
    <Dialog title="Calendar" onClose={onClose}>
      <Column>
        <Row gap={0}>
          <IconButton label="Previous year" icon="chevrons-left" isRepeatable onPress={() => moveMonth(-12)} />
          <IconButton label="Previous month" icon="chevron-left" isRepeatable onPress={() => moveMonth(-1)} />
          <Fill>
            <Text variant="heading" align="center" aria-live="polite">
              {formatMonth(month.startDate)}
            </Text>
          </Fill>
          <IconButton label="Next month" icon="chevron-right" isRepeatable onPress={() => moveMonth(1)} />
          <IconButton label="Next year" icon="chevrons-right" isRepeatable onPress={() => moveMonth(12)} />
        </Row>
        {isError ? <LoadError onRetry={refetch} /> : <MonthCalendar {...data} onSelect={selectDate} />}
        <Text variant="secondary">
          {isFiltered
            ? 'Below each date is the highest severity that matches your filters. A dot marks other matches.'
            : 'Below each date is that day’s highest severity. A dot marks a day with other records only.'}
        </Text>
      </Column>
    </Dialog>
  );
}
