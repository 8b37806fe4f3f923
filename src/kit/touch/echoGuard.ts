import { distance, type Point } from '@/utils/geometry';

/** A touch this soon after the last one, and this near it, belongs to the same burst of taps. */
export const ECHO_GAP_MS = 400;
export const ECHO_RADIUS = 48;
/** A child who keeps drumming on one spot is heard again after this long. */
const LONGEST_ECHO_MS = 3000;
const SLOWEST_SCREEN_MS = 1200;

export type EchoGuard = {
  readonly arm: () => void;
  readonly lifted: (at: Point) => void;
  /** Where a touch would be an echo right now, if anywhere. */
  readonly lastTouched: () => Point | null;
  /** Ask once for each touch-down. */
  readonly isEcho: (at: Point) => boolean;
};

/** Keeps the tail of a double tap from acting on whatever has just appeared under the finger. */
export function createEchoGuard(now: () => number): EchoGuard {
  let armedAt = -Infinity;
  let last = { at: { x: 0, y: 0 }, time: -Infinity };

  function remember(at: Point): void {
    last = { at, time: now() };
  }

  return {
    arm() {
      armedAt = now();
      // A slow phone hands over the second tap only once the new screen is drawn, so that wait is not counted.
      if (now() - last.time < SLOWEST_SCREEN_MS) last = { ...last, time: now() };
    },
    lifted: remember,
    lastTouched: () => (now() - last.time < ECHO_GAP_MS ? last.at : null),
    isEcho(at) {
      const sameBurst = now() - last.time < ECHO_GAP_MS && distance(last.at, at) <= ECHO_RADIUS;
      if (!sameBurst) armedAt = -Infinity;
      remember(at);
      return now() - armedAt < LONGEST_ECHO_MS;
    },
  };
}
