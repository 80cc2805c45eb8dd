import { loadRoutine } from '../../api/treatment/routine/loadRoutine';
import { type RoutineChanges, saveRoutineChanges } from '../../api/treatment/routine/saveRoutineChanges';
import type { LocalDate } from '../../utils/date/types';
import type { Routine } from '../../utils/treatment/routine/describeSlot';
import { defineTransaction, journalApi } from '../journalApi';
import type { AppThunk } from '../store';

const routineApi = journalApi.injectEndpoints({
  endpoints: build => ({
    saveRoutineChanges: build.mutation<RoutineChanges, RoutineChanges>(defineTransaction(saveRoutineChanges)),
  }),
});

export const { useSaveRoutineChangesMutation } = routineApi;

/** Reads the journal itself, because the cache can be out of date when a reminder wakes the app. */
export function readRoutine(today: LocalDate): AppThunk<Promise<Routine>> {
  return (_dispatch, _getState, { database }) => database.runExclusive(executor => loadRoutine(executor, today));
}
