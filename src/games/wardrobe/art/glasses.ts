import { dots, mirrored, shape, stroke } from '@/kit/pure';

import type { Item } from '../items';
import { EYE_LEVEL } from './body';
import type { Dye } from './dyes';
import { at, ring, SOOT, WHITE } from './shapes';

/** A lens is drawn around 0, 0, where the eye is. Its darker rim keeps it clear on any skin. */
function lens(outline: string, dye: Dye, width: number, glass: string = WHITE, tint: number = 0.1): string {
  return (
    shape(outline, glass, tint) + stroke(outline, dye.deep, width) + stroke(outline, dye.base, width - 2.6)
  );
}

function pair({ deep }: Dye, side: string): string {
  return at(
    0,
    EYE_LEVEL,
    stroke('M-6-1Q0-6 6-1', deep, 4),
    mirrored(stroke('M46-3L60-7', deep, 4), at(26, 0, side)),
  );
}

const ROUND = 'M-19 0a19 19 0 1 0 38 0a19 19 0 1 0 -38 0Z';
const SMALL_ROUND = 'M-16 0a16 16 0 1 0 32 0a16 16 0 1 0 -32 0Z';
const HEART = 'M0 21C-36-2-18-29 0-14C18-29 36-2 0 21Z';
const SQUARE = 'M-15-16H16Q20-16 20-12V12Q20 16 16 16H-15Q-19 16-19 12V-12Q-19-16-15-16Z';
const STAR = 'M0-25L9-12L23-7L15 5L15 21L0 16L-15 21L-15 5L-23-7L-9-12Z';
const SHADES = 'M-19-13Q2-17 23-14Q23 17 0 17Q-19 17-19-13Z';
const MASK = 'M-32-19H32Q50-19 50 0T30 19C12 19 10 6 0 6S-12 19-30 19Q-50 19-50 0T-32-19Z';

export const GLASSES: Readonly<Record<Item<'glasses'>, (dye: Dye) => string>> = {
  'round-glasses': (dye) => pair(dye, lens(ROUND, dye, 8)),
  'heart-glasses': (dye) => pair(dye, lens(HEART, dye, 7, dye.light)),
  'square-glasses': (dye) => pair(dye, lens(SQUARE, dye, 7)),
  'star-glasses': (dye) => pair(dye, lens(STAR, dye, 6.5, dye.light)),
  sunglasses: (dye) =>
    pair(dye, lens(SHADES, dye, 7.5, SOOT, 0.84) + stroke('M8-7l-9 13M14-4l-5 7', WHITE, 2.2, 0.55)),
  'flower-glasses': (dye) =>
    pair(
      dye,
      dots(ring(9, 20), 6, dye.base) + shape(SMALL_ROUND, WHITE, 0.1) + stroke(SMALL_ROUND, dye.deep, 4),
    ),
  goggles: (dye) =>
    at(
      0,
      EYE_LEVEL,
      mirrored(stroke('M52-3L60-5', dye.deep, 12)),
      lens(MASK, dye, 8.5, '#BDE6FA', 0.18),
      stroke('M-40-3q1-7 9-8', WHITE, 2.6),
    ),
  'no-glasses': () => '',
};
