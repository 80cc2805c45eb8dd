import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { toDayNumber } from '../../utils/date/localDate';
import type { DateRange } from '../../utils/date/types';
import { createRequiredContext } from '../platform/createRequiredContext';

const [CursorDayContext, useCursorDay] = createRequiredContext<number>('DayCursorProvider');
const [MoveCursorContext, useMoveCursor] = createRequiredContext<(dayNumber: number) => void>('DayCursorProvider');

export { useCursorDay, useMoveCursor };

interface DayCursorProviderProps {
  range: DateRange;
  /** The cursor's day number until the user picks one within `range`. It is clamped, and null is the last day. */
  defaultDay: number | null;
}

/** Holds the selected day of the charts inside it. Moving it re-renders only the users of `useCursorDay`. */
export function DayCursorProvider({
  range,
  defaultDay,
  children,
}: PropsWithChildren<DayCursorProviderProps>): ReactNode {
  const [selectedDay, setSelectedDay] = useState<number | null>(null);
  const clampDay = (day: number): number =>
    Math.min(Math.max(day, toDayNumber(range.startDate)), toDayNumber(range.endDate));
  const cursorDay =
    selectedDay !== null && selectedDay === clampDay(selectedDay) ? selectedDay : clampDay(defaultDay ?? Infinity);
  return (
    <MoveCursorContext value={setSelectedDay}>
      <CursorDayContext value={cursorDay}>{children}</CursorDayContext>
    </MoveCursorContext>
  );
}
