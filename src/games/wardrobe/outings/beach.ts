import { dot, dots, group, mirrored, oval, repeat, shape, slab, softShape, star, stroke } from '@/kit/pure';

import { below, clouds, GROUND, sky, strewn, sun } from '../art/scenery';
import { at, BLUE, BROWN, PINK, RED, scatter, SOOT, WHITE, YELLOW } from '../art/shapes';
import { outingLines as lines } from '../outingLines';
import { rising, sparkles, specks } from './flourishes';
import type { Outing } from './outing';

const SAND = { base: '#E6BF6E', deep: '#CDA252' };
const HEAP = shape('M-84 4Q-60-22 0-22T84 4Q0 16-84 4Z', SAND.deep);

const BUCKET = at(
  0,
  -12,
  stroke('M46-4L62-62', YELLOW.deep, 7),
  softShape('M36-16l24 7l-4 18l-26-6Z', YELLOW.base, 4),
  stroke('M-40-54C-40-98 20-98 20-54', WHITE, 4),
  oval(-10, -56, 27, 13, SAND.base),
  shape('M-42-54H22L14 4Q-10 10-34 4Z', RED.base),
  stroke('M-42-54H22', RED.deep, 8),
  star(-10, -24, 10, WHITE),
);

function tower(x: number, width: number, height: number, fill: string): string {
  const tooth = width / 5;
  return softShape(
    `M${x - width / 2 - 3}-8L${x - width / 2} ${-height}${`h${tooth}v9h${tooth}v-9`.repeat(2)}h${tooth}L${x + width / 2 + 3}-8Z`,
    fill,
    3,
  );
}

const KEEP = tower(0, 76, 84, SAND.base) + shape('M-14-8V-32a14 14 0 0 1 28 0V-8Z', '#B0863C');
const TOWERS = mirrored(tower(56, 36, 104, '#DDB15E'), slab(51, -78, 10, 16, 5, '#B0863C'));
const TURRET =
  tower(0, 42, 132, '#DDB15E') +
  slab(-5, -112, 10, 16, 5, '#B0863C') +
  stroke('M0-128v-52', BROWN.base, 3) +
  softShape('M2-180l30 11l-30 11Z', RED.base, 3);
const SHELLS =
  scatter([-56, -34, 56, -34], (x, y) => star(x, y, 8, PINK.base)) +
  dots(
    [
      { x: -20, y: -60 },
      { x: 0, y: -62 },
      { x: 20, y: -60 },
    ],
    4,
    WHITE,
  );

const PARASOL = group(
  'rotate(6)',
  stroke('M-8-14V-230', WHITE, 7),
  at(
    -8,
    -190,
    shape('M-96 0Q-88-72 0-74T96 0Q77-12 58 0Q38-12 19 0Q0-12-19 0Q-38-12-58 0Q-77-12-96 0Z', '#F47C6E'),
    mirrored(shape('M0-74Q52-58 58 0Q38-12 19 0Q20-46 0-74Z', WHITE)),
    dot(0, -76, 6, YELLOW.base),
  ),
);

const SHELL =
  shape('M-50 0C-72-44-34-74 0-74S72-44 50 0Q0 10-50 0Z', '#F9B9CF') +
  stroke('M0-4V-66M-14-4L-32-56M14-4L32-56M-28-4L-48-34M28-4L48-34', '#EC93B4', 3.4);

const CRAB = [
  mirrored(
    stroke('M30-16l20 2l6 14M26-10l12 4l2 10M32-32Q52-36 54-54M13-44v-14', RED.deep, 5),
    shape('M54-48C32-54 38-82 50-82L54-66L64-80C76-72 72-50 54-48Z', RED.base),
    dot(13, -62, 9, WHITE),
    dot(13, -62, 4.4, SOOT),
  ),
  oval(0, -26, 40, 25, RED.base),
  stroke('M-11-26q11 11 22 0', SOOT, 2.8),
].join('');

const BOAT = at(
  -10,
  -66,
  softShape('M-32 0H32L21 15H-21Z', RED.base, 4),
  softShape('M-3-60V-8H-31Z', WHITE, 3),
  softShape('M5-46V-8H27Z', YELLOW.base, 3),
);

export function beach(): Outing {
  const building = {
    effect: 'rake',
    act: 'pat',
    flourish: specks(-130, SAND.base, 50),
    bobi: 'dig',
  } as const;
  const shade = oval(0, 0, 88, 14, '#EDD28F') + PARASOL;
  const shore = `M-800 10${'q50-18 100 0t100 0'.repeat(8)}V900H-800Z`;
  const waves = repeat(22, (index) => `M${index * 53 - 560} ${-54 + ((index * 7) % 4) * 13}q7-6 14 0t14 0`);
  return {
    welcome: lines.beach,
    backdrop: [
      sky('#C6ECFA'),
      clouds(WHITE),
      below(-72, '#63C1E6'),
      stroke(waves, WHITE, 2.4, 0.7),
      BOAT,
      shape(shore, WHITE),
      at(0, 11, shape(shore, '#F9E5B0')),
      stroke(
        strewn(90, GROUND, (x, y) => `M${x} ${y + 10}h.1`),
        '#E9CD8A',
        4.5,
      ),
      scatter([-150, 44, 180, 190, -120, 310, 430, 90], (x, y) => star(x, y, 11, '#F6A08F')),
    ].join(''),
    elaWears: 'summer',
    overhead: sun(0, 0),
    toys: [
      {
        name: 'sandcastle',
        size: { width: 170, height: 150 },
        inMirror: 2,
        steps: [
          { ...building, look: HEAP + BUCKET, line: lines.sand },
          { ...building, look: HEAP + KEEP, line: lines.sand },
          { ...building, look: HEAP + TOWERS + KEEP, line: lines.towers },
          {
            look: HEAP + TURRET + TOWERS + KEEP + SHELLS,
            line: lines.castle,
            effect: 'twinkle',
            act: 'cheer',
            flourish: sparkles(-100),
            ela: 'clap',
          },
        ],
      },
      {
        name: 'crab',
        size: { width: 180, height: 260 },
        inMirror: 1,
        steps: [
          { look: shade + SHELL, line: lines.crabHides, effect: 'ripple', act: 'pat' },
          {
            look: shade + group('translate(56 -6) scale(.6)', SHELL) + at(-14, 6, CRAB),
            line: lines.crab,
            effect: 'bubbles',
            act: 'wave',
            flourish: rising(
              scatter(
                [-50, -100, -10, -122, 30, -98],
                (x, y) => dot(x, y, 10, BLUE.base, 0.5) + dot(x - 3, y - 3, 3, WHITE),
              ),
            ),
            bobi: 'tilt',
          },
        ],
      },
    ],
  };
}
