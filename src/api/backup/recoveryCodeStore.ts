import { generateRecoveryCode, parseRecoveryCode } from '../../utils/backup/recoveryCode';
import { readJournalText, writeJournalText } from '../files/journalTextFiles';
import { getJournalPath } from '../files/paths';
import type { FileStore } from '../platform/FileStore';

// The journal directory is excluded from cloud backups. Outside the database, the code is in no snapshot or export.
const CONFIRMED_FILE_NAME = 'recovery-code.txt';
const UNCONFIRMED_FILE_NAME = 'recovery-code-unconfirmed.txt';

/** Returns null if the file is missing or its write was interrupted. */
async function readCodeFile(fileStore: FileStore, fileName: string): Promise<string | null> {
  const text = await readJournalText(fileStore, fileName);
  return text === null ? null : (parseRecoveryCode(text).code ?? null);
}

/** Returns the code that the user has confirmed keeping, or null if there is none. */
export function loadRecoveryCode(fileStore: FileStore): Promise<string | null> {
  return readCodeFile(fileStore, CONFIRMED_FILE_NAME);
}

/** Returns the code to offer before the first backup. It is generated once, since the user may already have copied it. */
export async function loadUnconfirmedCode(fileStore: FileStore): Promise<string> {
  const storedCode = await readCodeFile(fileStore, UNCONFIRMED_FILE_NAME);
  if (storedCode !== null) return storedCode;
  const code = generateRecoveryCode();
  await writeJournalText(fileStore, UNCONFIRMED_FILE_NAME, code);
  return code;
}

/** Stores `code` for every later backup, unless a code is already confirmed. */
export async function confirmRecoveryCode(fileStore: FileStore, code: string): Promise<void> {
  if ((await loadRecoveryCode(fileStore)) === null) await writeJournalText(fileStore, CONFIRMED_FILE_NAME, code);
  await fileStore.removePath(getJournalPath(fileStore, UNCONFIRMED_FILE_NAME));
}
