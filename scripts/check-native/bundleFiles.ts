import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './projectFiles';

export function getBundlePath(platform: 'ios' | 'android'): string {
  return path.join(PROJECT_ROOT, 'build', `${platform}.bundle`);
}

/** Returns the paths of the modules in a bundle of this project, relative to its root and indexed by Metro's module id. */
export function listBundledModules(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map(source => path.relative(PROJECT_ROOT, source).split(path.sep).join('/'));
  // Metro's polyfills precede the entry file, whose id is 0.
  return sourcePaths.slice(sourcePaths.indexOf('index.js'));
}
