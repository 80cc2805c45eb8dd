import { createTemporaryDirectory } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import { ENTRY_SEPARATOR, ERROR_LOG_FILE_NAME } from './createErrorReporter';

/** Opens a copy of the log in the share sheet. Resolves to false if the user cancels. */
export async function shareErrorLog({ errorReporter, fileStore, shareSheet }: JournalContext): Promise<boolean> {
  const path = `${await createTemporaryDirectory(fileStore)}/${ERROR_LOG_FILE_NAME}`;
  await fileStore.writeText(path, (await errorReporter.listEntries()).join(ENTRY_SEPARATOR));
  return (await shareSheet.shareFile({ path, mimeType: 'text/plain' })) === 'completed';
}
