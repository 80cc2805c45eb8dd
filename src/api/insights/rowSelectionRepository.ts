import { parseRowSelection, type RowSelection } from '../../utils/insights/rowSelection';
import type { SqlExecutor } from '../database/Database';
import { getProperty, setProperty } from '../database/propertyRepository';
import { symptomRepository } from '../logging/catalog/symptomRepository';

// The selection names symptoms and medications, so it is health data and is stored in the journal.

export async function loadRowSelection(executor: SqlExecutor): Promise<RowSelection> {
  const selection = parseRowSelection(await getProperty(executor, 'timeline-rows'));
  if (!selection.symptomIds) return selection;
  // A chosen symptom that was merged into another passes its row on.
  const currentIds = await symptomRepository.mapCurrentIds(executor);
  return { ...selection, symptomIds: [...new Set(selection.symptomIds.flatMap(id => currentIds.get(id) ?? []))] };
}

export function saveRowSelection(transaction: SqlExecutor, selection: RowSelection): Promise<void> {
  return setProperty(transaction, 'timeline-rows', JSON.stringify(selection));
}
