import type { Row, SheetData } from '../../libraries/workbook';
import type { TaskOptions } from '../../task/task';
import { createTable } from './createTable';
import { locateHeader, SEARCHED_ROW_COUNT } from './locateHeader';
import type { ImportTable, RowChunk } from './types';

const CHUNK_ROW_COUNT = 50;
/** A cell with only a time falls on day 0 of its workbook, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;
/** Hides the binary rounding error of a formula's result, as a spreadsheet does. */
const SIGNIFICANT_DIGIT_COUNT = 12;

function formatDateCell(date: Date): string {
  // The library returns the wall-clock time as UTC, up to 1 ms early.
  const text = new Date(Math.round(date.getTime() / 1000) * 1000).toJSON() as string | null;
  if (!text) return '#VALUE!';
  const [dateText, timeText] = [text.slice(0, 10), text.slice(11, 16)];
  if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) return timeText;
  return timeText !== '00:00' ? `${dateText} ${timeText}` : dateText;
}

function formatCell(cell: Row[number]): string {
  if (cell instanceof Date) return formatDateCell(cell);
  return String(typeof cell === 'number' ? Number(cell.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : (cell ?? ''));
}

function formatRow(cells: Row): string[] {
  return cells.map(formatCell);
}

function* readSheetChunks(data: SheetData): Generator<RowChunk> {
  for (let offset = 0; offset < data.length; offset += CHUNK_ROW_COUNT) {
    const cellRows = data.slice(offset, offset + CHUNK_ROW_COUNT).map(formatRow);
    const lineNumbers = cellRows.map((_cells, index) => offset + index + 1);
    yield { cellRows, lineNumbers, fraction: (offset + cellRows.length) / data.length };
  }
}

/** Returns a sheet's cells as the text of an equal CSV file. Throws ImportRefusedError if it holds no table. */
export async function parseSheet(data: SheetData, task: TaskOptions): Promise<ImportTable> {
  const grid = data.slice(0, SEARCHED_ROW_COUNT).map(formatRow);
  const { rowIndex } = locateHeader([grid]);
  return createTable(() => readSheetChunks(data), { rowIndex, cells: grid[rowIndex] ?? [] }, task);
}
