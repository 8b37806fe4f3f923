import { type Art, art, mirrored, stroke } from '@/utils/art';

import { flatten } from '../rig';
import { flesh, reach } from './elaArm';
import { SKIN_SHADE } from './elaHead';
import { elaPosture } from './elaRig';

const BARE_LEGS = art(
  [-70, -140, 140, 142],
  mirrored(
    flesh([
      ['M22-126l2 56', 26],
      ['M24-70v54', 23],
      ['M24-13l20 2', 22],
      ['M44-6l9 1', 11],
      ['M46-11l11-1', 7],
      ['M44-16l10-2', 6.5],
      ['M40-19l8-4', 6],
    ]),
    stroke('M19-74q5 5 11 0M51-8.5h5M50-14.5l5-1', SKIN_SHADE, 2),
  ),
);

const SPREAD = reach([32, 20], [68, 32], 'spread');

const BAREFOOT = elaPosture({
  view: 'front',
  near: SPREAD,
  far: SPREAD,
  legs: BARE_LEGS,
  bounds: [-165, -356, 330, 384],
  face: { eyes: 'open', mouth: 'open' },
  stances: {
    waist: { y: -50 },
    head: { scale: 0.8 },
    blink: { y: -6, scale: 1.18 },
    mouth: { y: 3 },
    nearForearm: { scale: 1.15 },
    farForearm: { scale: 1.15 },
  },
});

/** Ela with bare legs, spread arms and wide-set features, so that a small finger can tell her parts apart. */
export function barefootElaArt(): Art {
  return flatten(BAREFOOT);
}
