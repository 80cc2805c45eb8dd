import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import type { LocalDate, LocalTime } from '../../../utils/date/types';

/** Returns `Today, 14:32` or `Monday 4 January, 08:05`, or only the day if `time` is null. */
export function useTimeLabel(date: LocalDate, time: LocalTime | null): string {
  const { formatRelativeDate, formatTime } = useDateFormatter();
  const day = formatRelativeDate(date, useToday());
  return time ? `${day}, ${formatTime(time)}` : day;
}
