import type { JournalContext } from '../src/api/JournalContext';
import { saveMedication } from '../src/api/treatment/medication/medicationRepository';
import { createId } from '../src/utils/record/createId';
import { createIntake } from '../src/utils/treatment/medication/intakes';
import { getLastPeriod, NO_END, upsertPeriod } from '../src/utils/treatment/medication/periods';
import type { Medication, MedicationIntake, MedicationPeriod } from '../src/utils/treatment/medication/types';
import { buildTime } from './builders';

function getEnd({ endDate }: Partial<MedicationPeriod>) {
  return { ...NO_END, ...(endDate && { endKind: 'stopped' as const }) };
}

/** Returns a medication with one period. An `endDate` is a stop. */
export function buildMedication(
  startDate: string,
  { name = 'Methotrexate', ...overrides }: Partial<MedicationPeriod> & { name?: string } = {},
): Medication {
  const defaults = { id: createId(), dose: '15 mg', frequency: 'Weekly', schedule: null, startDate, dueDate: null };
  return { id: createId(), name, periods: [{ ...defaults, ...getEnd(overrides), ...overrides }] };
}

/** Returns `medication` with a dose change or, if it was stopped before `startDate`, a restart. */
export function appendPeriod(
  medication: Medication,
  startDate: string,
  overrides: Partial<MedicationPeriod> = {},
): Medication {
  const period = {
    ...getLastPeriod(medication),
    id: createId(),
    startDate,
    dueDate: null,
    ...getEnd(overrides),
    ...overrides,
  };
  return upsertPeriod(medication, period, medication.periods.length);
}

export function buildIntake(
  medication: Medication,
  time: string,
  overrides: Partial<MedicationIntake> = {},
): MedicationIntake {
  return { ...createIntake(medication.id, overrides.slot ?? null, 'taken', buildTime(time)), ...overrides };
}

export function storeMedications(
  { database, clock }: JournalContext,
  medications: readonly Medication[],
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const medication of medications) await saveMedication(transaction, medication, clock.getNow());
  });
}
