import { existsSync } from 'node:fs';

import { TEST_CONTENT_URL, TEST_SITE } from '../../scripts/lib/contentSite';
import { type FakeHost, startFakeHost, stock } from '../../scripts/lib/fakeHost';
import { serveFolder } from '../../scripts/lib/serveFolder';
import { TEST_MEDIA } from '../../scripts/lib/testMedia';
import type { App } from './app';
import { Parent } from './parent';
import { expect, test as base } from './test';

type Item = Parameters<typeof stock>[2];

export async function openSettings(app: App) {
  await app.fingers.down('grown-up');
  await expect(app.see('gate-question')).toBeVisible();
  await app.fingers.up();
  await app.wait(1200);
  await app.go(await new Parent(app).rightAnswer(), 'screen-settings');
}

export async function openDownloads(app: App) {
  await openSettings(app);
  await app.see('open-downloads').tap();
  await expect(app.see('screen-downloads')).toBeVisible();
  await app.wait(500);
}

/** A family whose app has a content host. */
class Family {
  constructor(
    private readonly app: App,
    readonly host: FakeHost,
  ) {}

  publish(...items: Item[]) {
    this.host.publish(items.map((item) => stock(this.host, TEST_MEDIA, item)));
  }

  /** Launches with these items in the catalog, and waits until they are all on the device. */
  async launchWith(items: Item[], saved: Record<string, object> = {}) {
    this.publish(...items);
    await this.app.launch(saved);
    await expect
      .poll(() => this.statuses(), { timeout: 30_000 })
      .toEqual(Object.fromEntries(items.map(({ id }) => [id, 'ready'])));
  }

  /** What the saved list says, by id. */
  async statuses() {
    return this.app.page.evaluate(() => {
      const rows = Object.keys(localStorage).filter((key) => key.startsWith('garden.content-'));
      const items = rows.flatMap((key) => JSON.parse(localStorage[key]).state.items);
      return Object.fromEntries(items.map(({ id, status }) => [id, status]));
    });
  }

  /** Stocks one English film, and puts these bytes in its place. */
  publishFilm(film: Buffer) {
    this.publish({ id: 'rain', kind: 'video', remotePathTr: null, sizeBytes: film.length });
    this.host.files.set('rain/1/en.mp4', film);
  }

  async open(room: 'cinema' | 'window') {
    await this.app.go('hotspot-cinema', 'open-cinema');
    await this.app.go(`open-${room}`, `screen-${room}`);
  }

  /** Call it once before the launch, and again for each change. */
  async connectBy(type: 'wifi' | 'cellular') {
    const set = (value: string) => {
      const { connection } = navigator as unknown as { connection: EventTarget };
      Object.defineProperty(connection, 'type', { value, configurable: true });
      connection.dispatchEvent(new Event('change'));
    };
    const { page } = this.app;
    await (page.url() === 'about:blank' ? page.addInitScript(set, type) : page.evaluate(set, type));
  }

  async film() {
    return this.app.page.locator('video').evaluate((video: HTMLVideoElement) => {
      const { paused, muted, volume, currentTime, videoWidth, controls } = video;
      return { paused, muted, volume, currentTime, videoWidth, controls };
    });
  }

  async watchesFilm() {
    await expect.poll(async () => (await this.film()).currentTime).toBeGreaterThan(0.2);
    expect(await this.film()).toMatchObject({ paused: false, videoWidth: 160, controls: false });
  }
}

/** Runs on the export that has a content URL, with a fake host of its own behind that URL. */
export const test = base.extend<{ family: Family }>({
  site: [
    async ({}, provide) => {
      if (!existsSync(TEST_SITE)) throw new Error('Run "npx tsx scripts/build-test-site.ts" first.');
      const server = await serveFolder(TEST_SITE);
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  family: [
    async ({ app, page }, provide) => {
      const host = await startFakeHost();
      await page.route(`${TEST_CONTENT_URL}/**`, (route) =>
        route.continue({ url: route.request().url().replace(TEST_CONTENT_URL, host.url) }),
      );
      await provide(new Family(app, host));
      await page.close();
      host.close();
    },
    { auto: true },
  ],
});
