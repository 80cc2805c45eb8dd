import { getLaterDate } from '../date/localDate';
import type { DescriptionContext } from '../history/describeHistoryItem';
import { joinDetails } from '../text/format';
import { formatAmounts, formatDayRegimen, formatRegimen } from '../treatment/dose/formatDose';
import { isStopped } from '../treatment/dose/regimen';
import type { DoseRegimen, TaperStep } from '../treatment/dose/types';
import { describePeriod } from '../treatment/medication/describeSchedule';
import { getLastPeriod } from '../treatment/medication/periods';
import type { Medication, MedicationPeriod } from '../treatment/medication/types';
import { listRemainingPeriods } from './mergePeriods';
import type { RestoreQuestion, RestoreSide } from './types';

const SIDE_LABELS: Record<RestoreSide, string> = { phone: 'On this phone', backup: 'In the backup' };

export function createSideOptions(linesBySide: Record<RestoreSide, string[]>): RestoreQuestion['options'] {
  return (['phone', 'backup'] as const).map(value => ({
    value,
    label: SIDE_LABELS[value],
    description: linesBySide[value].join('\n'),
  }));
}

/** Returns text such as `15 mg · Mondays at 19:00 · from 1 Mar 2026`. */
export function describeDatedPeriod(period: MedicationPeriod, { dateFormatter }: DescriptionContext): string {
  const { startDate, endDate } = period;
  return joinDetails([
    describePeriod(period, dateFormatter.formatTime),
    endDate ? dateFormatter.formatRange({ startDate, endDate }) : `from ${dateFormatter.formatMediumDate(startDate)}`,
  ]);
}

/** Returns `until 19 Jan`, `from 20 Jan` or `20 Jan to 3 Feb`, or null if the days have begun and have no end. */
function describeRemainingDays(
  { startDate, endDate }: Pick<MedicationPeriod, 'startDate' | 'endDate'>,
  { dateFormatter, today }: DescriptionContext,
): string | null {
  const endText = endDate && dateFormatter.formatBriefDate(endDate, today);
  if (startDate <= today) return endText && `until ${endText}`;
  const startText = dateFormatter.formatBriefDate(startDate, today);
  if (!endText) return `from ${startText}`;
  return startDate === endDate ? startText : `${startText} to ${endText}`;
}

/** Returns a line for each period from today on, or one for the stop. */
export function describeRemainingPeriods(medication: Medication, context: DescriptionContext): string[] {
  const { endDate } = getLastPeriod(medication);
  if (endDate !== null && endDate < context.today)
    return [`Stopped ${context.dateFormatter.formatMediumDate(endDate)}`];
  return listRemainingPeriods(medication, context.today).map(
    period =>
      joinDetails([describePeriod(period, context.dateFormatter.formatTime), describeRemainingDays(period, context)]) ||
      'No dose entered',
  );
}

/** Returns a line for each of the remaining `steps`. Only a step that changes the drug names it. */
export function describeSteps(steps: readonly TaperStep[], context: DescriptionContext): string[] {
  if (steps.length === 0) return ['No plan'];
  return steps.map((step, index) =>
    joinDetails([
      step.drug === steps[index - 1]?.drug ? formatAmounts(step) : formatRegimen(step),
      describeRemainingDays(step, context),
    ]),
  );
}

/** Returns the first of the remaining `steps`, and one line for all the others. */
export function summarizeSteps(steps: readonly TaperStep[], context: DescriptionContext): string[] {
  if (steps.length <= 2) return describeSteps(steps, context);
  const endDate = steps.map(step => step.endDate).reduce(getLaterDate);
  return [
    ...describeSteps(steps.slice(0, 1), context),
    `${steps.length - 1} more steps, until ${context.dateFormatter.formatBriefDate(endDate, context.today)}`,
  ];
}

export function describeCarriedDose(regimen: DoseRegimen | null): string {
  if (!regimen) return 'No dose recorded';
  return isStopped(regimen) ? 'Stopped' : formatDayRegimen(regimen);
}
