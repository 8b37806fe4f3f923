import type { TouchNews } from '@/kit/touch/router';
import { distance } from '@/utils/geometry';

export const HOLD_MS = 2000;
/** Points that the holding finger may wander from where it came down. */
const HOLD_DRIFT = 96;

/** A hold is one finger alone, staying near the icon. A palm reaches the app as several fingers. */
export function keepsHold({ phase, finger, fingersDown }: TouchNews): boolean {
  const isDown = phase === 'down' || phase === 'move';
  return isDown && fingersDown === 1 && distance(finger.start, finger.at) <= HOLD_DRIFT;
}
