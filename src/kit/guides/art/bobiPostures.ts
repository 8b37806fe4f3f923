import type { BobiPose } from '../poses';
import type { Posture, Stances } from '../rig';
import { curledBobi, seatedBobi, standingBobi, upturnedBobi } from './bobiRig';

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

export const BOBI_POSTURES: Record<BobiPose, Posture> = {
  sit: { ...SEATED, face: { eyes: 'open', mouth: 'smile' }, stances: { head: { rotate: -3 } } },
  wag: {
    ...SEATED,
    face: { eyes: 'open', mouth: 'open' },
    stances: { head: { rotate: -7 }, tail: { rotate: 18 }, farEar: { rotate: 16 }, nearEar: { rotate: -16 } },
    swing: {
      ms: 230,
      stances: {
        head: { rotate: -5 },
        tail: { rotate: -16 },
        farEar: { rotate: 9 },
        nearEar: { rotate: -9 },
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
    stances: {
      ...legs(-4, -26, -6, -22, -8),
      trunk: { rotate: 11, y: 6 },
      collar: { rotate: 40, x: -2, y: 16, scale: 0.8 },
      head: { rotate: 30, x: 8, y: 34 },
      nearEar: { rotate: -42 },
      tail: { rotate: 8 },
    },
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
        head: { rotate: -3 },
        nearEar: { rotate: 14 },
        tail: { rotate: 0 },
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
      stances: { ...legs(-8, 20, 24, 34), trunk: { rotate: 4, scale: 0.94 }, tail: { rotate: 18 } },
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
