import { type Catalog, type CatalogAlias, planAliasMerge } from '../../../utils/backup/planAliasMerge';
import type { CatalogVersion } from '../../../utils/backup/planCatalogMerge';
import type { SqlExecutor } from '../../database/Database';
import { insertRows } from '../../database/insertRows';
import { NEVER_EDITED } from '../../database/recordRepository';
import { listReferences } from '../../database/schemaInfo';
import { JOURNAL_TABLES } from '../../database/tableRegistry';
import { selectTrustedVersion } from '../../database/timeColumns';
import { copyArchiveRows } from './copyArchiveRows';

async function loadCatalog(executor: SqlExecutor, schema: string, table: string): Promise<Catalog> {
  const items = await executor.queryRows<CatalogVersion>(
    `SELECT id, name_key AS nameKey, ${selectTrustedVersion(executor)} AS updatedAt FROM ${schema}.${table}`,
  );
  return {
    // Only a placeholder has its id in its key.
    items: items.map(item => ({
      ...item,
      isPlaceholder: item.updatedAt === NEVER_EDITED && item.nameKey.endsWith(` ${item.id}`),
    })),
    aliases: await executor.queryRows(
      `SELECT id, item_id AS itemId, updated_at AS updatedAt FROM ${schema}.catalog_alias
       WHERE table_name = '${table}' AND item_id IN (SELECT id FROM ${schema}.${table})`,
    ),
  };
}

/** Returns an alias for each unedited item that an import created here, and that the same name created in the archive. */
function listImportAliases(executor: SqlExecutor, table: string): Promise<CatalogAlias[]> {
  return executor.queryRows(
    `SELECT local.symptom_id AS id, min(incoming.symptom_id) AS itemId, ${NEVER_EDITED} AS updatedAt
     FROM main.import_match AS local JOIN archive.import_match AS incoming USING (name_hash)
     WHERE local.symptom_id IN (SELECT id FROM main.${table} WHERE updated_at = ${NEVER_EDITED}
         EXCEPT SELECT id FROM archive.${table} EXCEPT SELECT id FROM archive.catalog_alias)
       AND incoming.symptom_id IN (SELECT id FROM archive.${table} EXCEPT SELECT id FROM main.${table} EXCEPT SELECT id FROM main.catalog_alias)
     GROUP BY local.symptom_id`,
  );
}

/** Points the records and drafts of the item `id` at `itemId`, and deletes the item. */
async function replaceItem(transaction: SqlExecutor, catalog: string, { id, itemId }: CatalogAlias): Promise<void> {
  for (const table of JOURNAL_TABLES) {
    for (const [column, referencedTable] of await listReferences(transaction, table)) {
      if (referencedTable !== catalog) continue;
      // OR REPLACE, because one entry can have both triggers.
      await transaction.execute(`UPDATE OR REPLACE main.${table} SET ${column} = ? WHERE ${column} = ?`, [itemId, id]);
    }
  }
  await transaction.execute('UPDATE main.entry_draft SET content = replace(content, json_quote(?), json_quote(?))', [
    id,
    itemId,
  ]);
  await transaction.execute(`DELETE FROM main.${catalog} WHERE id = ?`, [id]);
}

/** Merges the catalog `table` and its aliases, and lists in `work.alias` the ids that incoming records must change. */
export async function mergeCatalog(transaction: SqlExecutor, table: string): Promise<void> {
  const local = await loadCatalog(transaction, 'main', table);
  const { items, aliases } = await loadCatalog(transaction, 'archive', table);
  const plan = planAliasMerge(local, {
    items,
    aliases: [...aliases, ...(await listImportAliases(transaction, table))],
  });

  const isAccepted = 'id IN (SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(plan.acceptedIds)];
  // UNIQUE is checked row by row, so two items that swap names first release them. No real key starts with a space.
  await transaction.execute(`UPDATE main.${table} SET name_key = ' ' || id WHERE ${isAccepted}`, parameters);
  await copyArchiveRows(transaction, table, isAccepted, parameters);

  for (const alias of plan.newAliases) {
    if (local.items.some(item => item.id === alias.id)) await replaceItem(transaction, table, alias);
    await transaction.execute(
      'INSERT OR REPLACE INTO main.catalog_alias (table_name, id, item_id, updated_at) VALUES (?, ?, ?, ?)',
      [table, alias.id, alias.itemId, alias.updatedAt],
    );
  }
  const rows = [...plan.localIdsByIncomingId].map(([id, localId]) => ({ table_name: table, id, local_id: localId }));
  await insertRows(transaction, 'work.alias', rows);
}
