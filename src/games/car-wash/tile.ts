import { art, COLORS, dot, FAMILIES, oval, shape, softShape, stroke } from '@/kit/pure';

const { blue, purple } = FAMILIES;
const SUDS = [
  [-33, -8, 9],
  [-23, -19, 11],
  [-8, -24, 12],
  [7, -20, 9],
  [-13, -13, 8],
  [27, -30, 7],
  [39, -14, 4.5],
  [14, -42, 4.5],
  [-34, -36, 5.5],
] as const;

function wheel(x: number): string {
  return dot(x, 32, 12.5, '#5E5866') + dot(x, 32, 6, '#F1ECE6');
}

export const TILE = art(
  [-50, -50, 100, 100],
  oval(0, 43, 49, 6, '#B5DFF3'),
  softShape('M-44 30v-14q0-10 10-11c4-28 40-30 50 0c20 0 29 6 29 25z', purple.base, 6),
  softShape('M-44 27h89v4h-89z', purple.deep, 5),
  softShape('M-27 4q3-12 14-14v14zM-6-10q11 2 15 14h-15z', blue.tint, 2),
  wheel(-24),
  wheel(19),
  dot(34, 12, 6, COLORS.card),
  dot(35.5, 12, 3.4, COLORS.ink),
  stroke('M36 22q5 3 9-1', COLORS.ink, 2),
  ...SUDS.map(([x, y, radius]) => dot(x, y, radius + 1.5, '#9CD3EE')),
  ...SUDS.map(([x, y, radius]) => dot(x, y, radius, COLORS.card)),
  shape('M-44-26c-7 10-4 13 0 13s7-3 0-13z', blue.base),
);
