export type Point = { readonly x: number; readonly y: number };
export type Size = { readonly width: number; readonly height: number };
export type Box = Point & Size;

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Evenly spaced points at most `gap` apart, leaving out `from` and ending on `to`. */
export function pointsAlong(from: Point, to: Point, gap: number): Point[] {
  const count = Math.max(1, Math.ceil(distance(from, to) / gap));
  return Array.from({ length: count }, (_, index) => {
    const left = 1 - (index + 1) / count;
    return { x: to.x - (to.x - from.x) * left, y: to.y - (to.y - from.y) * left };
  });
}

export function centreOf(box: Box): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function boxAround(centre: Point, width: number, height: number = width): Box {
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

/** A negative amount grows the box. */
export function inset(box: Box, across: number, down: number = across): Box {
  return { x: box.x + across, y: box.y + down, width: box.width - 2 * across, height: box.height - 2 * down };
}

/** Zero for a point inside the box. */
export function distanceToBox(point: Point, box: Box): number {
  return distance(point, {
    x: clamp(point.x, box.x, box.x + box.width),
    y: clamp(point.y, box.y, box.y + box.height),
  });
}

export function contains(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

export function overlaps(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** The smallest box that holds both. */
export function boxHolding(a: Box, b: Box): Box {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return {
    x,
    y,
    width: Math.max(a.x + a.width, b.x + b.width) - x,
    height: Math.max(a.y + a.height, b.y + b.height) - y,
  };
}

/** The largest box of this shape that fits in the area, centred. */
export function fitInside(shape: Size, area: Box): Box {
  const scale = Math.min(area.width / shape.width, area.height / shape.height);
  return boxAround(centreOf(area), shape.width * scale, shape.height * scale);
}

/** The box as its own children see it. */
export function atOrigin({ width, height }: Size): Box {
  return { x: 0, y: 0, width, height };
}

/** The style that puts a view on this box of its parent. */
export function placeAt(box: Box): { position: 'absolute'; left: number; top: number } & Size {
  return { position: 'absolute', left: box.x, top: box.y, width: box.width, height: box.height };
}
