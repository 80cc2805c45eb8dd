import type { DateFormatter } from '../../date/dateFormatter';
import { countDays } from '../../date/dateRange';
import { addDays } from '../../date/localDate';
import { getLocalTime } from '../../date/recordTime';
import type { LocalDate } from '../../date/types';
import { capitalizeFirstLetter, formatCount, formatDecimal, joinDetails } from '../../text/format';
import { listPlanChanges } from '../taper/plannedDoses';
import { DOSE_UNIT_LABELS, type DoseUnit } from './doseUnits';
import { getLastConfirmedDate } from './effectiveDoses';
import { formatAmounts, formatDayRegimen, formatDoseMg, formatRegimen } from './formatDose';
import { getCarriedRegimen, isStopped } from './regimen';
import { getCurrentDoseDate, getSteroidDay, type SteroidDay } from './steroidDay';
import { toPrednisoneEquivalent } from './steroidDrugs';
import type { SteroidSlot } from './steroidSlots';
import type { DoseRegimen, SteroidDose, SteroidRecords } from './types';

function getRecordVerb(dose: SteroidDose): string {
  if (dose.slot?.status === 'skipped' && dose.doseMg === 0) return 'Skipped';
  if (dose.confirmedFromPrevious) return 'Confirmed';
  return isStopped(dose) && !dose.isSingleDay ? 'Stopped' : 'Recorded';
}

/** Returns `Confirmed 08:05` for a record of `today`, and `Recorded 5 January` for one of another day. */
export function describeRecordTime(dose: SteroidDose, today: LocalDate, formatter: DateFormatter): string {
  const { localDate } = dose.time;
  const confirmedDate = getLastConfirmedDate(dose);
  if (confirmedDate > localDate) return `Confirmed until ${formatter.formatDate(confirmedDate, today)}`;
  const timeText =
    localDate === today ? formatter.formatTime(getLocalTime(dose.time)) : formatter.formatDate(localDate, today);
  return `${getRecordVerb(dose)} ${timeText}`;
}

/** Returns the message that reports that `dose` was stored. */
export function describeSavedDose(dose: SteroidDose): string {
  if (dose.slot?.status === 'skipped') return `${capitalizeFirstLetter(dose.drug)} skipped`;
  if (dose.slot) return `${capitalizeFirstLetter(dose.drug)} taken`;
  return dose.confirmedFromPrevious ? `${formatDayRegimen(dose)} confirmed` : `${formatDayRegimen(dose)} recorded`;
}

/** Describes `dose` as a row of History. */
export function describeDoseRecord(
  dose: SteroidDose,
  { isReplaced, isPartial }: { isReplaced: boolean; isPartial: boolean },
): { title: string; details: string } {
  const { slot, source, isSingleDay, doseMg, time } = dose;
  const confirmedDayCount = countDays({ startDate: time.localDate, endDate: getLastConfirmedDate(dose) });
  const verb = slot?.status === 'taken' ? 'Taken' : getRecordVerb(dose);
  return {
    title: isPartial ? `${capitalizeFirstLetter(dose.drug)}, part of ${formatDoseMg(doseMg)} mg` : formatRegimen(dose),
    details: joinDetails([
      source === 'import' ? 'Imported' : verb,
      slot?.status === 'skipped'
        ? doseMg > 0 && 'the day’s total after a skipped dose'
        : isSingleDay && 'only this day',
      confirmedDayCount > 1 && `taken for ${formatCount(confirmedDayCount, 'day')}`,
      isReplaced && 'replaced by a later record on this day',
    ]),
  };
}

/** Returns `5 mg`, or `5 mg prednisolone` if `regimen` is not of `impliedDrug`. */
function formatDayAmount({ drug, doseMg }: DoseRegimen, impliedDrug: string | null): string {
  return drug === impliedDrug ? `${formatDoseMg(doseMg)} mg` : `${formatDoseMg(doseMg)} mg ${drug}`;
}

export interface CurrentDoseDescription {
  title: string;
  value: string;
  unit: string;
  caption: string;
}

/** Describes the dose of `today` for its card, or returns null if there is none. A converted value keeps the amount as taken in its title. */
export function describeCurrentDose(
  records: SteroidRecords,
  today: LocalDate,
  doseUnit: DoseUnit,
  formatter: DateFormatter,
): CurrentDoseDescription | null {
  const date = getCurrentDoseDate(records, today);
  const { record, regularDose, status, planned } = getSteroidDay(records, date);
  const dose = record ?? regularDose;
  if (!dose) return null;

  const isUnconfirmed = status === 'unconfirmed';
  const { drug, doseMg, alternateDoseMg } = isUnconfirmed ? dose : getCarriedRegimen(dose, today);
  const factor = (doseUnit === 'prednisone-equivalent' ? toPrednisoneEquivalent(drug, 1) : null) ?? 1;
  const impliedDrug = factor === 1 ? drug : null;
  const next = isUnconfirmed ? null : getSteroidDay(records, addDays(today, 1)).due;
  const isNextDifferent = next !== null && (next.doseMg !== doseMg || next.drug !== drug);
  const lines = isUnconfirmed
    ? [
        planned && `Planned today: ${formatDayAmount(planned, impliedDrug)}`,
        `Last recorded ${formatter.formatDate(getLastConfirmedDate(dose), today)}`,
      ]
    : [isNextDifferent && `${formatDayAmount(next, impliedDrug)} tomorrow`, describeRecordTime(dose, today, formatter)];
  const caption = lines.filter(Boolean).join('\n');

  const amounts = isUnconfirmed && alternateDoseMg !== null ? [doseMg, alternateDoseMg] : [doseMg];
  const drugName = capitalizeFirstLetter(drug);
  const takenText = amounts.map(formatDoseMg).join(' and ');
  if (factor === 1) return { title: drugName, value: takenText, unit: isNextDifferent ? 'mg today' : 'mg', caption };
  const value = amounts.map(amount => formatDecimal(amount * factor)).join(' and ');
  return { title: `${drugName} ${takenText} mg`, value, unit: DOSE_UNIT_LABELS[doseUnit], caption };
}

function getSlotNote(
  { steps }: SteroidRecords,
  day: SteroidDay,
  drug: string,
  { formatShortDate }: DateFormatter,
): string | null {
  const { localDate, record, regularDose, carried, planned, due } = day;
  if (record?.isSingleDay) return record.doseMg > 0 ? 'Only today' : null;
  if (planned && carried && due === planned)
    return `As planned. Your last record gives ${formatDayAmount(carried, drug)}`;
  if (planned && due && planned.doseMg !== due.doseMg) return `Planned: ${formatDayAmount(planned, drug)}`;
  if (day.isStale && regularDose) return `Last recorded ${formatShortDate(getLastConfirmedDate(regularDose))}`;
  const change = listPlanChanges(steps).find(step => step.startDate > localDate);
  if (!change || day.planOverlap) return null;
  return `Planned: ${(change.drug === drug ? formatAmounts : formatRegimen)(change)} from ${formatShortDate(change.startDate)}`;
}

/** Describes `slot` as a row of the daily routine. */
export function describeSteroidSlot(
  records: SteroidRecords,
  { date, drug, doseMg, isPartial }: SteroidSlot,
  formatter: DateFormatter,
): { name: string; amount: string; note: string | null } {
  return {
    name: capitalizeFirstLetter(drug),
    amount: isPartial ? `part of ${formatDoseMg(doseMg)} mg` : `${formatDoseMg(doseMg)} mg`,
    note: getSlotNote(records, getSteroidDay(records, date), drug, formatter),
  };
}
