/** Compiles better-sqlite3 against the SQLite source and flags that the phone uses, and runs the data tests on it. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { resolve } from 'node:path';

const LIBRARY_DIRECTORY = resolve('node_modules/react-native-nitro-sqlite');
const BUILD_DIRECTORY = resolve('build/phone-sqlite');

function readCompilerFlags(): string {
  const podspec = fs.readFileSync(`${LIBRARY_DIRECTORY}/RNNitroSQLite.podspec`, 'utf8');
  const flags = /optimized_cflags = '(.+)'/.exec(podspec)?.[1];
  assert.ok(flags, 'RNNitroSQLite.podspec must define optimized_cflags');
  return flags;
}

for (const name of ['binding.gyp', 'deps', 'src']) {
  fs.cpSync(`node_modules/better-sqlite3/${name}`, `${BUILD_DIRECTORY}/${name}`, { recursive: true });
}
execFileSync('node-gyp', ['rebuild', '--silent', '--jobs=2', `--sqlite3=${LIBRARY_DIRECTORY}/cpp/sqlite`], {
  cwd: BUILD_DIRECTORY,
  // Optimizing takes longer than it saves in the tests.
  env: { ...process.env, CFLAGS: `-O0 ${readCompilerFlags()}`, CXXFLAGS: '-O0' },
});
execFileSync('jest', [...process.argv.slice(2), '--selectProjects', 'node'], {
  stdio: 'inherit',
  env: { ...process.env, FIRN_SQLITE_ADDON: `${BUILD_DIRECTORY}/build/Release/better_sqlite3.node` },
});
