import { setImmediate as flushPromises } from 'node:timers/promises';

import { DeviceEventEmitter } from 'react-native';

import { createNativeError, registerNativeModule } from '../../../test/native/modules/registry';
import { AbortError } from '../../utils/task/task';
import { archiver } from './archiver';

const zipModule = registerNativeModule('RNZipArchive', {
  zipFolder: jest.fn(),
  zipFolderWithPassword: jest.fn(),
  unzipWithPassword: jest.fn(),
  listContents: jest.fn(),
  cancel: jest.fn(),
});

beforeEach(() => jest.clearAllMocks());

test('a password selects AES-256 instead of the default ZipCrypto', async () => {
  await archiver.createArchive('/source', '/backup.zip', { password: 'CODE' });
  expect(zipModule.zipFolderWithPassword).toHaveBeenCalledWith('/source', '/backup.zip', 'CODE', 'AES-256', 1);
});

test('reports progress only while the operation runs', async () => {
  const onProgress = jest.fn();
  const emitProgress = (progress: number) => DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });
  zipModule.zipFolder.mockImplementationOnce(async () => emitProgress(0.5));

  await archiver.createArchive('/source', '/export.zip', { onProgress });
  emitProgress(0.9);
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('after cancellation, waits for the native worker before rejecting or starting the next operation', async () => {
  let stopWorker = (): void => undefined;
  zipModule.unzipWithPassword.mockReturnValueOnce(
    new Promise((_resolve, reject) => (stopWorker = () => reject(createNativeError('ERR_CANCELLED')))),
  );
  const controller = new AbortController();
  const onRejected = jest.fn();
  archiver.extractArchive('/backup.zip', '/target', { password: 'CODE', signal: controller.signal }).catch(onRejected);
  const nextOperation = archiver.createArchive('/source', '/export.zip', {});
  await flushPromises();

  controller.abort();
  await flushPromises();
  expect(zipModule.cancel).toHaveBeenCalledTimes(1);
  expect(onRejected).not.toHaveBeenCalled();
  expect(zipModule.zipFolder).not.toHaveBeenCalled();

  stopWorker();
  await nextOperation;
  expect(onRejected).toHaveBeenCalledWith(expect.any(AbortError));
});

test('does not start an operation whose signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(archiver.createArchive('/source', '/a.zip', { signal: controller.signal })).rejects.toThrow(AbortError);
  expect(zipModule.zipFolder).not.toHaveBeenCalled();
});

test.each([
  ['ERR_WRONG_PASSWORD', 'wrong-password'],
  ['ERR_CORRUPT_ARCHIVE', 'unreadable'],
  ['ERR_UNSAFE_PATH', 'unreadable'],
])('extractArchive maps %s to %s', async (nativeCode, code) => {
  zipModule.unzipWithPassword.mockRejectedValueOnce(createNativeError(nativeCode));
  await expect(archiver.extractArchive('/backup.zip', '/target', { password: 'CODE' })).rejects.toMatchObject({ code });
});

test('listEntries returns uncompressed sizes, and rejects a file that is not a zip', async () => {
  const entry = { path: 'manifest.json', isDirectory: false, isEncrypted: true };
  zipModule.listContents.mockResolvedValueOnce([{ ...entry, size: 900, compressedSize: 200 }]);
  expect(await archiver.listEntries('/backup.zip')).toEqual([{ ...entry, uncompressedBytes: 900 }]);

  zipModule.listContents.mockRejectedValueOnce(createNativeError('ERR_FILE_NOT_FOUND'));
  await expect(archiver.listEntries('/photo.jpg')).rejects.toMatchObject({ code: 'unreadable' });
});
