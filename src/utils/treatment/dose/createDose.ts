import { getCurrentRecordTime, resolveRecordTime } from '../../date/recordTime';
import type { Clock, LocalDate, RecordTime } from '../../date/types';
import { createId } from '../../record/createId';
import { getCarriedRegimen } from './regimen';
import type { DoseRegimen, SteroidDose } from './types';

export function createDose(regimen: DoseRegimen, time: RecordTime, confirmedFromPrevious = false): SteroidDose {
  return { ...regimen, id: createId(), time, confirmedFromPrevious, source: 'phone' };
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
