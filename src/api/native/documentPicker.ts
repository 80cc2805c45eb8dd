import { errorCodes, isErrorWithCode, pick, saveDocuments, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { createTemporaryDirectory } from '../files/paths';
import type { DocumentPicker, PickedDocument } from '../platform/DocumentPicker';
import { fileStore } from './fileStore';
import { toFilePath, toFileUrl } from './fileUrl';

function mapCancellationToNull(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

/** Avoids the library's `keepLocalCopy`, whose failure leaves a partial file at a path that it does not return. */
async function createCopyFunction(uri: string): Promise<PickedDocument['copyToPath']> {
  if (Platform.OS === 'android') {
    return async targetPath => {
      await ReactNativeBlobUtil.fs.cp(uri, targetPath);
    };
  }
  // iOS has already copied the document, and the caller may never request it.
  const importedPath = `${await createTemporaryDirectory(fileStore)}/document`;
  await fileStore.moveFile(toFilePath(uri), importedPath);
  return targetPath => fileStore.moveFile(importedPath, targetPath);
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Providers report inconsistent MIME types for CSV and zip files, so callers validate the content instead.
    const documents = await pick({ mode: 'import', type: [types.allFiles] }).catch(mapCancellationToNull);
    if (documents === null) return null;
    const [{ uri, name, size }] = documents;
    return { name: name ?? 'Unnamed file', sizeBytes: size ?? null, copyToPath: await createCopyFunction(uri) };
  },

  async saveDocument({ path, mimeType }) {
    const results = await saveDocuments({
      sourceUris: [toFileUrl(path)],
      fileName: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      // By default iOS moves the source file.
      copy: true,
    }).catch(mapCancellationToNull);
    if (results === null) return 'cancelled';
    const [{ error }] = results;
    if (error) throw new Error(`saveDocuments failed for path ${path}: ${error}`);
    return 'completed';
  },
};
