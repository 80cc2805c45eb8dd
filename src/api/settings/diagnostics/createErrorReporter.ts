import { version as appVersion } from '../../../../package.json';
import { formatLogEntry } from '../../../utils/settings/diagnostics/errorLog';
import { createSerialQueue } from '../../../utils/task/createSerialQueue';
import { readJournalText, writeJournalText } from '../../files/journalTextFiles';
import { getJournalPath } from '../../files/paths';
import type { ErrorReporter } from '../../platform/ErrorReporter';
import type { PlatformServices } from '../../platform/PlatformServices';

export const ERROR_LOG_FILE_NAME = 'firn-error-log.txt';
export const ENTRY_SEPARATOR = '\n\n';
export const MAX_ENTRY_COUNT = 50;

export function createErrorReporter({
  clock,
  fileStore,
}: Pick<PlatformServices, 'clock' | 'fileStore'>): ErrorReporter {
  const enqueue = createSerialQueue();
  const reportedErrors = new WeakSet<object>();

  async function readEntries(): Promise<string[]> {
    const text = await readJournalText(fileStore, ERROR_LOG_FILE_NAME);
    return text ? text.split(ENTRY_SEPARATOR) : [];
  }

  async function prependEntry(entry: string): Promise<void> {
    const entries = [entry, ...(await readEntries())].slice(0, MAX_ENTRY_COUNT);
    await writeJournalText(fileStore, ERROR_LOG_FILE_NAME, entries.join(ENTRY_SEPARATOR));
  }

  return {
    reportError(error) {
      const errorObject = Object(error) as object;
      if (reportedErrors.has(errorObject)) return;
      reportedErrors.add(errorObject);
      const entry = formatLogEntry(error, clock.getNow(), appVersion);
      // A failure to write the log has no other destination.
      enqueue(() => prependEntry(entry)).catch(() => undefined);
    },
    listEntries: () => enqueue(readEntries),
    clearEntries: () => enqueue(() => fileStore.removePath(getJournalPath(fileStore, ERROR_LOG_FILE_NAME))),
  };
}
