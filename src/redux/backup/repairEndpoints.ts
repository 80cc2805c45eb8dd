import { hasDamagedCopies, removeDamagedCopies, shareDamagedCopies } from '../../api/backup/repair/damagedCopies';
import { finishRepair, repairJournal } from '../../api/backup/repair/repairJournal';
import type { RepairState } from '../../api/backup/repair/repairStore';
import type { Unsubscribe } from '../../utils/device/types';
import type { TaskOptions } from '../../utils/task/task';
import { defineMutation, defineQuery, journalApi } from '../journalApi';
import type { AppThunk } from '../store';

export const {
  useGetRepairStateQuery,
  useSaveRepairStateMutation,
  useFinishRepairMutation,
  useGetHasDamagedCopiesQuery,
  useRemoveDamagedCopiesMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    getRepairState: build.query<RepairState | null, void>(defineQuery(({ repairStore }) => repairStore.loadState())),
    saveRepairState: build.mutation<void, RepairState>(
      defineMutation(({ repairStore }, state) => repairStore.saveState(state)),
    ),
    finishRepair: build.mutation<void, void>(defineMutation(finishRepair)),
    getHasDamagedCopies: build.query<boolean, void>(defineQuery(hasDamagedCopies)),
    removeDamagedCopies: build.mutation<void, void>(defineMutation(removeDamagedCopies)),
  }),
});

export function subscribeToDamage(listener: () => void): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { repairStore }) => repairStore.subscribeToDamage(listener);
}

export function runRepair(task: TaskOptions): AppThunk<Promise<unknown>> {
  return (_dispatch, _getState, context) => repairJournal(context, task);
}

export function runDamagedCopiesShare(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, context) => shareDamagedCopies(context);
}
