import type { Instant } from '../../../utils/date/types';
import type { MedicationIntake } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { addIntake, intakeRepository } from '../medication/intakeRepository';

export interface RoutineChanges {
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
  return { deletedIntakes: addedIntakes, addedIntakes: changes.deletedIntakes };
}
