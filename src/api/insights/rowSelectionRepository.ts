import { parseRowSelection, type RowSelection } from '../../utils/insights/rowSelection';
import type { SqlExecutor } from '../database/Database';
import { getProperty, setProperty } from '../database/propertyRepository';

// The selection names symptoms and medications, so it is health data and is stored in the journal.

export async function loadRowSelection(executor: SqlExecutor): Promise<RowSelection> {
  return parseRowSelection(await getProperty(executor, 'timeline-rows'));
}

export function saveRowSelection(transaction: SqlExecutor, selection: RowSelection): Promise<void> {
  return setProperty(transaction, 'timeline-rows', JSON.stringify(selection));
}
