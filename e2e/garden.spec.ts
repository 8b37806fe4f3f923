import { expect, test } from './support/test';

test('a door opens with a thumb resting beside it, and back returns', async ({ app, fingers }) => {
  await app.launch();
  await fingers.down({ x: 500, y: 20 }, 1);
  await app.go('hotspot-tent', 'screen-tent');
  await app.go('back', 'screen-garden');
  await expect(app.see('screen-tent')).toHaveCount(0);
});
