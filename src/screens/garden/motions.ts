import { type Frame, type Move, WOBBLE } from '@/kit/motion/moves';

/** Under reduce motion the thing dims for a moment instead. */
function motion(ms: number, ...frames: Frame[]): Move {
  return { frames: [{}, ...frames, {}], calmFrames: WOBBLE.calmFrames, ms };
}

/** How a thing moves where it stands, about its foot. Distances are points on the smallest phone. */
export const MOTIONS = {
  sway: motion(1200, { rotate: 6 }, { rotate: -5 }, { rotate: 2 }),
  bob: motion(900, { y: -4, scale: 1.1 }, { scale: 0.98 }),
  hop: motion(900, { y: -14 }, { scaleY: 0.92 }, { y: -8 }),
  leap: motion(1100, { scaleY: 0.85 }, { y: -44, scaleY: 1.06 }, { scaleY: 0.88 }),
  shake: motion(1500, { rotate: 10 }, { rotate: -10 }, { rotate: 9 }, { rotate: -7 }, { rotate: 4 }),
  dance: motion(
    2400,
    { rotate: -9, y: -7 },
    {},
    { rotate: 9, y: -7 },
    {},
    { rotate: -9, y: -7 },
    {},
    { rotate: 9, y: -7 },
  ),
  nudge: motion(1600, { x: -4 }, { x: 14, rotate: 5 }, { x: 8 }),
  flutter: motion(
    3000,
    { x: 8, y: -24, rotate: 8 },
    { x: -8, y: -38, rotate: -8 },
    { x: 6, y: -20, rotate: 6 },
  ),
  float: motion(4200, { y: -44, x: 4 }, { y: -66, x: -5 }, { y: -44, x: 4 }),
  swell: motion(4200, { scale: 1.22 }, { scale: 1.25 }, { scale: 1.2 }),
  grow: motion(1000, { scaleY: 0.88, scaleX: 1.03 }, { scaleY: 1.16, scaleX: 0.98 }),
} as const;

export type Motion = keyof typeof MOTIONS;
