import { getCurrentRecordTime, resolveRecordTime } from '../../date/recordTime';
import type { Clock, LocalDate, RecordTime } from '../../date/types';
import { createId } from '../../record/createId';
import { createRegimen, getCarriedRegimen } from './regimen';
import type { DoseRegimen, SteroidDose, TimedRegimen } from './types';

export const DOSE_DEFAULTS: Omit<SteroidDose, keyof TimedRegimen> = {
  confirmedFromPrevious: false,
  source: 'phone',
  confirmedUntilDate: null,
  isSingleDay: false,
  isContinuationUnknown: false,
  slot: null,
  acknowledgedStepKey: null,
  acknowledgedPlanVersion: null,
};

export function createDose(regimen: DoseRegimen, time: RecordTime, confirmedFromPrevious = false): SteroidDose {
  const { drug, doseMg, alternateDoseMg } = regimen;
  return { ...DOSE_DEFAULTS, id: createId(), time, drug, doseMg, alternateDoseMg, confirmedFromPrevious };
}

/** Returns a record that repeats `previousDose` at `time`, keeping the phase of an alternate-day regimen. */
export function createConfirmation(previousDose: SteroidDose, time: RecordTime): SteroidDose {
  return createDose(getCarriedRegimen(previousDose, time.localDate), time, true);
}

/** Returns the time of a record for which the user chose only `date`: now for today, and otherwise noon. */
export function getDefaultDoseTime(date: LocalDate, clock: Clock): RecordTime {
  const now = getCurrentRecordTime(clock);
  return date === now.localDate ? now : resolveRecordTime(date, '12:00', clock);
}

/** Returns the record of 0 mg that makes `date` the first day without `drug`. */
export function createStop(drug: string, date: LocalDate, clock: Clock): SteroidDose {
  return createDose(createRegimen(drug, 0, null), getDefaultDoseTime(date, clock));
}
