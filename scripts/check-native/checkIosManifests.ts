import assert from 'node:assert/strict';
import path from 'node:path';

import plist from '@expo/plist';

import { name as moduleName } from '../../app.json';
import { listProjectFiles, readProjectFile } from './projectFiles';
import { getReactNativeConfig } from './reactNativeCli';

const EXPECTED_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readPlist(filePath: string): ReturnType<typeof plist.parse> {
  return plist.parse(readProjectFile(filePath));
}

function listFileNames(directory: string, extension: string): string[] {
  return listProjectFiles(directory, extension).map(filePath => path.basename(filePath));
}

function checkPhoneInfo(): void {
  const info = readPlist('ios/Firn/Info.plist');

  const purposeKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  assert.deepEqual(purposeKeys.sort(), EXPECTED_PURPOSE_KEYS);
  purposeKeys.forEach(key => assert.ok(info[key], `${key} is empty`));

  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.ok(!info.UIFileSharingEnabled, 'UIFileSharingEnabled exposes the journal directory');
  assert.deepEqual(info.UIAppFonts, listFileNames('assets/fonts', '.ttf'));
  assert.deepEqual([`${info.UILaunchStoryboardName}.storyboard`], listFileNames('ios/Firn', '.storyboard'));

  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, '$(PRODUCT_MODULE_NAME).SceneDelegate');
  assert.ok(
    readProjectFile('ios/Firn/SceneDelegate.swift').includes(`withModuleName: "${moduleName}"`),
    `SceneDelegate must start the module ${moduleName}`,
  );
}

function checkWatchInfo(): void {
  const info = readPlist('ios/FirnWatch/Info.plist');
  assert.equal(info.WKApplication, true);
  assert.equal(info.WKCompanionAppBundleIdentifier, getReactNativeConfig().project.android.applicationId);
}

function checkPrivacyManifest(): void {
  const manifest = readPlist('ios/Firn/PrivacyInfo.xcprivacy');
  assert.equal(manifest.NSPrivacyTracking, false);
  for (const dataType of manifest.NSPrivacyCollectedDataTypes) {
    assert.match(dataType.NSPrivacyCollectedDataType, /^NSPrivacyCollectedDataType(DeviceID|ProductInteraction)$/);
    assert.equal(dataType.NSPrivacyCollectedDataTypeLinked, false);
    assert.equal(dataType.NSPrivacyCollectedDataTypeTracking, false);
  }
}

export function checkIosManifests(): void {
  checkPhoneInfo();
  checkWatchInfo();
  checkPrivacyManifest();
}
