import type { LocalDate } from '../../../utils/date/types';
import type { MedicationIntake, MedicationSeries } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { intakeRepository } from './intakeRepository';
import { listMedicationSeries } from './listMedicationSeries';

export interface IntakeFormRequest {
  intakeId?: string;
  seriesId?: string;
}

export interface IntakeFormData {
  series: MedicationSeries;
  storedIntake: MedicationIntake | null;
}

/** Loads the intake `intakeId` with its series or, for a new intake, the series `seriesId`. */
export async function loadIntakeForm(
  executor: SqlExecutor,
  { intakeId, seriesId }: IntakeFormRequest,
  today: LocalDate,
): Promise<IntakeFormData> {
  const storedIntake = intakeId ? await intakeRepository.getById(executor, intakeId) : null;
  const series = (await listMedicationSeries(executor, today)).find(
    ({ id, rows }) => id === seriesId || rows.some(row => row.id === storedIntake?.medicationId),
  );
  if (!series) throw new Error(`No medication matches intakeId ${intakeId} or seriesId ${seriesId}`);
  return { series, storedIntake };
}
