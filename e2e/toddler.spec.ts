import type { App } from './support/app';
import { test } from './support/content';
import { Monkey } from './support/monkey';
import { expect } from './support/test';
import { DOWNLOADS, GAMES, ROUTES, showing, SOAK, walkHome, walkTo } from './support/tour';

const BURST = 25;
const BURSTS = SOAK ? 37 : 1;
const VISITS = SOAK ? 30 : 2;
const SETTINGS = { language: 'tr', dailyLimitMin: null, wifiOnlyVideos: true };

test.describe.configure({ timeout: SOAK ? 900_000 : 240_000 });

/** Runs in the page: counts its timers, and notes any moment with two voices. */
function keepWatch() {
  const watch = { timers: new Set<unknown>(), overlaps: [] as string[] };
  const { setTimeout, setInterval, clearTimeout, clearInterval } = window;
  Object.assign(window, {
    watch,
    clearTimeout: (id: number) => void (watch.timers.delete(id), clearTimeout(id)),
    clearInterval: (id: number) => void (watch.timers.delete(id), clearInterval(id)),
    setTimeout(action: () => void, ms: number) {
      const id: unknown = setTimeout(() => (watch.timers.delete(id), action()), ms);
      return (watch.timers.add(id), id);
    },
    setInterval(action: () => void, ms: number) {
      const id = setInterval(action, ms);
      return (watch.timers.add(id), id);
    },
  });
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function () {
    start.call(this);
    const voices = window.played.filter((sound) => sound.isSounding() && /\/voice\/|^blob:/.test(sound.path));
    if (voices.length > 1) watch.overlaps.push(voices.map(({ path }) => path).join(' with '));
  };
}

function watched({ page }: App) {
  return page.evaluate(() => {
    const { timers, overlaps } = (window as any).watch;
    return { timers: timers.size, overlaps };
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

for (const games of SOAK ? GAMES.map((game) => [game]) : [GAMES]) {
  test(`${VISITS} visits to ${games.length > 1 ? 'each game' : games} leave no sounds, timers or nodes behind`, async ({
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
      await expect.poll(() => app.sounding()).toEqual([]);
      await app.wait(6000);
      return { timers: (await watched(app)).timers, nodes: await page.locator('#root *').count() };
    };
    await walkTo(app, 'tent');
    await visit(games[0]);
    const before = await atRest();
    for (const game of games) for (let count = 0; count < VISITS; count++) await visit(game);
    await expect.poll(atRest, { timeout: 60_000 }).toEqual(before);
  });
}
