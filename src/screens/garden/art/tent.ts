import { art, dot, group, mirrored, oval, repeat, shape, slab, softShape, star, stroke } from '@/utils/art';

import { PAINT } from './paints';

const flap = [
  shape('M0-178q-8 112-62 178h-40q26-90 30-178z', '#FBE3D2'),
  shape('M0-178q-8 112-62 178h-17q56-70 63-178z', PAINT.cream),
  stroke('M-50-150q-8 64-34 120', '#F3CDB6', 4),
];

const scallop = (index: number): string =>
  shape(`M${-168 + index * 48}-181a24 26 0 0 0 48 0z`, index % 2 === 0 ? PAINT.coralShade : PAINT.yellow);

export const TENT = {
  bounds: { x: -176, y: -358, width: 352, height: 366 },
  inside: art(
    [-120, -182, 240, 186],
    slab(-118, -180, 236, 180, 0, '#8A5A66'),
    oval(0, -60, 76, 62, '#A87078'),
    slab(-118, -20, 236, 20, 0, '#C08D7E'),
    slab(22, -48, 42, 42, 8, PAINT.yellow),
    star(43, -27, 10, PAINT.cream),
    slab(30, -86, 38, 38, 8, PAINT.leaf),
    dot(49, -67, 8, PAINT.cream),
    dot(-14, -30, 26, PAINT.blue),
    shape('M-38-40q25 2 35 33l10-9q-12-29-37-34z', PAINT.cream),
    slab(-84, -20, 44, 14, 7, PAINT.purple),
    slab(-79, -33, 34, 13, 6, PAINT.pink),
    slab(-74, -45, 24, 12, 6, PAINT.yellow),
  ),
  leftFlap: art([-106, -182, 110, 186], ...flap),
  rightFlap: art([-4, -182, 110, 186], group('scale(-1 1)', ...flap)),
  canvas: art(
    [-176, -358, 352, 366],
    mirrored(
      shape('M-142-178h72q-4 98-28 180h-56q-11 0-10-10z', PAINT.cream),
      shape('M-142-178h38l-22 180h-28q-11 0-10-10z', PAINT.coral),
    ),
    shape('M-143-180h286v32h-286z', '#783C32', 0.1),
    stroke('M0-300v-48', PAINT.woodShade, 7),
    softShape('M6-350q26-4 52 14q-24 14-52 14z', PAINT.yellow, 4),
    shape('M0-306q-60 92-168 127h336q-108-35-168-127z', PAINT.coral),
    mirrored(shape('M0-306q-44 90-120 127h48q48-50 72-127z', PAINT.cream)),
    shape('M0-306q-8 76-24 127h48q-16-51-24-127z', PAINT.cream),
    shape('M0-306q60 92 168 127h-70q-66-44-98-127z', PAINT.coralShade, 0.22),
    repeat(7, scallop),
    stroke('M-168-180h336', PAINT.coralShade, 8),
    dot(0, -304, 10, PAINT.yellowShade),
  ),
} as const;
