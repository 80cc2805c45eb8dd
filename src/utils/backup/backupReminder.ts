import { addDays, MIN_LOCAL_DATE } from '../date/localDate';
import { getLocalDate } from '../date/recordTime';
import type { Clock, DateRange, Instant, LocalDate } from '../date/types';
import type { Settings } from '../settings/settings';

const REMINDER_INTERVAL_DAYS = 30;

/**
 * Returns the days on which a record that no backup holds makes a backup overdue. Returns null within 30 days of
 * first launch, the last backup or the last dismissal. `lastBackupAt` is 0 if no backup counts.
 */
export function getOverdueRange(
  settings: Settings,
  today: LocalDate,
  clock: Clock,
): (DateRange & { lastBackupAt: Instant }) | null {
  const endDate = addDays(today, -REMINDER_INTERVAL_DAYS);
  // An event dated in the future came from a wrong clock, and would silence the reminder until then.
  const events = [settings.lastBackupAt, settings.firstLaunchCompletedAt, settings.backupNoticeDismissedAt];
  const [lastBackupAt = 0, ...otherEvents] = events.map(instant =>
    instant && instant <= clock.getNow() ? instant : 0,
  );
  if (getLocalDate(Math.max(lastBackupAt, ...otherEvents), clock) > endDate) return null;
  // A record made after the backup, in a time zone further west, can be dated one day before it.
  const startDate = lastBackupAt === 0 ? MIN_LOCAL_DATE : addDays(getLocalDate(lastBackupAt, clock), -1);
  return { startDate, endDate, lastBackupAt };
}
