import type { DateRange } from '../date/types';
import * as v from '../libraries/valibot';
import { parseJson } from '../text/parseJson';
import { listMedicationChanges } from '../treatment/medication/medicationChanges';
import { isInfrequentSchedule } from '../treatment/medication/schedule';
import type { Medication } from '../treatment/medication/types';
import type { SymptomFrequency } from './types';

export const MAX_CHARTED_SYMPTOMS = 12;
const DEFAULT_SYMPTOM_COUNT = 3;
const DEFAULT_MEDICATION_COUNT = 4;

const rowSelectionSchema = v.object({
  /** Null until the user chooses, which charts the most frequent symptoms of the range. */
  symptomIds: v.nullable(v.array(v.string())),
  /** Holds only the medications that the user switched, so that one added later can appear by itself. */
  isChartedByMedicationId: v.record(v.string(), v.boolean()),
});

export type RowSelection = v.InferOutput<typeof rowSelectionSchema>;

export const DEFAULT_ROW_SELECTION: RowSelection = { symptomIds: null, isChartedByMedicationId: {} };

export function parseRowSelection(text: string | null): RowSelection {
  return (text !== null && parseJson(text, rowSelectionSchema)) || DEFAULT_ROW_SELECTION;
}

/** Returns the chosen ones of `symptoms`, or by default the first three of the range. `symptoms` is sorted by frequency. */
export function resolveChosenSymptomIds(symptoms: readonly SymptomFrequency[], { symptomIds }: RowSelection): string[] {
  if (symptomIds) return symptomIds.filter(id => symptoms.some(symptom => symptom.id === id));
  return symptoms
    .slice(0, DEFAULT_SYMPTOM_COUNT)
    .filter(symptom => symptom.dayCount > 0)
    .map(symptom => symptom.id);
}

/**
 * Returns the medications that have a row. By default these are the first four, with weekly or rarer ones and those
 * that started, changed or stopped in `range` ahead of the rest.
 */
export function resolveChartedMedicationIds(
  medications: readonly Medication[],
  range: DateRange,
  { isChartedByMedicationId }: RowSelection,
): string[] {
  const changedIds = new Set(listMedicationChanges(medications, range).map(change => change.medication.id));
  const getRank = ({ id, periods }: Medication): number =>
    2 * Number(periods.some(({ schedule }) => isInfrequentSchedule(schedule))) + Number(changedIds.has(id));
  return [...medications]
    .sort((left, right) => getRank(right) - getRank(left))
    .filter(({ id }, index) => isChartedByMedicationId[id] ?? index < DEFAULT_MEDICATION_COUNT)
    .map(medication => medication.id);
}
