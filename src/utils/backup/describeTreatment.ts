import type { DescriptionContext } from '../history/describeHistoryItem';
import { joinDetails } from '../text/format';
import { formatDayRegimen, formatRegimen } from '../treatment/dose/formatDose';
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

/** Returns a line for each period from today on, or one for the stop. */
export function describeRemainingPeriods(medication: Medication, context: DescriptionContext): string[] {
  const { endDate } = getLastPeriod(medication);
  return endDate !== null && endDate < context.today
    ? [`Stopped ${context.dateFormatter.formatMediumDate(endDate)}`]
    : listRemainingPeriods(medication, context.today).map(period => describeDatedPeriod(period, context));
}

export function describeSteps(steps: readonly TaperStep[], { dateFormatter }: DescriptionContext): string[] {
  return steps.length === 0
    ? ['No plan']
    : steps.map(step => joinDetails([formatRegimen(step), dateFormatter.formatRange(step)]));
}

export function describeCarriedDose(regimen: DoseRegimen | null): string {
  if (!regimen) return 'No dose recorded';
  return isStopped(regimen) ? 'Stopped' : formatDayRegimen(regimen);
}
