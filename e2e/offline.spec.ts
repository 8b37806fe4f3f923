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
  await expect.poll(() => app.sounding()).toContainEqual(expect.stringContaining('raincoat'));
});
