import type { SqlExecutor } from '../../database/Database';
import type { PropertyKey } from '../../database/propertyRepository';
import { CATALOG_TABLES, METADATA_TABLES, RECORD_TABLES } from '../../database/tableRegistry';

/** Whether each property belongs to the journal, as opposed to the phone that holds it. */
const IS_PROPERTY_RESTORED: Record<PropertyKey, boolean> = {
  'steroid-times': true,
  'watch-last-sync-at': false,
  'all-data-deleted-at': false,
  'latest-import': false,
  'timeline-rows': true,
  'repeat-symptoms': false,
};

const RESTORED_PROPERTY_KEYS = Object.entries(IS_PROPERTY_RESTORED).flatMap(([key, isRestored]) =>
  isRestored ? `'${key}'` : [],
);

function createUnionStatement(table: string, condition = 'true'): string {
  return `INSERT INTO main.${table} SELECT * FROM archive.${table} WHERE ${condition} ON CONFLICT DO NOTHING`;
}

const MERGE_STATEMENTS: Record<(typeof METADATA_TABLES)[number], string> = {
  organ: `UPDATE main.organ AS local SET last_used_at = incoming.last_used_at FROM archive.organ AS incoming
    WHERE incoming.id = local.id AND incoming.last_used_at > ifnull(local.last_used_at, 0)`,
  tombstone: createUnionStatement('tombstone'),
  journal_property: createUnionStatement('journal_property', `key IN (${RESTORED_PROPERTY_KEYS.join()})`),
  watch_receipt: createUnionStatement('watch_receipt'),
  rejected_watch_message: createUnionStatement('rejected_watch_message'),
};

/** A migrated medication shares its id with its first period, so only that period decides about the tombstone. */
const TOMBSTONED_TABLES = [
  ...CATALOG_TABLES,
  ...RECORD_TABLES.map(({ name }) => (name === 'medication' ? 'medication_period' : name)),
];

/** Call it after the records are merged. A row that exists then loses any tombstone. */
export async function mergeMetadata(transaction: SqlExecutor): Promise<void> {
  for (const table of METADATA_TABLES) await transaction.execute(MERGE_STATEMENTS[table]);
  for (const table of TOMBSTONED_TABLES) {
    await transaction.execute(
      `DELETE FROM main.tombstone WHERE EXISTS (SELECT 1 FROM main.${table} WHERE id = tombstone.id)`,
    );
  }
}
