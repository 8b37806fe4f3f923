import type { App } from './support/app';
import { playedToday, test } from './support/parent';
import { expect } from './support/test';
import { lines as basket } from '../src/books/basket/lines';
import { lines as kite } from '../src/books/kite/lines';
import { lines as rainbow } from '../src/books/rainbow/lines';

const STORIES = Object.entries({ kite, rainbow, basket });

async function openBook(app: App, id: string) {
  await app.go('hotspot-tree', 'screen-tree');
  await app.go(`book-${id}`, 'page-1');
}

/** A short stroke, as much down as across. */
function swipe(app: App, step: 1 | -1, { y = 150, id = 0 } = {}) {
  return app.fingers.drag({ x: 420, y }, { x: 420 - 36 * step, y: y + 36 }, id);
}

async function narrated(app: App) {
  return (await app.heard()).filter((sound) => sound.includes('/book-'));
}

test.describe('on a Turkish device', () => {
  test.use({ locale: 'tr-TR' });

  test('acceptance 7: Language switch', async ({ app, parent }) => {
    await parent.launch();
    await parent.passGate('screen-settings');
    await parent.press('language-en');
    await parent.go('back', 'screen-garden');
    await parent.go('hotspot-tree', 'screen-tree');
    await parent.go('book-kite', 'page-1');
    await expect.poll(() => narrated(app)).toEqual(['voice/en/book-kite-flying']);
  });
});

for (const language of ['en', 'tr']) {
  test(`every book is read through in "${language}", and ends at the tree`, async ({ app }) => {
    await app.launch({ settings: { language } });
    await app.go('hotspot-tree', 'screen-tree');
    for (const [id, lines] of STORIES) {
      await app.go(`book-${id}`, 'page-1');
      const clips = Object.values(lines).map((line) => `voice/${language}/${line.id}`);
      for (const [index, clip] of clips.entries()) {
        await expect(app.see(/^page-\d+$/)).toHaveAttribute('data-testid', `page-${index + 1}`);
        await expect.poll(() => narrated(app)).toEqual(clips.slice(0, index + 1));
        expect((await app.sounding()).filter((sound) => sound.startsWith('voice') && sound !== clip)).toEqual(
          [],
        );
        await swipe(app, 1, { y: index % 2 ? 100 : 220 });
      }
      await expect(app.see('screen-tree')).toBeVisible();
      await app.forgetHeard();
      await app.wait(450);
    }
  });
}

test('pages turn beside a resting palm and by their corners, once at a time', async ({
  app,
  fingers,
  page,
}) => {
  await app.launch();
  await openBook(app, 'kite');
  await swipe(app, -1);
  await expect(app.see('page-1')).toBeVisible();

  await fingers.down({ x: 150, y: 220 }, 1);
  await swipe(app, 1);
  await expect(app.see('page-2')).toBeVisible();
  await app.go('turn-next', 'page-3');
  await app.forgetHeard();
  await fingers.tap('replay');
  await expect.poll(() => narrated(app)).toEqual(['voice/en/book-kite-hill']);
  await fingers.up(1);

  await Promise.all([fingers.down({ x: 500, y: 120 }, 0), fingers.down({ x: 500, y: 220 }, 1)]);
  await fingers.move({ x: 400, y: 120 }, 0);
  await fingers.move({ x: 400, y: 220 }, 1);
  await fingers.up(0);
  await fingers.up(1);
  await app.go('turn-previous', 'page-3');
  await swipe(app, -1);
  await expect(app.see('page-2')).toBeVisible();

  await page.setViewportSize({ width: 390, height: 844 });
  await expect(app.see('page-2')).toBeVisible();
  await expect
    .poll(() => app.see('__CAROUSEL_ITEM_1__').boundingBox())
    .toEqual({ x: 0, y: 0, width: 390, height: 844 });
  await expect(page.getByTestId(/^__CAROUSEL_ITEM/)).toHaveCount(3);
  await app.go('back', 'screen-tree');
});

test('under reduce motion a page fades, and never travels', async ({ app, fingers, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch();
  await openBook(app, 'rainbow');
  const [first, second] = [0, 1].map((index) => page.getByTestId(`__CAROUSEL_ITEM_${index}__`));
  await expect(second!).toHaveCSS('opacity', '0');
  await fingers.down({ x: 500, y: 150 });
  await fingers.move({ x: 300, y: 150 });
  expect(await first!.boundingBox()).toMatchObject({ x: 0 });
  await fingers.up();
  await expect(second!).toHaveCSS('opacity', '1');
  await expect(first!).toHaveCSS('opacity', '0');
  expect(await first!.boundingBox()).toMatchObject({ x: 0 });
});

test('muted, a page shows its words; unmuting reads it aloud', async ({ app, fingers }) => {
  await app.launch({ settings: { soundOn: false, language: 'tr' } });
  await openBook(app, 'basket');
  await app.go('turn-next', 'page-2');
  await expect(app.see('page-text')).toHaveText(basket.apple.words.tr!);
  expect(await app.heard()).toEqual([]);
  await fingers.tap('sound');
  await expect(app.see('page-text')).toHaveCount(0);
  await expect.poll(() => narrated(app)).toEqual(['voice/tr/book-basket-apple']);
});

test('the limit ends a book and lets the phone sleep, and a grant returns to the page', async ({
  app,
  page,
  parent,
}) => {
  await page.addInitScript(() => {
    const hold = (change: number) =>
      (document.body.dataset.awake = String(Number(document.body.dataset.awake ?? 0) + change));
    navigator.wakeLock.request = async () =>
      (hold(1), { release: async () => void hold(-1) }) as WakeLockSentinel;
  });
  const expectAwake = (locks: number) =>
    expect(page.locator('body')).toHaveAttribute('data-awake', String(locks));
  await parent.launch(playedToday(885));
  await parent.go('hotspot-tree', 'screen-tree');
  await parent.go('book-kite', 'page-1');
  await parent.go('turn-next', 'page-2');
  await expectAwake(1);

  await parent.wait(20_000);
  await parent.sees('screen-times-up');
  await expectAwake(0);
  expect((await app.sounding()).join()).not.toContain('book-');

  await parent.passGate('screen-grant');
  await app.forgetHeard();
  await parent.go('grant-15', 'page-2');
  await expect.poll(() => narrated(app)).toEqual(['voice/en/book-kite-wind']);
  await expectAwake(1);
  await page.clock.fastForward(125_000);
  await expectAwake(0);
});
