import { beforeAll, describe, expect, test } from 'vitest';

import { runExpoScript } from './support/expoCli';
import {
  EXPO_PLATFORM_NAMES,
  listModuleImplementations,
  PROJECT_ROOT,
  readProjectFile,
  type NativePlatform,
} from './support/projectFiles';

type IosPackage = { modules: { class: string }[]; appDelegateSubscribers: string[] };
type AndroidPackage = { projects: { modules: { classifier: string }[]; packages: string[] }[] };

const MODULE_CLASS_PATTERN = /\bclass (\w+) ?: Module\b/;

async function resolvePackages(platform: NativePlatform) {
  const scriptArguments = ['resolve', '--json', '--platform', EXPO_PLATFORM_NAMES[platform]];
  const { modules } = JSON.parse(await runExpoScript('autolinking', scriptArguments, PROJECT_ROOT));
  return Object.fromEntries(
    modules.map((entry: { packageName: string }) => [entry.packageName, entry]),
  );
}

function listModuleClasses(platform: NativePlatform) {
  return listModuleImplementations()
    .filter((implementation) => implementation.platform === platform)
    .map(({ moduleName, sourcePaths }) => {
      const sources = sourcePaths.map(readProjectFile);
      const source = sources.find((candidate) => MODULE_CLASS_PATTERN.test(candidate)) ?? '';
      return {
        moduleName,
        className: MODULE_CLASS_PATTERN.exec(source)?.[1],
        kotlinPackage: /^package (\S+)/m.exec(source)?.[1],
      };
    });
}

describe('autolinking on iOS', () => {
  let packagesByName: Record<string, IosPackage>;

  beforeAll(async () => {
    packagesByName = await resolvePackages('ios');
  });

  test.each(listModuleClasses('ios'))('finds $moduleName', ({ moduleName, className }) => {
    expect(packagesByName[moduleName].modules).toMatchObject([{ class: className }]);
  });

  test('registers the subscriber that receives Spotlight activities', () => {
    expect(packagesByName.spotlight.appDelegateSubscribers).toEqual([
      'SpotlightAppDelegateSubscriber',
    ]);
  });
});

describe('autolinking on Android', () => {
  let packagesByName: Record<string, AndroidPackage>;

  beforeAll(async () => {
    packagesByName = await resolvePackages('android');
  });

  test.each(listModuleClasses('android'))(
    'finds $moduleName',
    ({ moduleName, className, kotlinPackage }) => {
      expect(packagesByName[moduleName].projects[0].modules).toMatchObject([
        { classifier: `${kotlinPackage}.${className}` },
      ]);
    },
  );

  test('registers the package that prevents the replay of links', () => {
    expect(packagesByName['launch-intents'].projects[0].packages).toEqual([
      'app.wordlight.launchintents.LaunchIntentsPackage',
    ]);
  });
});
