import type { Posture, Stances } from '../rig';
import { reach } from './elaArm';
import { elaPosture } from './elaRig';

const SMILING = { eyes: 'open', mouth: 'smile' } as const;
const BEHIND = reach([-18, 33], [-22, 70]);
const AHEAD = reach([20, 33], [50, 56]);
const STRIDE = 27;
const STEP_MS = 300;
const LEGS_APART: Stances = { nearLeg: { rotate: -STRIDE }, farLeg: { rotate: STRIDE }, body: { y: 2 } };
const LEGS_PASS: Stances = { nearLeg: { rotate: 2 * STRIDE }, farLeg: { rotate: -2 * STRIDE } };
const STANDING: Stances = { nearLeg: { x: -14 }, farLeg: { x: 12 } };

/** Ela side-on. */
export const SIDE_POSTURES = {
  walk: elaPosture({
    view: 'side',
    near: BEHIND,
    far: AHEAD,
    face: SMILING,
    bounds: [-104, -346, 208, 360],
    stances: { ...LEGS_APART, waist: { rotate: 3 } },
    swing: { ms: STEP_MS, stances: { ...LEGS_PASS, nearArm: { rotate: -58 }, farArm: { rotate: 92 } } },
  }),
  carry: elaPosture({
    view: 'side',
    near: reach([18, 32], [58, 34]),
    far: reach([24, 26], [56, 24]),
    grip: { x: 34, y: 0 },
    face: SMILING,
    bounds: [-104, -346, 208, 360],
    stances: LEGS_APART,
    swing: { ms: STEP_MS, stances: LEGS_PASS },
  }),
  kneel: elaPosture({
    view: 'side',
    near: reach([30, 26], [68, 36], 'flat'),
    far: reach([14, 34], [34, 62]),
    grip: { x: 34, y: -6, size: 64 },
    face: SMILING,
    bounds: [-110, -314, 250, 328],
    stances: {
      body: { y: 40 },
      nearLeg: { rotate: 102, x: 6, y: 28 },
      farLeg: { rotate: 104, x: 24, y: 27 },
      waist: { rotate: 9 },
      head: { rotate: 6 },
      gaze: { y: 3 },
    },
    swing: { ms: 900, stances: { nearForearm: { rotate: -14 } } },
  }),
  throw: elaPosture({
    view: 'side',
    near: reach([42, 8], [82, -10], 'spread'),
    far: reach([-34, 20], [-60, 46]),
    grip: { x: 30, y: -18 },
    face: { eyes: 'open', mouth: 'open' },
    bounds: [-110, -348, 240, 362],
    stances: {
      nearLeg: { rotate: 38, x: -6 },
      farLeg: { rotate: -3, x: 14 },
      waist: { rotate: 6 },
      head: { rotate: -14, x: -4 },
    },
    swing: { ms: 600, stances: { nearArm: { rotate: 14 } } },
  }),
  pour: elaPosture({
    view: 'side',
    near: reach([36, 20], [76, 18]),
    far: BEHIND,
    grip: { x: 32, y: 20, size: 96, tip: 28 },
    face: SMILING,
    bounds: [-100, -346, 224, 360],
    stances: { ...STANDING, waist: { rotate: 7 }, head: { rotate: 3 }, gaze: { y: 3 } },
    swing: { ms: 700, stances: { nearForearm: { rotate: 9 } } },
  }),
  blow: elaPosture({
    view: 'side',
    near: reach([44, 20], [88, 2]),
    far: BEHIND,
    grip: { x: 16, y: -28, size: 72 },
    face: { eyes: 'shut', mouth: 'round' },
    bounds: [-104, -346, 224, 360],
    stances: { ...STANDING, waist: { rotate: 5 }, head: { rotate: -8 }, mouth: { x: 8 } },
    swing: { ms: 800, stances: { head: { x: 4, rotate: 2 } } },
  }),
} satisfies Record<string, Posture>;

export const RUNNING_ELA = elaPosture({
  view: 'side',
  near: reach([-32, 20], [-18, 54]),
  far: reach([36, 18], [72, 0], 'spread'),
  face: { eyes: 'open', mouth: 'open' },
  bounds: [-120, -360, 270, 374],
  stances: {
    body: { y: -8 },
    nearLeg: { rotate: -40, x: 10 },
    farLeg: { rotate: 62, x: -16, y: 6 },
    waist: { rotate: 11 },
    head: { rotate: -14 },
  },
});
