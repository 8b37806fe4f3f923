import type { Frame, Move } from '@/kit/pure';

import type { Category } from './rules';

/** A move for each joint that takes part. Her right and left are as the child sees them. */
export type Reaction = Partial<Record<'head' | 'eyes' | 'leftArm' | 'rightArm' | 'rightLeg', Move>>;

export const REACTION_MS = 1400;

function move(...frames: Frame[]): Move {
  return { frames: [{}, ...frames, {}], ms: REACTION_MS };
}

function hold(frame: Frame): Move {
  return move({ ...frame, at: 0.28 }, { ...frame, at: 0.72 });
}

const TOE_UP: Frame = { rotate: -6, y: -6 };

/** She greets a touch, and answers each kind of new thing in its own way. */
export const REACTIONS: Readonly<Record<Category | 'greeting', Reaction>> = {
  clothes: {
    head: hold({ y: 6, rotate: -5 }),
    eyes: hold({ y: 5, scaleY: 0.8 }),
    leftArm: hold({ rotate: 26 }),
    rightArm: hold({ rotate: -26 }),
  },
  shoes: {
    head: hold({ y: 4, rotate: 7 }),
    eyes: hold({ x: 3, y: 5, scaleY: 0.8 }),
    rightLeg: move(TOE_UP, {}, TOE_UP, {}, TOE_UP),
  },
  glasses: {
    head: hold({ rotate: 5 }),
    eyes: hold({ x: 3 }),
    rightArm: hold({ rotate: -134 }),
  },
  greeting: {
    head: hold({ rotate: -6 }),
    rightArm: move(
      { rotate: -112, at: 0.22 },
      { rotate: -80, at: 0.36 },
      { rotate: -112, at: 0.5 },
      { rotate: -80, at: 0.64 },
      { rotate: -112, at: 0.78 },
    ),
  },
};

export const BLINK: Move = {
  frames: [{}, { at: 0.94 }, { scaleY: 0.1, at: 0.97 }, {}],
  ms: 4600,
  loop: true,
};
