import type { Point } from './geometry';

// An outline is an SVG path of absolute M, L, Q and C steps, so every pair of numbers in it is a point.
const POINT = /(-?[\d.]+) (-?[\d.]+)/g;
const STRAIGHTS_PER_CURVE = 8;

function moved(outline: string, move: (point: Point) => Point): string {
  return outline.replace(POINT, (_, across: string, down: string) => {
    const { x, y } = move({ x: Number(across), y: Number(down) });
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
}

export function placeOutline(
  outline: string,
  x: number,
  y: number,
  across: number,
  down: number = across,
): string {
  return moved(outline, (point) => ({ x: x + point.x * across, y: y + point.y * down }));
}

export function ovalOutline(x: number, y: number, across: number, down: number = across): string {
  const circle = 'M1 0C1 .55 .55 1 0 1C-.55 1 -1 .55 -1 0C-1 -.55 -.55 -1 0 -1C.55 -1 1 -.55 1 0Z';
  return placeOutline(circle, x, y, across, down);
}

function alongCurve([first, ...rest]: readonly Point[], share: number): Point {
  let last = first ?? { x: 0, y: 0 };
  if (rest.length === 0) return last;
  const between = rest.map((next) => {
    const point = { x: last.x + (next.x - last.x) * share, y: last.y + (next.y - last.y) * share };
    last = next;
    return point;
  });
  return alongCurve(between, share);
}

export function polygonOf(outline: string): Point[] {
  const corners: Point[] = [];
  for (const step of outline.match(/[MLQC][^A-Z]+/g) ?? []) {
    const points = [...step.matchAll(POINT)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
    const curve = [...corners.slice(-1), ...points];
    const straights = points.length > 1 ? STRAIGHTS_PER_CURVE : 1;
    for (let done = 1; done <= straights; done++) corners.push(alongCurve(curve, done / straights));
  }
  return corners;
}

export function encloses(polygon: readonly Point[], { x, y }: Point): boolean {
  const crossed = polygon.filter((from, index) => {
    const to = polygon[(index + 1) % polygon.length] ?? from;
    return from.y > y !== to.y > y && x < from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y);
  });
  return crossed.length % 2 === 1;
}
