import { centreOf, clamp, distance, type Point } from '@/utils/geometry';

import type { GardenLayout } from './layout';

/** A slide shorter than this is a tap. */
const SHORTEST_FLICK = 20;
const FLICK_REACH = 4;
/** Points a millisecond, on the smallest phone. */
const BOBI_SPEED = 0.19;

/** Where the ball's centre comes to rest: along the flick, or, for a tap, always at the far side of the lawn. */
export function landingSpot({ ball, lawn, ela, bobi }: GardenLayout, flick: Point): Point {
  const home = centreOf(ball);
  const flicked = Math.hypot(flick.x, flick.y) >= SHORTEST_FLICK;
  const aim = flicked
    ? { x: home.x + flick.x * FLICK_REACH, y: home.y + flick.y * FLICK_REACH }
    : { x: lawn.x + lawn.width * 0.11, y: lawn.y };
  // A ball that would stop among the guides rolls on, until Bobi has room beside Ela to pick it up.
  const x = aim.x < bobi.x + bobi.width ? Math.min(aim.x, ela.x - bobi.width) : aim.x;
  return { x: clamp(x, lawn.x, lawn.x + lawn.width), y: clamp(aim.y, lawn.y, lawn.y + lawn.height) };
}

export type Chase = {
  /** From Bobi's seat to where his nose meets the ball. */
  readonly by: Point;
  readonly facing: 'left' | 'right';
  readonly ms: number;
};

export function chaseTo({ bobi, ball, unit }: GardenLayout, spot: Point): Chase {
  const seat = { x: centreOf(bobi).x, y: bobi.y + bobi.height };
  const facing = spot.x < seat.x ? 'left' : 'right';
  const nose = bobi.width * 0.8 * (facing === 'left' ? -1 : 1);
  const stop = { x: spot.x - nose, y: spot.y + ball.height * 0.35 };
  const ms = clamp(distance(seat, stop) / (BOBI_SPEED * unit), 600, 1800);
  return { by: { x: stop.x - seat.x, y: stop.y - seat.y }, facing, ms };
}

/** Where Bobi's mouth is as he gets back to his seat. */
export function dropSpot({ bobi }: GardenLayout, { facing }: Chase): Point {
  const { x, y } = centreOf(bobi);
  return { x: x + bobi.width * 0.45 * (facing === 'left' ? 1 : -1), y: y + bobi.height * 0.12 };
}
