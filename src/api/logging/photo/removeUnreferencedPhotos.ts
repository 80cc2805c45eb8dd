import { getJournalPath } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import { filterUnreferencedPaths } from './photoRepository';

/** Removes the files among `relativePaths` that belong to no entry and no draft. It never rejects. */
export async function removeUnreferencedPhotos(
  { database, errorReporter, fileStore }: JournalContext,
  relativePaths: readonly string[],
): Promise<void> {
  if (relativePaths.length === 0) return;
  // A failure must not fail the write that preceded it, and the next launch removes the remaining files.
  const unreferencedPaths =
    (await filterUnreferencedPaths(database, relativePaths).catch(errorReporter.reportError)) ?? [];
  await Promise.allSettled(unreferencedPaths.map(path => fileStore.removePath(getJournalPath(fileStore, path))));
}
