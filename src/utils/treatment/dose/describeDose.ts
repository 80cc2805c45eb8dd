import type { DateFormatter } from '../../date/dateFormatter';
import { getLocalTime } from '../../date/recordTime';
import type { LocalDate } from '../../date/types';
import { capitalizeFirstLetter, formatDecimal } from '../../text/format';
import { DOSE_UNIT_LABELS, type DoseUnit } from './doseUnits';
import { formatDoseMg } from './formatDose';
import { getCarriedRegimen } from './regimen';
import { toPrednisoneEquivalent } from './steroidDrugs';
import type { SteroidDose } from './types';

/** Returns `Confirmed 08:05` for a record of `today`, and `Recorded 5 January` for one of another day. */
export function describeRecordTime(dose: SteroidDose, today: LocalDate, formatter: DateFormatter): string {
  const { localDate } = dose.time;
  const timeText =
    localDate === today ? formatter.formatTime(getLocalTime(dose.time)) : formatter.formatDate(localDate, today);
  return `${dose.confirmedFromPrevious ? 'Confirmed' : 'Recorded'} ${timeText}`;
}

/** Describes the amount that `latestDose` gives for `today`. A converted value keeps the amount as taken in its title. */
export function describeCurrentDose(
  latestDose: SteroidDose,
  today: LocalDate,
  doseUnit: DoseUnit,
): { title: string; value: string; unit: string; nextDayNote: string | null } {
  // After westward travel, the latest record can be dated later than today.
  const date = latestDose.time.localDate > today ? latestDose.time.localDate : today;
  const { drug, doseMg, alternateDoseMg } = getCarriedRegimen(latestDose, date);
  const factor = doseUnit === 'prednisone-equivalent' ? toPrednisoneEquivalent(drug, 1) : null;
  const drugName = capitalizeFirstLetter(drug);
  const nextDayAmount = alternateDoseMg === null ? null : `${formatDoseMg(alternateDoseMg)} mg`;
  if (factor === null || factor === 1) {
    return {
      title: drugName,
      value: formatDoseMg(doseMg),
      unit: nextDayAmount ? 'mg today' : 'mg',
      nextDayNote: nextDayAmount && `${nextDayAmount} tomorrow`,
    };
  }
  return {
    title: `${drugName} ${formatDoseMg(doseMg)} mg`,
    value: formatDecimal(doseMg * factor),
    unit: DOSE_UNIT_LABELS[doseUnit],
    nextDayNote: nextDayAmount && `${nextDayAmount} ${drug} tomorrow`,
  };
}
