import {
  art,
  blossoms,
  dot,
  group,
  mirrored,
  oval,
  repeat,
  shape,
  slab,
  softShape,
  star,
  stroke,
} from '@/utils/art';

import { PAINT } from './paints';
import { leaf } from './plants';

const ROOF = 'M-158-186q6-92 118-112q30-6 40-22q10 16 40 22q112 20 118 112z';

const pillar = [
  slab(-142, -190, 20, 176, 6, PAINT.wood),
  slab(-128, -190, 6, 176, 0, PAINT.woodShade),
  stroke('M-136-22q-14-26 4-48t-2-50t2-50', PAINT.leafShade, 4),
  ...[-44, -96, -146].map((y, index) =>
    group(`translate(-134 ${y}) rotate(${index % 2 === 0 ? -150 : -30}) scale(.8)`, leaf(PAINT.leaf)),
  ),
  blossoms(
    [
      { x: -134, y: -70 },
      { x: -136, y: -122 },
    ],
    12,
    PAINT.cream,
    PAINT.yellow,
  ),
];

const drape = [
  shape('M-124-188h62q-6 56-46 86q8 40 4 76h-20z', '#CFC2F4'),
  stroke('M-84-180q-6 44-30 72M-106-180q0 34-12 66', PAINT.purple, 4, 0.7),
  stroke('M-122-100h16', PAINT.yellow, 7),
];

const scallop = (index: number): string =>
  shape(
    `M${-158 + index * 39.5}-188a19.75 20 0 0 0 39.5 0z`,
    index % 2 === 0 ? PAINT.purpleShade : '#7A66C8',
  );

/** A little pavilion with a bed in it, under a starry roof. */
export const BOWER = {
  bounds: { x: -168, y: -340, width: 336, height: 348 },
  pavilion: art(
    [-168, -340, 336, 348],
    shape('M-126-190h252v166h-252z', '#47437F'),
    shape('M-92-190h184v134h-184z', '#57529A'),
    shape('M-126-24l34-34h184l34 34z', '#8A6A78'),
    oval(0, -110, 78, 56, PAINT.moon, 0.1),
    star(-44, -138, 6, PAINT.moon),
    star(66, -118, 6, PAINT.moon),
    star(-16, -112, 4, PAINT.moon),
    slab(-98, -116, 15, 88, 7, PAINT.wood),
    slab(84, -88, 15, 60, 7, PAINT.wood),
    slab(-85, -72, 170, 26, 8, '#EADFF8'),
    group('rotate(10 -56 -82)', slab(-84, -100, 54, 32, 15, PAINT.cream)),
    slab(-90, -50, 180, 11, 4, PAINT.woodShade),
    shape('M-28-82q54-12 96 0q17 4 17 22v18h-113z', PAINT.blue),
    shape('M-28-52h113v10h-113z', PAINT.blueShade),
    slab(-36, -86, 19, 46, 9, PAINT.cream),
    star(8, -68, 6, PAINT.cream),
    star(36, -62, 5, PAINT.cream),
    star(62, -68, 5, PAINT.cream),
    mirrored(...drape, ...pillar),
    slab(-156, -26, 312, 18, 7, '#D9B183'),
    slab(-150, -12, 300, 12, 5, PAINT.wood),
    slab(-52, -9, 104, 15, 6, '#E6C398'),
    shape(ROOF, PAINT.purple),
    shape('M0-320q10 16 40 22q112 20 118 112h-66q-4-92-92-134z', PAINT.purpleShade, 0.55),
    stroke('M-4-308q-70 40-78 118', '#BFB0F0', 4),
    repeat(8, scallop),
    stroke('M-158-188h316', '#CFC2F4', 9),
    star(-108, -226, 10, PAINT.moon),
    star(-34, -240, 13, PAINT.moon),
    star(34, -218, 8, PAINT.moon),
    star(42, -268, 7, PAINT.moon),
    star(112, -224, 10, PAINT.moon),
    star(0, -322, 14, PAINT.yellow),
  ),
  moon: art(
    [-30, -176, 96, 88],
    stroke('M22-172v16', PAINT.moon, 2.5, 0.6),
    group(
      'translate(14 16) scale(.72) translate(0 -12)',
      softShape('M12-228a46 46 0 1 0 38 64a38 38 0 0 1-38-64z', PAINT.moon, 3),
      stroke('M-26-180q7 7 14 0', '#B98F3E', 4),
      stroke('M-10-156q8 6 15-1', '#B98F3E', 3.5),
      dot(-22, -163, 6, PAINT.coral, 0.4),
    ),
  ),
} as const;
