import { dot, group, mirrored, oval, repeat, slab, stroke } from '@/kit/pure';

import { below, bright, floor, shadow, sky } from '../art/scenery';
import { at, BLUE, BROWN, CREAM, GREEN, heart, PINK, RED, SOOT, WHITE } from '../art/shapes';
import { outingLines as lines } from '../outingLines';
import { hearts } from './flourishes';
import type { Outing } from './outing';

const FUR = { base: '#C08A55', deep: '#A9733F' };
const TUBE = '#4E6288';

const CUSHION = shadow(84) + slab(-76, -22, 152, 28, 14, PINK.deep) + oval(0, -18, 74, 15, PINK.base);
const STETHOSCOPE =
  stroke('M-123-90C-104-44-56-30-8-56', TUBE, 5) + dot(-6, -57, 12, TUBE) + dot(-6, -57, 7, '#DCE6EE');

const BAG = at(
  62,
  6,
  stroke('M-11-36v-9h22v9', RED.deep, 5),
  slab(-28, -37, 56, 38, 9, RED.base),
  heart(0, -18, 12, WHITE),
);

function teddy(state: 'sore' | 'bandaged' | 'well'): string {
  const paw = {
    sore: dot(0, 34, 6, '#F08F8A'),
    bandaged: slab(-14, 12, 28, 28, 8, WHITE) + stroke('M-12 20l24 4M-12 30l24 4', '#D5DFE8', 2),
    well: '',
  }[state];
  const arm = oval(0, 22, 12, 26, FUR.deep);
  const turn = state === 'well' ? 135 : 40;
  return [
    shadow(80),
    at(-10, 0, mirrored(stroke('M32-56L42 0', BROWN.tint, 10)), slab(-56, -66, 112, 16, 8, BLUE.base)),
    at(
      -10,
      -64,
      group(`translate(-26 -58) rotate(${turn})`, arm, paw),
      group(`translate(26 -58) rotate(${-turn})`, arm),
      oval(0, -36, 34, 37, FUR.base),
      oval(0, -32, 20, 23, '#E8C89C'),
      mirrored(
        oval(29, -8, 17, 15, FUR.deep),
        dot(31, -8, 8, '#E8C89C'),
        dot(28, -124, 13, FUR.base),
        dot(28, -124, 7, '#E8C89C'),
      ),
      oval(0, -98, 37, 33, FUR.base),
      oval(0, -87, 16, 13, CREAM),
      mirrored(dot(15, -103, 3.6, SOOT), oval(25, -91, 6, 4, '#F08F8A', 0.6)),
      oval(0, -93, 5, 3.6, SOOT),
      stroke(state === 'sore' ? 'M-4-82h8' : 'M-7-85q7 8 14 0', SOOT, 2),
    ),
    BAG,
  ].join('');
}

export function clinic(): Outing {
  const chart =
    slab(-17, -210, 34, 194, 6, CREAM) +
    repeat(10, (index) => stroke(`M-11 ${-196 + index * 18}h${index % 2 ? 10 : 20}`, bright(index), 4));
  return {
    welcome: lines.clinic,
    backdrop: [
      sky('#D3F0E9'),
      below(-90, '#B2E2D7'),
      slab(-800, -94, 1600, 8, 0, WHITE),
      at(176, 0, chart),
      at(
        40,
        -190,
        slab(-42, -34, 84, 68, 10, BROWN.tint),
        slab(-35, -27, 70, 54, 6, WHITE),
        heart(0, 1, 20, PINK.base),
      ),
      floor('#F1E5CF', '#E6D6B9'),
    ].join(''),
    overhead: slab(-38, -38, 76, 76, 18, WHITE) + stroke('M0-19V19M-19 0H19', GREEN.base, 16),
    toys: [
      {
        name: 'heart',
        size: { width: 160, height: 150 },
        seatsBobi: true,
        steps: [
          {
            look: CUSHION,
            line: lines.heartTickles,
            effect: 'pant',
            act: 'pat',
            ela: 'giggle',
            bobi: 'pant',
          },
          {
            look: CUSHION,
            cover: STETHOSCOPE,
            line: lines.heart,
            effect: 'heartbeat',
            act: 'listen',
            flourish: hearts(-160),
            bobi: 'tilt',
          },
        ],
      },
      {
        name: 'teddy',
        size: { width: 170, height: 210 },
        inMirror: 1,
        steps: [
          { look: teddy('sore'), line: lines.clinic, effect: 'peep', act: 'wave' },
          { look: teddy('bandaged'), line: lines.bandage, effect: 'cloth', act: 'offer' },
          {
            look: teddy('well'),
            line: lines.teddyWell,
            effect: 'twinkle',
            act: 'cheer',
            flourish: hearts(-220),
            ela: 'clap',
          },
        ],
      },
    ],
  };
}
