import type { DateRange } from '../../../utils/date/types';
import type { TaskOptions } from '../../../utils/task/task';
import type { SqlExecutor } from '../../database/Database';
import type { FileStore } from '../../platform/FileStore';
import { BYTE_ORDER_MARK, streamCsvFiles } from './streamCsvFiles';

/** A string reaches iOS through NSString's UTF-8 decoder, which can drop a leading byte-order mark. */
function appendChunk(fileStore: FileStore, path: string, text: string): Promise<void> {
  return text.startsWith(BYTE_ORDER_MARK)
    ? fileStore.appendBytes(path, new TextEncoder().encode(text))
    : fileStore.appendText(path, text);
}

/** Writes every CSV file into `directory`, which is created and must hold none yet. A null `range` selects every row. */
export async function writeCsvFiles(
  executor: SqlExecutor,
  fileStore: FileStore,
  directory: string,
  range: DateRange | null,
  task: TaskOptions,
): Promise<void> {
  await fileStore.createDirectory(directory);
  await streamCsvFiles(
    executor,
    range,
    (fileName, text) => appendChunk(fileStore, `${directory}/${fileName}`, text),
    task,
  );
}
