import Papa from 'papaparse';

import { reportProgress, type TaskOptions } from '../../task/task';
import { hasDateFormat } from '../date/parseDateCell';
import { ImportRefusedError, MAX_IMPORT_ROW_LENGTH } from '../importLimits';
import { createTable } from './createTable';
import { locateHeader, SEARCHED_ROW_COUNT } from './locateHeader';
import type { ImportRow, ImportTable, RowChunk } from './types';

const CHUNK_CHARACTER_COUNT = 16 * 1024;

const DELIMITERS = [',', ';', '\t'];

const QUOTE_ERROR_TEXT = 'a quotation mark (") that is misplaced or never closed. Correct it and save the file again.';

/** Returns whether `cell` holds a row of the table, as it does between two ditto marks. */
function containsRow(cell: string, delimiter: string): boolean {
  const laterLines = cell.split('\n', SEARCHED_ROW_COUNT).slice(1);
  return laterLines.some(
    line =>
      line.includes(delimiter) &&
      !line.includes(`${delimiter} `) &&
      hasDateFormat(line.slice(0, line.indexOf(delimiter))),
  );
}

/** Unifies line breaks, and turns `a, "b, c"` into `a,"b, c"`: papaparse reads a quotation mark after a space as text. */
function normalizeChunk(chunk: string, delimiter: string): string {
  const text = chunk.replace(/\r\n?/g, '\n');
  if (!text.includes(`${delimiter} "`)) return text;
  // The last quoted cell can continue in the next chunk.
  const quotedCell = `(^|${delimiter}) *("[^"]*(?:""[^"]*)*(?:"(?= *(?:${delimiter}|$))|(?![^])))`;
  return text.replace(new RegExp(quotedCell, 'gm'), '$1$2');
}

/** Parses `text` piece by piece, without ever copying it whole. */
function* readCsvChunks(text: string, delimiter: string): Generator<RowChunk> {
  let lineNumber = 1;
  let unfinishedRow = '';
  for (let offset = 0; offset < text.length;) {
    let endOffset = offset + Math.max(CHUNK_CHARACTER_COUNT, unfinishedRow.length >> 2);
    if (text[endOffset] === '\n') endOffset += 1;
    const isLastChunk = endOffset >= text.length;
    const chunk = normalizeChunk(unfinishedRow + text.slice(offset, endOffset) + (isLastChunk ? '\n' : ''), delimiter);
    const { data, errors } = Papa.parse<string[]>(chunk, { delimiter, newline: '\n' });
    if (!isLastChunk) {
      const lineCount = (data.pop() ?? []).join('').split('\n').length;
      unfinishedRow = chunk.split('\n').slice(-lineCount).join('\n');
    }
    const hasQuotes = chunk.includes('"');
    const malformedIndex = errors[0]?.row;
    const rows = data.map((cells, index): ImportRow => {
      const row = { lineNumber, cells };
      const lineCount = hasQuotes ? cells.join('').split('\n').length : 1;
      if (index === malformedIndex || (lineCount > 1 && cells.some(cell => containsRow(cell, delimiter)))) {
        throw new ImportRefusedError(`Line ${lineNumber} has ${QUOTE_ERROR_TEXT}`);
      }
      lineNumber += lineCount;
      return row;
    });
    if (unfinishedRow.length > MAX_IMPORT_ROW_LENGTH) {
      throw new ImportRefusedError(`Line ${lineNumber} is too long, or has ${QUOTE_ERROR_TEXT}`);
    }
    offset = endOffset;
    yield { rows, fraction: Math.min(1, offset / text.length) };
  }
}

/** Parses the text of a CSV file. Throws ImportRefusedError if it holds no table or exceeds a limit. */
export async function parseCsv(text: string, task: TaskOptions = {}): Promise<ImportTable> {
  const searchedText = text.slice(0, MAX_IMPORT_ROW_LENGTH);
  if (searchedText === text && !text.trim()) throw new ImportRefusedError('This file is empty.');
  await reportProgress(task, 0);
  // The header decides the delimiter, because a title row misleads papaparse about it.
  const grids = DELIMITERS.map(
    delimiter =>
      Papa.parse<string[]>(normalizeChunk(searchedText, delimiter), {
        delimiter,
        newline: '\n',
        preview: SEARCHED_ROW_COUNT,
      }).data,
  );
  const { gridIndex, rowIndex } = locateHeader(grids);
  const delimiter = DELIMITERS[gridIndex] ?? ',';
  const header = { rowIndex, cells: grids[gridIndex]?.[rowIndex] ?? [] };
  await reportProgress(task, 0);
  return createTable(() => readCsvChunks(text, delimiter), header, task);
}
