import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromiumExecutable(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`CHROMIUM_PATH "${CHROMIUM_PATH}" does not exist.`);
  }
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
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
