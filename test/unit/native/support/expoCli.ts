import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll } from 'vitest';

import { PROJECT_ROOT, type NativePlatform } from './projectFiles';

const NODE_MODULES_DIRECTORY = join(PROJECT_ROOT, 'node_modules');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'targets',
  'tsconfig.json',
];

/** Runs a script of the expo package offline and returns its standard output. */
export async function runExpoScript(
  script: 'cli' | 'autolinking',
  scriptArguments: string[],
  projectDirectory: string,
) {
  const scriptPath = join(NODE_MODULES_DIRECTORY, 'expo/bin', script);
  const { stdout } = await promisify(execFile)(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return stdout;
}

/** Registers hooks that prebuild a temporary copy of the project. Returns the copy's path. */
export function setUpPrebuiltProject(platform: NativePlatform) {
  const projectDirectory = realpathSync(mkdtempSync(join(tmpdir(), 'wordlight-prebuild-')));

  beforeAll(async () => {
    for (const path of PREBUILD_INPUTS) {
      cpSync(join(PROJECT_ROOT, path), join(projectDirectory, path), { recursive: true });
    }
    symlinkSync(NODE_MODULES_DIRECTORY, join(projectDirectory, 'node_modules'), 'junction');
    await runExpoScript(
      'cli',
      ['prebuild', '--no-install', '--platform', platform],
      projectDirectory,
    );
  });
  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  return projectDirectory;
}
