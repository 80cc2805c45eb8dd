import type { SqlExecutor } from '../../database/Database';
import { selectTrustedVersion } from '../../database/timeColumns';

/** Call it after the catalogs are merged. For each name and each set of columns, the later import's choices win. */
export async function mergeImportChoices(transaction: SqlExecutor): Promise<void> {
  const isNewer = `${selectTrustedVersion(transaction, 'incoming.updated_at')} > ${selectTrustedVersion(transaction, 'local.updated_at')}`;
  await transaction.execute(
    `INSERT OR REPLACE INTO main.import_match (name_hash, updated_at, symptom_id, organ_ids)
     SELECT name_hash, incoming.updated_at, ifnull(local_id, incoming.symptom_id), incoming.organ_ids
     FROM archive.import_match AS incoming
     LEFT JOIN main.import_match AS local USING (name_hash)
     LEFT JOIN work.alias ON table_name = 'symptom' AND alias.id = incoming.symptom_id
     WHERE local.updated_at IS NULL OR ${isNewer}`,
  );
  await transaction.execute(
    `INSERT OR REPLACE INTO main.import_mapping (header_hash, updated_at, content)
     SELECT header_hash, incoming.updated_at, incoming.content
     FROM archive.import_mapping AS incoming LEFT JOIN main.import_mapping AS local USING (header_hash)
     WHERE local.updated_at IS NULL OR ${isNewer}`,
  );
}
