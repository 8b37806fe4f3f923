import { MAX_FLASHES_PER_SECOND } from '../host/flashes';
import type { App } from './support/app';
import { test } from './support/content';
import { Film, mostFlashesIn } from './support/film';
import { expect } from './support/test';
import { DOWNLOADS, ROUTES, SOAK, walkTo } from './support/tour';

test.use({ viewport: { width: 640, height: 360 } });
test.describe.configure({ timeout: SOAK ? 1_800_000 : 300_000 });

/** A screen, then the taps that lead further in. */
const ALWAYS = [
  ['garden'],
  ['game-wardrobe'],
  ['game-wardrobe', 'mirror'],
  ['game-body', 'mode-listen'],
  ['game-animals', 'mode-listen'],
];
const PLACES = SOAK
  ? [...ALWAYS.filter((taps) => taps.length > 1), ...Object.keys(ROUTES).map((screen) => [screen])]
  : ALWAYS;

/** The middle of everything that can be touched without leaving. */
function pieces(app: App) {
  return app.page
    .locator(
      '[role="button"]:not([data-testid="back"], [data-testid="grown-up"], [data-testid="mirror"], [data-testid^="hotspot"])',
    )
    .filter({ visible: true })
    .evaluateAll((all) =>
      all
        .map((piece) => piece.getBoundingClientRect())
        .map(({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 })),
    );
}

function expectCalm(name: string, { frames }: Film) {
  const perSecond = mostFlashesIn(frames);
  console.log(`${name}: at most ${perSecond} flashes a second in ${frames.length} frames`);
  expect(perSecond).toBeLessThanOrEqual(MAX_FLASHES_PER_SECOND);
}

test('the film shows four flashes a second, and is refused with too few frames', async ({ app, page }) => {
  await app.launch();
  const film = await Film.begin(app);
  await page.evaluate(
    () =>
      void document.body.animate(
        { filter: ['none', 'brightness(0)', 'none'] },
        { duration: 250, iterations: Infinity },
      ),
  );
  await film.watch(1600);
  expect(mostFlashesIn(film.frames)).toBeGreaterThan(MAX_FLASHES_PER_SECOND);
  expect(() => mostFlashesIn(film.frames.filter((_, index) => index % 2 === 0))).toThrow('Too few frames');
});

for (const [screen, ...taps] of PLACES) {
  const name = [screen, ...taps].join(', ');
  test(`drumming on ${name} never flashes`, async ({ app, family }) => {
    await family.launchWith([...DOWNLOADS]);
    await walkTo(app, screen);
    for (const tap of taps) await app.go(tap, /^screen-/);
    const film = await Film.begin(app);
    await film.watch(600);
    // Two things in turn, then the next two, until each has been drummed on.
    for (let first = 0; first < Math.max((await pieces(app)).length, 1); first += 2) {
      const two = (await pieces(app)).slice(first, first + 2);
      await film.drum(two.length > 0 ? two : [{ x: 400, y: 200 }], 12);
    }
    await film.watch(500);
    expectCalm(name, film);
  });
}

for (const [screen, handle] of [
  ['garden', 'cloud'],
  ['game-wardrobe', 'wand'],
]) {
  test(`what follows a tap on ${SOAK ? 'anything' : `the ${handle}`} in ${screen} never flashes`, async ({
    app,
    fingers,
  }) => {
    await app.launch();
    await walkTo(app, screen);
    const film = await Film.begin(app);
    for (const spot of SOAK ? await pieces(app) : [await fingers.locate(handle)]) {
      await film.drum([spot], 1);
      await film.watch(handle === 'cloud' ? 7000 : 3000);
    }
    expectCalm(`${screen}, ${handle}`, film);
  });
}

test('what a toy does in the Garden never flashes', async ({ app, fingers }) => {
  await app.launch();
  const toys = ['prop-ball', ...(await app.namesAfter('carry-')).map((name) => `carry-${name}`)];
  const others = ['guide-girl', 'prop-flower', 'prop-snail', 'prop-bird'];
  const film = await Film.begin(app);
  for (const toy of toys) {
    for (const target of ['guide-dog', 'prop-puddle', ...(SOAK ? others : [])]) {
      await fingers.drag(toy, target);
      await film.watch(3000);
    }
  }
  expectCalm('garden, toys', film);
});
