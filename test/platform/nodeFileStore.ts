import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';

import type { FileStreams } from '../../dev/fakes/zipArchiver';
import { type FileStore, InvalidEncodingError } from '../../src/api/platform/FileStore';

export const nodeFileStreams: FileStreams = {
  openBlob: async path => (await fs.openAsBlob(path)) as Blob,
  async openWritable(path) {
    const descriptor = fs.openSync(path, 'wx');
    return new WritableStream({
      write: (chunk: Uint8Array) => fs.appendFileSync(descriptor, chunk),
      close: () => fs.closeSync(descriptor),
      abort: () => fs.closeSync(descriptor),
    });
  },
};

/** Calls are synchronous inside, so that they also settle under fake timers. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  const documentDirectory = `${rootDirectory}/documents`;
  const cacheDirectory = `${rootDirectory}/cache`;
  for (const directory of [documentDirectory, cacheDirectory]) fs.mkdirSync(directory, { recursive: true });

  return {
    documentDirectory,
    cacheDirectory,
    createDirectory: async path => void fs.mkdirSync(path, { recursive: true }),
    async listDirectory(path) {
      return (fs.existsSync(path) ? fs.readdirSync(path) : []).map(name => {
        const stats = fs.statSync(`${path}/${name}`);
        return { name, isDirectory: stats.isDirectory(), sizeBytes: stats.size };
      });
    },
    getFileSize: async path => fs.statSync(path, { throwIfNoEntry: false })?.size ?? null,
    async readText(path) {
      const bytes = fs.readFileSync(path);
      if (!isUtf8(bytes)) throw new InvalidEncodingError(`${path} is not valid UTF-8`);
      return bytes.toString('utf8');
    },
    readBase64: async path => fs.readFileSync(path, 'base64'),
    writeText: async (path, text) => fs.writeFileSync(path, text),
    appendText: async (path, text) => fs.appendFileSync(path, text),
    appendBytes: async (path, bytes) => fs.appendFileSync(path, bytes),
    copyFile: async (sourcePath, targetPath) => fs.copyFileSync(sourcePath, targetPath, fs.constants.COPYFILE_EXCL),
    async moveFile(sourcePath, targetPath) {
      if (fs.existsSync(targetPath)) throw new Error(`targetPath must not exist, received ${targetPath}`);
      fs.renameSync(sourcePath, targetPath);
    },
    removePath: async path => fs.rmSync(path, { recursive: true, force: true }),
    async hashFile(path) {
      const hash = createHash('sha256');
      for await (const chunk of fs.createReadStream(path)) hash.update(chunk as Buffer);
      return hash.digest('hex');
    },
    async getFreeBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    getImageUri: async path => pathToFileURL(path).href,
  };
}
