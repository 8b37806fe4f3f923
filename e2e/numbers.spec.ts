import type { App } from './support/app';
import { expect, test } from './support/test';

const WAYS = ['taps', 'drags'] as const;

async function enter(app: App, mode: string, lastLevel: string | null = null, settings = {}) {
  await app.launch({ settings, progress: { games: { numbers: { lastLevel } } } });
  await app.openGame('numbers');
  await app.go(`mode-${mode}`, /^(choice|thing|numeral)-/);
  await app.stopClock();
}

async function expectReach(app: App, reach: string) {
  await expect.poll(async () => (await app.saved('progress')).games.numbers.lastLevel).toBe(reach);
}

async function wordsHeard(app: App) {
  return (await app.heard()).flatMap((sound) => /numbers-word-(\d+)/.exec(sound)?.[1] ?? []).map(Number);
}

function upTo(last: number) {
  return Array.from({ length: last }, (_, index) => index + 1);
}

/** Answers five questions, each known by the one handle with this prefix. */
async function answerRound(app: App, prefix: string, answer: (amount: string) => Promise<void>) {
  for (let question = 0; question < 5; question++) {
    await expect(app.see(new RegExp(`^${prefix}`))).toHaveCount(1);
    const [amount] = await app.namesAfter(prefix);
    await answer(amount!);
    await expect(app.see(`${prefix}${amount}`)).toHaveCount(0);
    await app.wait(1800);
  }
}

test('Recognise starts with one to three, plays muted, and brings in four after a clean round', async ({
  app,
  fingers,
}) => {
  await enter(app, 'recognise', null, { soundOn: false });
  await answerRound(app, 'wanted-', async (amount) => {
    expect((await app.namesAfter('choice-')).sort()).toEqual(['1', '2', '3']);
    await fingers.tap(`choice-${amount}`);
  });
  await expectReach(app, '4');
  expect(await app.heard()).toEqual([]);
  await app.go('back', 'mode-count');
  await app.go('back', 'screen-tent');
});

test.describe('on the smallest phone, in Turkish', () => {
  test.use({ viewport: { width: 640, height: 360 }, locale: 'tr-TR' });

  test('Count voices one to ten, and a thing touched twice counts once', async ({ app, fingers, page }) => {
    // Chance is held at its top, so that the largest amount is dealt.
    await page.addInitScript(() => void (Math.random = () => 0.99));
    await enter(app, 'count', '10');
    const things = await app.namesAfter('thing-');
    expect(things).toHaveLength(10);
    await fingers.down({ x: 610, y: 300 }, 1);
    for (const thing of things.reverse()) {
      await fingers.tap(`thing-${thing}`);
      await fingers.tap(`thing-${thing}`);
    }
    expect(await wordsHeard(app)).toEqual(upTo(10));
    await expect(app.see('thing-1')).toHaveAccessibleName(/^On\b/);
    await app.expectToHear(/tr\/numbers-total-10/);
    await app.wait(2800);
    await expect(app.see(/^thing-/)).toHaveCount(9);
  });
});

for (const way of WAYS) {
  test(`Place, by ${way}: the box takes its number, and a spare ends the round`, async ({ app, fingers }) => {
    await enter(app, 'place', '6');
    const amount = Number((await app.namesAfter('box-0-of-'))[0]);
    const box = await fingers.locate(`box-0-of-${amount}`);
    const things = await Promise.all(upTo(amount + 1).map((thing) => fingers.locate(`thing-${thing}`)));
    await fingers.drag(things[0]!, { x: 130, y: 150 });
    await expect(app.see(`box-0-of-${amount}`)).toBeVisible();

    for (const thing of things) await (way === 'taps' ? fingers.tap(thing) : fingers.drag(thing, box));
    await expect(app.see(`box-${amount}-of-${amount}`)).toBeVisible();
    await expect(app.see(/^thing-/)).toHaveCount(2);
    expect(await wordsHeard(app)).toEqual(upTo(amount));
    await app.expectToHear(new RegExp(`numbers-total-${amount}$`));
    for (let tap = 0; tap < 4; tap++) {
      await fingers.tap(things.at(-1)!);
      await app.wait(700);
    }
    await expect(app.see(/^box-0-of-/)).toBeVisible();
    expect(await app.heard()).not.toContain('sounds/again');
    await expectReach(app, '6');
  });

  test(`Order, by ${way}: two misses show the next number, and narrow the range when the row is full`, async ({
    app,
    fingers,
    page,
  }) => {
    await enter(app, 'order', '9');
    const run = (await app.namesAfter('numeral-')).map(Number).sort((a, b) => a - b);
    const put = (amount: number, slot: number) =>
      way === 'taps' ? fingers.tap(`numeral-${amount}`) : fingers.drag(`numeral-${amount}`, `slot-${slot}`);
    await put(run[1]!, 1);
    await expect(app.see(/^wanted-/)).toHaveCount(0);
    await put(run[2]!, 1);
    await expect(app.see(`wanted-${run[0]}`)).toBeVisible();
    await expect(app.see(/^numeral-/)).toHaveCount(run.length);

    for (const [place, amount] of run.entries()) {
      await put(amount, place + 1);
      if (place === 0) {
        await page.setViewportSize({ width: 390, height: 844 });
        await expect.poll(async () => (await fingers.locate('slot-1')).y).toBeGreaterThan(400);
      }
    }
    expect(await wordsHeard(app)).toEqual(run);
    await expectReach(app, '8');
    await app.wait(2800);
    await expect(app.see(/^numeral-/).nth(2)).toBeVisible();
  });

  test(`Match, by ${way}: only the numeral's own plate takes it`, async ({ app, fingers, page }) => {
    if (way === 'taps') await page.emulateMedia({ reducedMotion: 'reduce' });
    await enter(app, 'match', '9');
    await answerRound(app, 'numeral-', async (amount) => {
      const pair = (plate: string) =>
        way === 'taps'
          ? fingers.tap(`choice-${plate}`)
          : fingers.drag(`numeral-${amount}`, `choice-${plate}`);
      await pair((await app.namesAfter('choice-')).find((plate) => plate !== amount)!);
      await expect(app.see(`numeral-${amount}`)).toBeVisible();
      await expect(app.see(`choice-${amount}`).locator('img')).toHaveCount(Number(amount));
      await pair(amount);
    });
    await expectReach(app, '8');
    expect((await app.heard()).filter((sound) => sound === 'sounds/again')).toHaveLength(5);
  });
}
