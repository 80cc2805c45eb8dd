import { groupBy } from '../../collection/groupBy';
import { addDays } from '../../date/localDate';
import { getCurrentRecordTime, getToday, resolveRecordTime } from '../../date/recordTime';
import { getWeeklyRecurrence, listRecurrenceDates } from '../../date/recurrence';
import type { Clock, Instant, LocalDate } from '../../date/types';
import { MAX_TIMES_PER_DAY } from '../medication/scheduleForm';
import { listUpcomingDoses, type TreatmentRecords } from '../routine/getTreatmentDay';
import { listRemindableGroups } from '../routine/routineGroups';
import { listPlanChanges, listPlanEndDates } from '../taper/plannedDoses';
import { createReminderId, REMINDER_TEXTS, type ReminderKind, type ReminderOccurrence } from './reminderKinds';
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

/** What the schedule needs from the journal. `loggedDates` holds no date before today. */
export interface ReminderSources extends TreatmentRecords {
  loggedDates: LocalDate[];
  lastCheckInDate: LocalDate | null;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  deliverAt: Instant;
  repeat: 'none' | 'weekly';
  hasActions: boolean;
}

interface ResolvedOccurrence extends ReminderOccurrence {
  deliverAt: Instant;
}

type OccurrenceLister = (
  settings: ReminderSettings,
  sources: ReminderSources,
  today: LocalDate,
) => ReminderOccurrence[];

const listLogOccurrences: OccurrenceLister = ({ logTime }, { loggedDates }, today) =>
  listRecurrenceDates({ firstDate: today, intervalDays: 1 }, SOURCE_DAY_COUNT + loggedDates.length)
    .filter(date => !loggedDates.includes(date))
    .map(date => ({ kind: 'log', date, time: logTime }));

const listCheckInOccurrences: OccurrenceLister = ({ checkInIsoWeekday, checkInTime }, { lastCheckInDate }, today) => {
  const firstOpenDate = lastCheckInDate ? addDays(lastCheckInDate, EARLY_CHECK_IN_DAYS + 1) : today;
  const recurrence = getWeeklyRecurrence(checkInIsoWeekday, firstOpenDate > today ? firstOpenDate : today);
  return listRecurrenceDates(recurrence, SOURCE_DAY_COUNT).map(date => ({ kind: 'check-in', date, time: checkInTime }));
};

const listDueOccurrences: OccurrenceLister = (_settings, sources, today) => {
  const { dueSlots, withheldSlots } = listUpcomingDoses(sources, today, SOURCE_DAY_COUNT + MAX_TIMES_PER_DAY);
  return [
    ...dueSlots.map(({ date, time }) => ({ kind: 'due' as const, date, time })),
    ...withheldSlots.map(({ date, time }) => ({ kind: 'question' as const, date, time })),
  ];
};

const listPlanOccurrences: OccurrenceLister = ({ isPlanEnabled, planTime }, { steroid: { doses, steps } }, today) => {
  const toOccurrences = (kind: ReminderKind, dates: LocalDate[]): ReminderOccurrence[] =>
    dates
      .filter(date => date >= today && !doses.some(dose => dose.time.localDate === date))
      .map(date => ({ kind, date, time: planTime }));
  const changeDates = isPlanEnabled ? listPlanChanges(steps).map(step => step.startDate) : [];
  const unplannedDates = listPlanEndDates(steps).map(date => addDays(date, 1));
  return [...toOccurrences('plan', changeDates), ...toOccurrences('plan-end', unplannedDates)];
};

function createReminder(occurrence: ResolvedOccurrence): Reminder {
  const { kind, deliverAt } = occurrence;
  const repeat = kind === 'paused' ? 'weekly' : 'none';
  return { id: createReminderId(occurrence), ...REMINDER_TEXTS[kind], deliverAt, repeat, hasActions: kind === 'due' };
}

/** Returns the first `count` future `occurrences` in order. Those of one kind at one time become one. */
function resolveOccurrences(
  occurrences: readonly ReminderOccurrence[],
  count: number,
  clock: Clock,
): ResolvedOccurrence[] {
  const occurrencesByDate = groupBy(occurrences, occurrence => occurrence.date);
  const resolved: ResolvedOccurrence[] = [];
  // Resolving a time zone is slow without a JIT, so only the days that are needed are resolved.
  for (const date of [...occurrencesByDate.keys()].sort()) {
    if (resolved.length >= count) break;
    for (const [occurrence] of groupBy(occurrencesByDate.get(date) ?? [], createReminderId).values()) {
      const deliverAt = resolveRecordTime(date, occurrence.time, clock).instant;
      if (deliverAt > clock.getNow()) resolved.push({ ...occurrence, deliverAt });
    }
  }
  return resolved.sort((left, right) => left.deliverAt - right.deliverAt).slice(0, count);
}

/** Returns the ids of the delivered `due` reminders that are not stale and still have an open slot. */
export function listUnansweredIds(records: TreatmentRecords, clock: Clock): string[] {
  return listRemindableGroups(records, getCurrentRecordTime(clock))
    .filter(({ slots }) => slots.some(slot => slot.status === 'due'))
    .filter(({ date, time }) => resolveRecordTime(date, time, clock).instant <= clock.getNow())
    .map(({ date, time }) => createReminderId({ kind: 'due', date, time }));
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
    // The steroid's `due` reminders end with its plan, which must not happen without notice.
    (settings.isPlanEnabled || settings.isDueEnabled) && listPlanOccurrences,
  ].flatMap(listOccurrences => (listOccurrences ? listOccurrences(settings, sources, today) : []));

  const resolved = resolveOccurrences(occurrences, MAX_REMINDER_COUNT + 1, clock);
  if (resolved.length <= MAX_REMINDER_COUNT) return resolved.map(createReminder);
  return resolved.map((occurrence, index) => {
    if (index === MAX_REMINDER_COUNT) return createReminder({ ...occurrence, kind: 'paused' });
    const reminder = createReminder(occurrence);
    const shouldPrompt = index >= MAX_REMINDER_COUNT - RENEWAL_PROMPT_COUNT;
    return shouldPrompt ? { ...reminder, body: `${reminder.body} ${RENEWAL_PROMPT}` } : reminder;
  });
}
