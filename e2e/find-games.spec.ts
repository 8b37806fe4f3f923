import type { App } from './support/app';
import { expect, test } from './support/test';

const MUTED = { settings: { soundOn: false } };

/** Listens for the prompt, as a child does, and gives the id that it asks for. */
async function askedFor(app: App, game: string) {
  const prompt = new RegExp(`/${game}-find-`);
  await app.expectToHear(prompt);
  const id = (await app.heard()).findLast((sound) => prompt.test(sound))!.split(prompt)[1]!;
  await app.forgetHeard();
  return id;
}

async function shownInBubble(app: App) {
  await expect(app.see(/^wanted-/)).toBeVisible();
  return (await app.namesAfter('wanted-'))[0]!;
}

/** Answers from the bubble alone, and gives what was asked for. */
async function answerMuted(app: App, questions: number) {
  const asked: string[] = [];
  while (asked.length < questions) {
    const id = await shownInBubble(app);
    asked.push(id);
    await app.fingers.tap(`choice-${id}`);
    await expect(app.see(`wanted-${id}`)).toBeHidden();
    await app.wait(1800);
  }
  return asked;
}

async function enter(app: App, game: string, stores: Record<string, object> = {}) {
  await app.launch(stores);
  await app.openGame(game);
}

/** What the animations now playing inside a handle change, such as `rotate(-7deg)`. */
function keyframesIn(app: App, handle: string) {
  return app
    .see(handle)
    .evaluate((view) =>
      JSON.stringify(
        view.getAnimations({ subtree: true }).map(({ effect }) => (effect as KeyframeEffect).getKeyframes()),
      ),
    );
}

test('acceptance 2: Fruit Game, wrong answer', async ({ app, fingers }) => {
  await enter(app, 'fruit');
  await app.stopClock();
  const wanted = await askedFor(app, 'fruit');
  const choices = await app.namesAfter('choice-');
  const other = `choice-${choices.find((id) => id !== wanted)}`;

  await fingers.tap(other);
  await expect.poll(() => keyframesIn(app, other)).toContain('rotate(-7deg)');
  expect(await askedFor(app, 'fruit')).toBe(wanted);
  expect(await app.namesAfter('choice-')).toEqual(choices);
  await expect(app.see('basket-0')).toBeVisible();
  await expect(app.see('screen-game-fruit')).not.toHaveText(/[\p{L}\d]/u);
  await expect(app.see(/^wanted-/)).toBeHidden();

  await fingers.tap(other);
  expect(await shownInBubble(app)).toBe(wanted);
});

test('acceptance 3: Fruit Game, full basket', async ({ app, fingers }) => {
  await enter(app, 'fruit', { settings: { language: 'tr' } });
  await app.stopClock();
  for (const count of [1, 2, 3, 4, 5]) {
    const wanted = await askedFor(app, 'fruit');
    await fingers.tap(`choice-${wanted}`);
    await expect(app.see(`basket-${count}`).locator('img')).toHaveCount(count);
    await app.expectToHear(new RegExp(`voice/tr/fruit-praise-${wanted}`));
    await app.wait(1800);
  }
  await app.expectToHear(/sounds\/celebrate/);
  await app.expectToHear(/fruit-basket-full/);
  await app.wait(2800);
  await expect(app.see('basket-0')).toBeVisible();
  await expect(app.see(`choice-${await askedFor(app, 'fruit')}`)).toBeVisible();
});

test('ten taps beside a resting palm count once, and a guide or unmuting asks again', async ({
  app,
  fingers,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await enter(app, 'fruit', MUTED);
  await app.stopClock();
  await fingers.down({ x: 4, y: 140 }, 1);
  const fruit = await fingers.locate(`choice-${await shownInBubble(app)}`);
  for (let tap = 0; tap < 10; tap++) await fingers.tap(fruit, { ms: 10 });
  await fingers.up(1);
  await app.wait(1800);
  const next = await shownInBubble(app);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(app.see('basket-1')).toBeVisible();
  expect(await app.heard()).toEqual([]);

  await expect.poll(async () => (await fingers.locate('sound')).x).toBeLessThan(390);
  await fingers.tap('sound');
  expect(await askedFor(app, 'fruit')).toBe(next);
  await fingers.tap('guide-dog');
  expect(await askedFor(app, 'fruit')).toBe(next);
});

test('the prompt comes again after the background, and only once, with the paw, to an idle child', async ({
  app,
  page,
}) => {
  await enter(app, 'fruit');
  const wanted = await askedFor(app, 'fruit');
  await app.setInBackground(true);
  await app.setInBackground(false);
  expect(await askedFor(app, 'fruit')).toBe(wanted);
  await app.stopClock();
  await page.clock.fastForward(21_000);
  await expect(app.see('paw-tap')).toBeVisible();
  expect(await askedFor(app, 'fruit')).toBe(wanted);
  await page.clock.fastForward(60_000);
  await app.wait(300);
  expect(await app.heard()).toEqual([]);
  await expect(app.see('paw-tap')).toHaveCount(0);
});

for (const [game, mode] of [
  ['attention', 'odd'],
  ['attention', 'same'],
  ['letters', 'find'],
  ['body', 'find'],
  ['animals', 'find'],
] as const) {
  test(`${game}, ${mode}: a whole round is played muted, and another begins`, async ({ app }) => {
    await enter(app, game, MUTED);
    await app.go(`mode-${mode}`, /^choice-/);
    await app.stopClock();
    expect(new Set(await answerMuted(app, 5)).size).toBe(5);
    await app.wait(2800);
    await expect(app.see(/^wanted-/)).toBeVisible();
    await app.go('back', `mode-${mode}`);
  });
}

test('the Turkish alphabet is paged through, and a letter says its name', async ({ app, fingers }) => {
  await enter(app, 'letters', { settings: { language: 'tr' } });
  await app.go('mode-listen', 'item-a');
  const letters: string[] = [];
  for (const firstOfNext of ['dotless-i', 'r', 'a']) {
    letters.push(...(await app.namesAfter('item-')));
    await app.go('more', `item-${firstOfNext}`);
  }
  expect(new Set(letters).size).toBe(29);
  await expect(app.see('item-soft-g')).toHaveText('Ğğ');
  await fingers.tap('item-soft-g');
  await app.expectToHear(/voice\/tr\/letters-name-soft-g/);
});

test('an animal says its name and makes its sound, and a part of Ela says its name', async ({
  app,
  fingers,
}) => {
  await enter(app, 'animals');
  await app.go('mode-listen', 'item-cow');
  await fingers.tap('item-cow');
  await app.expectToHear(/animals-name-cow/);
  await app.expectToHear(/sounds\/cow/);

  await app.go('back', 'mode-listen');
  await app.go('back', 'screen-tent');
  await app.go('tile-body', 'mode-listen');
  await app.go('mode-listen', 'item-hands');
  await expect(app.see('guide-girl')).toHaveCount(0);
  await fingers.tap('other-hands');
  await app.expectToHear(/body-name-hands/);
  await app.go('more', 'item-nose');
  await fingers.tap('item-nose');
  await app.expectToHear(/body-name-nose/);
});
