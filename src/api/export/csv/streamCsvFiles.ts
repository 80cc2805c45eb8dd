import Papa from 'papaparse';

import type { DateRange } from '../../../utils/date/types';
import { reportProgress, type TaskOptions } from '../../../utils/task/task';
import type { SqlExecutor } from '../../database/Database';
import type { SqlRow } from '../../platform/SqlDatabase';
import { CSV_DEFINITIONS } from './csvDefinitions';
import { countCsvRows, CSV_PAGE_SIZE, forEachCsvPage } from './csvQueries';

/** Excel assumes a legacy encoding without it. */
export const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

/** Matches text that a spreadsheet would evaluate. papaparse's default pattern misses a cell with a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r\n＝＋－＠]/;

function formatLines(headers: string[], rows: SqlRow[]): string {
  const options = { header: false, newline: LINE_BREAK, escapeFormulae: FORMULA_PREFIX };
  return Papa.unparse({ fields: headers, data: rows }, options) + LINE_BREAK;
}

/** Passes the text of each CSV file to `writeChunk`, in order, one page at a time. A null `range` selects every row. */
export async function streamCsvFiles(
  executor: SqlExecutor,
  range: DateRange | null,
  writeChunk: (fileName: string, text: string) => Promise<void> | void,
  task: TaskOptions,
): Promise<void> {
  const totalRowCount = await countCsvRows(executor, range);
  let writtenRowCount = 0;
  let reportedRowCount = 0;
  for (const definition of CSV_DEFINITIONS) {
    const headers = Object.keys(definition.columns);
    let prefix = BYTE_ORDER_MARK + headers.join(',') + LINE_BREAK;
    await forEachCsvPage(executor, definition, range, async rows => {
      await writeChunk(definition.fileName, prefix + (rows.length > 0 ? formatLines(headers, rows) : ''));
      prefix = '';
      writtenRowCount += rows.length;
      // A yield costs a frame, so short files share one.
      if (writtenRowCount - reportedRowCount < CSV_PAGE_SIZE) return;
      reportedRowCount = writtenRowCount;
      await reportProgress(task, Math.min(1, writtenRowCount / totalRowCount));
    });
  }
  await reportProgress(task, 1);
}
