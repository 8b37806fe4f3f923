import { type Art, art, dot, dots, mirrored, shape, softShape, stroke } from '@/kit/pure';

import type { Colour } from '../colours';
import { DYES } from './dyes';
import { trimOf } from './prints';
import { bow, WHITE } from './shapes';

/** Bobi's party hat. */
export function hatArt(colour: Colour): Art {
  const dye = DYES[colour];
  return art(
    [-40, -84, 80, 84],
    softShape('M0-64L30-12Q0-2-30-12Z', dye.base, 6),
    dots(
      [
        { x: -2, y: -44 },
        { x: -12, y: -24 },
        { x: 10, y: -27 },
      ],
      4.6,
      WHITE,
    ),
    stroke('M-31-11Q0 1 31-11', dye.deep, 9),
    dot(0, -71, 11, trimOf(dye).base),
  );
}

export function bowArt(colour: Colour): Art {
  const { base, deep } = DYES[colour];
  return art(
    [-46, -26, 92, 52],
    bow(0, 0, 40, base, deep),
    mirrored(shape('M10-3Q22-12 30-9Q22-4 12 2Z', deep, 0.6)),
  );
}
