import type { Point } from '@/utils/geometry';

import { HOLDING_AFTER_MS } from '../touch/router';

/** Points across. A finger that has been down for long must go further, since a resting thumb drifts. */
const SHORTEST_SWIPE = 28;
const SHORTEST_SLOW_SWIPE = 80;
/** A swipe may go this many times as far up or down as across. */
const STEEPEST_SWIPE = 2;

export type Step = -1 | 0 | 1;

/** How many pages on a finger's stroke asks for. */
export function stepOf({ start, at }: { readonly start: Point; readonly at: Point }, ms: number): Step {
  const across = Math.abs(at.x - start.x);
  const shortest = ms > HOLDING_AFTER_MS ? SHORTEST_SLOW_SWIPE : SHORTEST_SWIPE;
  if (across < shortest || Math.abs(at.y - start.y) > across * STEEPEST_SWIPE) return 0;
  return at.x < start.x ? 1 : -1;
}
