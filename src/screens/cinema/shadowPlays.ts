import type { BobiPose } from '@/kit/guides/poses';
import type { Effect } from '@/kit/sound/library';

/** Where an actor's feet are at the end of a beat: from the middle of the sheet, and above its floor. */
export type Place = readonly [x: number, up: number];

export type Beat = {
  readonly pose: BobiPose;
  readonly bobi: Place;
  readonly partner: Place;
  /** How high the partner's path arches on its way there. */
  readonly arch?: number;
  readonly effect?: Effect;
};

/** Each play is named for Bobi's partner in it, and has a line of the same name. */
export const PARTNERS = ['ball', 'butterfly', 'rabbit'] as const;

export type Partner = (typeof PARTNERS)[number];

export const BEAT_MS = 1100;

export const PLAYS: Record<Partner, readonly Beat[]> = {
  ball: [
    { pose: 'tilt', bobi: [-70, 0], partner: [90, 0] },
    { pose: 'stretch', bobi: [-70, 0], partner: [46, 0], arch: 60, effect: 'bounce' },
    { pose: 'jump', bobi: [-40, 0], partner: [44, 116], effect: 'kick' },
    { pose: 'run', bobi: [0, 0], partner: [108, 0], arch: 50, effect: 'bounce' },
    { pose: 'sit', bobi: [0, 0], partner: [0, 112], arch: 50, effect: 'kick' },
    { pose: 'paw', bobi: [0, 0], partner: [4, 112], arch: 20, effect: 'bark' },
  ],
  butterfly: [
    { pose: 'sleep', bobi: [-60, 0], partner: [90, 90] },
    { pose: 'tilt', bobi: [-64, 0], partner: [10, 84], arch: -30, effect: 'twinkle' },
    { pose: 'walk', bobi: [-24, 0], partner: [90, 50], arch: 30 },
    { pose: 'jump', bobi: [10, 0], partner: [104, 104], effect: 'hop' },
    { pose: 'sit', bobi: [0, 0], partner: [4, 98], arch: 20, effect: 'twinkle' },
    { pose: 'pant', bobi: [0, 0], partner: [4, 98], effect: 'pant' },
  ],
  rabbit: [
    { pose: 'sniff', bobi: [-76, 0], partner: [50, 0] },
    { pose: 'tilt', bobi: [-76, 0], partner: [76, 0], arch: 56, effect: 'hop' },
    { pose: 'jump', bobi: [-52, 0], partner: [76, 0], effect: 'hop' },
    { pose: 'stretch', bobi: [-40, 0], partner: [96, 0], arch: 56, effect: 'hop' },
    { pose: 'jump', bobi: [-16, 0], partner: [96, 40], effect: 'hop' },
    { pose: 'wag', bobi: [-30, 0], partner: [70, 0], effect: 'bark' },
  ],
};
