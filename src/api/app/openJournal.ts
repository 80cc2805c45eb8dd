import { DamagedJournalError } from '../database/corruption';
import { getTemporaryRoot } from '../files/paths';
import type { JournalContext } from '../JournalContext';
import { finishInterruptedDeletion } from '../settings/deletion/deleteAllData';

/** Makes the journal ready for the first screen. It rejects without changing a database that cannot be opened. */
export async function openJournal(context: JournalContext): Promise<void> {
  const { database, errorReporter, fileStore, repairStore } = context;
  await finishInterruptedDeletion(context);
  const repairState = await repairStore.loadState();
  if (repairState && repairState.status !== 'repaired') {
    throw new DamagedJournalError(`The repair status must be repaired, received ${repairState.status}`);
  }
  // A failed removal must not block the journal. The next launch repeats it.
  await Promise.all([
    database.open(),
    fileStore.removePath(getTemporaryRoot(fileStore)).catch(errorReporter.reportError),
  ]);
}
