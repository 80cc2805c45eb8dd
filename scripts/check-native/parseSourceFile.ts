import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { readProjectFile } from './projectFiles';

registerDynamicLanguage({ Kotlin: kotlin, Swift: swift });

export type SourceLanguage = 'Kotlin' | 'Swift' | 'TypeScript';

export function parseSourceFile(language: SourceLanguage, filePath: string): SgNode {
  return parse(language, readProjectFile(filePath)).root();
}
