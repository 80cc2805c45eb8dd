import { joinDetails } from '../../text/format';
import type { NamedSymptomEntry } from '../entry/types';
import { ACTIVITY_LEVEL_NAMES, type DayLog } from './types';

/** Returns the highest grade of `entries`, which is the one that charts show for their day. */
export function getHighestMmrc(entries: readonly Pick<NamedSymptomEntry, 'mmrc'>[]): number | null {
  const grades = entries.flatMap(entry => entry.mmrc ?? []);
  return grades.length > 0 ? Math.max(...grades) : null;
}

/** Returns `Cough 4 · Fatigue 7 · mMRC 1 · Sleep 3 of 5 · Less than usual`. */
export function summarizeDayLog(
  { activityLevel, sleepQuality }: Pick<DayLog, 'activityLevel' | 'sleepQuality'>,
  entries: readonly Pick<NamedSymptomEntry, 'symptomName' | 'severity' | 'mmrc'>[],
): string {
  const mmrc = getHighestMmrc(entries);
  return joinDetails([
    ...entries.map(entry => `${entry.symptomName} ${entry.severity}`),
    mmrc !== null && `mMRC ${mmrc}`,
    sleepQuality !== null && `Sleep ${sleepQuality} of 5`,
    activityLevel && ACTIVITY_LEVEL_NAMES[activityLevel],
  ]);
}
