import type { DateRange } from '../../../utils/date/types';
import {
  AppendixLimitError,
  type AppendixSizes,
  MAX_REPORT_PHOTO_COUNT,
  validateAppendixSizes,
} from '../../../utils/export/appendixLimits';
import type { ReportData, ReportNote, ReportOptions, ReportPhoto } from '../../../utils/export/types';
import { reportProgress, type TaskOptions } from '../../../utils/task/task';
import type { SqlExecutor } from '../../database/Database';
import {
  bindRange,
  fromTimeColumns,
  matchTimedRange,
  OLDEST_FIRST,
  type TimeColumns,
} from '../../database/timeColumns';
import { getJournalPath } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import type { FileStore } from '../../platform/FileStore';
import { listPhotoEntries, listRangePhotos } from '../photoSelection';

/** Returns the subquery of the notes of entries and day logs. It binds the range twice. */
function selectNotes(executor: SqlExecutor): string {
  const columns = 'id, occurred_at, utc_offset_minutes, local_date, notes';
  const condition = `${matchTimedRange(executor)} AND notes <> ''`;
  return `(SELECT ${columns}, symptom_id, severity FROM symptom_entry WHERE ${condition}
    UNION ALL SELECT ${columns}, NULL, NULL FROM day_log WHERE ${condition})`;
}

async function listNotes(executor: SqlExecutor, range: DateRange): Promise<ReportNote[]> {
  const rows = await executor.queryRows<TimeColumns & Omit<ReportNote, 'time'>>(
    `SELECT occurred_at, utc_offset_minutes, local_date, severity, notes AS text,
       (SELECT name FROM symptom WHERE symptom.id = symptom_id) AS symptomName
     FROM ${selectNotes(executor)} ORDER BY ${OLDEST_FIRST}`,
    bindRange(range, 2),
  );
  return rows.map(({ symptomName, severity, text, ...row }) => ({
    time: fromTimeColumns(row),
    symptomName,
    severity,
    text,
  }));
}

export async function measureAppendices(
  { database, fileStore }: JournalContext,
  range: DateRange,
  chosenPhotos: readonly { relativePath: string }[],
): Promise<AppendixSizes> {
  const notes = await database.queryRow<Pick<AppendixSizes, 'noteCount' | 'noteCharacterCount'>>(
    `SELECT count(*) AS noteCount, total(length(notes)) AS noteCharacterCount FROM ${selectNotes(database)}`,
    bindRange(range, 2),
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
): Promise<Pick<ReportData, 'notes' | 'photos'>> {
  const { database, fileStore } = context;
  const { range, sectionIds } = options;
  if (!sectionIds.includes('notes') && !sectionIds.includes('photos')) return { notes: [], photos: [] };
  const rangePhotos = sectionIds.includes('photos') ? await listRangePhotos(database, options) : [];
  const chosenPhotos = rangePhotos.filter(photo => photo.isChosen);
  const limitMessage = validateAppendixSizes(await measureAppendices(context, range, chosenPhotos), sectionIds);
  if (limitMessage) throw new AppendixLimitError(limitMessage);

  const notes = sectionIds.includes('notes') ? await listNotes(database, range) : [];
  const chosenIds = chosenPhotos.map(photo => photo.id);
  const photos: ReportPhoto[] = [];
  for (const entry of await listPhotoEntries(database, chosenIds)) {
    await reportProgress(task, photos.length / chosenIds.length);
    for (const { id, relativePath } of entry.photos) {
      if (chosenIds.includes(id)) photos.push({ entry, dataUri: await readDataUri(fileStore, relativePath) });
    }
  }
  return { notes, photos };
}
