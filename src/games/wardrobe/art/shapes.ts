import { blossoms, dot, FAMILIES, group, type Point, repeat, ringAround, shape, stroke } from '@/kit/pure';

import { DYES } from './dyes';

export const { green: GREEN, orange: ORANGE, purple: PURPLE, blue: BLUE, pink: PINK } = FAMILIES;
export const RED = { ...DYES.red, tint: FAMILIES.coral.tint };
export const YELLOW = { ...DYES.yellow, tint: '#FFF3C4' };
export const BROWN = { ...DYES.brown, tint: DYES.brown.light };
export const WHITE = DYES.white.base;
export const CREAM = '#FFF8EA';
export const SOOT = DYES.black.base;

export function at(x: number, y: number, ...shapes: string[]): string {
  return group(`translate(${x} ${y})`, ...shapes);
}

export function stitches(path: string, colour: string, width: number = 1.5): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="3 4"/>`;
}

/** A shape in one colour with a pattern that stops at its edge. The id must be unique within a drawing. */
export function patterned(id: string, path: string, fill: string, ...pattern: string[]): string {
  if (!pattern.some(Boolean)) return shape(path, fill);
  const clip = `<clipPath id="${id}"><path d="${path}"/></clipPath>`;
  return `${shape(path, fill)}${clip}<g clip-path="url(#${id})">${pattern.join('')}</g>`;
}

/** One shape at each place, given as x, y, x, y and so on. */
export function scatter(
  places: readonly number[],
  draw: (x: number, y: number, index: number) => string,
): string {
  return repeat(places.length / 2, (index) =>
    draw(places[index * 2] ?? 0, places[index * 2 + 1] ?? 0, index),
  );
}

export function ring(count: number, radius: number): Point[] {
  return ringAround({ x: 0, y: 0 }, count, radius);
}

export function flower(
  x: number,
  y: number,
  radius: number,
  petal: string,
  middle: string = YELLOW.base,
): string {
  return blossoms([{ x, y }], radius, petal, middle);
}

export function button(x: number, y: number, radius: number, fill: string, thread: string): string {
  return (
    dot(x, y, radius, fill) +
    stroke(`M${x - radius * 0.32} ${y}h.01M${x + radius * 0.32} ${y}h.01`, thread, radius * 0.36)
  );
}

function stamp(path: string, x: number, y: number, scale: number, fill: string): string {
  return group(`translate(${x} ${y}) scale(${scale})`, shape(path, fill));
}

export function heart(x: number, y: number, radius: number, fill: string): string {
  return stamp('M0 9C-16-1-8-14 0-5C8-14 16-1 0 9Z', x, y, radius / 10, fill);
}

export function bow(x: number, y: number, radius: number, fill: string, knot: string): string {
  const loops = 'M0 0C4-7 11-9 11 0S4 7 0 0C-4-7-11-9-11 0S-4 7 0 0Z';
  return group(`translate(${x} ${y}) scale(${radius / 10})`, shape(loops, fill), dot(0, 0, 2.8, knot));
}

export function twinkle(x: number, y: number, radius: number, fill: string): string {
  return stamp('M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10Z', x, y, radius / 10, fill);
}
