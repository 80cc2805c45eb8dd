import type { TimelinePhoto } from '../../../utils/logging/photo/timeline';
import { getJournalPath } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';

export interface ResolvedPhoto extends TimelinePhoto {
  uri: string | null;
}

/** Resolves to null, and logs the error, if the file at `relativePath` cannot be opened. */
export function resolvePhotoUri(
  { fileStore, errorReporter }: JournalContext,
  relativePath: string,
): Promise<string | null> {
  return fileStore.getImageUri(getJournalPath(fileStore, relativePath)).catch((error: unknown) => {
    errorReporter.reportError(error);
    return null;
  });
}

export function resolvePhotoUris(context: JournalContext, items: readonly TimelinePhoto[]): Promise<ResolvedPhoto[]> {
  return Promise.all(
    items.map(async item => ({ ...item, uri: await resolvePhotoUri(context, item.photo.relativePath) })),
  );
}
