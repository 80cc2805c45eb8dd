import type { DateFormatter } from '../../date/dateFormatter';
import type { LocalDate } from '../../date/types';
import { capitalizeFirstLetter } from '../../text/format';
import type { DoseUnit } from '../../treatment/dose/doseUnits';
import { formatAmounts, formatConversion, formatRegimen } from '../../treatment/dose/formatDose';
import type { DoseRegimen } from '../../treatment/dose/types';
import { describeFrequency } from '../../treatment/medication/describeSchedule';
import { getPeriodForDate, listPeriodsUntilStop } from '../../treatment/medication/periods';
import { isInfrequentSchedule } from '../../treatment/medication/schedule';
import type { MedicationOverview } from '../../treatment/medication/types';
import type { TakingNow } from './types';

export interface TakingNowLine {
  kind: 'steroid' | 'medication';
  /** The drug and its dose, which precede `text` in bold. */
  boldPrefix: string;
  text: string;
}

type DateFormat = (date: LocalDate) => string;

function joinWords(words: readonly (string | false | null)[], separator = ' '): string {
  return words.filter(Boolean).join(separator);
}

/** Returns what follows a steroid's amount: `daily`, or `daily (10 mg prednisone-equivalent)`. It can be empty. */
export function describeSteroidFrequency(regimen: DoseRegimen, doseUnit: DoseUnit): string {
  const conversion = doseUnit === 'prednisone-equivalent' && formatConversion(regimen);
  return joinWords([regimen.alternateDoseMg === null && 'daily', conversion && `(${conversion})`]);
}

function describeSteroid(
  { date, steroid, plannedStep }: TakingNow,
  doseUnit: DoseUnit,
  formatDate: DateFormat,
): TakingNowLine[] {
  if (!steroid || steroid.stopDate) {
    if (!plannedStep || plannedStep.startDate > date || (steroid?.stopDate ?? '') > plannedStep.startDate) return [];
    const text = `is planned and not recorded as taken: ${formatAmounts(plannedStep)} from ${formatDate(plannedStep.startDate)}`;
    return [{ kind: 'steroid', boldPrefix: capitalizeFirstLetter(plannedStep.drug), text }];
  }
  const { regimen, isUnconfirmed } = steroid;
  const recordedDate = formatDate(steroid.lastConfirmedDate);
  const recordText = isUnconfirmed ? `recorded ${recordedDate} and not confirmed since` : `recorded ${recordedDate}`;
  const formatStep = plannedStep?.drug === regimen.drug ? formatAmounts : formatRegimen;
  const planText = plannedStep && `Planned: ${formatStep(plannedStep)} from ${formatDate(plannedStep.startDate)}`;
  const text = joinWords([joinWords([describeSteroidFrequency(regimen, doseUnit), recordText], ', '), planText], '. ');
  return [{ kind: 'steroid', boldPrefix: formatRegimen(regimen), text }];
}

function describeMedication(
  { medication, lastTakenDate }: MedicationOverview,
  date: LocalDate,
  formatDate: DateFormat,
): TakingNowLine {
  const period = getPeriodForDate(medication, date);
  const [, nextPeriod] = listPeriodsUntilStop(medication, period);
  const isInfrequent = isInfrequentSchedule(period.schedule) || period.schedule?.kind === 'as-needed';
  const details = [
    describeFrequency(period),
    isInfrequent && lastTakenDate && `last recorded ${formatDate(lastTakenDate)}`,
    !nextPeriod && period.endDate && `until ${formatDate(period.endDate)}`,
  ];
  const nextDose = nextPeriod && joinWords([nextPeriod.dose, describeFrequency(nextPeriod)]);
  const planText = nextPeriod && nextDose ? `Planned: ${nextDose} from ${formatDate(nextPeriod.startDate)}` : null;
  return {
    kind: 'medication',
    boldPrefix: joinWords([medication.name, period.dose]),
    text: joinWords([joinWords(details, ', '), planText], '. '),
  };
}

/** Returns one line per drug: the steroid, the weekly or rarer medications, and then the others. */
export function describeTakingNow(
  takingNow: TakingNow,
  { dateFormatter, doseUnit }: { dateFormatter: DateFormatter; doseUnit: DoseUnit },
): TakingNowLine[] {
  const { date, medications } = takingNow;
  const formatDate: DateFormat = otherDate => dateFormatter.formatBriefDate(otherDate, date);
  const getRank = ({ medication }: MedicationOverview): number =>
    isInfrequentSchedule(getPeriodForDate(medication, date).schedule) ? 0 : 1;
  return [
    ...describeSteroid(takingNow, doseUnit, formatDate),
    ...[...medications]
      .sort((left, right) => getRank(left) - getRank(right))
      .map(overview => describeMedication(overview, date, formatDate)),
  ];
}
