import Papa from 'papaparse';

import { reportProgress, type TaskOptions } from '../task/task';
import { normalizeName } from '../text/names';
import {
  assertCountWithinLimit,
  ImportRefusedError,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROW_LENGTH,
  MAX_IMPORT_ROWS,
  MAX_IMPORT_ROWS_WITH_EMPTY,
} from './importLimits';
import { locateHeader } from './locateHeader';
import { isDateCell } from './parseDateCell';
import type { ImportRow, ImportTable } from './types';

const CHUNK_CHARACTER_COUNT = 128 * 1024;

const QUOTE_ERROR_TEXT = 'a quotation mark (") that is misplaced or never closed. Correct it and save the file again.';

/** Returns whether `cell` holds a row of the table, as it does between two ditto marks. */
function containsRow(cell: string, delimiter: string): boolean {
  const laterLines = cell.split('\n').slice(1);
  return laterLines.some(
    line =>
      line.includes(delimiter) && !line.includes(`${delimiter} `) && isDateCell(line.slice(0, line.indexOf(delimiter))),
  );
}

function countFilledColumns(cells: readonly string[]): number {
  let count = cells.length;
  while (count > 0 && !cells[count - 1]?.trim()) count -= 1;
  return count;
}

/** Turns `a, "b, c"` into `a,"b, c"`. papaparse reads a quotation mark after a space as text. */
function removeSpaceBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(^|${delimiter}) *("[^"]*(?:""[^"]*)*") *(?=${delimiter}|$)`, 'gm'), '$1$2');
}

/** Calls `handleChunk` for each part of `text`, and yields to the UI between parts. */
function parseInChunks(
  text: string,
  delimiter: string,
  task: TaskOptions,
  handleChunk: (chunk: Papa.ParseResult<string[]>) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // The typings allow `chunk` only for files, but papaparse documents it for strings too.
    Papa.parse<string[]>(text as unknown as Papa.LocalFile, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_CHARACTER_COUNT,
      chunk: async (chunk, parser) => {
        parser.pause();
        try {
          handleChunk(chunk);
          await reportProgress(task, chunk.meta.cursor / text.length);
          parser.resume();
        } catch (error) {
          reject(error);
        }
      },
      complete: () => resolve(),
    });
  });
}

/** Parses the text of a CSV file. Throws ImportRefusedError if it holds no table or exceeds a limit. */
export async function parseTable(fileText: string, task: TaskOptions = {}): Promise<ImportTable> {
  const text = fileText.replace(/\r\n?/g, '\n');
  if (!/\S/.test(text)) throw new ImportRefusedError('This file is empty.');
  await reportProgress(task, 0);
  const header = locateHeader(text);

  let headers: string[] = [];
  const rows: ImportRow[] = [];
  let rowIndex = 0;
  let lineNumber = 1;
  let chunkCount = 0;
  await parseInChunks(
    removeSpaceBeforeQuotes(text, header.delimiter),
    header.delimiter,
    task,
    ({ data, errors, meta }) => {
      const malformedIndex = errors[0]?.row;
      data.forEach((cells, indexInChunk) => {
        const rowText = cells.join('');
        const isMultiline = rowText.includes('\n');
        if (
          indexInChunk === malformedIndex ||
          (isMultiline && cells.some(cell => containsRow(cell, header.delimiter)))
        ) {
          throw new ImportRefusedError(`Line ${lineNumber} has ${QUOTE_ERROR_TEXT}`);
        }
        if (rowIndex === header.rowIndex) headers = cells.map(normalizeName);
        else if (rowIndex > header.rowIndex && rowText.trim()) rows.push({ lineNumber, cells });
        rowIndex += 1;
        lineNumber += isMultiline ? rowText.split('\n').length : 1;
      });
      assertCountWithinLimit(rows.length, MAX_IMPORT_ROWS, 'rows');
      assertCountWithinLimit(rowIndex, MAX_IMPORT_ROWS_WITH_EMPTY, 'lines', 'Delete the empty ones and save it again.');
      // papaparse parses an unfinished row again with each chunk, which takes quadratic time.
      chunkCount += 1;
      if (chunkCount * CHUNK_CHARACTER_COUNT - meta.cursor > MAX_IMPORT_ROW_LENGTH + CHUNK_CHARACTER_COUNT) {
        throw new ImportRefusedError(`Line ${lineNumber} is too long, or has ${QUOTE_ERROR_TEXT}`);
      }
    },
  );

  // Trailing columns with neither a name nor a value are padding.
  let columnCount = countFilledColumns(headers);
  for (const { cells } of columnCount < headers.length ? rows : [])
    columnCount = Math.max(columnCount, countFilledColumns(cells));
  headers.splice(columnCount);
  assertCountWithinLimit(headers.length, MAX_IMPORT_COLUMNS, 'columns');
  if (rows.length === 0) throw new ImportRefusedError('This file has column names but no rows below them.');
  return { headers, rows };
}
