import { type Box, distanceToBox, type Point } from '@/kit/pure';

/** A finger stays on its key until it is this far off, so one that trembles on a crack plays no trill. */
const CLING = 6;
/** A finger this near the keyboard is on its nearest key. */
const REACH = 16;

/** The index of the key under a finger that was on key `held`, or `undefined` once it is off the keyboard. */
export function keyUnder(at: Point, keys: readonly Box[], held?: number): number | undefined {
  const gaps = keys.map((key) => distanceToBox(at, key));
  if (held !== undefined && (gaps[held] ?? Infinity) <= CLING) return held;
  const least = Math.min(...gaps);
  return least <= REACH ? gaps.indexOf(least) : undefined;
}
