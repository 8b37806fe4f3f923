import { expectColour, GREEN, HOUSE, openHouse, RED, savedHouse, spotIn, WHITE } from './support/colouring';
import { expect, test } from './support/test';

test('a whole picture is coloured beside a resting palm, cleared, brought back and kept', async ({
  app,
  fingers,
  page,
}) => {
  await app.launch();
  await openHouse(app);
  await expect(page.locator('canvas')).toBeVisible({ timeout: 30_000 });
  await expect(app.see(/^swatch-/)).toHaveCount(12);
  await fingers.down(await spotIn(app, 'lawn'), 1);
  await app.wait(300);
  await fingers.tap(await spotIn(app, 'roof'));
  await fingers.tap('swatch-4');
  await app.expectToHear(/colouring-colour-green/);
  await expect.poll(() => savedHouse(app)).toEqual({ roof: 'red' });
  for (const region of Object.keys(HOUSE))
    if (region !== 'roof') await fingers.tap(await spotIn(app, region));
  await fingers.up(1);
  await app.expectToHear(/colouring-finished/);
  await expectColour(app, 'wall', GREEN);

  await app.stopClock();
  await fingers.tap('clear');
  await page.clock.resume();
  await expectColour(app, 'roof', WHITE);
  await fingers.tap('undo');
  await fingers.tap('undo');
  await expectColour(app, 'bush', WHITE);
  await page.setViewportSize({ width: 390, height: 844 });
  await app.restart();
  await app.openGame('colouring');
  await expect(app.see('mode-house').locator(`[fill="#${GREEN}" i]`)).toHaveCount(10);
  await app.go('mode-house', 'sheet-house');
  await expectColour(app, 'wall', GREEN);
});

test('Skia is fetched only for a sheet, which can be coloured while it comes', async ({
  app,
  fingers,
  page,
}) => {
  const waiting = [];
  await page.route('**/*.wasm', (route) => void waiting.push(route));
  await app.launch();
  await app.openGame('colouring');
  expect(waiting).toHaveLength(0);
  await app.go('mode-house', 'sheet-house');
  await fingers.tap(await spotIn(app, 'roof'));
  await expectColour(app, 'roof', RED);
  await expect.poll(() => waiting.length).toBe(1);
  await waiting[0].continue();
  await expect(page.locator('canvas')).toBeVisible({ timeout: 30_000 });
  await expectColour(app, 'roof', RED);
});

test('a sheet is still coloured when Skia cannot be fetched', async ({ app, fingers, page }) => {
  await page.route('**/*.wasm', (route) => route.abort());
  const refused = page.waitForEvent('requestfailed', (request) => request.url().endsWith('.wasm'));
  await app.launch();
  await openHouse(app);
  await refused;
  await fingers.tap(await spotIn(app, 'roof'));
  await expectColour(app, 'roof', RED);
});

test('thirty visits ask for no WebGL and leave nothing in the memory of Skia', async ({
  app,
  fingers,
  page,
}) => {
  await page.addInitScript(() => {
    const getContext = HTMLCanvasElement.prototype.getContext;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      if (kind !== '2d') throw new Error(`Asked for ${kind}`);
      return getContext.call(this, kind, ...rest);
    };
  });
  /** Fills every gap in the heap with small blocks, and gives where they end: any leak pushes that up. */
  const heapTop = () =>
    page.evaluate(() => {
      const blocks = Array.from({ length: 100_000 }, () => CanvasKit._malloc(64));
      blocks.forEach((block) => CanvasKit._free(block));
      return Math.max(...blocks);
    });
  await app.launch({ settings: { soundOn: false } });
  await app.openGame('colouring');
  const visit = async () => {
    await fingers.tap('mode-house');
    await expect(page.locator('canvas')).toBeVisible({ timeout: 30_000 });
    await app.go('back', 'mode-house');
  };
  await visit();
  await visit();
  const before = await heapTop();
  for (let count = 0; count < 30; count++) await visit();
  expect((await heapTop()) - before).toBeLessThan(1024);
});
