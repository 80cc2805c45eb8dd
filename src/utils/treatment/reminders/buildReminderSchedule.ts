import { addDays } from '../../date/localDate';
import { getToday, resolveRecordTime } from '../../date/recordTime';
import type { Clock, Instant, LocalDate, LocalTime } from '../../date/types';
import { listUpcomingIntakes } from '../medication/dueIntakes';
import { getWeeklyRecurrence, listRecurrenceDates } from '../medication/recurrence';
import type { MedicationSeries } from '../medication/types';
import { createReminderId, REMINDER_TEXTS, type ReminderKind } from './reminderKinds';
import type { ReminderSettings } from './reminderSettings';

/** iOS holds 60 pending notifications. The other 6 are left for the weekly repeats of the `paused` notice. */
export const MAX_REMINDER_COUNT = 54;

/** The number of reminders before the `paused` notice that ask the user to open the app. */
const RENEWAL_PROMPT_COUNT = 6;
const RENEWAL_PROMPT = 'Open Firn to keep your reminders coming.';

/** Days per source: the limit, one more to detect overflow, and today, whose times may have passed. */
const SOURCE_DAY_COUNT = MAX_REMINDER_COUNT + 2;

/** A check-in up to this many days before its reminder counts as that week's. An earlier one is last week's. */
const EARLY_CHECK_IN_DAYS = 3;

/** What the schedule needs from the journal. The date lists hold no date before today. */
export interface ReminderSources {
  loggedDates: LocalDate[];
  lastCheckInDate: LocalDate | null;
  medicationSeries: MedicationSeries[];
  taperChangeDates: LocalDate[];
  steroidDoseDates: LocalDate[];
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  deliverAt: Instant;
  repeat: 'none' | 'weekly';
}

interface Occurrence {
  kind: ReminderKind;
  date: LocalDate;
  time: LocalTime;
}

type OccurrenceLister = (settings: ReminderSettings, sources: ReminderSources, today: LocalDate) => Occurrence[];

const listLogOccurrences: OccurrenceLister = ({ logTime }, { loggedDates }, today) =>
  listRecurrenceDates({ firstDate: today, intervalDays: 1 }, SOURCE_DAY_COUNT + loggedDates.length)
    .filter(date => !loggedDates.includes(date))
    .map(date => ({ kind: 'log', date, time: logTime }));

const listCheckInOccurrences: OccurrenceLister = ({ checkInIsoWeekday, checkInTime }, { lastCheckInDate }, today) => {
  const firstOpenDate = lastCheckInDate ? addDays(lastCheckInDate, EARLY_CHECK_IN_DAYS + 1) : today;
  const recurrence = getWeeklyRecurrence(checkInIsoWeekday, firstOpenDate > today ? firstOpenDate : today);
  return listRecurrenceDates(recurrence, SOURCE_DAY_COUNT).map(date => ({ kind: 'check-in', date, time: checkInTime }));
};

const listDueOccurrences: OccurrenceLister = (_settings, { medicationSeries }, today) =>
  medicationSeries
    .flatMap(series => listUpcomingIntakes(series, today, SOURCE_DAY_COUNT))
    .map(({ dueDate, scheduledTime }) => ({ kind: 'due', date: dueDate, time: scheduledTime }));

const listPlanOccurrences: OccurrenceLister = ({ planTime }, { taperChangeDates, steroidDoseDates }) =>
  taperChangeDates
    .filter(date => !steroidDoseDates.includes(date))
    .map(date => ({ kind: 'plan', date, time: planTime }));

function createReminder(kind: ReminderKind, deliverAt: Instant): Reminder {
  const repeat = kind === 'paused' ? 'weekly' : 'none';
  return { id: createReminderId(kind, deliverAt), ...REMINDER_TEXTS[kind], deliverAt, repeat };
}

/** Returns the first `count` future `occurrences` in order. Those of one kind at one instant become one reminder. */
function resolveOccurrences(occurrences: readonly Occurrence[], count: number, clock: Clock): Reminder[] {
  const remindersById = new Map<string, Reminder>();
  // Resolving a time zone is slow without a JIT, so only the days that are needed are resolved.
  for (const date of [...new Set(occurrences.map(occurrence => occurrence.date))].sort()) {
    if (remindersById.size >= count) break;
    for (const { kind, time } of occurrences.filter(occurrence => occurrence.date === date)) {
      const reminder = createReminder(kind, resolveRecordTime(date, time, clock).instant);
      if (reminder.deliverAt > clock.getNow()) remindersById.set(reminder.id, reminder);
    }
  }
  return [...remindersById.values()].sort((left, right) => left.deliverAt - right.deliverAt).slice(0, count);
}

/**
 * Returns the notifications to schedule, in order of delivery. Each reminder is a single notification, because a
 * repeating one cannot skip a day or stop on a date, and iOS ends it without notice. If there are more than
 * MAX_REMINDER_COUNT, a weekly `paused` notice starts in place of the first one that does not fit.
 */
export function buildReminderSchedule(settings: ReminderSettings, sources: ReminderSources, clock: Clock): Reminder[] {
  const today = getToday(clock);
  const occurrences = [
    settings.isLogEnabled && listLogOccurrences,
    settings.isCheckInEnabled && listCheckInOccurrences,
    settings.isDueEnabled && listDueOccurrences,
    settings.isPlanEnabled && listPlanOccurrences,
  ].flatMap(listOccurrences => (listOccurrences ? listOccurrences(settings, sources, today) : []));

  const reminders = resolveOccurrences(occurrences, MAX_REMINDER_COUNT + 1, clock);
  if (reminders.length <= MAX_REMINDER_COUNT) return reminders;
  return reminders.map((reminder, index) => {
    if (index === MAX_REMINDER_COUNT) return createReminder('paused', reminder.deliverAt);
    const shouldPrompt = index >= MAX_REMINDER_COUNT - RENEWAL_PROMPT_COUNT;
    return shouldPrompt ? { ...reminder, body: `${reminder.body} ${RENEWAL_PROMPT}` } : reminder;
  });
}
