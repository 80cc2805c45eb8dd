import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

// The space exposes any path that is not percent-encoded or decoded where it must be.
const root = fs.mkdtempSync(path.join(os.tmpdir(), 'firn sandbox-'));

/** The app's container, with the directory layout of the platform under test. */
export const sandbox = {
  root,
  documentDirectory: `${root}/${isIos ? 'Documents' : 'files'}`,
  cacheDirectory: `${root}/${isIos ? 'Library/Caches' : 'cache'}`,
  systemTemporaryDirectory: `${root}/${isIos ? 'tmp' : 'cache'}`,
};

/** Returns the absolute path of every file in the sandbox, sorted. */
export function listSandboxFiles(): string[] {
  return fs
    .readdirSync(root, { recursive: true, encoding: 'utf8' })
    .map(relativePath => `${root}/${relativePath}`)
    .filter(filePath => fs.statSync(filePath).isFile())
    .sort();
}

export function writeSandboxFile(filePath: string, content: string | Uint8Array): string {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  return filePath;
}

beforeEach(() => {
  fs.rmSync(root, { recursive: true, force: true });
  Object.values(sandbox).forEach(directory => fs.mkdirSync(directory, { recursive: true }));
});

afterAll(() => fs.rmSync(root, { recursive: true, force: true }));
