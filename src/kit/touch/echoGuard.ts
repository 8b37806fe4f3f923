import { type Box, contains, distance, type Point } from '@/utils/geometry';

/** A touch this soon after the last one, and this near it, belongs to the same burst of taps. */
export const ECHO_GAP_MS = 400;
export const ECHO_RADIUS = 48;
const SLOWEST_SCREEN_MS = 1200;

/**
 * A child who keeps drumming on one spot is heard again after `longestMs`. A round changes by itself, under a child
 * who may still be tapping the last answer once a second; a screen changes at a touch, and the next may follow soon.
 */
const BURSTS = {
  screen: { gapMs: ECHO_GAP_MS, longestMs: 3000 },
  round: { gapMs: 1200, longestMs: 10_000 },
} as const;

type Change = keyof typeof BURSTS;

export type EchoGuard = {
  readonly arm: (change: Change) => void;
  /** The box of the target that a touch has landed on. After a round, all of it counts as the same spot. */
  readonly touched: (box: Box) => void;
  readonly lifted: (at: Point) => void;
  /** Where a touch would be an echo right now, if anywhere. */
  readonly lastTouched: () => Point | null;
  /** Ask once for each touch-down. */
  readonly isEcho: (at: Point) => boolean;
};

/** Keeps the tail of a burst of taps from acting on whatever has just appeared under the finger. */
export function createEchoGuard(now: () => number): EchoGuard {
  let armed: { readonly change: Change; readonly time: number } | null = null;
  let last = { at: { x: 0, y: 0 }, time: -Infinity };
  let lastBox: Box | null = null;

  function remember(at: Point): void {
    last = { at, time: now() };
  }

  function continuesBurst(change: Change, at: Point): boolean {
    const onLastAnswer = change === 'round' && lastBox !== null && contains(lastBox, at);
    return now() - last.time < BURSTS[change].gapMs && (onLastAnswer || distance(last.at, at) <= ECHO_RADIUS);
  }

  return {
    arm(change) {
      armed = { change, time: now() };
      // A slow phone hands over the second tap only once the new screen is drawn, so that wait is not counted.
      if (change === 'screen' && now() - last.time < SLOWEST_SCREEN_MS) last = { ...last, time: now() };
    },
    touched: (box) => void (lastBox = box),
    lifted: remember,
    lastTouched: () => (now() - last.time < ECHO_GAP_MS ? last.at : null),
    isEcho(at) {
      if (
        armed &&
        (!continuesBurst(armed.change, at) || now() - armed.time >= BURSTS[armed.change].longestMs)
      ) {
        armed = null;
      }
      remember(at);
      return armed !== null;
    },
  };
}
