import { writeJournalText } from '../files/journalTextFiles';
import { getJournalPath } from '../files/paths';
import type { JournalContext } from '../JournalContext';
import type { FileStore } from '../platform/FileStore';
import { hasRecords } from './recordQueries';

const MARKER_FILE_NAME = 'journal-marker.txt';
const MARKER_TEXT = 'Firn has been used on this phone.\n';

/** This marker is outside the journal directory, so the iPhone's own backup carries it to a new phone. */
function getPortableMarkerPath(fileStore: FileStore): string {
  return `${fileStore.documentDirectory}/${MARKER_FILE_NAME}`;
}

async function hasPortableMarker(fileStore: FileStore): Promise<boolean> {
  return (await fileStore.getFileSize(getPortableMarkerPath(fileStore))) !== null;
}

/** This marker stays with the journal. */
export async function hasLocalMarker(fileStore: FileStore): Promise<boolean> {
  return (await fileStore.getFileSize(getJournalPath(fileStore, MARKER_FILE_NAME))) !== null;
}

/** Returns whether this phone was set up from the system backup of one whose journal has not been restored here. */
export async function isJournalOnPreviousPhone(fileStore: FileStore): Promise<boolean> {
  return (await hasPortableMarker(fileStore)) && !(await hasLocalMarker(fileStore));
}

/** Makes `isJournalOnPreviousPhone` false. */
export function writeLocalMarker(fileStore: FileStore): Promise<void> {
  return writeJournalText(fileStore, MARKER_FILE_NAME, MARKER_TEXT);
}

/** Writes both markers once the journal has its first record. */
export async function updateMarkers({ database, fileStore }: JournalContext): Promise<void> {
  if ((await hasPortableMarker(fileStore)) || !(await hasRecords(database))) return;
  await writeLocalMarker(fileStore);
  await fileStore.writeText(getPortableMarkerPath(fileStore), MARKER_TEXT);
}

export function removePortableMarker(fileStore: FileStore): Promise<void> {
  return fileStore.removePath(getPortableMarkerPath(fileStore));
}
