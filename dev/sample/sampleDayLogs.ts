import { getDayLogId } from '../../src/utils/logging/dayLog/dayLogIds';
import { ACTIVITY_LEVELS, type DayLog } from '../../src/utils/logging/dayLog/types';
import { createEmptyDetails } from '../../src/utils/logging/entry/createEmptyDetails';
import type { SymptomEntry } from '../../src/utils/logging/entry/types';
import { drawMmrc, drawSeverity, drawSleepQuality } from './sampleScores';
import type { SymptomProfile } from './symptomProfiles';
import type { SampleDay, Timeline } from './timeline';

const RATED_SYMPTOM_COUNT = 6;
/** The largest share of the sample's entries that belongs to day logs. */
const MAX_ENTRY_SHARE = 0.7;
const NOTES = ['Worked from home.', 'Needed a lie-down after lunch.', 'Better by the evening.', 'A slow morning.'];

function createDayLog({ random, createTimedRecord }: Timeline, day: SampleDay): DayLog {
  return {
    id: getDayLogId(day.localDate),
    time: createTimedRecord(day, 20, 22).time,
    activityLevel: random.nextBoolean(0.9)
      ? (ACTIVITY_LEVELS[random.nextScore(2.8 * day.activity, 0, 3)] ?? null)
      : null,
    sleepQuality: random.nextBoolean(0.6) ? drawSleepQuality(random, day) : null,
    notes: random.nextBoolean(0.12) ? random.pickItem(NOTES) : '',
  };
}

/** Returns the logs of the latest logged days before today, with fewer than `entryCount` entries in all. */
export function createSampleDayLogs(
  timeline: Timeline,
  profiles: readonly SymptomProfile[],
  entryCount: number,
): { dayLogs: DayLog[]; entries: SymptomEntry[] } {
  const { random } = timeline;
  const ratedProfiles = profiles.slice(0, RATED_SYMPTOM_COUNT);
  const days = timeline.days.filter(day => day.kind === 'logged' && day.daysAgo > 0);
  const logCount = Math.floor((entryCount * MAX_ENTRY_SHARE) / ratedProfiles.length);

  const dayLogs: DayLog[] = [];
  const entries = days.slice(Math.max(0, days.length - logCount)).flatMap(day => {
    const dayLog = createDayLog(timeline, day);
    const mmrc = drawMmrc(random, day);
    dayLogs.push(dayLog);
    return ratedProfiles.map((profile): SymptomEntry => ({
      ...createEmptyDetails(),
      id: timeline.createId(day.localDate),
      time: dayLog.time,
      symptomId: profile.symptomId,
      severity: drawSeverity(random, day, profile, 0),
      organIds: profile.organIds,
      mmrc: profile.organIds.includes('lungs') ? mmrc : null,
      sleepQuality: dayLog.sleepQuality,
      dayLogId: dayLog.id,
      source: 'phone',
    }));
  });
  return { dayLogs, entries };
}
