import { expect, SCREEN_SIZES, test } from './support/test';

const SKY = { x: 130, y: 8 };
const AREAS = { tent: 'screen-tent', tree: 'screen-tree', cinema: 'screen-picture-house' };
const voices = (sounds: string[]) => sounds.filter((sound) => sound.startsWith('voice/'));

for (const [locale, language, hour, greeting] of [
  ['tr-TR', 'tr', 8, 'morning'],
  ['en-GB', 'en', 13, 'day'],
  ['de-DE', 'en', 19, 'evening'],
] as const) {
  test.describe(`on a ${locale} device`, () => {
    test.use({ locale });
    test(`the guides give the ${greeting} greeting once, then welcome the child back`, async ({
      app,
      page,
      fingers,
    }) => {
      await page.clock.setSystemTime(new Date(2027, 0, 6, hour));
      await app.launch();
      await fingers.tap(SKY);
      await app.expectToHear(new RegExp(`^voice/${language}/garden-${greeting}`));
      await app.go('hotspot-tent', 'screen-tent');
      await app.go('back', 'screen-garden');
      await app.expectToHear(/garden-back/);
      expect(voices(await app.heard())).toEqual([
        `voice/${language}/garden-elaIntroduces`,
        expect.stringContaining(`garden-${greeting}`),
        expect.stringContaining('garden-tent'),
        expect.stringContaining('garden-back'),
      ]);
    });
  });
}

test('each place opens with a guide naming it, beside a resting thumb, and has a way back', async ({
  app,
  fingers,
}) => {
  await app.launch();
  await fingers.down(SKY, 1);
  for (const [place, screen] of Object.entries(AREAS)) {
    await app.go(`hotspot-${place}`, screen);
    await app.expectToHear(new RegExp(`garden-${place}`));
    await expect(app.see('screen-garden')).toHaveCount(0);
    await app.go('back', 'screen-garden');
  }
  await app.go('hotspot-sleep', 'screen-sleep');
  await app.expectToHear(/garden-sleep/);
});

test('a tap that slides and lingers still opens a place', async ({ app, page, fingers }) => {
  await app.launch();
  const { x, y } = await fingers.locate('hotspot-tree');
  await fingers.down({ x, y });
  await fingers.move({ x: x + 40, y });
  await page.waitForTimeout(2000);
  await fingers.up();
  await expect(app.see('screen-tree')).toBeVisible();
});

test('two doors at once open one, and a double tap on back goes back once', async ({
  app,
  page,
  fingers,
}) => {
  await page.clock.install();
  await app.launch();
  await fingers.down('hotspot-cinema', 0);
  await fingers.down('hotspot-tree', 1);
  await fingers.up(0);
  await fingers.up(1);
  await expect(app.see(/^screen-/)).toHaveAttribute('data-testid', 'screen-picture-house');
  await page.waitForTimeout(500);
  await app.go('open-cinema', 'screen-cinema');
  const back = await fingers.locate('back');
  // On a stopped clock the two taps stay a double tap, however busy the machine is.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await fingers.tap(back);
  await expect(app.see('screen-picture-house')).toBeVisible();
  await fingers.tap(back);
  await page.clock.resume();
  await page.waitForTimeout(500);
  await expect(app.see(/^screen-/)).toHaveAttribute('data-testid', 'screen-picture-house');
});

test('each plaything answers with its own sound and motion', async ({ app, page, fingers }) => {
  await app.launch();
  await fingers.tap(SKY);
  for (const [prop, sound] of Object.entries({
    flower: 'bloom',
    snail: 'peep',
    bird: 'bird',
    puddle: 'ripple',
  })) {
    const before = await app.see(`prop-${prop}`).screenshot();
    await fingers.tap(`prop-${prop}`);
    await page.waitForTimeout(500);
    expect((await app.see(`prop-${prop}`).screenshot()).equals(before)).toBe(false);
    await app.expectToHear(new RegExp(`^sounds/${sound}`));
  }
});

test('Bobi fetches the ball, tapped or flicked, and brings it back', async ({ app, fingers }) => {
  await app.launch();
  const seat = await fingers.locate('guide-dog');
  const ball = await fingers.locate('prop-ball');
  const fromSeat = async () => Math.round((await fingers.locate('guide-dog')).x - seat.x);
  const often = { intervals: [50] };

  await fingers.tap(ball);
  await expect.poll(fromSeat, often).toBeLessThan(-150);
  await expect.poll(fromSeat).toBe(0);
  await expect(app.see('prop-ball').locator('svg')).not.toHaveCount(0);

  await fingers.drag(ball, { x: ball.x + 70, y: ball.y - 10 });
  await expect.poll(fromSeat, often).toBeGreaterThan(100);
  await expect.poll(fromSeat).toBe(0);
});

test('the guides give changing answers, one voice at a time, and stroking rolls Bobi over', async ({
  app,
  fingers,
}) => {
  await app.launch();
  await fingers.tap(SKY);
  await app.expectToHear(/elaIntroduces/);
  await app.forgetHeard();
  for (const guide of ['girl', 'girl', 'girl', 'dog', 'dog']) await fingers.tap(`guide-${guide}`);
  expect(new Set(voices(await app.heard())).size).toBe(5);
  expect(voices(await app.sounding()).length).toBeLessThanOrEqual(1);

  const { x, y } = await fingers.locate('guide-dog');
  await fingers.down({ x: x - 25, y });
  await fingers.move({ x: x + 25, y });
  await fingers.move({ x: x - 25, y });
  await fingers.up();
  expect((await app.heard()).at(-1)).toMatch(/garden-bobi(Tummy|Roll)/);
});

test('an idle child is invited once, then left in peace', async ({ app, page, fingers }) => {
  await page.clock.install();
  await app.launch();
  await fingers.tap(SKY);
  await page.clock.runFor(15_000);
  expect((await app.heard()).join()).not.toContain('invite');
  await page.clock.runFor(120_000);
  expect((await app.heard()).filter((sound) => sound.includes('invite'))).toHaveLength(1);
});

test('the sound switch and the background silence the Garden at once, and the switch is remembered', async ({
  app,
  fingers,
}) => {
  await app.launch();
  await fingers.tap(SKY);
  await app.expectToHear(/elaIntroduces/);
  await app.setInBackground(true);
  expect(await app.sounding()).toEqual([]);
  await app.setInBackground(false);
  await fingers.tap('guide-girl');
  await fingers.tap('sound');
  expect(await app.sounding()).toEqual([]);

  await app.restart();
  for (const thing of ['guide-girl', 'prop-flower', 'prop-ball']) await fingers.tap(thing);
  expect(await app.heard()).toEqual([]);
});

test('reduce motion is followed live: nothing travels', async ({ app, page, fingers }) => {
  const travelling = () =>
    page.evaluate(
      () =>
        document
          .getAnimations()
          .filter(({ effect }) =>
            (effect as KeyframeEffect).getKeyframes().some((frame) => 'transform' in frame),
          ).length,
    );
  await app.launch();
  await expect.poll(travelling).toBeGreaterThan(0);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(travelling).toBe(0);
  for (const thing of ['prop-ball', 'prop-flower', 'prop-bird', 'prop-puddle', 'prop-snail', 'guide-girl']) {
    await fingers.tap(thing, { ms: 200 });
    expect(await travelling()).toBe(0);
  }
});

test('under reduce motion Bobi fades from place to place, and is whole again at the end', async ({
  app,
  page,
  fingers,
}) => {
  const faintest = () =>
    app.see('guide-dog').evaluate((dog) => {
      const holders = [...dog.querySelectorAll(':scope > * > *')];
      return Math.min(...holders.map((holder) => Number(getComputedStyle(holder).opacity)));
    });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launch();
  await fingers.tap('prop-ball');
  await expect.poll(faintest, { intervals: [20] }).toBeLessThan(0.9);
  await expect(app.see('prop-ball').locator('svg')).not.toHaveCount(0);
  expect(await faintest()).toBe(1);
});

test('the Garden has no words, and survives a resize in mid-play', async ({ app, page, fingers }) => {
  await app.launch();
  await fingers.tap('prop-ball');
  for (const size of SCREEN_SIZES) {
    await page.setViewportSize(size);
    for (const thing of await app.see(/^(hotspot|prop)-|^guide-girl/).all())
      await expect(thing).toBeInViewport({ ratio: 0.99 });
  }
  expect(await app.see('screen-garden').innerText()).not.toMatch(/\p{L}/u);
});
