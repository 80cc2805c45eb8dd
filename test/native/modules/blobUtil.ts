import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { isIos, sandbox } from '../sandbox';
import { createNativeError, registerNativeModule } from './registry';

export const FREE_BYTES = 5_000_000_000;

/** The documents of Android content providers, by `content://` URI. */
export const contentDocuments = new Map<string, string>();

export const backupExcludedPaths = new Set<string>();

function toCallbackStyle(operation: (...paths: string[]) => unknown) {
  return (...parameters: unknown[]) => {
    const callback = parameters.pop() as (error: string | null, result?: unknown) => void;
    try {
      callback(null, operation(...(parameters as string[])));
    } catch (error) {
      callback(String(error));
    }
  };
}

function statFile(filePath: string) {
  const stats = fs.statSync(filePath);
  return { filename: path.basename(filePath), size: `${stats.size}`, type: stats.isDirectory() ? 'directory' : 'file' };
}

registerNativeModule('ReactNativeBlobUtil', {
  getConstants: () => ({ DocumentDir: sandbox.documentDirectory, CacheDir: sandbox.cacheDirectory }),
  // The library tests for these two when it loads.
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),

  exists(filePath: string, callback: (exists: boolean, isDirectory: boolean) => void) {
    const stats = fs.statSync(filePath, { throwIfNoEntry: false });
    callback(stats !== undefined, stats?.isDirectory() ?? false);
  },

  async mkdir(directory: string) {
    if (fs.existsSync(directory)) throw createNativeError('EEXIST');
    fs.mkdirSync(directory, { recursive: true });
  },

  async readFile(filePath: string, encoding: BufferEncoding) {
    const bytes = fs.readFileSync(filePath);
    const text = bytes.toString(encoding);
    return isIos && !Buffer.from(text, encoding).equals(bytes) ? undefined : text;
  },

  async writeFile(filePath: string, encoding: BufferEncoding, data: string, _transform: boolean, append: boolean) {
    fs.writeFileSync(filePath, data, { encoding, flag: append ? 'a' : 'w' });
  },

  hash: async (filePath: string, algorithm: string) =>
    createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),

  async excludeFromBackupKey(url: string) {
    // NSURL is nil for a string with a space, and the call then succeeds without effect.
    if (!url.includes(' ')) backupExcludedPaths.add(decodeURI(url.replace('file://', '')));
  },

  stat: toCallbackStyle(statFile),
  lstat: toCallbackStyle(directory => fs.readdirSync(directory).map(name => statFile(`${directory}/${name}`))),
  mv: toCallbackStyle(fs.renameSync),
  cp: toCallbackStyle((source, target) =>
    fs.writeFileSync(target, contentDocuments.get(source) ?? fs.readFileSync(source), { flag: isIos ? 'wx' : 'w' }),
  ),
  // Only Android rejects a missing path.
  unlink: toCallbackStyle(filePath => fs.rmSync(filePath, { recursive: true, force: isIos })),
  df: toCallbackStyle(() => (isIos ? { free: FREE_BYTES } : { internal_free: `${FREE_BYTES}` })),
});
