import assert from 'node:assert/strict';

import { devDependencies } from '../../package.json';
import { getBundlePath, listBundledModules } from './bundleFiles';
import { compileBytecode, MAX_BYTECODE_BYTES, RELEASE_FLAGS } from './compileBytecode';
import { createReleaseBundle } from './reactNativeCli';

/** Babel adds imports of its runtime helpers to every compiled module. */
const DEVELOPMENT_PACKAGES = Object.keys(devDependencies).filter(name => name !== '@babel/runtime');

function isDevelopmentModule(modulePath: string): boolean {
  return (
    /^(dev|test|bench|scripts)\/|^src\/.*\.test\./.test(modulePath) ||
    DEVELOPMENT_PACKAGES.some(name => modulePath.startsWith(`node_modules/${name}/`))
  );
}

/** Leaves the bundle in place for `npm run test:bundle`. */
export function checkBundle(platform: 'ios' | 'android'): void {
  const bundlePath = getBundlePath(platform);
  createReleaseBundle(platform, bundlePath);
  const modulePaths = listBundledModules(bundlePath);
  assert.ok(modulePaths.includes('src/App.tsx'), 'The source map does not list src/App.tsx');
  assert.deepEqual(modulePaths.filter(isDevelopmentModule), []);

  const byteCount = compileBytecode(bundlePath, RELEASE_FLAGS);
  assert.ok(
    byteCount < MAX_BYTECODE_BYTES,
    `The bytecode must be under ${MAX_BYTECODE_BYTES} bytes, but has ${byteCount}`,
  );
}
