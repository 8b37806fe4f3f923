import { art, dot, group, repeat, shape, slab, star, stroke } from '@/utils/art';

import { PAINT } from './paints';
import { leaf, petals } from './plants';

const vine = (index: number): string =>
  group(
    `translate(0 -150) rotate(${-102 + index * 17}) translate(0 -139)`,
    index % 3 === 0
      ? petals(5, 17, PAINT.cream) + dot(0, 0, 5, PAINT.yellow)
      : group(
          `rotate(${index % 2 === 0 ? -32 : 28}) scale(1.15) translate(-16 0)`,
          leaf(index % 2 === 0 ? PAINT.leaf : PAINT.leafShade),
        ),
  );

export const BOWER = {
  bounds: { x: -162, y: -316, width: 324, height: 324 },
  arch: art(
    [-162, -316, 324, 324],
    shape('M-150-6v-144a150 150 0 0 1 300 0v144q0 8-8 8h-284q-8 0-8-8z', PAINT.purple),
    shape('M-130 2v-152a130 130 0 0 1 260 0v152z', PAINT.purpleShade),
    shape('M-122 2v-150a122 122 0 0 1 244 0v150z', '#54508F'),
    shape('M-122 2v-60q60-34 122-14t122-16v90z', '#625DA3'),
    repeat(13, vine),
    slab(-108, -98, 16, 100, 8, PAINT.wood),
    slab(92, -66, 16, 68, 8, PAINT.wood),
    group('rotate(8 -60 -64)', slab(-94, -84, 64, 38, 18, PAINT.cream)),
    slab(-94, -50, 188, 30, 10, '#EADFF8'),
    slab(-100, -24, 200, 12, 4, PAINT.woodShade),
    shape('M-30-62q60-14 106 0q18 4 18 24v22h-124z', PAINT.blue),
    slab(-40, -66, 22, 52, 10, PAINT.cream),
    star(8, -44, 7, PAINT.cream),
    star(42, -34, 6, PAINT.cream),
    star(68, -46, 6, PAINT.cream),
  ),
  moon: art(
    [-70, -276, 140, 164],
    stroke('M0-270v42', PAINT.moon, 2.5, 0.6),
    shape('M12-228a52 52 0 1 0 42 72a44 44 0 0 1-42-72z', PAINT.moon),
    stroke('M-34-172q8 8 16 0', '#B98F3E', 4),
    stroke('M-14-146q8 6 15-1', '#B98F3E', 3.5),
    dot(-28, -154, 6.5, PAINT.coral, 0.4),
  ),
  stars: art(
    [-104, -240, 210, 140],
    star(-84, -166, 9, PAINT.moon),
    star(-62, -222, 5, PAINT.moon),
    star(62, -208, 9, PAINT.moon),
    star(90, -146, 6, PAINT.moon),
    star(-58, -118, 4, PAINT.moon),
    star(58, -114, 4, PAINT.moon),
  ),
} as const;
