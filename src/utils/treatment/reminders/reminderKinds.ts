import { MS_PER_MINUTE } from '../../date/localDate';
import { getSlotKey } from '../medication/intakes';
import type { Slot } from '../medication/types';

/** The system stores notifications and shows them on the lock screen, so no kind or text names a drug or symptom. */
export const REMINDER_TEXTS = {
  log: { title: 'Daily log', body: 'How was today? Add it to your journal.' },
  'check-in': { title: 'Weekly check-in', body: 'Nine short statements about your week.' },
  due: { title: 'Medication reminder', body: 'Something on your list is due.' },
  question: { title: 'Medication reminder', body: 'Tell Firn what you take now, so that it can list what is due.' },
  plan: { title: 'Your plan changes today', body: 'See the change on Today.' },
  'plan-end': { title: 'Your plan has ended', body: 'Open Firn to record what happens next.' },
  paused: { title: 'Your reminders are paused', body: 'Open Firn once to start them again.' },
} as const;

export type ReminderKind = keyof typeof REMINDER_TEXTS;

/** The buttons of a `due` reminder. */
export const REMINDER_ACTION_LABELS = { 'all-taken': 'All taken', snooze: 'In 30 minutes' } as const;

export const SNOOZE_MS = 30 * MS_PER_MINUTE;

/** `open` is a tap on the notification itself. */
export type ReminderAction = keyof typeof REMINDER_ACTION_LABELS | 'open';

/** A reminder by its wall-clock time, which still names the same slots after travel or a snooze. */
export interface ReminderOccurrence extends Slot {
  kind: ReminderKind;
}

export interface ReminderResponse extends ReminderOccurrence {
  action: ReminderAction;
}

export function createReminderId(occurrence: ReminderOccurrence): string {
  return `${occurrence.kind}.${getSlotKey(occurrence)}`;
}

/** The date and time of an id in another format match no slot. */
export function parseReminderId(reminderId: string): ReminderOccurrence | undefined {
  const [prefix, date = '', time = ''] = reminderId.split(/[.T]/);
  const kind = (Object.keys(REMINDER_TEXTS) as ReminderKind[]).find(other => other === prefix);
  return kind && { kind, date, time };
}
