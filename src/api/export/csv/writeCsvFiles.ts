import type { DateRange } from '../../../utils/date/types';
import type { TaskOptions } from '../../../utils/task/task';
import type { SqlExecutor } from '../../database/Database';
import type { FileStore } from '../../platform/FileStore';
import { streamCsvFiles } from './streamCsvFiles';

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
    (fileName, text) => fileStore.appendText(`${directory}/${fileName}`, text),
    task,
  );
}
