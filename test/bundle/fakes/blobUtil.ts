import { isUtf8 } from 'node:buffer';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { createNativeError, EVENT_EMITTER_METHODS } from '../runtime/nativeBindings';
import type { OperatingSystem } from './OperatingSystem';

function statFile(filePath: string) {
  const stats = fs.statSync(filePath);
  return { filename: path.basename(filePath), size: `${stats.size}`, type: stats.isDirectory() ? 'directory' : 'file' };
}

function toCallbackStyle(operation: (firstPath: string, secondPath: string) => unknown) {
  return (...parameters: unknown[]): void => {
    const callback = parameters.pop() as (error: string | null, result?: unknown) => void;
    try {
      callback(null, operation(...(parameters as [string, string])));
    } catch (error) {
      callback(String(error));
    }
  };
}

export function createBlobUtilFake({ isIos, sandbox, contentDocuments }: OperatingSystem) {
  const backupExcludedPaths = new Set<string>();
  const readBytes = (filePath: string) => fs.readFileSync(sandbox.resolvePath(filePath));

  const ReactNativeBlobUtil = {
    ...EVENT_EMITTER_METHODS,
    getConstants: () => ({ DocumentDir: sandbox.documentDirectory, CacheDir: sandbox.cacheDirectory }),

    exists(filePath: string, callback: (exists: boolean, isDirectory: boolean) => void) {
      const stats = fs.statSync(sandbox.resolvePath(filePath), { throwIfNoEntry: false });
      callback(stats !== undefined, stats?.isDirectory() ?? false);
    },

    async mkdir(directory: string) {
      if (fs.existsSync(sandbox.resolvePath(directory))) throw createNativeError('EEXIST');
      fs.mkdirSync(sandbox.resolveWritablePath(directory), { recursive: true });
    },

    async readFile(filePath: string, encoding: BufferEncoding) {
      const bytes = readBytes(filePath);
      return isIos && encoding === 'utf8' && !isUtf8(bytes) ? undefined : bytes.toString(encoding);
    },

    async writeFile(filePath: string, encoding: BufferEncoding, data: string, _transform: boolean, isAppend: boolean) {
      fs.writeFileSync(sandbox.resolveWritablePath(filePath), data, { encoding, flag: isAppend ? 'a' : 'w' });
    },

    hash: async (filePath: string, algorithm: string) =>
      createHash(algorithm).update(readBytes(filePath)).digest('hex'),

    async excludeFromBackupKey(url: string) {
      // NSURL is nil for a string with a space, and the call then succeeds without effect.
      if (!url.includes(' ')) backupExcludedPaths.add(decodeURI(url.replace('file://', '')));
    },

    stat: toCallbackStyle(filePath => statFile(sandbox.resolvePath(filePath))),
    lstat: toCallbackStyle(directory =>
      fs.readdirSync(sandbox.resolvePath(directory)).map(name => statFile(`${directory}/${name}`)),
    ),
    mv: toCallbackStyle((source, target) => {
      if (isIos && fs.existsSync(target)) throw createNativeError('EEXIST');
      fs.renameSync(sandbox.resolvePath(source), sandbox.resolvePath(target));
    }),
    cp: toCallbackStyle((source, target) =>
      fs.writeFileSync(sandbox.resolveWritablePath(target), contentDocuments.get(source) ?? readBytes(source), {
        flag: isIos ? 'wx' : 'w',
      }),
    ),
    // Only Android rejects a missing path.
    unlink: toCallbackStyle(filePath => fs.rmSync(sandbox.resolvePath(filePath), { recursive: true, force: isIos })),
    df: toCallbackStyle(() => (isIos ? { free: sandbox.freeBytes } : { internal_free: `${sandbox.freeBytes}` })),
  };
  return { backupExcludedPaths, modules: { ReactNativeBlobUtil } };
}
