import type { TaskOptions } from '../../task/task';

export interface ImportRow {
  /** The 1-based line of the file on which the row starts, or the row number of a sheet. */
  lineNumber: number;
  cells: string[];
}

export interface RowChunk {
  cellRows: string[][];
  lineNumbers: number[];
  /** The fraction of the source that precedes the chunk's end. */
  fraction: number;
}

/** Holds no rows: each pass parses the source again, so that memory does not grow with the number of cells. */
export interface ImportTable {
  headers: string[];
  rowCount: number;
  /** For each column, the start of its first filled cells. */
  columnSamples: string[][];
  /** The start of each cell of the first rows. */
  rowSamples: string[][];
  /** Visits the non-empty rows below the header, yielding to the UI. It awaits a promise that `visitRow` returns. */
  forEachRow(task: TaskOptions, visitRow: (row: ImportRow) => void | Promise<void>): Promise<void>;
}
