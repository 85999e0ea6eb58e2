import { describe, expect, test } from 'vitest';

import { readInterfaceFunctions } from './support/moduleInterface';
import { readNativeFunctions } from './support/nativeSyntax';
import { listModuleImplementations, readProjectFile } from './support/projectFiles';

const implementations = listModuleImplementations();

describe.each(implementations)(
  '$moduleName on $platform',
  ({ moduleName, platform, sourcePaths }) => {
    const interfaceSource = readProjectFile(`modules/${moduleName}/index.ts`);
    const nativeSource = sourcePaths
      .map(readProjectFile)
      .find((source) => source.includes('ModuleDefinition'))!;
    const [, loaderName, requestedName] =
      /export default (require\w+)<\w+>\(\s*'(\w+)'/.exec(interfaceSource) ?? [];

    test('registers the name that index.ts requests', () => {
      expect(nativeSource).toContain(`Name("${requestedName}")`);
    });

    test('defines the functions of its interface, with the same argument counts', () => {
      const expectedFunctions = readInterfaceFunctions(platform, interfaceSource);

      expect(expectedFunctions).not.toEqual({});
      expect(readNativeFunctions(platform, nativeSource)).toEqual(expectedFunctions);
    });

    test('is loaded as optional only if the other platform lacks it', () => {
      const platformCount = implementations.filter(
        (other) => other.moduleName === moduleName,
      ).length;

      expect(loaderName).toBe(
        platformCount === 2 ? 'requireNativeModule' : 'requireOptionalNativeModule',
      );
    });
  },
);

describe('readNativeFunctions', () => {
  test('counts the arguments of Swift closures', () => {
    const source = `
      Function("none") { items.map { item in item } }
      AsyncFunction("two") { (sizes: [String: Int], id: String?, promise: Promise) in }.runOnQueue(.main)
    `;

    expect(readNativeFunctions('ios', source)).toEqual({ none: 0, two: 2 });
  });

  test('counts the arguments of Kotlin lambdas', () => {
    const source = `fun definition() = ModuleDefinition {
      AsyncFunction<Unit>("none") { items.map { item -> item } }
      AsyncFunction("two") Coroutine { sizes: Map<String, Int>, id: String? -> id }
    }`;

    expect(readNativeFunctions('android', source)).toEqual({ none: 0, two: 2 });
  });
});
