import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './projectFiles';

interface LinkedDependency {
  platforms: { ios: { podspecPath: string } | null; android: { sourceDir: string } | null };
}

interface ReactNativeConfig {
  dependencies: Record<string, LinkedDependency>;
  project: { android: { applicationId: string } };
}

let cachedConfig: ReactNativeConfig | undefined;

function runReactNativeCli(cliArguments: readonly string[], projectDirectory = PROJECT_ROOT): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function createReleaseBundle(
  platform: string,
  bundlePath: string,
  entryFile = 'index.js',
  projectDirectory = PROJECT_ROOT,
): void {
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  runReactNativeCli(
    [
      'bundle',
      `--entry-file=${entryFile}`,
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    projectDirectory,
  );
}

export function getReactNativeConfig(): ReactNativeConfig {
  return (cachedConfig ??= JSON.parse(runReactNativeCli(['config'])));
}
