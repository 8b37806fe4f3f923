import {
  type Art,
  art,
  type Box,
  centreOf,
  dot,
  group,
  inset,
  oval,
  repeat,
  shape,
  type Size,
  slab,
  star,
  stroke,
} from '@/kit/pure';

import { archOf, type Layout } from '../layout';
import { BLUE, CREAM, flower, PINK, PURPLE, twinkle, WHITE, YELLOW } from './sewing';

export const WOOD = { base: '#C8935F', deep: '#A9744A', inside: '#FDECCE', shaded: '#E5C391' } as const;

const WALL = '#FDEFEF';

function panel(box: Box, radius: number, fill: string): string {
  return slab(box.x, box.y, box.width, box.height, radius, fill);
}

function wallAndFloor({ width, height }: Size, floorY: number, unit: number): string {
  const stripe = 64 * unit;
  const stripes = Math.ceil(width / stripe);
  const board = (height - floorY) / 3;
  return [
    slab(0, 0, width, floorY, 0, WALL),
    shape(
      repeat(stripes, (index) => `M${index * stripe} 0h${stripe / 2}V${floorY}h${-stripe / 2}Z`),
      '#FBE3E7',
    ),
    stroke(
      repeat(
        stripes * 5,
        (index) =>
          `M${(Math.floor(index / 5) + 0.75) * stripe} ${((index % 5) + 0.4 + (Math.floor(index / 5) % 2) * 0.4) * (floorY / 5.4)}h.1`,
      ),
      '#F6C9D4',
      5 * unit,
    ),
    slab(0, floorY, width, height - floorY, 0, '#F2DDB9'),
    stroke(
      repeat(2, (index) => `M0 ${floorY + (index + 1) * board}H${width}`),
      '#E8CFA4',
      1.5 * unit,
    ),
    slab(0, floorY - 12 * unit, width, 12 * unit, 0, CREAM),
  ].join('');
}

function rugAndMirror({ mirror, doll }: Layout): string {
  const { x } = centreOf(doll);
  const y = doll.y + doll.height * 0.955;
  const depth = doll.height * 0.072;
  const reach = mirror.width * 0.56;
  const arch = archOf(mirror);
  return [
    panel(mirror, arch, YELLOW.deep),
    panel({ ...mirror, y: mirror.y + arch, height: mirror.height - arch }, arch * 0.2, YELLOW.deep),
    panel(inset(mirror, 2), arch - 2, '#F8D56B'),
    panel(
      inset({ ...mirror, y: mirror.y + arch, height: mirror.height - arch }, 2),
      arch * 0.2 - 2,
      '#F8D56B',
    ),
    oval(x, y, reach, depth, '#8CCBE8'),
    oval(x, y, reach * 0.86, depth * 0.8, BLUE.tint),
    oval(x, y, reach * 0.76, depth * 0.66, '#B5DFF2'),
    oval(x, y + depth * 0.3, doll.width * 0.4, depth * 0.32, '#8CCBE8'),
  ].join('');
}

function cabinet({ cabinet: box, cubbies }: Layout, unit: number): string {
  const foot = (x: number): string =>
    slab(x - 14 * unit, box.y + box.height - 8, 28 * unit, 8 + 7 * Math.sqrt(unit), 5 * unit, WOOD.deep);
  return [
    foot(box.x + 34 * unit),
    foot(box.x + box.width - 34 * unit),
    panel(box, 16 * unit, WOOD.base),
    ...cubbies.map((cubby) => {
      const niche = nicheOf(cubby);
      const shade = niche.height * 0.05;
      return (
        panel(niche, nicheRadius(cubby), '#E8CB9E') +
        panel({ ...niche, y: niche.y + shade, height: niche.height - shade }, nicheRadius(cubby), WOOD.inside)
      );
    }),
  ].join('');
}

/** The hollow that is seen within a cubby's touch area. */
export function nicheOf(cubby: Box): Box {
  return inset(cubby, Math.min(cubby.width, cubby.height) * 0.03);
}

export function nicheRadius(cubby: Box): number {
  return Math.min(cubby.width, cubby.height) * 0.16;
}

function wandRest({ wand }: Layout): string {
  const { x, y } = centreOf(wand);
  return (
    dot(x, y + wand.width * 0.03, wand.width * 0.47, '#DCCFF8') +
    dot(x, y, wand.width * 0.47, WHITE) +
    dot(x, y, wand.width * 0.42, PURPLE.tint)
  );
}

/** All that stands still, as one drawing the size of the screen. */
export function roomArt(stage: Size & { readonly unit: number }, layout: Layout): Art {
  return art(
    [0, 0, stage.width, stage.height],
    wallAndFloor(stage, layout.floorY, stage.unit),
    rugAndMirror(layout),
    cabinet(layout, stage.unit),
    wandRest(layout),
  );
}

export const WAND = art(
  [-50, -50, 100, 100],
  stroke('M-4 4q-16-2-20 8t-10 4', PINK.base, 3),
  stroke('M-2 6q4 12-1 18t3 12', BLUE.base, 3),
  stroke('M4-4L-23 30', PURPLE.deep, 8),
  stroke('M-12 13l4 4M-18 20l4 4', PURPLE.tint, 2.4),
  group(
    'rotate(22 9 -11)',
    star(9, -9, 23, YELLOW.deep),
    star(9, -11, 22, YELLOW.base),
    star(9, -11, 10, YELLOW.tint),
  ),
  twinkle(-24, -18, 6, PINK.base),
  twinkle(26, 21, 5, BLUE.base),
);

export const SPARKLES = art(
  [-50, -30, 100, 60],
  star(0, 0, 11, YELLOW.base),
  twinkle(-26, 10, 11, YELLOW.tint),
  twinkle(27, -9, 10, YELLOW.base),
  flower(-38, -16, 6, PINK.base),
  twinkle(36, 17, 7, PURPLE.base),
  dot(-14, -20, 3, YELLOW.base),
  dot(14, 21, 3, PINK.base),
);
