import { test } from './support/content';
import { expect } from './support/test';

test('downloaded books hang beyond the arrow, if told in this language, and are read offline', async ({
  app,
  context,
  family,
  fingers,
  page,
}) => {
  await family.launchWith([
    { id: 'moon', kind: 'book', publishedAt: '2027-01-03T09:00:00Z' },
    { id: 'sea', kind: 'book', publishedAt: '2027-01-02T09:00:00Z' },
    { id: 'turkish-only', kind: 'book', remotePathEn: null },
  ]);
  await app.go('hotspot-tree', 'book-moon');
  await expect(app.see(/^book-/)).toHaveCount(4);
  await app.go('more', 'book-sea');
  await expect(app.see(/^book-/)).toHaveCount(1);

  await context.setOffline(true);
  await app.forgetHeard();
  await app.go('book-sea', 'page-1');
  await app.expectToHear(/^blob:/);
  const picture = page.getByTestId('__CAROUSEL_ITEM_0__').locator('img').last();
  await expect
    .poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
  await app.go('turn-next', 'page-2');
  await fingers.tap('sound');
  await expect(app.see('page-text')).toHaveText('Page 2');
  await app.go('turn-next', 'book-sea');
});
