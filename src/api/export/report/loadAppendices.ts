import type { DateRange } from '../../../utils/date/types';
import {
  AppendixLimitError,
  type AppendixSizes,
  MAX_REPORT_PHOTO_COUNT,
  validateAppendixSizes,
} from '../../../utils/export/appendixLimits';
import type { ReportData, ReportOptions, ReportPhoto } from '../../../utils/export/types';
import { reportProgress, type TaskOptions } from '../../../utils/task/task';
import { OLDEST_FIRST } from '../../database/timeColumns';
import { getJournalPath } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import { selectEntries } from '../../logging/entry/entryRepository';
import type { FileStore } from '../../platform/FileStore';

const NOTED_ENTRIES = `WHERE local_date BETWEEN ? AND ? AND notes <> ''`;

export async function measureAppendices(
  { database, fileStore }: JournalContext,
  { startDate, endDate }: DateRange,
): Promise<AppendixSizes> {
  const notes = await database.queryRow<Pick<AppendixSizes, 'noteCount' | 'noteCharacterCount'>>(
    `SELECT count(*) AS noteCount, total(length(notes)) AS noteCharacterCount FROM symptom_entry ${NOTED_ENTRIES}`,
    [startDate, endDate],
  );
  const photos = await database.queryRows<{ relativePath: string; photoCount: number }>(
    `SELECT relative_path AS relativePath, count(*) OVER () AS photoCount
     FROM photo CROSS JOIN symptom_entry ON symptom_entry.id = entry_id WHERE local_date BETWEEN ? AND ? LIMIT ?`,
    [startDate, endDate, MAX_REPORT_PHOTO_COUNT],
  );
  const fileSizes = await Promise.all(
    photos.map(photo => fileStore.getFileSize(getJournalPath(fileStore, photo.relativePath))),
  );
  return {
    noteCount: 0,
    noteCharacterCount: 0,
    ...notes,
    photoCount: photos[0]?.photoCount ?? 0,
    photoBytes: fileSizes.reduce((total: number, size) => total + (size ?? 0), 0),
  };
}

/** Web views detect an image's format from its bytes, so one media type serves every photo. */
async function readDataUri(fileStore: FileStore, relativePath: string): Promise<string | null> {
  const path = getJournalPath(fileStore, relativePath);
  return (await fileStore.getFileSize(path)) ? `data:image/jpeg;base64,${await fileStore.readBase64(path)}` : null;
}

/** Loads the appendices in `sectionIds`. Rejects with AppendixLimitError, before loading either, if one is too large. */
export async function loadAppendices(
  context: JournalContext,
  { range, sectionIds }: ReportOptions,
  task: TaskOptions,
): Promise<Pick<ReportData, 'notedEntries' | 'photos'>> {
  const limitMessage = validateAppendixSizes(await measureAppendices(context, range), sectionIds);
  if (limitMessage) throw new AppendixLimitError(limitMessage);

  const listEntries = (clauses: string): ReturnType<typeof selectEntries> =>
    selectEntries(context.database, `${clauses} ORDER BY ${OLDEST_FIRST}`, [range.startDate, range.endDate]);
  const notedEntries = sectionIds.includes('notes') ? await listEntries(NOTED_ENTRIES) : [];
  const photoEntries = sectionIds.includes('photos')
    ? await listEntries('WHERE local_date BETWEEN ? AND ? AND id IN (SELECT entry_id FROM photo)')
    : [];

  const photos: ReportPhoto[] = [];
  for (const [index, entry] of photoEntries.entries()) {
    await reportProgress(task, index / photoEntries.length);
    for (const { relativePath } of entry.photos)
      photos.push({ entry, dataUri: await readDataUri(context.fileStore, relativePath) });
  }
  return { notedEntries, photos };
}
