import { art, COLORS, dot, FAMILIES, softShape, star } from '@/kit/pure';

const { blue, coral, green } = FAMILIES;

/** Three balls and a star. */
export const ODD_SIGN = art(
  [0, 0, 100, 100],
  dot(27, 27, 19, blue.base),
  dot(73, 27, 19, blue.base),
  dot(27, 73, 19, blue.base),
  star(73, 75, 21, coral.base),
);

/** A star in a speech bubble, above a row that holds its twin. */
export const SAME_SIGN = art(
  [0, 0, 100, 100],
  softShape('M36 3h28q12 0 12 12v24q0 12-12 12h-7l-7 8l-7-8h-7q-12 0-12-12v-24q0-12 12-12z', COLORS.card, 4),
  star(50, 28, 17, coral.base),
  dot(15, 81, 13, blue.base),
  star(50, 82, 15, coral.base),
  softShape('M75 71h20v20h-20z', green.base, 5),
);
