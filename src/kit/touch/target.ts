import { type Box, distanceToBox, type Point } from '@/utils/geometry';

/** Points past a target's edge that still reach it. */
export const REACH = 16;

export type Finger = {
  readonly id: number;
  readonly start: Point;
  readonly at: Point;
  readonly downAt: number;
};

/** How a touch ended: as a tap, as a lift that was no tap, or as nothing (the system, a new screen, a holding hand). */
export type Ending = 'tap' | 'lift' | 'cancel';

export type TouchHandlers = {
  readonly onDown?: (finger: Finger) => void;
  /**
   * Makes the target take strokes: a finger that began elsewhere has slid onto it, and `onMove` and `onEnd` follow.
   * Such a target hears a fast stroke in short steps, so that it skips nothing.
   */
  readonly onEnter?: (finger: Finger) => void;
  /** A target that has it keeps its finger. One without gives up a finger that slides away to a target that takes strokes. */
  readonly onMove?: (finger: Finger) => void;
  readonly onEnd?: (finger: Finger, ending: Ending) => void;
};

export type TargetRules = {
  /** Wins over other targets under the same finger. Among equals, the smallest wins. */
  readonly onTop?: boolean;
  /** Takes only the touches that reach no other target, as a page or a lawn does. */
  readonly backdrop?: boolean;
  /** For a control that stands where the child swipes: a swipe is no tap, even if it ends on the control. */
  readonly ignoresSwipes?: boolean;
  /** For a control that discards work: a long press on it, or a touch at a side edge, is no tap. */
  readonly shortTapOnly?: boolean;
};

export type Target = TouchHandlers &
  TargetRules & {
    /** Where it is now, or `null` while it takes no touches. */
    readonly measure: () => Box | null;
  };

export type MeasuredTarget = { readonly target: Target; readonly box: Box };

export function measureAll(targets: readonly Target[]): MeasuredTarget[] {
  return targets.flatMap((target) => {
    const box = target.measure();
    return box ? [{ target, box }] : [];
  });
}

export function nearestTarget(
  targets: readonly MeasuredTarget[],
  at: Point,
  reach: number = REACH,
): MeasuredTarget | null {
  const near = targets.filter(({ box }) => distanceToBox(at, box) <= reach);
  near.sort(
    (a, b) =>
      Number(a.target.backdrop ?? false) - Number(b.target.backdrop ?? false) ||
      distanceToBox(at, a.box) - distanceToBox(at, b.box) ||
      Number(b.target.onTop ?? false) - Number(a.target.onTop ?? false) ||
      Math.round(a.box.width * a.box.height - b.box.width * b.box.height),
  );
  return near[0] ?? null;
}
