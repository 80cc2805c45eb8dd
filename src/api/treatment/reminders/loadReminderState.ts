import { getToday } from '../../../utils/date/recordTime';
import type { LocalDate } from '../../../utils/date/types';
import {
  buildReminderSchedule,
  type Reminder,
  type ReminderSources,
} from '../../../utils/treatment/reminders/buildReminderSchedule';
import { hasEnabledReminder, type ReminderSettings } from '../../../utils/treatment/reminders/reminderSettings';
import type { SqlExecutor } from '../../database/Database';
import type { JournalContext } from '../../JournalContext';
import { listTaperChanges } from '../dose/listTaperChanges';
import { listMedicationSeries } from '../medication/listMedicationSeries';
import { loadReminderSettings } from './reminderSettingsStore';

export interface ReminderState {
  settings: ReminderSettings;
  /** A reminder is enabled, but the system does not allow notifications. */
  isBlocked: boolean;
  schedule: Reminder[];
}

async function loadReminderSources(executor: SqlExecutor, today: LocalDate): Promise<ReminderSources> {
  async function listRecordDates(table: string): Promise<LocalDate[]> {
    const rows = await executor.queryRows<{ local_date: LocalDate }>(
      `SELECT DISTINCT local_date FROM ${table} WHERE local_date >= ?`,
      [today],
    );
    return rows.map(row => row.local_date);
  }

  const lastCheckIn = await executor.queryRow<{ date: LocalDate | null }>(
    'SELECT max(local_date) AS date FROM fss_check_in',
  );
  return {
    loggedDates: [...(await listRecordDates('symptom_entry')), ...(await listRecordDates('symptom_free_day'))],
    lastCheckInDate: lastCheckIn?.date ?? null,
    medicationSeries: await listMedicationSeries(executor, today),
    taperChangeDates: (await listTaperChanges(executor, today)).map(step => step.startDate),
    steroidDoseDates: await listRecordDates('steroid_dose'),
  };
}

export async function loadReminderState(context: JournalContext): Promise<ReminderState> {
  const { clock, database, keyValueStore, notificationScheduler } = context;
  const settings = await loadReminderSettings(keyValueStore);
  if (!hasEnabledReminder(settings)) return { settings, isBlocked: false, schedule: [] };
  if ((await notificationScheduler.getPermission()) !== 'granted') return { settings, isBlocked: true, schedule: [] };
  const sources = await database.runExclusive(executor => loadReminderSources(executor, getToday(clock)));
  return { settings, isBlocked: false, schedule: buildReminderSchedule(settings, sources, clock) };
}
