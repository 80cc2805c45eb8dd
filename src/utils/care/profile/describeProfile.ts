import { ORGAN_NAMES } from '../../logging/entry/organs';
import { joinDetails } from '../../text/format';
import type { Profile } from './types';

/** A typed item can hold commas, as in `ICD, 2022`. */
export function joinProfileItems(items: readonly string[]): string {
  return items.join('; ');
}

export function formatProfileOrgans({ organIds }: Profile): string {
  return organIds.map(id => ORGAN_NAMES[id].toLowerCase()).join(', ');
}

function formatDiagnosis(profile: Profile): string {
  const { diagnosis, diagnosisYear } = profile;
  const organs = formatProfileOrgans(profile);
  if (!diagnosis) return joinDetails([diagnosisYear && `Diagnosed ${diagnosisYear}`, organs && `Organs: ${organs}`]);
  const datedDiagnosis = diagnosisYear ? `${diagnosis} since ${diagnosisYear}` : diagnosis;
  return organs ? `${datedDiagnosis}: ${organs}` : datedDiagnosis;
}

/** Returns `Sarcoidosis since 2018: lungs, heart · ICD, 2022 · Allergies: penicillin`, without the parts not entered. */
export function formatDiagnosisLine(profile: Profile): string {
  const allergies = joinProfileItems(profile.allergies);
  return joinDetails([
    formatDiagnosis(profile),
    joinProfileItems(profile.devices),
    allergies && `Allergies: ${allergies}`,
  ]);
}
