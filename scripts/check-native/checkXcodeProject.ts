import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  type PBXBuildFile,
  PBXCopyFilesBuildPhase,
  PBXFileReference,
  PBXNativeTarget,
  XcodeProject,
} from '@bacons/xcode';
import { parse } from '@bacons/xcode/json';

import { version } from '../../package.json';
import { listProjectFiles, PROJECT_ROOT, readProjectFile } from './projectFiles';
import { getReactNativeConfig } from './reactNativeCli';

const PROJECT_PATH = 'ios/Firn.xcodeproj/project.pbxproj';

/** XcodeProject.open only warns about a dangling reference, so the raw objects are checked first. */
function checkObjectReferences(): void {
  const { objects = {} } = parse(readProjectFile(PROJECT_PATH));
  for (const id of JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g) ?? []) {
    assert.ok(id in objects, `${PROJECT_PATH} refers to the missing object ${id}`);
  }
}

function getTarget(project: XcodeProject, name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(candidate => candidate.props.name === name);
  assert.ok(target && PBXNativeTarget.is(target), `${PROJECT_PATH} has no target ${name}`);
  return target;
}

function listPhaseFiles(phase: { props: { files: PBXBuildFile[] } }): string[] {
  return phase.props.files
    .map(({ props }) => props.fileRef)
    .filter(PBXFileReference.is)
    .map(fileReference => path.relative(PROJECT_ROOT, fileReference.getRealPath()))
    .sort();
}

function checkTargetFiles(target: PBXNativeTarget, expectedResources: readonly string[]): void {
  const { name } = target.props;
  assert.deepEqual(listPhaseFiles(target.getSourcesBuildPhase()), listProjectFiles(`ios/${name}`, '.swift'));
  assert.deepEqual(listPhaseFiles(target.getResourcesBuildPhase()), expectedResources.map(path.normalize).sort());

  for (const contentsPath of listProjectFiles(`ios/${name}`, 'Contents.json')) {
    for (const { filename } of JSON.parse(readProjectFile(contentsPath)).images ?? []) {
      const imagePath = path.join(PROJECT_ROOT, path.dirname(contentsPath), filename);
      assert.ok(existsSync(imagePath), `${contentsPath} refers to the missing image ${filename}`);
    }
  }

  const scheme = readProjectFile(`ios/Firn.xcodeproj/xcshareddata/xcschemes/${name}.xcscheme`);
  assert.ok(scheme.includes(`"${target.uuid}"`), `The scheme ${name} does not refer to its target`);
}

function checkBuildSettings(project: XcodeProject, target: PBXNativeTarget, expectedSettings: object): void {
  const projectConfigurations = project.rootObject.props.buildConfigurationList.props.buildConfigurations;
  for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
    const inheritedSettings = projectConfigurations.find(other => other.props.name === props.name)?.props.buildSettings;
    const settings = { ...inheritedSettings, ...props.buildSettings };
    assert.deepEqual(settings, { ...settings, ...expectedSettings });
  }
}

function checkWatchEmbedding(phoneTarget: PBXNativeTarget, watchTarget: PBXNativeTarget): void {
  const { buildPhases, dependencies } = phoneTarget.props;
  assert.ok(
    dependencies.some(({ props }) => props.target === watchTarget),
    'Firn must depend on FirnWatch',
  );

  const embedPhase = buildPhases.find(PBXCopyFilesBuildPhase.is);
  assert.ok(embedPhase, 'Firn has no Embed Watch Content phase');
  assert.equal(embedPhase.props.dstPath, '$(CONTENTS_FOLDER_PATH)/Watch');
  assert.equal(embedPhase.props.files[0]?.props.fileRef?.uuid, watchTarget.props.productReference?.uuid);

  const bundlePhaseIndex = buildPhases.findIndex(phase => phase.getDisplayName().startsWith('Bundle React Native'));
  assert.ok(
    buildPhases.indexOf(embedPhase) < bundlePhaseIndex,
    'Embed Watch Content must precede the bundling script phase, or Xcode reports a dependency cycle',
  );
}

export function checkXcodeProject(): void {
  checkObjectReferences();
  const project = XcodeProject.open(path.join(PROJECT_ROOT, PROJECT_PATH));
  const { applicationId } = getReactNativeConfig().project.android;

  const phoneTarget = getTarget(project, 'Firn');
  checkTargetFiles(phoneTarget, [
    ...listProjectFiles('assets/fonts', '.ttf'),
    ...listProjectFiles('assets/licenses', '.txt'),
    ...['.storyboard', '.xcassets', '.xcprivacy'].flatMap(extension => listProjectFiles('ios/Firn', extension)),
  ]);
  checkBuildSettings(project, phoneTarget, {
    INFOPLIST_FILE: 'Firn/Info.plist',
    IPHONEOS_DEPLOYMENT_TARGET: Number(/^deployment_target = '(.+)'/m.exec(readProjectFile('ios/Podfile'))?.[1]),
    MARKETING_VERSION: version,
    PRODUCT_BUNDLE_IDENTIFIER: applicationId,
  });

  const watchTarget = getTarget(project, 'FirnWatch');
  checkTargetFiles(watchTarget, listProjectFiles('ios/FirnWatch', '.xcassets'));
  checkBuildSettings(project, watchTarget, {
    INFOPLIST_FILE: 'FirnWatch/Info.plist',
    MARKETING_VERSION: version,
    PRODUCT_BUNDLE_IDENTIFIER: `${applicationId}.watchkitapp`,
    SDKROOT: 'watchos',
    SKIP_INSTALL: 'YES',
    TARGETED_DEVICE_FAMILY: 4,
  });
  checkWatchEmbedding(phoneTarget, watchTarget);
}
