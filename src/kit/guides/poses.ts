import type { Size } from '@/utils/geometry';

export const ELA_POSES = [
  'rest',
  'wave',
  'talk',
  'point',
  'clap',
  'pat',
  'yawn',
  'sleep',
  'walk',
  'carry',
  'hold',
  'kneel',
  'jump',
  'throw',
  'pour',
  'umbrella',
  'giggle',
  'surprised',
  'hideEyes',
  'peekaboo',
  'eat',
  'blow',
  'rhymeOpen',
  'rhymeWiggle',
  'rhymeClose',
] as const;
export const BOBI_POSES = [
  'sit',
  'wag',
  'tilt',
  'sniff',
  'run',
  'roll',
  'stretch',
  'sleep',
  'walk',
  'drink',
  'shake',
  'bark',
  'pant',
  'paw',
  'jump',
  'dig',
  'hide',
] as const;

/** Each season is an outfit's name, so today's season can be given as it is. */
export const OUTFITS = ['spring', 'summer', 'autumn', 'winter', 'pyjamas'] as const;

export type ElaPose = (typeof ELA_POSES)[number];
export type BobiPose = (typeof BOBI_POSES)[number];
export type Outfit = (typeof OUTFITS)[number];

export type Facing = 'right' | 'left';

/** Resting boxes, in units common to both guides. Feet are on the bottom edge, and poses may reach outside. */
export const ELA_SHAPE: Size = { width: 200, height: 340 };
export const BOBI_SHAPE: Size = { width: 190, height: 210 };
