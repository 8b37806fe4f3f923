import { expect, SCREEN_SIZES, test } from './support/test';

const SKY = { x: 130, y: 8 };
const AREAS = { tent: 'screen-tent', tree: 'screen-tree', cinema: 'screen-picture-house' };
const voices = (sounds: string[]) => sounds.filter((sound) => sound.startsWith('voice/'));

for (const [locale, language, hour, light] of [
  ['tr-TR', 'tr', 8, 'morning'],
  ['de-DE', 'en', 22, 'night'],
] as const) {
  test.describe(`on a ${locale} device`, () => {
    test.use({ locale, timezoneId: 'Europe/Istanbul' });
    test(`the guides say who they are in the ${light}, and at the next launch greet a friend`, async ({
      app,
      page,
      fingers,
    }) => {
      await page.clock.setSystemTime(new Date(Date.UTC(2027, 0, 6, hour - 3)));
      await app.launch();
      await fingers.tap(SKY);
      await app.expectToHear(new RegExp(`^voice/${language}/garden-${light}`));
      expect(voices(await app.heard())[0]).toBe(`voice/${language}/garden-elaIntroduces`);

      await app.restart();
      await fingers.tap(SKY);
      await app.expectToHear(/garden-(winter|\w+(Name|Fact))/);
      expect((await app.heard()).join()).not.toContain('elaIntroduces');
    });
  });
}

test('a picked flower goes back in the bed while the child is away, who is then welcomed back', async ({
  app,
  page,
  fingers,
}) => {
  await app.launch({ garden: { waterings: 3 } });
  await fingers.tap('prop-flower');
  await expect(page.getByTestId('carry-flower')).toHaveCount(1);
  await app.go('hotspot-tent', 'screen-tent');
  await expect(page.getByTestId('carry-flower')).toHaveCount(0);
  await app.go('back', 'screen-garden');
  await app.expectToHear(/garden-back/);
  expect(await app.saved('garden')).toMatchObject({ waterings: 3 });
});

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

test('a tap that slides and lingers still opens a place', async ({ app, fingers }) => {
  await app.launch();
  const { x, y } = await fingers.locate('hotspot-tree');
  await fingers.down({ x, y });
  await fingers.move({ x: x + 40, y });
  await app.wait(2000);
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
  await app.wait(500);
  await app.go('open-cinema', 'screen-cinema');
  const back = await fingers.locate('back');
  // On a stopped clock the two taps stay a double tap, however busy the machine is.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await fingers.tap(back);
  await expect(app.see('screen-picture-house')).toBeVisible();
  await fingers.tap(back);
  await page.clock.resume();
  await app.wait(500);
  await expect(app.see(/^screen-/)).toHaveAttribute('data-testid', 'screen-picture-house');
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
  await fingers.tap('cloud');
  await fingers.tap('sound');
  expect(await app.sounding()).toEqual([]);

  await app.restart();
  for (const thing of ['guide-girl', 'prop-flower', 'prop-ball']) await fingers.tap(thing);
  expect(await app.heard()).toEqual([]);
});

test('a guide’s very first walk is a glide, not a jump', async ({ app, page, fingers }) => {
  await app.launch();
  await app.see('guide-girl').evaluate((ela) =>
    addEventListener('transitionrun', ({ target, propertyName }) => {
      if (propertyName === 'transform' && (target as Node).contains(ela))
        document.body.dataset.glided = 'yes';
    }),
  );
  await fingers.tap({ x: 620, y: 265 });
  await expect(page.locator('body')).toHaveAttribute('data-glided', 'yes');
});

test('a guide’s head and eyes turn to a finger, and back', async ({ app, page, fingers }) => {
  await app.launch();
  await fingers.tap('sound');
  await app.go('hotspot-tent', 'screen-tent');
  const stances = () =>
    app
      .see('guide-girl')
      .locator('div')
      .evaluateAll((joints) => joints.map(({ style }) => style.transform));
  // Until she has looked away from the touch on the door.
  await page.waitForTimeout(1500);
  const ahead = await stances();
  const turned = async () => (await stances()).filter((stance, place) => stance !== ahead[place]).length;
  await fingers.down({ x: 800, y: 150 });
  await expect.poll(turned).toBe(2);
  await fingers.up();
  await expect.poll(turned).toBe(0);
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
  for (const thing of ['prop-ball', 'prop-puddle', 'prop-bird', 'cloud', 'prop-snail', 'guide-girl']) {
    await fingers.tap(thing, { ms: 200 });
    expect(await travelling()).toBe(0);
  }
});

test('the Garden has no words, and survives a resize in mid-play', async ({ app, page, fingers }) => {
  // With no limit there is no note for a parent.
  await app.launch({ settings: { dailyLimitMin: null } });
  await fingers.tap('prop-ball');
  for (const size of SCREEN_SIZES) {
    await page.setViewportSize(size);
    for (const thing of await app.see(/^(hotspot|prop|carry|visitor|guide)-/).all())
      await expect(thing).toBeInViewport({ ratio: 0.99 });
  }
  expect(await app.see('screen-garden').innerText()).not.toMatch(/\p{L}/u);
});
