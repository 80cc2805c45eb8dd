import fs from 'node:fs';

import Sqlite from 'better-sqlite3';
import JSZip from 'jszip';

import { type Manifest, parseManifest } from '../../src/api/backup/archive/manifest';
import { createBackup, createFullExport, type JournalArchive } from '../../src/api/backup/createArchives';
import { openRestoreSession } from '../../src/api/backup/restore/openRestoreSession';
import type { JournalContext } from '../../src/api/JournalContext';
import type { PickedDocument } from '../../src/api/platform/DocumentPicker';
import type { TaskOptions } from '../../src/utils/task/task';

export const RECOVERY_CODE = 'ABCD-EFGH-IJKL-MNOP-2345';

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

/** Runs every step of a restore, as the screen does. */
export async function restoreBytes(
  context: JournalContext,
  bytes: Uint8Array,
  { recoveryCode = RECOVERY_CODE, shouldRestoreDeleted = false, mergeTask = {} as TaskOptions } = {},
) {
  const { session, preview: initialPreview } = await openRestoreSession(context, createPickedDocument(bytes), {});
  try {
    const preview = initialPreview ?? (await session.loadPreview(recoveryCode, {}));
    return { preview, ...(await session.restoreJournal({ shouldRestoreDeleted }, mergeTask)) };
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
