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
      farArm: { rotate: 96 },
      farForearm: { rotate: 52 },
    },
    swing: { ms: 340, stances: { farArm: { rotate: 90 }, farForearm: { rotate: 20 }, head: { rotate: 3 } } },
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
      farArm: { rotate: 48 },
      farForearm: { rotate: -84 },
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
    face: { eyes: 'happy', mouth: 'open' },
    stances: {
      head: { rotate: -4 },
      nearArm: { rotate: -4 },
      nearForearm: { rotate: 130 },
      farArm: { rotate: 4 },
      farForearm: { rotate: -130 },
    },
    swing: {
      ms: 260,
      stances: {
        waist: { y: -3 },
        head: { rotate: -1 },
        nearArm: { rotate: -24 },
        nearForearm: { rotate: 184 },
        farArm: { rotate: 24 },
        farForearm: { rotate: -184 },
      },
    },
  },
  pat: {
    ...STANDING,
    bounds: [-60, -350, 240, 362],
    face: { eyes: 'happy', mouth: 'smile' },
    stances: {
      feet: { x: 30 },
      waist: { rotate: 14 },
      head: { rotate: -8 },
      gaze: { x: 6, y: 2 },
      nearArm: { rotate: -140 },
      nearForearm: { rotate: 14 },
      farArm: { rotate: 34 },
      farForearm: { rotate: -30 },
    },
    swing: { ms: 380, stances: { nearArm: { rotate: -144 }, nearForearm: { rotate: -2 } } },
  },
  yawn: {
    ...STANDING,
    bounds: [-132, -350, 264, 362],
    face: { eyes: 'shut', mouth: 'yawn' },
    stances: {
      waist: { rotate: 2 },
      head: { rotate: 6, y: 2 },
      gaze: { y: -3 },
      nearArm: { rotate: 4, y: -3 },
      nearForearm: { rotate: 156, y: -10, scale: 1.15 },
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
    bounds: [-182, -190, 294, 202],
    face: { eyes: 'shut', mouth: 'smile' },
    stances: { head: { rotate: -52, scale: 0.88, x: -10 } },
  },
};
