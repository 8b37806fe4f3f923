import { touches } from '@/kit/touch/touches';
import type { Point } from '@/utils/geometry';

/** No real finger has this id. */
const EARLY_FINGER = -1;

let earlyTouch: Point | undefined;

export function keepEarlyTouch(at: Point): void {
  earlyTouch = at;
}

/** Plays the last touch made on the still picture as a tap on the live screen. */
export function replayEarlyTouch(): void {
  if (!earlyTouch) return;
  touches.down(EARLY_FINGER, earlyTouch);
  touches.up(EARLY_FINGER, earlyTouch);
  earlyTouch = undefined;
}
