import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(path => existsSync(path));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  // Each new window would otherwise start a renderer for the address bar's popups.
  return {
    executablePath: findChromium(),
    args: ['--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup'],
  };
}
