import { art, dot, group, mirrored, repeat, shape, slab, softShape, stroke } from '@/utils/art';

import { PAINT } from './paints';
import { daisy } from './plants';

const curtain = [
  shape('M-100-150h62q-2 50-34 70q10 18 10 38h-38z', PAINT.coral),
  stroke('M-60-146q-2 34-20 60M-82-146q0 30-6 56', PAINT.coralShade, 4, 0.7),
  stroke('M-98-78h26', PAINT.yellow, 7),
];

const pot = (colour: string): string =>
  group('scale(2.1) translate(0 -9)', daisy(colour)) +
  shape('M-15-24h30l-4 26h-22z', '#D8975A') +
  slab(-18, -28, 36, 10, 4, PAINT.woodShade);

export const HOUSE = {
  bounds: { x: -184, y: -344, width: 368, height: 352 },
  walls: art(
    [-184, -344, 368, 352],
    slab(76, -312, 38, 84, 6, PAINT.coralShade),
    slab(70, -320, 50, 16, 7, PAINT.coral),
    shape('M-146-200l146-104l146 104v192q0 10-10 10h-272q-10 0-10-10z', '#FFEBC8'),
    shape('M-146-200l146-104l146 104v28l-146-102l-146 102z', '#F1D5A6'),
    shape('M-146-20h292v12q0 10-10 10h-272q-10 0-10-10z', '#F1D5A6'),
    stroke('M-164-196l164-118l164 118', PAINT.blueShade, 36),
    stroke('M-164-204l164-118l164 118', PAINT.blue, 20),
    dot(0, -220, 37, PAINT.cream),
    dot(0, -220, 29, '#CFEAF6'),
    stroke('M-20-208a20 20 0 0 1 40 0', PAINT.coral, 6),
    stroke('M-14-208a14 14 0 0 1 28 0', PAINT.yellow, 6),
    stroke('M-8-208a8 8 0 0 1 16 0', PAINT.leaf, 6),
    slab(-102, -152, 204, 112, 10, '#E6F4FB'),
    shape('M-102-62q50-26 100-8t104-10v40h-204z', '#CDE8C4'),
    softShape('M-12-118l38 22l-38 22z', PAINT.blueShade, 12),
  ),
  snow: art(
    [-184, -348, 368, 160],
    stroke('M-166-209l166-119l166 119M74-322h42', '#BCD4EA', 22),
    stroke('M-166-213l166-119l166 119M74-326h42', '#FFFFFF', 20),
  ),
  leftCurtain: art([-104, -154, 70, 116], ...curtain),
  rightCurtain: art([34, -154, 70, 116], group('scale(-1 1)', ...curtain)),
  frame: art(
    [-170, -172, 340, 180],
    repeat(8, (index) => shape(`M${-100 + index * 25}-150a12.5 14 0 0 0 25 0z`, PAINT.coralShade)),
    stroke('M-92-155h184q13 0 13 13v92q0 13-13 13h-184q-13 0-13-13v-92q0-13 13-13z', PAINT.wood, 13),
    repeat(7, (index) => dot(-84 + index * 28, -156, 4.5, PAINT.moon)),
    slab(-120, -38, 240, 13, 6, PAINT.woodShade),
    mirrored(group('translate(-142 2)', pot(PAINT.pink))),
  ),
} as const;
