import type { DayLog } from '../logging/dayLog/types';

function combineNotes(newer: string, older: string): string {
  if (newer.includes(older)) return newer;
  return older.includes(newer) ? older : `${older}\n\n${newer}`;
}

/** Returns `newer` with the note of `older`, and with the answers that only `older` gives. */
export function combineDayLogs(newer: DayLog, older: DayLog): DayLog {
  return {
    ...newer,
    activityLevel: newer.activityLevel ?? older.activityLevel,
    sleepQuality: newer.sleepQuality ?? older.sleepQuality,
    notes: combineNotes(newer.notes, older.notes),
  };
}
