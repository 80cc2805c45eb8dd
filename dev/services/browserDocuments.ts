import type { DocumentPicker } from '../../src/api/platform/DocumentPicker';
import type { DeliveryOutcome, OutgoingFile, ShareSheet } from '../../src/api/platform/ShareSheet';
import { chooseFiles } from './chooseFiles';
import { createFileUrl, splitPath, writeFile } from './opfs';

const URL_LIFETIME_MS = 60_000;

async function downloadFile({ path, mimeType }: OutgoingFile): Promise<DeliveryOutcome> {
  const href = await createFileUrl(path, mimeType);
  Object.assign(document.createElement('a'), { href, download: splitPath(path).name }).click();
  setTimeout(() => URL.revokeObjectURL(href), URL_LIFETIME_MS);
  return 'completed';
}

export const browserShareSheet: ShareSheet = { shareFile: downloadFile };

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles();
    if (!file) return null;
    return { name: file.name, sizeBytes: file.size, copyToPath: targetPath => writeFile(targetPath, file) };
  },
  saveDocument: downloadFile,
};
