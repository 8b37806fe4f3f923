import { test } from './support/parent';
import { expect, SCREEN_SIZES } from './support/test';
import { expectNoPaint, expectPaint, openWardrobe, saved, worn } from './support/wardrobe';

const FIRST = { clothes: 'dungarees', shoes: 'trainers', glasses: 'no-glasses' };
const RAINY = { clothes: 'raincoat', shoes: 'rain-boots', glasses: 'goggles' };
const [YELLOW, RED, BLUE, PURPLE, PRINT] = ['fad03f', 'e8544b', '52aee4', 'a084f0', 'fffbf0'];
/** Longer than a sweep, or than any change takes to reach the doll. */
const SETTLED_MS = 2000;

test('taps dress the doll beside a resting palm, and each doll keeps its own outfit', async ({
  app,
  parent,
  fingers,
}) => {
  await openWardrobe(parent);
  expect(await worn(app)).toEqual(FIRST);
  await fingers.down('item-bee-costume', 1);
  await parent.wait(300);
  for (const item of ['pyjamas', 'party-dress', 'raincoat']) await fingers.tap(`item-${item}`);
  await fingers.up(1);
  await parent.wait(SETTLED_MS);
  await parent.sees('mirror-raincoat');
  await expect(app.see('item-raincoat')).toHaveAttribute('aria-pressed', 'true');
  await expectPaint(app, 'worn-clothes-raincoat', YELLOW, 0.3);

  await parent.go('dolly-ali', 'head-ali');
  await parent.go('tab-glasses', 'item-goggles');
  await fingers.tap('item-goggles');
  const alis = { clothes: 'beach-clothes', shoes: 'sandals', glasses: 'goggles' };
  await expect.poll(async () => (await saved(app)).outfit).toEqual(alis);

  await parent.restart();
  await parent.go('hotspot-tent', 'screen-tent');
  await parent.go('tile-wardrobe', 'head-ali');
  expect(await worn(app)).toEqual(alis);
  await parent.go('dolly-mina', 'head-mina');
  expect(await worn(app)).toEqual({ ...FIRST, clothes: 'raincoat' });
});

test('a tap on a worn piece gives its next colour, which the shelf shows and Ela names', async ({
  app,
  parent,
}) => {
  await openWardrobe(parent, { outfit: RAINY }, { language: 'tr' });
  await expectPaint(app, 'worn-shoes-rain-boots', RED, 0.15);
  await parent.go('worn-clothes-raincoat', 'colour-clothes-red');
  await app.expectToHear(/voice\/tr\/wardrobe-colour-raincoat-red/);
  await expectPaint(app, 'worn-clothes-raincoat', RED, 0.3);
  await expectPaint(app, 'item-raincoat', RED, 0.15);
  await expect(app.see('item-raincoat')).toHaveAccessibleName(/kırmızı/);
  await parent.go('worn-shoes-rain-boots', 'colour-shoes-yellow');
  await expectPaint(app, 'worn-shoes-rain-boots', YELLOW, 0.15);
  await parent.go('worn-glasses-goggles', 'colour-glasses-orange');
  expect((await saved(app)).outfit).toEqual(RAINY);
});

test('a saved pattern is printed on the clothes, and stays through a change of colour', async ({
  app,
  parent,
}) => {
  const clothes = { item: 'raincoat', colour: 'red', pattern: 'stripes' };
  await openWardrobe(parent, { outfit: RAINY, dollOutfits: { mina: { clothes } } });
  await expectPaint(app, 'pattern-stripes', PRINT, 0.06);
  await parent.go('pattern-stripes', 'colour-clothes-blue');
  await expectPaint(app, 'pattern-stripes', BLUE, 0.15);
  await app.fingers.tap('item-doctor-coat');
  await parent.wait(SETTLED_MS);
  await expectNoPaint(app, 'pattern-plain', PRINT);
});

test('a tapped wand makes a whole new outfit, queues no taps, and is named after a spell', async ({
  app,
  parent,
  fingers,
}) => {
  await openWardrobe(parent);
  await fingers.tap('wand');
  await parent.wait(100);
  const { outfit, dollOutfits } = await saved(app);
  await fingers.tap('wand');
  await parent.wait(SETTLED_MS);
  for (const [category, item] of Object.entries(FIRST)) expect(outfit[category]).not.toBe(item);
  expect((await saved(app)).outfit).toEqual(outfit);
  expect(await worn(app)).toEqual(outfit);
  const { item, colour, pattern } = dollOutfits.mina.clothes;
  await parent.sees(`colour-clothes-${colour}`);
  await parent.sees(`pattern-${pattern}`);
  await app.expectToHear(/wardrobe-spell/);
  await parent.wait(5000);
  await app.expectToHear(new RegExp(`wardrobe-colour-${item}-${colour}`));
});

test('muted, the carried wand changes what it touches each time that it comes back', async ({
  app,
  parent,
  fingers,
}) => {
  await openWardrobe(parent, { outfit: RAINY }, { soundOn: false });
  const visit = async (spot: string) => {
    await fingers.move(spot, 0, 1);
    await parent.wait(500);
  };
  await fingers.down('wand');
  await visit('mirror');
  await parent.sees('twinkle');
  await expect(app.see('wand-trail')).toHaveCount(3);
  for (const colour of ['red', 'blue']) {
    await visit('worn-clothes-raincoat');
    await parent.sees(`colour-clothes-${colour}`);
    await visit('mirror');
  }
  const dog = (await app.see('guide-dog').boundingBox())!;
  expect(await app.see('guide-dog').innerHTML()).not.toContain(PURPLE.toUpperCase());
  await fingers.move({ x: dog.x + dog.width / 2, y: dog.y + dog.height - 4 }, 0, 1);
  await parent.wait(500);
  await expect.poll(() => app.see('guide-dog').innerHTML()).toContain(PURPLE.toUpperCase());

  // Put back in its place, it casts no spell.
  await visit('wand');
  await fingers.up();
  await parent.wait(SETTLED_MS);
  expect((await saved(app)).outfit).toEqual(RAINY);
  expect(await app.heard()).toEqual([]);
});

test('a drop near the doll is in, and a drop far away is not', async ({ app, parent, fingers }) => {
  await openWardrobe(parent);
  const doll = (await app.see('doll').boundingBox())!;
  await fingers.drag('item-winter-coat', { x: doll.x + doll.width + 20, y: doll.y + 30 });
  await fingers.drag('item-pyjamas', 'item-bee-costume');
  await parent.wait(SETTLED_MS);
  expect(await worn(app)).toEqual({ ...FIRST, clothes: 'winter-coat' });
});

test('an idle child is shown the wand once, and what Bobi wonders shows in the mirror', async ({
  app,
  parent,
  fingers,
}) => {
  await openWardrobe(parent);
  await parent.wait(21_000);
  await parent.sees('wanted-wand');
  await parent.go('tab-shoes', 'item-skates');
  await parent.wait(21_000);
  await expect(app.see('wanted-wand')).toHaveCount(0);

  for (const item of ['skates', 'flippers']) await fingers.tap(`item-${item}`);
  await parent.wait(9000);
  const [wonder] = await app.namesAfter('wanted-');
  await parent.sees(`mirror-${wonder}`);
  await parent.go('tab-clothes', 'item-raincoat');
  await fingers.tap(`item-${wonder}`);
  await parent.wait(5000);
  await app.expectToHear(/wardrobe-\w+Ready/);
  await expect(app.see(/^wanted-/)).toHaveCount(0);
});

test('under reduce motion the wand and an outing only fade', async ({ app, parent, fingers, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWardrobe(parent);
  const animated = await page.evaluateHandle(() => {
    const properties = new Set<string>();
    const note = () => {
      for (const { effect } of document.getAnimations()) {
        for (const frame of (effect as KeyframeEffect).getKeyframes())
          Object.keys(frame).forEach((key) => properties.add(key));
      }
    };
    for (const event of ['animationstart', 'transitionrun']) document.addEventListener(event, note);
    return properties;
  });
  await fingers.tap('wand');
  await parent.wait(SETTLED_MS);
  expect(await worn(app)).toEqual((await saved(app)).outfit);
  await fingers.tap('mirror');
  await parent.wait(SETTLED_MS);
  const [toy] = await app.namesAfter('outing-toy-');
  await fingers.tap(`outing-toy-${toy}`);
  await parent.wait(1000);
  const properties = () => animated.evaluate((seen) => [...seen]);
  await expect.poll(properties).toContain('opacity');
  expect(await properties()).not.toContain('transform');
});

test('a new colour fades in over the old one, with and without reduce motion', async ({
  app,
  parent,
  fingers,
  page,
}) => {
  await openWardrobe(parent);
  const fades = await page.evaluateHandle(() => {
    const seen: string[] = [];
    document.addEventListener('animationstart', ({ target }) => {
      const view = target as Element;
      const [start] = (view.getAnimations()[0]?.effect as KeyframeEffect | undefined)?.getKeyframes() ?? [];
      if (start?.opacity === '0' && view.querySelector('[data-testid^=worn-clothes]')) seen.push('fade');
    });
    return seen;
  });
  for (const [index, reducedMotion] of (['no-preference', 'reduce'] as const).entries()) {
    await page.emulateMedia({ reducedMotion });
    await fingers.tap('worn-clothes-dungarees');
    await expect.poll(() => fades.evaluate((seen) => seen.length)).toBe(index + 1);
    await expect(app.see(/^colour-clothes-/)).toHaveCount(1);
    await parent.wait(SETTLED_MS);
  }
});

test('at every size all eight choices show and work, and a resize loses nothing', async ({
  app,
  parent,
  fingers,
  page,
}) => {
  await openWardrobe(parent);
  const choices = ['raincoat', 'bee-costume', 'pyjamas', 'doctor-coat', 'winter-coat'];
  for (const [index, size] of SCREEN_SIZES.entries()) {
    await page.setViewportSize(size);
    await expect(async () => {
      await parent.wait(100);
      const sound = (await app.see('sound').boundingBox())!;
      expect(sound.x + sound.width).toBeCloseTo(size.width, 0);
    }).toPass();
    await parent.sees(`worn-clothes-${choices[index - 1] ?? FIRST.clothes}`);
    await expect(app.see(/^item-/)).toHaveCount(8);
    await fingers.tap(`item-${choices[index]}`);
    await parent.wait(1000);
    await parent.sees(`worn-clothes-${choices[index]}`);
  }
});
