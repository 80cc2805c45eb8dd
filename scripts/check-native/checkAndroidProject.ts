import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { name as moduleName } from '../../app.json';
import { listProjectFiles, readProjectFile } from './projectFiles';
import { getReactNativeConfig } from './reactNativeCli';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

/** docs/release.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'VIBRATE',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

const xmlParser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });

/** Throws if the file is not well formed. A repeated element is an array, and a single one is not. */
function readXml(filePath: string): ReturnType<XMLParser['parse']> {
  return xmlParser.parse(readProjectFile(filePath), true);
}

/** Merges the manifests of the npm packages. Those of Maven dependencies are available only to Gradle. */
function checkMergedPermissions(): void {
  const libraryManifestPaths = Object.values(getReactNativeConfig().dependencies)
    .flatMap(({ platforms }) =>
      platforms.android ? `${platforms.android.sourceDir}/src/main/AndroidManifest.xml` : [],
    )
    .filter(existsSync);
  const declarations: { name: string; node?: string }[] = [MANIFEST_PATH, ...libraryManifestPaths].flatMap(
    manifestPath => readXml(manifestPath).manifest['uses-permission'] ?? [],
  );
  const permissions = new Set(declarations.map(({ name }) => name));
  declarations.filter(({ node }) => node === 'remove').forEach(({ name }) => permissions.delete(name));
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

function checkBackupExclusion(): void {
  const { application } = readXml(MANIFEST_PATH).manifest;
  assert.equal(application.allowBackup, 'false');
  assert.equal(application.dataExtractionRules, '@xml/data_extraction_rules');

  const rules = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`)['data-extraction-rules'];
  const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' }));
  assert.deepEqual(rules['cloud-backup'], { exclude });
}

/** Returns the references, such as `@color/primary`, that the resource file at `filePath` defines. */
function listDefinedResources(filePath: string): string[] {
  const [directoryType] = path.basename(path.dirname(filePath)).split('-');
  if (directoryType !== 'values') return [`@${directoryType}/${path.parse(filePath).name}`];
  return Object.entries<{ name: string }>(readXml(filePath).resources).flatMap(([type, elements]) =>
    [elements].flat().map(({ name }) => `@${type}/${name}`),
  );
}

function checkResourceReferences(): void {
  const resourcePaths = listProjectFiles(`${MAIN_DIRECTORY}/res`, '.xml');
  const definedResources = new Set(resourcePaths.flatMap(listDefinedResources));
  for (const filePath of [MANIFEST_PATH, ...resourcePaths]) {
    for (const reference of JSON.stringify(readXml(filePath)).match(/@\w+\/[\w.]+/g) ?? []) {
      assert.ok(definedResources.has(reference), `${filePath} refers to the undefined resource ${reference}`);
    }
  }
}

function checkBuildConfiguration(): void {
  const buildScript = readProjectFile('android/app/build.gradle');
  assert.doesNotMatch(buildScript, /signingConfigs\.debug/, 'build.gradle must not refer to the debug key');
  assert.doesNotMatch(buildScript, /Password (?!System\.getenv)/, 'Signing passwords must come from the environment');
  assert.match(readProjectFile('android/gradle.properties'), /^edgeToEdgeEnabled=true$/m);

  const activitySource = readProjectFile(`${MAIN_DIRECTORY}/java/app/firn/journal/MainActivity.kt`);
  assert.ok(activitySource.includes(`= "${moduleName}"`), `MainActivity must start the module ${moduleName}`);
}

export function checkAndroidProject(): void {
  checkMergedPermissions();
  checkBackupExclusion();
  checkResourceReferences();
  checkBuildConfiguration();
}
