import type { SymptomEntry } from '../../src/utils/logging/entry/types';
import type { SymptomProfile } from './symptomProfiles';
import type { SampleDay, Timeline } from './timeline';

const WATCH_ENTRY_PROBABILITY = 0.08;

function createEntry(timeline: Timeline, day: SampleDay, profile: SymptomProfile, hasSleep: boolean): SymptomEntry {
  const { random } = timeline;
  const { symptomId, organIds } = profile;
  const isFromPhone = !random.nextBoolean(WATCH_ENTRY_PROBABILITY);
  return {
    ...timeline.createTimedRecord(day, 7, 22),
    symptomId,
    severity: random.nextScore(profile.peakSeverity * (0.27 + 0.73 * day.activity), 1, 10),
    organIds: isFromPhone ? organIds : [],
    mmrc: isFromPhone && organIds.includes('lungs') ? Math.round(2.6 * day.activity + 0.4 * random.nextFloat()) : null,
    coughCharacter:
      isFromPhone && symptomId === 'cough' ? random.pickItem(['dry', 'dry', 'paroxysmal'] as const) : null,
    lesionType: isFromPhone && organIds.includes('skin') ? random.pickItem(['papules', 'plaques'] as const) : null,
    sleepQuality: isFromPhone && hasSleep ? random.nextScore(4.2 - 2.6 * day.activity, 1, 5) : null,
    triggerIds: isFromPhone && random.nextBoolean(0.2) ? [random.pickItem(profile.triggerIds)] : [],
    photos: [],
    notes: isFromPhone && random.nextBoolean(0.15) ? random.pickItem(profile.notes) : '',
    source: isFromPhone ? 'phone' : 'watch',
  };
}

/** Returns exactly `entryCount` entries, with more per day during a flare. */
export function createSampleEntries(
  timeline: Timeline,
  profiles: readonly SymptomProfile[],
  entryCount: number,
): SymptomEntry[] {
  const { random } = timeline;
  const weightedProfiles = profiles.flatMap(profile => Array<SymptomProfile>(profile.weight).fill(profile));
  const loggedDays = timeline.days.filter(day => day.kind === 'logged');
  const getDayWeight = (day: SampleDay): number => 1 + day.activity;
  const totalWeight = loggedDays.reduce((sum, day) => sum + getDayWeight(day), 0);

  const entries: SymptomEntry[] = [];
  let cumulativeWeight = 0;
  for (const day of loggedDays) {
    cumulativeWeight += getDayWeight(day);
    const dayEntryCount = Math.round((entryCount * cumulativeWeight) / totalWeight) - entries.length;
    for (let index = 0; index < dayEntryCount; index++) {
      const hasSleep = index === 0 && random.nextBoolean(0.6);
      entries.push(createEntry(timeline, day, random.pickItem(weightedProfiles), hasSleep));
    }
  }
  return entries.sort((left, right) => left.time.instant - right.time.instant);
}
