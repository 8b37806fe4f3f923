import type { App } from './support/app';
import { expect, test } from './support/test';

const FACE_DOWN = /^Card \d+$/;

function cardsDown(app: App) {
  return app.page.getByRole('button', { name: FACE_DOWN });
}

/** Turns a card over and says what is on it. */
async function turn(app: App, card: number) {
  await app.fingers.tap(`card-${card}`);
  await expect(app.see(`card-${card}`)).not.toHaveAccessibleName(FACE_DOWN);
  return (await app.see(`card-${card}`).getAttribute('aria-label'))!;
}

test('a mismatch stays up for 1.2 s, takes no third card, and turns back', async ({ app, fingers, page }) => {
  // With chance held still, a shuffle changes nothing, and neighbours differ.
  await page.addInitScript(() => void (Math.random = () => 0.5));
  await app.launch({ progress: { games: { memory: { lastLevel: '2x3' } } } });
  await app.openGame('memory');
  await app.stopClock();
  expect(await turn(app, 1)).not.toBe(await turn(app, 2));
  await fingers.tap('card-6');
  await page.clock.runFor(1199);
  await expect(cardsDown(app)).toHaveCount(4);
  await page.clock.runFor(1);
  await expect(cardsDown(app)).toHaveCount(6);
});

test('a board is chosen by its picture, played to the end, dealt again and remembered', async ({ app }) => {
  await app.launch();
  await app.openGame('memory');
  await expect(cardsDown(app)).toHaveCount(4);
  await app.stopClock();
  await app.go('mode-3x4', 'card-12');
  await app.go('mode-2x3', 'card-6');
  await expect(cardsDown(app)).toHaveCount(6);

  const seen = new Map<string, number[]>();
  let down = 6;
  for (const first of [1, 3, 5]) {
    const faces = [await turn(app, first), await turn(app, first + 1)];
    if (faces[0] === faces[1]) down -= 2;
    else faces.forEach((face, index) => seen.set(face, [...(seen.get(face) ?? []), first + index]));
    await app.wait(1200);
    await expect(cardsDown(app)).toHaveCount(down);
  }
  for (const card of [...seen.values()].flat()) await turn(app, card);
  await app.expectToHear(/sounds\/celebrate/);
  await app.wait(2800);
  await expect(cardsDown(app)).toHaveCount(6);

  await app.page.clock.resume();
  await app.restart();
  await app.openGame('memory');
  await expect(cardsDown(app)).toHaveCount(6);
  await expect(app.see('mode-2x3')).toHaveAttribute('aria-pressed', 'true');
});
