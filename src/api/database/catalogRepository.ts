import type { Instant } from '../../utils/date/types';
import type { CatalogItem } from '../../utils/record/types';
import { getNameKey, normalizeName } from '../../utils/text/names';
import type { SqlExecutor } from './Database';
import { createRecordRepository, type RecordMapping, type RecordRepository } from './recordRepository';

export type CatalogRow = { id: string; name: string; name_key: string; is_custom: number; is_hidden: number };

export interface CatalogRepository<Item, Row> extends RecordRepository<Item, Row> {
  /** Returns every item, hidden ones included, in alphabetical order. */
  listItems(executor: SqlExecutor): Promise<Item[]>;
  /** Matches `name` by `getNameKey`. */
  findByName(executor: SqlExecutor, name: string): Promise<Item | null>;
  /** Returns the current id for the id of every item, and for every id that was merged into an item. */
  mapCurrentIds(executor: SqlExecutor): Promise<Map<string, string>>;
  /** Inserts and returns `item`. If an item of the same name exists, makes that one visible and returns it instead. */
  addItem(transaction: SqlExecutor, item: Item, now: Instant): Promise<Item>;
}

export function toCatalogRow({ id, name, isCustom, isHidden }: CatalogItem): CatalogRow {
  return {
    id,
    name: normalizeName(name),
    name_key: getNameKey(name),
    is_custom: Number(isCustom),
    is_hidden: Number(isHidden),
  };
}

export function fromCatalogRow(row: CatalogRow): CatalogItem {
  return { id: row.id, name: row.name, isCustom: row.is_custom === 1, isHidden: row.is_hidden === 1 };
}

export function createCatalogRepository<Item extends CatalogItem, Row extends CatalogRow>(
  mapping: RecordMapping<Item, Row>,
): CatalogRepository<Item, Row> {
  const repository = createRecordRepository(mapping);
  const findByName = async (executor: SqlExecutor, name: string): Promise<Item | null> =>
    (await repository.selectRecords(executor, 'WHERE name_key = ?', [getNameKey(name)]))[0] ?? null;
  return {
    ...repository,
    listItems: executor => repository.selectRecords(executor, 'ORDER BY name_key'),
    findByName,
    mapCurrentIds: async executor => {
      const rows = await executor.queryRows<{ id: string; item_id: string }>(
        `SELECT id, item_id FROM catalog_alias WHERE table_name = ? AND item_id IN (SELECT id FROM ${mapping.table})
         UNION ALL SELECT id, id FROM ${mapping.table}`,
        [mapping.table],
      );
      return new Map(rows.map(row => [row.id, row.item_id]));
    },
    addItem: async (transaction, item, now) => {
      const existingItem = await findByName(transaction, item.name);
      if (existingItem && !existingItem.isHidden) return existingItem;
      const visibleItem = { ...(existingItem ?? item), isHidden: false };
      await repository.saveRecord(transaction, visibleItem, now);
      return visibleItem;
    },
  };
}
