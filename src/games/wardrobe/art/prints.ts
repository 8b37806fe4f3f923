import { blossoms, type Box, dots, places, type Point, repeat, shape, softShape } from '@/kit/pure';

import type { Pattern } from '../colours';
import { type Dye, DYES } from './dyes';
import { patterned } from './shapes';

/** What a garment is cut from. */
export type Cloth = Dye & { readonly pattern: Pattern };

// Relative path data, about 13 wide, so that any number of them make one shape.
const STAR = 'm0-6.4l2 3.7l4.1.7l-3 3l.7 4.2l-3.8-1.9l-3.8 1.9l.7-4.2l-3-3l4.1-.7z';
const HEART = 'm0 6.3c-11.2-7-5.6-16.1 0-9.8c5.6-6.3 11.2 2.8 0 9.8z';
const STEP = 21;
const STRIPE_STEP = 15;

function motifs({ pattern, print, deep }: Cloth, centres: readonly Point[]): string {
  const each = (path: string): string => centres.map(({ x, y }) => `M${x} ${y}${path}`).join('');
  if (pattern === 'dots') return dots(centres, 4.4, print);
  if (pattern === 'stars') return softShape(each(STAR), print, 1.4);
  if (pattern === 'hearts') return shape(each(HEART), print);
  return pattern === 'flowers' ? blossoms(centres, 6.8, print, deep) : '';
}

function bands(cloth: Cloth, top: number, bottom: number, halfWidthAt: (y: number) => number): string {
  const count = Math.floor((bottom - top) / STRIPE_STEP) + 1;
  const band = (index: number): string => {
    const y = top + index * STRIPE_STEP;
    const half = halfWidthAt(y);
    return `M${-half} ${y - 3}h${2 * half}v6h${-2 * half}z`;
  };
  return shape(repeat(count, band), cloth.print);
}

/** The pattern over an area that is centred on x = 0, in staggered rows. */
export function printOver(cloth: Cloth, area: Omit<Box, 'x'>): string {
  if (cloth.pattern === 'stripes') return bands(cloth, area.y, area.y + area.height, () => area.width / 2);
  const across = 2 * Math.ceil(area.width / 2 / (STEP * 1.2)) + 1;
  const centres = places(across * Math.ceil(area.height / STEP + 0.5), (index) => {
    const row = Math.floor(index / across);
    const column = (index % across) - (across - 1) / 2 + (row % 2) / 2;
    return { x: Math.round(column * STEP * 1.2), y: area.y + row * STEP };
  });
  return motifs(cloth, centres);
}

/** A piece of a garment's body, whose pattern stops at its edge. `id` names this path within a drawing. */
export function cut(id: string, path: string, cloth: Cloth, ...under: string[]): string {
  const print = printOver(cloth, { y: 184, width: 150, height: 136 });
  return patterned(id, path, cloth.base, print, ...under);
}

/** The pattern down a sleeve or a leg, which are too narrow to need clipping. */
export function printDown(cloth: Cloth, top: number, bottom: number, halfWidths: [number, number]): string {
  const [upper, lower] = halfWidths;
  const halfWidthAt = (y: number): number => upper + ((lower - upper) * (y - top)) / (bottom - top || 1);
  if (cloth.pattern === 'stripes') return bands(cloth, top, bottom, halfWidthAt);
  const count = Math.floor((bottom - top) / 17) + 1;
  return motifs(
    cloth,
    places(count, (index) => ({ x: index % 2 ? -5 : 5, y: top + index * 17 })),
  );
}

export function trimOf({ trim }: Dye): Dye {
  return DYES[trim];
}
