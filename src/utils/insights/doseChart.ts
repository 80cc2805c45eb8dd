import { toDayNumber } from '../date/localDate';
import type { DateRange } from '../date/types';
import { DOSE_UNIT_LABELS, type DoseUnit } from '../treatment/dose/doseUnits';
import type { DailyAmount } from '../treatment/dose/types';
import { type DoseStep, findStep, formatAmount, listDoseSteps, listDrugSpans, listStepLabels } from './doseSteps';
import type { ChartDefinition, ChartedDoses, FormattedValue } from './types';
import { getValueBounds } from './valueBounds';

function getSubstanceName({ drug, unit }: DoseStep): string {
  return unit === 'as-taken' ? drug : 'prednisone-equivalent';
}

function formatDoses(confirmed?: DoseStep, unconfirmed?: DoseStep, planned?: DoseStep): FormattedValue | null {
  const taken = confirmed ?? unconfirmed;
  if (!taken) return planned ? { text: `Plan ${formatAmount(planned)} mg`, detail: getSubstanceName(planned) } : null;
  const substance = getSubstanceName(taken);
  const plannedSubstance = planned && getSubstanceName(planned) !== substance ? ` ${getSubstanceName(planned)}` : '';
  const isAsPlanned = !planned || (planned.value === confirmed?.value && plannedSubstance === '');
  const plan = isAsPlanned ? '' : ` (plan: ${formatAmount(planned)} mg${plannedSubstance})`;
  return confirmed
    ? { text: `${formatAmount(taken)} mg`, detail: substance + plan }
    : { text: 'Unconfirmed', detail: `after ${formatAmount(taken)} mg ${substance}${plan}` };
}

/** The chart has no values if no steroid was taken or planned in `range`. */
export function defineDoseChart(
  range: DateRange,
  { dailyDoses, plannedDoses }: ChartedDoses,
  doseUnit: DoseUnit,
): ChartDefinition {
  const listTakenSteps = (isUnconfirmed: boolean): DoseStep[] =>
    listDoseSteps(
      dailyDoses.filter(dose => (dose.status === 'unconfirmed') === isUnconfirmed),
      doseUnit,
    );
  const confirmed = listTakenSteps(false);
  const unconfirmed = listTakenSteps(true);
  const planned = listDoseSteps(plannedDoses, doseUnit);
  const sortSteps = (steps: DoseStep[]): DoseStep[] => steps.sort((left, right) => left.firstDay - right.firstDay);
  const takenSteps = sortSteps([...confirmed, ...unconfirmed]);
  const allSteps = sortSteps([...takenSteps, ...planned]);

  const isDrawn = (step: DoseStep): boolean => step.unit === doseUnit;
  const isFollowed = ({ localDate, drug, doseMg }: DailyAmount): boolean => {
    const step = findStep(confirmed, toDayNumber(localDate));
    return step?.doseMg === doseMg && step.drug === drug;
  };
  const steps = {
    dose: confirmed.filter(isDrawn),
    'unconfirmed-dose': unconfirmed.filter(isDrawn),
    'planned-dose': listDoseSteps(
      plannedDoses.filter(dose => !isFollowed(dose)),
      doseUnit,
    ).filter(isDrawn),
  };
  const undrawnDrugs = [...new Set(allSteps.filter(step => !isDrawn(step)).map(step => step.drug))];
  const notes = [
    steps['unconfirmed-dose'].length > 0 && 'Dotted: unconfirmed days.',
    steps['planned-dose'].length > 0 && 'Dashed: the taper plan.',
    undrawnDrugs.length > 0 &&
      `Not drawn, because there is no agreed prednisone equivalent: ${undrawnDrugs.join(', ')}.`,
  ];
  const maxValue = allSteps.reduce((maximum, step) => (isDrawn(step) ? Math.max(maximum, step.value) : maximum), 0);
  const lastDay = allSteps.reduce((maximum, step) => Math.max(maximum, step.lastDay), -Infinity);

  return {
    id: 'dose',
    title: 'Steroid dose',
    fullTitle: `Steroid dose (${DOSE_UNIT_LABELS[doseUnit]})`,
    note: notes.filter(Boolean).join(' ') || null,
    range,
    plot: {
      kind: 'steps',
      bounds: getValueBounds(0, maxValue),
      steps,
      labels: [
        ...listStepLabels(steps.dose),
        ...listStepLabels(steps['planned-dose'].filter(step => !findStep(takenSteps, step.firstDay))),
      ],
      drugSpans: doseUnit === 'as-taken' ? listDrugSpans(takenSteps.length > 0 ? takenSteps : planned) : [],
    },
    cursorStops: allSteps.some(step => step.value > 0) ? [...allSteps, { dayNumber: lastDay }] : [],
    fallbackDays: [],
    formatDay: day => formatDoses(findStep(confirmed, day), findStep(unconfirmed, day), findStep(planned, day)),
  };
}
