import { createHash } from 'node:crypto';

import { largeFilm } from '../scripts/lib/testMedia';
import type { App } from './support/app';
import { openDownloads, test } from './support/content';
import { expect } from './support/test';

const MB = 1_000_000;
const pictures = (...ids: string[]) => ids.map((id) => ({ id, kind: 'picture' as const }));

async function doubleTap({ page, fingers }: App, handle: string, gapMs: number) {
  await page.getByTestId(handle).scrollIntoViewIfNeeded();
  const spot = await fingers.locate(handle);
  for (const waitMs of [gapMs, 600]) {
    await fingers.tap(spot);
    await page.clock.runFor(waitMs);
  }
}

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('a double tap acts once, and a final deletion is asked about', async ({ app, family }) => {
    await family.launchWith(pictures('a', 'b', 'c', 'd'));
    family.publish(...pictures('c', 'd', 'e', 'f'));
    for (const id of 'ef') family.host.fail(`${id}/1/picture.jpg`, 'huge', 1);
    await openDownloads(app);
    await app.see('check-content').tap();
    await expect(app.see(/-failed$/)).toHaveCount(2);
    await app.stopClock();

    await doubleTap(app, 'retry-all', 150);
    await expect(app.see(/-ready$/)).toHaveCount(6);
    await doubleTap(app, 'delete-c', 400);
    await expect(app.see('download-c-available')).toBeVisible();
    await doubleTap(app, 'delete-a', 150);
    await expect(app.see('delete-question')).toContainText('“a (English)” for good');
    await doubleTap(app, 'confirm', 150);
    await expect(app.see('delete-question')).toHaveCount(0);
    expect(await family.statuses()).toEqual({
      b: 'ready',
      c: 'available',
      d: 'ready',
      e: 'ready',
      f: 'ready',
      a: 'available',
    });

    await doubleTap(app, 'delete-all', 150);
    await expect(app.see('delete-question')).toContainText('no longer offered (1)');
    await doubleTap(app, 'cancel', 150);
    await expect(app.see(/-ready$/)).toHaveCount(4);
    await doubleTap(app, 'delete-all', 150);
    await doubleTap(app, 'confirm', 150);
    await expect(app.see('storage-used')).toHaveText('0 MB used on this device');
    await doubleTap(app, 'restore-all', 150);
    await expect(app.see(/-ready$/)).toHaveCount(4);
  });
});

test('with no createWritable, a film finishes on a link that keeps dropping, across a restart', async ({
  app,
  family,
  page,
}) => {
  await page.addInitScript(() => Reflect.deleteProperty(FileSystemFileHandle.prototype, 'createWritable'));
  family.publishFilm(largeFilm(40 * MB));
  family.host.habits.dropEvery = 5 * MB;
  await app.launch();
  await expect.poll(() => family.host.timesAsked('rain/1/en.mp4'), { timeout: 30_000 }).toBeGreaterThan(1);
  await app.restart();
  const hurried = () => page.clock.fastForward(2000).then(() => family.statuses());
  await expect.poll(hurried, { timeout: 90_000, intervals: [500] }).toEqual({ rain: 'ready' });

  const asked = family.host.requests.filter(({ path }) => path === 'rain/1/en.mp4');
  expect(asked.filter(({ headers }) => !headers.range)).toHaveLength(1);
  expect(asked.flatMap(({ headers }) => Object.keys(headers)).join()).not.toMatch(/cookie|referer|if-/);
  await family.open('cinema');
  await app.go('video-rain', 'screen-video');
  await family.watchesFilm();
});

test('a film that changes in mid-download starts again', async ({ app, family, page }) => {
  family.publishFilm(largeFilm(6 * MB));
  family.host.fail('rain/1/en.mp4', 'stall', 1);
  await app.launch();
  await openDownloads(app);
  await expect(app.see('download-rain-downloading')).toContainText('50%');
  const film = largeFilm(6 * MB, 2);
  family.publishFilm(film);
  await app.restart();
  await family.open('cinema');
  await app.go('video-rain', 'screen-video');
  await family.watchesFilm();
  const kept = await page.locator('video').evaluate(async ({ src }: HTMLVideoElement) => {
    const digest = await crypto.subtle.digest('SHA-256', await (await fetch(src)).arrayBuffer());
    return [...new Uint8Array(digest)];
  });
  expect(Buffer.from(kept)).toEqual(createHash('sha256').update(film).digest());
});

test('Downloads stays open while a download moves, and closes once it stands still', async ({
  app,
  family,
  page,
}) => {
  family.publish({ id: 'rain', kind: 'video' });
  await family.connectBy('cellular');
  await app.launch();
  await openDownloads(app);
  await expect(app.see('download-rain-queued')).toBeVisible();
  await app.stopClock();
  await page.clock.fastForward(80_000);
  await family.connectBy('wifi');
  await expect(app.see('download-rain-ready')).toBeVisible();
  await page.clock.fastForward(80_000);
  await expect(app.see('screen-downloads')).toBeVisible();
  await page.clock.fastForward(80_000);
  await expect(app.see('screen-garden')).toBeVisible();
});

test('a picture that cannot be decoded is hidden, and Downloads reports it and unreadable entries', async ({
  app,
  family,
}) => {
  family.publish(...pictures('broken', 'yağmur'), { id: 'undated', kind: 'picture', publishedAt: 'soon' });
  family.host.files.set('broken/1/picture.jpg', Buffer.from('\xff\xd8\xff nonsense \xff\xd9', 'latin1'));
  await app.launch();
  await expect.poll(() => family.statuses()).toEqual({ broken: 'ready', yağmur: 'ready' });
  await family.open('window');
  await expect(app.see('picture-yağmur')).toBeVisible();
  await app.go('back', 'open-window');
  await app.go('back', 'screen-garden');
  await openDownloads(app);
  await expect(app.see('download-broken-ready')).toContainText('Would not play');
  await expect(app.see('notice-unreadableEntries')).toContainText('could not be read: 1');
});
