import { dot, group, oval, repeat, shape, slab, softShape, stroke } from '@/kit/pure';

import { at, BROWN, SOOT, WHITE, YELLOW } from './sewing';

/** Spread evenly, with no rows to be seen. */
export function shower(
  count: number,
  depth: number,
  draw: (x: number, y: number, index: number) => string,
): string {
  return repeat(count, (index) =>
    draw(Math.round(((index * 0.618) % 1) * 370 - 185), Math.round((index / count) * depth), index),
  );
}

export function cloud(x: number, y: number, size: number, fill: string): string {
  return group(
    `translate(${x} ${y}) scale(${size})`,
    slab(-38, -6, 76, 24, 12, fill),
    dot(-12, -8, 17, fill),
    dot(12, -3, 14, fill),
  );
}

export function hills(far: string, near: string): string {
  return (
    shape('M-190 286Q-110 246-20 284T190 268V400H-190Z', far) +
    shape('M-190 330Q-60 300 40 326T190 318V400H-190Z', near)
  );
}

export function sun(x: number, y: number): string {
  return dot(x, y, 33, YELLOW.tint, 0.7) + dot(x, y, 23, YELLOW.base);
}

export function fir(x: number, y: number): string {
  return at(
    x,
    y,
    slab(-4, 0, 8, 14, 2, BROWN.base),
    softShape('M0-66L17-36H9L25-4H-25L-9-36H-17Z', '#5A9E86', 6),
    softShape('M0-67L11-47Q0-41-11-47Z', WHITE, 6),
  );
}

export function balloon(x: number, y: number, fill: string): string {
  return at(
    x,
    y,
    stroke('M0 24q-7 24 0 44t0 40', WHITE, 1.8),
    softShape('M0 21l4 6h-8Z', fill, 2),
    oval(0, 0, 19, 23, fill),
    oval(-7, -9, 4, 6, WHITE, 0.5),
  );
}

export function bee(x: number, y: number): string {
  return at(
    x,
    y,
    oval(-4, -11, 6, 9, WHITE),
    oval(5, -11, 5, 8, WHITE),
    oval(0, 0, 14, 10, YELLOW.base),
    stroke('M-6-7V7M1-8V8', SOOT, 3.6),
    dot(8, -2, 1.6, SOOT),
  );
}
