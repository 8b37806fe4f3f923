import {
  type Art,
  art,
  COLORS,
  dot,
  FAMILIES,
  group,
  mirrored,
  oval,
  repeat,
  shape,
  slab,
  softShape,
  stroke,
} from '@/kit/pure';

import type { Amount } from './rules';

const { blue, coral, green, orange } = FAMILIES;
const PEN = '#2C6A99';
const SQUARE = [-50, -50, 100, 100] as const;

/** Drawn as they are written, so that they can be part of a drawing and wait for no font. 56 high. */
const DIGITS = [
  'M0 0C-22 0-22 56 0 56S22 0 0 0z',
  'M-11 10L3 0v56',
  'M-15 11C-10-6 17-4 15 15C14 26 0 38-15 56h31',
  'M-14 6C-2-6 16 1 14 14Q12 26-3 26Q16 26 16 41C16 58-6 60-15 49',
  'M8 56V0L-18 39h36',
  'M13 0h-24l-3 25C0 17 16 23 16 39C16 58-5 60-15 50',
  'M10 0C-8 1-16 18-16 39a16 17 0 1 0 32 0a16 17 0 1 0-32 0',
  'M-15 0h31L-5 56',
  'M0 26a14 13 0 1 1 0-26a14 13 0 1 1 0 26a16 15 0 1 0 0 30a16 15 0 1 0 0-30',
  'M-10 56C8 55 16 38 16 17a16 17 0 1 0-32 0a16 17 0 1 0 32 0',
];

function put(x: number, y: number, scale: number, ...shapes: string[]): string {
  return group(`translate(${x} ${y}) scale(${scale})`, ...shapes);
}

/** About the origin. */
function figure(amount: Amount): string {
  const digit = (value: number, x: number): string => put(x, -28, 1, stroke(DIGITS[value] ?? '', PEN, 11));
  return amount < 10 ? digit(amount, 0) : digit(1, -24) + digit(0, 16);
}

function card(amount: Amount): string {
  return (
    slab(-48, -44, 96, 94, 22, COLORS.lip) +
    slab(-48, -49, 96, 94, 22, COLORS.card) +
    slab(-42, -43, 84, 82, 17, orange.tint) +
    put(0, -2, 0.85, figure(amount))
  );
}

export function drawNumeral(amount: Amount): Art {
  return art([-44, -44, 88, 88], figure(amount));
}

export function drawCard(amount: Amount): Art {
  return art(SQUARE, card(amount));
}

/** The numeral over as many dots, for a child who does not know it yet. */
export function drawHint(amount: Amount): Art {
  const left = (Math.min(amount, 5) - 1) * -10;
  const pip = (index: number): string => dot(left + (index % 5) * 20, index < 5 ? 22 : 42, 8, coral.base);
  return art(SQUARE, put(0, -22, 0.8, figure(amount)), repeat(amount, pip));
}

export const SLOT = art(
  SQUARE,
  slab(-48, -48, 96, 96, 22, '#D9A66C'),
  slab(-42, -42, 84, 84, 17, '#C8935A'),
  slab(-42, -35, 84, 77, 17, '#F1D9B5'),
);

export const PLATE = art(
  SQUARE,
  dot(0, 2, 48, COLORS.lip),
  dot(0, -1, 48, blue.base),
  dot(0, -1, 44.5, COLORS.card),
);

const BOX_BACK =
  mirrored(softShape('M-104 22l-22 26v46l22-10z', '#E8BF8A', 5)) +
  slab(-108, 4, 216, 100, 8, '#B98450') +
  slab(-102, 10, 204, 90, 5, '#F1D9B5');

/** An open box, 260 by 140, with the number that it wants on its front. */
export function drawBox(wanted: Amount): Art {
  return art(
    [-130, 0, 260, 140],
    oval(0, 133, 122, 7, '#9FD28F'),
    BOX_BACK,
    slab(-110, 90, 220, 46, 8, '#D9A66C'),
    slab(-110, 90, 220, 8, 4, '#E8BF8A'),
    slab(-28, 92, 56, 44, 11, COLORS.card),
    put(0, 114, 0.52, figure(wanted)),
  );
}

function apple(x: number, y: number, scale: number): string {
  const body = mirrored(shape('M-1-11C14-20 22-4 15 9Q9 19-1 15z', coral.base));
  return put(
    x,
    y,
    scale,
    stroke('M0-11l-2-8', '#8C5A38', 2.5),
    body,
    shape('M0-14q3-9 12-7q-2 9-12 7z', green.deep),
  );
}

export const MODE_PICTURES = {
  recognise: art(
    SQUARE,
    stroke('M20 20l22 22', '#A9744A', 13),
    dot(-8, -8, 40, COLORS.gold),
    dot(-8, -8, 33, COLORS.card),
    put(-8, -8, 0.66, figure(3)),
  ),
  count: art(
    SQUARE,
    ([1, 2, 3] as const)
      .map((amount) => put(amount * 33 - 66, -22, 0.46, figure(amount)) + apple(amount * 33 - 66, 22, 0.9))
      .join(''),
  ),
  place: art(
    SQUARE,
    mirrored(softShape('M-34 4l-13-12h16l9 12z', '#E8BF8A', 4)),
    apple(-14, 0, 0.95),
    apple(15, -28, 0.95),
    slab(-36, 4, 72, 42, 6, '#D9A66C'),
    slab(-14, 11, 28, 28, 7, COLORS.card),
    put(0, 25, 0.3, figure(2)),
  ),
  order: art(
    SQUARE,
    ([1, 2, 3] as const)
      .map(
        (amount) =>
          slab(amount * 33 - 81, 46 - amount * 18, 30, amount * 18, 5, green.base) +
          put(amount * 33 - 66, 26 - amount * 18, 0.46, figure(amount)),
      )
      .join(''),
  ),
  match: art(
    SQUARE,
    put(16, 16, 0.68, PLATE.markup),
    apple(4, 21, 0.7),
    apple(30, 16, 0.7),
    put(-26, -26, 0.48, card(2)),
  ),
};
