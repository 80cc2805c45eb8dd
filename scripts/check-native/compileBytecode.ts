import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import { PROJECT_ROOT } from './projectFiles';

export const MAX_BYTECODE_BYTES = 6_000_000;

/** The flags of Gradle's and Xcode's release builds. With a source map, the bytecode holds no debug information. */
export const RELEASE_FLAGS = ['-O', '-output-source-map'];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Compiles the bundle with Hermes, and returns the size of the bytecode in bytes. */
export function compileBytecode(bundlePath: string, flags: readonly string[]): number {
  const hermescPath = `${PROJECT_ROOT}/node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, [...flags, '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}
