import { execFileSync } from 'node:child_process';

import { findChromium } from './lib/chromium';

if (!findChromium()) {
  console.log(
    'No Chromium was found on the PATH, so Playwright will use its own. CHROMIUM_PATH names another.',
  );
  execFileSync(process.execPath, [require.resolve('@playwright/test/cli'), 'install', 'chromium'], {
    stdio: 'inherit',
  });
}
