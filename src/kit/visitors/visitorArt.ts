import { art, type Art } from '@/utils/art';
import type { Size } from '@/utils/geometry';

import { groundShadow } from '../guides/art/features';
import { cat, hedgehog, rabbit, squirrel } from './furry';
import type { Visitor } from './names';
import { butterfly, frog, stork, tortoise } from './others';

export const VISITOR_MOODS = ['resting', 'pleased'] as const;

export type VisitorMood = (typeof VISITOR_MOODS)[number];

/** The box of every visitor in either mood, so that one drawing can replace another in place. */
export const VISITOR_SHAPE: Size = { width: 168, height: 168 };

const DRAW = { hedgehog, stork, cat, tortoise, butterfly, rabbit, frog, squirrel };
const SHADOW_REACH: Partial<Record<Visitor, number>> = { stork: 36, butterfly: 26 };
const BELOW_GROUND = 12;

/** It faces right or front, and its origin is on the ground beneath it. */
export function visitorArt(visitor: Visitor, mood: VisitorMood = 'resting'): Art {
  const { width, height } = VISITOR_SHAPE;
  return art(
    [-width / 2, BELOW_GROUND - height, width, height],
    groundShadow(0, SHADOW_REACH[visitor] ?? 58).markup,
    DRAW[visitor](mood === 'pleased'),
  );
}
