import { Platform } from 'react-native';

import { discardPaths } from '../files/discardPaths';
import { errorReporter } from './errorReporter';
import { fileStore } from './fileStore';

/** These libraries write to the system's temporary directory, and cannot be directed to `getTemporaryRoot`. */
const FILE_NAME_PATTERNS = {
  imagePicker: /^rn_image_picker_lib_temp_|\.(jpg|png|gif)$/,
  htmlToPdf: /\.pdf$/,
  documentPicker: /-Inbox$/,
};

type LibraryName = keyof typeof FILE_NAME_PATTERNS;

function getSystemTemporaryDirectory(): string {
  return Platform.OS === 'ios' ? `${fileStore.documentDirectory}/../tmp` : fileStore.cacheDirectory;
}

async function removeMatchingFiles(patterns: readonly RegExp[]): Promise<void> {
  const directory = getSystemTemporaryDirectory();
  const entries = (await fileStore.listDirectory(directory).catch(errorReporter.reportError)) ?? [];
  const matchingEntries = entries.filter(({ name }) => patterns.some(pattern => pattern.test(name)));
  await discardPaths(
    { errorReporter, fileStore },
    matchingEntries.map(({ name }) => `${directory}/${name}`),
  );
}

/** Removes the files that `libraryName` has written. It never rejects, because the next launch retries. */
export function removeLibraryTemporaryFiles(libraryName: LibraryName): Promise<void> {
  return removeMatchingFiles([FILE_NAME_PATTERNS[libraryName]]);
}

/** Removes the files of operations that were interrupted by process termination. It never rejects. */
export function removeAllLibraryTemporaryFiles(): Promise<void> {
  return removeMatchingFiles(Object.values(FILE_NAME_PATTERNS));
}
