import assert from 'node:assert/strict';

import type { SgNode } from '@ast-grep/napi';

import { parseSourceFile, type SourceLanguage } from './parseSourceFile';
import { listProjectFiles } from './projectFiles';

/** The parser recovers from a syntax error with an ERROR node, or by inserting a missing token of zero width. */
function findErrorNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  return node.kind() === 'ERROR' || start.index === end.index ? [node] : node.children().flatMap(findErrorNodes);
}

function findErrorLocations(language: SourceLanguage, directory: string, extension: string): string[] {
  return listProjectFiles(directory, extension).flatMap(filePath =>
    findErrorNodes(parseSourceFile(language, filePath)).map(node => `${filePath}:${node.range().start.line + 1}`),
  );
}

/** Detects syntax errors only. Type errors need the platform's compiler. */
export function checkSourceSyntax(): void {
  const locations = [
    ...findErrorLocations('Swift', 'ios/Firn', '.swift'),
    ...findErrorLocations('Swift', 'ios/FirnWatch', '.swift'),
    ...findErrorLocations('Kotlin', 'android/app/src', '.kt'),
  ];
  assert.equal(locations.length, 0, `Syntax errors at ${locations.join(', ')}`);
}
