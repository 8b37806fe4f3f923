import {
  BOBI_SHAPE,
  type Box,
  centreOf,
  clamp,
  footedAt,
  frameScene,
  PAIR_SHAPE,
  pairBoxes,
  type Point,
  type Size,
  type Stage,
} from '@/kit/pure';

import { DOLL_BOUNDS } from '../art/body';
import type { Step, Toy } from './outing';

/** Where things stand, in the scene's own units. */
export type Arrangement = {
  /** Always shown whole. */
  readonly seen: Box;
  readonly overhead: Point;
  readonly guides: Point;
  readonly doll: Point;
  /** Where the doll's feet may be sent. */
  readonly path: Box;
  readonly toys: readonly [Point, Point];
};

const WIDE: Arrangement = {
  seen: { x: -424, y: -280, width: 848, height: 420 },
  overhead: { x: -205, y: -200 },
  guides: { x: -278, y: 132 },
  doll: { x: -100, y: 130 },
  path: { x: -100, y: 124, width: 430, height: 10 },
  toys: [
    { x: 62, y: 104 },
    { x: 292, y: 100 },
  ],
};

const UPRIGHT: Arrangement = {
  seen: { x: -230, y: -240, width: 460, height: 780 },
  overhead: { x: -115, y: -190 },
  guides: { x: -96, y: 532 },
  doll: { x: -105, y: 230 },
  path: { x: -150, y: 70, width: 140, height: 270 },
  toys: [
    { x: 112, y: 370 },
    { x: 108, y: 84 },
  ],
};

/** The part of a toy's own space that its drawings may use. */
export const TOY_BOUNDS: Box = { x: -130, y: -310, width: 260, height: 336 };

const DOLL_SCALE = 0.6;
const GUIDE_SCALE = 0.56;
/** The doll stops this far to the left of a toy. */
const ARMS_LENGTH = 122;

function scaled({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

export const DOLL_SIZE = scaled(DOLL_BOUNDS, DOLL_SCALE);

export type OutingLayout = Arrangement & {
  /** The part of the scene that fills the screen. */
  readonly view: Box;
  /** Points for each of the scene's units. */
  readonly scale: number;
  readonly place: (box: Box) => Box;
  readonly inScene: (onScreen: Point) => Point;
};

export function layOutOuting(stage: Stage): OutingLayout {
  const arrangement = stage.portrait ? UPRIGHT : WIDE;
  const area = stage.portrait ? stage.board : stage.safe;
  const framed = frameScene(arrangement.seen, area, 0.65).view;
  const scale = area.width / framed.width;
  const inScene = ({ x, y }: Point): Point => ({
    x: framed.x + (x - area.x) / scale,
    y: framed.y + (y - area.y) / scale,
  });
  const view = { ...inScene({ x: 0, y: 0 }), ...scaled(stage, 1 / scale) };
  const place = (box: Box): Box => ({
    x: (box.x - view.x) * scale,
    y: (box.y - view.y) * scale,
    ...scaled(box, scale),
  });
  return { ...arrangement, view, scale, place, inScene };
}

/** Where Ela and Bobi stand on the screen. Bobi may be given a seat away from her. */
export function guideBoxes({ guides, place }: OutingLayout, seat?: Point): { ela: Box; bobi: Box } {
  const pair = pairBoxes(place(footedAt(guides.x, guides.y, scaled(PAIR_SHAPE, GUIDE_SCALE))));
  return seat
    ? { ...pair, bobi: place(footedAt(seat.x, seat.y - 12, scaled(BOBI_SHAPE, GUIDE_SCALE * 1.1))) }
    : pair;
}

/** Where the doll's feet are while it does this with the toy that stands at `foot`. */
export function spotFor(step: Step, foot: Point): Point {
  return step.onToy ? { x: foot.x, y: foot.y - 4 } : { x: foot.x - ARMS_LENGTH, y: foot.y + 26 };
}

export function nearestOnPath({ path }: Arrangement, { x, y }: Point): Point {
  return { x: clamp(x, path.x, path.x + path.width), y: clamp(y, path.y, path.y + path.height) };
}

/** The corner of the path that is furthest from here. */
export function farEndOfPath(arrangement: Arrangement, from: Point): Point {
  const middle = centreOf(arrangement.path);
  const beyond = (here: number, centre: number): number => (here > centre ? -Infinity : Infinity);
  return nearestOnPath(arrangement, { x: beyond(from.x, middle.x), y: beyond(from.y, middle.y) });
}

/** A toy's touch area, which takes in a little of the ground in front of it. */
export function toyBox({ place }: OutingLayout, { size }: Toy, foot: Point): Box {
  return place(footedAt(foot.x, foot.y + 20, { ...size, height: size.height + 20 }));
}

/** Where the drawings of a toy that stands here go on the screen. */
export function toyCanvas({ place }: OutingLayout, foot: Point): Box {
  return place({ ...TOY_BOUNDS, x: TOY_BOUNDS.x + foot.x, y: TOY_BOUNDS.y + foot.y });
}
