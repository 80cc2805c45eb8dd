import { formatCount } from '../text/format';

export const MAX_IMPORT_MEGABYTES = 50;
/** The size of a workbook's unpacked XML. It can all be one sheet, which the library parses in one blocking call. */
export const MAX_WORKBOOK_MEGABYTES = 5;
/** Rows times columns, summed over the sheets. The library pads each sheet to a rectangle. */
export const MAX_WORKBOOK_CELLS = 2_000_000;
export const MAX_WORKBOOK_SHEETS = 200;
export const MAX_IMPORT_ROWS = 500_000;
/** Empty rows count here. A spreadsheet app can pad a file to its own limit of 1,048,576. */
export const MAX_IMPORT_ROWS_WITH_EMPTY = 1_100_000;
export const MAX_IMPORT_ROW_LENGTH = 200_000;
export const MAX_IMPORT_COLUMNS = 500;
export const MAX_IMPORT_ENTRIES = 1_000_000;
/** A day's entries are compared with the journal's in one block. */
export const MAX_IMPORT_ENTRIES_PER_DAY = 2000;
/** The organs or triggers of one row. */
export const MAX_IMPORT_LIST_LENGTH = 100;
/** Applies to symptoms and to triggers. More distinct names than this indicate a misassigned column. */
export const MAX_IMPORT_NAMES = 1000;

/** The file cannot be imported as it is. `message` is user-facing and says what to do. */
export class ImportRefusedError extends Error {
  override name = 'ImportRefusedError';
}

export function assertCountWithinLimit(
  count: number,
  limit: number,
  pluralNoun: string,
  instructionText = 'Split it into smaller files and import them one by one.',
): void {
  if (count > limit) {
    throw new ImportRefusedError(
      `This file has more than ${formatCount(limit, pluralNoun, pluralNoun)}. ${instructionText}`,
    );
  }
}

export function describeImportError(error: unknown): string {
  return error instanceof ImportRefusedError ? error.message : 'Could not read this file. Try choosing it again.';
}
