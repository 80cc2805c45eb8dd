import { useDateFormatter, usePlatform, useToday } from '../../component/platform/PlatformProvider';
import { getLocalDate } from '../../utils/date/recordTime';
import { useSettings } from '../settings/useSettings';

/** Returns `Last backup 7 January` or `No backup yet`. */
export function useLastBackupText(): string {
  const { lastBackupAt } = useSettings();
  const { clock } = usePlatform();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  if (lastBackupAt === null) return 'No backup yet';
  return `Last backup ${formatDate(getLocalDate(lastBackupAt, clock), today)}`;
}
