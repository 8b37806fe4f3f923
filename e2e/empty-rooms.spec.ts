import { type Parent, test } from './support/parent';
import { expect } from './support/test';

async function enter(parent: Parent, room: 'cinema' | 'window') {
  await parent.go('hotspot-cinema', `open-${room}`);
  await parent.go(`open-${room}`, 'empty');
}

test('the curtain gives a whole shadow play however often it is tapped, then another', async ({
  app,
  parent,
}) => {
  await parent.launch();
  await enter(parent, 'cinema');
  await parent.go('curtain', 'shadow-play');
  const [first] = await app.namesAfter('shadow-with-');
  await app.expectToHear(new RegExp(`^voice/en/cinema-${first}$`));
  for (let tap = 0; tap < 5; tap++) {
    await app.fingers.tap('curtain');
    await parent.wait(1000);
    expect(new Set(await app.namesAfter('shadow-with-'))).toEqual(new Set([first]));
  }
  await parent.wait(2500);
  await app.expectToHear(/^voice\/en\/cinema-bravo$/);
  await parent.wait(1000);
  await expect(app.see('shadow-play')).toHaveCount(0);

  await parent.go('curtain', 'shadow-play');
  expect(await app.namesAfter('shadow-with-')).not.toContain(first);
  await parent.sees('empty');
});

test('muted and under reduce motion, the play is told in fades', async ({ app, page, parent }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await parent.launch({ settings: { soundOn: false } });
  await enter(parent, 'cinema');
  await parent.go('curtain', 'shadow-play');
  const opening = await app.see('shadow-play').innerHTML();
  await parent.wait(1100);
  await expect.poll(() => app.see('shadow-play').last().innerHTML()).not.toBe(opening);
  const moved = await app
    .see(/^shadow-/)
    .evaluateAll((all) => all.flatMap((one) => one.getAnimations()).length);
  expect(moved).toBe(0);
  await expect(app.see('curtain-half').first()).toHaveCSS('opacity', '0');
  expect(await app.heard()).toEqual([]);
});

test.describe('in Sydney', () => {
  test.use({ timezoneId: 'Australia/Sydney' });

  test('the window shows a summer night in January, and a new visitor after midnight', async ({
    app,
    page,
    parent,
  }) => {
    await parent.launch({}, new Date('2027-01-06T23:50:00+11:00'));
    await enter(parent, 'window');
    await parent.sees('season-summer');
    await app.fingers.tap('sky-night');
    await app.expectToHear(/^voice\/en\/window-night$/);
    await parent.go('visitor-hedgehog', 'mood-pleased');
    await app.expectToHear(/^voice\/en\/garden-hedgehogName$/);

    await page.clock.fastForward('12:00');
    await parent.sees('visitor-stork');
  });
});
