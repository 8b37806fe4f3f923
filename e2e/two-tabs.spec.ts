import { App } from './support/app';
import { openHouse, savedHouse, spotIn } from './support/colouring';
import { Fingers } from './support/fingers';
import { MORNING, playedToday } from './support/parent';
import { expect, test } from './support/test';

test('a tab left in the background loses nothing that another has saved', async ({ app, context, page }) => {
  await context.clock.setSystemTime(MORNING);
  await app.launch(playedToday(7, 30));
  await openHouse(app);
  await app.setInBackground(true);

  const tab = await context.newPage();
  const other = new App(tab, new Fingers(tab, await context.newCDPSession(tab)), app.url);
  await other.launch();
  await openHouse(other);
  await other.fingers.tap(await spotIn(other, 'roof'));
  await expect.poll(() => savedHouse(other)).toHaveProperty('roof');
  await other.setInBackground(true);

  await page.bringToFront();
  await app.setInBackground(false);
  await app.go('mode-house', 'sheet-house');
  await app.fingers.tap(await spotIn(app, 'wall'));
  await expect.poll(() => savedHouse(app)).toHaveProperty('wall');
  expect(await savedHouse(app)).toHaveProperty('roof');
  await app.setInBackground(true);

  // As if a parent had chosen 15 minutes there, and the child had played them.
  await tab.evaluate(
    (records) => {
      for (const [name, state] of Object.entries(records))
        localStorage.setItem(`garden.${name}`, JSON.stringify({ version: 1, state }));
    },
    playedToday(900, 15),
  );
  await app.setInBackground(false);
  await app.fingers.tap('sound');
  await expect(app.see('screen-times-up')).toBeVisible();
  expect((await app.saved('settings')).dailyLimitMin).toBe(15);
  expect((await app.saved('usage')).days[0].usedSeconds).toBeGreaterThanOrEqual(900);
});
