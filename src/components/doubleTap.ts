import { type Box, contains, distance, type Point } from '@/utils/geometry';

/** The longest double click that desktop systems allow by default. Phones allow less. */
export const DOUBLE_TAP_MS = 500;
/** How far the second tap of a pair may stray from the first. */
const STRAY = 16;

export type Press = {
  /** Anything that tells one control from another. */
  readonly control: unknown;
  readonly time: number;
  /** Where the finger was, and the control's box at that moment. A keyboard and a screen reader give none. */
  readonly place: { readonly at: Point; readonly box: Box } | null;
};

/** Whether `next` only repeats `last`: on the same control, or on whatever has taken its place. */
export function isSecondTap(last: Press, next: Press, repeatable: boolean): boolean {
  const gap = next.time - last.time;
  if (gap < 0 || gap >= DOUBLE_TAP_MS) return false;
  if (next.control === last.control) return !repeatable;
  if (!last.place || !next.place) return false;
  const { at } = next.place;
  return contains(last.place.box, at) || distance(at, last.place.at) <= STRAY;
}
