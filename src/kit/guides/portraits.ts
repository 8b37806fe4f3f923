import type { Art } from '@/utils/art';

import { BOBI_POSTURES } from './art/bobiPostures';
import { ELA_POSTURES } from './art/elaPostures';
import { RUNNING_ELA } from './art/elaSidePostures';
import type { BobiPose, ElaPose } from './poses';
import { type Extras, type Face, flatten, type Stances } from './rig';

/** Ela as one still drawing. Its origin is on the ground between her feet, and its box follows the pose. */
export function elaArt(pose: ElaPose, extras?: Extras): Art {
  return flatten(ELA_POSTURES[pose], extras);
}

/** Ela in a pose, with another face or some bones turned. */
export function alteredElaArt(pose: ElaPose, face?: Partial<Face>, stances?: Stances, extras?: Extras): Art {
  const posture = ELA_POSTURES[pose];
  return flatten(
    { ...posture, face: { ...posture.face, ...face }, stances: { ...posture.stances, ...stances } },
    extras,
  );
}

/** Ela at a run, which she only does in still pictures. */
export function runningElaArt(): Art {
  return flatten(RUNNING_ELA);
}

/** Bobi as one still drawing, in the same units as Ela. */
export function bobiArt(pose: BobiPose, extras?: Extras): Art {
  return flatten(BOBI_POSTURES[pose], extras);
}
