import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export type NativePlatform = 'ios' | 'android';

export const PROJECT_ROOT = fileURLToPath(new URL('../../../..', import.meta.url));
export const SOURCE_EXTENSIONS = { ios: '.swift', android: '.kt' };
/** The names that expo-module.config.json and autolinking use. */
export const EXPO_PLATFORM_NAMES = { ios: 'apple', android: 'android' };

export function readProjectFile(path: string) {
  return readFileSync(join(PROJECT_ROOT, path), 'utf8');
}

/** Searches recursively. `directory` and the results are relative to the project root. */
export function listProjectFiles(directory: string, extension: string) {
  if (!existsSync(join(PROJECT_ROOT, directory))) return [];
  return readdirSync(join(PROJECT_ROOT, directory), { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(extension))
    .map((path) => join(directory, path));
}

/** Every directory of modules/, once for each platform that it has sources for. */
export function listModuleImplementations() {
  return readdirSync(join(PROJECT_ROOT, 'modules'))
    .flatMap((moduleName) =>
      (['ios', 'android'] as const).map((platform) => ({
        moduleName,
        platform,
        sourcePaths: listProjectFiles(
          `modules/${moduleName}/${platform}`,
          SOURCE_EXTENSIONS[platform],
        ),
      })),
    )
    .filter(({ sourcePaths }) => sourcePaths.length > 0);
}
