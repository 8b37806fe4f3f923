import type { App } from './support/app';
import { expect, SCREEN_SIZES, test } from './support/test';

const FIRST = { clothes: 'dungarees', shoes: 'trainers', glasses: 'no-glasses' };
const CATEGORIES = ['clothes', 'shoes', 'glasses'] as const;
/** Longer than a sweep and the wand's way home. */
const SWEEP_OVER_MS = 1700;

/** The ids of what she has on. */
async function worn(app: App) {
  const handles = await app.namesAfter('worn-');
  expect(handles).toHaveLength(3);
  return Object.fromEntries(handles.map((handle) => /^(\w+)-(.+)$/.exec(handle)!.slice(1)));
}

async function saved(app: App) {
  return (await app.saved('progress'))?.games.wardrobe?.outfit;
}

async function enter(app: App, stores: Record<string, object> = {}) {
  await app.launch(stores);
  await app.openGame('wardrobe');
}

/** Waits for the wand's outfit to be saved, and checks that it is all new. */
async function wandsOutfit(app: App, before: Record<string, string>) {
  await expect.poll(async () => (await saved(app))?.clothes ?? before.clothes).not.toBe(before.clothes);
  const outfit = await saved(app);
  for (const category of CATEGORIES) expect(outfit[category]).not.toBe(before[category]);
  return outfit;
}

test('taps dress her beside a resting palm, end on the last one, and survive a restart', async ({
  app,
  fingers,
}) => {
  await enter(app);
  expect(await worn(app)).toEqual(FIRST);
  await fingers.down('item-bee-costume', 1);
  await app.page.waitForTimeout(300);
  for (const item of ['pyjamas', 'party-dress', 'raincoat']) await fingers.tap(`item-${item}`);
  await fingers.up(1);
  await expect(app.see('worn-clothes-raincoat')).toBeVisible();
  await expect(app.see('item-raincoat')).toHaveAttribute('aria-pressed', 'true');
  await expect(app.see('mirror-raincoat')).toBeVisible();

  await app.go('tab-shoes', 'item-rain-boots');
  await fingers.tap('item-rain-boots');
  await app.go('tab-glasses', 'item-goggles');
  await fingers.tap('item-goggles');
  const outfit = { clothes: 'raincoat', shoes: 'rain-boots', glasses: 'goggles' };
  await expect.poll(() => saved(app)).toEqual(outfit);
  await app.restart();
  await app.openGame('wardrobe');
  expect(await worn(app)).toEqual(outfit);
});

test('a lost item falls back alone, and the worn one is named again in Turkish', async ({ app, fingers }) => {
  const outfit = { clothes: 'raincoat', shoes: 'glass-slippers', glasses: 'sunglasses' };
  await enter(app, { settings: { language: 'tr' }, progress: { games: { wardrobe: { outfit } } } });
  expect(await worn(app)).toEqual({ ...outfit, shoes: FIRST.shoes });
  await expect(app.see('item-raincoat')).toHaveAccessibleName('Sarı yağmurluk!');
  await fingers.tap('item-raincoat');
  await app.expectToHear(/voice\/tr\/wardrobe-item-raincoat/);
});

test('muted, a drop near her is in, a drop far away is not, and the wand can be waved', async ({
  app,
  fingers,
}) => {
  await enter(app, { settings: { soundOn: false } });
  const doll = (await app.see('doll').boundingBox())!;
  await fingers.drag('item-winter-coat', { x: doll.x + doll.width + 30, y: doll.y + 30 });
  await expect(app.see('worn-clothes-winter-coat')).toBeVisible();
  await fingers.drag('item-pyjamas', 'item-bee-costume');

  await fingers.down('wand');
  expect(await saved(app)).toEqual({ ...FIRST, clothes: 'winter-coat' });
  await fingers.move('doll');
  const outfit = await wandsOutfit(app, { ...FIRST, clothes: 'winter-coat' });
  await expect.poll(() => worn(app)).toEqual(outfit);
  await app.page.waitForTimeout(500);
  await fingers.move('wand');
  await fingers.up();
  await app.page.waitForTimeout(300);
  expect(await saved(app)).toEqual(outfit);
  expect(await app.heard()).toEqual([]);
});

test('the wand works from head to toe, queues no taps, and leaves a whole outfit', async ({
  app,
  fingers,
  page,
}) => {
  await enter(app);
  const order = await app.see('doll').evaluateHandle((doll) => {
    const changed: string[] = [];
    new MutationObserver((records) => {
      for (const { target } of records) changed.push((target as HTMLElement).dataset.testid!.split('-')[1]!);
    }).observe(doll, { subtree: true, attributeFilter: ['data-testid'] });
    return changed;
  });
  const wand = await fingers.locate('wand');
  await fingers.tap(wand, { ms: 0 });
  await fingers.tap(wand, { ms: 0 });
  const first = await wandsOutfit(app, FIRST);
  await page.waitForTimeout(SWEEP_OVER_MS);
  await expect.poll(() => worn(app)).toEqual(first);
  expect(await saved(app)).toEqual(first);
  expect(await order.jsonValue()).toEqual(['glasses', 'clothes', 'shoes']);
  expect((await app.heard()).filter((sound) => sound === 'sounds/wand')).toHaveLength(1);

  await fingers.tap(wand);
  await app.go('back', 'screen-tent');
  const second = await wandsOutfit(app, first);
  await app.go('tile-wardrobe', 'doll');
  expect(await worn(app)).toEqual(second);
});

test('under reduce motion the wand only cross-fades', async ({ app, fingers, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await enter(app);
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
  const outfit = await wandsOutfit(app, FIRST);
  await expect.poll(() => worn(app)).toEqual(outfit);
  await page.waitForTimeout(SWEEP_OVER_MS);
  await fingers.tap(`item-${FIRST.clothes}`);
  await expect(app.see(`worn-clothes-${FIRST.clothes}`)).toBeVisible();
  const properties = await animated.evaluate((seen) => [...seen]);
  expect(properties).toContain('opacity');
  expect(properties).not.toContain('transform');
});

test('at every size all eight choices show and work, and a resize loses nothing', async ({
  app,
  fingers,
  page,
}) => {
  await enter(app);
  const choices = ['raincoat', 'bee-costume', 'pyjamas', 'doctor-coat', 'winter-coat'];
  let before = FIRST.clothes;
  for (const [index, size] of SCREEN_SIZES.entries()) {
    await page.setViewportSize(size);
    await expect(async () => {
      const sound = (await app.see('sound').boundingBox())!;
      expect(sound.x + sound.width).toBeCloseTo(size.width, 0);
    }).toPass();
    await expect(app.see(`worn-clothes-${before}`)).toBeVisible();
    const boxes = await app
      .see(/^item-/)
      .evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
    expect(boxes).toHaveLength(8);
    for (const box of boxes) {
      expect(Math.round(Math.min(box.width, box.height))).toBeGreaterThanOrEqual(80);
      expect(box.right <= size.width && box.bottom <= size.height).toBe(true);
    }
    before = choices[index]!;
    await fingers.tap(`item-${before}`);
    await expect(app.see(`worn-clothes-${before}`)).toBeVisible();
  }
});

test('everything sounds as the finger lands, before it lifts', async ({ app, fingers }) => {
  await enter(app);
  for (const thing of ['item-raincoat', 'tab-shoes', 'doll', 'guide-dog', 'wand']) {
    await app.forgetHeard();
    await fingers.down(thing);
    await app.expectToHear(/^sounds\/(tap|pick-up)$/);
    await fingers.up();
  }
});
