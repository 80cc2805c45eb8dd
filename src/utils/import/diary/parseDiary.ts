import { getToday } from '../../date/recordTime';
import type { Clock, LocalDate } from '../../date/types';
import type { Symptom } from '../../logging/entry/types';
import { createSubtask, type TaskOptions } from '../../task/task';
import { assertCountWithinLimit, MAX_IMPORT_ENTRIES } from '../importLimits';
import { createSymptomFinder } from '../mapping/createSymptomFinder';
import type { ImportMapping } from '../mapping/types';
import type { ImportRow, ImportTable } from '../table/types';
import { createDoseCollector, type DoseSummary } from './createDoseCollector';
import { createRowReader, type RowContent } from './createRowReader';
import { EntryIndex } from './EntryIndex';
import { resolveColumns } from './resolveColumns';
import { type SkippedGroup, SkippedRows } from './SkippedRows';
import { surveyTable, type TableSurvey } from './surveyTable';

/** A table as `mapping` reads it. While any of `listQuestions` is open, its records are provisional. */
export interface ParsedDiary extends TableSurvey, DoseSummary {
  table: ImportTable;
  mapping: ImportMapping;
  /** Gives the notes, organs and triggers that `entries` does not hold. */
  readRow(row: ImportRow): RowContent;
  entries: EntryIndex;
  /** By source date. */
  sleepRatings: Map<LocalDate, { lineNumber: number; sleepQuality: number }>;
  skippedGroups: SkippedGroup[];
}

/** Reads every row of `table` into records or a reason. Throws ImportRefusedError where the user must act first. */
export async function parseDiary(
  table: ImportTable,
  mapping: ImportMapping,
  { clock, symptoms }: { clock: Clock; symptoms: readonly Symptom[] },
  task: TaskOptions = {},
): Promise<ParsedDiary> {
  const columns = resolveColumns(table.headers, mapping);
  const surveyContext = { today: getToday(clock), findSymptom: createSymptomFinder(symptoms) };
  const survey = await surveyTable(table, mapping, columns, surveyContext, createSubtask(task, 0, 0.3));
  const readRow = createRowReader(table.headers, mapping, columns, survey, clock);

  const entries = new EntryIndex(Math.min(MAX_IMPORT_ENTRIES, table.rowCount * (columns.ratingColumns.length + 1)));
  const sleepRatings: ParsedDiary['sleepRatings'] = new Map();
  const skippedRows = new SkippedRows();
  const doseCollector = createDoseCollector(mapping, skippedRows);

  await table.forEachRow(createSubtask(task, 0.3, 0.95), row => {
    const { lineNumber } = row;
    const content = readRow(row);
    const { rowTime, ratings, sleepQuality } = content;
    for (const error of content.errors) skippedRows.addRow(lineNumber, error);
    assertCountWithinLimit(entries.entryCount + ratings.length + skippedRows.count, MAX_IMPORT_ENTRIES, 'ratings');
    if (!rowTime) return;
    doseCollector.addRow(lineNumber, rowTime, content.doseCells);
    if (ratings.length > 0) entries.addRow(lineNumber, rowTime, content);
    if (sleepQuality === null) return;
    const earlierRating = sleepRatings.get(rowTime.sourceDate);
    if (!earlierRating) sleepRatings.set(rowTime.sourceDate, { lineNumber, sleepQuality });
    else if (earlierRating.sleepQuality !== sleepQuality) {
      skippedRows.addRow(lineNumber, 'An earlier row gives this day another sleep quality.');
    }
  });

  for (const [date, { lineNumber }] of sleepRatings) {
    if (entries.countEntries(date) === 0) {
      skippedRows.addRow(lineNumber, 'The day has no symptom rating to keep its sleep quality with.');
    }
  }
  const doseSummary = await doseCollector.summarizeDoses(createSubtask(task, 0.95, 1));
  return {
    ...survey,
    ...doseSummary,
    table,
    mapping,
    readRow,
    entries,
    sleepRatings,
    skippedGroups: skippedRows.listGroups(),
  };
}
