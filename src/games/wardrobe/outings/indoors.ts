import { dot, dots, group, mirrored, oval, repeat, shape, slab, softShape, star, stroke } from '@/kit/pure';

import { DYES } from '../art/dyes';
import { printOver } from '../art/prints';
import { balloon, bright, floor, SKY_AREA, MOON, shadow, sky, strewn } from '../art/scenery';
import {
  at,
  BLUE,
  bow,
  BROWN,
  CREAM,
  heart,
  patterned,
  PINK,
  PURPLE,
  RED,
  scatter,
  WHITE,
  YELLOW,
} from '../art/shapes';
import { outingLines as lines } from '../outingLines';
import { notes, SMOKE, sparkles } from './flourishes';
import type { Outing } from './outing';

const BEDHEAD = [
  shadow(96),
  mirrored(slab(72, -196, 14, 190, 7, BROWN.base), dot(79, -200, 11, BROWN.tint)),
  shape('M-74-60V-176Q0-250 74-176V-60Z', BROWN.tint),
  heart(0, -194, 9, CREAM),
  slab(-74, -128, 148, 100, 14, '#E7E3FA'),
  slab(-62, -178, 124, 62, 24, WHITE),
].join('');

/** The quilt, pulled up to `top`, and the foot of the bed. */
function quilt(top: number): string {
  const cloth = { ...DYES.pink, pattern: 'hearts' } as const;
  return [
    patterned(
      `quilt${-top}`,
      `M-76 ${top}H76L88-10H-88Z`,
      cloth.base,
      printOver(cloth, { y: top + 24, width: 170, height: -top - 60 }),
    ),
    slab(-80, top - 8, 160, 20, 10, cloth.light),
    shape('M-84-4V-38Q0-62 84-38V-4Z', BROWN.tint),
    mirrored(slab(80, -54, 14, 62, 7, BROWN.base), dot(87, -58, 11, BROWN.tint)),
  ].join('');
}

function lamp(lit: boolean): string {
  return [
    lit ? dot(0, -160, 84, YELLOW.tint, 0.16) + dot(0, -160, 62, YELLOW.tint, 0.2) : '',
    shadow(66),
    mirrored(slab(34, -20, 12, 24, 5, BROWN.base)),
    slab(-52, -84, 104, 70, 10, BROWN.tint),
    slab(-40, -68, 80, 40, 8, '#DDB488'),
    dot(0, -48, 6, BROWN.base),
    slab(-60, -92, 120, 13, 6.5, BROWN.base),
    shape('M-24-92Q-28-122-6-130V-146H6V-130Q28-122 24-92Z', BLUE.base),
    softShape('M-26-200H26L46-144H-46Z', lit ? '#FDE38A' : '#B7B0E4', 10),
    scatter([-18, -160, 2, -184, 22, -160], (x, y) => star(x, y, 7, lit ? WHITE : '#9189CF')),
  ].join('');
}

export function night(): Outing {
  return {
    welcome: lines.night,
    elaWears: 'pyjamas',
    backdrop:
      sky('#6867AE') +
      stroke(
        repeat(26, (index) => `M${index * 64 - 800} -900V0`),
        '#6F6EB6',
        30,
      ) +
      floor('#8C7FB4', '#7F72A8', '#B7B0E4'),
    overhead: [
      slab(-62, -52, 124, 104, 16, '#B7B0E4'),
      slab(-54, -44, 108, 88, 10, '#2E2B5C'),
      at(-8, 0, MOON),
      scatter([22, -22, 30, 22], (x, y) => star(x, y, 5, CREAM)),
      mirrored(shape('M38-56H70V58H54Q62 0 38-56Z', PINK.base)),
      stroke('M-76-56H76', BROWN.tint, 7),
    ].join(''),
    toys: [
      {
        name: 'bed',
        size: { width: 180, height: 220 },
        steps: [
          { look: BEDHEAD + quilt(-92), line: lines.wake, effect: 'peep', act: 'cheer', bobi: 'stretch' },
          {
            look: BEDHEAD + quilt(-92),
            cover: quilt(-108),
            onToy: true,
            line: lines.sleep,
            effect: 'lull',
            act: 'sleep',
            ela: 'yawn',
            bobi: 'sleep',
          },
        ],
      },
      {
        name: 'lamp',
        size: { width: 140, height: 220 },
        inMirror: 1,
        steps: [
          { look: lamp(false), line: lines.lampOff, effect: 'flip', act: 'offer' },
          {
            look: lamp(true),
            scenery: strewn(44, SKY_AREA, (x, y, index) => star(x, y, 6 + (index % 3) * 3, '#FBE38A')),
            line: lines.lampOn,
            effect: 'twinkle',
            act: 'offer',
            ela: 'point',
          },
        ],
      },
    ],
  };
}

function cake(lit: boolean): string {
  const flame =
    dot(0, -186, 17, YELLOW.base, 0.3) +
    shape('M0-204C12-190 10-174 0-174S-12-190 0-204Z', '#F7953B') +
    oval(0, -182, 3.4, 6, YELLOW.tint);
  return [
    shadow(74),
    mirrored(stroke('M46-50L56 0', BROWN.tint, 11)),
    shape(`M-72-76H72L80-40${'q-10 14-20 0'.repeat(8)}Z`, BLUE.base),
    slab(-74, -80, 148, 12, 6, '#8FD0F0'),
    slab(-56, -86, 112, 8, 4, WHITE),
    slab(-46, -136, 92, 51, 9, PINK.deep),
    slab(-46, -106, 92, 7, 0, CREAM),
    shape(`M-48-126Q-48-140-36-140H36Q48-140 48-126${'q-8 18-16 0'.repeat(6)}Z`, WHITE),
    dots(
      [-32, -17, 17, 32].map((x) => ({ x, y: -142 })),
      6,
      RED.base,
    ),
    stroke('M0-168v-7', BROWN.deep, 2),
    slab(-5, -169, 10, 31, 3, BLUE.deep),
    lit ? flame : '',
  ].join('');
}

const BOX = shadow(66) + slab(-50, -80, 100, 82, 8, PURPLE.base) + slab(-9, -80, 18, 82, 0, YELLOW.base);
const LID =
  slab(-58, -22, 116, 24, 8, PURPLE.deep) +
  slab(-9, -22, 18, 24, 0, YELLOW.base) +
  bow(0, -34, 32, YELLOW.base, YELLOW.deep);

function bunch(rise: number): string {
  const balloons = scatter([-52, -150, 54, -156, -24, -196, 30, -204, 2, -140], (x, y, index) =>
    balloon(x, y - rise, bright(index), [0, -76]),
  );
  return balloons + BOX + group('translate(60 -46) rotate(78) scale(.8)', LID);
}

export function party(): Outing {
  const swag =
    stroke('M-150 0Q0 60 150 0', WHITE, 3) +
    repeat(7, (index) =>
      at((index - 3) * 38, 31 - (index - 3) ** 2 * 1.9, softShape('M-12 0H12L0 26Z', bright(index), 3)),
    );
  return {
    welcome: lines.party,
    backdrop: [
      sky('#FFEFC9'),
      strewn(80, SKY_AREA, (x, y, index) => dot(x, y, 3.4, bright(index), 0.45)),
      repeat(5, (index) => at((index - 2) * 300, -286, swag)),
      floor('#F1D3A6', '#E5C28E'),
    ].join(''),
    overhead:
      scatter([-40, 4, 42, 8, 0, -12], (x, y, index) => balloon(x, y, bright(index + 2), [0, 84])) +
      bow(0, 84, 11, PINK.deep, WHITE),
    toys: [
      {
        name: 'cake',
        size: { width: 160, height: 210 },
        steps: [
          { look: cake(true), line: lines.candle, effect: 'twinkle', act: 'cheer', flourish: sparkles(-150) },
          { look: cake(false), line: lines.blow, effect: 'puff', act: 'blow', flourish: SMOKE, ela: 'blow' },
        ],
      },
      {
        name: 'present',
        size: { width: 170, height: 200 },
        steps: [
          { look: BOX + at(0, -80, LID), line: lines.party, effect: 'cloth', act: 'pat' },
          {
            look: bunch(0),
            line: lines.balloons,
            effect: 'pop',
            act: 'cheer',
            ela: 'surprised',
            bobi: 'jump',
          },
          {
            look: bunch(44),
            line: lines.dance,
            effect: 'celebrate',
            act: 'dance',
            flourish: notes(-130),
            ela: 'clap',
            bobi: 'wag',
          },
        ],
      },
    ],
  };
}
