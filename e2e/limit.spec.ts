import { FADE_MS, playLastSecond, playUntil, usedSeconds } from './support/limit';
import { MORNING, playedToday, test } from './support/parent';
import { expect } from './support/test';

const DAY_MS = 86_400_000;

test('acceptance 4: Limit reached', async ({ app, fingers, parent }) => {
  await playLastSecond(app, parent, 'wardrobe');
  await parent.wait(999);
  await expect(app.see('dusk')).toHaveCount(0);
  await parent.wait(1);
  await parent.sees('dusk');
  await app.forgetHeard();
  await fingers.tap('back');
  await parent.wait(FADE_MS);
  await parent.sees('screen-times-up');
  await expect(app.see('limit-note')).toContainText('15 minutes');
  expect(await usedSeconds(app)).toBe(900);
  await fingers.tap({ x: 400, y: 250 });
  await parent.wait(30_000);
  await parent.sees('screen-times-up');
  await expect(app.page.getByRole('button')).toHaveCount(1);
  await expect.poll(() => app.heard()).toEqual(['voice/en/times-up-enough', 'voice/en/times-up-goodbye']);
});

test('acceptance 12: Midnight reset', async ({ app, parent }) => {
  await parent.launch(playedToday(900), new Date('2027-03-10T23:59:00'));
  await parent.go({ x: 400, y: 250 }, 'screen-times-up');
  await app.forgetHeard();
  await parent.wait(90_000);
  await parent.sees('screen-times-up');
  expect(await app.heard()).toEqual([]);
  await expect(app.page.getByRole('button', { name: 'Open the garden' })).toBeVisible();
  await parent.go({ x: 400, y: 250 }, 'screen-garden');
  await parent.passGate('screen-settings');
  await expect(app.see('used-today')).toHaveText('0 of 15 minutes');
});

test('a launch with the day used up never shows the Garden, and the next day does', async ({
  app,
  page,
  parent,
}) => {
  await page.addInitScript(() => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[data-testid="screen-garden"]')?.checkVisibility()) return;
      observer.disconnect();

      document.title = 'Garden seen';
    }).observe(document, { childList: true, subtree: true, attributes: true });
  });
  await parent.launch(playedToday(900));
  await parent.passGate('screen-grant');
  await parent.go('back', 'screen-times-up');
  expect(await page.title()).not.toBe('Garden seen');

  await page.clock.setSystemTime(MORNING.getTime() + DAY_MS);
  await parent.restart();
  await expect(page).toHaveTitle('Garden seen');
  await expect(app.see('screen-times-up')).toHaveCount(0);
});

test("only time in front, on the child's screens, is counted", async ({ app, page, parent }) => {
  await parent.launch(playedToday(0, null));
  await parent.wait(1000);
  const expectCounted = async (seconds: number, during: () => Promise<unknown>) => {
    const before = await usedSeconds(app);
    await during();
    expect(Math.abs((await usedSeconds(app)) - before - seconds)).toBeLessThanOrEqual(1);
  };

  await expectCounted(10, () => parent.wait(10_000));
  await expectCounted(45, () => page.clock.fastForward(45_000));
  await expectCounted(0, () => page.clock.fastForward('02:00:00'));
  await expectCounted(3, async () => {
    await page.clock.setSystemTime(MORNING.getTime() + 6 * 3_600_000);
    await parent.wait(3000);
  });
  await expectCounted(0, async () => {
    await app.setInBackground(true);
    await parent.wait(20_000);
    await app.setInBackground(false);
  });
  await parent.openGate();
  await expectCounted(0, async () => {
    await parent.wait(5000);
    await parent.go(await parent.rightAnswer(), 'screen-settings');
    await parent.wait(20_000);
  });
});

test('a lowered limit warns first and ends play, and +15 is then 15 more minutes', async ({
  app,
  parent,
}) => {
  await parent.launch(playedToday(20 * 60, 30));
  await parent.passGate('screen-settings');
  await expect(app.see('limit-warning')).toContainText('ends play');
  await expect(app.see('limit-15')).toHaveAccessibleName('15 minutes, ends play for today');
  await parent.press('limit-15');
  await parent.go('back', 'dusk');
  await parent.wait(FADE_MS + 1000);

  await parent.passGate('screen-grant');
  await parent.press('open-settings');
  await parent.press('grant-15');
  await expect(app.see('used-today')).toHaveText('20 of 35 minutes');
  await expect(app.see('extra-today')).toHaveText('Extra time today: 15 min');
  await parent.go('back', 'screen-garden');
});

test("a crash with the day used up comes back to Time's Up", async ({ app, page, parent }) => {
  await parent.launch(playedToday(900));
  await parent.passGate('screen-grant');
  await parent.press('open-settings');
  // About joins its credits into lines as it is drawn.
  await page.evaluate(() => {
    const { join } = Array.prototype;
    // eslint-disable-next-line no-extend-native
    Array.prototype.join = function (separator) {
      if (typeof this[0] === 'string' && this[0].endsWith(' · Apache-2.0')) throw new Error('A crash');
      return join.call(this, separator);
    };
  });
  await parent.press('open-about');
  await parent.sees('screen-times-up');
  await expect(app.see('dusk')).toHaveCount(0);
});

test("after a night on Time's Up, coming back to the app opens the Garden", async ({ app, parent }) => {
  await parent.launch(playedToday(900), new Date('2027-03-10T23:59:50'));
  await parent.wait(15_000);
  await parent.sees('screen-times-up');
  await app.setInBackground(true);
  await app.setInBackground(false);
  await parent.sees('screen-garden');
});

test('midnight inside the fade says no goodbye and writes nothing on the new day', async ({
  app,
  page,
  parent,
}) => {
  await playLastSecond(app, parent, 'piano');
  await parent.wait(1000);
  await parent.sees('dusk');
  await app.forgetHeard();
  await page.clock.setSystemTime(new Date('2027-03-10T23:59:59'));
  await parent.wait(FADE_MS + 3000);
  await parent.sees('screen-times-up');
  expect(await app.heard()).toEqual([]);
  expect((await app.saved('usage')).days).toMatchObject([{ date: '2027-03-10' }]);
  await parent.go({ x: 400, y: 250 }, 'screen-garden');
});

test("leaving the app during the fade comes back to Time's Up", async ({ app, parent }) => {
  await parent.launch(playedToday(890));
  await playUntil(app, 900);
  await parent.sees('dusk');
  await app.setInBackground(true);
  await app.setInBackground(false);
  await parent.sees('screen-times-up');
});
