// Safari's engine, through Debian's webkit2gtk-driver. It refuses sound that no touch has allowed.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { Builder, By, until, type WebDriver } from 'selenium-webdriver';
import { findFreePort } from 'selenium-webdriver/net/portprober';
import { DriverService } from 'selenium-webdriver/remote';

import { listenToSound } from '../../scripts/lib/listenToSound';
import { type FolderServer, serveFolder } from '../../scripts/lib/serveFolder';

const TIMEOUT_MS = 60_000;
/** Longer than a browser treats a touch as the cause of a sound. */
const LONG_AFTER_TOUCH_MS = 10_000;

let site: FolderServer;
let service: DriverService;
let browser: WebDriver;

function find(handle: string) {
  return browser.wait(until.elementLocated(By.css(`[data-testid="${handle}"]`)), TIMEOUT_MS);
}

async function touch(handle: string) {
  await browser
    .actions()
    .move({ origin: await find(handle) })
    .press()
    .pause(80)
    .release()
    .perform();
}

function untilSounding(condition: string) {
  const script = `return played.some((sound) => sound.isSounding() && ${condition})`;
  return browser.wait(
    () => browser.executeScript(script),
    TIMEOUT_MS,
    `Nothing sounded with ${condition}`,
    100,
  );
}

before(async () => {
  site = await serveFolder('dist');
  const port = await findFreePort();
  service = new DriverService('WebKitWebDriver', { port, args: [`--port=${port}`], loopback: true });
  browser = await new Builder()
    .usingServer(await service.start())
    .withCapabilities({
      browserName: 'MiniBrowser',
      'webkitgtk:browserOptions': { args: ['--automation', '--autoplay-policy=allow-without-sound'] },
    })
    .build();
  await browser.get(site.url);
  await find('screen-garden');
  // tsx wraps named functions in a helper that the page does not have.
  await browser.executeScript(`
    window.__name = (fn) => fn;
    window.faults = [];
    addEventListener('error', ({ message }) => faults.push(message));
    addEventListener('unhandledrejection', ({ reason }) => faults.push(String(reason)));
    (${listenToSound})();`);
});

after(async () => {
  await browser?.quit();
  await service?.kill();
  site?.close();
});

test('a line that a timer starts, long after the last touch, is heard', async () => {
  await touch('guide-girl');
  const touchedAt = await browser.executeScript<number>('return performance.now()');
  await untilSounding(
    `sound.path.includes('/voice/') && sound.startedAt > ${touchedAt + LONG_AFTER_TOUCH_MS}`,
  );
  assert.deepEqual(await browser.executeScript('return faults'), []);
});

test('the lullaby dips under a voice, and comes back', async () => {
  await touch('hotspot-sleep');
  await untilSounding(`sound.path.includes('lullaby') && sound.volume() < 0.5`);
  await untilSounding(`sound.path.includes('lullaby') && sound.volume() > 0.9`);
  assert.deepEqual(await browser.executeScript('return faults'), []);
});
