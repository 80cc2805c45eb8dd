import { FREE_BYTES } from '../../../test/native/modules/blobUtil';
import { listSandboxFiles, sandbox, writeSandboxFile } from '../../../test/native/sandbox';
import { InvalidEncodingError } from '../platform/FileStore';
import { fileStore } from './fileStore';

const filePath = `${sandbox.cacheDirectory}/file`;

test('treats a missing path as empty', async () => {
  expect(await fileStore.listDirectory(filePath)).toEqual([]);
  expect(await fileStore.getFileSize(filePath)).toBeNull();
  await expect(fileStore.removePath(filePath)).resolves.toBeUndefined();
});

test('createDirectory accepts an existing directory and rejects an existing file', async () => {
  await expect(fileStore.createDirectory(sandbox.cacheDirectory)).resolves.toBeUndefined();
  await expect(fileStore.createDirectory(writeSandboxFile(filePath, ''))).rejects.toThrow('EEXIST');
});

test('appends text and bytes in call order', async () => {
  await fileStore.appendText(filePath, 'a');
  await fileStore.appendBytes(filePath, Uint8Array.of(0, 98, 99, 0).subarray(1, 3));

  expect(await fileStore.readBase64(filePath)).toBe('YWJj');
  expect(await fileStore.hashFile(filePath)).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
});

test('reports sizes as numbers', async () => {
  await fileStore.writeText(filePath, 'Löfgren');

  expect(await fileStore.getFileSize(filePath)).toBe(8);
  expect(await fileStore.listDirectory(sandbox.cacheDirectory)).toEqual([
    { name: 'file', isDirectory: false, sizeBytes: 8 },
  ]);
  expect(await fileStore.getFreeBytes()).toBe(FREE_BYTES);
});

test('readText rejects a Latin-1 file', async () => {
  writeSandboxFile(filePath, Buffer.from('Löfgren', 'latin1'));
  await expect(fileStore.readText(filePath)).rejects.toBeInstanceOf(InvalidEncodingError);
});

test('readText accepts valid UTF-8 that contains U+FFFD', async () => {
  expect(await fileStore.readText(writeSandboxFile(filePath, 'L\uFFFDfgren'))).toBe('L\uFFFDfgren');
});

test('removePath removes a directory with its contents', async () => {
  writeSandboxFile(`${filePath}/nested/photo.jpg`, 'pixels');
  await fileStore.removePath(filePath);
  expect(listSandboxFiles()).toEqual([]);
});
