import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];

/** `CHROMIUM_PATH`, or one on the PATH. `undefined` leaves it to Playwright's own download. */
export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = PROGRAMS.flatMap((program) => folders.map((folder: string) => join(folder, program)));
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
}

export const CHROMIUM: LaunchOptions = {
  executablePath: findChromium(),
  // Skia needs WebGL, which a machine with no graphics card has only in software.
  args: ['--disable-quic', '--enable-unsafe-swiftshader'],
};
