import { isInRange } from '../../date/dateRange';
import { addDays } from '../../date/localDate';
import type { Clock } from '../../date/types';
import { createDose, getDefaultDoseTime } from '../dose/createDose';
import { confirmDoseUntil, upsertDoses } from '../dose/doseChanges';
import { findRegularDose, getLastConfirmedDate, listRecordedDays, listRegularDoses } from '../dose/effectiveDoses';
import { isContinuation, isSameRegimen } from '../dose/regimen';
import type { RegimenPeriod, SteroidDose, SteroidRecords } from '../dose/types';
import { getPlannedRegimen } from '../taper/plannedDoses';

function listPeriodDoses({ doses }: SteroidRecords, period: RegimenPeriod): SteroidDose[] {
  return doses.filter(dose => isInRange(dose.time.localDate, period));
}

function isConflicting(dose: SteroidDose, period: RegimenPeriod): boolean {
  return !isSameRegimen(dose, getPlannedRegimen(period, dose.time.localDate));
}

/** Returns the regular doses in `period` that state another regimen. */
export function listConflictingDoses(records: SteroidRecords, period: RegimenPeriod): SteroidDose[] {
  return listRegularDoses(listPeriodDoses(records, period)).filter(dose => isConflicting(dose, period));
}

/** Returns the record that covers the days of `period` before its first regular dose, if there are such days. */
function getLeadingDose(records: SteroidRecords, period: RegimenPeriod, clock: Clock): SteroidDose | null {
  let date = period.startDate;
  for (const day of listRecordedDays(listPeriodDoses(records, period))) {
    if (day.localDate !== date) break;
    if (day.regularDose) return null;
    date = addDays(date, 1);
  }
  if (date > period.endDate) return null;

  const newDose = createDose(getPlannedRegimen(period, date), getDefaultDoseTime(date, clock));
  const previousDose = findRegularDose(records.doses, date);
  const isAdjoining = previousDose !== null && addDays(getLastConfirmedDate(previousDose), 1) >= period.startDate;
  return isAdjoining && isContinuation(previousDose, newDose) ? previousDose : newDose;
}

/** Confirms the regimen of `period` for each of its days. Conflicting regular doses change; single-day records stay. */
export function recordPeriod(records: SteroidRecords, period: RegimenPeriod, clock: Clock): SteroidRecords {
  const leadingDose = getLeadingDose(records, period, clock);
  const doses = [...(leadingDose ? [leadingDose] : []), ...listRegularDoses(listPeriodDoses(records, period))];
  const storedDoses = new Set(records.doses);
  const changedDoses = doses.flatMap((dose, index) => {
    const nextDate = doses[index + 1]?.time.localDate;
    const lastDate = nextDate ? addDays(nextDate, -1) : period.endDate;
    const isSettled = storedDoses.has(dose) && !isConflicting(dose, period) && getLastConfirmedDate(dose) >= lastDate;
    if (isSettled) return [];
    return confirmDoseUntil({ ...dose, ...getPlannedRegimen(period, dose.time.localDate) }, lastDate, records.steps);
  });
  return upsertDoses(records, changedDoses);
}
