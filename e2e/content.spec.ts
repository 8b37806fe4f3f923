import { TEST_CONTENT_URL } from '../scripts/lib/contentSite';
import { FILM_SECONDS, largeFilm, TEST_MEDIA } from '../scripts/lib/testMedia';
import { openDownloads, test } from './support/content';
import { Parent } from './support/parent';
import { expect } from './support/test';

const FILM = { id: 'rain', kind: 'video' } as const;
const PHOTO = { id: 'apple', kind: 'picture' } as const;

test.describe('on a Turkish device', () => {
  test.use({ locale: 'tr-TR' });

  test('acceptance 1: Fresh install, Turkish', async ({ app, family, page }) => {
    family.publish(FILM);
    // The app's own files are on the device, so only the network is taken away.
    await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
    await app.launch();
    await app.fingers.tap('guide-girl');
    await app.expectToHear(/^voice\/tr\//);
    await family.open('cinema');
    await expect(app.see('empty')).toBeVisible();
    await app.expectToHear(/^voice\/tr\/cinema-empty$/);
    await expect(app.see('screen-cinema')).not.toContainText(/\w/);
    expect((await app.heard()).filter((sound) => sound.startsWith('voice/en'))).toEqual([]);
    expect(family.host.requests).toEqual([]);
  });
});

test('acceptance 8: Wi-Fi-only videos', async ({ app, family }) => {
  family.publish(FILM, PHOTO);
  await family.connectBy('cellular');
  await app.launch();
  await openDownloads(app);
  await expect(app.see('download-apple-ready')).toBeVisible();
  await expect(app.see('download-rain-queued')).toContainText('Waiting for Wi-Fi');
  expect(family.host.requests.filter(({ path }) => path.startsWith('rain'))).toEqual([]);

  family.host.fail('rain/1/en.mp4', 'stall', 1);
  await family.connectBy('wifi');
  await expect(app.see('download-rain-downloading')).toContainText(/Downloading, [67]\d%/);
  await family.connectBy('cellular');
  await expect(app.see('download-rain-queued')).toBeVisible();
  await family.connectBy('wifi');
  await expect(app.see('download-rain-ready')).toBeVisible();
});

test('acceptance 9: Offline playback', async ({ app, family, context }) => {
  await family.launchWith([FILM]);
  await app.restart();
  await context.setOffline(true);
  await family.open('cinema');
  await app.go('video-rain', 'screen-video');
  await family.watchesFilm();
});

test('a film obeys its control, the sound switch and the background, and ends at the list', async ({
  app,
  family,
  page,
}) => {
  await family.launchWith([
    FILM,
    { id: 'snow', kind: 'video' },
    { id: 'turkish', kind: 'video', remotePathEn: null },
  ]);
  await family.open('cinema');
  await expect(app.see(/^video-/)).toHaveCount(2);
  await app.go('video-rain', 'screen-video');
  await family.watchesFilm();
  await test.step('a double tap pauses it', async () => {
    await app.stopClock();
    await app.fingers.tap('play-pause');
    await expect(app.see('play-pause')).toHaveAccessibleName('Play');
    await app.fingers.tap('play-pause');
    await page.clock.resume();
  });
  await app.fingers.tap('sound');
  await expect.poll(() => family.film()).toMatchObject({ paused: true, muted: true });
  await app.go('play-pause', 'screen-video');
  await expect.poll(() => family.film()).toMatchObject({ paused: false, muted: true });
  await app.setInBackground(true);
  await expect.poll(() => family.film()).toMatchObject({ paused: true });
  await app.setInBackground(false);

  await page
    .locator('video')
    .evaluate((video: HTMLVideoElement, end) => (video.currentTime = end), FILM_SECONDS - 0.3);
  await app.go('play-pause', 'screen-cinema');
  await expect(page.locator('video')).toHaveCount(0);
});

test('a film fades and stops at the time limit', async ({ app, family, page }) => {
  await page.clock.install({ time: new Date('2027-03-10T09:00:00') });
  await family.launchWith([FILM], {
    settings: { dailyLimitMin: 15 },
    usage: { days: [{ date: '2027-03-10', usedSeconds: 850 }] },
  });
  await family.open('cinema');
  await app.go('video-rain', 'screen-video');
  await family.watchesFilm();
  const volumes = await page.locator('video').evaluateHandle((video: HTMLVideoElement) => {
    const heard: number[] = [];
    video.loop = true;
    video.addEventListener('volumechange', () => heard.push(video.volume));
    return heard;
  });
  await page.clock.runFor(53_000);
  await expect(app.see('screen-times-up')).toBeVisible();
  expect((await family.film()).paused).toBe(true);
  expect(Math.min(...(await volumes.jsonValue()))).toBeLessThan(0.5);
});

test('a film that will not play leaves the list without a word', async ({ app, family }) => {
  family.publish(FILM);
  // Whole as a file, with nonsense in place of its index.
  const index = TEST_MEDIA.video.indexOf('moov') + 4;
  family.host.files.set('rain/1/en.mp4', Buffer.from(TEST_MEDIA.video).fill(7, index, index + 200));
  await app.launch();
  await family.open('cinema');
  await expect(app.see('video-rain')).toBeVisible();
  await app.go('video-rain', 'empty');
});

test('the Magic Window waits, then shows what arrives and speaks its captions', async ({
  app,
  family,
  page,
  context,
}) => {
  family.publish(PHOTO, { id: 'pear', kind: 'picture', captionPathEn: null });
  family.host.fail('catalog.json', 'error-500');
  await app.launch();
  await family.open('window');
  await expect(app.see('empty')).toBeVisible();
  family.host.fail('catalog.json', 'error-500', 0);
  await context.setOffline(true);
  await context.setOffline(false);

  await expect(app.see('picture-apple')).toBeVisible();
  await app.expectToHear(/^blob:/);
  await expect(page.getByRole('img', { name: 'apple (English)' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    160,
  );
  await expect.poll(() => family.statuses()).toMatchObject({ pear: 'ready' });
  await app.fingers.drag({ x: 600, y: 200 }, { x: 300, y: 200 });
  await expect(app.see('picture-pear')).toBeVisible();
  await expect(app.see('replay')).toHaveCount(0);
  expect(await app.sounding()).toEqual([]);
  await app.forgetHeard();
  await app.go('turn-next', 'picture-apple');
  await app.expectToHear(/^blob:/);
});

test('a parent checks, retries, deletes and restores, and no other request is ever made', async ({
  app,
  family,
  page,
  context,
  site,
}) => {
  const elsewhere: string[] = [];
  page.on('request', (request) => {
    const known = [site, TEST_CONTENT_URL, family.host.url, 'blob:', 'data:'];
    if (!known.some((start) => request.url().startsWith(start))) elsewhere.push(request.url());
  });
  await context.addCookies([{ name: 'visitor', value: '1234', url: family.host.url }]);
  await family.launchWith([PHOTO]);
  await openDownloads(app);
  family.publish(PHOTO, FILM);
  family.host.fail('rain/1/tr.mp4', 'huge', 1);
  await app.see('check-content').tap();
  await expect(app.see('download-rain-failed')).toContainText('too large');
  await app.see('retry-rain').tap();
  await expect(app.see('download-rain-ready')).toBeVisible();

  const parent = new Parent(app);
  await app.wait(500);
  await parent.press('delete-rain');
  await parent.press('delete-apple');
  await expect(app.see('storage-used')).toHaveText('0 MB used on this device');
  await context.setOffline(true);
  await expect(app.see('notice-offline')).toContainText('Offline, will try later');
  await app.see('restore-apple').tap();
  await expect(app.see('download-apple-queued')).toBeVisible();
  await context.setOffline(false);
  await expect(app.see('download-apple-ready')).toBeVisible();
  await expect(app.see('download-rain-available')).toBeVisible();

  expect(elsewhere).toEqual([]);
  for (const { path, method, headers } of family.host.requests) {
    expect([method, family.host.files.has(path)]).toEqual(['GET', true]);
    expect(Object.keys(headers).filter((name) => /cookie|referer|authorization|^if-|^x-/.test(name))).toEqual(
      [],
    );
  }
});

test('a full disk fails the item and suggests deleting', async ({ app, family, page, context, site }) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: site, quotaSize: 12_000_000 });
  family.publish(PHOTO, FILM);
  family.host.files.set('rain/1/tr.mp4', largeFilm(14_000_000));
  await app.launch();
  await openDownloads(app);
  await expect(app.see('download-rain-failed')).toContainText('not enough storage');
  await expect(app.see('notice-lowStorage')).toBeVisible();
  await expect(app.see('download-apple-ready')).toBeVisible();
});

test('a restart in mid-download shows nothing partial and resumes the queue', async ({ app, family }) => {
  family.publish(FILM, PHOTO);
  family.host.fail('rain/1/en.mp4', 'stall', 2);
  await app.launch();
  await expect.poll(() => family.host.timesAsked('rain/1/en.mp4')).toBe(1);
  await app.restart();
  await expect.poll(() => family.host.timesAsked('rain/1/en.mp4')).toBe(2);
  await family.open('cinema');
  await expect(app.see('empty')).toBeVisible();
  await app.restart();
  await expect.poll(() => family.statuses()).toEqual({ rain: 'ready', apple: 'ready' });
  expect([family.host.timesAsked('catalog.json'), family.host.timesAsked('apple/1/picture.jpg')]).toEqual([
    1, 1,
  ]);
});
