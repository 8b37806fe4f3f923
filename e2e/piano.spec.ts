import type { App } from './support/app';
import { expect, test } from './support/test';

async function notes(app: App) {
  return (await app.heard()).flatMap((sound) => /^sounds\/note-(\d)/.exec(sound)?.[1] ?? []).join('');
}

function keysDown(app: App) {
  return app.see(/^key-/).and(app.page.locator('[aria-pressed="true"]'));
}

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.openGame('piano');
});

test('notes sound on touch-down, as a chord and along a slide, and the guides clap', async ({
  app,
  fingers,
}) => {
  await app.expectToHear(/piano-ask/);
  await fingers.down({ x: 250, y: 40 }, 4);
  await fingers.down('key-1', 1);
  await fingers.down('key-3', 2);
  await fingers.down('key-5', 3);
  expect(await app.sounding()).toEqual(expect.arrayContaining(['sounds/note-3', 'sounds/note-5']));
  expect(await notes(app)).toBe('135');
  await expect(keysDown(app)).toHaveCount(3);
  for (const finger of [1, 2, 3]) await fingers.up(finger);

  await app.forgetHeard();
  await fingers.down('key-1');
  await fingers.move('key-8', 0, 21);
  await expect.poll(() => notes(app)).toBe('12345678');
  await expect(keysDown(app)).toHaveCount(1);
  await fingers.up();
  await expect(keysDown(app)).toHaveCount(0);
  await app.expectToHear(/piano-applause/);
});

test('no key sticks after a slide off, the background or a resize', async ({ app, fingers, page }) => {
  const interruptions = [
    () => fingers.move({ x: 250, y: 30 }),
    async () => {
      await app.setInBackground(true);
      await app.setInBackground(false);
    },
  ];
  for (const interrupt of interruptions) {
    await fingers.down('key-2');
    await expect(keysDown(app)).toHaveCount(1);
    await interrupt();
    await expect(keysDown(app)).toHaveCount(0);
    await fingers.up();
  }
  await fingers.down('key-2');
  await page.setViewportSize({ width: 390, height: 844 });
  await fingers.up();
  await expect(keysDown(app)).toHaveCount(0);
  await app.forgetHeard();
  await fingers.tap('key-7');
  await expect.poll(() => notes(app)).toBe('7');
});

test('acceptance 11: Sound toggle', async ({ app, fingers }) => {
  await fingers.tap('key-1');
  await app.expectToHear(/note-1/);
  await fingers.tap('sound');
  await expect.poll(() => app.sounding()).toEqual([]);
  await app.forgetHeard();
  await fingers.tap('key-2');
  await app.go('back', 'screen-tent');
  await app.go('tile-memory', 'screen-game-memory');
  await app.go(
    (await app
      .see(/^mode-/)
      .first()
      .getAttribute('data-testid'))!,
    'card-1',
  );
  await fingers.tap('card-1');
  await fingers.tap('card-2');
  await app.wait(1500);
  expect(await app.heard()).toEqual([]);

  await fingers.tap('sound');
  await fingers.tap('card-3');
  await app.expectToHear(/^sounds\//);
});
