import type * as ZipArchive from 'react-native-zip-archive';

import { createSerialQueue } from '../../utils/task/createSerialQueue';
import { type TaskOptions, throwIfAborted } from '../../utils/task/task';
import { type Archiver, ArchiverError } from '../platform/Archiver';

/** The library's cancellation flag and progress events are global, so only one operation runs at a time. */
const enqueue = createSerialQueue();

/**
 * Settles only after the native worker has stopped. `signal` is not passed to the library, which would reject at
 * once and let the worker write decrypted files after the caller has removed the partial output.
 */
function runOperation<Result>(
  { signal, onProgress }: TaskOptions,
  operation: (library: typeof ZipArchive) => Promise<Result>,
): Promise<Result> {
  return enqueue(async () => {
    const library = await import('react-native-zip-archive');
    throwIfAborted(signal);
    const progressSubscription = library.subscribe(({ progress }) => onProgress?.(progress));
    signal?.addEventListener('abort', library.cancel);
    return operation(library).finally(() => {
      signal?.removeEventListener('abort', library.cancel);
      progressSubscription.remove();
      throwIfAborted(signal);
    });
  });
}

function throwReadError(error: Error & { code?: ZipArchive.ZipErrorCode }): never {
  throw new ArchiverError(error.code === 'ERR_WRONG_PASSWORD' ? 'wrong-password' : 'unreadable', error.message);
}

export const archiver: Archiver = {
  async createArchive(sourceDirectory, targetPath, { password, ...task }) {
    // Most of an archive is JPEG data, which a higher compression level cannot reduce.
    await runOperation(task, ({ zip, zipWithPassword, BEST_SPEED: compressionLevel }) =>
      password === undefined
        ? zip(sourceDirectory, targetPath, { compressionLevel })
        : zipWithPassword(sourceDirectory, targetPath, password, { compressionLevel, encryptionMethod: 'AES-256' }),
    );
  },

  async listEntries(archivePath) {
    const entries = await runOperation({}, ({ listContents }) => listContents(archivePath).catch(throwReadError));
    return entries.map(({ path, isDirectory, isEncrypted, size }) => ({
      path,
      isDirectory,
      isEncrypted,
      uncompressedBytes: size,
    }));
  },

  async extractArchive(archivePath, targetDirectory, { password, ...task }) {
    await runOperation(task, ({ unzip, unzipWithPassword }) => {
      const extraction =
        password === undefined
          ? unzip(archivePath, targetDirectory)
          : unzipWithPassword(archivePath, targetDirectory, password);
      return extraction.catch(throwReadError);
    });
  },
};
