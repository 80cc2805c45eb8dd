import { assertCountWithinLimit, ImportRefusedError, MAX_IMPORT_MEGABYTES } from '../../utils/import/importLimits';
import { parseTable } from '../../utils/import/parseTable';
import { proposeMapping } from '../../utils/import/proposeMapping';
import type { ImportMapping, ImportTable } from '../../utils/import/types';
import type { Symptom } from '../../utils/logging/entry/types';
import type { TaskOptions } from '../../utils/task/task';
import { createTemporaryDirectory } from '../files/paths';
import type { JournalContext } from '../JournalContext';
import { symptomRepository } from '../logging/catalog/symptomRepository';
import type { PickedDocument } from '../platform/DocumentPicker';
import { type FileStore, InvalidEncodingError } from '../platform/FileStore';

const NOT_CSV_MESSAGE =
  'This file is a workbook, or its text is not UTF-8. Open it in your spreadsheet app, choose Save As or Export, pick “CSV UTF-8”, and import that file.';

export interface ImportFile {
  name: string;
  table: ImportTable;
  proposedMapping: ImportMapping;
  /** The journal's symptoms, to match names against. */
  symptoms: Symptom[];
}

function assertSizeWithinLimit(sizeBytes: number | null): void {
  assertCountWithinLimit((sizeBytes ?? 0) / 2 ** 20, MAX_IMPORT_MEGABYTES, 'MB of data');
}

async function readDocumentText(fileStore: FileStore, pickedDocument: PickedDocument): Promise<string> {
  assertSizeWithinLimit(pickedDocument.sizeBytes);
  // Android cannot copy an empty document.
  if (pickedDocument.sizeBytes === 0) return '';
  const directory = await createTemporaryDirectory(fileStore);
  try {
    const path = `${directory}/import.csv`;
    await pickedDocument.copyToPath(path);
    assertSizeWithinLimit(await fileStore.getFileSize(path));
    const text = await fileStore.readText(path);
    // UTF-16 without a byte-order mark is also valid UTF-8, with a NUL beside each letter.
    if (text.slice(0, 8).includes('\0')) throw new ImportRefusedError(NOT_CSV_MESSAGE);
    return text;
  } catch (error) {
    throw error instanceof InvalidEncodingError ? new ImportRefusedError(NOT_CSV_MESSAGE) : error;
  } finally {
    await fileStore.removePath(directory);
  }
}

export async function readImportFile(
  { database, fileStore }: JournalContext,
  pickedDocument: PickedDocument,
  task: TaskOptions,
): Promise<ImportFile> {
  const table = await parseTable(await readDocumentText(fileStore, pickedDocument), task);
  const symptoms = await symptomRepository.listItems(database);
  return { name: pickedDocument.name, table, proposedMapping: proposeMapping(table, symptoms), symptoms };
}
