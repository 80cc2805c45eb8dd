import type { TaskOptions } from '../../task/task';
import { normalizeName } from '../../text/names';
import { isBlankCell, MAX_KEYWORD_LENGTH } from '../cellText';
import {
  assertCountWithinLimit,
  ImportRefusedError,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  MAX_IMPORT_ROWS_WITH_EMPTY,
} from '../importLimits';
import { createTimeSlicer } from '../timeSlices';
import type { ImportTable, RowChunk } from './types';

const SAMPLE_SIZE = 30;

function countFilledColumns(cells: readonly string[]): number {
  let count = cells.length;
  while (count > 0 && !cells[count - 1]?.trim()) count -= 1;
  return count;
}

function truncateCell(cell: string): string {
  return cell.trim().slice(0, MAX_KEYWORD_LENGTH);
}

/** Reads `readChunks` once, for its limits and samples. Throws ImportRefusedError if it holds no rows. */
export async function createTable(
  readChunks: () => Iterable<RowChunk>,
  header: { rowIndex: number; cells: readonly string[] },
  task: TaskOptions,
): Promise<ImportTable> {
  const forEachRow: ImportTable['forEachRow'] = async (passTask, visitRow) => {
    const { isExpired, yieldSlice } = createTimeSlicer(passTask);
    let rowIndex = 0;
    for (const { cellRows, lineNumbers, fraction } of readChunks()) {
      for (let index = 0; index < cellRows.length; index++) {
        const cells = cellRows[index] ?? [];
        if (rowIndex++ <= header.rowIndex || !cells.some(cell => cell && cell.trim())) continue;
        const pendingVisit = visitRow({ lineNumber: lineNumbers[index] ?? 0, cells });
        if (pendingVisit) await pendingVisit;
        if (isExpired()) await yieldSlice(fraction);
      }
      assertCountWithinLimit(rowIndex, MAX_IMPORT_ROWS_WITH_EMPTY, 'lines', 'Delete the empty ones and save it again.');
      if (isExpired()) await yieldSlice(fraction);
    }
    await yieldSlice(1);
  };

  // Trailing columns with neither a name nor a value are padding.
  let columnCount = countFilledColumns(header.cells);
  let rowCount = 0;
  const columnSamples = header.cells.slice(0, MAX_IMPORT_COLUMNS).map((): string[] => []);
  const rowSamples: string[][] = [];
  await forEachRow(task, ({ cells }) => {
    if (columnCount < header.cells.length) {
      columnCount = Math.min(header.cells.length, Math.max(columnCount, countFilledColumns(cells)));
    }
    assertCountWithinLimit(columnCount, MAX_IMPORT_COLUMNS, 'columns');
    assertCountWithinLimit((rowCount += 1), MAX_IMPORT_ROWS, 'rows');
    if (rowCount <= SAMPLE_SIZE) rowSamples.push(cells.slice(0, columnCount).map(truncateCell));
    for (let index = 0; index < columnCount; index++) {
      const cell = cells[index];
      const samples = columnSamples[index];
      if (cell && samples && samples.length < SAMPLE_SIZE && !isBlankCell(cell)) samples.push(truncateCell(cell));
    }
  });
  if (rowCount === 0) throw new ImportRefusedError('This file has column names but no rows below them.');
  const headers = header.cells.slice(0, columnCount).map(cell => normalizeName(truncateCell(cell)));
  return { headers, rowCount, columnSamples, rowSamples, forEachRow };
}
