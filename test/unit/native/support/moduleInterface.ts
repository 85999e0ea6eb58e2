import {
  createSourceFile,
  getJSDocTags,
  isInterfaceDeclaration,
  isMethodSignature,
  ScriptTarget,
  type MethodSignature,
} from 'typescript';

import type { NativePlatform } from './projectFiles';

function isAvailableOn(platform: NativePlatform, method: MethodSignature) {
  const platformTag = getJSDocTags(method).find((tag) => tag.tagName.text === 'platform');
  return !platformTag || String(platformTag.comment).startsWith(platform);
}

/** Maps each method of the `…Module` interface in `source` to its argument count. */
export function readInterfaceFunctions(platform: NativePlatform, source: string) {
  const entries = createSourceFile('index.ts', source, ScriptTarget.Latest, true)
    .statements.filter(isInterfaceDeclaration)
    .filter((declaration) => declaration.name.text.endsWith('Module'))
    .flatMap((declaration) => declaration.members.filter(isMethodSignature))
    .filter((method) => isAvailableOn(platform, method))
    .map((method) => [method.name.getText(), method.parameters.length] as const);
  return Object.fromEntries(entries);
}
