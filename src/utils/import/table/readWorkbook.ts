import {
  readXlsxFile,
  type Sheet,
  strFromU8,
  strToU8,
  type UnzipFileFilter,
  type Unzipped,
  unzipSync,
  zipSync,
} from '../../libraries/workbook';
import { reportProgress, type TaskOptions } from '../../task/task';
import {
  assertCountWithinLimit,
  ImportRefusedError,
  MAX_WORKBOOK_CELLS,
  MAX_WORKBOOK_MEGABYTES,
  MAX_WORKBOOK_SHEETS,
} from '../importLimits';

/** The parts that hold cells and their formats, as opposed to charts, themes and pivot caches. */
const CELL_PART_PATTERN = /^xl\/(?!calcChain)(?:_rels\/|worksheets\/)?[^/]+\.xml(?:\.rels)?$/;
const SHEET_DIRECTORY = 'xl/worksheets/';
const EMPTY_SHEET = strToU8('<worksheet><sheetData/></worksheet>');
const BATCH_BYTES = 64 * 1024;

/** A file in the archive. */
interface Part {
  name: string;
  sizeBytes: number;
}

function rejectUnreadable(): never {
  throw new ImportRefusedError(
    'This workbook is damaged, has a password, or is not an .xlsx file. Open it in your spreadsheet app and save a copy as .xlsx without a password.',
  );
}

function assertSheetCount(sheetCount: number): void {
  assertCountWithinLimit(sheetCount, MAX_WORKBOOK_SHEETS, 'sheets');
}

/** Despite its type, the library returns no `data` for a sheet that is only a chart. */
function hasCells({ data }: Partial<Sheet>): boolean {
  return Boolean(data?.length);
}

function unzipParts(bytes: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch {
    return rejectUnreadable();
  }
}

function listCellParts(bytes: Uint8Array): Part[] {
  const parts: Part[] = [];
  unzipParts(bytes, ({ name, size, originalSize }) => {
    if (CELL_PART_PATTERN.test(name)) parts.push({ name, sizeBytes: Math.max(size, originalSize) });
    return false;
  });
  return parts;
}

function sumSizes(parts: readonly Part[]): number {
  return parts.reduce((sum, part) => sum + part.sizeBytes, 0);
}

/** Returns at least one batch. A part above `maxBytes` has its own. */
function splitIntoBatches(parts: readonly Part[], maxBytes: number): Part[][] {
  let batch: Part[] = [];
  const batches = [batch];
  for (const part of parts) {
    if (batch.length > 0 && sumSizes(batch) + part.sizeBytes > maxBytes) batches.push((batch = []));
    batch.push(part);
  }
  return batches;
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

/**
 * Reads the sheets of an .xlsx file that have cells. Throws ImportRefusedError if it is unreadable or exceeds a limit.
 * The library never yields, so each call gets a copy of the workbook in which only one batch of sheets is filled.
 */
export async function readWorkbook(bytes: Uint8Array, task: TaskOptions): Promise<Sheet[]> {
  const parts = listCellParts(bytes);
  const sheetParts = parts.filter(({ name }) => name.startsWith(SHEET_DIRECTORY));
  const sharedParts = parts.filter(({ name }) => !name.startsWith(SHEET_DIRECTORY));
  assertCountWithinLimit(sumSizes(parts) / 2 ** 20, MAX_WORKBOOK_MEGABYTES, 'MB of cells once unpacked');
  assertSheetCount(sheetParts.length);

  let cellCount = 0;
  function unzipWithinLimit(selectedParts: readonly Part[]): Unzipped {
    const names = new Set(selectedParts.map(({ name }) => name));
    const files = unzipParts(bytes, ({ name }) => names.has(name));
    for (const file of Object.values(files)) cellCount += countPaddedCells(strFromU8(file, true));
    assertCountWithinLimit(
      cellCount,
      MAX_WORKBOOK_CELLS,
      'cells, counting empty ones',
      'Delete any value that is far below or beside the table.',
    );
    return files;
  }

  const emptyWorkbook = unzipWithinLimit(sharedParts);
  for (const { name } of sheetParts) emptyWorkbook[name] = EMPTY_SHEET;
  // Every call parses the shared parts again, so batches grow with them, which keeps the total time linear.
  const batches = splitIntoBatches(sheetParts, Math.max(BATCH_BYTES, sumSizes(sharedParts)));
  let sheets: Sheet[] = [];
  for (const [batchIndex, batch] of batches.entries()) {
    await reportProgress(task, batchIndex / batches.length);
    // The library inflates a large part in a Worker, which Hermes lacks. It needs none for an uncompressed archive.
    const archive = zipSync({ ...emptyWorkbook, ...unzipWithinLimit(batch) }, { level: 0 });
    await reportProgress(task, (batchIndex + 0.3) / batches.length);
    const batchSheets = await readXlsxFile(archive).catch(rejectUnreadable);
    assertSheetCount(batchSheets.length);
    sheets = batchSheets.map((sheet, index) => (hasCells(sheet) ? sheet : (sheets[index] ?? sheet)));
  }
  return sheets.filter(hasCells);
}
