import { test as base, expect } from '@playwright/test';

import { listenToSound } from '../../scripts/lib/listenToSound';
import { serveFolder } from '../../scripts/lib/serveFolder';
import { App } from './app';
import { Fingers } from './fingers';

export const SCREEN_SIZES = [
  { width: 640, height: 360 },
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
  { width: 1366, height: 1024 },
  { width: 390, height: 844 },
];

/** Every test also fails on an uncaught error in the page, or on a request that leaves this machine. */
export const test = base.extend<{ app: App; fingers: Fingers }, { site: string }>({
  site: [
    async ({}, provide) => {
      const server = await serveFolder('dist');
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  async fingers({ page, context }, provide) {
    await provide(new Fingers(page, await context.newCDPSession(page)));
  },
  async app({ page, fingers, site }, provide) {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.on('request', (request) => {
      if (!/^(http:\/\/127\.0\.0\.1:|blob:|data:)/.test(request.url()))
        faults.push(`Requested ${request.url()}`);
    });
    // It runs at the usual pace until a test stops it or moves it on.
    await page.clock.install();
    await page.addInitScript(listenToSound);
    await provide(new App(page, fingers, site));
    expect(faults).toEqual([]);
  },
});

export { expect };
