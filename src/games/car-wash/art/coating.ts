import { type Art, art, circlePath, COLORS, dot, shape, stroke } from '@/kit/pure';

/** A patch's coating is drawn about its middle, in a square of this many of the car's points. */
export const COAT_SIDE = 60;

function suds(variant: number): string[] {
  const bubbles =
    circlePath(-7, variant * 3 - 3, 11) +
    circlePath(8, variant * 2 - 7, 8 + variant) +
    circlePath(4, 10 - variant, 6);
  return [
    stroke(bubbles, '#F3BCD3', 3),
    shape(bubbles, '#FFEDF5'),
    dot(-11, variant * 3 - 7, 2.6, COLORS.card),
  ];
}

function lather(variant: number): string[] {
  const foam = (down: number): string =>
    circlePath(0, variant * 2 - 2 + down, 19 + variant) + circlePath(-14, variant * 9 - 11 + down, 11);
  return [
    shape(foam(3), '#D5EAF6'),
    shape(foam(0), COLORS.card),
    dot(8 - variant * 7, variant * 5 - 4, 2.5 + variant * 1.5, '#D9EDF8'),
  ];
}

function drop(variant: number): string[] {
  const [x, y] = [variant * 2 - 2, variant * 5 - 5];
  return [
    shape(`M${x} ${y - 10}c3 6 6.5 9 6.5 13a6.5 6.5 0 0 1 -13 0c0-4 3.5-7 6.5-13`, '#2F8FD0'),
    dot(x - 2, y + 3, 2.2, COLORS.card),
  ];
}

function shine(variant: number): string[] {
  return variant === 1 ? [shape('M0-11q1 10 9 11q-8 1-9 11q-1-10-9-11q8-1 9-11', COLORS.card, 0.9)] : [];
}

/** Twelve small drawings in all, which every patch of every car shares, so rubbing makes no new one. */
const COATS = [suds, lather, drop, shine].map((coat) =>
  [0, 1, 2].map((variant) => art([-COAT_SIDE / 2, -COAT_SIDE / 2, COAT_SIDE, COAT_SIDE], ...coat(variant))),
);

/** What the patch at this place in the car's list shows after so many steps. Neighbours differ a little. */
export function coatOf(stepsHad: number, place: number): Art | undefined {
  const coat = COATS[stepsHad - 1]?.[(place + (place >> 2)) % 3];
  return coat?.markup ? coat : undefined;
}
