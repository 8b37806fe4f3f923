import { art, dot, group, oval, shape, softShape, stroke } from '@/utils/art';

import type { ElaPose } from '../poses';
import type { Posture } from '../rig';
import { type Arm, reach } from './elaArm';
import { ARM_ON_BLANKET, sleepingEla } from './elaBed';
import { type ElaPlan, elaPosture } from './elaRig';
import { SIDE_POSTURES } from './elaSidePostures';
import { CORAL } from './features';

const DOWN = reach([19, 33], [31, 69]);
const SMILING = { eyes: 'open', mouth: 'smile' } as const;
const TALKING = { eyes: 'open', mouth: 'open' } as const;
const LAUGHING = { eyes: 'happy', mouth: 'open' } as const;
const WIDE = [-148, -350, 296, 362] as const;

/** Facing the reader and smiling, with her arms down, but for what is given. */
function facing(plan: Partial<ElaPlan>): Posture {
  return elaPosture({
    view: 'front',
    near: DOWN,
    far: DOWN,
    face: SMILING,
    bounds: [-104, -346, 208, 358],
    ...plan,
  });
}

function both(arm: Arm): Pick<ElaPlan, 'near' | 'far'> {
  return { near: arm, far: arm };
}

/** Both arms turn at one joint, each the mirror of the other. */
function swingBoth(joint: 'Arm' | 'Forearm', degrees: number, ms: number): Posture['swing'] {
  return { ms, stances: { [`near${joint}`]: { rotate: degrees }, [`far${joint}`]: { rotate: -degrees } } };
}

const UMBRELLA = art(
  [-116, -356, 280, 320],
  group(
    'translate(88 -84) rotate(-21)',
    oval(0, -178, 138, 22, '#D2685B'),
    stroke('M0-280V22q0 14-11 14t-11-11', '#9A6844', 7),
    softShape(
      'M-140-176c8-122 272-122 280 0q-28-20-56 0q-28-20-56 0q-28-20-56 0q-28-20-56 0q-28-20-56 0z',
      CORAL,
      5,
    ),
    shape('M0-268q-70 20-84 92q28-20 56 0q4-60 28-92q70 20 84 92q-28-20-56 0q-4-60-28-92z', '#FFFBF2'),
    dot(0, -274, 8, '#F6CB5B'),
  ),
);

export const ELA_POSTURES: Record<ElaPose, Posture> = {
  ...SIDE_POSTURES,
  rest: facing({ stances: { head: { rotate: 2 } } }),
  wave: facing({
    far: reach([37, -4], [58, -36], 'spread'),
    face: TALKING,
    bounds: [-134, -350, 268, 362],
    stances: { waist: { rotate: 3 }, head: { rotate: 5 } },
    swing: { ms: 340, stances: { farForearm: { rotate: -28 } } },
  }),
  talk: facing({
    near: reach([15, 34], [44, 14], 'spread'),
    bounds: [-126, -346, 252, 358],
    stances: { head: { rotate: -4 } },
    swing: { ms: 800, stances: { head: { rotate: 6 }, nearForearm: { rotate: -16 } } },
  }),
  point: facing({
    near: reach([37, -9], [70, -27], 'pointing'),
    face: TALKING,
    bounds: WIDE,
    stances: { waist: { rotate: 2 }, head: { rotate: -6 }, gaze: { x: 7, y: -1 } },
    swing: { ms: 600, stances: { nearArm: { rotate: 7 } } },
  }),
  clap: facing({
    ...both(reach([2, 40], [-20, 10], 'flat')),
    face: LAUGHING,
    stances: { head: { rotate: -4 } },
    swing: swingBoth('Forearm', 58, 260),
  }),
  pat: facing({
    near: reach([22, -32], [57, -48], 'flat'),
    face: { eyes: 'happy', mouth: 'smile' },
    bounds: [-76, -350, 276, 362],
    stances: { feet: { x: 52 }, waist: { rotate: 4 }, head: { rotate: -13, x: -8 }, gaze: { x: 6, y: 2 } },
    swing: { ms: 380, stances: { nearForearm: { rotate: -14 } } },
  }),
  yawn: facing({
    near: reach([14, 20], [-14, -16], 'flat'),
    far: reach([36, -12], [62, -42]),
    face: { eyes: 'shut', mouth: 'yawn' },
    bounds: [-132, -350, 264, 362],
    stances: { waist: { rotate: 2 }, head: { rotate: 6, y: 4 } },
    swing: { ms: 1100, stances: { waist: { rotate: 3 } } },
  }),
  hold: facing({
    ...both(reach([22, 30], [-6, 50])),
    grip: { x: -28, y: -10, size: 78 },
    stances: { head: { rotate: -3 }, gaze: { y: 2 } },
  }),
  jump: facing({
    frame: 'jumping',
    ...both(reach([36, -6], [66, -30], 'spread')),
    face: LAUGHING,
    bounds: [-136, -392, 272, 404],
    stances: { body: { y: -44 }, nearLeg: { rotate: -10 }, farLeg: { rotate: 10 } },
    swing: { ms: 320, stances: { body: { y: 42 } } },
  }),
  umbrella: facing({
    frame: 'sheltering',
    near: reach([24, 26], [51, -2]),
    prop: UMBRELLA,
    bounds: [-116, -432, 280, 444],
    stances: { head: { rotate: -5 }, gaze: { x: 3, y: -3 } },
  }),
  giggle: facing({
    ...both(reach([12, 22], [-12, -12])),
    face: LAUGHING,
    bounds: [-116, -350, 232, 362],
    stances: { waist: { rotate: -3 }, head: { rotate: -4, y: 3 } },
    swing: { ms: 280, stances: { waist: { rotate: 6 } } },
  }),
  surprised: facing({
    ...both(reach([16, 20], [20, -24], 'flat')),
    face: { eyes: 'wide', mouth: 'round' },
  }),
  hideEyes: facing({
    ...both(reach([16, 4], [-7, -48], 'flat')),
    face: { eyes: 'shut', mouth: 'smile' },
    bounds: [-116, -350, 232, 362],
    stances: { head: { y: 8 }, waist: { rotate: -2 } },
    swing: { ms: 900, stances: { waist: { rotate: 4 } } },
  }),
  peekaboo: facing({
    ...both(reach([34, 2], [58, -44], 'spread')),
    face: { eyes: 'wide', mouth: 'open' },
    bounds: WIDE,
    stances: { waist: { rotate: 6 }, head: { rotate: 5 } },
  }),
  eat: facing({
    near: reach([16, 24], [-8, -8]),
    far: reach([18, 30], [-14, 46], 'flat'),
    grip: { x: -14, y: -10, size: 50 },
    face: { eyes: 'happy', mouth: 'round' },
    stances: { head: { rotate: 3 } },
    swing: { ms: 340, stances: { head: { y: 3 } } },
  }),
  rhymeOpen: facing({
    ...both(reach([32, 20], [68, 6], 'spread')),
    face: TALKING,
    bounds: WIDE,
  }),
  rhymeWiggle: facing({
    ...both(reach([26, 26], [40, -12], 'spread')),
    face: LAUGHING,
    bounds: WIDE,
    stances: { farForearm: { rotate: -26 } },
    swing: { ms: 260, stances: { nearForearm: { rotate: 26 }, farForearm: { rotate: 26 } } },
  }),
  rhymeClose: facing({
    ...both(reach([10, 34], [-24, 22])),
    face: { eyes: 'shut', mouth: 'smile' },
    bounds: WIDE,
    stances: { head: { rotate: 9, y: 3 } },
  }),
  sleep: {
    frame: 'lying',
    rig: sleepingEla,
    bounds: [-242, -280, 394, 292],
    face: { eyes: 'shut', mouth: 'smile' },
    stances: {
      head: { rotate: -36, scale: 0.88 },
      nearArm: { rotate: ARM_ON_BLANKET.atShoulder },
      nearForearm: { rotate: ARM_ON_BLANKET.atElbow },
    },
  },
};
