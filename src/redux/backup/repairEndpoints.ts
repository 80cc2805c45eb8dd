import { hasDamagedCopies, removeDamagedCopies, shareDamagedCopies } from '../../api/backup/repair/damagedCopies';
import { finishRepair, repairJournal } from '../../api/backup/repair/repairJournal';
import type { RepairState } from '../../api/backup/repair/repairStore';
import type { Unsubscribe } from '../../utils/device/types';
import type { TaskOptions } from '../../utils/task/task';
import { defineMutation, defineQuery, journalApi } from '../journalApi';
import type { AppThunk } from '../store';

export const { useGetRepairStateQuery, useGetHasDamagedCopiesQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    getRepairState: build.query<RepairState | null, void>(defineQuery(({ repairStore }) => repairStore.loadState())),
    getHasDamagedCopies: build.query<boolean, void>(defineQuery(hasDamagedCopies)),
  }),
});

export const saveRepairStateMutation = defineMutation(({ repairStore }, state: RepairState) =>
  repairStore.saveState(state),
);
export const finishRepairMutation = defineMutation(finishRepair);
export const removeDamagedCopiesMutation = defineMutation(removeDamagedCopies);

export function subscribeToDamage(listener: () => void): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { repairStore }) => repairStore.subscribeToDamage(listener);
}

export function runRepair(task: TaskOptions): AppThunk<Promise<unknown>> {
  return (_dispatch, _getState, context) => repairJournal(context, task);
}

export function runDamagedCopiesShare(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, context) => shareDamagedCopies(context);
}
