import { art, COLORS, FAMILIES, friendlyFace, oval, slab, stroke } from '@/kit/pure';

const KEYS = [FAMILIES.coral, FAMILIES.orange, FAMILIES.green, FAMILIES.blue];
const NOTE = FAMILIES.purple.deep;

export const TILE = art(
  [-50, -50, 100, 100],
  slab(-50, -18, 100, 66, 9, COLORS.card),
  ...KEYS.map(({ base, deep }, index) => {
    const x = index * 24 - 47;
    return slab(x, -15, 22, 60, 6, deep) + slab(x, -15, 22, 56, 6, base) + friendlyFace(x + 11, 28, 0.38);
  }),
  ...[-24, 0, 24].map((x) => slab(x - 6, -17, 12, 28, 4, COLORS.quietInk)),
  stroke('M-17-28v-15l17-4v15M27-29v-16q2 5 8 6', NOTE, 3.4),
  oval(-21, -28, 5.6, 4.4, NOTE),
  oval(-4, -31, 5.6, 4.4, NOTE),
  oval(23, -29, 5.6, 4.4, NOTE),
);
