import { MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import { getToday } from '../../../utils/date/recordTime';
import type { LocalDate } from '../../../utils/date/types';
import {
  buildReminderSchedule,
  listUnansweredIds,
  type Reminder,
  type ReminderSources,
} from '../../../utils/treatment/reminders/buildReminderSchedule';
import { hasEnabledReminder, type ReminderSettings } from '../../../utils/treatment/reminders/reminderSettings';
import type { SqlExecutor } from '../../database/Database';
import { excludeFutureDated } from '../../database/timeColumns';
import type { JournalContext } from '../../JournalContext';
import { listDaySeverities } from '../../logging/entry/listDaySeverities';
import { loadTreatmentRecords } from '../routine/loadRoutine';
import { loadReminderSettings } from './reminderSettingsStore';

export interface ReminderState {
  settings: ReminderSettings;
  /** A reminder is enabled, but the system does not allow notifications. */
  isBlocked: boolean;
  /** It is blocked only because the system has never asked, as after a restore on a new phone. */
  isPermissionUndetermined?: boolean;
  /** The system may deliver the scheduled reminders late. */
  isInexact: boolean;
  schedule: Reminder[];
  /** The delivered reminders whose snooze must stay pending. */
  unansweredIds: string[];
}

async function loadReminderSources(executor: SqlExecutor, today: LocalDate): Promise<ReminderSources> {
  const loggedDays = await listDaySeverities(executor, { startDate: today, endDate: MAX_LOCAL_DATE });

  const lastCheckIn = await executor.queryRow<{ date: LocalDate | null }>(
    `SELECT max(local_date) AS date FROM fss_check_in WHERE ${excludeFutureDated(executor)}`,
  );
  return {
    loggedDates: loggedDays.map(day => day.date),
    lastCheckInDate: lastCheckIn?.date ?? null,
    ...(await loadTreatmentRecords(executor, today)),
  };
}

export async function loadReminderState(context: JournalContext): Promise<ReminderState> {
  const { clock, database, keyValueStore, notificationScheduler } = context;
  const settings = await loadReminderSettings(keyValueStore);
  const emptyState = { settings, isBlocked: false, isInexact: false, schedule: [], unansweredIds: [] };
  if (!hasEnabledReminder(settings)) return emptyState;
  const permission = await notificationScheduler.getPermission();
  if (permission !== 'granted')
    return { ...emptyState, isBlocked: true, isPermissionUndetermined: permission === 'undetermined' };
  const sources = await database.runExclusive(executor => loadReminderSources(executor, getToday(clock)));
  return {
    ...emptyState,
    isInexact: (await notificationScheduler.getExactAlarmPermission()) === 'denied',
    schedule: buildReminderSchedule(settings, sources, clock),
    unansweredIds: settings.isDueEnabled ? listUnansweredIds(sources, clock) : [],
  };
}
