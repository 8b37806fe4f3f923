import { art, COLORS, dot, FAMILIES, friendlyFace, star, stroke } from '@/kit/pure';

function plain(x: number, y: number): string {
  return dot(x, y, 15, FAMILIES.blue.base) + friendlyFace(x, y, 0.46);
}

/** The odd one out, under a magnifying glass. */
export const TILE = art(
  [-50, -50, 100, 100],
  plain(-33, -31),
  plain(-33, 3),
  plain(-17, 33),
  stroke('M30 12l12 30', '#B9835A', 10),
  dot(17, -17, 32, COLORS.gold),
  dot(17, -17, 26.5, COLORS.card),
  star(17, -16, 20, FAMILIES.coral.base),
  friendlyFace(17, -16, 0.44),
);
