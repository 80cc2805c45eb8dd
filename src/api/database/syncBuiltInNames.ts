import { BUILT_IN_MEASURES } from '../../utils/care/testResult/builtInMeasures';
import { BUILT_IN_SYMPTOMS } from '../../utils/logging/catalog/builtInSymptoms';
import { BUILT_IN_TRIGGERS } from '../../utils/logging/catalog/builtInTriggers';
import type { BuiltInItems } from '../../utils/record/builtInItems';
import { getNameKey } from '../../utils/text/names';
import type { SqlExecutor } from './Database';

export const BUILT_IN_ITEMS_BY_TABLE: Readonly<Record<string, BuiltInItems>> = {
  symptom: BUILT_IN_SYMPTOMS,
  symptom_trigger: BUILT_IN_TRIGGERS,
  test_measure: BUILT_IN_MEASURES,
};

/**
 * Copies the name that the code gives each built-in id into its row, where it differs. The `name` column is thus a
 * cache, and no query that selects, sorts or exports it needs to know which items are built in.
 */
export async function syncBuiltInNames(executor: SqlExecutor): Promise<void> {
  const rows = await executor.queryRows<{ table_name: string; id: string; name: string }>(
    Object.keys(BUILT_IN_ITEMS_BY_TABLE)
      .map(table => `SELECT '${table}' AS table_name, id, name FROM main.${table} WHERE NOT is_custom`)
      .join(' UNION ALL '),
  );
  for (const { table_name: table, id, name: storedName } of rows) {
    const name = BUILT_IN_ITEMS_BY_TABLE[table]?.[id]?.name ?? storedName;
    if (name === storedName) continue;
    // A custom item that has the key keeps it. The name is written last, so that an interrupted sync is repeated.
    await executor.execute(`UPDATE OR IGNORE main.${table} SET name_key = ? WHERE id = ?`, [getNameKey(name), id]);
    await executor.execute(`UPDATE main.${table} SET name = ? WHERE id = ?`, [name, id]);
  }
}
