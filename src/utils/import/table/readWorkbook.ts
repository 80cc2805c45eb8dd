import { readXlsxFile, type Sheet, strFromU8, unzipSync, zipSync } from '../../libraries/workbook';
import { reportProgress, type TaskOptions } from '../../task/task';
import {
  assertCountWithinLimit,
  ImportRefusedError,
  MAX_WORKBOOK_CELLS,
  MAX_WORKBOOK_MEGABYTES,
} from '../importLimits';

/** The parts that hold cells and their formats, as opposed to charts, themes and pivot caches. */
const CELL_PART_PATTERN = /^xl\/(?!calcChain)(?:_rels\/|worksheets\/)?[^/]+\.xml(?:\.rels)?$/;

function rejectUnreadable(error: unknown): never {
  if (error instanceof ImportRefusedError) throw error;
  throw new ImportRefusedError(
    'This workbook is damaged, has a password, or is not an .xlsx file. Open it in your spreadsheet app and save a copy as .xlsx without a password.',
  );
}

function unzipCellParts(bytes: Uint8Array): Record<string, Uint8Array> {
  let sizeBytes = 0;
  try {
    return unzipSync(bytes, {
      filter: ({ name, size, originalSize }) => {
        if (!CELL_PART_PATTERN.test(name)) return false;
        sizeBytes += Math.max(size, originalSize);
        assertCountWithinLimit(sizeBytes / 2 ** 20, MAX_WORKBOOK_MEGABYTES, 'MB of cells once unpacked');
        return true;
      },
    });
  } catch (error) {
    return rejectUnreadable(error);
  }
}

/** Returns the number of cells that the library allocates for a sheet's `xml`, which one distant value can inflate. */
function countPaddedCells(xml: string): number {
  let [lastRowNumber, filledRowCount, filledColumnCount] = [0, 0, 0];
  const addressPattern = / r=["']([A-Z]*)(\d+)["'][^<>/]{0,200}(\/?)/g;
  for (let match; (match = addressPattern.exec(xml));) {
    const letters = match[1] ?? '';
    const rowNumber = Number(match[2]);
    lastRowNumber = Math.max(lastRowNumber, rowNumber);
    if (!letters || match[3]) continue;
    let columnNumber = 0;
    for (const letter of letters) columnNumber = columnNumber * 26 + parseInt(letter, 36) - 9;
    filledRowCount = Math.max(filledRowCount, rowNumber);
    filledColumnCount = Math.max(filledColumnCount, columnNumber);
  }
  return lastRowNumber + filledRowCount * filledColumnCount;
}

/** Reads every sheet of an .xlsx file. Throws ImportRefusedError if it is unreadable or exceeds a limit. */
export async function readWorkbook(bytes: Uint8Array, task: TaskOptions): Promise<Sheet[]> {
  const parts = unzipCellParts(bytes);
  await reportProgress(task, 0.1);
  const cellCount = Object.values(parts).reduce((sum, part) => sum + countPaddedCells(strFromU8(part, true)), 0);
  assertCountWithinLimit(
    cellCount,
    MAX_WORKBOOK_CELLS,
    'cells, counting empty ones',
    'Delete any value that is far below or beside the table.',
  );
  // The library inflates a large part in a Worker, which Hermes lacks. It needs none for an uncompressed archive.
  const uncompressedBytes = zipSync(parts, { level: 0 });
  await reportProgress(task, 0.3);
  return readXlsxFile(uncompressedBytes).catch(rejectUnreadable);
}
