import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createNativeError } from '../runtime/nativeBindings';

/** The app's container on a real disk, with the directory layout of its platform. */
export class Sandbox {
  // The space exposes any path that is not percent-encoded or decoded where it must be.
  readonly rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'firn sandbox-'));
  readonly documentDirectory: string;
  readonly cacheDirectory: string;
  readonly temporaryDirectory: string;
  /** At 0, every write fails. */
  freeBytes = 5e9;

  constructor(isIos: boolean) {
    this.documentDirectory = `${this.rootDirectory}/${isIos ? 'Documents' : 'files'}`;
    this.cacheDirectory = `${this.rootDirectory}/${isIos ? 'Library/Caches' : 'cache'}`;
    this.temporaryDirectory = `${this.rootDirectory}/${isIos ? 'tmp' : 'cache'}`;
    for (const directory of [this.documentDirectory, this.cacheDirectory, this.temporaryDirectory]) {
      fs.mkdirSync(directory, { recursive: true });
    }
  }

  resolvePath(filePath: string): string {
    const resolvedPath = path.resolve(filePath);
    if (resolvedPath.startsWith(this.rootDirectory + path.sep)) return resolvedPath;
    throw createNativeError('EPERM', `filePath must be inside ${this.rootDirectory}, received ${filePath}`);
  }

  assertFreeSpace(): void {
    if (this.freeBytes === 0) throw createNativeError('ENOSPC', 'No space left on device');
  }

  resolveWritablePath(filePath: string): string {
    this.assertFreeSpace();
    return this.resolvePath(filePath);
  }

  /** Creates missing parent directories, and returns `filePath`. */
  writeFile(filePath: string, content: string | Uint8Array): string {
    fs.mkdirSync(path.dirname(this.resolveWritablePath(filePath)), { recursive: true });
    fs.writeFileSync(filePath, content);
    return filePath;
  }

  /** Returns the sorted paths of all files, relative to `directory`. */
  listFiles(directory = this.rootDirectory): string[] {
    return fs
      .readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter(relativePath => fs.statSync(`${directory}/${relativePath}`).isFile())
      .sort();
  }
}
