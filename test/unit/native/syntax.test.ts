import { describe, expect, test } from 'vitest';

import { findSyntaxErrors } from './support/nativeSyntax';
import { listProjectFiles, readProjectFile, SOURCE_EXTENSIONS } from './support/projectFiles';

describe.each(['ios', 'android'] as const)('%s sources', (platform) => {
  const sourcePaths = ['modules', 'targets'].flatMap((directory) =>
    listProjectFiles(directory, SOURCE_EXTENSIONS[platform]),
  );

  test.each(sourcePaths)('%s parses', (path) => {
    expect(findSyntaxErrors(platform, readProjectFile(path))).toEqual([]);
  });
});

describe('findSyntaxErrors', () => {
  test.each([
    ['ios', 'func run() { let count = = 1 }\n'],
    ['ios', 'func run() { print(1 }\n'],
    ['android', 'fun run() { val count = = 1 }\n'],
    ['android', 'fun run() { print(1 }\n'],
  ] as const)('reports the invalid %s source %j', (platform, source) => {
    expect(findSyntaxErrors(platform, source)).not.toEqual([]);
  });
});
