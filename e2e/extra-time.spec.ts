import { FADE_MS, playLastSecond, reachTimesUp } from './support/limit';
import { playedToday, test } from './support/parent';
import { expect } from './support/test';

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
