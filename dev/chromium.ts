import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
};

/** The Chromium in CHROMIUM_PATH, or else the one on PATH. */
export function chromiumOptions(): LaunchOptions {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!executablePath) throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH.');
  // No name resolves, so nothing outside this computer, such as YouTube, is ever contacted.
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
