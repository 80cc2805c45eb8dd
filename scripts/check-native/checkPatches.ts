import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { listProjectFiles, PROJECT_ROOT, readProjectFile } from './projectFiles';

export function checkPatches(): void {
  for (const patchPath of listProjectFiles('patches', '.patch')) {
    const [packageName, patchedVersion] = path.basename(patchPath, '.patch').split('+');
    const { version } = JSON.parse(readProjectFile(`node_modules/${packageName}/package.json`));
    assert.equal(version, patchedVersion, `${patchPath} does not match the installed version ${version}`);

    const { status, stderr, error } = spawnSync('git', ['apply', '--reverse', '--check', patchPath], {
      cwd: PROJECT_ROOT,
    });
    assert.ifError(error);
    assert.equal(status, 0, `${patchPath} is not applied. Run npm ci.\n${stderr}`);
  }
}
