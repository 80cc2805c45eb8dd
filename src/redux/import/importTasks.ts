import { planImport } from '../../api/import/planImport';
import { type ImportFile, readImportFile } from '../../api/import/readImportFile';
import { type ImportRequest, storeImport } from '../../api/import/storeImport';
import type { PickedDocument } from '../../api/platform/DocumentPicker';
import type { ImportMapping, ImportPlan, ImportTable } from '../../utils/import/types';
import type { TaskOptions } from '../../utils/task/task';
import { invalidateQueries } from '../journalApi';
import type { AppThunk } from '../store';

// A parsed file can hold 500,000 rows, so these thunks return it to the screen and keep it out of the store.

export function openImportFile(pickedDocument: PickedDocument, task: TaskOptions): AppThunk<Promise<ImportFile>> {
  return (_dispatch, _getState, context) => readImportFile(context, pickedDocument, task);
}

export function previewImport(
  table: ImportTable,
  mapping: ImportMapping,
  task: TaskOptions,
): AppThunk<Promise<ImportPlan>> {
  return (_dispatch, _getState, context) => planImport(context, table, mapping, task);
}

export function confirmImport(request: ImportRequest, task: TaskOptions): AppThunk<Promise<ImportPlan>> {
  return async (dispatch, _getState, context) => {
    const storedPlan = await storeImport(context, request, task);
    dispatch(invalidateQueries());
    return storedPlan;
  };
}
