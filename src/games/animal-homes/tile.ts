import { art, bobiArt, FAMILIES, group, oval, shape, softShape, stroke } from '@/kit/pure';

/** Bobi at the door of his kennel. */
export const TILE = art(
  [-50, -50, 100, 100],
  oval(0, 41, 50, 8, '#A5D69C'),
  softShape('M-36 40v-48l36-32l36 32v48z', '#E0B07A', 3),
  stroke('M-36 6h72M-36 22h72', '#C99760', 2),
  shape('M-26 41v-34a26 26 0 0 1 52 0v34z', '#7D5335'),
  stroke('M-44-6l44-38l44 38', FAMILIES.coral.base, 10),
  group('translate(0 45) scale(.33)', bobiArt('wag').markup),
);
