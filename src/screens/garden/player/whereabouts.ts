import type { Facing } from '@/kit/guides/poses';
import type { Speaker } from '@/kit/voice/line';
import { footedAt } from '@/utils/framing';
import { type Box, clamp, type Point } from '@/utils/geometry';

import { footOf } from '../layout';
import { figureBox, freeSpotNear } from '../standing';
import type { GardenState, Piece, Subject, Trip, World } from './state';
import type { Where } from './steps';

export function isGuide(subject: string): subject is Speaker {
  return subject === 'ela' || subject === 'bobi';
}

export function isPiece(state: GardenState, subject: string): subject is Piece {
  return subject in state.pieces;
}

export function facingOf(direction: number): Facing {
  return direction < 0 ? 'left' : 'right';
}

export function pointOnTrip({ from, to, since, ms }: Trip, now: number): Point {
  const done = ms > 0 ? clamp((now - since) / ms, 0, 1) : 1;
  return done === 1 ? to : { x: from.x + (to.x - from.x) * done, y: from.y + (to.y - from.y) * done };
}

/** Where it is, or will be once it arrives. */
export function boxOf(state: GardenState, { layout }: World, subject: Where['of']): Box {
  if (isGuide(subject)) return figureBox(layout, subject, state[subject].trip.to);
  if (subject === 'lawn') return footedAt(state.lawnSpot.x, state.lawnSpot.y, layout.ball);
  if (!isPiece(state, subject)) return layout[subject];
  const { x, y } = state.pieces[subject].trip.to;
  return footedAt(x, y, layout[subject === 'crop' ? 'ball' : subject]);
}

/** The side that it is played from, as -1 or 1: where a guide faces, and otherwise toward the open lawn. */
export function sideOf(state: GardenState, world: World, subject: Where['of']): number {
  if (isGuide(subject)) return state[subject].facing === 'left' ? -1 : 1;
  return footOf(boxOf(state, world, subject)).x < world.layout.meetingPoint.x ? 1 : -1;
}

export function pointOf(state: GardenState, world: World, { of, up, out }: Where): Point {
  const box = boxOf(state, world, of);
  const { x, y } = footOf(box);
  return { x: x + sideOf(state, world, of) * out * world.layout.unit, y: y - up * box.height };
}

/** The foot of a piece that this guide carries, in Ela's hands or Bobi's mouth. */
export function gripOf(state: GardenState, world: World, who: Speaker, feet: Point): Point {
  const { width, height } = figureBox(world.layout, who, feet);
  // While it is in use it is held out, and leaves the guide's middle for a touch on the guide.
  const reach = who === 'ela' && state.chosen ? width * 0.2 : world.layout.ball.width * 0.6;
  return { x: feet.x + sideOf(state, world, who) * reach, y: feet.y - height * 0.15 };
}

/** The thing, and the grass on the side that it is played from. */
export function roomAround(state: GardenState, world: World, subject: Subject): Box {
  const box = boxOf(state, world, subject);
  const extra = 60 * world.layout.unit;
  return { ...box, x: box.x - (sideOf(state, world, subject) < 0 ? extra : 0), width: box.width + extra };
}

/** Where a guide stands to play with something. */
export function spotBeside(state: GardenState, world: World, who: Speaker, subject: Subject): Point {
  const { layout } = world;
  const { lawn, unit } = layout;
  const box = boxOf(state, world, subject);
  const foot = footOf(box);
  if (foot.y < lawn.y + 24 * unit) {
    return freeSpotNear(layout, who, { x: foot.x + sideOf(state, world, subject) * 30 * unit, y: lawn.y });
  }
  const { width } = figureBox(layout, who, foot);
  if (isGuide(subject)) {
    const reach = (box.width + width) / 2;
    const side = state[who].trip.to.x < foot.x ? -1 : 1;
    const room = Math.abs(foot.x + side * reach - footOf(lawn).x) < (lawn.width - width) / 2;
    return { x: foot.x + (room ? side : -side) * reach, y: foot.y };
  }
  // A step behind it, so that a neighbour in the same row hides only their feet.
  const reach = box.width * 0.3 + width * (who === 'ela' ? 0.5 : 0.7);
  return { x: foot.x + sideOf(state, world, subject) * reach, y: foot.y - 14 * unit };
}
