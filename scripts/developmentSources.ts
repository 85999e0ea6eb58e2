const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|bench)\//;
const ENTRY_PATH = '/index.ts';

/**
 * Returns the paths under dev/, test/ or bench/. `sourcePaths` are the `sources` of an exported
 * source map, where "/" is the project root.
 */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  // With another path format, the pattern would match nothing and the check would always pass.
  if (!sourcePaths.includes(ENTRY_PATH)) {
    throw new Error(`sourcePaths does not contain the entry point "${ENTRY_PATH}"`);
  }
  return sourcePaths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
}
