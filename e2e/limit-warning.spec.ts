import type { Route } from '@playwright/test';

import { isWarned, playUntil } from './support/limit';
import { playedToday, test } from './support/parent';
import { expect } from './support/test';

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
