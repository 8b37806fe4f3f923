import sharp from 'sharp';

import type { App } from './app';
import { expect } from './test';

export const [RED, GREEN, WHITE] = ['e8483f', '5dbb63', 'ffffff'];
/** A point in each region of the house, on its sheet of 300. */
export const HOUSE = {
  sky: [130, 25],
  sun: [54, 38],
  lawn: [60, 262],
  path: [155, 275],
  chimney: [212, 68],
  wall: [95, 226],
  roof: [100, 125],
  attic: [150, 108],
  door: [146, 200],
  leftWindow: [84, 171],
  rightWindow: [216, 171],
  bush: [258, 252],
};

export async function spotIn(app: App, region: keyof typeof HOUSE) {
  const sheet = (await app.see('sheet-house').boundingBox())!;
  const [x, y] = HOUSE[region].map((along) => (along * sheet.width) / 300);
  return { x: sheet.x + x, y: sheet.y + y };
}

/** Reads the screen itself, whatever drew it. */
export async function expectColour(app: App, region: keyof typeof HOUSE, colour: string) {
  const clip = { ...(await spotIn(app, region)), width: 2, height: 2 };
  const pixel = async () =>
    (
      await sharp(await app.page.screenshot({ clip }))
        .raw()
        .toBuffer()
    ).toString('hex', 0, 3);
  await expect.poll(pixel).toBe(colour);
}

export async function savedHouse(app: App) {
  return (await app.saved('progress'))?.games.colouring?.colouringSaved.house;
}

export async function openHouse(app: App) {
  await app.openGame('colouring');
  await app.go('mode-house', 'sheet-house');
}
