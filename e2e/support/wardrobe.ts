import sharp from 'sharp';

import type { App } from './app';
import type { Parent } from './parent';
import { expect } from './test';

/** Opens the Wardrobe on a stopped clock, with this saved for it. */
export async function openWardrobe(parent: Parent, wardrobe: object = {}, settings: object = {}) {
  await parent.launch({ settings, progress: { games: { wardrobe } } });
  await parent.go('hotspot-tent', 'screen-tent');
  await parent.go('tile-wardrobe', 'doll');
}

/** The items that are drawn on the doll, by category. */
export async function worn(app: App) {
  const handles = await app.namesAfter('worn-');
  return Object.fromEntries(handles.map((handle) => /^(\w+)-(.+)$/.exec(handle)!.slice(1)));
}

export async function saved(app: App) {
  return (await app.saved('progress')).games.wardrobe;
}

/** Reads the screen itself: the share of a handle's box that has exactly this colour. */
async function shareOf(app: App, handle: string, colour: string) {
  const clip = (await app.see(handle).boundingBox())!;
  const pixels = await sharp(await app.page.screenshot({ clip }))
    .removeAlpha()
    .raw()
    .toBuffer();
  const each = pixels.toString('hex').match(/.{6}/g)!;
  return each.filter((pixel) => pixel === colour).length / each.length;
}

export async function expectPaint(app: App, handle: string, colour: string, leastShare: number) {
  await expect.poll(() => shareOf(app, handle, colour)).toBeGreaterThan(leastShare);
}

export async function expectNoPaint(app: App, handle: string, colour: string) {
  await expect.poll(() => shareOf(app, handle, colour)).toBe(0);
}
