import { loadRoutine } from '../../api/treatment/routine/loadRoutine';
import { saveRoutineChanges } from '../../api/treatment/routine/saveRoutineChanges';
import type { LocalDate } from '../../utils/date/types';
import type { Routine } from '../../utils/treatment/routine/describeSlot';
import { defineTransaction } from '../journalApi';
import type { AppThunk } from '../store';

export const saveRoutineChangesMutation = defineTransaction(saveRoutineChanges);

/** Reads the journal itself, because the cache can be out of date when a reminder wakes the app. */
export function readRoutine(today: LocalDate): AppThunk<Promise<Routine>> {
  return (_dispatch, _getState, { database }) => database.runExclusive(executor => loadRoutine(executor, today));
}
