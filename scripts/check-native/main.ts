import { checkAndroidProject } from './checkAndroidProject';
import { checkAutolinking } from './checkAutolinking';
import { checkBundle } from './checkBundle';
import { checkIosManifests } from './checkIosManifests';
import { checkPatches } from './checkPatches';
import { checkSourceSyntax } from './checkSourceSyntax';
import { checkWatchMessages } from './checkWatchMessages';
import { checkXcodeProject } from './checkXcodeProject';

/** A check throws on failure. None needs a platform SDK. */
const CHECKS: Record<string, () => void> = {
  patches: checkPatches,
  autolinking: checkAutolinking,
  'android-project': checkAndroidProject,
  'xcode-project': checkXcodeProject,
  'ios-manifests': checkIosManifests,
  'source-syntax': checkSourceSyntax,
  'watch-messages': checkWatchMessages,
  'ios-bundle': () => checkBundle('ios'),
  'android-bundle': () => checkBundle('android'),
};

function runCheck(name: string): void {
  try {
    const check = CHECKS[name];
    if (check === undefined) throw new Error(`The check name must be one of ${Object.keys(CHECKS).join(', ')}`);
    check();
    console.log(`PASS ${name}`);
  } catch (error) {
    console.error(`FAIL ${name}\n${error instanceof Error ? error.stack : error}\n`);
    process.exitCode = 1;
  }
}

const selectedNames = process.argv.slice(2);
(selectedNames.length > 0 ? selectedNames : Object.keys(CHECKS)).forEach(runCheck);
