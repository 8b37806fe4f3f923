import { type Box, centreOf, type Point } from '@/utils/geometry';

import type { Frame, Move } from '../motion/moves';

/** What the child is to do: tap a thing, drag it to a place, or rub to and fro over it. */
export type Gesture =
  { readonly tap: Box } | { readonly drag: Box; readonly to: Box } | { readonly rub: Box };

export const GESTURE_MS = 2600;
const RAISED = 1.25;

/** The places that the paw passes through while it is down. */
export function pathOf(gesture: Gesture): readonly [Point, ...Point[]] {
  if ('tap' in gesture) return [centreOf(gesture.tap)];
  if ('drag' in gesture) return [centreOf(gesture.drag), centreOf(gesture.to)];
  const { x, y, width, height } = gesture.rub;
  const at = (across: number, down: number): Point => ({ x: x + width * across, y: y + height * down });
  return [at(0.25, 0.4), at(0.7, 0.45), at(0.25, 0.55), at(0.7, 0.6)];
}

/** The paw comes down on the path's first point, follows it, and lifts. Under reduce motion it fades in at each end. */
export function gestureMove(path: readonly [Point, ...Point[]]): Move {
  const [start] = path;
  const steps = path.map(({ x, y }) => ({ x: x - start.x, y: y - start.y }));
  const end = steps.at(-1);
  const pressed: Frame[] =
    steps.length > 1
      ? steps.map((step, index) => ({ ...step, at: 0.3 + (0.45 * index) / (steps.length - 1) }))
      : [{ at: 0.3 }, { at: 0.48, scale: RAISED }, { at: 0.66 }, { at: 0.75 }];
  return {
    frames: [
      { at: 0, scale: RAISED, opacity: 0 },
      { at: 0.14, scale: RAISED },
      ...pressed,
      { ...end, at: 0.88, scale: RAISED },
      { ...end, at: 1, scale: RAISED, opacity: 0 },
    ],
    calmFrames: [
      { at: 0, opacity: 0 },
      { at: 0.15 },
      { at: 0.35 },
      { at: 0.48, opacity: 0 },
      { ...end, at: 0.52, opacity: 0 },
      { ...end, at: 0.65 },
      { ...end, at: 0.85 },
      { ...end, at: 1, opacity: 0 },
    ],
    ms: GESTURE_MS,
  };
}
