import type { Point } from '@/utils/geometry';

/** Points across, at any speed. */
const SHORTEST_SWIPE = 28;
/** A swipe may go this many times as far up or down as across. */
const STEEPEST_SWIPE = 2;

export type Step = -1 | 0 | 1;

/** How many pages on a finger's stroke asks for. */
export function stepOf({ start, at }: { readonly start: Point; readonly at: Point }): Step {
  const across = Math.abs(at.x - start.x);
  if (across < SHORTEST_SWIPE || Math.abs(at.y - start.y) > across * STEEPEST_SWIPE) return 0;
  return at.x < start.x ? 1 : -1;
}
