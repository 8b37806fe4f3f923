import { art, dot, group, oval, shape, slab, softShape, stroke } from '@/utils/art';

import { PAINT } from './paints';
import { leaf, petals, toadstool } from './plants';

function eye(x: number, y: number, radius: number): string {
  return dot(x, y, radius, PAINT.eye) + dot(x + radius * 0.3, y - radius * 0.35, radius * 0.35, '#FFFFFF');
}

export const FLOWER = {
  bounds: { x: -60, y: -144, width: 120, height: 150 },
  heart: { x: 0, y: -92 },
  stem: art(
    [-60, -100, 120, 106],
    oval(0, -2, 34, 6, PAINT.shadow, 0.17),
    stroke('M0-3q-6-40 0-78', PAINT.leafShade, 7),
    group('translate(-1 -14) rotate(-32) scale(1.45)', leaf(PAINT.leafShade)),
    group('translate(-2 -22) scale(-1.3 1.3) rotate(-30)', leaf('#6DB77A')),
  ),
  bud: art(
    [-34, -138, 68, 74],
    shape('M0-134q24 18 16 48h-32q-8-30 16-48z', PAINT.pinkShade),
    shape('M24-124q12 46-24 52q-22-30 24-52z', '#F294B6'),
    shape('M-24-124q-12 46 24 52q22-30-24-52z', PAINT.pink),
    shape('M-20-86q12 2 20 10q8-8 20-10q-4 18-20 18t-20-18z', PAINT.leafShade),
  ),
  bloom: art(
    [-58, -150, 116, 116],
    group(
      'translate(0 -92)',
      group('rotate(30)', petals(6, 54, PAINT.pinkShade)),
      petals(6, 48, PAINT.pink),
      dot(0, 0, 19, PAINT.yellow),
      eye(-7, -3, 2.6),
      eye(7, -3, 2.6),
      stroke('M-5 5q5 6 10 0', PAINT.eye, 2),
    ),
  ),
} as const;

const SNAIL_SKIN = '#F3D9A4';

export const SNAIL = {
  bounds: { x: -78, y: -104, width: 148, height: 112 },
  ground: art(
    [-78, -62, 148, 70],
    oval(0, -1, 62, 7, PAINT.shadow, 0.17),
    group('translate(48 -6) scale(1.15)', toadstool()),
    softShape('M-24-12h44q10 4 18 9h-62z', SNAIL_SKIN, 5),
  ),
  head: art(
    [-78, -96, 90, 98],
    stroke('M-54-50q-2-16-10-26M-44-52q2-16 8-26', SNAIL_SKIN, 5),
    dot(-64, -78, 5.5, '#E6BE7A'),
    dot(-36, -80, 5.5, '#E6BE7A'),
    shape('M6 0h-42q-28 0-30-36c0-28 36-28 36-2q2 18 36 18z', SNAIL_SKIN),
    eye(-56, -41, 3.2),
    eye(-42, -41, 3.2),
    stroke('M-53-32q4 4 8 0', PAINT.eye, 2),
    dot(-61, -33, 3, PAINT.coral, 0.5),
    dot(-37, -33, 3, PAINT.coral, 0.5),
  ),
  shell: art(
    [-40, -78, 80, 76],
    dot(-2, -40, 34, '#F4A65A'),
    shape('M-34-28a34 34 0 0 0 64-24q-10 40-64 24z', '#E08D3C', 0.6),
    stroke('M-1-40a4 4 0 0 1-8 0a10 10 0 0 1 20 0a16 16 0 0 1-32 0a22 22 0 0 1 40-13', PAINT.cream, 4.5),
  ),
} as const;

function note(x: number, y: number, colour: string): string {
  return oval(x, y, 6, 5, colour) + stroke(`M${x + 4.5} ${y}v-19q8 2 9 9`, colour, 3);
}

export const BIRD = {
  bounds: { x: -48, y: -126, width: 96, height: 126 },
  house: art(
    [-40, -66, 80, 68],
    shape('M-24-36l24-20l24 20v32h-48z', PAINT.yellow),
    shape('M-24-36l24-20l24 20v7l-24-19l-24 19z', PAINT.yellowShade),
    stroke('M-31-33l31-26l31 26', PAINT.coral, 9),
    dot(0, -26, 9, '#7A5238'),
    slab(-30, -7, 60, 7, 3, PAINT.wood),
  ),
  body: art(
    [-46, -122, 92, 64],
    stroke('M-5-70v8M5-70v8', '#E08D3C', 3),
    softShape('M-16-82l-22-12l4 14l16 8z', PAINT.blueShade, 4),
    shape('M-24-86q16 2 16-14a17 17 0 0 1 34 0q4 32-24 32q-22 0-26-18z', PAINT.blue),
    shape('M25-94q1 26-23 26q-2-20 23-26z', PAINT.cream),
    softShape('M25-105l11 4l-11 4z', '#F4A65A', 2),
    eye(15, -104, 3.2),
    dot(12, -96, 3.2, PAINT.pink, 0.8),
  ),
  wing: art([-24, -98, 36, 26], shape('M6-92q4 18-12 16q-10-2-15-12q14 2 27-4z', PAINT.blueShade)),
  song: art([34, -150, 56, 56], note(44, -108, PAINT.purpleShade), note(68, -122, PAINT.coralShade)),
} as const;

export const PUDDLE = {
  bounds: { x: -90, y: -56, width: 180, height: 103 },
  water: art(
    [-90, -56, 180, 103],
    stroke('M-62-14q0-20-8-32M-54-16q2-16 8-26', PAINT.leafShade, 3.5),
    stroke('M-67-40l-4-9', PAINT.woodShade, 8),
    shape('M-86 10c-6-28 44-36 78-32c40-8 92 2 94 26s-40 36-80 32c-44 6-86-2-92-26z', '#7DBB9A', 0.55),
    shape('M-80 10c-6-22 40-31 72-27c38-8 86 2 88 22s-36 31-74 27c-42 6-80-2-86-22z', '#9ED6EE'),
    shape('M-80 10c-6-22 40-31 72-27c38-8 86 2 88 22q-30-20-88-15q-50-4-72 20z', PAINT.blue),
    stroke('M-54 14h20M-44 22h26M44 18h12', '#FFFFFF', 3.5, 0.75),
    oval(68, 28, 13, 8, '#CFC6BA'),
    oval(52, 35, 8, 5, '#E0D8CC'),
  ),
  ring: art([-66, -14, 132, 44], stroke('M-62 8a62 18 0 1 0 124 0a62 18 0 1 0-124 0', '#FFFFFF', 3.5)),
  leaf: art(
    [14, -16, 48, 30],
    group('translate(18 2) scale(1.2)', leaf(PAINT.yellow), stroke('M0 0l24-2', PAINT.yellowShade, 1.5)),
  ),
} as const;

export const BALL = art(
  [-30, -30, 60, 60],
  dot(0, 0, 29, PAINT.coral),
  shape('M-27-11q30-2 44 34a29 29 0 0 0 9-11q-14-34-44-35a29 29 0 0 0-9 12z', PAINT.cream),
  shape('M-29 4a29 29 0 0 0 56 6q-26 22-56-6z', PAINT.coralShade, 0.45),
  dot(13, -15, 5, PAINT.yellow),
  dot(-11, 11, 5, PAINT.yellow),
);
