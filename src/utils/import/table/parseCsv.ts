import Papa from 'papaparse';

import { reportProgress, type TaskOptions } from '../../task/task';
import { hasDateFormat } from '../date/parseDateCell';
import { ImportRefusedError, MAX_IMPORT_ROW_LENGTH } from '../importLimits';
import { createTable } from './createTable';
import { locateHeader, SEARCHED_ROW_COUNT } from './locateHeader';
import type { ImportTable, RowChunk } from './types';

const CHUNK_CHARACTER_COUNT = 48 * 1024;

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

/**
 * Turns a lone CR into LF, and `a, "b, c"` into `a,"b, c"`, since papaparse reads a quotation mark after a space as
 * text. A chunk with neither is not copied.
 */
function normalizeChunk(chunk: string, delimiter: string): string {
  const text = chunk.replace(/\r(?!\n)/g, '\n');
  if (!text.includes(`${delimiter} "`)) return text;
  // The last quoted cell can continue in the next chunk.
  const quotedCell = `(^|${delimiter}) *("[^"]*(?:""[^"]*)*(?:"(?= *(?:${delimiter}|$))|(?![^])))`;
  return text.replace(new RegExp(quotedCell, 'gm'), '$1$2');
}

/** It empties both of papaparse's arrays of rows, which its closures would keep until a full garbage collection. */
function parseChunk(chunk: string, delimiter: string): { cellRows: string[][]; malformedIndex: number | undefined } {
  const { data, errors } = Papa.parse<string[]>(normalizeChunk(chunk, delimiter), {
    delimiter,
    newline: '\n',
    complete: results => results.data.splice(0),
  });
  return { cellRows: data.splice(0), malformedIndex: errors[0]?.row };
}

function countLines(cells: readonly string[]): number {
  return cells.reduce((count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count), 1);
}

/** Returns the offset in `chunk` at which its last `lineCount` lines start. */
function findLastLines(chunk: string, lineCount: number): number {
  let offset = chunk.length;
  for (let remainingCount = lineCount; remainingCount > 0; remainingCount--) {
    const searchOffset = offset - (chunk.startsWith('\r\n', offset - 1) ? 2 : 1);
    if (searchOffset < 0) return 0;
    const lineFeedOffset = chunk.lastIndexOf('\n', searchOffset);
    offset = lineFeedOffset + 1 + chunk.slice(lineFeedOffset + 1, searchOffset + 1).lastIndexOf('\r');
  }
  return offset + 1;
}

/** Parses `text` piece by piece, without ever copying it whole. The last cell of a row can end with a CR. */
function* readCsvChunks(text: string, delimiter: string): Generator<RowChunk> {
  let lineNumber = 1;
  let [offset, endOffset] = [0, 0];
  while (endOffset < text.length) {
    // An unfinished row is parsed again with the next chunk, which therefore grows with it.
    endOffset += Math.max(CHUNK_CHARACTER_COUNT, (endOffset - offset) >> 1);
    if (text[endOffset] === '\n') endOffset += 1;
    const isLastChunk = endOffset >= text.length;
    const chunk = text.slice(offset, endOffset) + (isLastChunk ? '\n' : '');
    const { cellRows, malformedIndex } = parseChunk(chunk, delimiter);
    offset += isLastChunk ? chunk.length : findLastLines(chunk, countLines(cellRows.pop() ?? []));
    const hasQuotes = chunk.includes('"');
    const lineNumbers = cellRows.map((cells, index) => {
      const lineCount = hasQuotes ? countLines(cells) : 1;
      if (index === malformedIndex || (lineCount > 1 && cells.some(cell => containsRow(cell, delimiter)))) {
        throw new ImportRefusedError(`Line ${lineNumber} has ${QUOTE_ERROR_TEXT}`);
      }
      if (lineCount > 1) cellRows[index] = cells.map(cell => cell.replaceAll('\r', ''));
      lineNumber += lineCount;
      return lineNumber - lineCount;
    });
    if (endOffset - offset > MAX_IMPORT_ROW_LENGTH) {
      throw new ImportRefusedError(`Line ${lineNumber} is too long, or has ${QUOTE_ERROR_TEXT}`);
    }
    yield { cellRows, lineNumbers, fraction: Math.min(1, offset / text.length) };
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
