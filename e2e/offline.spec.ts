import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('the site can be installed, and after one visit opens, plays and speaks offline', async ({
  app,
  page,
  context,
  fingers,
}) => {
  await app.launch();
  const devtools = await context.newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data!)).toMatchObject({
    display: 'fullscreen',
    icons: expect.arrayContaining([expect.objectContaining({ sizes: '512x512' })]),
  });
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));

  await context.setOffline(true);
  await context.route('**', (route) => route.abort());
  await devtools.send('Network.clearBrowserCache');
  await app.restart();
  await app.openGame('wardrobe');
  await fingers.tap('item-raincoat');
  await expect(app.see('worn-clothes-raincoat')).toBeVisible();
  const spokenSeconds = () =>
    page.evaluate(() => window.played.findLast(({ path }) => path.includes('raincoat'))?.media.currentTime);
  await expect.poll(spokenSeconds).toBeGreaterThan(0.2);
});

test.describe('before the site is kept', () => {
  test.use({ serviceWorkers: 'block' });

  test('a connection lost during the launch leaves the picture, which comes alive when it is back', async ({
    app,
    page,
  }) => {
    let lost = 0;
    await page.route(/LiveApp/, (route) => (lost++ === 0 ? route.abort() : route.continue()));
    await app.launch();
    await app.go('hotspot-tent', 'screen-tent');
    expect(lost).toBeGreaterThan(1);
  });

  test('a game that could not be fetched opens once the connection is back', async ({
    app,
    page,
    fingers,
  }) => {
    await page.route(/Piano/, (route) => route.abort());
    await app.launch();
    await app.go('hotspot-tent', 'screen-tent');
    await fingers.tap('tile-piano');
    await expect(app.see('screen-garden')).toBeVisible();
    await page.unroute(/Piano/);
    await page.waitForTimeout(500);
    await app.openGame('piano');
    await expect(app.see('key-1')).toBeVisible();
  });
});
