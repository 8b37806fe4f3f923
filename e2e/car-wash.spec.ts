import type { App } from './support/app';
import { expect, test } from './support/test';

const STEPS = ['soap', 'scrub', 'rinse', 'dry'];

async function enter(app: App, stores: Record<string, object> = {}) {
  await app.launch(stores);
  await app.openGame('car-wash');
  const box = (await app.see(/^car-/).boundingBox())!;
  return {
    car: (await app.see(/^car-/).getAttribute('data-testid'))!,
    on: (across: number, down: number) => ({ x: box.x + box.width * across, y: box.y + box.height * down }),
  };
}

async function expectAnotherCar(app: App, car: string) {
  await expect(app.see('tool-soap')).toBeVisible();
  await expect(app.see(car)).toHaveCount(0);
}

test('each tool is dragged over the car beside a resting palm, and then another car comes', async ({
  app,
  fingers,
}) => {
  const { car, on } = await enter(app);
  const coating = () => app.see('coated-car').innerHTML();
  await fingers.down(on(0.5, 0.9), 1);
  for (const step of STEPS) {
    await app.expectToHear(new RegExp(`car-wash-step-${step}`));
    const before = await coating();
    await fingers.down(`tool-${step}`);
    await fingers.move(on(0.6, 0.62));
    await expect.poll(coating).not.toBe(before);
    await app.expectToHear(new RegExp(`sounds/${step}`));
    for (const spot of [on(0.1, 0.62), on(0.1, 0.3), on(0.8, 0.3)]) await fingers.move(spot);
    await fingers.up();
    await app.expectToHear(new RegExp(`car-wash-done-${step}`));
  }
  await expectAnotherCar(app, car);
});

test('muted, the bubble shows each tool, and taps on one spot wash the whole car', async ({
  app,
  fingers,
}) => {
  const { car, on } = await enter(app, { settings: { soundOn: false } });
  for (const step of STEPS) {
    await expect(app.see(`wanted-${step}`)).toBeVisible();
    const tapAndLook = async () => {
      await fingers.tap(on(0.5, 0.6));
      return app.see(`wanted-${step}`).count();
    };
    await expect.poll(tapAndLook, { intervals: [50] }).toBe(0);
  }
  await expectAnotherCar(app, car);
});
