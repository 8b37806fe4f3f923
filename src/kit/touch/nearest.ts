import { type Box, centreOf, distance, distanceToBox, type Point } from '@/utils/geometry';

/** A drop this near a place is in it. */
const NEAR_ENOUGH = 48;

/** The index of the place that a drop lands in, or -1. */
export function placeDroppedOn(at: Point, places: readonly Box[]): number {
  const near = places.filter((place) => distanceToBox(at, place) <= NEAR_ENOUGH);
  near.sort(
    (a, b) =>
      distanceToBox(at, a) - distanceToBox(at, b) || distance(at, centreOf(a)) - distance(at, centreOf(b)),
  );
  return near[0] ? places.indexOf(near[0]) : -1;
}
