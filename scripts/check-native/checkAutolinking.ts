import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { PROJECT_ROOT } from './projectFiles';
import { getReactNativeConfig } from './reactNativeCli';

const WATCH_LIBRARY = 'react-native-watch-connectivity';

function isNativeLibrary(packageName: string): boolean {
  if (packageName === 'react-native') return false;
  return readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName)).some(name => name.endsWith('.podspec'));
}

function listLinkedPackages(platform: 'ios' | 'android'): string[] {
  return Object.entries(getReactNativeConfig().dependencies)
    .filter(([, { platforms }]) => platforms[platform])
    .map(([packageName]) => packageName)
    .sort();
}

/** `react-native config` exits with status 0 when it cannot link a package, so its output is compared instead. */
export function checkAutolinking(): void {
  const nativePackages = Object.keys(dependencies).filter(isNativeLibrary).sort();
  const androidPackages = nativePackages.filter(packageName => packageName !== WATCH_LIBRARY);
  assert.deepEqual(listLinkedPackages('ios'), nativePackages);
  assert.deepEqual(listLinkedPackages('android'), androidPackages);

  // Under its original name, the pod shadows Apple's WatchConnectivity framework.
  const podspecPath = getReactNativeConfig().dependencies[WATCH_LIBRARY]?.platforms.ios?.podspecPath ?? '';
  assert.equal(path.basename(podspecPath), 'RNWatchConnectivity.podspec');
}
