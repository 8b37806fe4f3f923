import { cpSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import sirv from 'sirv';

import { listen } from '../scripts/lib/serveFolder';
import { addOfflineWorker } from '../scripts/web/addWorker';
import { restore } from './stored/restore';
import { SAMPLE } from './stored/sample';
import { App } from './support/app';
import { openSettings } from './support/content';
import { expect, test as base } from './support/test';

type Server = { url: string; deploy: (folder: string) => void; refuses: RegExp | null };

/** One address, on which each test deploys what it likes. It begins with today's site. */
const test = base.extend<{ server: Server; visitor: App }>({
  async server({}, provide, { outputDir }) {
    let files = sirv(release(outputDir, ''), { dev: true, etag: true });
    const { url, close } = await listen(
      createServer((request, response) =>
        server.refuses?.test(request.url!) ? response.destroy() : files(request, response),
      ),
    );
    const server: Server = {
      url,
      refuses: null,
      deploy: (to) => (files = sirv(to, { dev: true, etag: true })),
    };
    await provide(server);
    close();
  },
  visitor: ({ app, server }, provide) => provide(new App(app.page, app.fingers, server.url)),
});

/** Today's site without its sounds, which take long to save. A `suffix` renames its scripts and pictures, as a later release does. */
function release(parent: string, suffix: '' | 'next') {
  const folder = join(parent, `site${suffix}`);
  cpSync('dist', folder, { recursive: true, filter: (path) => !/\.(m4a|wasm)$|offline\.js$/.test(path) });
  const renamed = (text: string) => text.replace(/([0-9a-f]{32})(\.(js|webp))/g, `$1${suffix}$2`);
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    const path = join(folder, name);
    if (/\.(js|html)$/.test(name)) writeFileSync(path, renamed(readFileSync(path, 'utf8')));
    renameSync(path, join(folder, renamed(name)));
  }
  addOfflineWorker(folder);
  return folder;
}

/** Release 0.1.0's worker, word for word, over a site of the same shape that only registers it. */
function firstRelease(folder: string) {
  const script = 'code/index.3c246ed1e27d1dfd.js';
  mkdirSync(join(folder, 'code'), { recursive: true });
  cpSync('public/icon-192.png', join(folder, 'icon-192.png'));
  writeFileSync(
    join(folder, 'index.html'),
    `<title>0.1.0</title><script type="module" src="/${script}"></script>`,
  );
  writeFileSync(join(folder, script), "navigator.serviceWorker.register('offline.js')");
  const contents = `
    import { clientsClaim } from 'workbox-core';
    import { addPlugins, precacheAndRoute } from 'workbox-precaching';
    import { RangeRequestsPlugin } from 'workbox-range-requests';
    addPlugins([new RangeRequestsPlugin()]);
    precacheAndRoute([{ url: 'index.html', revision: '1' }, { url: '${script}', revision: null }]);
    clientsClaim();`;
  buildSync({
    ...{ stdin: { contents, resolveDir: '.' }, outfile: join(folder, 'offline.js'), bundle: true },
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  return folder;
}

const scriptOf = (page: Page) => page.locator('script[src*="/index-"]').getAttribute('src');

async function untilWorker(page: Page, stage: 'active' | 'waiting') {
  const has = () =>
    page.evaluate(async (key) => !!(await navigator.serviceWorker.getRegistration())?.[key], stage);
  await expect.poll(has, { timeout: 60_000 }).toBe(true);
}

test('a page whose files are gone reloads, and the child stays on the same screen', async ({
  visitor,
  server,
  page,
}, { outputDir }) => {
  await visitor.launch();
  await visitor.go('hotspot-tent', 'screen-tent');
  const before = await scriptOf(page);
  server.deploy(release(outputDir, 'next'));
  await Promise.all([page.waitForEvent('load'), visitor.fingers.tap('tile-fruit')]);
  await expect(visitor.see('screen-game-fruit')).toBeVisible();
  expect(await scriptOf(page)).not.toBe(before);
  await visitor.go('back', 'screen-tent');
});

test.describe('the offline copy', () => {
  test.use({ serviceWorkers: 'allow' });

  test('goes on when the link returns, and Settings says when it is ready', async ({
    visitor,
    server,
    page,
  }) => {
    await page.addInitScript(() => {
      navigator.storage.persist = async () => !!(document.body.dataset.askedToPersist = 'yes');
    });
    server.refuses = /maskable/;
    await visitor.launch();
    await expect(page.locator('body')).toHaveAttribute('data-asked-to-persist');
    await openSettings(visitor);
    await expect(visitor.see('offline-interrupted')).toBeVisible({ timeout: 60_000 });
    server.refuses = null;
    await page.evaluate(() => dispatchEvent(new Event('online')));
    await expect(visitor.see('offline-ready')).toHaveText(/Ready to play offline/, { timeout: 60_000 });
  });

  test('of a newer release takes over while the page is hidden', async ({ visitor, server, page }, {
    outputDir,
  }) => {
    await visitor.launch();
    await untilWorker(page, 'active');
    await visitor.openGame('piano');
    const before = await scriptOf(page);
    server.deploy(release(outputDir, 'next'));
    await visitor.setInBackground(false);
    await untilWorker(page, 'waiting');
    expect(await scriptOf(page)).toBe(before);
    await Promise.all([page.waitForEvent('load', { timeout: 30_000 }), visitor.setInBackground(true)]);
    await expect(visitor.see('screen-game-piano')).toBeVisible();
    expect(await scriptOf(page)).not.toBe(before);
  });

  test('of release 0.1.0 gives way once it is closed, and its data opens whole', async ({
    visitor,
    server,
    page,
  }, { outputDir }) => {
    const today = join(outputDir, 'site');
    server.deploy(firstRelease(join(outputDir, 'first')));
    await restore(visitor, SAMPLE);
    await page.goto(server.url);
    await untilWorker(page, 'active');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    server.deploy(today);
    await page.reload();
    await untilWorker(page, 'waiting');
    await expect(page).toHaveTitle('0.1.0');

    server.refuses = /./;
    await expect(async () => {
      await page.goto('about:blank');
      await page.waitForTimeout(1000);
      await page.goto(server.url);
      expect(await page.title()).not.toBe('0.1.0');
    }).toPass({ timeout: 60_000 });
    await visitor.live();
    await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
    expect(await page.evaluate(() => caches.match('/code/index.3c246ed1e27d1dfd.js'))).toBeUndefined();
    await visitor.go('hotspot-cinema', 'open-window');
    await visitor.go('open-window', 'picture-apple');
    await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 160);
    await visitor.restart();
    await visitor.openGame('wardrobe');
    await expect(visitor.see('worn-clothes-raincoat')).toBeVisible();
  });
});
