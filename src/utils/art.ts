import type { Box, Point } from './geometry';

/** A drawing as SVG markup, so that screens and the scripts that render pictures can share it. */
export type Art = { readonly box: Box; readonly markup: string };

/** `bounds` is the drawing's view box: x, y, width, height. Markup is always our own, never a user's text. */
export function art(bounds: readonly [number, number, number, number], ...shapes: string[]): Art {
  const [x, y, width, height] = bounds;
  return { box: { x, y, width, height }, markup: shapes.join('') };
}

export function viewBoxOf({ box }: Art): string {
  return `${box.x} ${box.y} ${box.width} ${box.height}`;
}

/** How a drawing meets a box of another shape. */
export const FITS = { contain: 'xMidYMid meet', cover: 'xMidYMid slice', stretch: 'none' } as const;

export type Fit = keyof typeof FITS;

/** Every line has round ends and corners, which it takes from the document. */
export function svgDocument({ box, markup }: Art, fit: Fit = 'contain'): string {
  const frame = `viewBox="0 0 ${box.width} ${box.height}" preserveAspectRatio="${FITS[fit]}"`;
  const shared = `transform="translate(${-box.x} ${-box.y})" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${frame}><g ${shared}>${markup}</g></svg>`;
}

/** A lone shape takes the transform itself, which saves an element. */
export function group(transform: string, ...shapes: string[]): string {
  const inside = shapes.join('');
  const lone = inside.lastIndexOf('<') === 0 && !inside.includes('transform');
  if (lone) return `${inside.slice(0, -2)} transform="${transform}"/>`;
  return inside && `<g transform="${transform}">${inside}</g>`;
}

/** The shapes, and their reflection across x = 0. */
export function mirrored(...shapes: string[]): string {
  return shapes.join('') + group('scale(-1 1)', ...shapes);
}

export function repeat(count: number, shape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => shape(index)).join('');
}

function seeThrough(opacity: number): string {
  return opacity < 1 ? ` opacity="${opacity}"` : '';
}

export function shape(path: string, fill: string, opacity: number = 1): string {
  return `<path d="${path}" fill="${fill}"${seeThrough(opacity)}/>`;
}

export function stroke(path: string, colour: string, width: number, opacity: number = 1): string {
  const pen = `stroke="${colour}" stroke-width="${width}"`;
  return `<path d="${path}" fill="none" ${pen}${seeThrough(opacity)}/>`;
}

/** A filled shape whose corners are rounded by an outline of its own colour. */
export function softShape(path: string, fill: string, softness: number): string {
  return `<path d="${path}" fill="${fill}" stroke="${fill}" stroke-width="${softness}"/>`;
}

export function oval(
  x: number,
  y: number,
  rx: number,
  ry: number,
  fill: string,
  opacity: number = 1,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"${seeThrough(opacity)}/>`;
}

export function dot(x: number, y: number, radius: number, fill: string, opacity: number = 1): string {
  return oval(x, y, radius, radius, fill, opacity);
}

function short(measure: number): number {
  return Math.round(measure * 100) / 100;
}

/** Circles of one size as path data, so that many can be one shape. */
function circlesPath(centres: readonly Point[], radius: number): string {
  const r = short(radius);
  const half = `a${r} ${r} 0 1 0`;
  const circle = `${half} ${2 * r} 0${half} ${-2 * r} 0z`;
  return centres.map(({ x, y }) => `M${short(x - r)} ${short(y)}${circle}`).join('');
}

export function circlePath(x: number, y: number, radius: number): string {
  return circlesPath([{ x, y }], radius);
}

/** One shape for all the dots, which is quicker to read and to paint. */
export function dots(centres: readonly Point[], radius: number, fill: string): string {
  return shape(circlesPath(centres, radius), fill);
}

export function places(count: number, placeOf: (index: number) => Point): Point[] {
  return Array.from({ length: count }, (_, index) => placeOf(index));
}

/** Evenly spaced, clockwise from the top. */
export function ringAround({ x, y }: Point, count: number, radius: number): Point[] {
  return places(count, (index) => {
    const turn = (index / count) * 2 * Math.PI;
    return { x: x + Math.sin(turn) * radius, y: y - Math.cos(turn) * radius };
  });
}

/** Flowers of five round petals, as two shapes in all. */
export function blossoms(centres: readonly Point[], radius: number, petal: string, middle: string): string {
  const petals = centres.flatMap((centre) => ringAround(centre, 5, radius * 0.6));
  return dots(petals, radius * 0.44, petal) + dots(centres, radius * 0.36, middle);
}

export function slab(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function star(x: number, y: number, radius: number, fill: string): string {
  const points = 'M0-10L3.1-4.2L9.5-3.1L4.9 1.6L5.9 8.1L0 5.2L-5.9 8.1L-4.9 1.6L-9.5-3.1L-3.1-4.2Z';
  return group(`translate(${x} ${y}) scale(${radius / 10})`, softShape(points, fill, 3));
}

/** A path about 75 wide, around the origin. */
export const CLOUD = 'M-36 8a11 11 0 0 1 3-22a18 18 0 0 1 31-9a15 15 0 0 1 25 8a12 12 0 0 1 5 23z';
