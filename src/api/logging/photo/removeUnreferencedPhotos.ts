import { getJournalPath } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import { filterUnreferencedPaths } from './photoRepository';

/** Returns those of `relativePaths` that can be removed. During a repair none can, because rows may be missing. */
export async function filterRemovablePaths(
  { database, repairStore }: JournalContext,
  relativePaths: readonly string[],
): Promise<string[]> {
  return relativePaths.length === 0 || (await repairStore.loadState())
    ? []
    : filterUnreferencedPaths(database, relativePaths);
}

/** Removes the files among `relativePaths` that belong to no entry and no draft. It never rejects. */
export async function removeUnreferencedPhotos(
  context: JournalContext,
  relativePaths: readonly string[],
): Promise<void> {
  const { errorReporter, fileStore } = context;
  // A failure must not fail the write that preceded it, and the next launch removes the remaining files.
  for (const path of (await filterRemovablePaths(context, relativePaths).catch(errorReporter.reportError)) ?? []) {
    await fileStore.removePath(getJournalPath(fileStore, path)).catch(errorReporter.reportError);
  }
}
