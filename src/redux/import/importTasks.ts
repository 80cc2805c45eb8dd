import { analyzeImport } from '../../api/import/analyzeImport';
import { listStoredMappings } from '../../api/import/choiceRepository';
import { planImport } from '../../api/import/planImport';
import { type ImportFile, type ImportSheet, readImportFile } from '../../api/import/readImportFile';
import { type ImportRequest, storeImport } from '../../api/import/storeImport';
import type { PickedDocument } from '../../api/platform/DocumentPicker';
import { applyStoredMapping } from '../../utils/import/mapping/storedMapping';
import type { ImportMapping } from '../../utils/import/mapping/types';
import type { ImportAnalysis, ImportSummary, SymptomMatches } from '../../utils/import/plan/types';
import type { ImportTable } from '../../utils/import/table/types';
import type { TaskOptions } from '../../utils/task/task';
import { invalidateQueries } from '../journalApi';
import type { AppThunk } from '../store';

// An open file can hold 50 MB of text, so these thunks return it to the screen and keep it out of the store.

export function openImportFile(pickedDocument: PickedDocument, task: TaskOptions): AppThunk<Promise<ImportFile>> {
  return (_dispatch, _getState, context) => readImportFile(context, pickedDocument, task);
}

/** Returns the sheet's proposed mapping with the user's choices from an earlier import of a similar table. */
export function loadInitialMapping({ table, proposedMapping }: ImportSheet): AppThunk<Promise<ImportMapping>> {
  return async (_dispatch, _getState, { database }) =>
    applyStoredMapping(table.headers, proposedMapping, await listStoredMappings(database));
}

export function analyzeTable(
  table: ImportTable,
  mapping: ImportMapping,
  task: TaskOptions,
): AppThunk<Promise<ImportAnalysis>> {
  return (_dispatch, _getState, context) => analyzeImport(context, table, mapping, task);
}

export function previewImport(
  analysis: ImportAnalysis,
  corrections: SymptomMatches,
  task: TaskOptions,
): AppThunk<Promise<ImportSummary>> {
  return async (_dispatch, _getState, { database }) =>
    (await planImport(database, analysis, corrections, task)).summary;
}

export function confirmImport(request: ImportRequest, task: TaskOptions): AppThunk<Promise<ImportSummary>> {
  return async (dispatch, _getState, context) => {
    const summary = await storeImport(context, request, task);
    dispatch(invalidateQueries());
    return summary;
  };
}
