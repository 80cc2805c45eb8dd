import { execFileSync } from 'node:child_process';

import { PROJECT_ROOT } from './projectFiles';

interface LinkedDependency {
  platforms: { ios: { podspecPath: string } | null; android: { sourceDir: string } | null };
}

interface ReactNativeConfig {
  dependencies: Record<string, LinkedDependency>;
  project: { android: { applicationId: string } };
}

let cachedConfig: ReactNativeConfig | undefined;

export function runReactNativeCli(cliArguments: readonly string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...cliArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function getReactNativeConfig(): ReactNativeConfig {
  return (cachedConfig ??= JSON.parse(runReactNativeCli(['config'])));
}
