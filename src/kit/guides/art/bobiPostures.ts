import { art, dot, group, oval, shape } from '@/utils/art';

import type { BobiPose } from '../poses';
import { bone, type Posture, type Stances } from '../rig';
import { frontHead } from './bobiHead';
import { curledBobi, hiddenBobi, seatedBobi, standingBobi, upturnedBobi, wavingBobi } from './bobiRig';

const SEATED = { frame: 'seated', rig: seatedBobi, bounds: [-112, -210, 224, 222] } as const;
const STANDING = { frame: 'standing', rig: standingBobi } as const;

function legs(fore: number, farFore: number, hind: number, farHind: number, foreDrop: number = 0): Stances {
  return {
    foreleg: { rotate: fore, y: foreDrop },
    farForeleg: { rotate: farFore, y: foreDrop },
    hindLeg: { rotate: hind },
    farHindLeg: { rotate: farHind },
  };
}

const NOSE_DOWN: Stances = {
  ...legs(-4, -26, -6, -22, -8),
  trunk: { rotate: 11, y: 6 },
  collar: { rotate: 40, x: -2, y: 16, scale: 0.8 },
  head: { rotate: 30, x: 8, y: 34 },
  nearEar: { rotate: -42 },
  tail: { rotate: 8 },
};

const SPRAY = art(
  [-172, -172, 344, 200],
  ...[-84, -60, -36, -8, 20, 76, 94].map((turn, index) =>
    group(
      `rotate(${turn}) translate(0 ${index % 2 ? -146 : -154})`,
      shape('M0 12c-14-18-6-24 0-24s14 6 0 24z', '#6DB9E4'),
    ),
  ),
);

const SOIL = '#A9764F';
const HOLE = art([-56, -14, 112, 28], oval(0, 0, 54, 12, SOIL), oval(0, 1, 42, 8, '#74502F'));
const FLYING_SOIL = art(
  [-66, -64, 100, 72],
  shape('M-62 6q10-28 36-26t34 26z', SOIL),
  dot(-4, -36, 6, SOIL),
  dot(-30, -54, 5, SOIL),
  dot(-54, -38, 4, SOIL),
);

export const BOBI_POSTURES: Record<BobiPose, Posture> = {
  sit: { ...SEATED, face: { eyes: 'open', mouth: 'smile' }, stances: { head: { rotate: -3 } } },
  wag: {
    ...SEATED,
    face: { eyes: 'open', mouth: 'open' },
    stances: { head: { rotate: -7 }, tail: { rotate: 18 }, farEar: { rotate: 16 }, nearEar: { rotate: -16 } },
    swing: {
      ms: 230,
      stances: {
        head: { rotate: -4 },
        tail: { rotate: -16 },
      },
    },
  },
  tilt: {
    ...SEATED,
    face: { eyes: 'open', mouth: 'smile' },
    stances: {
      head: { rotate: 19, x: -5 },
      farEar: { rotate: 30 },
      nearEar: { rotate: -12 },
      tail: { rotate: 8 },
    },
  },
  sniff: {
    ...STANDING,
    bounds: [-120, -170, 264, 182],
    face: { eyes: 'shut', mouth: 'smile' },
    stances: NOSE_DOWN,
    swing: { ms: 300, stances: { head: { rotate: 25, x: 10, y: 33 }, tail: { rotate: -10 } } },
  },
  run: {
    ...STANDING,
    bounds: [-140, -204, 280, 216],
    face: { eyes: 'open', mouth: 'open' },
    stances: {
      ...legs(-52, -72, 66, 44),
      trunk: { rotate: -5, y: -6 },
      collar: { rotate: 8, scale: 0.85 },
      head: { rotate: 2 },
      nearEar: { rotate: 46 },
      tail: { rotate: -22 },
    },
    swing: {
      ms: 190,
      stances: {
        ...legs(32, 10, -34, -14),
        trunk: { rotate: 4, y: 2 },
        nearEar: { rotate: 14 },
      },
    },
  },
  roll: {
    frame: 'upturned',
    rig: upturnedBobi,
    bounds: [-150, -140, 312, 156],
    face: { eyes: 'happy', mouth: 'open' },
    stances: {
      ...legs(4, 10, 40, 22),
      trunk: { scale: 0.94 },
      head: { rotate: -48, scale: 0.92, y: -6 },
      collar: { rotate: -62, scale: 0.85 },
      farEar: { rotate: 62 },
      nearEar: { rotate: -186 },
      tail: { rotate: 40 },
    },
    swing: {
      ms: 380,
      stances: { foreleg: { rotate: -10 }, hindLeg: { rotate: 22 }, tail: { rotate: 18 } },
    },
  },
  stretch: {
    ...STANDING,
    bounds: [-112, -176, 264, 188],
    face: { eyes: 'happy', mouth: 'open' },
    stances: {
      foreleg: { rotate: -111, x: 28, y: 5 },
      farForeleg: { rotate: -113, x: 32, y: -5 },
      hindLeg: { rotate: -16, y: 6 },
      farHindLeg: { rotate: -32, y: 2 },
      trunk: { rotate: 27, x: -6, y: 16 },
      collar: { rotate: -14, scale: 0.8, x: 6, y: -2 },
      head: { rotate: -38, x: 8, y: -4 },
      nearEar: { rotate: 4 },
      tail: { rotate: 6 },
    },
    swing: { ms: 520, stances: { head: { rotate: -43, x: 8, y: -4 }, tail: { rotate: -14 } } },
  },
  walk: {
    ...STANDING,
    bounds: [-116, -192, 244, 204],
    face: { eyes: 'open', mouth: 'smile' },
    stances: {
      ...legs(-22, 20, 22, -20),
      trunk: { y: 2 },
      collar: { rotate: 8, scale: 0.85 },
      nearEar: { rotate: 6 },
    },
    swing: { ms: 260, stances: { ...legs(22, -20, -20, 22), tail: { rotate: 14 } } },
  },
  drink: {
    ...STANDING,
    bounds: [-120, -170, 268, 190],
    face: { eyes: 'happy', mouth: 'open' },
    stances: {
      ...NOSE_DOWN,
      head: { rotate: 20, x: 14, y: 34 },
      nearEar: { rotate: -26 },
      mouth: { rotate: -22, scaleY: 1.25 },
    },
    swing: { ms: 220, stances: { mouth: { rotate: -22, scaleY: 0.7 }, tail: { rotate: -8 } } },
  },
  shake: {
    frame: 'shaking',
    rig: (face, extras) => [bone('spray', 10, -100, SPRAY), ...standingBobi(face, extras, frontHead)],
    bounds: [-162, -274, 344, 286],
    face: { eyes: 'happy', mouth: 'smile' },
    stances: {
      ...legs(-10, -20, 14, 4),
      collar: { scale: 0.85, y: 4 },
      head: { rotate: -14, y: 4 },
      farEar: { rotate: 62 },
      nearEar: { rotate: -62 },
      tail: { rotate: -12 },
    },
    swing: {
      ms: 180,
      stances: { head: { rotate: 14, y: 4 }, tail: { rotate: 18 }, spray: { scale: 1.08, rotate: 5 } },
    },
  },
  bark: {
    ...STANDING,
    bounds: [-112, -204, 240, 216],
    face: { eyes: 'happy', mouth: 'open' },
    stances: {
      ...legs(-6, -14, 18, 6),
      trunk: { rotate: -4 },
      collar: { scale: 0.85 },
      head: { rotate: -22 },
      mouth: { scale: 1.3 },
      nearEar: { rotate: 30 },
      tail: { rotate: 14 },
    },
    swing: {
      ms: 260,
      stances: { head: { rotate: -10 }, mouth: { scale: 1.3, scaleY: 0.4 }, tail: { rotate: -4 } },
    },
  },
  pant: {
    ...SEATED,
    face: { eyes: 'happy', mouth: 'open' },
    stances: { head: { rotate: 5 }, mouth: { scale: 1.15, scaleY: 1.35 }, tail: { rotate: 10 } },
    swing: { ms: 220, stances: { head: { rotate: 5, y: 3 }, mouth: { scale: 1.15, scaleY: 1.1 } } },
  },
  paw: {
    ...SEATED,
    frame: 'waving',
    rig: wavingBobi,
    face: { eyes: 'open', mouth: 'open' },
    stances: { head: { rotate: 11, x: 4 }, farEar: { rotate: 26 }, foreleg: { rotate: -44, scale: 1.1 } },
    swing: { ms: 320, stances: { foreleg: { rotate: -70, scale: 1.1 }, tail: { rotate: 16 } } },
  },
  jump: {
    ...STANDING,
    bounds: [-140, -260, 270, 272],
    face: { eyes: 'happy', mouth: 'open' },
    stances: {
      ...legs(-44, -62, 52, 34),
      trunk: { rotate: -28, y: -44 },
      collar: { rotate: 16, scale: 0.85 },
      head: { rotate: 14 },
      nearEar: { rotate: 56 },
    },
    swing: { ms: 320, stances: { trunk: { rotate: -20, y: -8 }, nearEar: { rotate: 90 } } },
  },
  dig: {
    frame: 'digging',
    rig: (face, extras) => [
      bone('hole', 56, 2, HOLE),
      bone('soil', -92, 0, FLYING_SOIL),
      ...standingBobi(face, extras),
    ],
    bounds: [-160, -180, 312, 198],
    face: { eyes: 'open', mouth: 'smile' },
    stances: {
      ...legs(-62, -26, -12, -28, -14),
      trunk: { rotate: 20, y: 8 },
      collar: { scale: 0.8 },
      head: { rotate: -2, x: 8, y: -2 },
      nearEar: { rotate: -8 },
    },
    swing: {
      ms: 180,
      stances: {
        foreleg: { rotate: -20, y: -14 },
        farForeleg: { rotate: -72, y: -14 },
        tail: { rotate: -18 },
      },
    },
  },
  hide: {
    frame: 'hidden',
    rig: hiddenBobi,
    bounds: [-62, -168, 124, 180],
    face: { eyes: 'shut', mouth: 'smile' },
    stances: { tail: { rotate: -8 } },
    swing: { ms: 260, stances: { tail: { rotate: -56 } } },
  },
  sleep: {
    frame: 'curled',
    rig: curledBobi,
    bounds: [-124, -120, 228, 132],
    face: { eyes: 'shut', mouth: 'smile' },
    stances: {
      head: { rotate: -8, scale: 0.92 },
      collar: { rotate: -70, scale: 0.85 },
      farEar: { rotate: -2 },
      nearEar: { rotate: 10 },
    },
  },
};
