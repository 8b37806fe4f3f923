import type { Route } from '@playwright/test';

import type { App } from './support/app';
import { MORNING, type Parent, playedToday, test } from './support/parent';
import { expect } from './support/test';

const FADE_MS = 2000;
const DAY_MS = 86_400_000;

async function usedSeconds(app: App): Promise<number> {
  const { days } = await app.saved('usage');
  return days.reduce((sum: number, day: { usedSeconds: number }) => sum + day.usedSeconds, 0);
}

async function isWarned(app: App) {
  return (await app.saved('usage')).days[0].warnedOfMs > 0;
}

async function playUntil(app: App, seconds: number) {
  // Leaving the app saves the part of a second since the last tick.
  await app.setInBackground(true);
  await app.setInBackground(false);
  await app.page.clock.runFor(Math.round((seconds - (await usedSeconds(app))) * 1000));
}

/** Opens a game with one second of a 15 minute day left. */
async function playLastSecond(app: App, parent: Parent, game: string) {
  await parent.launch(playedToday(880));
  await parent.go('hotspot-tent', 'screen-tent');
  await parent.go(`tile-${game}`, `screen-game-${game}`);
  await playUntil(app, 899);
}

async function reachTimesUp(parent: Parent) {
  await parent.wait(1000);
  await parent.sees('dusk');
  await parent.wait(FADE_MS);
  await parent.sees('screen-times-up');
  await parent.wait(500);
}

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

test('acceptance 5: Grant extra time', async ({ app, parent }) => {
  await playLastSecond(app, parent, 'wardrobe');
  await reachTimesUp(parent);
  await parent.passGate('screen-grant');
  await parent.go('grant-15', 'screen-game-wardrobe');
  await parent.go('back', 'screen-tent');
  await parent.go('back', 'screen-garden');
  await parent.passGate('screen-settings');
  await expect(app.see('used-today')).toHaveText('15 of 30 minutes');
});

test('after a grant, a game asks its question again', async ({ app, parent }) => {
  await playLastSecond(app, parent, 'fruit');
  await app.expectToHear(/fruit-find-/);
  const prompt = (await app.heard()).findLast((sound) => sound.includes('fruit-find-'));
  const choices = await app.namesAfter('choice-');
  await reachTimesUp(parent);
  await parent.passGate('screen-grant');
  await app.forgetHeard();
  await parent.go('grant-5', 'screen-game-fruit');
  await expect.poll(() => app.heard()).toEqual([prompt]);
  expect(await app.namesAfter('choice-')).toEqual(choices);
});

test('a change of language in the middle of Letters asks for a letter of the new alphabet', async ({
  app,
  parent,
}) => {
  await playLastSecond(app, parent, 'letters');
  await parent.go('mode-find', 'guide-dog');
  await app.expectToHear(/voice\/en\/letters-find-/);
  await parent.wait(500);
  await parent.sees('dusk');
  await parent.wait(FADE_MS + 500);
  await parent.passGate('screen-grant');
  await parent.go('open-settings', 'screen-settings');
  await parent.press('language-tr');
  await parent.press('grant-5');
  await app.forgetHeard();
  await parent.go('back', 'screen-game-letters');
  await app.expectToHear(/voice\/tr\/letters-find-/);
  const heard = await app.heard();
  expect(heard.join()).not.toContain('voice/en/');
  const wanted = heard.find((sound) => sound.includes('letters-find-'))!.split('letters-find-')[1];
  expect(await app.namesAfter('choice-')).toContain(wanted);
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

test('a grant acts once, stays under the finger, is listed and can be undone', async ({
  app,
  fingers,
  parent,
}) => {
  await parent.launch(playedToday(20 * 60, 30));
  await parent.passGate('screen-settings');
  await app.see('grant-30').scrollIntoViewIfNeeded();
  const spot = await fingers.locate('grant-30');
  await fingers.tap(spot);
  await expect(app.see('used-today')).toHaveText('20 of 60 minutes');
  await fingers.tap(spot);
  await parent.wait(500);
  expect(await fingers.locate('grant-30')).toEqual(spot);
  await expect(app.see('change-grant')).toHaveText([/\+30 min at 09:00/]);
  await parent.press('undo-grant');
  await expect(app.see('used-today')).toHaveText('20 of 30 minutes');
  await expect(app.see('undo-grant')).toHaveCount(0);
  await expect(app.see('week')).toHaveAccessibleName(/^Thursday: 0 minutes, .*Wednesday: 20 minutes$/);
});

test('a parent ends play for today, gives five minutes more, and undoes it all', async ({ app, parent }) => {
  await parent.launch(playedToday(600, null));
  await parent.passGate('screen-settings');
  await parent.press('end-today');
  await parent.press('end-today');
  await expect(app.see('used-today')).toContainText('no limit');
  await parent.press('end-today');
  await parent.go('back', 'dusk');
  await parent.restart();
  await parent.passGate('screen-grant');
  await parent.go('grant-5', 'screen-garden');
  await parent.passGate('screen-settings');
  await expect(app.see('used-today')).toHaveText('10 of 15 minutes');
  await parent.press('undo-end');
  await expect(app.see('used-today')).toContainText('no limit');
});

test('two minutes before the limit the light warms, and Ela says so once', async ({ app, page, parent }) => {
  const warnings = async () => (await app.heard()).filter((sound) => sound.endsWith('restSoon')).length;
  await parent.launch(playedToday(770));
  await parent.go('hotspot-tent', 'screen-tent');
  await playUntil(app, 779);
  await expect(app.see('evening-light')).toHaveCount(0);
  await parent.wait(2000);
  await parent.sees('evening-light');
  await parent.wait(9000);
  await expect.poll(warnings).toBe(1);
  await expect.poll(() => isWarned(app)).toBe(true);
  await parent.go('back', 'screen-garden');
  await page.clock.fastForward(20_000);
  await parent.wait(10_000);
  expect(await warnings()).toBe(1);
  await parent.openGate();
  await expect(app.see('evening-light')).toHaveCount(0);
});

test('taps act during the warning, and their lines wait for its end', async ({
  app,
  page,
  parent,
  fingers,
}) => {
  // The clip is held back, so that the taps fall inside the line however slow the machine is.
  const clip = new Promise<Route>((hold) => void page.route(/restSoon/, hold));
  await parent.launch(playedToday(770));
  await parent.go('hotspot-tent', 'screen-tent');
  await parent.go('tile-wardrobe', 'doll');
  await playUntil(app, 779);
  while (!(await app.heard()).join().includes('restSoon')) await parent.wait(1000);
  await app.forgetHeard();
  await fingers.tap('tab-shoes');
  await fingers.tap('dolly-ali');
  await parent.sees('item-skates');
  await parent.sees('head-ali');
  expect([(await app.heard()).join().includes('voice/'), await isWarned(app)]).toEqual([false, false]);
  await (await clip).continue();
  await app.expectToHear(/wardrobe-ali/);
  expect(await isWarned(app)).toBe(true);
});

test('in a book only the light changes', async ({ app, parent }) => {
  await parent.launch(playedToday(770));
  await parent.go('hotspot-tree', 'screen-tree');
  await parent.go('book-kite', 'page-1');
  await parent.wait(22_000);
  await parent.sees('evening-light');
  expect((await app.heard()).join()).not.toContain('restSoon');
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
