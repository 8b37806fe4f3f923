import type { Size } from '@/utils/geometry';

export const ELA_POSES = ['rest', 'wave', 'talk', 'point', 'clap', 'pat', 'yawn', 'sleep'] as const;
export const BOBI_POSES = ['sit', 'wag', 'tilt', 'sniff', 'run', 'roll', 'stretch', 'sleep'] as const;

export type ElaPose = (typeof ELA_POSES)[number];
export type BobiPose = (typeof BOBI_POSES)[number];

export type Facing = 'right' | 'left';

/** Resting boxes, in units common to both guides. Feet are on the bottom edge, and poses may reach outside. */
export const ELA_SHAPE: Size = { width: 200, height: 340 };
export const BOBI_SHAPE: Size = { width: 190, height: 210 };
