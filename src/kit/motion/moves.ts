/** A departure from where a view was laid out. Distances are points and `rotate` is clockwise degrees. */
export type Stance = {
  readonly x?: number;
  readonly y?: number;
  readonly rotate?: number;
  readonly scale?: number;
  readonly scaleX?: number;
  readonly scaleY?: number;
  readonly opacity?: number;
};

/** A move or a turn is added, and a scale replaces. */
export function movedBy(from: Stance = {}, by: Stance): Stance {
  const sum = (key: 'x' | 'y' | 'rotate'): number => (from[key] ?? 0) + (by[key] ?? 0);
  return { ...from, ...by, x: sum('x'), y: sum('y'), rotate: sum('rotate') };
}

/** A stance on the way through a move. Frames are evenly spaced unless `at`, from 0 to 1, places them. */
export type Frame = Stance & { readonly at?: number };

export type Easing = 'linear' | 'ease-in' | 'ease-out' | 'ease-in-out';

export type Move = {
  readonly frames: readonly Frame[];
  readonly ms: number;
  readonly delayMs?: number;
  /** During the delay the view keeps its `to` stance, and not the first frame. */
  readonly waitsInStance?: boolean;
  readonly easing?: Easing;
  readonly loop?: boolean;
  /** Played in place of `frames` under reduce motion. Left out, only the frames' fading is kept. */
  readonly calmFrames?: readonly Frame[];
  /** A new number plays the same move again. `useMove` sets it. */
  readonly take?: number;
};

export const WOBBLE: Move = {
  frames: [{}, { rotate: -7 }, { rotate: 6 }, {}],
  calmFrames: [{ opacity: 1 }, { opacity: 0.55 }, { opacity: 1 }],
  ms: 700,
};

export const HOP: Move = {
  frames: [{}, { y: -12, scale: 1.08 }, {}],
  calmFrames: WOBBLE.calmFrames,
  ms: 480,
};

export const APPEAR: Move = {
  frames: [{ opacity: 0, scale: 0.85 }, { opacity: 1 }],
  ms: 300,
  easing: 'ease-out',
};

export const FADE_IN: Move = { frames: [{ opacity: 0 }, { opacity: 1 }], ms: 300 };
