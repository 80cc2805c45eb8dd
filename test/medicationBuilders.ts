import { createId } from '../src/utils/record/createId';
import type { Medication, MedicationIntake, MedicationSeries } from '../src/utils/treatment/medication/types';
import { buildTime } from './builders';

export function buildIntake(
  medication: Medication,
  time: string,
  overrides: Partial<MedicationIntake> = {},
): MedicationIntake {
  return {
    id: createId(),
    time: buildTime(time),
    medicationId: medication.id,
    status: 'taken',
    scheduledTime: null,
    ...overrides,
  };
}

/** Returns the row that follows `previous` in its series. */
export function buildNextRow(previous: Medication, startDate: string, overrides: Partial<Medication> = {}): Medication {
  return { ...previous, id: createId(), startDate, stopDate: null, ...overrides };
}

export function buildSeries(rows: Medication[], intakes: MedicationIntake[] = []): MedicationSeries {
  const findLastDate = status =>
    intakes
      .filter(intake => intake.status === status)
      .map(intake => intake.time.localDate)
      .sort()
      .at(-1) ?? null;
  return {
    id: rows[0].seriesId,
    name: rows[0].name,
    rows: rows as MedicationSeries['rows'],
    lastTakenDate: findLastDate('taken'),
    lastSkippedDate: findLastDate('skipped'),
    recentIntakes: intakes,
  };
}
