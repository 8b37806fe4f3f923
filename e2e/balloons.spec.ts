import type { App } from './support/app';
import { expect, test } from './support/test';

/** What the animations that hold a balloon, or lie within its flight, are changing. */
function animated(app: App) {
  return app.see(/^balloon-/).evaluateAll((balloons) => {
    const animations = balloons.flatMap((balloon) => balloon.parentElement!.getAnimations({ subtree: true }));
    const frames = animations.flatMap(({ effect }) => (effect as KeyframeEffect).getKeyframes());
    return ['opacity', 'transform'].filter((property) => frames.some((frame) => property in frame));
  });
}

async function heightOf(app: App, balloon: string) {
  return (await app.see(balloon).boundingBox())!.y;
}

test('balloons drift up, pop on touch-down beside a resting palm, and others come', async ({
  app,
  fingers,
  page,
}) => {
  await app.launch();
  await app.openGame('balloons');
  await app.stopClock();
  const start = await heightOf(app, 'balloon-1');
  await expect.poll(() => heightOf(app, 'balloon-1')).toBeLessThan(start - 4);
  await fingers.down({ x: 830, y: 370 }, 1);
  const count = await app.see(/^balloon-/).count();
  await fingers.down('balloon-1');
  await expect(app.see('petals')).toBeVisible();
  await fingers.up();
  for (let number = 2; number <= count; number++) await fingers.tap(`balloon-${number}`);
  await expect
    .poll(async () => (await app.heard()).filter((sound) => sound.startsWith('sounds/pop')).length)
    .toBe(count);
  await app.expectToHear(/balloons-popped/);
  await app.wait(1100);
  await expect(app.see(`balloon-${count}`)).toHaveCount(0);
  await expect(app.see(/^balloon-/)).toHaveCount(count);
  await expect(app.see('screen-game-balloons')).not.toContainText(/\d/);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(() => animated(app)).toEqual(['opacity']);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect.poll(() => animated(app)).toEqual(['opacity', 'transform']);
});

test('acceptance 10: Reduce motion', async ({ app, fingers, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch();
  await app.openGame('balloons');
  await app.stopClock();
  const start = await heightOf(app, 'balloon-2');
  await fingers.tap('balloon-1');
  expect(await animated(app)).toEqual(['opacity']);
  expect(await app.see('petals').count()).toBe(0);
  await app.expectToHear(/sounds\/pop/);
  await app.wait(1100);
  await expect(app.see('balloon-1')).toHaveCount(0);
  expect(await heightOf(app, 'balloon-2')).toBe(start);
  // One that nobody touches fades away too, and another takes its place.
  await expect
    .poll(() => app.wait(1000).then(() => app.see('balloon-8').count()), { intervals: [0], timeout: 60_000 })
    .toBe(1);
});
