import { seededRandom } from '../jest/seeded';
import { overlaps } from '../src/utils/geometry';
import { pick } from '../src/utils/random';
import type { App } from './support/app';
import { expect, test } from './support/test';

test.use({ timezoneId: 'Europe/Istanbul', viewport: { width: 640, height: 360 } });

const GRASS = { x: 440, y: 250 };

/** Opens the Garden on a stopped clock, after a first touch on the sky has let the browser make sound. */
async function openGarden(app: App, day = '2027-07-13', saved = {}) {
  await app.page.clock.install({ time: `${day}T13:00:00+03:00` });
  await app.launch(saved);
  await app.see('guide-girl').waitFor();
  await app.page.clock.pauseAt(`${day}T13:10:00+03:00`);
  await app.fingers.tap({ x: 100, y: 4 });
  await pass(app, 6000);
}

/** The stopped clock does not move CSS, so everything is put where it was going. */
async function pass({ page }: App, ms: number) {
  await page.clock.runFor(ms);
  await page.evaluate(() => {
    for (const animation of document.getAnimations()) {
      if (animation.effect?.getComputedTiming().iterations === 1) animation.finish();
    }
  });
}

const boxOf = async (app: App, handle: string) => (await app.see(handle).boundingBox())!;

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`the guides go where the lawn is touched, and rest over nothing (motion: ${reducedMotion})`, async ({
    app,
    page,
    fingers,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openGarden(app);
    const before = await boxOf(app, 'guide-girl');
    await fingers.tap(GRASS);
    await pass(app, 4000);
    const guides = [await boxOf(app, 'guide-girl'), await boxOf(app, 'guide-dog')];
    expect(guides[0].x - before.x).toBeGreaterThan(80);
    expect(guides[0].height).toBeLessThan(before.height * 0.9);
    for (const thing of await app.see(/^(hotspot|prop|carry|visitor|garden)-/).all()) {
      const box = (await thing.boundingBox())!;
      expect(guides.filter((guide) => overlaps(guide, box))).toEqual([]);
    }
  });
}

test('the ball answers while it is thrown, and so does Bobi while he fetches', async ({ app, fingers }) => {
  await openGarden(app);
  for (const [touched, scene] of [
    ['prop-ball', /^scene-take-ball/],
    ['guide-dog', /^scene-bobi/],
  ] as const) {
    await fingers.tap('prop-ball');
    await pass(app, 4000);
    await fingers.tap({ x: 170, y: 230 });
    await pass(app, 900);
    await expect(app.see('scene-ball-lawn')).toBeVisible();
    await fingers.tap(touched);
    await expect(app.see(scene)).toBeVisible();
    await fingers.tap('prop-sun');
    await pass(app, 8000);
  }
});

test('the bed is watered by a drag or by two taps, is kept, and its crop can be given', async ({
  app,
  fingers,
}) => {
  await openGarden(app);
  await fingers.drag('carry-can', 'prop-flower');
  await pass(app, 6000);
  await fingers.tap('carry-can');
  await fingers.tap('prop-flower');
  await pass(app, 12_000);
  expect(await app.saved('garden')).toMatchObject({ crop: 'flower', waterings: 2 });

  await app.page.clock.resume();
  await app.restart();
  await fingers.drag('carry-can', 'prop-flower');
  await expect.poll(() => app.saved('garden')).toMatchObject({ waterings: 3 });
  await expect(app.see(/^scene-/)).toHaveCount(0);
  await fingers.tap('prop-flower');
  await expect(app.see('carry-flower')).toHaveCount(1);
  await fingers.tap('guide-dog');
  await expect.poll(() => app.saved('garden')).toMatchObject({ crop: 'strawberry', waterings: 0 });
});

test('a cloud brings rain and then a rainbow, and stroking rolls Bobi over', async ({ app, fingers }) => {
  await openGarden(app);
  const { x, y } = await fingers.locate('guide-dog');
  await fingers.down({ x: x - 25, y });
  await fingers.move({ x: x + 25, y });
  await fingers.move({ x: x - 25, y });
  await fingers.up();
  await expect(app.see('scene-bobiRolls')).toBeVisible();
  await fingers.tap('cloud');
  await expect(app.see('rain')).toBeVisible();
  await pass(app, 6000);
  await expect(app.see(/^rain/)).toHaveAttribute('data-testid', 'rainbow');
});

test.describe('in Sydney', () => {
  test.use({ timezoneId: 'Australia/Sydney' });
  test('January is summer, the next day brings another visitor, and a colouring hangs on the fence', async ({
    app,
    page,
  }) => {
    const colouring = { colouringSaved: { house: { roof: 'red' } } };
    await openGarden(app, '2027-01-06', { progress: { games: { colouring } } });
    for (const handle of ['season-summer', 'carry-bubbles', 'garden-doll', 'garden-drawing'])
      await expect(app.see(handle)).toBeVisible();
    const yesterday = await app.namesAfter('visitor-');
    await page.clock.fastForward('24:00:00');
    await expect.poll(() => app.namesAfter('visitor-')).not.toEqual(yesterday);
  });
});

test('ten minutes of play are varied, and mostly quiet', async ({ app, page, fingers }) => {
  test.slow();
  const [playMs, random] = [600_000, seededRandom(12)];
  await openGarden(app);
  const scenes = new Set<string>();
  for (let played = 0; played < playMs;) {
    const things = await app.see(/^(prop|carry|visitor|guide|garden)-|^cloud$/).evaluateAll((all) =>
      all.map((thing) => {
        const { x, y, width, height } = thing.getBoundingClientRect();
        return {
          x: x + width / 2,
          y: y + height / 2,
          carried: /carry|ball/.test(thing.dataset.testid!),
          guide: /guide/.test(thing.dataset.testid!),
        };
      }),
    );
    // Children touch the guides and the toys most.
    const favourites = [...things, ...things.filter(({ carried, guide }) => carried || guide)];
    const spot = (among: typeof things) =>
      random() < 0.12 ? { x: 130 + random() * 380, y: 215 + random() * 50 } : pick(among, random);
    const { x, y, ...first } = spot(favourites);
    const to = spot(things);
    if ('carried' in first && first.carried && random() < 0.33)
      await fingers.drag({ x, y }, { x: to.x, y: to.y });
    else await fingers.tap({ x, y }, { ms: 0 });
    (await app.namesAfter('scene-')).forEach((scene) => scenes.add(scene));
    const pause = Math.round(1000 + random() * 6000);
    await pass(app, pause);
    played += pause;
  }

  const said = (await app.heard()).filter((sound) => sound.startsWith('voice/'));
  const repeats = Math.max(...said.map((line) => said.filter((other) => other === line).length));
  // Each line is counted whole, even one that was cut short.
  const speechMs = await page.evaluate(async (clips) => {
    const context = new OfflineAudioContext(1, 1, 24_000);
    let seconds = 0;
    for (const clip of clips) {
      const response = await fetch(`/assets/assets/${clip}.m4a`);
      seconds += (await context.decodeAudioData(await response.arrayBuffer())).duration;
    }
    return seconds * 1000;
  }, said);
  const lines = new Set(said).size;
  console.log(
    `${scenes.size} scenes, ${lines} lines, none over ${repeats} times, speech ${Math.round((100 * speechMs) / playMs)}%`,
  );
  await expect(app.see('screen-garden')).toBeVisible();
  expect(scenes.size).toBeGreaterThanOrEqual(30);
  expect(lines).toBeGreaterThanOrEqual(60);
  expect(repeats).toBeLessThanOrEqual(4);
  expect(speechMs / playMs).toBeLessThan(0.4);
});
