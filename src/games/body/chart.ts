import {
  type Art,
  art,
  type Box,
  boxAround,
  encloses,
  fitInside,
  ovalOutline,
  placeOutline,
  type Point,
  polygonOf,
  ringAround,
} from '@/kit/pure';

import { BODY, drawFigure, drawHead, HEAD, HEAD_ON_BODY } from './figure';
import type { tellLines } from './lines';

export type PartId = keyof typeof tellLines;

/** All in the drawing's units. */
export type Chart = {
  readonly art: Art;
  /** What can be asked for here, and where a ring is drawn round it. */
  readonly parts: readonly { readonly id: PartId; readonly marks: readonly [Box, ...Box[]] }[];
  /** What a touch lands on, front first. */
  readonly shapes: readonly (readonly [PartId, string])[];
};

function one(id: PartId, y: number, width: number, height: number): Chart['parts'][number] {
  return { id, marks: [boxAround({ x: 0, y }, width, height)] };
}

function pair(id: PartId, x: number, y: number, width: number, height: number): Chart['parts'][number] {
  return { id, marks: [boxAround({ x, y }, width, height), boxAround({ x: -x, y }, width, height)] };
}

function both(id: PartId, outline: string): Chart['shapes'] {
  return [outline, placeOutline(outline, 0, 0, -1, 1)].map((side) => [id, side]);
}

/** Her small features take the touches a fingertip around them. */
const FACE_SHAPES: Chart['shapes'] = [
  ['hair', HEAD.fringe],
  ['nose', ovalOutline(0, -44, 19)],
  ['mouth', ovalOutline(0, -7, 27, 18)],
  ...both('eyes', ovalOutline(38, -53, 19)),
  ...both('cheeks', ovalOutline(48, -16, 20, 19.5)),
  ...both('ears', HEAD.ear),
  ['head', HEAD.face],
  ['hair', HEAD.backHair],
  ...both('hair', HEAD.bun),
];

const FIGURE: Chart = {
  art: art([-160, -8, 320, 360], drawFigure()),
  parts: [
    one('head', 66, 176, 146),
    pair('arms', 62, 172, 74, 72),
    pair('hands', 108, 214, 68, 68),
    one('tummy', 197, 84, 66),
    pair('legs', 27, 274, 56, 80),
    pair('feet', 38, 326, 72, 46),
  ],
  shapes: [
    ...FACE_SHAPES.map(
      ([, outline]) => ['head', placeOutline(outline, 0, HEAD_ON_BODY.y, HEAD_ON_BODY.scale)] as const,
    ),
    ...both('hands', ovalOutline(112, 217, 30)),
    ...both('arms', BODY.sleeve),
    ...both('arms', BODY.arm),
    ['tummy', BODY.trunk],
    // An arm and a foot are thinner than a fingertip, so each takes the space beside it too.
    ...both('arms', ovalOutline(80, 159, 35.5)),
    ...both('feet', ovalOutline(46, 333, 35.5)),
    ...both('feet', BODY.foot),
    ['legs', BODY.shorts],
    ...both('legs', BODY.leg),
  ],
};

// On the whole figure, a small phone would leave less than a fingertip between her nose and her mouth.
const FACE: Chart = {
  art: art([-98, -165, 196, 178], drawHead()),
  parts: [
    one('hair', -116, 196, 92),
    pair('eyes', 31, -54, 36, 38),
    pair('ears', 77, -44, 36, 44),
    one('nose', -39, 30, 26),
    pair('cheeks', 46, -25, 38, 32),
    one('mouth', -11, 48, 32),
  ],
  shapes: FACE_SHAPES,
};

export const CHARTS: readonly Chart[] = [FIGURE, FACE];

const NEAR = [0, 8, 16, 24, 32];

/** Finds the part that is drawn at a point or, just off the figure, the nearest one. */
export function partFinder({ shapes }: Chart): (at: Point) => PartId | undefined {
  const polygons = shapes.map(([id, outline]) => ({ id, polygon: polygonOf(outline) }));
  const drawnAt = (at: Point): PartId | undefined =>
    polygons.find(({ polygon }) => encloses(polygon, at))?.id;
  return (at) => {
    const found = NEAR.flatMap((gap) => ringAround(at, gap === 0 ? 1 : 12, gap)).find(drawnAt);
    return found && drawnAt(found);
  };
}

/** Where the drawing lies in this area, and how many points each of its units takes. */
export function frameOf({ art: drawing }: Chart, area: Box): Box & { readonly scale: number } {
  const frame = fitInside(drawing.box, area);
  return { ...frame, scale: frame.width / drawing.box.width };
}

/** Where a box of the drawing falls when the drawing is shown in this area. */
export function onScreen(box: Box, chart: Chart, area: Box): Box {
  const { x, y, scale } = frameOf(chart, area);
  return {
    x: x + (box.x - chart.art.box.x) * scale,
    y: y + (box.y - chart.art.box.y) * scale,
    width: box.width * scale,
    height: box.height * scale,
  };
}

export function onChart(at: Point, chart: Chart, area: Box): Point {
  const { x, y, scale } = frameOf(chart, area);
  return { x: chart.art.box.x + (at.x - x) / scale, y: chart.art.box.y + (at.y - y) / scale };
}
