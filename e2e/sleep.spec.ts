import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { App } from './support/app';
import { type Parent, playedToday, test } from './support/parent';
import { expect } from './support/test';

/** Opens Sleep Time with no time gone by in it. */
async function lieDown(app: App, parent: Parent, saved: Record<string, object> = playedToday(0, null)) {
  await parent.launch(saved);
  await app.fingers.tap('hotspot-sleep');
  await parent.sees('screen-sleep');
}

function expectDimness(app: App, opacity: number) {
  const dimmer = app.see(/^screen-/).getByTestId('dimmer');
  return expect
    .poll(() => dimmer.evaluate((view) => Number(getComputedStyle(view).opacity)))
    .toBeCloseTo(opacity, 2);
}

function loops(page: Page) {
  return page.evaluate(
    () => document.getAnimations().filter((move) => move.effect?.getTiming().iterations === Infinity).length,
  );
}

async function brightness(page: Page) {
  const { channels } = await sharp(await page.screenshot({ animations: 'disabled' })).stats();
  return channels.slice(0, 3).reduce((sum, { mean }) => sum + mean / 3, 0);
}

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`it dims over three minutes, then rests (reduced motion: ${reducedMotion})`, async ({
    app,
    page,
    parent,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await lieDown(app, parent);
    await expectDimness(app, 0);
    await app.expectToHear(/lullaby/);
    await expect(page.locator('canvas').first()).toBeVisible();
    await parent.wait(20_000);
    await app.expectToHear(/sleep-goodNight/);
    await page.clock.fastForward(70_000);
    await expectDimness(app, 0.425);
    expect((await loops(page)) > 0).toBe(reducedMotion === 'no-preference');

    await page.clock.fastForward(90_000);
    await expectDimness(app, 0.85);
    await parent.wait(5000);
    const volume = await page.evaluate(() =>
      window.played.find(({ path }) => path.includes('lullaby'))?.volume(),
    );
    expect(volume).toBeCloseTo(0.5, 1);
    await parent.wait(6000);
    await expect.poll(() => app.sounding()).toEqual([]);
    expect(await loops(page)).toBe(0);
    await page.clock.fastForward('10:00');
    await expectDimness(app, 0.85);
  });
}

test('time in the background counts, and a finished lullaby does not start again', async ({
  app,
  page,
  parent,
}) => {
  await lieDown(app, parent);
  for (const [away, dimness] of [
    [90_000, 0.425],
    [600_000, 0.85],
  ] as const) {
    await app.setInBackground(true);
    // Only the wall clock moves, as on a phone that slept.
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + away);
    await app.forgetHeard();
    await app.setInBackground(false);
    await expectDimness(app, dimness);
  }
  expect(await app.heard()).toEqual([]);
});

test('a double tap where the back icon will be only shows it', async ({ app, fingers, parent }) => {
  await lieDown(app, parent);
  await parent.wait(1500);
  await fingers.tap({ x: 40, y: 40 });
  await parent.sees('back');
  await parent.wait(150);
  await fingers.tap({ x: 40, y: 40 });
  await parent.wait(1200);
  await parent.sees('screen-sleep');
  await parent.go('back', 'screen-garden');
});

test('the screen is kept awake until the wind-down ends', async ({ app, page, parent }) => {
  await parent.countWakeLocks();
  await lieDown(app, parent);
  await page.clock.fastForward(185_000);
  await parent.expectWakeLocks(1);
  await parent.wait(6000);
  await parent.expectWakeLocks(0);
});

test('a limit that falls here is silent, the dimming goes on, and the morning opens the Garden', async ({
  app,
  page,
  parent,
}) => {
  await parent.countWakeLocks();
  await lieDown(app, parent, playedToday(860));
  await page.clock.fastForward(35_000);
  await parent.wait(10_000);
  await parent.sees('screen-times-up');
  await parent.expectWakeLocks(1);
  await page.clock.fastForward(45_000);
  await expectDimness(app, 0.425);
  await page.clock.fastForward(110_000);
  await expectDimness(app, 0.85);
  await parent.expectWakeLocks(0);
  expect(await app.sounding()).toEqual([]);
  expect((await app.heard()).join()).not.toContain('times-up');

  await expect(app.see('corner-light')).toHaveCSS('opacity', '0.15');
  await app.fingers.tap({ x: 400, y: 200 });
  await expect(app.see('corner-light')).toHaveCSS('opacity', '1');
  await parent.sees('limit-note');

  await app.setInBackground(true);
  await page.clock.setSystemTime(new Date('2027-03-11T07:00:00'));
  await app.setInBackground(false);
  await parent.sees('screen-garden');
  await expect(app.see('dimmer')).toHaveCount(0);
});

test('a tap shows only the back icon, for a few seconds', async ({ app, parent }) => {
  await lieDown(app, parent);
  await parent.wait(500);
  await expect(app.see(/^(back|sound)$/)).toHaveCount(0);
  await parent.go({ x: 40, y: 40 }, 'back');
  await expect(app.see(/^(back|sound)$/)).toHaveCount(1);
  await parent.wait(4000);
  await expect(app.see('back')).toHaveCount(0);
  await parent.go({ x: 400, y: 200 }, 'back');
  await parent.go('back', 'screen-garden');
});

for (const secondsLeft of [20, 200]) {
  test(`when the day ends after ${secondsLeft} s, the screen gets no brighter`, async ({
    app,
    page,
    parent,
  }) => {
    await lieDown(app, parent, playedToday(900 - secondsLeft));
    await parent.wait(secondsLeft * 1000 - 4000);
    await expectDimness(app, Math.min(0.85, (0.85 * (secondsLeft - 4)) / 180));
    const before = await brightness(page);
    for (let second = 0; second < 8; second++) {
      await parent.wait(1000);
      expect(await brightness(page)).toBeLessThan(before + 1);
    }
    await parent.sees('screen-times-up');
  });
}
