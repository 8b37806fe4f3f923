import { restore } from './stored/restore';
import { DAMAGE, SAMPLE, SAMPLE_0_2, SAMPLE_TIME } from './stored/sample';
import { expectColour, openHouse, RED, WHITE } from './support/colouring';
import { test } from './support/content';
import { Parent } from './support/parent';
import { expect } from './support/test';

test.use({ timezoneId: 'UTC' });

test('what release 0.1.0 stored opens whole: the lock, the settings, the day and the download', async ({
  app,
  family,
  page,
}) => {
  const parent = new Parent(app);
  await restore(app, SAMPLE);
  await parent.launch({}, SAMPLE_TIME);
  await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
  await parent.openGate();
  await parent.sees('gate-locked');
  await page.clock.fastForward(Date.parse('2027-03-10T09:03:31Z') - (await page.evaluate(() => Date.now())));
  await parent.wait(1100);
  await parent.sees('screen-garden');
  await parent.passGate('screen-settings');
  await expect(app.see('limit-45')).toBeChecked();
  await expect(app.see('wifi-only')).not.toBeChecked();
  await expect(app.see('used-today')).toHaveText('2 / 50 dakika');
  await parent.press('open-downloads');
  await parent.sees('download-apple-ready');
  expect(family.host.requests).toEqual([]);
});

test('what release 0.1.0 stored opens whole: the outfit, the board and the colouring', async ({ app }) => {
  await restore(app, SAMPLE);
  await app.launch();
  await app.openGame('wardrobe');
  const worn = await app.namesAfter('worn-');
  expect(worn.sort()).toEqual(['clothes-raincoat', 'glasses-goggles', 'shoes-rain-boots']);
  await app.restart();
  await app.openGame('memory');
  await expect(app.see(/^card-/)).toHaveCount(6);
  await app.restart();
  await openHouse(app);
  await expectColour(app, 'roof', RED);
  await expectColour(app, 'wall', WHITE);
});

test('what release 0.2.0 stored opens whole: the typed question, the grant and the download', async ({
  app,
  family,
  page,
}) => {
  const parent = new Parent(app);
  await restore(app, SAMPLE_0_2, '0.2.0');
  await parent.launch({}, SAMPLE_TIME);
  await parent.passGate('screen-settings');
  await expect(app.see('always-type')).toBeChecked();
  await expect(app.see('used-today')).toHaveText('0 / 60 dakika');
  await expect(app.see('undo-grant')).toHaveCount(1);
  await parent.press('back');
  await page.clock.resume();
  await family.open('window');
  const picture = app.see('picture-yağmur').locator('img').first();
  await expect
    .poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
  expect(family.host.requests).toEqual([]);
});

test('what release 0.2.0 stored opens whole: the bed, the dolls and the colouring', async ({
  app,
  fingers,
}) => {
  await restore(app, SAMPLE_0_2, '0.2.0');
  await app.launch();
  await expect(app.see('garden-drawing')).toBeVisible();
  await fingers.drag('carry-can', 'prop-flower');
  await app.wait(9000);
  expect(await app.saved('garden')).toEqual({ crop: 'flower', waterings: 2, introduced: true });
  await app.openGame('wardrobe');
  for (const handle of [
    'worn-clothes-bee-costume',
    'colour-clothes-pink',
    'pattern-dots',
    'worn-shoes-skates',
  ])
    await expect(app.see(handle)).toBeVisible();
  await app.go('dolly-duru', 'worn-clothes-party-dress');
  await app.restart();
  await openHouse(app);
  await expectColour(app, 'roof', RED);
});

// src/app/__tests__/storedData.test.ts tries every record with every kind of damage.
for (const [key, damage] of [
  ['garden.settings', 'cut short'],
  ['garden.usage', 'nulled'],
  ['garden.progress', 'mistyped'],
] as const) {
  test(`with ${key} ${damage}, the app opens and keeps the rest`, async ({ app, family, page }) => {
    await restore(app, { ...SAMPLE, [key]: DAMAGE[damage](SAMPLE[key]) });
    await app.launch();
    await app.openGame('wardrobe');
    await expect(app.see('worn-clothes-raincoat')).toHaveCount(key === 'garden.progress' ? 0 : 1);
    await expect(page.locator('html')).toHaveAttribute('lang', key === 'garden.settings' ? 'en' : 'tr');
    expect(await family.statuses()).toEqual({ apple: 'ready' });
    if (key !== 'garden.usage')
      expect((await app.saved('usage')).days).toContainEqual(
        expect.objectContaining({ date: '2027-03-10', extraMinutes: 5 }),
      );
  });
}
