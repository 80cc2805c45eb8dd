import { toDayNumber } from '../date/localDate';
import { capitalizeFirstLetter, formatDecimal } from '../text/format';
import type { DoseUnit } from '../treatment/dose/doseUnits';
import { formatDoseMg } from '../treatment/dose/formatDose';
import type { DailyAmount } from '../treatment/dose/types';
import { findLowerBound, splitSegments } from './points';
import type { Day, LabelledSpan, Step, StepPlot } from './types';

/** `dayNumber` equals `firstDay`. */
export interface DoseStep extends Step, Day {
  drug: string;
  doseMg: number;
  /** The unit of `value`. A drug without a conversion factor is always as taken. */
  unit: DoseUnit;
}

export function listDoseSteps(doses: readonly DailyAmount[], doseUnit: DoseUnit): DoseStep[] {
  const steps: DoseStep[] = [];
  let step: DoseStep | undefined;
  for (const { localDate, drug, doseMg, prednisoneEquivalentMg } of doses) {
    const dayNumber = toDayNumber(localDate);
    const unit = prednisoneEquivalentMg === null ? 'as-taken' : doseUnit;
    const value = unit === 'as-taken' ? doseMg : (prednisoneEquivalentMg as number);
    if (step?.lastDay === dayNumber - 1 && step.value === value && step.drug === drug) step.lastDay = dayNumber;
    else steps.push((step = { dayNumber, firstDay: dayNumber, lastDay: dayNumber, value, drug, doseMg, unit }));
  }
  return steps;
}

export function findStep(steps: readonly DoseStep[], dayNumber: number): DoseStep | undefined {
  const step = steps[findLowerBound(steps, dayNumber + 1) - 1];
  return step && step.lastDay >= dayNumber ? step : undefined;
}

export function formatAmount({ value, unit }: DoseStep): string {
  return unit === 'as-taken' ? formatDoseMg(value) : formatDecimal(value);
}

/** Joins the last three of `labels` if they are one dose that a single lower day, such as a skipped one, interrupts. */
function mergeInterruptedLabels(labels: StepPlot['labels']): void {
  const [before, interruption, after] = labels.slice(-3);
  if (
    before &&
    interruption &&
    after?.label === before.label &&
    after.firstDay === before.lastDay + 2 &&
    interruption.value < before.value
  ) {
    labels.splice(-3, 3, { ...before, lastDay: after.lastDay });
  }
}

/** Returns a label for each step, and one such as `10/5` for four or more days that alternate. */
export function listStepLabels(steps: readonly DoseStep[]): StepPlot['labels'] {
  const labels: StepPlot['labels'] = [];
  for (let index = 0; index < steps.length;) {
    const first = steps[index] as DoseStep;
    let count = 0;
    while (
      steps[index + count]?.lastDay === first.firstDay + count &&
      steps[index + count]?.value === steps[index + (count % 2)]?.value
    ) {
      count++;
    }
    const isAlternating = count >= 4;
    const amounts = steps.slice(index, index + (isAlternating ? 2 : 1)).sort((left, right) => right.value - left.value);
    labels.push({
      firstDay: first.firstDay,
      lastDay: isAlternating ? first.firstDay + count - 1 : first.lastDay,
      value: (amounts[0] as DoseStep).value,
      label: amounts.map(formatAmount).join('/'),
    });
    mergeInterruptedLabels(labels);
    index += isAlternating ? count : 1;
  }
  return labels;
}

export function listDrugSpans(steps: readonly DoseStep[]): LabelledSpan[] {
  const spans = splitSegments(steps, (previous, next) => previous.drug !== next.drug).map(drugSteps => ({
    firstDay: drugSteps[0].firstDay,
    lastDay: (drugSteps.at(-1) as DoseStep).lastDay,
    label: capitalizeFirstLetter(drugSteps[0].drug),
  }));
  return spans.length > 1 ? spans : [];
}
