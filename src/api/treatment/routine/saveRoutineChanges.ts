import type { Instant } from '../../../utils/date/types';
import type { DoseChanges } from '../../../utils/treatment/dose/types';
import type { MedicationIntake } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { saveDoseChanges } from '../dose/doseRepository';
import { addIntake, intakeRepository } from '../medication/intakeRepository';

export interface RoutineChanges {
  doseChanges?: DoseChanges;
  deletedIntakes: MedicationIntake[];
  addedIntakes: MedicationIntake[];
}

/** Stores `changes`, and returns the changes that undo them. */
export async function saveRoutineChanges(
  transaction: SqlExecutor,
  changes: RoutineChanges,
  now: Instant,
): Promise<RoutineChanges> {
  for (const { id } of changes.deletedIntakes) await intakeRepository.deleteById(transaction, id, now);
  const addedIntakes: MedicationIntake[] = [];
  for (const intake of changes.addedIntakes)
    addedIntakes.push({ ...intake, id: await addIntake(transaction, intake, now) });
  const doseChanges = changes.doseChanges && (await saveDoseChanges(transaction, changes.doseChanges, now));
  return { doseChanges, deletedIntakes: addedIntakes, addedIntakes: changes.deletedIntakes };
}
