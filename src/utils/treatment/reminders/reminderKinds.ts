import type { Instant } from '../../date/types';

/** The system stores notifications and shows them on the lock screen, so no kind or text names a drug or symptom. */
export const REMINDER_TEXTS = {
  log: { title: 'Daily log', body: 'How was today? Add it to your journal.' },
  'check-in': { title: 'Weekly check-in', body: 'Nine short statements about your week.' },
  due: { title: 'Medication reminder', body: 'Something on your list is due.' },
  plan: { title: 'Your plan changes today', body: 'See the change on Today.' },
  paused: { title: 'Your reminders are paused', body: 'Open Firn once to start them again.' },
} as const;

export type ReminderKind = keyof typeof REMINDER_TEXTS;

export function createReminderId(kind: ReminderKind, deliverAt: Instant): string {
  return `${kind}.${deliverAt}`;
}

export function parseReminderKind(reminderId: string): ReminderKind | undefined {
  return (Object.keys(REMINDER_TEXTS) as ReminderKind[]).find(kind => reminderId.startsWith(`${kind}.`));
}
