import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { createId } from '../../utils/record/createId';
import { createTemporaryDirectory, DATABASE_FILE_NAME, getJournalPath, JOURNAL_DIRECTORY_NAME } from '../files/paths';
import type { SqlConnection, SqlDatabase } from '../platform/SqlDatabase';
import { fileStore } from './fileStore';
import { openSqlConnection } from './sqlConnection';

const journalDirectory = `${fileStore.documentDirectory}/${JOURNAL_DIRECTORY_NAME}`;

let journalConnection: SqlConnection | null = null;

function getRelativePath(baseDirectory: string, targetPath: string): string {
  if (targetPath.startsWith(`${baseDirectory}/`)) return targetPath.slice(baseDirectory.length + 1);
  return `../${getRelativePath(baseDirectory.slice(0, baseDirectory.lastIndexOf('/')), targetPath)}`;
}

async function listJournalFileNames(): Promise<string[]> {
  // The prefix also matches the -wal, -shm and -journal files.
  return (await fileStore.listDirectory(journalDirectory))
    .map(({ name }) => name)
    .filter(name => name.startsWith(DATABASE_FILE_NAME));
}

export const sqlDatabase: SqlDatabase = {
  async openJournal() {
    // When Android recreates the activity, App mounts again in the same JavaScript runtime.
    await journalConnection?.close();
    await fileStore.createDirectory(journalDirectory);
    // The library prepends `file://` without encoding. Android's exclusion is in data_extraction_rules.xml.
    if (Platform.OS === 'ios') await ReactNativeBlobUtil.ios.excludeFromBackupKey(encodeURI(journalDirectory));
    journalConnection = openSqlConnection(DATABASE_FILE_NAME, JOURNAL_DIRECTORY_NAME);
    return journalConnection;
  },

  async openSnapshot(sourcePath) {
    const directory = await createTemporaryDirectory(fileStore);
    const fileName = `${createId()}.sqlite`;
    const attachName = `${directory}/${fileName}`;
    const dispose = (): Promise<void> => fileStore.removePath(directory);
    try {
      await fileStore.copyFile(sourcePath, attachName);
      const connection = openSqlConnection(fileName, getRelativePath(fileStore.documentDirectory, directory));
      return { connection, attachName, dispose };
    } catch (error) {
      await dispose();
      throw error;
    }
  },

  async copyJournalFiles(targetDirectory) {
    for (const name of await listJournalFileNames()) {
      await fileStore.copyFile(getJournalPath(fileStore, name), `${targetDirectory}/${name}`);
    }
  },

  async removeJournalFiles() {
    for (const name of await listJournalFileNames()) await fileStore.removePath(getJournalPath(fileStore, name));
  },
};
