import { SPECIALTIES } from '../../utils/care/visit/specialties';
import type { ReportOptions } from '../../utils/export/types';
import type { NamedSymptomEntry } from '../../utils/logging/entry/types';
import { listTimelinePhotos, type TimelinePhoto } from '../../utils/logging/photo/timeline';
import type { SqlExecutor } from '../database/Database';
import { bindRange, matchTimedRange, OLDEST_FIRST } from '../database/timeColumns';
import { selectEntries } from '../logging/entry/entryRepository';

export type PhotoScope = Pick<ReportOptions, 'range' | 'visit' | 'photoIds'>;

interface RangePhoto {
  id: string;
  relativePath: string;
  isChosen: boolean;
}

/**
 * Returns the photos of `range`, newest first. If `photoIds` is null, all are chosen, or for a specialty that
 * asks for photos, those of its organs.
 */
export async function listRangePhotos(
  executor: SqlExecutor,
  { range, visit, photoIds }: PhotoScope,
): Promise<RangePhoto[]> {
  const specialty = visit && SPECIALTIES[visit.specialty];
  const rows = await executor.queryRows<{ id: string; relativePath: string; hasOrgan: number }>(
    `SELECT photo.id, relative_path AS relativePath, EXISTS (
       SELECT 1 FROM entry_organ WHERE entry_id = entry.id AND +organ_id IN (SELECT value FROM json_each(?))) AS hasOrgan
     FROM photo CROSS JOIN symptom_entry AS entry ON entry.id = photo.entry_id
     WHERE ${matchTimedRange(executor)}
     ORDER BY local_date DESC, occurred_at DESC, entry.id DESC, sort_index`,
    [JSON.stringify(specialty?.organIds ?? []), ...bindRange(range)],
  );
  const chosenIds = photoIds && new Set(photoIds);
  return rows.map(({ id, relativePath, hasOrgan }) => ({
    id,
    relativePath,
    isChosen: chosenIds?.has(id) ?? (!specialty?.shouldIncludePhotos || hasOrgan === 1),
  }));
}

/** Returns the entries that have any of `photoIds`, oldest first. */
export function listPhotoEntries(executor: SqlExecutor, photoIds: readonly string[]): Promise<NamedSymptomEntry[]> {
  return selectEntries(
    executor,
    `WHERE id IN (SELECT entry_id FROM photo WHERE id IN (SELECT value FROM json_each(?))) ORDER BY ${OLDEST_FIRST}`,
    [JSON.stringify(photoIds)],
  );
}

/** Returns the photos `photoIds` with their captions, in that order. */
export async function listCaptionedPhotos(
  executor: SqlExecutor,
  photoIds: readonly string[],
): Promise<TimelinePhoto[]> {
  const items = (await listPhotoEntries(executor, photoIds)).flatMap(listTimelinePhotos);
  const itemsById = new Map(items.map(item => [item.photo.id, item]));
  return photoIds.flatMap(id => itemsById.get(id) ?? []);
}
