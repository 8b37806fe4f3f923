import { art, dot, group, star, stroke } from '@/kit/pure';

import { BLUE, flower, PINK, PURPLE, twinkle, WHITE, YELLOW } from './shapes';

export const WAND = art(
  [-46, -46, 92, 92],
  stroke('M-4 4q-16-2-20 8t-10 4', PINK.base, 3),
  stroke('M-2 6q4 12-1 18t3 12', BLUE.base, 3),
  stroke('M4-4L-23 30', PINK.deep, 9),
  stroke('M-13 12l5 4M-19 20l5 4', WHITE, 2.6),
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
  twinkle(-26, 10, 11, BLUE.base),
  twinkle(27, -9, 10, YELLOW.base),
  flower(-38, -16, 6, PINK.base),
  twinkle(36, 17, 7, PURPLE.base),
  dot(-14, -20, 3, YELLOW.base),
  dot(14, 21, 3, PINK.base),
);
