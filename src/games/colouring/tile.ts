import { art, COLORS, dot, FAMILIES, group, shape, slab, softShape, stroke } from '@/kit/pure';

const { blue, coral, orange } = FAMILIES;
const BODY = 'M-22 0c12-28 46-24 56 0c-10 24-44 28-56 0z';
const TAIL = 'M-22 0l-14-15q5 15 0 30z';
const FIN = 'M-6-17q6-16 22-1';

/** A fish on a sheet, half coloured in. */
export const TILE = art(
  [-50, -50, 100, 100],
  group(
    'translate(-2 -8) rotate(-6)',
    slab(-44, -35, 88, 74, 8, COLORS.lip),
    slab(-44, -37, 88, 73, 8, COLORS.card),
    shape(TAIL, blue.base),
    shape(FIN, COLORS.gold),
    shape(BODY, orange.base),
    shape('M-22 0q8-17 22-19q-7 19 0 38q-14-2-22-19z', COLORS.card),
    stroke(`${BODY}${TAIL}${FIN}M0-19q-7 19 0 38M21 7q4 3 8 0`, COLORS.quietInk, 2.2),
    dot(20, -4, 3.4, COLORS.ink),
  ),
  group(
    'translate(-12 9) rotate(33)',
    softShape('M0 0l14-6v12z', coral.deep, 3),
    slab(13, -8, 47, 16, 4, coral.base),
    stroke('M22-7v14M51-7v14', coral.tint, 2.6),
  ),
);
