import { isWrongCodeError } from '../../../utils/backup/ArchiveError';
import { MAX_ARCHIVE_BYTES } from '../../../utils/backup/archiveLimits';
import { NO_CHOICES, type RestoreChoices, type RestorePreview, type RestoreResult } from '../../../utils/backup/types';
import { createSerialQueue } from '../../../utils/task/createSerialQueue';
import { createSubtask, reportProgress, type TaskOptions } from '../../../utils/task/task';
import { assertIntegrity } from '../../database/corruption';
import { discardPaths } from '../../files/discardPaths';
import { createTemporaryDirectory } from '../../files/paths';
import type { JournalContext } from '../../JournalContext';
import type { PickedDocument } from '../../platform/DocumentPicker';
import { assertWithinLimit } from '../archive/archiveEntries';
import { assertFreeSpace } from '../archive/assertFreeSpace';
import { inspectArchive, type InspectedArchive, unpackArchive, type UnpackedArchive } from '../archive/unpackArchive';
import { hasRecords } from '../recordQueries';
import { loadRecoveryCode } from '../recoveryCodeStore';
import { finishRepair } from '../repair/repairJournal';
import { loadRestorePreview } from './loadRestorePreview';
import { mergeArchive } from './mergeArchive';
import { restoreSettings } from './restoreSettings';

/** One picked file, from its first check to its merge. Only `restoreJournal` changes the journal. */
export interface RestoreSession {
  fileName: string;
  /** Decrypts and verifies the file. After a wrong `recoveryCode`, it can be called again. */
  loadPreview(recoveryCode: string | undefined, task: TaskOptions): Promise<RestorePreview>;
  updatePreview(choices: RestoreChoices): Promise<RestorePreview>;
  /** Rejects, and changes nothing, unless `preview` has every answer and still says what will be due. */
  restoreJournal(preview: RestorePreview, task: TaskOptions): Promise<RestoreResult>;
  /** Waits for any running call, then removes every file of the session. It never rejects. */
  dispose(): Promise<void>;
}

export interface OpenedFile {
  session: RestoreSession;
  /** Null until the user has entered the recovery code. */
  preview: RestorePreview | null;
}

function createSession(
  context: JournalContext,
  fileName: string,
  directory: string,
  archive: InspectedArchive,
): RestoreSession {
  const enqueue = createSerialQueue();
  let content: UnpackedArchive | undefined;
  let recoveryCode: string | undefined;

  function getContent(): UnpackedArchive {
    if (!content) throw new Error(`loadPreview must resolve for ${fileName} before any other call`);
    return content;
  }

  return {
    fileName,
    loadPreview: (password, task) =>
      enqueue(async () => {
        await content?.dispose();
        // Every file is extracted and then stored. The database also has a working copy and a write-ahead log.
        await assertFreeSpace(context.fileStore, 2 * (archive.totalBytes + archive.databaseBytes));
        content = await unpackArchive(context, archive, { password, ...task });
        recoveryCode = password;
        return loadRestorePreview(context, content, NO_CHOICES);
      }),
    updatePreview: choices => enqueue(async () => loadRestorePreview(context, getContent(), choices)),
    restoreJournal: (preview, task) =>
      enqueue(async () => {
        const isNewJournal = !(await hasRecords(context.database));
        const result = await mergeArchive(context, getContent(), preview, task);
        const offer = await restoreSettings(context, { manifest: getContent().manifest, recoveryCode, isNewJournal });
        await finishRepair(context).catch(context.errorReporter.reportError);
        return { ...result, ...offer };
      }),
    dispose: () =>
      enqueue(async () => {
        await content?.dispose();
        await discardPaths(context, [directory]);
      }),
  };
}

/** Returns null if the backup needs a code other than the one that this phone keeps. */
async function loadPreviewWithStoredCode(
  { fileStore }: JournalContext,
  session: RestoreSession,
  task: TaskOptions,
): Promise<RestorePreview | null> {
  const storedCode = await loadRecoveryCode(fileStore);
  try {
    return storedCode === null ? null : await session.loadPreview(storedCode, task);
  } catch (error) {
    if (isWrongCodeError(error)) return null;
    throw error;
  }
}

/** Copies and checks `pickedDocument`. The caller disposes of the session; after a rejection no file remains. */
export async function openRestoreSession(
  context: JournalContext,
  pickedDocument: PickedDocument,
  task: TaskOptions,
): Promise<OpenedFile> {
  const { archiver, fileStore } = context;
  const sizeBytes = pickedDocument.sizeBytes ?? 0;
  assertWithinLimit('sizeBytes', sizeBytes, MAX_ARCHIVE_BYTES);
  await assertFreeSpace(fileStore, sizeBytes);
  await context.database.runExclusive(assertIntegrity);

  const directory = await createTemporaryDirectory(fileStore);
  let session: RestoreSession | undefined;
  try {
    const path = `${directory}/archive.zip`;
    await pickedDocument.copyToPath(path);
    const archive = await inspectArchive(archiver, path);
    await reportProgress(task, 0.1);
    session = createSession(context, pickedDocument.name, directory, archive);
    const previewTask = createSubtask(task, 0.1, 1);
    const preview = await (archive.isEncrypted
      ? loadPreviewWithStoredCode(context, session, previewTask)
      : session.loadPreview(undefined, previewTask));
    await reportProgress(task, 1);
    return { session, preview };
  } catch (error) {
    await (session?.dispose() ?? fileStore.removePath(directory));
    throw error;
  }
}
