import { toByteArray } from 'base64-js';

import {
  assertCountWithinLimit,
  ImportRefusedError,
  MAX_IMPORT_MEGABYTES,
  MAX_WORKBOOK_MEGABYTES,
} from '../../utils/import/importLimits';
import { proposeMapping } from '../../utils/import/mapping/proposeMapping';
import type { ImportMapping } from '../../utils/import/mapping/types';
import { parseCsv } from '../../utils/import/table/parseCsv';
import { parseSheet } from '../../utils/import/table/parseSheet';
import type { ImportTable } from '../../utils/import/table/types';
import { createSubtask, reportProgress, type TaskOptions } from '../../utils/task/task';
import { createTemporaryDirectory } from '../files/paths';
import type { JournalContext } from '../JournalContext';
import { symptomRepository } from '../logging/catalog/symptomRepository';
import type { PickedDocument } from '../platform/DocumentPicker';
import { type FileStore, InvalidEncodingError } from '../platform/FileStore';

const NOT_UTF8_MESSAGE =
  'This file is not UTF-8 text, and its name does not end in .xlsx. Open it in your spreadsheet app, save or export it as an Excel workbook (.xlsx) or as “CSV UTF-8”, and choose that file.';

export interface ImportSheet {
  /** Empty for a CSV file. */
  name: string;
  table: ImportTable;
  /** What the file alone suggests. */
  proposedMapping: ImportMapping;
}

export interface ImportFile {
  name: string;
  sheets: [ImportSheet, ...ImportSheet[]];
  /** The sheets of a workbook that hold no diary. `reason` is user-facing. */
  refusedSheets: { name: string; reason: string }[];
}

interface SheetSource {
  name: string;
  parseTable(task: TaskOptions): Promise<ImportTable>;
}

async function readDocument(
  fileStore: FileStore,
  pickedDocument: PickedDocument,
  maxMegabytes: number,
  readPath: (path: string) => Promise<string>,
): Promise<string> {
  const assertSize = (sizeBytes: number | null): void =>
    assertCountWithinLimit((sizeBytes ?? 0) / 2 ** 20, maxMegabytes, 'MB of data');
  assertSize(pickedDocument.sizeBytes);
  // Android cannot copy an empty document.
  if (pickedDocument.sizeBytes === 0) throw new ImportRefusedError('This file is empty.');
  const directory = await createTemporaryDirectory(fileStore);
  try {
    const path = `${directory}/import`;
    await pickedDocument.copyToPath(path);
    assertSize(await fileStore.getFileSize(path));
    return await readPath(path);
  } catch (error) {
    throw error instanceof InvalidEncodingError ? new ImportRefusedError(NOT_UTF8_MESSAGE) : error;
  } finally {
    await fileStore.removePath(directory);
  }
}

async function openCsv(fileStore: FileStore, pickedDocument: PickedDocument): Promise<SheetSource[]> {
  const text = await readDocument(fileStore, pickedDocument, MAX_IMPORT_MEGABYTES, fileStore.readText);
  // UTF-16 without a byte-order mark is also valid UTF-8, with a NUL beside each letter.
  if (text.slice(0, 8).includes('\0')) throw new ImportRefusedError(NOT_UTF8_MESSAGE);
  return [{ name: '', parseTable: task => parseCsv(text, task) }];
}

async function openWorkbook(
  fileStore: FileStore,
  pickedDocument: PickedDocument,
  task: TaskOptions,
): Promise<SheetSource[]> {
  const bytes = toByteArray(
    await readDocument(fileStore, pickedDocument, MAX_WORKBOOK_MEGABYTES, fileStore.readBase64),
  );
  const { readWorkbook } = await import('../../utils/import/table/readWorkbook');
  await reportProgress(task, 0);
  const sheets = await readWorkbook(bytes, task);
  return sheets.map(({ sheet, data }) => ({ name: sheet, parseTable: sheetTask => parseSheet(data, sheetTask) }));
}

/** Reads a CSV file or an .xlsx workbook. Throws ImportRefusedError if it holds no diary or exceeds a limit. */
export async function readImportFile(
  { database, fileStore }: JournalContext,
  pickedDocument: PickedDocument,
  task: TaskOptions,
): Promise<ImportFile> {
  const sources = /\.xls[xm]$/i.test(pickedDocument.name)
    ? await openWorkbook(fileStore, pickedDocument, createSubtask(task, 0, 0.3))
    : await openCsv(fileStore, pickedDocument);
  const symptoms = await symptomRepository.listItems(database);
  const sheets: ImportSheet[] = [];
  const refusedSheets: ImportFile['refusedSheets'] = [];
  for (const [index, { name, parseTable }] of sources.entries()) {
    const sheetTask = createSubtask(createSubtask(task, 0.3, 1), index / sources.length, (index + 1) / sources.length);
    try {
      const table = await parseTable(createSubtask(sheetTask, 0, 0.9));
      const proposedMapping = await proposeMapping(table, symptoms, createSubtask(sheetTask, 0.9, 1));
      sheets.push({ name, table, proposedMapping });
    } catch (error) {
      if (!(error instanceof ImportRefusedError)) throw error;
      refusedSheets.push({ name, reason: error.message });
    }
  }
  const [firstSheet, ...otherSheets] = sheets;
  if (!firstSheet) throw new ImportRefusedError(refusedSheets[0]?.reason ?? 'This file is empty.');
  return { name: pickedDocument.name, sheets: [firstSheet, ...otherSheets], refusedSheets };
}
