import type { Art } from '@/utils/art';

import { BOBI_POSTURES } from './art/bobiPostures';
import { ELA_POSTURES } from './art/elaPostures';
import type { BobiPose, ElaPose } from './poses';
import { type Extras, flatten } from './rig';

/** Ela as one still drawing. Its origin is on the ground between her feet, and its box follows the pose. */
export function elaArt(pose: ElaPose): Art {
  return flatten(ELA_POSTURES[pose]);
}

/** Bobi as one still drawing, in the same units as Ela. */
export function bobiArt(pose: BobiPose, extras?: Extras): Art {
  return flatten(BOBI_POSTURES[pose], extras);
}
