import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

/** Returns the sorted paths under `directory` that end in `extension`. Paths are relative to the project root. */
export function listProjectFiles(directory: string, extension: string): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => path.join(directory, filePath))
    .sort();
}
