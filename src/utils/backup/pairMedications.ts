import type { LocalDate } from '../date/types';
import { getNameKey } from '../text/names';
import { getPeriodForDate } from '../treatment/medication/periods';
import type { Medication } from '../treatment/medication/types';
import { hasSameRegimen, listRemainingPeriods } from './mergePeriods';

export interface MedicationPair {
  localId: string;
  incoming: Medication;
  /**
   * `record`: one record, or two that an earlier restore combined. `regimen`: equal name, dose and schedule.
   * `name`: equal name alone. `history`: combined with a medication that the backup also has under its own id.
   */
  match: 'record' | 'regimen' | 'name' | 'history';
}

/** Pairs each of `incoming` with at most one of `local`. `aliases` are the ids that a restore on either side combined. */
export function pairMedications(
  local: readonly Medication[],
  incoming: readonly Medication[],
  aliases: readonly { id: string; itemId: string }[],
  today: LocalDate,
): MedicationPair[] {
  const pairs: MedicationPair[] = [];

  function addPairs(match: MedicationPair['match'], isMatch: (left: Medication, right: Medication) => boolean): void {
    for (const medication of incoming.filter(candidate => !pairs.some(pair => pair.incoming === candidate))) {
      const localMatch = local.find(
        candidate =>
          isMatch(candidate, medication) && (match === 'history' || !pairs.some(pair => pair.localId === candidate.id)),
      );
      if (localMatch) pairs.push({ localId: localMatch.id, incoming: medication, match });
    }
  }

  const isAlias = (...medications: Medication[]): boolean =>
    aliases.some(alias => medications.every(({ id }) => id === alias.id || id === alias.itemId));
  const hasSameName = (left: Medication, right: Medication): boolean =>
    getNameKey(left.name) === getNameKey(right.name);
  const isCurrent = (medication: Medication): boolean => listRemainingPeriods(medication, today).length > 0;

  addPairs('record', (left, right) => left.id === right.id);
  addPairs('record', isAlias);
  addPairs('history', isAlias);
  // Two current medications pair before a stopped one of the same name does.
  for (const isEligible of [isCurrent, (): boolean => true]) {
    const isCandidate = (left: Medication, right: Medication): boolean =>
      hasSameName(left, right) && isEligible(left) && isEligible(right);
    addPairs(
      'regimen',
      (left, right) =>
        isCandidate(left, right) && hasSameRegimen(getPeriodForDate(left, today), getPeriodForDate(right, today)),
    );
    addPairs('name', isCandidate);
  }
  return pairs;
}
