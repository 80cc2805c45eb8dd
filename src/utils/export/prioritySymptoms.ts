import { MAX_CHARTED_SYMPTOMS } from '../insights/rowSelection';
import type { SymptomSummary } from './types';

const MIN_DEFAULT_SYMPTOM_COUNT = 4;

/** A symptom that reached this is on page 1 however rare it is. */
const PRIORITY_SEVERITY = 8;

type RankedSymptom = Pick<SymptomSummary, 'isFocus' | 'highestSeverity' | 'presentDayCount'>;

function getPriority({ isFocus, highestSeverity }: RankedSymptom): number {
  return isFocus ? 2 : Number(highestSeverity >= PRIORITY_SEVERITY);
}

/** Orders the specialty's symptoms first, then those that reached PRIORITY_SEVERITY, and each group by days present. */
export function compareSymptomPriority(left: RankedSymptom, right: RankedSymptom): number {
  return getPriority(right) - getPriority(left) || right.presentDayCount - left.presentDayCount;
}

/** Returns the symptoms that have a timeline row, in the order of `symptoms`. A null `chosenIds` selects by priority. */
export function resolveChartedSymptomIds(
  symptoms: readonly SymptomSummary[],
  chosenIds: readonly string[] | null,
): string[] {
  return symptoms
    .filter(
      (symptom, index) =>
        chosenIds?.includes(symptom.id) ?? (getPriority(symptom) > 0 || index < MIN_DEFAULT_SYMPTOM_COUNT),
    )
    .slice(0, MAX_CHARTED_SYMPTOMS)
    .map(symptom => symptom.id);
}
