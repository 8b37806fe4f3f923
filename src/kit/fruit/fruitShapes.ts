import { dot, dots, oval, shape, softShape, stroke } from '@/utils/art';

const STALK = '#8A5A3B';
const LEAF = '#5FAA6D';
const SHINE = 0.5;

const GRAPES = [
  [0, -8],
  [-8, -21],
  [8, -21],
  [-16, -35],
  [16, -35],
  [0, -34],
  [-22, -49],
  [22, -49],
  [-8, -48],
  [8, -48],
  [-14, -61],
  [14, -61],
  [0, -60],
] as const;

const PIPS = [
  { x: -7, y: -19 },
  { x: 0, y: -17 },
  { x: 7, y: -19 },
  { x: -4, y: -11.5 },
  { x: 4, y: -11.5 },
  { x: 0, y: -5.5 },
];

/** Each stands on its origin. They are true to one another's size, so scale all in a picture alike. */
export const FRUIT_SHAPES = {
  apple: [
    stroke('M0-46q-1-9 3-15', STALK, 4),
    shape('M3-54q6-14 22-9q-5 14-22 9z', LEAF),
    shape('M0-47c34-16 40 36 12 46q-7 2-12-1q-5 3-12 1c-28-10-22-62 12-46z', '#D94F45'),
    shape('M0-47c28-14 32 30 6 40q-14 4-26 1c-16-18-9-54 20-41z', '#F0655A'),
    stroke('M-19-29q1-8 7-11', '#FFFFFF', 4, SHINE),
  ].join(''),
  pear: [
    stroke('M0-62q0-8-4-13', STALK, 4),
    shape('M0-67q8-12 22-5q-8 11-22 5z', LEAF),
    shape('M0-65c15 0 12 19 20 29c12 16 4 36-20 36s-32-20-20-36c8-10 5-29 20-29z', '#C2BE3E'),
    shape('M0-65c11 0 8 19 15 29c9 16 2 31-18 31c-22 0-27-17-17-31c8-10 5-29 20-29z', '#E2DC5C'),
    stroke('M-16-19q-1-7 3-12', '#FFFFFF', 4, SHINE),
  ].join(''),
  strawberry: [
    shape('M0-27c22-4 14 20 3 26q-3 2-6 0c-11-6-19-30 3-26z', '#EC4F55'),
    dots(PIPS, 1.2, '#FFE9A8'),
    softShape('M0-29l10 0l-5 3l1 3l-6-2l-6 2l1-3l-5-3z', LEAF, 2),
    stroke('M0-28l1-5', LEAF, 2.4),
  ].join(''),
  grapes: [
    stroke('M0-64q0-10 5-16', STALK, 4),
    shape('M1-71q-10-16-28-6q10 14 28 6z', LEAF),
    ...GRAPES.map(
      ([x, y]) =>
        dot(x, y, 9, '#7657C4') +
        dot(x - 0.8, y - 0.9, 7.6, '#9A7BE3') +
        oval(x - 3, y - 3.5, 2, 1.6, '#FFFFFF', SHINE),
    ),
  ].join(''),
} as const;

export type DrawnFruit = keyof typeof FRUIT_SHAPES;
