import { dot, dots, group, mirrored, oval, repeat, shape, slab, softShape, stroke } from '@/kit/pure';

import { DYES } from '../art/dyes';
import { cloud, clouds, dropPath, fir, GROUND, hills, sky, smile, strewn, sun, tufts } from '../art/scenery';
import { at, BLUE, BROWN, GREEN, PINK, RED, scatter, SOOT, WHITE, YELLOW } from '../art/shapes';
import { outingLines as lines } from '../outingLines';
import { sparkles, specks, splash } from './flourishes';
import type { Outing } from './outing';

const PUDDLE = [
  shape('M-92-6C-96-30-40-36-8-30C30-40 96-30 92-6C96 14 40 18 4 15C-40 20-90 14-92-6Z', '#7DB892'),
  shape('M-86-6C-90-26-40-31-8-26C30-35 90-26 86-6C90 10 40 14 4 11C-40 16-84 10-86-6Z', '#8CCBEE'),
  stroke('M-48-10a30 8 0 1 0 60 0a30 8 0 1 0 -60 0M-30-10a12 3 0 1 0 24 0a12 3 0 1 0 -24 0', '#D5EEFB', 2.4),
  // A rubber duck.
  at(
    56,
    -14,
    shape('M-16-8Q-4-12 6-12L22-18Q24 4 2 4Q-16 4-16-8Z', YELLOW.base),
    dot(-8, -20, 10, YELLOW.base),
    softShape('M-17-21l-8 3l8 2Z', '#F7892B', 2),
    dot(-11, -22, 1.8, SOOT),
  ),
].join('');

function tulips(height: number): string {
  return scatter([-40, 0, 4, 8, 46, -2], (x, y, index) =>
    at(
      x,
      y,
      stroke(`M0 0V${-height}`, GREEN.deep, 4),
      shape('M0 0Q-18-8-16-26Q-2-18 0 0Q18-8 16-26Q2-18 0 0Z', GREEN.deep),
      at(
        0,
        -height,
        softShape(
          'M-11-20L-5-13L0-22L5-13L11-20Q14 2 0 2T-11-20Z',
          [RED.base, YELLOW.base, PINK.base][index] ?? WHITE,
          3,
        ),
      ),
    ),
  );
}

const RAINBOW = (['red', 'orange', 'yellow', 'green', 'blue', 'purple'] as const)
  .map((colour, index) => {
    const radius = 205 - index * 13;
    return stroke(`M${-radius} -46a${radius} ${radius} 0 0 1 ${2 * radius} 0`, DYES[colour].base, 13.5);
  })
  .join('');

export function rain(): Outing {
  return {
    welcome: lines.rain,
    backdrop: sky('#C9DFED') + clouds('#B3CBDD') + hills('#A9D2B8', '#92CAA2') + tufts('#7DB892'),
    overhead: cloud(0, 0, 1.5, '#EDF4F9'),
    elaWears: 'autumn',
    weather: 'rain',
    toys: [
      {
        name: 'puddle',
        size: { width: 180, height: 110 },
        steps: [
          {
            look: PUDDLE,
            line: lines.puddle,
            effect: 'splash',
            act: 'jump',
            onToy: true,
            flourish: splash(0.8),
            inBoots: { line: lines.puddleBoots, flourish: splash(1.35) },
            ela: 'giggle',
            bobi: 'shake',
          },
        ],
      },
      {
        name: 'cloud',
        size: { width: 190, height: 274 },
        steps: [
          {
            look:
              tulips(34) +
              shape(
                scatter([-50, -160, -16, -146, 20, -162, 52, -144, -34, -112, 4, -100, 38, -108], dropPath),
                '#4F9BD2',
              ) +
              cloud(0, -222, 2.3, '#8FAEC8') +
              smile(0, -212, 1.6),
            line: lines.rainAgain,
            effect: 'rain',
            act: 'reach',
          },
          {
            look: tulips(62) + sun(48, -250) + cloud(-6, -218, 2.1, WHITE) + smile(-6, -208, 1.5),
            line: lines.rainbow,
            effect: 'twinkle',
            act: 'reach',
            scenery: RAINBOW + mirrored(cloud(174, -44, 1.5, WHITE)),
            stopsWeather: true,
            ela: 'point',
          },
        ],
      },
    ],
  };
}

function snowball(y: number, radius: number): string {
  return dot(0, y, radius, '#BCD5EC') + dot(-radius * 0.06, y - radius * 0.05, radius * 0.9, WHITE);
}

const SNOWMAN_DRESSED = [
  mirrored(stroke('M44-76L78-104M68-96l14 0M68-96l0-14', BROWN.base, 4.5), dot(12, -142, 4, SOOT)),
  stroke('M-28-106Q0-94 28-106M18-102l6 32', RED.base, 12),
  softShape('M0-135l-22 5l22 4Z', '#F7892B', 3),
  stroke('M-11-120q11 8 22 0', SOOT, 2.4),
  scatter([0, -74, 0, -52, 0, -30], (x, y) => dot(x, y, 4.6, SOOT)),
  shape('M-31-156Q-28-194 0-194T31-156Z', BLUE.deep),
  stroke('M-30-158Q0-166 30-158', BLUE.base, 11),
  dot(0, -198, 9, YELLOW.base),
].join('');

function tallFir(snowy: boolean): string {
  const tier = (index: number): string => {
    const bough = softShape('M0-92Q36-34 84 0Q0 18-84 0Q-36-34 0-92Z', index % 2 ? '#5FA88C' : '#4F9980', 10);
    const snow = softShape(
      'M-84 0Q-70-10-58-20Q-44-8-30-16Q-14-2 0-12Q14-2 30-16Q44-8 58-20Q70-10 84 0Q0 18-84 0Z',
      WHITE,
      11,
    );
    return group(`translate(0 ${-36 - index * 74}) scale(${1 - index * 0.2} 1)`, bough, snowy ? snow : '');
  };
  return oval(0, 2, 78, 13, '#D3E4F4') + slab(-13, -40, 26, 44, 6, BROWN.base) + repeat(3, tier);
}

const ROBIN = at(
  -26,
  -126,
  softShape('M14-2l24-12l-4 16Z', BROWN.deep, 3),
  dot(0, -4, 21, BROWN.tint),
  oval(-7, 1, 14, 15, '#F26B4A'),
  oval(9, -1, 11, 7, BROWN.base),
  dot(-8, -13, 2.6, SOOT),
  softShape('M-20-12l-9 3l9 3Z', YELLOW.base, 2),
);

export function snow(): Outing {
  const base = oval(0, 0, 70, 12, '#D3E4F4');
  const body = base + snowball(-52, 54);
  const headed = body + snowball(-134, 36);
  const building = { effect: 'snow', act: 'pat', flourish: specks(-130, WHITE, 50), bobi: 'sniff' } as const;
  return {
    welcome: lines.snow,
    backdrop:
      sky('#B2D3EF') +
      hills('#D8E8F7', '#F1F7FD') +
      scatter([-420, -24, -170, -2, -126, -14, 160, -22, 420, -10], fir) +
      stroke(
        strewn(30, GROUND, (x, y) => `M${x} ${y}q16-7 32 0`),
        '#D8E8F7',
        3,
      ),
    overhead: cloud(0, 0, 1.5, '#E7F1FB'),
    elaWears: 'winter',
    weather: 'snow',
    toys: [
      {
        name: 'snowman',
        size: { width: 160, height: 200 },
        inMirror: 3,
        steps: [
          {
            ...building,
            look: base + snowball(-32, 34) + scatter([-54, -4, 54, 0], (x, y) => at(x, y, snowball(-12, 15))),
            line: lines.snow,
          },
          { ...building, look: body, line: lines.snowball },
          { ...building, look: headed, line: lines.snowHead },
          {
            look: headed + SNOWMAN_DRESSED,
            line: lines.snowman,
            effect: 'twinkle',
            act: 'cheer',
            flourish: sparkles(-120),
            ela: 'clap',
          },
        ],
      },
      {
        name: 'fir',
        size: { width: 180, height: 274 },
        steps: [
          {
            look: tallFir(true),
            line: lines.snowyTree,
            effect: 'wind',
            act: 'reach',
            flourish: specks(-290, WHITE, 90),
          },
          {
            look:
              tallFir(false) +
              dots(
                [
                  { x: -58, y: -2 },
                  { x: -36, y: 2 },
                  { x: 48, y: 0 },
                ],
                15,
                WHITE,
              ) +
              ROBIN,
            line: lines.robin,
            effect: 'bird',
            act: 'reach',
            flourish: specks(-200, WHITE, 130),
            ela: 'point',
            bobi: 'tilt',
          },
        ],
      },
    ],
  };
}
