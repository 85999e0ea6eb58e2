import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromiumExecutable(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new Error(`CHROMIUM_PATH "${configuredPath}" does not exist.`);
  }
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(
    `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. ` +
      'Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  );
}

/** Launches the installed browser, so that Playwright downloads none. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return { executablePath: findChromiumExecutable(), args: ['--disable-gpu', '--disable-quic'] };
}
