import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

import { devDependencies } from '../../package.json';
import { getBundlePath, listBundledModules } from './bundleFiles';
import { PROJECT_ROOT } from './projectFiles';
import { createReleaseBundle } from './reactNativeCli';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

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
  assert.ok(
    !modulePaths.some(modulePath => modulePath.includes('/node_modules/victory-core/')),
    'victory-core is bundled more than once; align the victory-* versions in the overrides of package.json',
  );

  const hermescPath = `${PROJECT_ROOT}/node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  // The bytecode is discarded, so -O0 skips the slow optimization passes.
  execFileSync(hermescPath, ['-O0', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);
}
