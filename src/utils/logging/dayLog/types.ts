import type { TimedRecord } from '../../record/types';

/** The answers to "What could you do?", from the least to the most limited. */
export const ACTIVITY_LEVEL_NAMES = {
  usual: 'My usual day',
  reduced: 'Less than usual',
  'missed-plans': 'Missed work or plans',
  'in-bed': 'Mostly in bed',
} as const;

export type ActivityLevel = keyof typeof ACTIVITY_LEVEL_NAMES;

export const ACTIVITY_LEVELS = Object.keys(ACTIVITY_LEVEL_NAMES) as ActivityLevel[];

/** What "Log my day" stores besides its ratings, which are the entries whose `dayLogId` is this record's id. */
export interface DayLog extends TimedRecord {
  activityLevel: ActivityLevel | null;
  /** Integer in [1, 5]. Each entry of the log has the same value. */
  sleepQuality: number | null;
  notes: string;
}

export interface MonthlyActivity {
  /** The first day of the month, as `YYYY-MM-01`. */
  month: string;
  dayCounts: Record<ActivityLevel, number>;
}
