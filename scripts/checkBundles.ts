// Exports the production entry for iOS and Android, and fails if a bundle has development code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findDevelopmentSources } from './developmentSources';

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };
type SourceMap = { sources: string[] };

const PLATFORMS = ['ios', 'android'];
const PROJECT_ROOT = join(__dirname, '..');

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function exportBundles(outputDirectory: string): void {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory],
    '--source-maps',
    // The Hermes compiler has no binary for Linux on Arm.
    '--no-bytecode',
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const { fileMetadata } = readJson<ExportMetadata>(join(outputDirectory, 'metadata.json'));
  const sourceMapPath = join(outputDirectory, `${fileMetadata[platform].bundle}.map`);
  const { sources } = readJson<SourceMap>(sourceMapPath);
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains:\n${developmentSources.join('\n')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'wordlight-bundles-'));
try {
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
