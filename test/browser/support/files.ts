import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';
import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { extractText } from 'unpdf';

const DOWNLOAD_TIMEOUT_MS = 180_000;

export interface DownloadedFile {
  name: string;
  bytes: Buffer;
}

/** Returns the file that the app shares or saves as a result of `action`. */
export async function readDownload(page: Page, action: () => Promise<unknown>): Promise<DownloadedFile> {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: DOWNLOAD_TIMEOUT_MS }), action()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Answers the photo or document picker that `action` opens. */
export async function chooseFiles(
  page: Page,
  action: () => Promise<unknown>,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await fileChooser.setFiles(files);
}

/** Returns the text of each page, with each run of white space as one space. */
export async function readPdfPages(bytes: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map(pageText => pageText.replace(/\s+/g, ' ').trim());
}

/** Returns the content of each file by its path in the archive. */
export async function readZipEntries(bytes: Buffer, password?: string): Promise<Map<string, Buffer>> {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes)), { password, useWebWorkers: false });
  const contents = new Map<string, Buffer>();
  for (const entry of await reader.getEntries()) {
    if (!entry.directory) contents.set(entry.filename, Buffer.from(await entry.arrayBuffer()));
  }
  return contents;
}
