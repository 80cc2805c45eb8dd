import { ORGAN_FILTER_NAMES, type OrganFilter } from '../../../utils/logging/entry/organs';
import { listTimelinePhotos, type PhotoPage } from '../../../utils/logging/photo/timeline';
import type { SqlExecutor } from '../../database/Database';
import { selectEntries } from '../entry/entryRepository';

const PHOTO_PAGE_SIZE = 48;

/** Returns the paths of the photos of the entry `entryId` and of its draft. */
export async function listEntryPhotoPaths(executor: SqlExecutor, entryId: string): Promise<string[]> {
  const rows = await executor.queryRows<{ path: string }>(
    `SELECT relative_path AS path FROM photo WHERE entry_id = ?
     UNION SELECT value ->> 'relativePath' FROM entry_draft, json_each(content, '$.photos') WHERE entry_id = ?`,
    [entryId, entryId],
  );
  return rows.map(row => row.path);
}

/** Returns those of `relativePaths` that belong to no entry and no draft. */
export async function filterUnreferencedPaths(
  executor: SqlExecutor,
  relativePaths: readonly string[],
): Promise<string[]> {
  const rows = await executor.queryRows<{ path: string }>(
    `SELECT value AS path FROM json_each(?) WHERE NOT EXISTS (SELECT 1 FROM photo WHERE relative_path = value)
     EXCEPT SELECT value ->> 'relativePath' FROM entry_draft, json_each(content, '$.photos')`,
    [JSON.stringify(relativePaths)],
  );
  return rows.map(row => row.path);
}

/** Returns the organs of the entries that have a photo. */
export async function listPhotoOrgans(executor: SqlExecutor): Promise<OrganFilter[]> {
  const rows = await executor.queryRows<{ organ: OrganFilter }>(
    `SELECT DISTINCT coalesce(organ_id, 'none') AS organ FROM photo CROSS JOIN entry_organ USING (entry_id)`,
  );
  return (Object.keys(ORGAN_FILTER_NAMES) as OrganFilter[]).filter(organ => rows.some(row => row.organ === organ));
}

/**
 * Returns one page of the photos of `organ`, or of all photos if it is null, newest entry first.
 * The join starts from `photo`, so that its cost does not grow with the entries that have none.
 */
export async function loadPhotoPage(
  executor: SqlExecutor,
  organ: OrganFilter | null,
  pageIndex: number,
): Promise<PhotoPage> {
  const keys = await executor.queryRows<{ entry_id: string; sort_index: number }>(
    `SELECT entry_id, sort_index FROM photo CROSS JOIN symptom_entry AS entry ON entry.id = entry_id
     WHERE ? IS NULL OR ? IN (SELECT coalesce(organ_id, 'none') FROM entry_organ WHERE entry_id = entry.id)
     ORDER BY local_date DESC, occurred_at DESC, entry_id DESC, sort_index LIMIT ? OFFSET ?`,
    [organ, organ, PHOTO_PAGE_SIZE + 1, pageIndex * PHOTO_PAGE_SIZE],
  );
  const hasNextPage = keys.splice(PHOTO_PAGE_SIZE).length > 0;
  const entries = await selectEntries(executor, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(keys.map(key => key.entry_id)),
  ]);
  const itemsByEntryId = new Map(entries.map(entry => [entry.id, listTimelinePhotos(entry)]));
  return { items: keys.flatMap(key => itemsByEntryId.get(key.entry_id)?.[key.sort_index] ?? []), hasNextPage };
}
