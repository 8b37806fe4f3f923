import type { Art } from '@/utils/art';

import { BOBI_POSTURES } from './art/bobiPostures';
import { ELA_POSTURES } from './art/elaPostures';
import { standingEla, STRIDING_LEGS } from './art/elaRig';
import type { BobiPose, ElaPose } from './poses';
import { type Extras, type Face, flatten, type Stances } from './rig';

/** Ela as one still drawing. Its origin is on the ground between her feet, and its box follows the pose. */
export function elaArt(pose: ElaPose): Art {
  return flatten(ELA_POSTURES[pose]);
}

/** Ela in a pose, with another face or some bones turned. */
export function alteredElaArt(pose: ElaPose, face?: Partial<Face>, stances?: Stances): Art {
  const posture = ELA_POSTURES[pose];
  return flatten({
    ...posture,
    face: { ...posture.face, ...face },
    stances: { ...posture.stances, ...stances },
  });
}

/** Ela at a run, which she only does in still pictures. */
export function runningElaArt(): Art {
  const { point } = ELA_POSTURES;
  const leaning = { waist: { rotate: 9 }, farArm: { rotate: 66 }, farForearm: { rotate: -40 } };
  return flatten({
    ...point,
    rig: standingEla('spread', 'soft', STRIDING_LEGS),
    stances: { ...point.stances, ...leaning, nearArm: { rotate: -112 } },
  });
}

/** Bobi as one still drawing, in the same units as Ela. */
export function bobiArt(pose: BobiPose, extras?: Extras): Art {
  return flatten(BOBI_POSTURES[pose], extras);
}
