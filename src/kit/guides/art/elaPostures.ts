import type { ElaPose } from '../poses';
import type { Posture } from '../rig';
import { sleepingEla, standingEla } from './elaRig';

const STANDING = {
  frame: 'standing',
  rig: standingEla('soft', 'soft'),
  bounds: [-104, -346, 208, 358],
} as const;
const NEAR_ARM_DOWN = { nearArm: { rotate: -30 }, nearForearm: { rotate: 12 } };
const FAR_ARM_DOWN = { farArm: { rotate: 30 }, farForearm: { rotate: -12 } };

export const ELA_POSTURES: Record<ElaPose, Posture> = {
  rest: {
    ...STANDING,
    face: { eyes: 'open', mouth: 'smile' },
    stances: { ...NEAR_ARM_DOWN, ...FAR_ARM_DOWN, head: { rotate: 2 } },
  },
  wave: {
    ...STANDING,
    rig: standingEla('soft', 'spread'),
    bounds: [-134, -350, 268, 362],
    face: { eyes: 'open', mouth: 'open' },
    stances: {
      ...NEAR_ARM_DOWN,
      waist: { rotate: 3 },
      head: { rotate: 5 },
      farArm: { rotate: 100 },
      farForearm: { rotate: 52 },
    },
    swing: { ms: 340, stances: { farArm: { rotate: 97 }, farForearm: { rotate: 26 }, head: { rotate: 3 } } },
  },
  talk: {
    ...STANDING,
    rig: standingEla('spread', 'soft'),
    bounds: [-126, -346, 252, 358],
    face: { eyes: 'open', mouth: 'open' },
    stances: {
      head: { rotate: -4 },
      nearArm: { rotate: -34 },
      nearForearm: { rotate: -78 },
      ...FAR_ARM_DOWN,
    },
    swing: {
      ms: 800,
      stances: { head: { rotate: 2 }, nearArm: { rotate: -28 }, nearForearm: { rotate: -62 } },
    },
  },
  point: {
    ...STANDING,
    rig: standingEla('pointing', 'soft'),
    bounds: [-148, -346, 296, 358],
    face: { eyes: 'open', mouth: 'open' },
    stances: {
      ...FAR_ARM_DOWN,
      waist: { rotate: 2 },
      head: { rotate: -6 },
      gaze: { x: 7, y: -1 },
      nearArm: { rotate: -104 },
      nearForearm: { rotate: -14 },
    },
    swing: { ms: 600, stances: { nearArm: { rotate: -97 }, nearForearm: { rotate: -26 } } },
  },
  clap: {
    ...STANDING,
    rig: standingEla('flat', 'flat'),
    face: { eyes: 'happy', mouth: 'open' },
    stances: {
      head: { rotate: -4 },
      nearArm: { rotate: 12, y: 3 },
      nearForearm: { rotate: 138 },
      farArm: { rotate: -12, y: 3 },
      farForearm: { rotate: -138 },
    },
    swing: {
      ms: 260,
      stances: {
        waist: { y: -3 },
        head: { rotate: -1 },
        nearArm: { rotate: -30, y: 3 },
        nearForearm: { rotate: 226 },
        farArm: { rotate: 30, y: 3 },
        farForearm: { rotate: -226 },
      },
    },
  },
  pat: {
    ...STANDING,
    rig: standingEla('flat', 'soft'),
    bounds: [-60, -350, 250, 362],
    face: { eyes: 'happy', mouth: 'smile' },
    stances: {
      feet: { x: 40 },
      waist: { rotate: 13 },
      head: { rotate: -9 },
      gaze: { x: 6, y: 2 },
      nearArm: { rotate: -140 },
      nearForearm: { rotate: 28 },
      farArm: { rotate: 34 },
      farForearm: { rotate: -30 },
    },
    swing: { ms: 380, stances: { nearArm: { rotate: -144 }, nearForearm: { rotate: 14 } } },
  },
  yawn: {
    ...STANDING,
    rig: standingEla('flat', 'soft'),
    bounds: [-132, -350, 264, 362],
    face: { eyes: 'shut', mouth: 'yawn' },
    stances: {
      waist: { rotate: 2 },
      head: { rotate: 6, y: 4 },
      nearArm: { rotate: -2, y: -3 },
      nearForearm: { rotate: 152, y: -11, scale: 1.1 },
      farArm: { rotate: 112 },
      farForearm: { rotate: 26 },
    },
    swing: {
      ms: 1100,
      stances: { waist: { rotate: 5 }, farArm: { rotate: 118 }, farForearm: { rotate: 14 } },
    },
  },
  sleep: {
    frame: 'lying',
    rig: sleepingEla,
    bounds: [-206, -204, 322, 216],
    face: { eyes: 'shut', mouth: 'smile' },
    stances: { head: { rotate: -42, scale: 0.88, y: -4 } },
  },
};
