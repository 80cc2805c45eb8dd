import { fromByteArray } from 'base64-js';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { type FileStore, InvalidEncodingError } from '../platform/FileStore';
import { toFileUrl } from './fileUrl';

const { fs } = ReactNativeBlobUtil;

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Android decodes an invalid byte to U+FFFD. Unlike a U+FFFD stored in the file, that increases the byte length. */
async function hasReplacedBytes(path: string, text: string): Promise<boolean> {
  return text.includes(REPLACEMENT_CHARACTER) && new TextEncoder().encode(text).length > (await fs.stat(path)).size;
}

export const fileStore: FileStore = {
  documentDirectory: fs.dirs.DocumentDir,
  cacheDirectory: fs.dirs.CacheDir,

  async createDirectory(path) {
    try {
      await fs.mkdir(path);
    } catch (error) {
      if (!(await fs.isDir(path))) throw error;
    }
  },

  async listDirectory(path) {
    if (!(await fs.exists(path))) return [];
    return (await fs.lstat(path)).map(({ filename, type, size }) => ({
      name: filename,
      isDirectory: type === 'directory',
      // lstat returns `size` as a string, contrary to its declared type.
      sizeBytes: Number(size),
    }));
  },

  getFileSize: async path => ((await fs.exists(path)) ? (await fs.stat(path)).size : null),

  async readText(path) {
    // iOS resolves without a string if the file is not UTF-8.
    const text: unknown = await fs.readFile(path, 'utf8');
    if (typeof text !== 'string' || (await hasReplacedBytes(path, text))) {
      throw new InvalidEncodingError(`The file at path ${path} is not valid UTF-8`);
    }
    return text;
  },

  readBase64: path => fs.readFile(path, 'base64'),

  async writeText(path, text) {
    await fs.writeFile(path, text, 'utf8');
  },

  async appendText(path, text) {
    await fs.appendFile(path, text, 'utf8');
  },

  async appendBytes(path, bytes) {
    await fs.appendFile(path, fromByteArray(bytes), 'base64');
  },

  async copyFile(sourcePath, targetPath) {
    await fs.cp(sourcePath, targetPath);
  },

  async moveFile(sourcePath, targetPath) {
    await fs.mv(sourcePath, targetPath);
  },

  async removePath(path) {
    try {
      await fs.unlink(path);
    } catch (error) {
      if (await fs.exists(path)) throw error;
    }
  },

  hashFile: path => fs.hash(path, 'sha256'),

  async getFreeBytes() {
    const { free: iosFreeBytes, internal_free: androidFreeBytes } = await fs.df();
    return Number(iosFreeBytes ?? androidFreeBytes);
  },

  getImageUri: async path => toFileUrl(path),
};
