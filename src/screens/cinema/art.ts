import { art, dot, mirrored, repeat, shape, softShape, stroke } from '@/utils/art';

import { PAINT } from '../garden/art/paints';
import { CINEMA_DOOR } from '../picture-house/art';

/** The little cinema with its curtains drawn. */
export const CLOSED_CINEMA = {
  ...CINEMA_DOOR,
  markup:
    CINEMA_DOOR.markup +
    mirrored(
      shape('M-122-100H.5V86H-122z', PAINT.coral),
      repeat(4, (fold) => stroke(`M${-102 + fold * 26}-78q-5 80 0 158`, PAINT.coralShade, 4, 0.6)),
      stroke('M-119 80H0', PAINT.yellow, 6),
      repeat(3, (index) => shape(`M${-122 + index * 40.7}-101a20.3 22 0 0 0 40.7 0z`, PAINT.coralShade)),
    ) +
    stroke('M0-96V82', PAINT.coralShade, 4),
};

export const PLAY_BADGE = art(
  [-50, -50, 100, 100],
  dot(0, 0, 48, '#FFFFFF'),
  softShape('M-11-22l34 22l-34 22z', PAINT.blueShade, 12),
);
