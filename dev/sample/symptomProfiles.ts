import type { OrganId } from '../../src/utils/logging/entry/organs';
import type { Symptom } from '../../src/utils/logging/entry/types';
import type { Timeline } from './timeline';

export interface SymptomProfile {
  symptomId: string;
  organIds: OrganId[];
  /** Relative frequency, a positive integer. */
  weight: number;
  peakSeverity: number;
  triggerIds: string[];
  notes: string[];
}

type ProfileRow = [symptomId: string, organIds: OrganId[], weight: number, peakSeverity: number, triggerIds: string[]];

const PROFILE_ROWS: ProfileRow[] = [
  ['cough', ['lungs'], 26, 7.5, ['cold-air', 'dust-or-smoke', 'infection']],
  ['breathlessness', ['lungs'], 20, 6, ['exertion', 'cold-air']],
  ['joint-pain', ['joints'], 17, 4.5, ['exertion', 'missed-dose']],
  ['fatigue', ['whole-body'], 12, 8.5, ['poor-sleep', 'stress']],
  ['rash', ['skin'], 6, 5, ['sun', 'heat']],
  ['dry-eyes', ['eyes'], 5, 5, ['dust-or-smoke']],
  ['chest-tightness', ['lungs', 'lymph-nodes'], 4, 6, ['exertion', 'stress']],
  ['headache', ['nervous-system'], 3, 6, ['poor-sleep', 'stress']],
  ['night-sweats', ['whole-body'], 3, 6, ['heat']],
  ['muscle-pain', ['muscles', 'joints'], 2, 5, ['exertion']],
  ['blurred-vision', ['eyes'], 1, 5, ['sun']],
  ['palpitations', ['heart'], 1, 4, ['stress']],
];

const GENERAL_NOTES = ['Eased after a rest.', 'Came on after lunch.', 'About the same as yesterday.'];

const NOTES_BY_SYMPTOM: Record<string, string[]> = {
  cough: ['Woke me twice in the night.', 'Started on the walk to the station.', 'Had to leave a meeting for water.'],
  breathlessness: ['Stopped halfway up the stairs.', 'Carrying the shopping home.', 'Took the lift instead.'],
  'joint-pain': ['Both ankles, stiff for the first hour.', 'Could not open a jar.', 'Knees, after gardening.'],
  fatigue: ['Slept for two hours after work.', 'Cancelled dinner with friends.'],
  rash: ['Left forearm, about 3 cm across.', 'Raised but not itchy.'],
  'dry-eyes': ['Gritty by the afternoon. Used drops.'],
};

export const BUILT_IN_PROFILE_COUNT = PROFILE_ROWS.length;

/** Returns `symptomCount` profiles. Those beyond BUILT_IN_PROFILE_COUNT refer to `customSymptoms`. */
export function createSymptomProfiles(
  timeline: Timeline,
  symptomCount: number,
): { profiles: SymptomProfile[]; customSymptoms: Symptom[] } {
  const customSymptoms = Array.from({ length: symptomCount - BUILT_IN_PROFILE_COUNT }, (_, index) => ({
    id: timeline.createId(timeline.today),
    name: `Custom symptom ${index + 1}`,
    isCustom: true,
    isHidden: false,
    isRespiratory: false,
  }));
  const customRows = customSymptoms.map(({ id }): ProfileRow => [id, ['whole-body'], 1, 6, ['stress']]);
  const profiles = [...PROFILE_ROWS.slice(0, symptomCount), ...customRows].map(
    ([symptomId, organIds, weight, peakSeverity, triggerIds]) => ({
      symptomId,
      organIds,
      weight,
      peakSeverity,
      triggerIds,
      notes: NOTES_BY_SYMPTOM[symptomId] ?? GENERAL_NOTES,
    }),
  );
  return { profiles, customSymptoms };
}
