import type { DateRange } from '../../../utils/date/types';
import {
  AppendixLimitError,
  type AppendixSizes,
  MAX_REPORT_PHOTO_COUNT,
  validateAppendixSizes,
} from '../../../utils/export/appendixLimits';
import type { ReportData, ReportOptions, ReportPhoto } from '../../../utils/export/types';
import { reportProgress, type TaskOptions } from '../../../utils/task/task';
import type { SqlExecutor } from '../../database/Database';
import { excludeFutureDated, OLDEST_FIRST } from '../../database/timeColumns';
import { getJournalPath } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import { selectEntries } from '../../logging/entry/entryRepository';
import type { FileStore } from '../../platform/FileStore';
import { listPhotoEntries, listRangePhotos } from '../photoSelection';

function matchNotedEntries(executor: SqlExecutor): string {
  return `WHERE local_date BETWEEN ? AND ? AND notes <> '' AND ${excludeFutureDated(executor)}`;
}

export async function measureAppendices(
  { database, fileStore }: JournalContext,
  { startDate, endDate }: DateRange,
  chosenPhotos: readonly { relativePath: string }[],
): Promise<AppendixSizes> {
  const notes = await database.queryRow<Pick<AppendixSizes, 'noteCount' | 'noteCharacterCount'>>(
    `SELECT count(*) AS noteCount, total(length(notes)) AS noteCharacterCount FROM symptom_entry ${matchNotedEntries(database)}`,
    [startDate, endDate],
  );
  const fileSizes = await Promise.all(
    chosenPhotos
      .slice(0, MAX_REPORT_PHOTO_COUNT)
      .map(photo => fileStore.getFileSize(getJournalPath(fileStore, photo.relativePath))),
  );
  return {
    noteCount: 0,
    noteCharacterCount: 0,
    ...notes,
    photoCount: chosenPhotos.length,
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
  options: ReportOptions,
  task: TaskOptions,
): Promise<Pick<ReportData, 'notedEntries' | 'photos'>> {
  const { database, fileStore } = context;
  const { range, sectionIds } = options;
  if (!sectionIds.includes('notes') && !sectionIds.includes('photos')) return { notedEntries: [], photos: [] };
  const rangePhotos = sectionIds.includes('photos') ? await listRangePhotos(database, options) : [];
  const chosenPhotos = rangePhotos.filter(photo => photo.isChosen);
  const limitMessage = validateAppendixSizes(await measureAppendices(context, range, chosenPhotos), sectionIds);
  if (limitMessage) throw new AppendixLimitError(limitMessage);

  const notedEntries = sectionIds.includes('notes')
    ? await selectEntries(database, `${matchNotedEntries(database)} ORDER BY ${OLDEST_FIRST}`, [
        range.startDate,
        range.endDate,
      ])
    : [];
  const chosenIds = chosenPhotos.map(photo => photo.id);
  const photos: ReportPhoto[] = [];
  for (const entry of await listPhotoEntries(database, chosenIds)) {
    await reportProgress(task, photos.length / chosenIds.length);
    for (const { id, relativePath } of entry.photos) {
      if (chosenIds.includes(id)) photos.push({ entry, dataUri: await readDataUri(fileStore, relativePath) });
    }
  }
  return { notedEntries, photos };
}
