import type { LocalDate } from '../../src/utils/date/types';
import { createEmptyDetails } from '../../src/utils/logging/entry/createEmptyDetails';
import type { SymptomEntry } from '../../src/utils/logging/entry/types';
import { drawMmrc, drawSeverity, drawSleepQuality } from './sampleScores';
import type { SymptomProfile } from './symptomProfiles';
import type { SampleDay, Timeline } from './timeline';

const WATCH_ENTRY_PROBABILITY = 0.08;

function createEntry(timeline: Timeline, day: SampleDay, profile: SymptomProfile, hasSleep: boolean): SymptomEntry {
  const { random } = timeline;
  const { symptomId, organIds } = profile;
  const isFromPhone = !random.nextBoolean(WATCH_ENTRY_PROBABILITY);
  return {
    ...createEmptyDetails(),
    ...timeline.createTimedRecord(day, 7, 22),
    symptomId,
    severity: drawSeverity(random, day, profile, 1),
    organIds: isFromPhone ? organIds : [],
    mmrc: isFromPhone && organIds.includes('lungs') ? drawMmrc(random, day) : null,
    coughCharacter:
      isFromPhone && symptomId === 'cough' ? random.pickItem(['dry', 'dry', 'paroxysmal'] as const) : null,
    lesionType: isFromPhone && organIds.includes('skin') ? random.pickItem(['papules', 'plaques'] as const) : null,
    sleepQuality: isFromPhone && hasSleep ? drawSleepQuality(random, day) : null,
    triggerIds: isFromPhone && random.nextBoolean(0.2) ? [random.pickItem(profile.triggerIds)] : [],
    notes: isFromPhone && random.nextBoolean(0.15) ? random.pickItem(profile.notes) : '',
    source: isFromPhone ? 'phone' : 'watch',
  };
}

/** Returns exactly `entryCount` single entries, with more per day during a flare and fewer from `firstLogDate` on. */
export function createSampleEntries(
  timeline: Timeline,
  profiles: readonly SymptomProfile[],
  entryCount: number,
  firstLogDate: LocalDate,
): SymptomEntry[] {
  const { random } = timeline;
  const weightedProfiles = profiles.flatMap(profile => Array<SymptomProfile>(profile.weight).fill(profile));
  const loggedDays = timeline.days.filter(day => day.kind === 'logged');
  const hasDayLog = (day: SampleDay): boolean => day.localDate >= firstLogDate && day.daysAgo > 0;
  const getDayWeight = (day: SampleDay): number => (1 + day.activity) * (hasDayLog(day) ? 0.4 : 1);
  const totalWeight = loggedDays.reduce((sum, day) => sum + getDayWeight(day), 0);

  const entries: SymptomEntry[] = [];
  let cumulativeWeight = 0;
  for (const day of loggedDays) {
    cumulativeWeight += getDayWeight(day);
    const dayEntryCount = Math.floor(entryCount * (cumulativeWeight / totalWeight)) - entries.length;
    for (let index = 0; index < dayEntryCount; index++) {
      const hasSleep = index === 0 && !hasDayLog(day) && random.nextBoolean(0.6);
      entries.push(createEntry(timeline, day, random.pickItem(weightedProfiles), hasSleep));
    }
  }
  return entries;
}
