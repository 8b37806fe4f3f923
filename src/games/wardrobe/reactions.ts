import type { Frame, Move, Stance } from '@/kit/pure';

import type { Eyes } from './art/heads';

/** Sides are as the child sees them. */
export type DollJoint = 'head' | 'eyes' | 'leftArm' | 'rightArm' | 'leftLeg' | 'rightLeg';

export type Reaction = {
  /** How each joint is held, which is all that is left under reduce motion. */
  readonly hold?: Partial<Record<DollJoint, Stance>>;
  /** Each plays in place of its joint's hold, so it ends where that is. */
  readonly moves?: Partial<Record<DollJoint | 'body', Move>>;
  readonly eyes?: Eyes;
  /** How long after it begins it has its effect, as a jump does on landing. */
  readonly effectAfterMs?: number;
};

export const REACTION_MS = 1400;

function once(...frames: Frame[]): Move {
  return { frames, ms: REACTION_MS };
}

export function armsOut(turn: number): Reaction['hold'] {
  return { leftArm: { rotate: turn }, rightArm: { rotate: -turn } };
}

const RAISED = { rotate: -96 };
const LOWERED = { rotate: -66 };
const CROUCHED = { scaleY: 0.88, rotate: 5 };

/** What the doll does with each kind of new thing, and with the toys of an outing, which stand to the right. */
export const REACTIONS = {
  clothes: { hold: { head: { y: 5, rotate: -5 }, eyes: { y: 5, scaleY: 0.8 }, ...armsOut(24) } },
  shoes: {
    hold: { head: { y: 4, rotate: 7 }, eyes: { x: 3, y: 5, scaleY: 0.8 } },
    moves: { rightLeg: once({}, { rotate: -7, y: -6 }, {}, { rotate: -7, y: -6 }, {}) },
  },
  glasses: { hold: { head: { rotate: 6 }, eyes: { x: 3 }, rightArm: RAISED } },
  wave: {
    hold: { head: { rotate: -6 }, rightArm: RAISED },
    moves: { rightArm: once({}, RAISED, LOWERED, RAISED, LOWERED, RAISED) },
  },
  cheer: { hold: armsOut(92), eyes: 'smiling' },
  reach: {
    hold: { head: { rotate: -7 }, eyes: { x: 4, y: -4 }, rightArm: { rotate: -104 } },
    moves: { body: once({}, { y: -12, rotate: 3 }, {}) },
    effectAfterMs: 250,
  },
  offer: {
    hold: { head: { rotate: 5 }, eyes: { x: 5, y: 2 }, rightArm: { rotate: -52 } },
    effectAfterMs: 200,
  },
  listen: { hold: { head: { rotate: 9 }, rightArm: { rotate: -24 } }, eyes: 'smiling' },
  pat: {
    hold: { eyes: { x: 5, y: 4 }, rightArm: { rotate: -40 } },
    moves: { body: once({}, CROUCHED, {}, CROUCHED, {}) },
    effectAfterMs: 300,
  },
  blow: {
    hold: { head: { x: 6, rotate: 9 }, ...armsOut(14) },
    moves: {
      body: once({}, { rotate: -4, at: 0.15 }, { rotate: 10, at: 0.35 }, { rotate: 10, at: 0.7 }, {}),
    },
    eyes: 'asleep',
    effectAfterMs: 480,
  },
  jump: {
    hold: armsOut(70),
    moves: {
      body: once(
        {},
        { scaleY: 0.9, at: 0.07 },
        { y: -52, at: 0.21 },
        { scaleY: 0.9, at: 0.35 },
        { at: 0.46 },
        {},
      ),
    },
    eyes: 'smiling',
    effectAfterMs: 470,
  },
  dance: {
    hold: armsOut(80),
    moves: { body: once({}, { rotate: -8, y: -8 }, { rotate: 8 }, { rotate: -8, y: -8 }, { rotate: 8 }, {}) },
    eyes: 'smiling',
  },
  fly: {
    hold: armsOut(60),
    moves: { body: once({}, { y: -46, rotate: 6 }, { y: -34, rotate: 3 }, {}) },
    eyes: 'smiling',
    effectAfterMs: 300,
  },
  sleep: { hold: { head: { rotate: 6 } }, eyes: 'asleep' },
} as const satisfies Record<string, Reaction>;

export type Act = keyof typeof REACTIONS;

export const BLINK: Move = {
  frames: [{}, { at: 0.94 }, { scaleY: 0.1, at: 0.97 }, {}],
  ms: 4600,
  loop: true,
};
