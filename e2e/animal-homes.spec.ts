import type { App } from './support/app';
import { expect, test } from './support/test';

async function enter(app: App, settings = {}) {
  await app.launch({ settings });
  await app.openGame('animal-homes');
  const animals = await app.namesAfter('animal-');
  expect(animals).toHaveLength(3);
  return animals as [string, string, string];
}

async function expectThreeOthers(app: App, last: string[]) {
  await expect(app.see(/^animal-/)).toHaveCount(3);
  expect(new Set([...last, ...(await app.namesAfter('animal-'))]).size).toBe(6);
}

test('by taps alone: an animal calls and is picked, and only its own home takes it', async ({
  app,
  fingers,
}) => {
  const animals = await enter(app);
  const [first, second, third] = animals;
  // A tap that slides toward the homes is still a tap.
  const at = await fingers.locate(`animal-${third}`);
  await fingers.drag(at, { x: at.x, y: at.y + 40 });
  await app.expectToHear(new RegExp(`sounds/${third}$`));
  await expect(app.see(`animal-${third}`)).toHaveAttribute('aria-pressed', 'true');

  await fingers.tap(`home-${first}`);
  await expect(app.see(/^wanted-/)).toHaveCount(0);
  await fingers.tap(`home-${second}`);
  await expect(app.see(`wanted-${third}`)).toBeVisible();
  expect(await app.namesAfter('animal-')).toEqual(animals);

  await fingers.tap(`home-${third}`);
  for (const animal of [second, first]) {
    await fingers.tap(`animal-${animal}`);
    await app.expectToHear(new RegExp(`sounds/${animal}$`));
    await fingers.tap(`home-${animal}`);
    await app.expectToHear(new RegExp(`homes-arrival-${animal}$`));
  }
  await expectThreeOthers(app, animals);
});

test('by drags, muted and beside a palm: a wrong home sends it back, and a near drop is in', async ({
  app,
  fingers,
}) => {
  const animals = await enter(app, { soundOn: false });
  const [first, second] = animals;
  await expect(app.see(`wanted-${first}`)).toBeVisible();
  await fingers.down(`home-${first}`, 1);
  await fingers.drag(`animal-${second}`, `home-${first}`);
  await expect(app.see(`wanted-${second}`)).toBeVisible();
  expect(await app.namesAfter('animal-')).toEqual(animals);

  for (const animal of animals) {
    const home = (await app.see(`home-${animal}`).boundingBox())!;
    await fingers.drag(`animal-${animal}`, { x: home.x + home.width / 2, y: home.y - 6 });
    await expect(app.see(`animal-${animal}`)).toHaveCount(0);
  }
  await expectThreeOthers(app, animals);
  expect(await app.heard()).toEqual([]);
});
