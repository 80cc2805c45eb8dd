import type { PlatformServices } from '../platform/PlatformServices';

/** Removes temporary or unreferenced files. A failure is reported and not thrown, because the next launch retries. */
export async function discardPaths(
  { errorReporter, fileStore }: Pick<PlatformServices, 'errorReporter' | 'fileStore'>,
  paths: readonly string[],
): Promise<void> {
  await Promise.all(paths.map(path => fileStore.removePath(path).catch(errorReporter.reportError)));
}
