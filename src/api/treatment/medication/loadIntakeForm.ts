import type { LocalDate } from '../../../utils/date/types';
import { getAnswerableRange } from '../../../utils/treatment/medication/intakeForm';
import type { Medication, MedicationIntake, MedicationLog } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { intakeRepository } from './intakeRepository';
import { loadMedicationLog } from './loadMedicationLogs';
import { getMedication } from './medicationRepository';

export interface IntakeFormRequest {
  intakeId?: string;
  medicationId?: string;
}

export interface IntakeFormData {
  medication: Medication;
  storedIntake: MedicationIntake | null;
}

export interface LogForDateRequest {
  medication: Medication;
  date: LocalDate;
  /** The intake being edited, whose own slot must appear open. */
  excludedIntakeId: string | undefined;
}

/** Loads the intake `intakeId` with its medication or, for a new intake, the medication `medicationId`. */
export async function loadIntakeForm(
  executor: SqlExecutor,
  { intakeId, medicationId }: IntakeFormRequest,
): Promise<IntakeFormData> {
  const storedIntake = intakeId ? await intakeRepository.getById(executor, intakeId) : null;
  const id = storedIntake?.medicationId ?? medicationId;
  const medication = id && (await getMedication(executor, id));
  if (!medication) throw new Error(`No medication matches intakeId ${intakeId} or medicationId ${medicationId}`);
  return { medication, storedIntake };
}

/** Loads the intakes that decide which slots an intake on `date` can answer. */
export async function loadLogForDate(
  executor: SqlExecutor,
  { medication, date, excludedIntakeId }: LogForDateRequest,
): Promise<MedicationLog> {
  const { intakes } = await loadMedicationLog(executor, medication, getAnswerableRange(medication, date));
  return { medication, intakes: intakes.filter(({ id }) => id !== excludedIntakeId) };
}
