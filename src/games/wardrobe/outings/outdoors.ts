import {
  blossoms,
  dot,
  dots,
  group,
  mirrored,
  oval,
  places,
  type Point,
  repeat,
  ringAround,
  shape,
  slab,
  stroke,
} from '@/kit/pure';

import { bee, clouds, dropPath, hills, shadow, sky, smile, sun, tufts } from '../art/scenery';
import {
  at,
  BLUE,
  BROWN,
  CREAM,
  GREEN,
  heart,
  PINK,
  PURPLE,
  RED,
  scatter,
  WHITE,
  YELLOW,
} from '../art/shapes';
import { outingLines as lines } from '../outingLines';
import { falling, sparkles, specks } from './flourishes';
import type { Outing } from './outing';

const CARROT = '#F7892B';
const SOIL =
  shape('M-86 4Q-84-32 0-32T86 4Q0 20-86 4Z', '#A97B52') + stroke('M-54-2h12M-6 4h14M44-4h10', '#8F6340', 4);

function leaves(size: number): string {
  const leaf = (index: number): string =>
    group(
      `rotate(${(index - 1) * 30})`,
      shape('M0 0Q-13-26 0-44Q13-26 0 0Z', index === 1 ? GREEN.deep : '#3F9450'),
    );
  return group(`scale(${size})`, repeat(3, leaf));
}

function carrotRow(size: number, xs: readonly number[]): string {
  const top = size > 0.8 ? shape('M-13 8Q-15-10 0-10T13 8Q0 12-13 8Z', CARROT) : '';
  return SOIL + xs.map((x) => at(x, -22 + Math.abs(x) / 8, at(0, top ? -6 : 4, leaves(size)), top)).join('');
}

const BIG_CARROT = group(
  'translate(4 -112) rotate(10)',
  leaves(1.5),
  shape('M-24 12Q-26-6 0-6T24 12Q16 60 4 92Q0 98-4 92Q-16 60-24 12Z', CARROT),
  stroke('M-18 22h14M6 40h10M-10 58h10', '#DD6F18', 3),
);

const WATERING =
  group(
    'translate(-36 -108) rotate(20) scale(.85)',
    stroke('M-22-10C-48-14-48 18-22 16', BLUE.deep, 6),
    stroke('M18 12L52-10', BLUE.deep, 9),
    oval(55, -12, 6, 12, BLUE.base),
    slab(-24, -20, 48, 44, 9, BLUE.base),
    heart(0, 2, 9, WHITE),
  ) + shape(scatter([24, -92, 40, -82, 20, -70, 54, -66, 36, -58], dropPath), '#4F9BD2');

function apple(x: number, y: number): string {
  return at(
    x,
    y,
    stroke('M0-9l2-8', BROWN.deep, 2.6),
    dots(
      [
        { x: -4, y: 0 },
        { x: 4, y: 0 },
      ],
      11,
      RED.base,
    ),
    dot(-6, -4, 3, WHITE, 0.5),
  );
}

const APPLES = [-44, -160, 42, -196, -12, -232];

function appleTree(picked: number): string {
  return [
    shadow(70),
    shape('M-20 2Q-10-60-14-140H14Q10-60 20 2Z', BROWN.tint),
    scatter([-50, -166, 50, -166, 0, -156], (x, y) => dot(x, y, 48, '#62B373')),
    scatter([-42, -200, 42, -200, 0, -228, 0, -180], (x, y) => dot(x, y, 50, '#7CC487')),
    scatter([...APPLES.slice(picked * 2), 26, -146, -56, -208], apple),
    scatter([38, -34, 68, -34, 53, -46].slice(0, picked * 2), apple),
    shape('M18-32H88L80 6Q53 14 26 6Z', '#E2B46C'),
    stroke('M18-32H88M23-18H83M26-5H80', '#C7934A', 4),
  ].join('');
}

export function garden(): Outing {
  const picking = (picked: number) =>
    ({
      look: appleTree(picked),
      line: lines.apple,
      effect: 'drop',
      act: 'reach',
      flourish: falling(apple(52, -140), 96),
      bobi: 'sniff',
    }) as const;
  const fence = repeat(60, (index) => `M${index * 26 - 780} 8v-52`);
  return {
    welcome: lines.garden,
    backdrop:
      sky('#CFEBF8') +
      clouds(WHITE) +
      hills('#B4E0A8', '#9BD594') +
      stroke('M-800-30H800M-800-6H800', '#EADFC8', 7) +
      stroke(fence, CREAM, 14) +
      tufts('#7FC27F'),
    overhead: sun(0, 0),
    toys: [
      {
        name: 'carrots',
        size: { width: 170, height: 130 },
        inMirror: 1,
        steps: [
          {
            look: carrotRow(0.6, [-48, 0, 48]),
            line: lines.sow,
            effect: 'leaves',
            act: 'pat',
            flourish: specks(-110, '#A97B52', 40),
          },
          {
            look: carrotRow(1.15, [-48, 0, 48]),
            line: lines.water,
            effect: 'pour',
            act: 'offer',
            flourish: falling(WATERING, 10),
          },
          {
            look: carrotRow(1.15, [-52, 52]) + BIG_CARROT,
            line: lines.carrot,
            effect: 'pop',
            act: 'cheer',
            flourish: sparkles(-90),
            ela: 'clap',
          },
        ],
      },
      {
        name: 'apples',
        size: { width: 190, height: 274 },
        steps: [
          {
            look: appleTree(0),
            line: lines.applesGrow,
            effect: 'grow',
            act: 'cheer',
            flourish: sparkles(-190),
          },
          picking(1),
          picking(2),
          picking(3),
        ],
      },
    ],
  };
}

function stem(height: number): string {
  return (
    shadow(44) +
    stroke(`M0 0V${-height}`, GREEN.deep, 9) +
    mirrored(shape('M0-22Q14-74 62-66Q50-20 0-22Z', GREEN.deep))
  );
}

const BUD =
  stem(130) +
  at(
    0,
    -130,
    oval(0, -34, 22, 38, PINK.deep),
    mirrored(shape('M0 4Q-44-8-30-62Q2-44 0 4Z', PINK.base)),
    mirrored(shape('M0 8Q-24 4-24-18Q-4-14 0 8Z', GREEN.deep)),
  );

const BLOOM =
  stem(150) +
  at(
    0,
    -168,
    repeat(10, (index) =>
      group(`rotate(${index * 36})`, oval(0, -48, 19, 29, index % 2 ? PINK.base : PINK.deep)),
    ),
    dot(0, 0, 32, YELLOW.base),
    smile(0, 2, 1.3),
  );

function hive(honey: number): string {
  return [
    shadow(84),
    slab(-54, -76, 72, 80, 8, BROWN.tint),
    stroke('M-38-50v34M-2-58v30', '#B07F52', 3),
    slab(-84, -86, 132, 14, 7, BROWN.base),
    repeat(5, (index) => {
      const half = [58, 58, 52, 41, 24][index] ?? 0;
      return slab(-18 - half, -110 - index * 21, 2 * half, 25, 12.5, index % 2 ? '#F3C45A' : '#E8AE3F');
    }),
    shape('M-33-85V-100a15 15 0 0 1 30 0V-85Z', BROWN.deep),
    at(
      62,
      4,
      slab(-27, -60, 54, 60, 14, '#EAF6FB'),
      slab(-23, -4 - honey, 46, honey, Math.min(11, honey / 2), '#F5AE24'),
      slab(-22, -70, 44, 13, 5, RED.base),
      stroke('M-16-44v14', WHITE, 4),
    ),
  ].join('');
}

export function meadow(): Outing {
  const patch = (turn: number): Point[] =>
    places(22, (index) => ({ x: (((index * 0.618 + turn) % 1) - 0.5) * 1000, y: 18 + index * index * 1.2 }));
  const bees = scatter([-76, -206, 58, -190, 0, -246], bee);
  return {
    welcome: lines.meadow,
    backdrop:
      sky('#FFF4CF') +
      clouds(WHITE) +
      hills('#C9E8AA', '#A8D98C') +
      blossoms(patch(0), 10, WHITE, YELLOW.base) +
      blossoms(patch(0.3), 9, PURPLE.base, CREAM),
    overhead: sun(0, 0),
    toys: [
      {
        name: 'flower',
        size: { width: 150, height: 240 },
        inMirror: 1,
        steps: [
          { look: BUD, line: lines.flowerRests, effect: 'lull', act: 'offer' },
          {
            look: BLOOM,
            line: lines.flower,
            effect: 'bloom',
            act: 'fly',
            flourish: falling(dots(ringAround({ x: 0, y: -180 }, 11, 92), 5, YELLOW.base), 30),
            bobi: 'sniff',
          },
        ],
      },
      {
        name: 'hive',
        size: { width: 180, height: 220 },
        inMirror: 1,
        steps: [
          { look: hive(8), line: lines.meadow, effect: 'buzz', act: 'offer' },
          { look: hive(24) + bees, line: lines.bees, effect: 'buzz', act: 'fly', bobi: 'tilt' },
          {
            look: hive(50) + scatter([62, -96, -84, -170], bee),
            line: lines.honey,
            effect: 'pour',
            act: 'cheer',
            flourish: sparkles(-100),
            ela: 'clap',
          },
        ],
      },
    ],
  };
}
