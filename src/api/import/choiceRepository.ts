import type { Instant } from '../../utils/date/types';
import { type StoredMapping, storedMappingSchema } from '../../utils/import/mapping/storedMapping';
import { hashName } from '../../utils/import/plan/importIds';
import type { SymptomMatch } from '../../utils/import/plan/types';
import * as v from '../../utils/libraries/valibot';
import { ORGAN_IDS } from '../../utils/logging/entry/organs';
import { parseJson } from '../../utils/text/parseJson';
import type { SqlExecutor } from '../database/Database';
import { insertRows } from '../database/insertRows';
import { INCREASE_VERSION } from '../database/recordRepository';

const MAX_COMPARED_MAPPING_COUNT = 20;

const organIdsSchema = v.array(v.picklist(ORGAN_IDS));

/** Returns the match that each name had in its latest import, by the name's hash. */
export async function loadStoredMatches(executor: SqlExecutor): Promise<Map<string, SymptomMatch>> {
  const rows = await executor.queryRows<{ name_hash: string; symptom_id: string; organ_ids: string }>(
    'SELECT name_hash, symptom_id, organ_ids FROM import_match ORDER BY updated_at',
  );
  return new Map(
    rows.map(row => [
      row.name_hash,
      { symptomId: row.symptom_id, organIds: [...new Set(parseJson(row.organ_ids, organIdsSchema))] },
    ]),
  );
}

export async function saveMatches(
  transaction: SqlExecutor,
  matches: readonly (SymptomMatch & { nameHash: string })[],
  now: Instant,
): Promise<void> {
  await insertRows(
    transaction,
    'import_match',
    matches.map(({ nameHash, symptomId, organIds }) => ({
      name_hash: nameHash,
      updated_at: now,
      symptom_id: symptomId,
      organ_ids: JSON.stringify(organIds),
    })),
    `ON CONFLICT DO UPDATE SET symptom_id = excluded.symptom_id, organ_ids = excluded.organ_ids, ${INCREASE_VERSION}`,
  );
}

/** Returns the latest mappings, newest first. */
export async function listStoredMappings(executor: SqlExecutor): Promise<StoredMapping[]> {
  const rows = await executor.queryRows<{ content: string }>(
    `SELECT content FROM import_mapping ORDER BY updated_at DESC, rowid DESC LIMIT ${MAX_COMPARED_MAPPING_COUNT}`,
  );
  return rows.flatMap(({ content }) => parseJson(content, storedMappingSchema) ?? []);
}

export async function saveMapping(transaction: SqlExecutor, mapping: StoredMapping, now: Instant): Promise<void> {
  const headerHash = hashName('headers', JSON.stringify([...mapping.headerKeys].sort()));
  await insertRows(
    transaction,
    'import_mapping',
    [{ header_hash: headerHash, updated_at: now, content: JSON.stringify(mapping) }],
    `ON CONFLICT DO UPDATE SET content = excluded.content, ${INCREASE_VERSION}`,
  );
}
