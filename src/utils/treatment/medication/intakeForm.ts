import { validateRecordTime } from '../../date/recordTime';
import type { Instant } from '../../date/types';
import { toValidationResult, type ValidationResult } from '../../form/validation';
import { findActiveRow, getRowForDate } from './seriesRows';
import type { MedicationIntake, MedicationSeries } from './types';

/**
 * The result refers to the row of `series` in effect on its date. `storedIntake` may keep its date even if the
 * medication's dates no longer include it.
 */
export function validateIntake(
  intake: MedicationIntake,
  storedIntake: MedicationIntake | null,
  series: MedicationSeries,
  now: Instant,
): ValidationResult<MedicationIntake, 'time'> {
  const { localDate } = intake.time;
  const dateError =
    findActiveRow(series, localDate) || localDate === storedIntake?.time.localDate
      ? undefined
      : `This date is outside the start and stop dates of ${series.name}. Choose another, or edit those dates first.`;
  return toValidationResult({ time: validateRecordTime(intake.time, now) ?? dateError }, () => ({
    ...intake,
    medicationId: getRowForDate(series, localDate).id,
  }));
}
