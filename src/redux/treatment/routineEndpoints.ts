import { loadRoutine } from '../../api/treatment/routine/loadRoutine';
import { type RoutineChanges, saveRoutineChanges } from '../../api/treatment/routine/saveRoutineChanges';
import type { LocalDate } from '../../utils/date/types';
import type { Routine } from '../../utils/treatment/routine/describeSlot';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';
import type { AppThunk } from '../store';

const routineApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getRoutine: build.query<Routine, LocalDate>(
      defineQuery(({ database }, today) => database.runExclusive(executor => loadRoutine(executor, today))),
    ),
    saveRoutineChanges: build.mutation<RoutineChanges, RoutineChanges>(defineTransaction(saveRoutineChanges)),
  }),
});

export const { useGetRoutineQuery, useSaveRoutineChangesMutation } = routineApi;

/** Reads the journal itself, because the cache can be out of date when a reminder wakes the app. */
export function readRoutine(today: LocalDate): AppThunk<Promise<Routine>> {
  return (_dispatch, _getState, { database }) => database.runExclusive(executor => loadRoutine(executor, today));
}
