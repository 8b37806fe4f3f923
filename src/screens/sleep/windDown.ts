import type { BobiPose, ElaPose } from '@/kit/guides/poses';
import { clamp } from '@/utils/geometry';
import type { Moment } from '@/utils/moment';

export const DIMMING_MS = 180_000;
export const MUSIC_FADE_MS = 10_000;
/** From here on nothing moves, sounds or counts. */
export const ASLEEP_MS = DIMMING_MS + MUSIC_FADE_MS;
const DARKEST = 0.85;

/** The steady clock may stop while the phone sleeps, and the wall clock may be set back, so the further one counts. */
export function timeBetween(start: Moment, now: Moment): number {
  return Math.max(now.wall - start.wall, now.steady - start.steady);
}

export function dimnessAt(ms: number): number {
  return DARKEST * clamp(ms / DIMMING_MS, 0, 1);
}

export type Poses = { readonly ela: ElaPose; readonly bobi: BobiPose };

/** They say good night, yawn and stretch, and lie down one after the other. */
export function posesAt(ms: number): Poses {
  return {
    ela: ms < 9000 ? 'rest' : ms < 13_000 ? 'yawn' : 'sleep',
    bobi: ms < 7000 ? 'sit' : ms < 11_000 ? 'stretch' : 'sleep',
  };
}
