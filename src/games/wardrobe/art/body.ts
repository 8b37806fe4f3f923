import { type Box, group, oval, type Point, shape, slab, stroke } from '@/kit/pure';

import { at, CREAM, stitches } from './shapes';

/** The doll's own space: it stands on x = 0, with room for a hat above and wheels below. */
export const DOLL_BOUNDS: Box = { x: -95, y: 8, width: 190, height: 396 };
export const NECK: Point = { x: 0, y: 160 };
export const EYE_LEVEL = 113;
export const SHOULDER: Point = { x: 33, y: 185 };
export const HIP: Point = { x: 21, y: 268 };

export type Skin = { readonly base: string; readonly deep: string; readonly cheek: string };

/** Arms and sleeves are drawn hanging straight down from 0, 0. */
export function onArm(...shapes: string[]): string {
  return group(`translate(${SHOULDER.x} ${SHOULDER.y}) rotate(-31)`, ...shapes);
}

/** Legs, trousers and shoes are drawn upwards from the ground at 0, 0, with the toe to the right. */
export function onLeg(...shapes: string[]): string {
  return at(HIP.x, 394, ...shapes);
}

export function arm({ base, deep }: Skin): string {
  return [
    slab(-10, -8, 20, 86, 10, base),
    oval(0, 76, 12, 13, base),
    group('rotate(35 -10 72)', oval(-11, 73, 5, 8, base)),
    stroke('M0 83v5M6 81l1 5', deep, 1.4),
    stitches('M-8 42q8 3 16 0', deep),
  ].join('');
}

export function leg({ base, deep }: Skin): string {
  return [
    slab(-12, -134, 24, 124, 10, base),
    shape('M-12-26H12Q28-22 28-11Q28-5 20-5H-5Q-12-5-12-12Z', base),
    stroke('M22-15h4M22-11h5', deep, 1.3),
    stitches('M-9-72q9 3 18 0', deep),
  ].join('');
}

/** The vest is sewn on, so a doll is dressed even halfway through a change. */
export function trunk({ deep }: Skin): string {
  return slab(-13, 150, 26, 32, 8, deep) + shape('M-15 170Q0 182 15 170L30 174L32 262H-32L-30 174Z', CREAM);
}
