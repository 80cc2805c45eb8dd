import { deleteAllData, IncompleteDeletionError } from '../../api/settings/deletion/deleteAllData';
import type { AppThunk } from '../store';

/** Rejects only if nothing was deleted. Otherwise the caller restarts the app, whose startup finishes any remainder. */
export function requestDataDeletion(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, context) =>
    deleteAllData(context).catch((error: unknown) => {
      if (!(error instanceof IncompleteDeletionError)) throw error;
    });
}
