import {
  type Art,
  art,
  CLOUD,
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
import type { Size } from '@/utils/geometry';

import { PAINT } from '../garden/art/paints';
import { daisy } from '../garden/art/plants';

const BOUNDS = [-150, -150, 300, 300] as const;

export const CINEMA_DOOR = art(
  BOUNDS,
  slab(-140, -118, 280, 240, 28, PAINT.woodShade),
  slab(-140, -126, 280, 240, 28, PAINT.wood),
  slab(-122, -100, 244, 186, 12, '#E6F4FB'),
  shape('M-122 44q60-34 122-10t122-14v66h-244z', '#BFE3B2'),
  dot(0, -2, 46, '#FFFFFF'),
  softShape('M-11-22l34 20l-34 20z', PAINT.blueShade, 12),
  mirrored(
    shape('M-122-100h66q-2 80-42 116q14 34 12 70h-36z', PAINT.coral),
    stroke('M-78-92q-2 60-28 98M-102-92q0 50-10 92', PAINT.coralShade, 4, 0.7),
    stroke('M-120 18h22', PAINT.yellow, 9),
  ),
  repeat(6, (index) => shape(`M${-122 + index * 40.7}-101a20.3 22 0 0 0 40.7 0z`, PAINT.coralShade)),
  repeat(8, (index) => dot(-105 + index * 30, -113, 5.5, PAINT.moon)),
  slab(-148, 86, 296, 20, 10, '#D8A272'),
  dot(0, -126, 22, PAINT.coralShade),
  star(0, -125, 12, PAINT.moon),
);

const arch = (radius: number, foot: number): string =>
  `M${-radius} ${foot}V-22a${radius} ${radius} 0 0 1 ${2 * radius} 0V${foot}z`;

export const WINDOW_DOOR = art(
  BOUNDS,
  shape(arch(124, 112), PAINT.purpleShade),
  shape(arch(117, 104), PAINT.purple),
  shape(arch(102, 90), '#CFEAF6'),
  ...[PAINT.coral, PAINT.yellow, PAINT.leaf, PAINT.blue].map((colour, band) => {
    const radius = 80 - band * 12;
    return stroke(`M${-radius} 36a${radius} ${radius} 0 0 1 ${2 * radius} 0`, colour, 13);
  }),
  shape('M-102 52q50-30 102-8t102-8v54h-204z', '#A4D495'),
  group('translate(-62 40) scale(.85)', shape(CLOUD, '#FFFFFF')),
  group('translate(66 36) scale(.78)', shape(CLOUD, '#FFFFFF')),
  dot(-42, -78, 17, '#FADB7E'),
  star(40, -86, 9, '#FFFFFF'),
  star(66, -60, 5, '#FFFFFF'),
  slab(-140, 90, 280, 20, 10, PAINT.cream),
  slab(-128, 110, 256, 12, 6, PAINT.creamShade),
  group('translate(-8 90) scale(1.5)', daisy(PAINT.pink)),
  group('translate(18 90) scale(1.2)', daisy(PAINT.cream)),
);

/** The room inside the picture house: papered wall, skirting board, floor and rug. */
export function drawRoom({ width, height }: Size, unit: number): Art {
  const floor = height * 0.8;
  const step = 56 * unit;
  const columns = Math.ceil(width / step) + 1;
  const spot = (index: number): string => {
    const row = Math.floor(index / columns);
    return dot(((index % columns) + (row % 2) / 2) * step, (row + 0.4) * step * 0.8, 3.5 * unit, '#F8DFB4');
  };
  return art(
    [0, 0, width, height],
    slab(0, 0, width, height, 0, '#FFF0D4'),
    repeat(columns * Math.ceil(floor / (step * 0.8)), spot),
    slab(0, floor - 10 * unit, width, 10 * unit, 0, PAINT.cream),
    slab(0, floor, width, height - floor, 0, '#EBCFA4'),
    oval(width / 2, height * 0.93, Math.min(width * 0.42, 190 * unit), height * 0.06, '#F5B9AC'),
  );
}
