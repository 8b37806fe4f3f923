import { art, dots, group, mirrored, shape, softShape, stroke } from '@/kit/pure';

import { eyes, head, SKINS } from './heads';
import { PURPLE, WHITE } from './shapes';
import { WAND } from './wand';

const SPOTS = [-18, 14, 44, -44, -16, 16].map((x, index) => ({
  x: index < 2 ? x + 2 : x,
  y: index < 2 ? 214 : 246,
}));

/** The Play Tent's picture. It has a dress of its own, so that the tent need not load the Wardrobe's clothes. */
export const TILE = art(
  [-98, 24, 268, 268],
  stroke('M-30 190L-62 228M30 190Q70 208 94 186', SKINS.mina.base, 21),
  stroke('M0 160v14', SKINS.mina.deep, 24),
  mirrored(stroke('M26 186l12 8', '#CBBBF9', 31)),
  softShape('M-26 176Q0 188 26 176L64 268Q0 290-64 268Z', PURPLE.deep, 12),
  shape('M-30 174Q0 188 30 174L64 258Q0 282-64 258Z', PURPLE.base),
  dots(SPOTS, 6, WHITE),
  head('mina'),
  eyes('mina'),
  group('translate(116 140) scale(1.5) rotate(-14)', WAND.markup),
  stroke('M94 186h.1', SKINS.mina.base, 25),
);
