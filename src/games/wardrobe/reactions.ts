import type { Move, Stance } from '@/kit/pure';

import type { Category } from './rules';

/** How she holds each joint, and what she does with a hand or a foot meanwhile. Sides are as the child sees them. */
export type Reaction = Partial<
  Record<'head' | 'eyes' | 'leftArm' | 'rightArm', Stance> & Record<'hand' | 'foot', Move>
>;

export const REACTION_MS = 1400;

/** She greets a touch, and answers each kind of new thing in its own way. */
export const REACTIONS: Readonly<Record<Category | 'greeting', Reaction>> = {
  clothes: {
    head: { y: 6, rotate: -5 },
    eyes: { y: 5, scaleY: 0.8 },
    leftArm: { rotate: 26 },
    rightArm: { rotate: -26 },
  },
  shoes: {
    head: { y: 4, rotate: 7 },
    eyes: { x: 3, y: 5, scaleY: 0.8 },
    foot: { frames: [{}, { rotate: -6, y: -6 }, {}], ms: REACTION_MS / 3, loop: true },
  },
  glasses: { head: { rotate: 5 }, eyes: { x: 3 }, rightArm: { rotate: -132 } },
  greeting: {
    head: { rotate: -6 },
    rightArm: { rotate: -84 },
    hand: { frames: [{}, { rotate: -28 }, {}], ms: REACTION_MS / 3, loop: true },
  },
};

export const BLINK: Move = {
  frames: [{}, { at: 0.94 }, { scaleY: 0.1, at: 0.97 }, {}],
  ms: 4600,
  loop: true,
};
