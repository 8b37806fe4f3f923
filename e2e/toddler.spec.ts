import { setTimeout as sleep } from 'node:timers/promises';

import sharp from 'sharp';

import { createFlashMeter, FRAME_SIZE, MAX_FLASHES_PER_SECOND } from '../host/flashes';
import type { App } from './support/app';
import { test } from './support/content';
import { Monkey } from './support/monkey';
import { expect } from './support/test';
import { DOWNLOADS, GAMES, ROUTES, showing, walkHome, walkTo } from './support/tour';

// `npm run soak` gives the full length.
const SOAK = process.env.npm_lifecycle_event === 'soak';
const BURST = 25;
const BURSTS = SOAK ? 37 : 1;
const VISITS = SOAK ? 30 : 2;
const SETTINGS = { language: 'tr', dailyLimitMin: null, wifiOnlyVideos: true };

test.describe.configure({ timeout: SOAK ? 900_000 : 240_000 });

/** Runs in the page: counts its timers, and notes any moment with two voices. */
function keepWatch() {
  const watch = {
    timers: new Set<unknown>(),
    overlaps: [] as string[],
    players: new Set<HTMLMediaElement>(),
  };
  const { setTimeout, setInterval, clearTimeout, Audio } = window;
  const stop = (id: number) => void (watch.timers.delete(id), clearTimeout(id));
  Object.assign(window, {
    watch,
    clearTimeout: stop,
    clearInterval: stop,
    setTimeout(action: () => void, ms: number) {
      const id: unknown = setTimeout(() => (watch.timers.delete(id), action()), ms);
      return (watch.timers.add(id), id);
    },
    setInterval(action: () => void, ms: number) {
      const id = setInterval(action, ms);
      return (watch.timers.add(id), id);
    },
    Audio: function (source: string) {
      const player = new Audio(source);
      player.addEventListener('emptied', () => watch.players.delete(player));
      player.addEventListener('playing', () => {
        const voices = [...watch.players].filter(
          ({ paused, src }) => !paused && /\/voice\/|^blob:/.test(src),
        );
        if (voices.length > 1) watch.overlaps.push(voices.map(({ src }) => src).join(' with '));
      });
      return (watch.players.add(player), player);
    },
  });
}

function watched({ page }: App) {
  return page.evaluate(() => {
    const { timers, players, overlaps } = (window as any).watch;
    const open = [...players].filter((player) => player.hasAttribute('src'));
    return { timers: timers.size, players: open.length, overlaps };
  });
}

test.beforeEach(async ({ page, family }) => {
  await page.addInitScript(keepWatch);
  await family.launchWith([...DOWNLOADS], { settings: SETTINGS });
});

Object.keys(ROUTES).forEach((screen, seed) => {
  test(`a monkey on ${screen} breaks nothing`, async ({ app, page }) => {
    // The crash guard hides a crash from the child, but React still reports it here.
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    const monkey = new Monkey(app, seed);
    for (let burst = 0; burst < BURSTS; burst++) {
      if ((await showing(app)) !== screen) await walkTo(app, screen);
      await monkey.play(BURST);
    }
    await walkHome(app);
    expect(errors).toEqual([]);
    expect((await watched(app)).overlaps).toEqual([]);
    expect(await app.saved('settings')).toMatchObject(SETTINGS);
  });
});

/** Records what the screen shows while `during` runs. */
async function measureFlashing({ page }: App, during: () => Promise<void>) {
  const devtools = await page.context().newCDPSession(page);
  const frames: { seconds: number; picture: Buffer }[] = [];
  devtools.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
    frames.push({ seconds: metadata.timestamp!, picture: Buffer.from(data, 'base64') });
    devtools.send('Page.screencastFrameAck', { sessionId }).catch(() => undefined);
  });
  await devtools.send('Page.startScreencast', { format: 'jpeg', maxWidth: 256, maxHeight: 256 });
  await during();
  await devtools.detach();

  const meter = createFlashMeter();
  for (const { seconds, picture } of frames) {
    meter.see({
      seconds,
      rgb: await sharp(picture)
        .resize({ ...FRAME_SIZE, fit: 'fill' })
        .raw()
        .toBuffer(),
    });
  }
  const { general, red } = meter.report();
  return { frames: frames.length, perSecond: Math.max(general.perSecond, red.perSecond) };
}

for (const screen of SOAK ? Object.keys(ROUTES) : ['garden', 'game-wardrobe', 'game-animals']) {
  test(`rapid tapping on ${screen} never flashes`, async ({ app, page, fingers }) => {
    await walkTo(app, screen);
    const pieces = () =>
      page
        .locator('[role="button"]:not([data-testid="back"]):not([data-testid^="hotspot"])')
        .filter({ visible: true });
    const { frames, perSecond } = await measureFlashing(app, async () => {
      // Drums on two things in turn, ten times a second, then moves on to others, menus and all.
      for (let pair = 0; pair < 6; pair++) {
        const spots = await pieces().evaluateAll((all) =>
          all
            .map((piece) => piece.getBoundingClientRect())
            .map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 })),
        );
        const sent = [];
        for (let tap = 0; tap < 16; tap++) {
          const spot = spots[(pair * 3 + (tap % 2)) % spots.length] ?? { x: 400, y: 200 };
          // A child's finger does not wait for the browser.
          sent.push(fingers.down(spot));
          await sleep(50);
          sent.push(fingers.up());
          await sleep(50);
        }
        await Promise.all(sent);
      }
    });
    console.log(`${screen}: at most ${perSecond} flashes a second in ${frames} frames`);
    expect(frames).toBeGreaterThan(5);
    expect(perSecond).toBeLessThanOrEqual(MAX_FLASHES_PER_SECOND);
  });
}

for (const games of SOAK ? GAMES.map((game) => [game]) : [GAMES]) {
  test(`${VISITS} visits to ${games.length > 1 ? 'each game' : games} leave no players, timers or nodes behind`, async ({
    app,
    page,
    fingers,
  }) => {
    const visit = async (game: string) => {
      await app.go(`tile-${game}`, `screen-game-${game}`);
      await fingers.tap({ x: 480, y: 190 });
      while ((await showing(app)) !== 'tent') await app.go('back', /^screen-/);
    };
    const atRest = async () => {
      await walkHome(app);
      await page.waitForTimeout(6000);
      const { timers, players } = await watched(app);
      return { timers, players, nodes: await page.locator('#root *').count() };
    };
    await walkTo(app, 'tent');
    await visit(games[0]);
    const before = await atRest();
    await walkTo(app, 'tent');
    for (const game of games) for (let count = 0; count < VISITS; count++) await visit(game);
    expect(await atRest()).toEqual(before);
  });
}
