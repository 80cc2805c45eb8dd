import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { getLocalTime } from '../../../utils/date/recordTime';
import type { RecordTime } from '../../../utils/date/types';

/** Returns `Today, 14:32` or `Monday 4 January, 08:05`. */
export function useRecordTimeLabel(time: RecordTime): string {
  const { formatRelativeDate, formatTime } = useDateFormatter();
  return `${formatRelativeDate(time.localDate, useToday())}, ${formatTime(getLocalTime(time))}`;
}
