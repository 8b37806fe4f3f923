import type { Effect } from '@/kit';
import type { Frame, Line, Move } from '@/kit/pure';

import type { Item } from '../items';
import { lines } from '../lines';
import { outingLines } from '../outingLines';
import { armsOut, type Reaction } from '../reactions';

/** How the doll gets about in a pair of shoes. */
export type Gait = Reaction & {
  readonly name: 'walk' | 'stomp' | 'hop' | 'tiptoe' | 'waddle' | 'roll';
  /** The scene's units in a second. */
  readonly speed: number;
  readonly effect: Effect;
  readonly line: Line;
};

function loop(ms: number, ...frames: Frame[]): Move {
  return { frames, ms, loop: true };
}

function strides(ms: number, lift: number, sway: number): Reaction['moves'] {
  return {
    body: loop(ms, {}, { y: -4, rotate: sway }, {}, { y: -4, rotate: -sway }, {}),
    leftLeg: loop(ms, {}, { y: -lift }, {}, {}, {}),
    rightLeg: loop(ms, {}, {}, {}, { y: -lift }, {}),
  };
}

const WALK = { name: 'walk', speed: 300, effect: 'tap', moves: strides(480, 16, 2) } as const;
const STOMP = { name: 'stomp', speed: 260, effect: 'kick', moves: strides(640, 28, 4) } as const;

export const GAITS: Readonly<Record<Item<'shoes'>, Gait>> = {
  'rain-boots': { ...STOMP, line: lines.bootsPuddles },
  'snow-boots': { ...STOMP, line: lines.snowBootsWarm },
  trainers: { ...WALK, speed: 420, line: lines.trainersRun },
  sandals: { ...WALK, line: lines.sandalsToes },
  slippers: {
    name: 'hop',
    speed: 280,
    effect: 'hop',
    line: lines.slippersEars,
    hold: armsOut(30),
    moves: { body: loop(440, { scaleY: 0.94 }, { y: -24 }, { scaleY: 0.94 }) },
  },
  'ballet-shoes': {
    name: 'tiptoe',
    speed: 260,
    effect: 'twinkle',
    line: lines.balletTiptoe,
    hold: armsOut(100),
    moves: {
      ...strides(400, 8, 0),
      body: loop(800, { y: -8, rotate: -3 }, { y: -10, rotate: 3 }, { y: -8, rotate: -3 }),
    },
  },
  flippers: {
    name: 'waddle',
    speed: 200,
    effect: 'duck',
    line: outingLines.flippers,
    hold: armsOut(22),
    moves: strides(700, 20, 11),
  },
  skates: {
    name: 'roll',
    speed: 340,
    effect: 'roll',
    line: outingLines.skates,
    hold: { ...armsOut(56), leftLeg: { rotate: 20 } },
    eyes: 'smiling',
  },
};
