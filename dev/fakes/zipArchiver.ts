import { BlobReader, type Entry, ERR_ENCRYPTED, ERR_INVALID_PASSWORD, ZipReader, ZipWriter } from '@zip.js/zip.js';

import { type Archiver, ArchiverError } from '../../src/api/platform/Archiver';
import type { FileStore } from '../../src/api/platform/FileStore';
import { throwIfAborted } from '../../src/utils/task/task';

/** Streaming access to the files of a FileStore. */
export interface FileStreams {
  openBlob(path: string): Promise<Blob>;
  openWritable(path: string): Promise<WritableStream>;
}

const CODEC_OPTIONS = { useWebWorkers: false };
const AES_256_STRENGTH = 3;

function convertReadError(error: unknown): ArchiverError {
  const { message } = error as Error;
  const isPasswordError = message === ERR_INVALID_PASSWORD || message === ERR_ENCRYPTED;
  return new ArchiverError(isPasswordError ? 'wrong-password' : 'unreadable', message);
}

export function createZipArchiver(fileStore: FileStore, { openBlob, openWritable }: FileStreams): Archiver {
  async function listFilePaths(directory: string, prefix = ''): Promise<string[]> {
    const paths: string[] = [];
    for (const { name, isDirectory } of await fileStore.listDirectory(directory)) {
      paths.push(...(isDirectory ? await listFilePaths(`${directory}/${name}`, `${prefix}${name}/`) : [prefix + name]));
    }
    return paths;
  }

  async function readEntries(archivePath: string): Promise<Entry[]> {
    try {
      const reader = new BlobReader(await openBlob(archivePath));
      // The phone's archiver lists any name, so the app's own validation must see them all.
      return await new ZipReader(reader, { ...CODEC_OPTIONS, filenameValidation: 'tolerant' }).getEntries();
    } catch (error) {
      throw convertReadError(error);
    }
  }

  return {
    async createArchive(sourceDirectory, targetPath, { password, signal, onProgress }) {
      const paths = await listFilePaths(sourceDirectory);
      const output = await openWritable(targetPath);
      const writer = new ZipWriter(output, { ...CODEC_OPTIONS, password, encryptionStrength: AES_256_STRENGTH });
      try {
        for (const [index, path] of paths.entries()) {
          await writer.add(path, new BlobReader(await openBlob(`${sourceDirectory}/${path}`)));
          onProgress?.((index + 1) / paths.length);
          throwIfAborted(signal);
        }
        await writer.close();
      } catch (error) {
        await output.abort().catch(() => undefined);
        throw error;
      }
    },

    async listEntries(archivePath) {
      return (await readEntries(archivePath)).map(entry => ({
        path: entry.filename,
        isDirectory: entry.directory,
        isEncrypted: entry.encrypted,
        uncompressedBytes: entry.uncompressedSize,
      }));
    },

    async extractArchive(archivePath, targetDirectory, { password, signal, onProgress }) {
      const entries = (await readEntries(archivePath)).filter(entry => !entry.directory);
      for (const [index, entry] of entries.entries()) {
        if (entry.filename.split(/[\\/]/).includes('..')) {
          throw new ArchiverError('unreadable', `Entry path must not contain "..", received ${entry.filename}`);
        }
        const targetPath = `${targetDirectory}/${entry.filename}`;
        await fileStore.createDirectory(targetPath.slice(0, targetPath.lastIndexOf('/')));
        const output = await openWritable(targetPath);
        try {
          await entry.getData(output, { password, checkCrc32: true });
        } catch (error) {
          await output.abort().catch(() => undefined);
          throw convertReadError(error);
        }
        onProgress?.((index + 1) / entries.length);
        throwIfAborted(signal);
      }
    },
  };
}
