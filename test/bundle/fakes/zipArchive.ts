import { createZipArchiver } from '../../../dev/fakes/zipArchiver';
import { ArchiverError } from '../../../src/api/platform/Archiver';
import type { TaskOptions } from '../../../src/utils/task/task';
import { createNodeFileStore, nodeFileStreams } from '../../platform/nodeFileStore';
import { createNativeError, EVENT_EMITTER_METHODS } from '../runtime/nativeBindings';
import type { OperatingSystem } from './OperatingSystem';

/** Real zip files behind the interface of react-native-zip-archive. */
export function createZipArchiveFake(system: OperatingSystem) {
  const { eventLoop, sandbox } = system;
  const archiver = createZipArchiver(createNodeFileStore(`${sandbox.rootDirectory}/zip-worker`), nodeFileStreams);
  /** `workerDelayMs` is the virtual time before the worker starts. */
  const state = { workerDelayMs: 100 };
  let isCancelled = false;

  /** The worker notices a cancellation only after it has written its output. */
  async function runWorker<Result>(operation: (options: TaskOptions) => Promise<Result>): Promise<Result> {
    isCancelled = false;
    await eventLoop.waitForTimeout(state.workerDelayMs);
    const onProgress = (progress: number) => system.emitEvent('zipArchiveProgressEvent', { progress });
    const result = await eventLoop.trackOperation(operation({ onProgress })).catch((error: unknown) => {
      if (!(error instanceof ArchiverError)) throw error;
      throw createNativeError(error.code === 'wrong-password' ? 'ERR_WRONG_PASSWORD' : 'ERR_CORRUPT_ARCHIVE');
    });
    if (isCancelled) throw createNativeError('ERR_CANCELLED');
    return result;
  }

  const createArchive = (source: string, target: string, password?: string) =>
    runWorker(task =>
      archiver.createArchive(sandbox.resolvePath(source), sandbox.resolveWritablePath(target), { ...task, password }),
    );
  const extractArchive = (source: string, target: string, password?: string) =>
    runWorker(task =>
      archiver.extractArchive(sandbox.resolvePath(source), sandbox.resolveWritablePath(target), { ...task, password }),
    );

  const RNZipArchive = {
    ...EVENT_EMITTER_METHODS,
    cancel: async () => void (isCancelled = true),
    zipFolder: (source: string, target: string) => createArchive(source, target),
    zipFolderWithPassword(source: string, target: string, password: string, encryptionMethod: string) {
      // Any other value selects the broken ZipCrypto cipher or a shorter key.
      if (encryptionMethod !== 'AES-256')
        throw new Error(`encryptionMethod must be AES-256, received ${encryptionMethod}`);
      return createArchive(source, target, password);
    },
    unzip: (source: string, target: string) => extractArchive(source, target),
    unzipWithPassword: extractArchive,
    async listContents(source: string) {
      const entries = await runWorker(() => archiver.listEntries(sandbox.resolvePath(source)));
      return entries.map(({ uncompressedBytes, ...entry }) => ({ ...entry, size: uncompressedBytes }));
    },
  };
  return Object.assign(state, { modules: { RNZipArchive } });
}
