import fs from 'node:fs';

import Sqlite from 'better-sqlite3';
import JSZip from 'jszip';

import { type Manifest, parseManifest } from '../../src/api/backup/archive/manifest';
import { createBackup, createFullExport, type JournalArchive } from '../../src/api/backup/createArchives';
import { openRestoreSession } from '../../src/api/backup/restore/openRestoreSession';
import type { JournalContext } from '../../src/api/JournalContext';
import type { PickedDocument } from '../../src/api/platform/DocumentPicker';
import { listOpenQuestions } from '../../src/utils/backup/describeRestore';
import {
  NO_CHOICES,
  type RestoreAnswer,
  type RestoreChoices,
  type RestoreQuestion,
} from '../../src/utils/backup/types';
import type { TaskOptions } from '../../src/utils/task/task';

export const RECOVERY_CODE = 'ABCD-EFGH-IJKL-MNOP-2345';

export const ALL_RECORDS = { isAllSelected: true, toggledIds: [] };

function takeBytes({ path, directory }: JournalArchive): Buffer {
  const bytes = fs.readFileSync(path);
  fs.rmSync(directory, { recursive: true });
  return bytes;
}

export async function createBackupBytes(context: JournalContext): Promise<Buffer> {
  return takeBytes(await createBackup(context, RECOVERY_CODE, {}));
}

export async function createExportBytes(context: JournalContext, task: TaskOptions = {}): Promise<Buffer> {
  return takeBytes(await createFullExport(context, task));
}

/** Rewrites the unencrypted archive `bytes` after `edit` has changed its entries or its manifest. */
export async function editArchive(bytes: Buffer, edit: (zip: JSZip, manifest: Manifest) => unknown): Promise<Buffer> {
  const zip = await JSZip.loadAsync(bytes);
  const manifest = parseManifest((await zip.file('manifest.json')?.async('string')) ?? '');
  await edit(zip, manifest);
  return zip.file('manifest.json', JSON.stringify(manifest)).generateAsync({ type: 'nodebuffer' });
}

export function createPickedDocument(bytes: Uint8Array): PickedDocument {
  return { name: 'backup.zip', sizeBytes: bytes.length, copyToPath: async path => fs.writeFileSync(path, bytes) };
}

function rejectQuestion({ title }: RestoreQuestion): never {
  throw new Error(`getAnswer must give one of the options of the question ${title}`);
}

/** Runs every step of a restore, as the screen does. `getAnswer` answers each question that the preview asks. */
export async function restoreBytes(
  context: JournalContext,
  bytes: Uint8Array,
  {
    recoveryCode = RECOVERY_CODE,
    selections = {} as Partial<RestoreChoices['selections']>,
    getAnswer = rejectQuestion as (question: RestoreQuestion) => RestoreAnswer,
    mergeTask = {} as TaskOptions,
  } = {},
) {
  const { session, preview: initialPreview } = await openRestoreSession(context, createPickedDocument(bytes), {});
  try {
    let preview = initialPreview ?? (await session.loadPreview(recoveryCode, {}));
    const choices: RestoreChoices = { answers: {}, selections: { ...NO_CHOICES.selections, ...selections } };
    if (Object.keys(selections).length > 0) preview = await session.updatePreview(choices);
    for (let question; (question = listOpenQuestions(preview)[0]);) {
      choices.answers[question.id] = getAnswer(question);
      preview = await session.updatePreview(choices);
      if (listOpenQuestions(preview)[0]?.id === question.id) rejectQuestion(question);
    }
    return { preview, ...(await session.restoreJournal(preview, mergeTask)) };
  } finally {
    await session.dispose();
  }
}

/** Runs `sql` on the database file at `path`, with no constraint enforced. */
export function executeUnchecked(path: string, sql: string): void {
  const sqlite = new Sqlite(path).unsafeMode(true);
  sqlite.exec(`PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON; ${sql}`);
  sqlite.close();
}
